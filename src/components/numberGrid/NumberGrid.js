import { useEffect, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { SCREEN_GUTTER, spacing } from '../../theme';
import { Card } from '../Card';
import { DeferredContent } from '../DeferredContent';
import { buildRowCells } from './buildRowCells';
import { CellEditor } from './CellEditor';
import { GridBody, hasTotal } from './GridBody';
import { ColumnHeadings, RowNames } from './GridHeadings';
import {
  CELL_GAP,
  getCellWidth,
  getColumnOffset,
  getNamesWidth,
  HEADER_HEIGHT,
  ROW_HEIGHT,
} from './gridMetrics';
import { useStickyHeaderStyle } from './useStickyHeaderStyle';

// The card's left padding and both of its borders.
const CARD_INSET = 16;

/** Returns the props of a horizontal ScrollView that keeps the focused column visible. */
function useColumnScrollProps({ columns, focusedCell, focusRequest }) {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [width, handleLayout] = useLayoutWidth(0);
  const left = focusedCell && getColumnOffset(columns, focusedCell.columnIndex);
  const right = focusedCell && left + getCellWidth(focusedCell.column) + CELL_GAP;

  useEffect(() => {
    if (left !== null) {
      const x = Math.min(Math.max(offsetRef.current, right - width), left);
      scrollViewRef.current.scrollTo({ x, animated: false });
    }
  }, [focusRequest, left, right, width]);

  return {
    ref: scrollViewRef,
    onLayout: handleLayout,
    onScroll: event => (offsetRef.current = event.nativeEvent.contentOffset.x),
    scrollEventThrottle: 16,
  };
}

/**
 * Focuses the first invalid cell when the form asks the grid's field for the focus. A component,
 * because useController re-renders its caller on every keystroke.
 */
function ErrorFocusHandler({ grid }) {
  const { control, name, rows, columns } = grid;
  const { field } = useController({ control, name });
  useImperativeHandle(field.ref, () => ({
    focus() {
      const ruleErrors = grid.findErrors?.(field.value) ?? {};
      for (const row of rows) {
        const cells = buildRowCells(grid, row, field.value, ruleErrors);
        const invalidColumn = columns.find((_column, index) => cells[index].error);
        if (invalidColumn) {
          grid.focusCell(row.id, invalidColumn.id);
          return;
        }
      }
    },
  }));
  return null;
}

function GridContent({ grid, totalsLabel, width, stickyStyle }) {
  const { rows, columns, focusedCell } = grid;
  const hasTotals = Boolean(totalsLabel) && columns.some(hasTotal);
  const scrollProps = useColumnScrollProps(grid);
  return (
    <>
      <RowNames
        rows={rows}
        width={getNamesWidth(columns, width)}
        focusedRowId={focusedCell?.row.id}
        totalsLabel={hasTotals && totalsLabel}
        stickyStyle={stickyStyle}
      />
      <ScrollView horizontal keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View style={styles.cells}>
          <ColumnHeadings
            columns={columns}
            focusedColumnId={focusedCell?.column.id}
            stickyStyle={stickyStyle}
          />
          <GridBody grid={grid} hasTotals={hasTotals} />
          {focusedCell && <CellEditor grid={grid} />}
        </View>
      </ScrollView>
    </>
  );
}

/**
 * Number cells for a FormScreen: names stay at the left, columns scroll, and headings stay on top.
 * `grid` comes from useNumberGrid. With `totalsLabel`, the columns that have a total show it.
 * The content mounts in a background render, so a full box score does not delay the screen.
 */
export function NumberGrid({ grid, totalsLabel }) {
  const containerRef = useRef(null);
  const [cardWidth, handleCardLayout] = useLayoutWidth(
    useWindowDimensions().width - 2 * SCREEN_GUTTER,
  );
  const rowsHeight = grid.rows.length * ROW_HEIGHT;
  const stickyStyle = useStickyHeaderStyle(containerRef, rowsHeight - ROW_HEIGHT);

  return (
    <Card
      ref={containerRef}
      collapsable={false}
      onLayout={handleCardLayout}
      style={[styles.card, { minHeight: HEADER_HEIGHT + rowsHeight }]}
    >
      <ErrorFocusHandler grid={grid} />
      <DeferredContent>
        <GridContent
          grid={grid}
          totalsLabel={totalsLabel}
          width={cardWidth - CARD_INSET}
          stickyStyle={stickyStyle}
        />
      </DeferredContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', overflow: 'hidden', paddingRight: 0, paddingTop: 0 },
  cells: { marginRight: spacing.md },
});
