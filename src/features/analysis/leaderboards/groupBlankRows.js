import { SCORING_COLUMN_KEY } from './boardColumns';

const MIN_GROUP_SIZE = 2;

/**
 * Splits `sortedRows` into `{leadingRows, blankRows, trailingRows}`, so that the players with
 * nothing to show can share one line. They are the rows without a rank, or else the blank counts
 * that share a rank; the line then follows the other rows of that rank.
 */
export function groupBlankRows(sortedRows, { columnKey }) {
  // A blank count says nothing about a player's scoring likelihood.
  const isGroupable = row => row.isBlank && (row.rank === null || columnKey !== SCORING_COLUMN_KEY);
  const groupableRows = sortedRows.filter(isGroupable);
  const rank = Math.min(...groupableRows.map(row => row.rank ?? Infinity));
  const hasGroupRank = row => (row.rank ?? Infinity) === rank;
  const blankRows = groupableRows.filter(hasGroupRank);
  if (blankRows.length < MIN_GROUP_SIZE) {
    return { leadingRows: sortedRows, blankRows: [], trailingRows: [] };
  }
  const endIndex = sortedRows.findLastIndex(hasGroupRank) + 1;
  return {
    leadingRows: sortedRows.slice(0, endIndex).filter(row => !blankRows.includes(row)),
    blankRows,
    trailingRows: sortedRows.slice(endIndex),
  };
}
