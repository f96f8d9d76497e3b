/**
 * A subquery for `column` of the latest result (latest date, then latest saved) of the type bound
 * to ?1 and the player `member.value`. It costs one seek on AssessmentResultByTypeAndPlayer.
 */
function buildLatestResultSql(column) {
  return `(SELECT result.${column} FROM AssessmentResult AS result
           WHERE result.typeId = ?1 AND result.playerId = member.value
           ORDER BY result.date DESC, result.id DESC LIMIT 1)`;
}

/** Returns the latest value of type `typeId` for each of `playerIds` who has one, in no order. */
export async function selectLatestValues({ database }, { typeId, playerIds }) {
  // SQLite returns one JSON cell much faster than one row per player.
  const [{ latestValues }] = await database.selectRows(
    `SELECT json_group_array(${buildLatestResultSql('value')}) AS latestValues
     FROM json_each(?2) AS member`,
    [typeId, JSON.stringify(playerIds)],
  );
  return JSON.parse(latestValues).filter(value => value !== null);
}

/** Returns `{playerId, value, date}` of type `typeId` for each of `playerIds` who has a result. */
export function selectLatestResults({ database }, { typeId, playerIds }) {
  return database.selectRows(
    `SELECT latest.playerId, latest.value, latest.date FROM json_each(?2) AS member
     JOIN AssessmentResult AS latest ON latest.id = ${buildLatestResultSql('id')}`,
    [typeId, JSON.stringify(playerIds)],
  );
}
