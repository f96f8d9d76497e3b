import { groupBy } from '../../../utils/collections';
import { joinDetails } from '../../../utils/text';
import { getDefaultColumn } from './boardColumns';
import { formatTiedNames } from './boardFormatting';
import { isFaultCount } from './boardKinds';
import { hasValues, rankRows } from './rankBoard';

const PODIUM_SIZE = 3;

/** Returns the board of a sport's main stat: runs or race time, and not at bats. */
export function findMainBoard(boards) {
  const recordedBoards = boards.filter(board => board.stat && hasValues(board));
  const resultBoards = recordedBoards.filter(({ stat }) => !stat.isWorkload);
  const mainBoard = resultBoards.find(({ stat }) => stat.isScoring || stat.valueType !== 'count');
  return mainBoard ?? resultBoards[0] ?? recordedBoards[0] ?? boards[0];
}

/** Drops the rows that cannot lead: zero or less where more is better, and a demoted small sample. */
function filterEligibleRows(column, rankedRows) {
  const isSmallSample = row => column.isSmallSample?.(row) ?? false;
  return rankedRows.filter(
    row =>
      (column.getValue(row) > 0 || !column.higherIsBetter) &&
      isSmallSample(row) === isSmallSample(rankedRows[0]),
  );
}

/** Returns the rows that share first place, or none when no row qualifies. */
export function listLeaders(board) {
  const column = getDefaultColumn(board);
  return hasValues(board)
    ? filterEligibleRows(column, rankRows(board, column)).filter(row => row.rank === 1)
    : [];
}

function describeMeasure(board, column) {
  if (column.key === 'best') {
    return 'Best in a game';
  }
  const direction = board.higherIsBetter ? 'Highest' : 'Lowest';
  return `${direction} ${board.rate ? 'rate' : column.label.toLowerCase()}`;
}

function summarizeLeaders(board, leaders) {
  const column = getDefaultColumn(board);
  const players = leaders.map(row => row.player);
  // A player with only blanks can lead a count in which fewer is better.
  const leader = leaders.find(row => row.recordedCount > 0);
  return {
    key: board.key,
    name: board.name,
    players,
    playersText: formatTiedNames(players),
    valueText: leader ? column.formatValue(leader) : 'None',
    detail: joinDetails(
      describeMeasure(board, column),
      column.isSmallSample?.(leaders[0]) && 'small sample',
    ),
  };
}

/**
 * Returns `{key, name, players, playersText, valueText, detail}` for each of `boards` that has a
 * leader. Nobody leads a workload, such as at bats.
 */
export function listLeaderSummaries(boards) {
  return boards
    .filter(board => !board.stat?.isWorkload)
    .flatMap(board => {
      const leaders = listLeaders(board);
      return leaders.length === 0 ? [] : summarizeLeaders(board, leaders);
    });
}

/**
 * Returns up to three podium entries, best first, each an array of rows. A tie that does not fit
 * shares one entry, so no tied player is preferred. The podium is empty when there is nothing to
 * win: a count of faults, a workload, fewer than three ranked players, or a tie of all of them.
 */
export function buildPodium(board) {
  const column = getDefaultColumn(board);
  const rankedRows = rankRows(board, column);
  const hasNoWinner = board.stat && (isFaultCount(board.stat) || board.stat.isWorkload);
  if (hasNoWinner || rankedRows.length < PODIUM_SIZE || rankedRows.at(-1).rank === 1) {
    return [];
  }
  const podiumRows = filterEligibleRows(column, rankedRows).filter(row => row.rank <= PODIUM_SIZE);
  return [...groupBy(podiumRows, row => row.rank)].flatMap(([rank, tiedRows]) => {
    const lastPosition = rank + tiedRows.length - 1;
    return lastPosition <= PODIUM_SIZE ? tiedRows.map(row => [row]) : [tiedRows];
  });
}
