import { formatDate } from '../../../utils/dates';
import { formatValue } from '../../../utils/numberFormatting';
import { parseValue } from '../../../utils/numberParsing';
import { describeSecondLook, findSecondLooks } from '../../../utils/secondLooks';
import { DURATION_UNIT } from '../../assessments/assessmentTypeSchema';
import { getTypeIdentity } from '../../assessments/assessmentTypesRepository';
import { formatDirection, formatTypeLabel } from '../../assessments/formatResult';
import { parseValueCell } from '../reading/valueCells';
import { askAboutOlderFile, CREATE, resolveSecondLook } from './choices';
import { createPlayerReader } from './createPlayerReader';
import { matchPlayers } from './matchPlayers';
import { listCompatibleTypes, matchTypes } from './matchTypes';
import { readResults } from './readResults';

const CORRECTION = 'correction';
const ATTEMPT = 'attempt';

function checkType({ target, type, spellings }, allTypes, reader) {
  const reportRows = (spelling, field, message) =>
    reader.reportField({ ...spelling.rows[0], rows: spelling.rows }, field, message);
  const opposite = type.higherIsBetter ? 'lower' : 'higher';
  const oppositeSpelling = spellings.find(({ direction }) => direction === opposite);
  if (oppositeSpelling && !type.isNew && !type.isNeutral) {
    const direction = formatDirection(type).toLowerCase();
    reportRows(
      oppositeSpelling,
      'better',
      `For ${formatTypeLabel(type)}, ${direction}. Correct this, or give your assessment another name`,
    );
  }
  // A type without a unit that is confirmed as a duration takes the unit of durations.
  const isDuplicate = other => other !== type && getTypeIdentity(other) === getTypeIdentity(type);
  if (target === CREATE && type.unit !== spellings[0].unit && allTypes.some(isDuplicate)) {
    reportRows(
      spellings[0],
      'assessment',
      'There is already such an assessment in seconds. Enter s as its unit',
    );
  }
}

function listStoredResults(player, context) {
  return JSON.parse(context.resultJsonByPlayerId[player.id] ?? '[]');
}

/**
 * Returns the id of the stored type, unnamed in an export, that has the first result of `spelling`
 * in the same batch. Format 1 kept no former names, so only the results show such a rename.
 */
function findTypeOfResults(spelling, { spellings, players, normalizeNumber }, { context, reader }) {
  const { row, reference, valueText } = spelling.firstResult;
  const isUnnamed = typeId =>
    listCompatibleTypes(spelling.unit, context.types).some(
      type =>
        type.id === typeId &&
        !spellings.some(other => getTypeIdentity(other) === getTypeIdentity(type)),
    );
  return listStoredResults(players.getPlayer(reference), context).find(
    ({ batchId, value, typeId }) =>
      batchId === reader.getText(row, 'batchId') &&
      value === Number(normalizeNumber(valueText)) &&
      isUnnamed(typeId),
  )?.typeId;
}

function appendToGroup(groups, key, item) {
  if (!groups.has(key)) {
    groups.set(key, []);
  }
  groups.get(key).push(item);
}

function removeFirst(items, isMatch) {
  const index = items.findIndex(isMatch);
  return index === -1 ? undefined : items.splice(index, 1)[0];
}

/**
 * Compares one player's `entries` of the file with their `storedResults`. Each entry gets the
 * `previousValue` of its type, and `isStored` if an equal result is; two equal attempts stay two.
 * Otherwise it may get `outdatedBy`, a result that was corrected from its value, or
 * `conflictingResult`, a result of that day that the file lacks.
 */
function compareWithStored(entries, storedResults) {
  const resultsByType = new Map();
  const openResultsByDay = new Map();
  for (const result of storedResults) {
    appendToGroup(resultsByType, result.typeId, result);
    appendToGroup(openResultsByDay, `${result.typeId} ${result.date}`, result);
  }
  const listOpenResults = ({ definition, date }) =>
    openResultsByDay.get(`${definition.id} ${date}`) ?? [];
  for (const entry of entries) {
    entry.isStored = Boolean(
      removeFirst(listOpenResults(entry), ({ value }) => value === entry.value),
    );
    entry.previousValue = resultsByType
      .get(entry.definition.id)
      ?.findLast(({ date }) => date < entry.date)?.value;
  }
  const otherEntries = entries.filter(({ isStored }) => !isStored);
  for (const entry of otherEntries) {
    entry.outdatedBy = resultsByType
      .get(entry.definition.id)
      ?.find(result =>
        result.corrections.some(([date, value]) => date === entry.date && value === entry.value),
      );
    removeFirst(listOpenResults(entry), result => result === entry.outdatedBy);
  }
  for (const entry of otherEntries.filter(({ outdatedBy }) => !outdatedBy)) {
    entry.conflictingResult = listOpenResults(entry).shift();
  }
}

/** A spreadsheet shortens 9.10 to 9.1, which is doubtful unless another cell has kept its zero. */
function questionShortenedLevels(entries) {
  if (entries.some(({ valueText }) => /[.,]10$/.test(valueText))) {
    return;
  }
  for (const entry of entries.filter(({ valueText }) => /^\d+[.,]1$/.test(valueText))) {
    const { value, definition, valueText } = entry;
    const { value: suggestedValue } = parseValue(`${valueText}0`, definition);
    if (suggestedValue) {
      const message = `Is this shuttle 1 or 10? A spreadsheet shortens ${valueText}0 to ${valueText}.`;
      entry.look = { value, definition, suggestedValue, message };
    }
  }
}

