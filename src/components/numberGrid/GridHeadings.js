import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyleHook, spacing } from '../../theme';
import { groupBy } from '../../utils/collections';
import { parseCells } from '../../utils/gridTexts';
import { BLANK_TEXT, formatValue } from '../../utils/numberFormatting';
import { AppText } from '../AppText';
import { CELL_GAP, getCellWidth, HEADER_HEIGHT, ROW_HEIGHT } from './gridMetrics';

export const RowNames = memo(function RowNamesView({
  rows,
  width,
  focusedRowId,
  totalsLabel,
  stickyStyle,
}) {
  const styles = useStyles();
  return (
    <View style={{ width }}>
      <Animated.View style={[styles.header, stickyStyle]} />
      {rows.map(row => (
        <View key={row.id} style={styles.name}>
          <AppText
            variant="labelStrong"
            color={row.id === focusedRowId ? 'accentText' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {row.name}
          </AppText>
        </View>
      ))}
      {totalsLabel && <AppText variant="labelStrong">{totalsLabel}</AppText>}
    </View>
  );
});

export const ColumnHeadings = memo(function ColumnHeadingsView({
  columns,
  focusedColumnId,
  stickyStyle,
}) {
  return (
    <Animated.View style={[useStyles().header, stickyStyle]}>
      {columns.map(column => (
        <AppText
          key={column.id}
          aria-label={column.name}
          variant="captionStrong"
          color={column.id === focusedColumnId ? 'accentText' : 'textSecondary'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={{ width: getCellWidth(column) }}
        >
          {column.code ?? column.name}
        </AppText>
      ))}
    </Animated.View>
  );
});

function formatTotal(cells, column) {
  const total = cells?.reduce((sum, cell) => sum + cell.value, 0);
  return cells ? formatValue(total, column) : BLANK_TEXT;
}

const ColumnTotal = memo(function ColumnTotalView({ column, total }) {
  return (
    <AppText
      aria-label={`Total ${column.name}: ${total}`}
      variant="labelStrong"
      align="center"
      numberOfLines={1}
      style={{ width: getCellWidth(column) }}
    >
      {total}
    </AppText>
  );
});

export function ColumnTotals({ rows, columns, texts }) {
  const validCells = parseCells(texts, rows, columns).filter(cell => !cell.error);
  const cellsByColumnId = groupBy(validCells, cell => cell.columnId);
  return (
    <View style={useStyles().totals}>
      {columns.map(column => (
        <ColumnTotal
          key={column.id}
          column={column}
          total={formatTotal(cellsByColumnId.get(column.id), column)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  header: {
    alignItems: 'center',
    backgroundColor: colors.card,
    flexDirection: 'row',
    gap: CELL_GAP,
    height: HEADER_HEIGHT,
    zIndex: 1,
  },
  name: {
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingBottom: CELL_GAP,
    paddingRight: spacing.sm,
  },
  totals: { flexDirection: 'row', gap: CELL_GAP },
}));
