import { buildGameScope } from '../gameScope';
import { selectParticipants } from '../participantsRepository';
import { computeImpact } from './computeImpact';

/** Returns one impact row for each player who has attended a game of the league. */
export async function selectImpact(services, leagueId) {
  const [[record], participants] = await Promise.all([
    services.database.selectRows(
      `SELECT COUNT(*) AS gameCount,
         COUNT(*) FILTER (WHERE result = 'W') AS winCount,
         COUNT(*) FILTER (WHERE result = 'D') AS drawCount
       FROM Game WHERE leagueId = ?`,
      [leagueId],
    ),
    selectParticipants(services, buildGameScope(leagueId)),
  ]);
  return computeImpact(record, participants);
}
