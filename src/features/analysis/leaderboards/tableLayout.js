import { useWindowDimensions } from 'react-native';
import { createStyleHook, MAX_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import { listColumns } from './boardColumns';

// Approximate advance widths of the table's two text sizes, in points.
const VALUE_CHARACTER_WIDTH = 8.5;
const CAPTION_CHARACTER_WIDTH = 6.8;

function estimateColumnWidth(column, rows) {
  return Math.max(
    ...column.label.split(' ').map(word => (word.length + 2) * CAPTION_CHARACTER_WIDTH),
    ...rows.map(row => column.formatValue(row).length * VALUE_CHARACTER_WIDTH),
    ...rows.map(row => (column.formatDetail?.(row)?.length ?? 0) * CAPTION_CHARACTER_WIDTH),
  );
}

/** Returns the board's columns, each with the `minWidth` that aligns it across virtualised rows. */
export function useTableColumns(board) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return listColumns(board).map(column => ({
    ...column,
    minWidth: Math.max(MIN_TOUCH_SIZE, estimateColumnWidth(column, board.rows) * scale),
  }));
}

/** The header and the rows are separate list items that together draw one card. */
export const useTableStyles = createStyleHook(colors => ({
  row: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderTopWidth: 0,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  playerCell: { alignItems: 'center', flex: 2.4, flexDirection: 'row', gap: 2 },
  valueCell: { alignItems: 'flex-end', flex: 1 },
}));
