import { joinDetails } from '../../utils/text';
import { listScopeGames } from '../analysis/gameScope';
import { getDefaultColumn, listColumns } from '../analysis/leaderboards/boardColumns';
import { formatBlankRows, formatRowDetail } from '../analysis/leaderboards/boardFormatting';
import { describeFormula } from '../analysis/leaderboards/describeBoard';
import { filterLeaderboards } from '../analysis/leaderboards/filters';
import { groupBlankRows } from '../analysis/leaderboards/groupBlankRows';
import { createBestFirstSort, hasValues, sortRows } from '../analysis/leaderboards/rankBoard';
import { describeCell } from '../analysis/player/listStandings';
import { listBoardWarnings } from './cardTexts';

const MAX_RANK = 10;

function describeRow(board, row, [column, otherColumn]) {
  const intervalText = column.formatInterval?.(row);
  const otherText = !row.isBlank && describeCell(otherColumn, row);
  return {
    key: row.player.id,
    rank: row.rank,
    playerCount: 1,
    title: row.player.displayName,
    detail: joinDetails(formatRowDetail(board, row), intervalText && otherText),
    // A column of best values has no small-sample mark, because a best needs only one value.
    isSmallSample: column.key !== 'best' && (column.isSmallSample?.(row) ?? row.isSmallSample),
    valueText: column.formatValue(row),
    valueDetail: intervalText ? `95% CI ${intervalText}` : otherText,
  };
}

function listLines(board, columns) {
  const sort = createBestFirstSort(columns[0]);
  const { leadingRows, blankRows, trailingRows } = groupBlankRows(sortRows(board, sort), sort);
  const describeRows = rows => rows.map(row => describeRow(board, row, columns));
  const blankLines = blankRows.slice(0, 1).map(({ rank }) => ({
    key: 'blankRows',
    rank,
    playerCount: blankRows.length,
    title: formatBlankRows(board, blankRows),
  }));
  return [...describeRows(leadingRows), ...blankLines, ...describeRows(trailingRows)];
}

/**
 * Returns the leaderboard card's `{name, columnLabel, lines, omittedCount, warnings, formula}`, or
 * null when the board with `boardKey` has no value under `filters`. The lines are the first ten
 * ranks in the column with `columnKey`, or else in the default one, with every tie complete.
 */
export function buildBoardSummary(
  { league, leaderboards, games, gaps },
  { boardKey, columnKey, filters },
) {
  const { boards } = filterLeaderboards(leaderboards, filters);
  const board = boards.find(({ key }) => key === boardKey);
  if (!board || !hasValues(board)) {
    return null;
  }
  const columns = listColumns(board);
  const column =
    columns.find(({ key, isRanked }) => isRanked && key === columnKey) ?? getDefaultColumn(board);
  const lines = listLines(board, [column, columns.find(({ key }) => key !== column.key)]);
  const endIndex = lines.findIndex(line => line.rank > MAX_RANK);
  const omittedLines = endIndex === -1 ? [] : lines.splice(endIndex);
  const scopeGames = listScopeGames(games, filters.recentGameCount);
  return {
    name: board.name,
    columnLabel: joinDetails(column.label, !column.higherIsBetter && 'lower is better'),
    lines,
    omittedCount: omittedLines.reduce((count, line) => count + line.playerCount, 0),
    warnings: listBoardWarnings(board, gaps, scopeGames),
    formula: describeFormula(board, league),
  };
}
