import { indexById } from '../../utils/collections';
import { selectLeague } from '../leagues/leaguesRepository';
import { selectRoster } from '../leagues/rosterRepository';
import { buildBoxScore } from './buildBoxScore';
import { createSnapshot } from './gameSnapshot';
import { selectDayGames, selectGame } from './gamesRepository';
import { labelAttendees, selectRevisions } from './revisionsRepository';

/**
 * Returns `{game, league, roster, snapshot, boxScore}`, or null. Unlike a stored snapshot,
 * this one has the current names of players and stats, and omits disabled stats.
 */
export async function selectGameSummary(services, gameId) {
  const game = await selectGame(services, gameId);
  if (!game) {
    return null;
  }
  const [league, roster] = await Promise.all([
    selectLeague(services, game.leagueId),
    selectRoster(services, game.leagueId),
  ]);
  const enabledStatsById = indexById(league.enabledStats);
  const statValues = game.statValues.filter(entry => enabledStatsById.has(entry.statId));
  const names = { playersById: indexById(game.attendees), stats: league.enabledStats };
  const snapshot = labelAttendees(createSnapshot({ ...game, statValues }, names), roster);
  return { game, league, roster, snapshot, boxScore: buildBoxScore(snapshot, league) };
}

/** Returns the `league`, `snapshot` and `boxScore` of selectGameSummary, `dayGames` and `revisions`. */
export async function selectGameDetail(services, gameId) {
  const summary = await selectGameSummary(services, gameId);
  if (summary === null) {
    return null;
  }
  const { game, league, roster, snapshot, boxScore } = summary;
  const [dayGames, revisions] = await Promise.all([
    selectDayGames(services, game),
    selectRevisions(services, gameId, { league, roster }),
  ]);
  return { league, snapshot, boxScore, dayGames, revisions };
}
