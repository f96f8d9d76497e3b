// The `storedDay` of a testing-day form is `{date, results}`. `results` maps the key of each cell
// that was loaded to its `{id, value, text}`, so that a save changes only what the user changed.
// `dayResults` is the result of selectDayResults.
import { groupBy, indexById } from '../../utils/collections';
import { formatValueInput } from '../../utils/numberFormatting';
import { resumeCellTexts } from '../drafts/resumeCellTexts';
import { findFreeAttemptKey, parseAttemptKey } from './attemptCells';
import { isCellChanged, listCells, listRemovedResults, listSelectedCells } from './batchForm';

function appendIds(ids, otherIds) {
  return [...new Set([...ids, ...otherIds])];
}

/** Returns `values` with each cell that the user has not changed as it is in `dayResults`. */
function mergeDayResults(values, dayResults, options) {
  const typeById = indexById(options.types);
  const resultById = indexById(dayResults);
  const texts = { ...values.texts };
  const results = { ...values.storedDay.results };
  const usedKeys = { ...texts, ...results };

  function loadResult(key, { id, typeId, value }) {
    texts[key] = formatValueInput(value, typeById.get(typeId));
    results[key] = { id, value, text: texts[key] };
    usedKeys[key] = true;
  }

  const loadedIds = new Set(Object.values(results).map(result => result.id));
  for (const { key } of listCells(values, options).filter(cell => !isCellChanged(cell, values))) {
    const currentResult = resultById.get(results[key].id);
    if (currentResult) {
      loadResult(key, currentResult);
    } else {
      delete texts[key];
      delete results[key];
    }
  }
  const addedResults = dayResults.filter(result => !loadedIds.has(result.id));
  addedResults.forEach(result => loadResult(findFreeAttemptKey(usedKeys, result), result));

  return {
    ...values,
    playerIds: appendIds(
      values.playerIds,
      addedResults.map(result => result.playerId),
    ),
    typeIds: appendIds(
      values.typeIds,
      addedResults.map(result => result.typeId),
    ),
    texts,
    storedDay: { ...values.storedDay, results },
  };
}

/**
 * Returns the values that edit the stored day of `values.date`. What was typed in `values` follows
 * as further attempts, except a value that its cell already has.
 */
export function openStoredDay(values, dayResults, options) {
  const storedDay = { date: values.date, results: {} };
  const opened = mergeDayResults(
    { ...values, typeIds: [], texts: {}, storedDay },
    dayResults,
    options,
  );
  const storedValues = groupBy(
    dayResults,
    result => `${result.playerId}_${result.typeId}_${result.value}`,
  );
  const texts = { ...opened.texts };
  for (const { key, text, player, type, value } of listCells(values, options)) {
    if (!storedValues.get(`${player.id}_${type.id}_${value}`)?.pop()) {
      texts[findFreeAttemptKey(texts, parseAttemptKey(key))] = text;
    }
  }
  return { ...opened, typeIds: appendIds(opened.typeIds, values.typeIds), texts };
}

/** Returns the form values of `draft`. `dayResults` are those of the day that it reopened, if any. */
export function resumeBatchValues(draft, dayResults, options) {
  const { content } = draft;
  const values = {
    startDate: content.date,
    storedDay: null,
    stopwatch: null,
    ...content,
    texts: resumeCellTexts(content.texts, options.types, draft),
  };
  return values.storedDay ? mergeDayResults(values, dayResults, options) : values;
}

/**
 * Returns `{key, value, storedValue}` for each result that both the user and something else changed,
 * to different values, since the form loaded it. A removed one is null.
 */
export function listConflicts(values, dayResults, options) {
  const resultById = indexById(dayResults);
  const changes = [
    ...listSelectedCells(values, options).filter(cell => isCellChanged(cell, values)),
    ...listRemovedResults(values, options).map(({ key }) => ({ key, value: null })),
  ];
  return changes.flatMap(({ key, value }) => {
    const loadedResult = values.storedDay?.results[key];
    const storedValue = resultById.get(loadedResult?.id)?.value ?? null;
    const isConflict = loadedResult && storedValue !== loadedResult.value && storedValue !== value;
    return isConflict ? { key, value, storedValue } : [];
  });
}
