import { createIdGenerator } from '../../database/createIdGenerator';
import { groupBy, indexById } from '../../utils/collections';
import { buildDraftDeleteCommand } from '../drafts/draftsRepository';
import { selectTypeDefinitions } from './assessmentTypesRepository';
import { isBetter, summarizeResults } from './personalBests';
import {
  buildCorrectionCommands,
  buildResultDeleteCommand,
  buildResultInsertCommand,
} from './resultCommands';
import { findUnusualResults } from './unusualResults';

/**
 * Extends each of the unsaved `results` with its `type` and with the player's stored `latestValue`
 * and `bestValue` of that type, which are null when the player has no result of it.
 */
async function addBaselines(services, results) {
  const typeById = indexById(await selectTypeDefinitions(services));
  const ownResults = `FROM AssessmentResult
    WHERE playerId = entry.value ->> 0 AND typeId = entry.value ->> 1`;
  const baselines = await services.database.selectRows(
    `SELECT (SELECT value ${ownResults} ORDER BY date DESC, id DESC LIMIT 1) AS latestValue,
      (SELECT iif(entry.value ->> 2, max(value), min(value)) ${ownResults}) AS bestValue
    FROM json_each(?) AS entry ORDER BY entry.key`,
    [
      JSON.stringify(
        results.map(({ playerId, typeId }) => [
          playerId,
          typeId,
          typeById.get(typeId).higherIsBetter,
        ]),
      ),
    ],
  );
  return results.map((result, index) => ({
    ...result,
    ...baselines[index],
    type: typeById.get(result.typeId),
  }));
}

/** Returns the unsaved `results` that are probably mistyped; see findUnusualResults. */
export async function selectUnusualResults(services, results) {
  return findUnusualResults(await addBaselines(services, results));
}

/**
 * Saves `results` and deletes the draft `draftKey` in one transaction. `newBests` holds the results
 * that beat an earlier personal best, which is their `bestValue`; a first result is not among them.
 */
export async function saveBatch(services, { date, results, draftKey }) {
  const { database } = services;
  const newBests = (await addBaselines(services, results)).filter(
    ({ value, bestValue, type }) => bestValue !== null && isBetter(value, bestValue, type),
  );
  const generateId = await createIdGenerator(database, 'AssessmentResult');
  const rows = results.map(result => ({ ...result, id: generateId(), date }));
  await database.executeTransaction([
    buildResultInsertCommand(rows.map(row => ({ ...row, batchId: `${date}-${rows[0].id}` }))),
    ...(draftKey ? [buildDraftDeleteCommand(draftKey)] : []),
  ]);
  return { resultCount: results.length, newBests };
}

async function selectPlayerResults(database, playerId) {
  const results = await database.selectRows(
    'SELECT id, typeId, date, value FROM AssessmentResult WHERE playerId = ? ORDER BY date, id',
    [playerId],
  );
  const corrections = await database.selectRows(
    `SELECT resultId, previousDate, previousValue, isPlainNumber FROM ResultCorrection
    WHERE resultId IN (SELECT id FROM AssessmentResult WHERE playerId = ?) ORDER BY id`,
    [playerId],
  );
  const correctionsByResultId = groupBy(corrections, correction => correction.resultId);
  return results.map(result => ({
    ...result,
    corrections: correctionsByResultId.get(result.id) ?? [],
  }));
}

/**
 * Returns `{typeId, type, value, date, resultId, isNewBest, results}` for each type of which the
 * player has a result. `results`, and the `corrections` of each, are in chronological order.
 */
export async function selectPersonalBests(services, playerId) {
  const types = await selectTypeDefinitions(services);
  const results = await selectPlayerResults(services.database, playerId);
  const resultsByTypeId = groupBy(results, result => result.typeId);
  return types
    .filter(type => resultsByTypeId.has(type.id))
    .map(type => summarizeResults(resultsByTypeId.get(type.id), type));
}

/** `correction` is `{resultId, date, value}`. */
export async function correctResult({ database, clock }, correction) {
  await database.executeTransaction(
    buildCorrectionCommands([correction], clock.getCurrentTime().toISOString()),
  );
}

export async function deleteResult({ database }, resultId) {
  await database.executeTransaction([buildResultDeleteCommand([resultId])]);
}
