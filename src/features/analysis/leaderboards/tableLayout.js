import { useWindowDimensions } from 'react-native';
import {
  createStyleHook,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_GUTTER,
  spacing,
} from '../../../theme';
import { listColumns } from './boardColumns';

// Approximate advance widths of the table's two text sizes, in points.
const VALUE_CHARACTER_WIDTH = 9.5;
const HEADING_CHARACTER_WIDTH = 6.5;
const WIDE_LETTER_EXTRA_WIDTH = 5.5;
const SORT_ICON_WIDTH = 13;

// Keeps a heading apart from the one before it.
export const HEADING_PADDING = 6;
const ROW_PADDING = 10;
export const RANK_WIDTH = 20;
const MIN_PLAYER_COLUMN_WIDTH = 88;
const PREFERRED_PLAYER_COLUMN_WIDTH = 136;
const MAX_EXTRA_COLUMN_WIDTH = 24;

function estimateLineWidth(text) {
  const wideLetterCount = text.match(/[mw]/gi)?.length ?? 0;
  return text.length * HEADING_CHARACTER_WIDTH + wideLetterCount * WIDE_LETTER_EXTRA_WIDTH;
}

/** Returns the width of the longer line of `label`, broken into two at the best space. */
function estimateHeadingWidth(label) {
  const widths = [...label.matchAll(/ /g)].map(({ index }) =>
    Math.max(estimateLineWidth(label.slice(0, index)), estimateLineWidth(label.slice(index + 1))),
  );
  return Math.min(estimateLineWidth(label), ...widths);
}

/** A column never breaks a value, and has room for about half of its heading on a line. */
function measureColumn(column, rows, headingExtraWidth) {
  return Math.max(
    estimateHeadingWidth(column.label) + headingExtraWidth,
    ...rows.map(row => column.formatValue(row).length * VALUE_CHARACTER_WIDTH + spacing.xs),
  );
}

/**
 * Returns the board's `columns`, each with a `width` in points, and the player's cell takes the
 * rest. Flexible columns with a minWidth would be sized differently by Yoga and by a browser.
 * `isStacked` is true when they leave too little for a name, which then has its own line.
 */
export function computeTableLayout(board, sortedColumnKey, { width, fontScale }) {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const columns = listColumns(board);
  const minWidths = columns.map((column, index) => {
    const sortedExtraWidth = SORT_ICON_WIDTH + (index > 0 ? HEADING_PADDING : 0);
    const headingExtraWidth = column.key === sortedColumnKey ? sortedExtraWidth : 0;
    return Math.max(MIN_TOUCH_SIZE, measureColumn(column, board.rows, headingExtraWidth) * scale);
  });
  const valuesWidth = minWidths.reduce((sum, minWidth) => sum + minWidth, 0);
  const playerWidth = width - 2 * (SCREEN_GUTTER + ROW_PADDING + 1) - valuesWidth;
  const spareWidth = Math.max(playerWidth - PREFERRED_PLAYER_COLUMN_WIDTH * scale, 0);
  const extraWidth = Math.min(spareWidth / columns.length, MAX_EXTRA_COLUMN_WIDTH);
  return {
    columns: columns.map((column, index) => ({ ...column, width: minWidths[index] + extraWidth })),
    isStacked: playerWidth < MIN_PLAYER_COLUMN_WIDTH * scale,
  };
}

export function useTableLayout(board, sortedColumnKey) {
  return computeTableLayout(board, sortedColumnKey, useWindowDimensions());
}

/** The header and the rows are separate list items that together draw one card. */
export const useTableStyles = createStyleHook(colors => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderTopWidth: 0,
    borderWidth: 1,
    paddingHorizontal: ROW_PADDING,
  },
  // Covers the rows that scroll behind the header's rounded corners.
  headerBackground: { backgroundColor: colors.screen },
  firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  line: { alignItems: 'center', flexDirection: 'row' },
  playerCell: { alignItems: 'center', flex: 1, flexDirection: 'row' },
}));
