import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { groupBy } from '../../utils/collections';
import { selectTypeDefinitions } from './assessmentTypesRepository';
import { summarizeResults } from './personalBests';

const COLUMNS = ['id', 'playerId', 'typeId', 'date', 'value', 'batchId'];

export function buildResultInsertCommand(results) {
  return buildInsertCommand('AssessmentResult', COLUMNS, results);
}

export async function saveBatch({ database }, { date, results }) {
  const generateId = await createIdGenerator(database, 'AssessmentResult');
  const rows = results.map(result => ({ ...result, id: generateId(), date }));
  const batchId = `${date}-${rows[0]?.id}`;
  await database.executeTransaction([
    buildResultInsertCommand(rows.map(row => ({ ...row, batchId }))),
  ]);
}

/**
 * Returns one entry for each type of which the player has a result:
 * `{typeId, type, value, date, resultId, isNewBest, results}`, with `results` in chronological order.
 */
export async function selectPersonalBests(services, playerId) {
  const types = await selectTypeDefinitions(services);
  const results = await services.database.selectRows(
    'SELECT id, typeId, date, value FROM AssessmentResult WHERE playerId = ? ORDER BY date, id',
    [playerId],
  );
  const resultsByTypeId = groupBy(results, result => result.typeId);
  return types
    .filter(type => resultsByTypeId.has(type.id))
    .map(type => summarizeResults(resultsByTypeId.get(type.id), type));
}
