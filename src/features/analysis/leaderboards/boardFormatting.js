import {
  BLANK_TEXT,
  formatNumber,
  formatPercent,
  formatSigned,
  formatValue,
} from '../../../utils/numberFormatting';
import { capitalizeText, formatCount, joinDetails } from '../../../utils/text';
import { formatPlayerStatus } from '../../players/playerStatus';
import { formatInterval } from '../intervalFormatting';
import { BoardKind } from './boardKinds';

/** Returns "overs" or "innings" for a count that is shown in another unit than its name says. */
export function getShownUnit(stat) {
  return stat?.valueType === 'count' ? stat.notation : null;
}

/** Adds to `valueText` the unit that the name of `stat` does not give: "7.3 overs". */
export function appendUnit(valueText, stat) {
  return [valueText, getShownUnit(stat)].filter(Boolean).join(' ');
}

const RATE_FORMATTERS = {
  percent: value => formatPercent(value, 1),
  decimal2: value => formatNumber(value, 2),
  // A batting average is written without its leading zero: ".312".
  average3: value => formatNumber(value, 3).replace(/^0/, ''),
};

export function formatRate(value, rate) {
  const formatSize = RATE_FORMATTERS[rate.format];
  if (value === null) {
    return BLANK_TEXT;
  }
  return value < 0 ? formatSigned(value, formatSize) : formatSize(value);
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
export function formatDenominator({ numerator, denominator }, { rate, denominatorStat }) {
  return rate.isProportion && denominator !== null
    ? `${formatNumber(numerator)}/${formatNumber(denominator)}`
    : formatValue(denominator, denominatorStat ?? {});
}

/** "3 of 4 games" on a role board, and otherwise "4 games" or "4 games · 3 recorded". */
export function formatGameCounts({ kind, rate }, row) {
  const { player, recordedCount, roleGameCount, sampleSize } = row;
  const isRoleRate = rate && !rate.isProportion && sampleSize === roleGameCount;
  if (kind === BoardKind.ROLE_COUNT || isRoleRate) {
    const gameCountText = formatCount(player.gameCount, 'game');
    return sampleSize < player.gameCount ? `${sampleSize} of ${gameCountText}` : gameCountText;
  }
  return joinDetails(
    formatCount(player.gameCount, 'game'),
    recordedCount < player.gameCount && `${recordedCount} recorded`,
  );
}

/** Returns "didn’t bowl" when none of `rows` had the board's role, and otherwise null. */
function findAbsenceLabel({ kind, role }, rows) {
  const isMeasured = kind === BoardKind.MEASUREMENT || kind === BoardKind.BEST;
  return !isMeasured && rows.every(row => row.roleGameCount === 0) ? role.absenceLabel : null;
}

/** Says why a row with values has no rate: "Runs: 74, not out". */
function describeUndefinedRate({ rate, numeratorStat }, row) {
  if (row.unknownStatName) {
    return `${row.unknownStatName} left blank, so no rate`;
  }
  if (row.denominator > 0) {
    return `More than the ${rate.denominatorLabel}, so no rate`;
  }
  const reason = rate.zeroDenominatorLabel ?? `no ${rate.denominatorLabel}`;
  return numeratorStat
    ? `${numeratorStat.name}: ${formatNumber(row.numerator)}, ${reason}`
    : capitalizeText(reason);
}

/** Says why `row` has no rank. */
export function describeUnrankedRow(board, row) {
  return row.isBlank
    ? capitalizeText(findAbsenceLabel(board, [row]) ?? 'not recorded')
    : describeUndefinedRate(board, row);
}

/** The line under a name: the games behind the value, or why there is no rank, and the status. */
export function formatRowDetail(board, row) {
  return joinDetails(
    row.isRankable ? formatGameCounts(board, row) : describeUnrankedRow(board, row),
    formatPlayerStatus(row.player),
  );
}

/** Names the blank `rows` that share one line: "7 didn’t bowl". */
export function formatBlankRows(board, rows) {
  const absenceLabel = findAbsenceLabel(board, rows);
  if (absenceLabel) {
    return `${rows.length} ${absenceLabel}`;
  }
  return `${rows[0].isRankable ? 'None' : 'Not'} recorded: ${formatCount(rows.length, 'player')}`;
}

/** Returns the name of the only one of `players`, or "3 tied". */
export function formatTiedNames(players) {
  return players.length === 1 ? players[0].displayName : `${players.length} tied`;
}
