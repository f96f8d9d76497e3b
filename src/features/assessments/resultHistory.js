import { groupBy } from '../../utils/collections';
import { formatDate } from '../../utils/dates';
import { formatResult } from './formatResult';
import { isBetter } from './personalBests';

/**
 * Returns the results of `personalBest`, newest first, each with its `type`, `isBest`, and the
 * `precedingValue` of the result before it, or null.
 */
export function listHistoryEntries({ type, results, resultId }) {
  return results
    .map((result, index) => ({
      ...result,
      type,
      isBest: results.length > 1 && result.id === resultId,
      precedingValue: results[index - 1]?.value ?? null,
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

/** Returns chart points that rise as results improve: lower-is-better values are negated. */
export function listTrendPoints({ type, results }) {
  return results.map(({ date, value }) => ({ date, value: type.higherIsBetter ? value : -value }));
}

/** Returns "0.06 s better", "2 cm worse" or "No change". */
export function describeChange(value, earlierValue, type) {
  if (value === earlierValue) {
    return 'No change';
  }
  const difference = formatResult(Math.abs(value - earlierValue), type);
  return `${difference} ${isBetter(value, earlierValue, type) ? 'better' : 'worse'}`;
}

/** Returns "Corrected from 540 cm, then 45 cm on 2 Jan 2027", or "" without corrections. */
export function describeCorrections({ corrections, date, type }) {
  const versions = corrections.map(({ previousValue, previousDate }) => {
    const valueText = formatResult(previousValue, type);
    return previousDate === date ? valueText : `${valueText} on ${formatDate(previousDate)}`;
  });
  return versions.length > 0 ? `Corrected from ${versions.join(', then ')}` : '';
}
