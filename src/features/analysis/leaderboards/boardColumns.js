import { formatValue } from '../../../utils/numberFormatting';
import { capitalizeText } from '../../../utils/text';
import { formatEstimate, formatInterval } from '../intervalFormatting';
import {
  formatAverage,
  formatDenominator,
  formatRate,
  formatRateInterval,
} from './boardFormatting';
import { MINIMUM_AVERAGE_GAME_COUNT } from './buildBoards';

/*
 * A column describes one numeric field of a board's rows:
 * - getValue(row) is the sort value, and higherIsBetter gives its direction.
 * - isRanked is false when the value says how much someone played, not how well.
 * - isSmallSample(row), if present, is true for the rows that sort after the others.
 * - formatValue(row) is the cell's text. The last column can also have formatInterval(row).
 */

const SCORING_COLUMN = {
  key: 'scoring',
  label: 'Scores in',
  higherIsBetter: true,
  isRanked: true,
  getValue: row => row.player.scoringLikelihood.estimate,
  isSmallSample: row => row.player.gameCount < MINIMUM_AVERAGE_GAME_COUNT,
  formatValue: row => formatEstimate(row.player.scoringLikelihood),
  formatInterval: row => formatInterval(row.player.scoringLikelihood),
};

function listStatColumns({ valueType, higherIsBetter }) {
  const isCount = valueType === 'count';
  // A player whose counts are all blank ranks with the zeros.
  return [
    {
      key: 'total',
      label: 'Total',
      higherIsBetter,
      isRanked: isCount,
      getValue: row => row.total ?? 0,
      formatValue: row => formatValue(row.total, { valueType }),
    },
    {
      key: 'average',
      label: isCount ? 'Per game' : 'Per recorded game',
      higherIsBetter,
      isRanked: true,
      getValue: row => row.average ?? 0,
      isSmallSample: row => row.isSmallSample,
      formatValue: row => formatAverage(row.average, valueType),
    },
  ];
}

function listRateColumns(rate) {
  return [
    {
      key: 'denominator',
      label: capitalizeText(rate.denominatorLabel),
      higherIsBetter: true,
      isRanked: false,
      getValue: row => row.denominator,
      formatValue: row => formatDenominator(row, rate),
    },
    {
      key: 'rate',
      label: rate.code,
      higherIsBetter: rate.higherIsBetter,
      isRanked: true,
      getValue: row => row.value,
      isSmallSample: row => row.isSmallSample,
      formatValue: row => formatRate(row.value, rate),
      formatInterval: row => row.interval && formatRateInterval(row.interval, rate),
    },
  ];
}

export function listColumns({ stat, rate, rows }) {
  if (rate) {
    return listRateColumns(rate);
  }
  const hasScoringLikelihood = rows.some(row => row.player.scoringLikelihood !== null);
  return hasScoringLikelihood ? [...listStatColumns(stat), SCORING_COLUMN] : listStatColumns(stat);
}

export function isCountBoard(board) {
  return board.stat?.valueType === 'count';
}

/** Returns the total of a higher-is-better count, and otherwise the average or the rate. */
export function getDefaultColumn(board) {
  const [totalColumn, averageColumn] = listColumns(board);
  return isCountBoard(board) && board.higherIsBetter ? totalColumn : averageColumn;
}
