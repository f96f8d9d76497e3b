import { ATTEMPTS_SQL, decodeAttempts } from './attemptEncoding';
import { findDayValue } from './personalBests';

// Later than every date.
const MAX_DATE = '9999';

// Each of the type ids bound to ?1 is a `type`, and each of the player ids bound to ?2 a `member`.
// Each subquery on their results costs one seek on AssessmentResultByTypeAndPlayer.
const MEMBER_RESULTS_SQL =
  'FROM AssessmentResult WHERE typeId = type.value AND playerId = member.value';
const LATEST_DATE_SQL = `(SELECT max(date) ${MEMBER_RESULTS_SQL} AND date < ?3)`;
const LATEST_ATTEMPTS_SQL = `(SELECT ${ATTEMPTS_SQL} ${MEMBER_RESULTS_SQL}
  AND date = ${LATEST_DATE_SQL})`;

function buildParams({ types, playerIds, beforeDate = MAX_DATE }) {
  return [JSON.stringify(types.map(type => type.id)), JSON.stringify(playerIds), beforeDate];
}

/** Returns, for each of `types`, the latest day's value of each of `playerIds` who has one. */
export async function selectLatestValues({ database }, { types, playerIds }) {
  // SQLite returns one JSON cell much faster than one row per player.
  const rows = await database.selectRows(
    `SELECT (
       SELECT '[' || ifnull(group_concat(${LATEST_ATTEMPTS_SQL}), '') || ']'
       FROM json_each(?2) AS member
     ) AS attemptLists
     FROM json_each(?1) AS type ORDER BY type.key`,
    buildParams({ types, playerIds }),
  );
  return rows.map(({ attemptLists }, index) =>
    JSON.parse(attemptLists)
      .filter(attempts => attempts.length > 0)
      .map(attempts => findDayValue(decodeAttempts(attempts), types[index])),
  );
}

/**
 * Returns `{typeId, playerId, value, date}` of the latest day of each of `types` and `playerIds`
 * that has one, before the optional `beforeDate`.
 */
export async function selectLatestResults({ database }, { types, playerIds, beforeDate }) {
  const rows = await database.selectRows(
    `SELECT type.key AS typeIndex, member.value AS playerId, ${LATEST_DATE_SQL} AS date,
       ${LATEST_ATTEMPTS_SQL} AS attempts
     FROM json_each(?1) AS type CROSS JOIN json_each(?2) AS member`,
    buildParams({ types, playerIds, beforeDate }),
  );
  return rows
    .filter(row => row.date !== null)
    .map(({ typeIndex, playerId, date, attempts }) => ({
      typeId: types[typeIndex].id,
      playerId,
      date,
      value: findDayValue(decodeAttempts(JSON.parse(attempts)), types[typeIndex]),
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
