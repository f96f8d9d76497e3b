// The testing-day grid has one text per attempt. Its key is "playerId_typeId" for the first
// attempt and "playerId_typeId_N" for attempt N.
import { getCellKey } from '../../utils/gridTexts';
import { formatValue } from '../../utils/numberFormatting';
import { parseValue } from '../../utils/numberParsing';
import { findDayValue } from './personalBests';

/** The attempts that a cell offers. A stored day can have more, and shows them all. */
export const MAX_ATTEMPT_COUNT = 5;

export function getAttemptColumnId(typeId, attemptNumber) {
  return attemptNumber === 1 ? typeId : `${typeId}_${attemptNumber}`;
}

export function getAttemptKey({ playerId, typeId, attemptNumber }) {
  return getCellKey(playerId, getAttemptColumnId(typeId, attemptNumber));
}

export function parseAttemptKey(key) {
  const [playerId, typeId, attemptNumber = 1] = key.split('_').map(Number);
  return { playerId, typeId, attemptNumber };
}

/** Returns the texts of a cell's attempts up to its last typed one. A skipped attempt is "". */
export function listAttemptTexts(texts, { playerId, typeId }) {
  const attemptTexts = [];
  let lastTypedNumber = 0;
  for (
    let attemptNumber = 1;
    attemptNumber <= lastTypedNumber + MAX_ATTEMPT_COUNT;
    attemptNumber += 1
  ) {
    const text = texts[getAttemptKey({ playerId, typeId, attemptNumber })] ?? '';
    attemptTexts.push(text);
    lastTypedNumber = text === '' ? lastTypedNumber : attemptNumber;
  }
  return attemptTexts.slice(0, lastTypedNumber);
}

/** Returns the number of the first attempt of a cell whose key is not in `usedKeys`, an object. */
function findFreeAttemptNumber(usedKeys, { playerId, typeId }) {
  let attemptNumber = 1;
  while (getAttemptKey({ playerId, typeId, attemptNumber }) in usedKeys) {
    attemptNumber += 1;
  }
  return attemptNumber;
}

export function findFreeAttemptKey(usedKeys, cell) {
  return getAttemptKey({ ...cell, attemptNumber: findFreeAttemptNumber(usedKeys, cell) });
}

export function hasFreeAttempt(texts, cell) {
  return findFreeAttemptNumber(texts, cell) <= MAX_ATTEMPT_COUNT;
}

/** Returns the `{text, note}` of a closed cell: the attempt that counts, or else an invalid one. */
export function summarizeAttempts(attemptTexts, type) {
  const attempts = attemptTexts
    .map(text => ({ text, ...parseValue(text, type) }))
    .filter(attempt => attempt.value !== null);
  if (attempts.length === 0) {
    return null;
  }
  const invalidAttempt = attempts.find(attempt => attempt.error);
  if (invalidAttempt) {
    return { text: invalidAttempt.text };
  }
  const values = attempts.map(attempt => attempt.value);
  const note = `${type.isNeutral ? 'last' : 'best'} of ${values.length}`;
  return {
    text: formatValue(findDayValue(values, type), type),
    note: values.length > 1 ? note : undefined,
  };
}
