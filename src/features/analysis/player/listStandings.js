import { BLANK_TEXT, formatMean, formatOrdinal } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { getDefaultColumn, listColumns, SCORING_COLUMN_KEY } from '../leaderboards/boardColumns';
import {
  appendUnit,
  describeUnrankedRow,
  formatGameCounts,
  formatRateInterval,
} from '../leaderboards/boardFormatting';
import { BoardKind } from '../leaderboards/boardKinds';
import { hasValues, rankRows } from '../leaderboards/rankBoard';

/** "2.00 per game", "Total: 6" or "Overs: 7.3" */
export function describeCell(column, row) {
  return column.key === 'average'
    ? `${column.formatValue(row)} ${column.label.toLowerCase()}`
    : `${column.label}: ${column.formatValue(row)}`;
}

function describeCount({ stat }, row, [totalColumn, averageColumn]) {
  const { total, recordedCount, player } = row;
  return {
    valueText: appendUnit(totalColumn.formatValue(row), stat),
    detail: joinDetails(
      describeCell(averageColumn, row),
      recordedCount < player.gameCount &&
        `${formatMean(total / recordedCount, stat)} per recorded game`,
    ),
  };
}

/** The value is that of the default column, and the detail gives the other one. */
function describeRankedValue(board, row, columns) {
  const defaultColumn = getDefaultColumn(board);
  const otherColumn = columns.find(column => column.key !== defaultColumn.key);
  const cellText = describeCell(otherColumn, row);
  const gamesText = formatGameCounts(board, row);
  return {
    valueText: defaultColumn.formatValue(row),
    detail: joinDetails(
      board.stat && defaultColumn.label,
      row.interval
        ? `${cellText} (95% CI ${formatRateInterval(row.interval, board.rate)})`
        : `${cellText} (${gamesText})`,
    ),
  };
}

function describeRow(board, row) {
  if (row.isBlank || !row.isRankable) {
    return { valueText: BLANK_TEXT, detail: describeUnrankedRow(board, row) };
  }
  const columns = listColumns(board).filter(column => column.key !== SCORING_COLUMN_KEY);
  const describeValue = board.kind === BoardKind.COUNT ? describeCount : describeRankedValue;
  return describeValue(board, row, columns);
}

/** "2nd of 14", or "Tied 2nd of 14". */
function describeBoardRank(board, playerId) {
  const rankedRows = rankRows(board);
  const { rank } = rankedRows.find(row => row.player.id === playerId);
  const isTied = rankedRows.filter(row => row.rank === rank).length > 1;
  return `${isTied ? 'Tied ' : ''}${formatOrdinal(rank)} of ${rankedRows.length}`;
}

/**
 * Returns one player's `{key, name, valueText, detail, rankText}` on each of `boards` on which anyone
 * has a value, except those of a role that the player never had. `rankText` can be null.
 */
export function listStandings(boards, playerId) {
  return boards.filter(hasValues).flatMap(board => {
    const row = board.rows.find(({ player }) => player.id === playerId);
    if (row.roleGameCount === 0) {
      return [];
    }
    const { valueText, detail } = describeRow(board, row);
    const hasRank = row.isRankable && !(row.isBlank && board.higherIsBetter);
    return {
      key: board.key,
      name: board.name,
      valueText,
      detail: joinDetails(
        detail,
        hasRank && !board.higherIsBetter && 'lower is better',
        !row.isBlank && row.isSmallSample && board.kind !== BoardKind.BEST && 'small sample',
      ),
      rankText: hasRank ? describeBoardRank(board, playerId) : null,
    };
  });
}
