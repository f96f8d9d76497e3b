import { indexById } from '../../utils/collections';
import { formatIsoDate } from '../../utils/dates';
import { compareText } from '../../utils/text';
import { NEWEST_FIRST_SQL, OLDEST_FIRST_SQL } from '../games/gameOrder';
import { createRecord, RECORD_COUNTS_SQL } from '../games/gameRecord';
import { selectLeagues } from '../leagues/leaguesRepository';

const RECENT_RESULT_COUNT = 5;

/**
 * Returns every league with its `record` and `recentResults` (oldest first). The league with the
 * latest game comes first; one without games counts from the day on which it was created.
 */
export async function selectLeagueSummaries(services) {
  const leagues = await selectLeagues(services);
  const rows = await services.database.selectRows(
    `SELECT League.id, max(date) AS lastGameDate, ${RECORD_COUNTS_SQL},
      (SELECT json_group_array(result ORDER BY ${OLDEST_FIRST_SQL}) FROM (
        SELECT id, date, dayOrder, result FROM Game WHERE leagueId = League.id
        ORDER BY ${NEWEST_FIRST_SQL} LIMIT ${RECENT_RESULT_COUNT}) AS Game) AS recentResults
    FROM League LEFT JOIN Game ON leagueId = League.id GROUP BY League.id`,
  );
  const rowsById = indexById(rows);

  return leagues
    .map(league => {
      const row = rowsById.get(league.id);
      return {
        ...league,
        record: createRecord(row),
        recentResults: JSON.parse(row.recentResults),
        activityDate: row.lastGameDate ?? formatIsoDate(new Date(league.createdAt)),
      };
    })
    .sort((left, right) => compareText(right.activityDate, left.activityDate));
}
