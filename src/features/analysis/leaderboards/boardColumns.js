import {
  countDecimals,
  formatMean,
  formatSigned,
  formatValue,
} from '../../../utils/numberFormatting';
import { capitalizeText } from '../../../utils/text';
import { formatEstimate, formatInterval } from '../intervalFormatting';
import { formatDenominator, formatRate, formatRateInterval, getShownUnit } from './boardFormatting';
import { BoardKind, hasBestColumn } from './boardKinds';
import { MIN_AVERAGE_GAME_COUNT } from './buildBoards';

/*
 * A column describes one numeric field of a board's rows:
 * - getValue(row) is the sort value, and higherIsBetter gives its direction.
 * - isRanked is false when the value says how much someone played, not how well.
 * - isSmallSample(row), if present, is true for the rows that sort after the others.
 * - formatValue(row) is the cell's text. The last column can also have formatInterval(row).
 */

export const SCORING_COLUMN_KEY = 'scoring';

function createScoringColumn(label) {
  return {
    key: SCORING_COLUMN_KEY,
    label,
    higherIsBetter: true,
    isRanked: true,
    getValue: row => row.player.scoringLikelihood.estimate,
    isSmallSample: row => row.player.gameCount < MIN_AVERAGE_GAME_COUNT,
    formatValue: row => formatEstimate(row.player.scoringLikelihood),
    formatInterval: row => formatInterval(row.player.scoringLikelihood),
  };
}

/** A column of the rows' field `key`. A ranked row whose field is blank sorts with the zeros. */
function createFieldColumn({ kind, higherIsBetter }, key, formatField) {
  return {
    key,
    higherIsBetter,
    isRanked: true,
    getValue: row => row[key] ?? 0,
    formatValue: row =>
      kind === BoardKind.DIFFERENCE ? formatSigned(row[key], formatField) : formatField(row[key]),
  };
}

function createValueColumn(board, key) {
  const decimalCount = countDecimals(board.rows.map(row => row[key]).filter(value => value % 1));
  return createFieldColumn(board, key, value => formatValue(value, board.stat, decimalCount));
}

function getAverageLabel({ kind, role }) {
  if (kind === BoardKind.ROLE_COUNT) {
    return `Per ${role.gameLabel}`;
  }
  return kind === BoardKind.COUNT ? 'Per game' : 'Per recorded game';
}

function createAverageColumn(board) {
  return {
    ...createFieldColumn(board, 'average', average => formatMean(average, board.stat)),
    label: getAverageLabel(board),
    isSmallSample: row => row.isSmallSample,
  };
}

function createTotalColumn(board) {
  return {
    ...createValueColumn(board, 'total'),
    label: capitalizeText(getShownUnit(board.stat) ?? 'total'),
    isRanked: board.kind === BoardKind.COUNT || board.kind === BoardKind.DIFFERENCE,
  };
}

function createBestColumn(board) {
  return { ...createValueColumn(board, 'best'), label: 'Best' };
}

function createDenominatorColumn(board) {
  return {
    key: 'denominator',
    label: capitalizeText(getShownUnit(board.denominatorStat) ?? board.rate.denominatorLabel),
    higherIsBetter: true,
    isRanked: false,
    getValue: row => row.denominator,
    formatValue: row => formatDenominator(row, board),
  };
}

function createRateColumn({ rate }) {
  return {
    key: 'rate',
    label: rate.code,
    higherIsBetter: rate.higherIsBetter,
    isRanked: true,
    getValue: row => row.value,
    isSmallSample: row => row.isSmallSample,
    formatValue: row => formatRate(row.value, rate),
    formatInterval: row => row.interval && formatRateInterval(row.interval, rate),
  };
}

export function listColumns(board) {
  if (board.kind === BoardKind.RATE) {
    return [createDenominatorColumn(board), createRateColumn(board)];
  }
  return [
    hasBestColumn(board.stat) ? createBestColumn(board) : createTotalColumn(board),
    createAverageColumn(board),
    ...(board.scoringLabel ? [createScoringColumn(board.scoringLabel)] : []),
  ];
}

/** Returns the column that decides a board's leader. */
export function getDefaultColumn(board) {
  switch (board.kind) {
    case BoardKind.RATE:
      return createRateColumn(board);
    case BoardKind.BEST:
      return createBestColumn(board);
    case BoardKind.COUNT:
    case BoardKind.DIFFERENCE:
      return board.higherIsBetter && board.stat.hasTotal
        ? createTotalColumn(board)
        : createAverageColumn(board);
    default:
      return createAverageColumn(board);
  }
}
