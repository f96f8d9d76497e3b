import { countDecimals, findDecimalCount, formatSigned } from '../../utils/numberFormatting';
import { capitalizeText } from '../../utils/text';
import { Verdict } from './dayReport';
import { describeChange, formatChangeSize, getChangeWord } from './formatResult';

export const VERDICT_COLORS = {
  [Verdict.BETTER]: 'success',
  [Verdict.WITHIN_NOISE]: 'textSecondary',
  [Verdict.WORSE]: 'error',
};

/** Returns "Faster" or "Better" for Verdict.BETTER, and "Slower" or "Worse" for Verdict.WORSE. */
export function formatVerdict(verdict, type) {
  const isIncrease = (verdict === Verdict.BETTER) === type.higherIsBetter;
  return capitalizeText(getChangeWord(isIncrease ? 1 : -1, type));
}

/** Returns the decimals of a report's `values`, and those of its `estimates`, which need at least one. */
export function countReportDecimals({ rows }) {
  const values = countDecimals(rows.flatMap(row => [row.value, row.previousValue]));
  return { values, estimates: Math.max(values, 1) };
}

/** Returns a row's verdict in words or, without one, its signed change. */
export function describeRowChange({ change, verdict }, type, decimalCount) {
  if (change === null) {
    return 'First result';
  }
  if (verdict === null) {
    return change === 0
      ? 'No change'
      : formatSigned(change, size => formatChangeSize(size, type, decimalCount));
  }
  return verdict === Verdict.WITHIN_NOISE
    ? 'Within normal variation'
    : formatVerdict(verdict, type);
}

export function formatRowsTitle({ type, rows }) {
  const attemptCount = Math.max(...rows.map(row => row.attempts.length));
  return attemptCount > 1 && !type.isNeutral ? `Best of ${attemptCount}` : 'Results';
}

/** Returns "0.03 s faster to 0.11 s faster". A bound near zero gets the decimals that show its side. */
export function describeSquadBounds(
  { type, squadChange: { estimate, lower, upper } },
  decimalCount,
) {
  return (estimate < 0 ? [upper, lower] : [lower, upper])
    .map(bound => describeChange(bound, type, findDecimalCount(bound, decimalCount)).toLowerCase())
    .join(' to ');
}

/**
 * Returns "Normal variation ±0.12 s", with enough decimals to agree with every row's verdict, or null
 * for a report without a threshold.
 */
export function describeNoiseThreshold(report) {
  const { type, noiseThreshold, rows } = report;
  if (noiseThreshold === null) {
    return null;
  }
  const sizes = rows.map(row => Math.abs(row.change ?? 0));
  const decimalCount = findDecimalCount(
    noiseThreshold,
    countReportDecimals(report).estimates,
    rounded => sizes.every(size => Math.sign(size - rounded) === Math.sign(size - noiseThreshold)),
  );
  return `Normal variation ±${formatChangeSize(noiseThreshold, type, decimalCount)}`;
}
