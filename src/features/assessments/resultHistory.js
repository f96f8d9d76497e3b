import { groupBy } from '../../utils/collections';
import { formatDate } from '../../utils/dates';
import { countDecimals, formatNumber, formatValue } from '../../utils/numberFormatting';
import { formatResult } from './formatResult';

const MIN_AXIS_SPAN_FRACTION = 0.1;

/** Returns the number of decimals that shows every result of `personalBest` in full. */
export function countResultDecimals({ results }) {
  return countDecimals(results.map(result => result.value));
}

/** Returns the days of `personalBest`, newest first, each with `type`, `isBest` and `decimalCount`. */
export function listHistoryEntries(personalBest) {
  const { type, days, date: bestDate } = personalBest;
  const decimalCount = countResultDecimals(personalBest);
  const hasBest = !type.isNeutral && days.length > 1;
  return days
    .map(day => ({
      ...day,
      id: day.results[0].id,
      type,
      decimalCount,
      isBest: hasBest && day.date === bestDate,
    }))
    .reverse();
}

/** Returns `{date, entries}` for each date with a result, newest first. */
export function groupResultsByDate(personalBests) {
  const entriesByDate = groupBy(personalBests.flatMap(listHistoryEntries), entry => entry.date);
  return [...entriesByDate.keys()]
    .sort()
    .reverse()
    .map(date => ({ date, entries: entriesByDate.get(date) }));
}

export function isAxisInverted(type) {
  return !type.isNeutral && !type.higherIsBetter;
}

/** Returns chart points that rise as results improve: lower-is-better values are negated. */
export function listTrendPoints({ type, days }) {
  return days.map(({ date, value }) => ({ date, value: isAxisInverted(type) ? -value : value }));
}

/** Returns the least span of a chart's value axis, so that a tiny change does not fill the chart. */
export function computeMinAxisSpan({ days }, noiseThreshold) {
  return Math.max(days.at(-1).value * MIN_AXIS_SPAN_FRACTION, noiseThreshold ?? 0);
}

/** Returns "Attempts 3.41, 3.37", or "" for a single one. */
export function describeAttempts({ attempts, type, decimalCount }) {
  const valueTexts = attempts.map(value => formatValue(value, type, decimalCount));
  return attempts.length > 1 ? `Attempts ${valueTexts.join(', ')}` : '';
}

/**
 * Returns "Corrected from 540 cm, then 45 cm on 2 Jan 2027" for each corrected result of a day,
 * as "Attempt 2 corrected from …" where there are several.
 */
export function listCorrectionTexts({ results, date, type }) {
  function describeVersion({ previousValue, previousDate, isPlainNumber }) {
    const text = isPlainNumber ? formatNumber(previousValue) : formatResult(previousValue, type);
    return previousDate === date ? text : `${text} on ${formatDate(previousDate)}`;
  }
  return results.flatMap(({ corrections }, index) => {
    const prefix = results.length > 1 ? `Attempt ${index + 1} corrected` : 'Corrected';
    return corrections.length > 0
      ? `${prefix} from ${corrections.map(describeVersion).join(', then ')}`
      : [];
  });
}
