import { formatNumber } from '../../../utils/numberFormatting';
import { formatPoints } from '../intervalFormatting';

// `scoreUnit` is that of computeAdjustedImpact: null means a difference of win rates.

/** "+0.6" in a score unit, and "+12" in percentage points. */
export function formatAdjustedValue(value, scoreUnit) {
  if (scoreUnit === null) {
    return formatPoints(value);
  }
  const magnitudeText = formatNumber(Math.abs(value), 1);
  if (Number(magnitudeText) === 0) {
    return magnitudeText;
  }
  return `${value > 0 ? '+' : '−'}${magnitudeText}`;
}

/** "−0.3 to +1.3" */
export function formatAdjustedBounds({ lower, upper }, scoreUnit) {
  return `${formatAdjustedValue(lower, scoreUnit)} to ${formatAdjustedValue(upper, scoreUnit)}`;
}

export function formatAdjustedUnit(scoreUnit) {
  return scoreUnit === null ? 'percentage points of win rate' : `${scoreUnit} a game`;
}

/** "+0.6 goals a game (95% CI −0.3 to +1.3)" */
export function formatAdjustedImpact(interval, scoreUnit) {
  const valueText = formatAdjustedValue(interval.estimate, scoreUnit);
  return `${valueText} ${formatAdjustedUnit(scoreUnit)} (95% CI ${formatAdjustedBounds(interval, scoreUnit)})`;
}
