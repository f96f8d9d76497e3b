import { groupBy } from '../../utils/collections';

/** No value of a neutral type is better than another. */
export function isBetter(value, otherValue, { isNeutral, higherIsBetter }) {
  return !isNeutral && (higherIsBetter ? value > otherValue : value < otherValue);
}

/** Returns the best of the non-empty `values`. */
export function findBestValue(values, type) {
  return values.reduce((best, value) => (isBetter(value, best, type) ? value : best));
}

/** Returns the value that counts among one day's `attempts`, which are in the order saved. */
export function findDayValue(attempts, type) {
  return type.isNeutral ? attempts.at(-1) : findBestValue(attempts, type);
}

/**
 * Extends the chronological `days` of one player and type, each `{date, attempts}`, with the day's
 * `value`, the `previousValue` and `previousDate` of the day before it, or null, and `isNewBest`,
 * which is true when there are earlier days and the value beats them all.
 */
export function addDayValues(days, type) {
  let bestValue = null;
  let previousDay = null;
  return days.map(({ date, attempts }) => {
    const value = findDayValue(attempts, type);
    const isNewBest = bestValue !== null && isBetter(value, bestValue, type);
    if (bestValue === null || isNewBest) {
      bestValue = value;
    }
    previousDay = {
      date,
      attempts,
      value,
      previousValue: previousDay?.value ?? null,
      previousDate: previousDay?.date ?? null,
      isNewBest,
    };
    return previousDay;
  });
}

/**
 * Summarizes the non-empty, chronological `results` of one player and type. `value` and `date` are
 * those of the personal best or, for a neutral type, of the latest day. `isNewBest` is true when
 * the latest day set the best. Each of `days` (see addDayValues) also has its `results`.
 */
export function summarizeResults(results, type) {
  const resultsByDate = groupBy(results, result => result.date);
  const attemptDays = [...resultsByDate].map(([date, dayResults]) => ({
    date,
    attempts: dayResults.map(result => result.value),
  }));
  const days = addDayValues(attemptDays, type).map(day => ({
    ...day,
    results: resultsByDate.get(day.date),
  }));
  const bestDay = days.findLast(day => day.isNewBest) ?? days[0];
  const { value, date } = type.isNeutral ? days.at(-1) : bestDay;
  return { typeId: type.id, type, value, date, isNewBest: days.at(-1).isNewBest, days, results };
}
