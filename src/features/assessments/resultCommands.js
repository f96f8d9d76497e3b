import { buildInsertCommand } from '../../database/buildInsertCommand';

const COLUMNS = ['id', 'playerId', 'typeId', 'date', 'value', 'batchId'];

/** Results of one player, type and date are attempts, in the order of their ids. */
export function buildResultInsertCommand(results) {
  return buildInsertCommand('AssessmentResult', COLUMNS, results);
}

/**
 * Gives each of `corrections`, `{resultId, date, value}`, its date and value. The previous ones are
 * recorded if either differs. `correctedAt` is an ISO 8601 instant.
 */
export function buildCorrectionCommands(corrections, correctedAt) {
  const paramRows = corrections.map(({ resultId, date, value }) => [resultId, date, value]);
  return [
    {
      sql: `INSERT INTO ResultCorrection (resultId, previousDate, previousValue, correctedAt)
        SELECT id, date, value, ?4 FROM AssessmentResult
        WHERE id = ?1 AND (date <> ?2 OR value <> ?3)`,
      paramRows: paramRows.map(params => [...params, correctedAt]),
    },
    { sql: 'UPDATE AssessmentResult SET date = ?2, value = ?3 WHERE id = ?1', paramRows },
  ];
}

export function buildBatchAssignmentCommand(resultIds, batchId) {
  return {
    sql: `UPDATE AssessmentResult SET batchId = ?1
      WHERE id IN (SELECT value FROM json_each(?2)) AND batchId <> ?1`,
    params: [batchId, JSON.stringify(resultIds)],
  };
}

export function buildResultDeleteCommand(resultIds) {
  return {
    sql: 'DELETE FROM AssessmentResult WHERE id = ?',
    paramRows: resultIds.map(resultId => [resultId]),
  };
}
