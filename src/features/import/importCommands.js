import { buildInsertCommand } from '../../database/buildInsertCommand';
import { buildTypeInsertCommand } from '../assessments/assessmentTypesRepository';
import { buildResultInsertCommand } from '../assessments/resultCommands';
import { buildGameCommands } from '../games/gameCommands';
import { buildEnabledStatInsertCommand } from '../leagues/leaguesRepository';
import { buildRosterInsertCommand } from '../leagues/rosterRepository';
import { buildPlayerInsertCommand } from '../players/playersRepository';
import { buildStatInsertCommand } from '../sports/statRows';

function buildPlayerCommands({ players, positionUpdates }, savedAt) {
  return [
    buildPlayerInsertCommand(players.newPlayers.map(player => ({ ...player, createdAt: savedAt }))),
    {
      sql: 'UPDATE Player SET positions = ? WHERE id = ?',
      paramRows: positionUpdates.map(({ id, positions }) => [JSON.stringify(positions), id]),
    },
    buildInsertCommand(
      'PlayerAlias',
      ['sourceId', 'nameKey', 'playerId'],
      players.aliases,
      'ON CONFLICT DO UPDATE SET playerId = excluded.playerId',
    ),
  ];
}

function buildLeagueCommands(plan, { league, players }, savedAt) {
  return [
    buildRosterInsertCommand(
      plan.players.matches.map(({ player }) => ({ leagueId: league.id, playerId: player.id })),
    ),
    buildStatInsertCommand(plan.newStats),
    buildEnabledStatInsertCommand(
      league.id,
      plan.statsToEnable.map(stat => stat.id),
    ),
    ...buildGameCommands({
      games: [...plan.newGames, ...plan.revisedGames],
      players: [...players, ...plan.players.newPlayers],
      stats: [...league.stats, ...plan.newStats],
      savedAt,
    }),
    {
      sql: 'UPDATE Game SET sourceId = ? WHERE id = ?',
      paramRows: plan.sourceIds.map(({ id, sourceId }) => [sourceId, id]),
    },
  ];
}

function buildAssessmentCommands({ newTypes, newResults }, { nextIds }) {
  // Ids follow the file's order, so the last of a day's results becomes the latest.
  const results = newResults.map((result, index) => ({ ...result, id: nextIds.result + index }));
  return [buildTypeInsertCommand(newTypes), buildResultInsertCommand(results)];
}

/** Builds the one transaction that writes `plan`, which was made from `context`. */
export function buildImportCommands(plan, context, savedAt) {
  return [
    ...buildPlayerCommands(plan, savedAt),
    ...(context.league
      ? buildLeagueCommands(plan, context, savedAt)
      : buildAssessmentCommands(plan, context)),
  ];
}
