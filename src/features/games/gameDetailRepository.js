import { indexById } from '../../utils/collections';
import { selectLeague } from '../leagues/leaguesRepository';
import { createSnapshot } from './gameSnapshot';
import { selectGame } from './gamesRepository';
import { selectRevisions } from './revisionsRepository';

/**
 * Returns `{league, snapshot, revisions}`, or null. Unlike a stored snapshot, this one has the
 * current names of players and stats, and omits disabled stats.
 */
export async function selectGameDetail(services, gameId) {
  const game = await selectGame(services, gameId);
  if (!game) {
    return null;
  }
  const league = await selectLeague(services, game.leagueId);
  const enabledStatsById = indexById(league.enabledStats);
  const statValues = game.statValues.filter(entry => enabledStatsById.has(entry.statId));
  const snapshot = createSnapshot(
    { ...game, statValues },
    { playersById: indexById(game.attendees), stats: league.enabledStats },
  );
  return { league, snapshot, revisions: await selectRevisions(services, gameId) };
}
