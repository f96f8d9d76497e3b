import { addCalendarDays } from '../../src/utils/dates';
import { recordGame } from './gameBuilders';
import { createLeague, findStat } from './leagueBuilders';
import { createPlayer } from './playerBuilders';

const FIRST_GAME_DATE = '2026-09-01';

/** Builds the attendance and stats of saveGame from `lineup`: `{Maya: {goals: 2}, Theo: {}}`. */
export function buildLineupFields({ league, playerIdsByName }, lineup) {
  return {
    attendeeIds: Object.keys(lineup).map(name => playerIdsByName[name]),
    statValues: Object.entries(lineup).flatMap(([name, values]) =>
      Object.entries(values).map(([statKey, value]) => ({
        playerId: playerIdsByName[name],
        statId: findStat(league, `${league.sport.key}.${statKey}`).id,
        value,
      })),
    ),
  };
}

/**
 * Creates a league and records `games` on consecutive days. A game has saveGame's fields and a
 * `lineup`. A player who is named in a lineup and absent from `playerIdsByName` is created.
 */
export async function createSeason(services, { games, playerIdsByName: existingIds, ...fields }) {
  const playerIdsByName = { ...existingIds };
  for (const name of games.flatMap(game => Object.keys(game.lineup ?? {}))) {
    playerIdsByName[name] ??= (await createPlayer(services, { name })).id;
  }
  const playerIds = Object.values(playerIdsByName);
  const season = {
    league: await createLeague(services, { ...fields, playerIds }),
    playerIdsByName,
  };

  const gameIds = [];
  for (const [index, { lineup = {}, ...game }] of games.entries()) {
    const gameId = await recordGame(services, {
      leagueId: season.league.id,
      date: addCalendarDays(FIRST_GAME_DATE, index),
      ...buildLineupFields(season, lineup),
      ...game,
    });
    gameIds.push(gameId);
  }
  return { ...season, gameIds };
}

/** Returns one game with `lineup` for each letter of `results`, such as "WWLD". */
export function buildGames(results, lineup) {
  return [...results].map(result => ({ result, lineup }));
}

/** Returns one game for each of `lineups`. */
export function buildLineupGames(lineups) {
  return lineups.map(lineup => ({ lineup }));
}
