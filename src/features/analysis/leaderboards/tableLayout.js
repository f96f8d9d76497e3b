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
const SORT_ICON_WIDTH = 13;
const PREFERRED_PLAYER_COLUMN_WIDTH = 145;
const MINIMUM_PLAYER_COLUMN_WIDTH = 96;
const MAXIMUM_HEADING_LINE_LENGTH = 12;

function estimateHeadingWidth(characterCount) {
  return characterCount * HEADING_CHARACTER_WIDTH + SORT_ICON_WIDTH;
}

/** A column never breaks a value or a word. Spare width is shared by preferred width. */
function buildColumnStyle(column, rows, scale) {
  const minWidth = Math.max(
    MIN_TOUCH_SIZE,
    ...column.label.split(' ').map(word => estimateHeadingWidth(word.length) * scale),
    ...rows.map(row => column.formatValue(row).length * VALUE_CHARACTER_WIDTH * scale),
  );
  const headingWidth = estimateHeadingWidth(
    Math.min(column.label.length, MAXIMUM_HEADING_LINE_LENGTH),
  );
  return { flex: Math.max(minWidth + spacing.sm, headingWidth), minWidth };
}

/**
 * Returns the board's `columns`, each with the `style` that aligns it across virtualised rows.
 * `isStacked` is true when they leave too little width for a name, which then has its own line.
 */
export function useTableLayout(board) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const columns = listColumns(board).map(column => ({
    ...column,
    style: buildColumnStyle(column, board.rows, scale),
  }));
  const valuesWidth = columns.reduce((sum, { style }) => sum + style.minWidth + spacing.xs, 0);
  const playerWidth = width - 2 * (SCREEN_GUTTER + spacing.md) - valuesWidth;
  return { columns, isStacked: playerWidth < MINIMUM_PLAYER_COLUMN_WIDTH * scale };
}

/** The header and the rows are separate list items that together draw one card. */
export const useTableStyles = createStyleHook(colors => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderTopWidth: 0,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
  },
  firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  playerCell: { alignItems: 'center', flex: PREFERRED_PLAYER_COLUMN_WIDTH, flexDirection: 'row' },
}));
