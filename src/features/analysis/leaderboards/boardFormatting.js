import { BLANK_TEXT, formatNumber, formatValue } from '../../../utils/numberFormatting';
import { roundHalfUp } from '../../../utils/rounding';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatInterval } from '../intervalFormatting';

export function formatAverage(average, valueType) {
  if (average === null) {
    return BLANK_TEXT;
  }
  return valueType === 'duration'
    ? formatValue(roundHalfUp(average, 2), { valueType })
    : formatNumber(average, 2);
}

const RATE_FORMATTERS = {
  percent: value => `${formatNumber(value * 100, 1)}%`,
  decimal2: value => formatNumber(value, 2),
  // A batting average is written without its leading zero: ".312".
  average3: value => formatNumber(value, 3).replace(/^0/, ''),
};

export function formatRate(value, rate) {
  return value === null ? BLANK_TEXT : RATE_FORMATTERS[rate.format](value);
}

/** Formats the Wilson interval of a proportion in the rate's own notation. */
export function formatRateInterval(interval, rate) {
  if (rate.format === 'percent') {
    return formatInterval(interval);
  }
  const formatBound = bound => formatRate(bound * rate.multiplier, rate);
  return `${formatBound(interval.lower)}–${formatBound(interval.upper)}`;
}

/** Formats "34/71" for successes out of attempts, and the denominator alone for another rate. */
export function formatDenominator({ numerator, denominator }, rate) {
  return rate.isProportion && denominator !== null
    ? `${formatNumber(numerator)}/${formatNumber(denominator)}`
    : formatNumber(denominator);
}

/** "3 games · 2 recorded", or "3 games" when every game has a value. */
export function formatGameCounts({ player, recordedCount }) {
  return joinDetails(
    formatCount(player.gameCount, 'game'),
    recordedCount < player.gameCount && `${recordedCount} recorded`,
  );
}

/** Returns the name of a sole leader, or "3 tied" for a tie. */
export function formatLeaderNames(rows) {
  return rows.length === 1 ? rows[0].player.name : `${rows.length} tied`;
}
