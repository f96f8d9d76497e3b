import { buildInsertCommand } from '../../database/buildInsertCommand';
import { groupBy } from '../../utils/collections';
import { MAX_NAME_LENGTH } from '../../utils/fieldSchemas';
import { mapInSlices } from '../../utils/mapInSlices';
import { buildTypeInsertCommand } from '../assessments/assessmentTypesRepository';
import { buildCorrectionCommands, buildResultInsertCommand } from '../assessments/resultCommands';
import { buildGameCommands } from '../games/gameCommands';
import {
  buildEnabledStatInsertCommand,
  buildLeagueUpsertCommand,
} from '../leagues/leaguesRepository';
import { buildRosterInsertCommand } from '../leagues/rosterRepository';
import { buildPlayerInsertCommand } from '../players/playersRepository';
import { buildStatInsertCommand } from '../sports/statRows';
import { CREATE } from './planning/choices';
import { getColumnScope } from './planning/matchColumns';
import { TYPE_SCOPE } from './planning/matchTypes';
import { expandLines } from './planning/reviseGame';

const GAMES_PER_SLICE = 20;
const RESULTS_PER_SLICE = 5000;

/** Returns the ImportAlias rows of the columns and assessments that the user matched by hand. */
function listImportAliases({ context, choices, columns, typeMatches }) {
  return [
    ...columns
      .filter(({ index, key, target }) => choices.columns[index] && key !== '' && target !== CREATE)
      .map(({ key, target }) => ({ scope: getColumnScope(context), name: key, target })),
    ...typeMatches
      .filter(({ key, target }) => choices.types[key] && target !== CREATE)
      .map(({ name, unit, target }) => ({ scope: TYPE_SCOPE, name: `${name}\n${unit}`, target })),
  ];
}

function buildPlayerCommands({ newPlayers, positionUpdates, aliases }, savedAt) {
  return [
    buildPlayerInsertCommand(newPlayers.map(player => ({ ...player, createdAt: savedAt }))),
    {
      sql: 'UPDATE Player SET positions = ? WHERE id = ?',
      paramRows: positionUpdates.map(({ player, positions }) => [
        JSON.stringify(positions),
        player.id,
      ]),
    },
    buildInsertCommand(
      'PlayerAlias',
      ['sourceId', 'nameKey', 'playerId'],
      aliases,
      'ON CONFLICT DO UPDATE SET playerId = excluded.playerId',
    ),
  ];
}

/** Returns what the plan writes into its league. `getStatId` maps a planned id to the stored one. */
function getLeagueWrite({ context: { league }, players, ...plan }) {
  return {
    leagueId: league.id,
    newStats: plan.newStats,
    enabledStats: plan.statsToEnable,
    firstDate: plan.firstDate,
    rosterEntries: players.rosterEntries,
    games: [...plan.newGames, ...plan.revisedGames],
    getStatId: statId => statId,
  };
}

/** A new league for each season has its own copy of every stat that belongs to the plan's league. */
function listSeasonWrites(plan, savedAt) {
  const { league, nextIds } = plan.context;
  const ownStats = [...league.stats, ...plan.newStats].filter(stat => stat.leagueId !== null);
  const shortenText = text => [...text].slice(0, MAX_NAME_LENGTH).join('');
  return [...groupBy(plan.newGames, game => game.label)].map(([label, games], leagueIndex) => {
    const leagueId = nextIds.League + leagueIndex;
    const copyIds = new Map(
      ownStats.map(({ id }, index) => [
        id,
        nextIds.StatDef + leagueIndex * ownStats.length + index,
      ]),
    );
    const getStatId = statId => copyIds.get(statId) ?? statId;
    const attendeeIds = new Set(games.flatMap(game => [...game.lines.keys()]));
    return {
      leagueId,
      newLeague: {
        ...league,
        id: leagueId,
        name: shortenText(label.name) || league.name,
        season: shortenText(label.season),
        sportId: league.sport.id,
        previousLeagueId: null,
        createdAt: savedAt,
      },
      newStats: ownStats.map(({ key, ...stat }) => ({ ...stat, id: getStatId(stat.id), leagueId })),
      enabledStats: [...league.enabledStats, ...plan.statsToEnable],
      rosterEntries: plan.players.matches.filter(({ player }) => attendeeIds.has(player.id)),
      games,
      getStatId,
    };
  });
}

