import { median } from 'simple-statistics';
import { groupBy } from './collections';
import { getNotation } from './notations';
import { describeValue, formatValue } from './numberFormatting';

const MAX_RATIO_TO_PREVIOUS = 2;
// Wide enough for a mixed squad, and narrow enough to detect a missing decimal point.
const MAX_WIDE_RATIO = 5;
// How far a value outside the plausible range may be from a previous one that was outside it too.
const MAX_REPEAT_RATIO = 1.5;
const MIN_MEDIAN_VALUE_COUNT = 5;
// Whole numbers this close, such as 1 and 4 pull-ups, are ordinary whatever their ratio.
const MAX_ORDINARY_DIFFERENCE = 10;

function computeRatio(left, right) {
  return Math.max(left / right, right / left);
}

function isLowerBetterMeasure({ valueType, higherIsBetter }) {
  return valueType !== 'count' && higherIsBetter === false;
}

/** Returns how far a value may be from the previous one, or Infinity where it varies freely. */
function getMaxRatio(definition, isGame) {
  if (definition.valueType === 'count') {
    return Infinity;
  }
  const isRaceTime = definition.valueType === 'duration' && isLowerBetterMeasure(definition);
  if (!isGame || isRaceTime) {
    return MAX_RATIO_TO_PREVIOUS;
  }
  return definition.plausibleRange ? Infinity : MAX_WIDE_RATIO;
}

function isFarFrom(value, referenceValue, maxRatio, definition) {
  const isOrdinaryDifference =
    !isLowerBetterMeasure(definition) &&
    Number.isInteger(value) &&
    Number.isInteger(referenceValue) &&
    Math.abs(value - referenceValue) <= MAX_ORDINARY_DIFFERENCE;
  return !isOrdinaryDifference && computeRatio(value, referenceValue) > maxRatio;
}

function isOutsideRange(value, { plausibleRange }) {
  return value < (plausibleRange?.min ?? 0) || value > (plausibleRange?.max ?? Infinity);
}

/** True for a measurement like the implausible one that the user kept last game: a 9-hole round. */
function repeatsKeptValue(value, { definition, previousValue }) {
  return (
    definition.valueType === 'measurement' &&
    isOutsideRange(previousValue, definition) &&
    computeRatio(value, previousValue) <= MAX_REPEAT_RATIO
  );
}

/** Returns why `value` needs a second look, or null. */
function findReason(value, entry, isGame) {
  const { definition, previousValue, medianValue } = entry;
  const isTimeOrRound = definition.valueType === 'duration' || isLowerBetterMeasure(definition);
  if (value === 0 && isTimeOrRound && definition.plausibleRange?.min !== 0) {
    return 'zero';
  }
  if (isOutsideRange(value, definition) && !(isGame && repeatsKeptValue(value, entry))) {
    return 'range';
  }
  const maxRatio = getMaxRatio(definition, isGame);
  if (previousValue) {
    const isCompared = value > 0 || !isGame;
    return isCompared && isFarFrom(value, previousValue, maxRatio, definition) ? 'previous' : null;
  }
  const maxMedianRatio = Math.max(maxRatio, MAX_WIDE_RATIO);
  return medianValue && value > 0 && isFarFrom(value, medianValue, maxMedianRatio, definition)
    ? 'median'
    : null;
}

/** Returns the likeliest other reading of the typed digits that needs no second look, or null. */
function findSuggestedValue(entry, isGame) {
  const { value, definition, previousValue, medianValue } = entry;
  const alternatives = getNotation(definition)
    .listAlternatives(value)
    .filter(other => other > 0 && (definition.valueType !== 'count' || Number.isInteger(other)))
    .filter(other => findReason(other, entry, isGame) === null);
  const typicalValue = previousValue || medianValue;
  if (typicalValue) {
    alternatives.sort(
      (left, right) => computeRatio(left, typicalValue) - computeRatio(right, typicalValue),
    );
  }
  return alternatives[0] ?? null;
}

function getMedianKey({ definition, groupKey }) {
  return `${definition.id}_${groupKey}`;
}

function computeMedians(entries) {
  const groups = groupBy(
    entries.filter(entry => entry.value > 0),
    getMedianKey,
  );
  return new Map(
    [...groups]
      .filter(([, group]) => group.length >= MIN_MEDIAN_VALUE_COUNT)
      .map(([key, group]) => [key, median(group.map(entry => entry.value))]),
  );
}

/**
 * Returns the `entries` that are probably mistyped, each with its `reason` ("zero", "range",
 * "previous" or "median"), the `medianValue` of its day and a `suggestedValue`; both can be null.
 *
 * @param entries List of `{value, definition}`, optionally with the player's `previousValue`, a
 *   `groupKey` that separates days or games, and any properties of the caller.
 * @param isGame Whether these are game stats, which vary more than assessment results.
 */
export function findSecondLooks(entries, { isGame = false } = {}) {
  let medianByKey;
  function getMedian(entry) {
    medianByKey ??= computeMedians(entries);
    return medianByKey.get(getMedianKey(entry)) ?? null;
  }
  const looks = [];
  // An import passes every value of a file, so an ordinary entry is not copied, and a count, which
  // is never compared with its median, does not look it up.
  for (const entry of entries) {
    const { value, definition, previousValue } = entry;
    const medianValue = definition.valueType === 'count' ? null : getMedian(entry);
    const reason = findReason(value, { definition, previousValue, medianValue }, isGame);
    if (reason !== null) {
      const look = { ...entry, medianValue: getMedian(entry), reason };
      looks.push({ ...look, suggestedValue: findSuggestedValue(look, isGame) });
    }
  }
  return looks;
}

/** Formats a value as a second look offers it: "6:30", "3.4 s". */
export function formatOfferedValue(value, definition) {
  return getNotation(definition).hint
    ? formatValue(value, definition)
    : describeValue(value, definition);
}

function describeRange({ value, definition }) {
  const { min, max } = definition.plausibleRange;
  return value < (min ?? 0)
    ? `It’s rarely under ${describeValue(min, definition)}.`
    : `It’s rarely over ${describeValue(max, definition)}.`;
}

const REASON_DESCRIBERS = {
  zero: () => 'If there was no result, leave it blank: a zero counts.',
  range: describeRange,
  previous: look => `Last time it was ${describeValue(look.previousValue, look.definition)}.`,
  median: look => `The others are around ${describeValue(look.medianValue, look.definition)}.`,
};

/** Returns the sentences that explain a result of findSecondLooks to the user. */
export function describeSecondLook(look) {
  const { value, definition, reason, suggestedValue } = look;
  return [
    `This reads as ${describeValue(value, definition)}.`,
    REASON_DESCRIBERS[reason](look),
    suggestedValue !== null && `Did you mean ${formatOfferedValue(suggestedValue, definition)}?`,
  ]
    .filter(Boolean)
    .join(' ');
}
