import { createRecord, RECORD_COUNTS_SQL } from '../../games/gameRecord';
import { buildGameScope } from '../gameScope';
import { selectParticipants } from '../participantsRepository';
import { computeImpact } from './computeImpact';

/** Returns one impact row for each player who has attended a game of the league. */
export async function selectImpact(services, leagueId) {
  const [[counts], participants] = await Promise.all([
    services.database.selectRows(
      `SELECT ${RECORD_COUNTS_SQL} FROM Game WHERE leagueId = ? AND NOT isForfeit`,
      [leagueId],
    ),
    selectParticipants(services, buildGameScope(leagueId)),
  ]);
  return computeImpact(createRecord(counts), participants);
}
