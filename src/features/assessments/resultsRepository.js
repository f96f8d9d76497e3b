import { createIdGenerator } from '../../database/createIdGenerator';
import { groupBy } from '../../utils/collections';
import { buildDraftDeleteCommand } from '../drafts/draftsRepository';
import { selectTypeDefinitions } from './assessmentTypesRepository';
import { computeBodyWeightMultiple, listWeighings } from './bodyWeight';
import { selectLatestResults } from './latestResultsRepository';
import { summarizeResults } from './personalBests';
import {
  buildBatchAssignmentCommand,
  buildCorrectionCommands,
  buildResultDeleteCommand,
  buildResultInsertCommand,
} from './resultCommands';
import { selectDayResults } from './testingDaysRepository';

/**
 * Returns what a form is checked against before it is saved: the `storedResults` of
 * `reopenedDay`, the `otherResults` of the days that `playerIds` already have on `date`, and the
 * `previousResults` of `playerIds` and `typeIds`, `{playerId, typeId, value}`, from the latest day
 * before both dates.
 */
export async function selectReviewContext(services, { date, reopenedDay, playerIds, typeIds }) {
  const types = (await selectTypeDefinitions(services)).filter(({ id }) => typeIds.includes(id));
  const beforeDate = reopenedDay && reopenedDay.date < date ? reopenedDay.date : date;
  const previousResults = await selectLatestResults(services, { types, playerIds, beforeDate });
  const storedResults = await selectDayResults(services, reopenedDay);
  const storedIds = new Set(storedResults.map(result => result.id));
  const dateResults = await selectDayResults(services, { date, playerIds });
  return {
    storedResults,
    otherResults: dateResults.filter(result => !storedIds.has(result.id)),
    previousResults,
  };
}

/**
 * Saves a testing day and deletes the draft `draftKey` in one transaction.
 *
 * @param results `{playerId, typeId, value}` to add. One whose `resultId` is a result of
 *   `reopenedDay` corrects that result instead.
 * @param reopenedDay `{date, playerIds}`. Its results move to `date`, except for `deletedResultIds`,
 *   and otherwise keep their stored values. They become one batch, so the squad stays together.
 */
export async function saveBatch(
  services,
  { date, results, reopenedDay = null, deletedResultIds = [], draftKey },
) {
  const { database, clock } = services;
  const storedResults = await selectDayResults(services, reopenedDay);
  const storedIds = new Set(storedResults.map(result => result.id));
  const correctedValueById = new Map(results.map(result => [result.resultId, result.value]));
  const corrections = storedResults
    .filter(({ id }) => date !== reopenedDay.date || correctedValueById.has(id))
    .map(({ id, value }) => ({ resultId: id, date, value: correctedValueById.get(id) ?? value }));

  const generateId = await createIdGenerator(database, 'AssessmentResult');
  const newResults = results
    .filter(result => !storedIds.has(result.resultId))
    .map(result => ({ ...result, id: generateId(), date }));
  const batchId = storedResults[0]?.batchId ?? `${date}-${newResults[0]?.id}`;

  await database.executeTransaction([
    buildResultDeleteCommand(deletedResultIds.filter(id => storedIds.has(id))),
    ...buildCorrectionCommands(corrections, clock.getCurrentTime().toISOString()),
    buildBatchAssignmentCommand([...storedIds], batchId),
    buildResultInsertCommand(newResults.map(result => ({ ...result, batchId }))),
    ...(draftKey ? [buildDraftDeleteCommand(draftKey)] : []),
  ]);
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
 * Returns summarizeResults for each type of which the player has a result. The summary and each of
 * its days have a `bodyWeightMultiple`, and each result has its chronological `corrections`.
 */
export async function selectPersonalBests(services, playerId) {
  const types = await selectTypeDefinitions(services);
  const results = await selectPlayerResults(services.database, playerId);
  const resultsByTypeId = groupBy(results, result => result.typeId);
  const summaries = types
    .filter(type => resultsByTypeId.has(type.id))
    .map(type => summarizeResults(resultsByTypeId.get(type.id), type));
  const weighings = listWeighings(summaries);
  return summaries.map(summary => ({
    ...summary,
    bodyWeightMultiple: computeBodyWeightMultiple(summary, weighings),
    days: summary.days.map(day => ({
      ...day,
      bodyWeightMultiple: computeBodyWeightMultiple({ ...day, type: summary.type }, weighings),
    })),
  }));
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
