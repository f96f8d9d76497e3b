import {
  BLANK_TEXT,
  formatNumber,
  formatOrdinal,
  formatValue,
} from '../../../utils/numberFormatting';
import { capitalizeText, formatCount, joinDetails } from '../../../utils/text';
import { isCountBoard } from '../leaderboards/boardColumns';
import {
  formatAverage,
  formatDenominator,
  formatRate,
  formatRateInterval,
} from '../leaderboards/boardFormatting';
import { hasValues, rankRows } from '../leaderboards/rankBoard';

function describeCount(row) {
  const { total, average, recordedCount, player } = row;
  return {
    valueText: formatNumber(total),
    detail: joinDetails(
      `${formatAverage(average, 'count')} per game`,
      recordedCount < player.gameCount &&
        `${formatAverage(total / recordedCount, 'count')} per recorded game`,
    ),
  };
}

function describeMeasurement({ total, average, recordedCount }, { valueType }) {
  return {
    valueText: formatAverage(average, valueType),
    detail: joinDetails(
      `Average of ${formatCount(recordedCount, 'recorded game')}`,
      `total ${formatValue(total, { valueType })}`,
    ),
  };
}

function describeRate(row, rate) {
  return {
    valueText: formatRate(row.value, rate),
    detail: joinDetails(
      `${capitalizeText(rate.denominatorLabel)}: ${formatDenominator(row, rate)}`,
      row.interval && `95% CI ${formatRateInterval(row.interval, rate)}`,
    ),
  };
}

function describeRow(board, row) {
  if (row.recordedCount === 0) {
    return { valueText: BLANK_TEXT, detail: 'Not recorded' };
  }
  if (board.rate) {
    return describeRate(row, board.rate);
  }
  return isCountBoard(board) ? describeCount(row) : describeMeasurement(row, board.stat);
}

/** "2nd of 14", "Tied 2nd of 14", or null for a player without a rank. */
function describeRank(board, playerId) {
  const rankedRows = rankRows(board);
  const rank = rankedRows.find(row => row.player.id === playerId)?.rank;
  if (rank === undefined) {
    return null;
  }
  const isTied = rankedRows.filter(row => row.rank === rank).length > 1;
  return `${isTied ? 'Tied ' : ''}${formatOrdinal(rank)} of ${rankedRows.length}`;
}

/** Describes one player's value and rank on each of `boards` on which anyone has a value. */
export function listStandings(boards, playerId) {
  return boards.filter(hasValues).map(board => {
    const row = board.rows.find(({ player }) => player.id === playerId);
    const { valueText, detail } = describeRow(board, row);
    const isBlankAtBottom = row.recordedCount === 0 && board.higherIsBetter;
    return {
      key: board.key,
      name: board.name,
      valueText,
      detail: joinDetails(
        detail,
        !board.higherIsBetter && 'lower is better',
        row.isSmallSample && row.recordedCount > 0 && 'small sample',
      ),
      rankText: isBlankAtBottom ? null : describeRank(board, playerId),
    };
  });
}
