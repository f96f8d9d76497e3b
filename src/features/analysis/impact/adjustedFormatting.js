import { findDecimalCount, formatNumber, formatSigned } from '../../../utils/numberFormatting';

// `scoreUnit` is that of computeAdjustedImpact: null means a difference of win rates.

function getScale(scoreUnit) {
  return scoreUnit === null ? { factor: 100, decimalCount: 0 } : { factor: 1, decimalCount: 1 };
}

function formatSignedNumber(value, decimalCount) {
  return formatSigned(value, size => formatNumber(size, decimalCount));
}

/** "+0.6" in a score unit, and "+12" in percentage points. */
export function formatAdjustedValue(value, scoreUnit) {
  const { factor, decimalCount } = getScale(scoreUnit);
  return formatSignedNumber(value * factor, decimalCount);
}

/** "−0.3 to +1.3". A bound near zero gets the decimals that show its side: "+0.03 to +1.3". */
export function formatAdjustedBounds({ lower, upper }, scoreUnit) {
  const { factor, decimalCount } = getScale(scoreUnit);
  return [lower * factor, upper * factor]
    .map(bound => formatSignedNumber(bound, findDecimalCount(bound, decimalCount)))
    .join(' to ');
}

export function formatAdjustedUnit(scoreUnit) {
  return scoreUnit === null ? 'percentage points of win rate' : `${scoreUnit} a game`;
}

/** "+0.6 goals a game (95% CI −0.3 to +1.3)" */
export function formatAdjustedImpact(interval, scoreUnit) {
  const valueText = formatAdjustedValue(interval.estimate, scoreUnit);
  return `${valueText} ${formatAdjustedUnit(scoreUnit)} (95% CI ${formatAdjustedBounds(interval, scoreUnit)})`;
}
