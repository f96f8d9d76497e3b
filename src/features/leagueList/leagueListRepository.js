import { indexById } from '../../utils/collections';
import { formatIsoDate } from '../../utils/dates';
import { compareText } from '../../utils/text';
import { createRecord } from '../games/gameRecord';
import { selectLeagues } from '../leagues/leaguesRepository';

const RECENT_RESULT_COUNT = 5;

/**
 * Returns every league with its `record` and `recentResults` (oldest first). The league with the
 * latest game comes first; one without games counts from the day on which it was created.
 */
export async function selectLeagueSummaries(services) {
  const leagues = await selectLeagues(services);
  const rows = await services.database.selectRows(
    `SELECT League.id, max(date) AS lastGameDate,
      count(*) FILTER (WHERE result = 'W') AS winCount,
      count(*) FILTER (WHERE result = 'L') AS lossCount,
      count(*) FILTER (WHERE result = 'D') AS drawCount,
      (SELECT json_group_array(result ORDER BY date, id) FROM (
        SELECT id, date, result FROM Game WHERE leagueId = League.id
        ORDER BY date DESC, id DESC LIMIT ${RECENT_RESULT_COUNT})) AS recentResults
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
