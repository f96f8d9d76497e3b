import { selectLeague } from '../leagues/leaguesRepository';
import { buildGameScope } from './gameScope';
import { computeImpact } from './impact/computeImpact';
import { selectLeaderboards } from './leaderboards/leaderboardsRepository';
import { selectParticipants } from './participantsRepository';

async function selectRecord({ database }, leagueId) {
  const [record] = await database.selectRows(
    `SELECT COUNT(*) AS gameCount,
       COUNT(*) FILTER (WHERE result = 'W') AS winCount,
       COUNT(*) FILTER (WHERE result = 'L') AS lossCount,
       COUNT(*) FILTER (WHERE result = 'D') AS drawCount
     FROM Game WHERE leagueId = ?`,
    [leagueId],
  );
  return record;
}

/** Returns one impact row for each player who has attended a game of the league. */
export async function selectImpact(services, leagueId) {
  const record = await selectRecord(services, leagueId);
  const participants = await selectParticipants(services, buildGameScope(leagueId));
  return computeImpact(record, participants);
}

/** Returns `{record, impact, leaderboards}` over all games, or null for a missing league. */
export async function selectLeagueAnalysis(services, leagueId) {
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    return null;
  }
  const scope = buildGameScope(leagueId);
  const record = await selectRecord(services, leagueId);
  const participants = await selectParticipants(services, scope);
  return {
    record,
    impact: computeImpact(record, participants),
    leaderboards: await selectLeaderboards(services, league, scope, participants),
  };
}

/** Returns the leaderboards of the latest `recentGameCount` games, or null for a missing league. */
export async function selectRecentLeaderboards(services, { leagueId, recentGameCount }) {
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    return null;
  }
  const scope = buildGameScope(leagueId, recentGameCount);
  const participants = await selectParticipants(services, scope);
  return selectLeaderboards(services, league, scope, participants);
}
