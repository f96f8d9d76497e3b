import {
  BLANK_TEXT,
  formatNumber,
  formatPercent,
  formatSigned,
} from '../../utils/numberFormatting';
import { roundHalfUp } from '../../utils/rounding';

/** Formats the estimate of a proportion: "83%". Null gives a dash. */
export function formatEstimate(interval) {
  return formatPercent(interval?.estimate ?? null);
}

/** Formats the bounds of a proportion: "44–97%". Null gives a dash. */
export function formatInterval(interval) {
  return interval === null
    ? BLANK_TEXT
    : `${roundHalfUp(interval.lower * 100)}–${formatPercent(interval.upper)}`;
}

/** Formats a difference of proportions as signed percentage points: "+35", "−2" or "0". */
export function formatPoints(difference) {
  return formatSigned(difference * 100, size => formatNumber(size, 0));
}

/** Formats the bounds of a difference: "−2 to +62". */
export function formatDifferenceBounds({ lower, upper }) {
  return `${formatPoints(lower)} to ${formatPoints(upper)}`;
}

export function formatDifferenceInterval(difference) {
  return `95% CI ${formatDifferenceBounds(difference)}`;
}