function askAboutConflict({ name, definition, date, value, conflictingResult }, askQuestion) {
  const answer = askQuestion({
    key: 'conflictingResults',
    text: `Some results differ from those saved for the same day. ${name} on ${formatDate(date)} is ${formatValue(conflictingResult.value, definition)} here and ${formatValue(value, definition)} in the file. What are the file’s values?`,
    options: [
      { value: CORRECTION, title: 'Corrections', detail: 'They replace the saved values' },
      { value: ATTEMPT, title: 'More attempts', detail: 'The best of the day counts' },
    ],
  });
  return answer === CORRECTION;
}

/** Adds `entry` to `plan` as a new result, a correction, or neither. */
function addResult(plan, entry, { context, choices, reader, askQuestion }) {
  const { row, column, player, definition, date, look, outdatedBy, conflictingResult } = entry;
  if (entry.isStored) {
    plan.unchangedCount += 1;
    return;
  }
  if (outdatedBy && !askAboutOlderFile(askQuestion)) {
    reader.skipRows([row], `${definition.name} has been corrected since`);
    return;
  }
  const name = `${player.name}, ${definition.name}`;
  const key = `${row.number} ${column.index}`;
  const value = look ? resolveSecondLook({ ...look, key }, choices) : entry.value;
  if (look) {
    plan.secondLooks.push({ ...look, key, name, detail: formatDate(date) });
  }
  if (value === null || value === conflictingResult?.value) {
    return;
  }
  const correctedResult =
    outdatedBy ??
    (conflictingResult && askAboutConflict({ ...entry, name }, askQuestion) && conflictingResult);
  if (correctedResult) {
    plan.corrections.push({ resultId: correctedResult.id, date, value });
    plan.replacements.push({
      label: name,
      title: formatDate(date),
      oldText: formatValue(correctedResult.value, definition),
      newText: formatValue(value, definition),
    });
  } else {
    const firstId = context.nextIds.AssessmentResult;
    const batchId = reader.getText(row, 'batchId') || `${date}-${firstId}`;
    // Ids follow the file's order, which is that of a day's attempts.
    plan.newResults.push({
      id: firstId + plan.newResults.length,
      playerId: player.id,
      typeId: definition.id,
      date,
      value,
      batchId,
    });
  }
}

export async function planAssessments(rows, input) {
  const { table, context, choices, reader, forEachRow } = input;
  const playerReader = createPlayerReader(reader);
  const file = await readResults(rows, playerReader, input);
  if (!file) {
    return {};
  }
  const players = await matchPlayers(playerReader.references, input);
  const findRenamedType = spelling =>
    table.isExport && findTypeOfResults(spelling, { ...file, players }, input);
  const { matches: typeMatches, newTypes } = matchTypes(file.spellings, {
    context,
    choices,
    findRenamedType,
  });
  const allTypes = [...context.types, ...newTypes];
  typeMatches.forEach(match => checkType(match, allTypes, reader));

  const entries = [];
  const entriesByPlayer = new Map();
  const entriesByDay = new Map();
  await forEachRow(file.results, ({ row, column, reference, date, spelling, valueText }) => {
    const { type: definition, unit } = spelling;
    const notation =
      definition.unit === DURATION_UNIT && definition.valueType !== 'duration'
        ? { notation: 'seconds' }
        : definition;
    const value = reader.readCell(row, column, () =>
      parseValueCell(file.normalizeNumber(valueText), notation, { unit, isExport: table.isExport }),
    );
    if (typeof value === 'number') {
      entries.push({
        row,
        column,
        player: players.getPlayer(reference),
        definition,
        date,
        value,
        valueText,
      });
      appendToGroup(entriesByPlayer, entries.at(-1).player, entries.at(-1));
      appendToGroup(entriesByDay, `${definition.id} ${date}`, entries.at(-1));
    }
  });

  const visitGroups = (groups, visit) =>
    forEachRow([...groups], visit, Math.ceil(entries.length / Math.max(groups.size, 1)));
  await visitGroups(entriesByPlayer, ([player, ownEntries]) =>
    compareWithStored(ownEntries, listStoredResults(player, context)),
  );
  await visitGroups(entriesByDay, ([, dayEntries]) => {
    const comparisons = dayEntries.map(entry => ({
      entry,
      value: entry.value,
      definition: entry.definition,
      previousValue: entry.previousValue,
    }));
    for (const { entry, ...look } of findSecondLooks(comparisons)) {
      entry.look = { ...look, message: describeSecondLook(look) };
    }
  });
  if (!table.isExport) {
    questionShortenedLevels(
      entries.filter(({ definition }) => definition.notation === 'levelShuttle'),
    );
  }
  const plan = {
    newResults: [],
    corrections: [],
    secondLooks: [],
    replacements: [],
    unchangedCount: 0,
  };
  await forEachRow(entries, entry => addResult(plan, entry, input));
  return { ...plan, players, typeMatches, newTypes };
}
