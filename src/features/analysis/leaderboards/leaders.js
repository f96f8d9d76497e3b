import { groupBy } from '../../../utils/collections';
import { getDefaultColumn, isCountBoard } from './boardColumns';
import { hasValues, rankRows } from './rankBoard';

const PODIUM_SIZE = 3;

/** Drops the rows that cannot lead: a zero where more is better, and a demoted small sample. */
function listContenders(board, rankedRows) {
  const column = getDefaultColumn(board);
  const isSmallSample = row => column.isSmallSample?.(row) ?? false;
  return rankedRows.filter(
    row =>
      (column.getValue(row) > 0 || !board.higherIsBetter) &&
      isSmallSample(row) === isSmallSample(rankedRows[0]),
  );
}

/** Returns the rows that share first place, or none when no row qualifies. */
export function listLeaders(board) {
  return hasValues(board)
    ? listContenders(board, rankRows(board)).filter(row => row.rank === 1)
    : [];
}

/**
 * Returns up to three podium entries, best first, each an array of rows. A tie that does not fit
 * shares one entry, so no tied player is preferred. The podium is empty when there is nothing to
 * win: a count of faults, fewer than three ranked players, or a tie of all of them.
 */
export function buildPodium(board) {
  const rankedRows = rankRows(board);
  const isFaultCount = isCountBoard(board) && !board.higherIsBetter;
  if (isFaultCount || rankedRows.length < PODIUM_SIZE || rankedRows.at(-1).rank === 1) {
    return [];
  }
  const contenders = listContenders(board, rankedRows).filter(row => row.rank <= PODIUM_SIZE);
  return [...groupBy(contenders, row => row.rank)].flatMap(([rank, tiedRows]) => {
    const lastPosition = rank + tiedRows.length - 1;
    return lastPosition <= PODIUM_SIZE ? tiedRows.map(row => [row]) : [tiedRows];
  });
}
