import { useDeferredValue, useEffect, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { SCREEN_GUTTER, spacing } from '../../theme';
import { getCellKey } from '../../utils/gridTexts';
import { Card } from '../Card';
import { CellEditor } from './CellEditor';
import { ColumnHeadings, ColumnTotals, RowNames } from './GridHeadings';
import { CELL_GAP, getCellWidth, getColumnOffset, getNamesWidth, ROW_HEIGHT } from './gridMetrics';
import { GridRow } from './GridRow';
import { useGridTexts } from './useNumberGrid';
import { useStickyHeaderStyle } from './useStickyHeaderStyle';

// The card's left padding and both of its borders.
const CARD_INSET = 16;

/** Returns the props of a horizontal ScrollView that keeps the focused column visible. */
function useColumnScrollProps({ columns, focusedCell, focusRequest }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, width: 0 });
  const left = focusedCell && getColumnOffset(columns, focusedCell.columnIndex);
  const right = focusedCell && left + getCellWidth(focusedCell.column) + CELL_GAP;

  useEffect(() => {
    if (left !== null) {
      const { offset, width } = viewportRef.current;
      const x = Math.min(Math.max(offset, right - width), left);
      scrollViewRef.current.scrollTo({ x, animated: false });
    }
  }, [focusRequest, left, right]);

  return {
    ref: scrollViewRef,
    onLayout: event => (viewportRef.current.width = event.nativeEvent.layout.width),
    onScroll: event => (viewportRef.current.offset = event.nativeEvent.contentOffset.x),
    scrollEventThrottle: 16,
  };
}

/** Focuses the first invalid cell when the form asks the grid's field for the focus. */
function useFocusOnError({ control, name, rows, columns, focusCell }, errors) {
  const { field } = useController({ control, name });
  useImperativeHandle(field.ref, () => ({
    focus() {
      for (const row of rows) {
        const invalidColumn = columns.find(column => errors[getCellKey(row.id, column.id)]);
        if (invalidColumn) {
          focusCell(row.id, invalidColumn.id);
          return;
        }
      }
    },
  }));
}

/** Added rows mount in a background render, so a full box score does not delay the screen. */
function GridRows({ grid: { rows, columns, focusCell }, texts, errors }) {
  const mountedRowCount = useDeferredValue(rows.length, 0);
  return (
    <View style={{ height: rows.length * ROW_HEIGHT }}>
      {rows.slice(0, mountedRowCount).map(row => {
        const cellKeys = columns.map(column => getCellKey(row.id, column.id));
        return (
          <GridRow
            key={row.id}
            row={row}
            columns={columns}
            texts={cellKeys.map(key => texts[key] ?? '')}
            errors={cellKeys.map(key => errors[key])}
            onFocusCell={focusCell}
          />
        );
      })}
    </View>
  );
}

/**
 * Number cells for a FormScreen: names stay at the left, columns scroll, and headings stay on top.
 * `grid` comes from useNumberGrid. With `totalsLabel`, a row of column totals follows.
 */
export function NumberGrid({ grid, totalsLabel }) {
  const { rows, columns, focusedCell } = grid;
  const { texts, errors } = useGridTexts(grid);
  const containerRef = useRef(null);
  const [cardWidth, handleCardLayout] = useLayoutWidth(
    useWindowDimensions().width - 2 * SCREEN_GUTTER,
  );
  const stickyStyle = useStickyHeaderStyle(containerRef, (rows.length - 1) * ROW_HEIGHT);
  const scrollProps = useColumnScrollProps(grid);
  useFocusOnError(grid, errors);

  return (
    <Card ref={containerRef} collapsable={false} onLayout={handleCardLayout} style={styles.card}>
      <RowNames
        rows={rows}
        width={getNamesWidth(columns, cardWidth - CARD_INSET)}
        focusedRowId={focusedCell?.row.id}
        totalsLabel={totalsLabel}
        stickyStyle={stickyStyle}
      />
      <ScrollView horizontal keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View style={styles.cells}>
          <ColumnHeadings
            columns={columns}
            focusedColumnId={focusedCell?.column.id}
            stickyStyle={stickyStyle}
          />
          <GridRows grid={grid} texts={texts} errors={errors} />
          {totalsLabel && <ColumnTotals rows={rows} columns={columns} texts={texts} />}
          {focusedCell && (
            <CellEditor
              grid={grid}
              text={texts[focusedCell.key] ?? ''}
              hasError={focusedCell.key in errors}
            />
          )}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', overflow: 'hidden', paddingRight: 0, paddingTop: 0 },
  cells: { marginRight: spacing.md },
});
