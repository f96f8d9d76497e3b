import { ATTEMPTS_SQL, decodeAttempts } from './attemptEncoding';
import { findDayValue } from './personalBests';

// Later than every date.
const MAX_DATE = '9999';

// The results of the type bound to ?1 and the player `member.value`. Each subquery that uses this
// costs one seek on AssessmentResultByTypeAndPlayer.
const MEMBER_RESULTS_SQL = 'FROM AssessmentResult WHERE typeId = ?1 AND playerId = member.value';
const LATEST_DATE_SQL = `(SELECT max(date) ${MEMBER_RESULTS_SQL} AND date < ?3)`;
const LATEST_ATTEMPTS_SQL = `(SELECT ${ATTEMPTS_SQL} ${MEMBER_RESULTS_SQL}
  AND date = ${LATEST_DATE_SQL})`;

/** Returns the latest day's value of `type` for each of `playerIds` who has one. */
export async function selectLatestValues({ database }, { type, playerIds }) {
  // SQLite returns one JSON cell much faster than one row per player.
  const [{ attemptLists }] = await database.selectRows(
    `SELECT '[' || ifnull(group_concat(${LATEST_ATTEMPTS_SQL}), '') || ']' AS attemptLists
     FROM json_each(?2) AS member`,
    [type.id, JSON.stringify(playerIds), MAX_DATE],
  );
  return JSON.parse(attemptLists)
    .filter(attempts => attempts.length > 0)
    .map(attempts => findDayValue(decodeAttempts(attempts), type));
}

/** Returns `{playerId, value, date}` of the latest day of each of `playerIds` who has one. */
export async function selectLatestResults(
  { database },
  { type, playerIds, beforeDate = MAX_DATE },
) {
  const rows = await database.selectRows(
    `SELECT member.value AS playerId, ${LATEST_DATE_SQL} AS date, ${LATEST_ATTEMPTS_SQL} AS attempts
     FROM json_each(?2) AS member`,
    [type.id, JSON.stringify(playerIds), beforeDate],
  );
  return rows
    .filter(row => row.date !== null)
    .map(({ playerId, date, attempts }) => ({
      playerId,
      date,
      value: findDayValue(decodeAttempts(JSON.parse(attempts)), type),
    }));
}

/** Returns a Map from each type with results to the number of `playerIds` who have one of it. */
export async function selectAssessedCounts({ database }, playerIds) {
  const rows = await database.selectRows(
    `SELECT id, (SELECT count(*) FROM json_each(?) AS member WHERE EXISTS (
       SELECT 1 FROM AssessmentResult WHERE typeId = type.id AND playerId = member.value)) AS count
     FROM AssessmentType AS type
     WHERE EXISTS (SELECT 1 FROM AssessmentResult WHERE typeId = type.id)`,
    [JSON.stringify(playerIds)],
  );
  return new Map(rows.map(row => [row.id, row.count]));
}