async function buildLeagueCommands(
  write,
  { context, players, newStats },
  { savedAt, ...sliceOptions },
) {
  const { leagueId, newLeague, getStatId } = write;
  const stats = [...context.league.stats, ...newStats].map(stat => ({
    ...stat,
    id: getStatId(stat.id),
  }));
  const allPlayers = [...context.players, ...players.newPlayers];
  const gameCommands = await mapInSlices(
    write.games,
    { ...sliceOptions, sliceLength: GAMES_PER_SLICE },
    slice => {
      const games = slice.map(game => ({ ...expandLines(game, getStatId), leagueId }));
      return buildGameCommands({ games, players: allPlayers, stats, savedAt });
    },
  );
  return [
    ...(newLeague ? [buildLeagueUpsertCommand(newLeague)] : []),
    buildRosterInsertCommand(
      write.rosterEntries.map(({ player, shirtNumber, isGuest }) => ({
        leagueId,
        playerId: player.id,
        shirtNumber,
        isGuest,
      })),
    ),
    buildStatInsertCommand(write.newStats),
    buildEnabledStatInsertCommand(
      leagueId,
      write.enabledStats.map(stat => getStatId(stat.id)),
      write.firstDate,
    ),
    ...gameCommands.flat(),
  ];
}

/** Builds the commands that write `plan`. `options` are `{clock, onProgress}`, as for mapInSlices. */
export async function buildImportCommands(plan, options) {
  const savedAt = options.clock.getCurrentTime().toISOString();
  const commands = buildPlayerCommands(plan.players, savedAt);
  if (plan.context.league) {
    for (const write of plan.isSplit ? listSeasonWrites(plan, savedAt) : [getLeagueWrite(plan)]) {
      commands.push(...(await buildLeagueCommands(write, plan, { ...options, savedAt })));
    }
  }
  return [
    ...commands,
    {
      sql: 'UPDATE Game SET sourceId = ? WHERE id = ?',
      paramRows: plan.sourceIds.map(({ id, sourceId }) => [sourceId, id]),
    },
    buildTypeInsertCommand(plan.newTypes),
    ...(await mapInSlices(
      plan.newResults,
      { ...options, sliceLength: RESULTS_PER_SLICE },
      buildResultInsertCommand,
    )),
    ...buildCorrectionCommands(plan.corrections, savedAt),
    buildInsertCommand(
      'ImportAlias',
      ['scope', 'name', 'target'],
      listImportAliases(plan),
      'ON CONFLICT DO UPDATE SET target = excluded.target',
    ),
  ];
}

/** Returns the stored rows that the commands of `plan` can change, as makeUndoable takes them. */
export function listChangedScopes(plan) {
  const { context, players } = plan;
  const createScopes = (tables, keyColumn, keys) =>
    tables.map(table => ({ table, keyColumn, keys }));
  const revisedIds = plan.revisedGames.map(game => game.id);
  return [
    ...createScopes(
      ['Player'],
      'id',
      players.positionUpdates.map(({ player }) => player.id),
    ),
    ...createScopes(
      ['PlayerAlias'],
      'nameKey',
      players.aliases.map(alias => alias.nameKey),
    ),
    ...createScopes(
      ['ImportAlias'],
      'name',
      listImportAliases(plan).map(alias => alias.name),
    ),
    ...createScopes(
      ['RosterEntry', 'EnabledStat'],
      'leagueId',
      context.league ? [context.league.id] : [],
    ),
    ...createScopes(['Game'], 'id', [...revisedIds, ...plan.sourceIds.map(({ id }) => id)]),
    ...createScopes(
      ['Attendance', 'StatEntry', 'GameRevision', 'RevisionAttendee'],
      'gameId',
      revisedIds,
    ),
    ...createScopes(
      ['AssessmentResult'],
      'id',
      plan.corrections.map(({ resultId }) => resultId),
    ),
  ];
}
