import { useWindowDimensions } from 'react-native';
import { createStyleHook, MAX_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import { listColumns } from './boardColumns';

// Approximate advance widths of the table's two text sizes, in points.
const VALUE_CHARACTER_WIDTH = 9.5;
const HEADING_CHARACTER_WIDTH = 6.5;
const SORT_ICON_WIDTH = 13;
// Spare width is shared in proportion to this and to the other columns' minimum widths.
const PLAYER_COLUMN_WEIGHT = 112;

function estimateColumnWidth(column, rows) {
  return Math.max(
    ...column.label.split(' ').map(word => word.length * HEADING_CHARACTER_WIDTH + SORT_ICON_WIDTH),
    ...rows.map(row => column.formatValue(row).length * VALUE_CHARACTER_WIDTH),
  );
}

/** Returns the board's columns, each with the `style` that aligns it across virtualised rows. */
export function useTableColumns(board) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return listColumns(board).map(column => {
    const minWidth = Math.max(MIN_TOUCH_SIZE, estimateColumnWidth(column, board.rows) * scale);
    return { ...column, style: { flex: minWidth, minWidth } };
  });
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
  playerCell: { alignItems: 'center', flex: PLAYER_COLUMN_WEIGHT, flexDirection: 'row' },
}));
