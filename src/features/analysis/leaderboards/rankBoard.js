import { assignRanks } from '../../../statistics/ranking';
import { getDefaultColumn, listColumns } from './boardColumns';

export const PLAYER_COLUMN_KEY = 'player';

// Averages that differ by less than this differ only by floating-point error, and tie.
const TIE_TOLERANCE = 1e-9;

export function hasValues(board) {
  return board.rows.some(row => row.recordedCount > 0);
}

function createComparator(column, isAscending) {
  const getTier = row => Number(column.isSmallSample?.(row) ?? false);
  return function compareRows(left, right) {
    const difference = column.getValue(left) - column.getValue(right);
    const valueOrder = Math.abs(difference) < TIE_TOLERANCE ? 0 : difference;
    return getTier(left) - getTier(right) || (isAscending ? valueOrder : -valueOrder);
  };
}

/** Returns the rows that have a rank in `column`, best first, each with its `rank`. */
export function rankRows(board, column = getDefaultColumn(board)) {
  return assignRanks(
    board.rows.filter(row => row.isRankable),
    createComparator(column, !column.higherIsBetter),
  );
}

/** Returns the sort that lists the best value of `column` first. */
export function createBestFirstSort(column) {
  return { columnKey: column.key, isAscending: !column.higherIsBetter };
}

/** Puts a rate's rows that have values, such as a batter who was never out, before the blank ones. */
function sortUnrankedRows({ higherIsBetter }, rows) {
  const direction = higherIsBetter ? -1 : 1;
  const rowsWithValues = rows
    .filter(row => !row.isBlank)
    .sort((left, right) => direction * (left.numerator - right.numerator));
  return [...rowsWithValues, ...rows.filter(row => row.isBlank)];
}

/**
 * Returns every row in the order of `sort`, followed by the rows whose `rank` is null. Rank 1 is
 * the best in either direction. An unranked column, such as the name, keeps the default ranks.
 */
export function sortRows(board, { columnKey, isAscending }) {
  const column = listColumns(board).find(({ key }) => key === columnKey);
  const rankedRows = rankRows(board, column?.isRanked ? column : undefined);
  const ranksByPlayerId = new Map(rankedRows.map(row => [row.player.id, row.rank]));
  // board.rows is in name order, which the stable sort keeps for ties.
  const rows = board.rows.map(row => ({
    ...row,
    rank: ranksByPlayerId.get(row.player.id) ?? null,
  }));
  const sortedRows = rows.filter(row => row.rank !== null);
  if (column) {
    sortedRows.sort(createComparator(column, isAscending));
  } else if (!isAscending) {
    sortedRows.reverse();
  }
  return [
    ...sortedRows,
    ...sortUnrankedRows(
      board,
      rows.filter(row => row.rank === null),
    ),
  ];
}
