import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatValue } from '../../utils/numberFormatting';
import { AppText } from '../AppText';
import { buildRowCells } from './buildRowCells';
import { CELL_GAP, getCellWidth, ROW_HEIGHT } from './gridMetrics';
import { GridRow } from './GridRow';
import { useGridTexts } from './useNumberGrid';

export function hasTotal(column) {
  return column.hasTotal !== false;
}

function formatTotal(cells, column) {
  const values = cells.map(cell => cell.value).filter(value => value !== null);
  const total = values.length > 0 ? values.reduce((sum, value) => sum + value) : null;
  return formatValue(total, column);
}

const ColumnTotal = memo(function ColumnTotalView({ column, total }) {
  const style = { width: getCellWidth(column) };
  return hasTotal(column) ? (
    <AppText
      aria-label={`Total ${column.name}: ${total}`}
      variant="labelStrong"
      align="center"
      style={style}
    >
      {total}
    </AppText>
  ) : (
    <View style={style} />
  );
});

const Cells = memo(function CellsView({ grid, texts, hasTotals }) {
  const { rows, columns, focusCell } = grid;
  const ruleErrors = grid.findErrors?.(texts) ?? {};
  const cellsByRow = rows.map(row => buildRowCells(grid, row, texts, ruleErrors));
  return (
    <>
      {rows.map((row, index) => (
        <GridRow
          key={row.id}
          row={row}
          columns={columns}
          cells={cellsByRow[index]}
          onFocusCell={focusCell}
        />
      ))}
      {hasTotals && (
        <View style={styles.totals}>
          {columns.map((column, index) => (
            <ColumnTotal
              key={column.id}
              column={column}
              total={formatTotal(
                cellsByRow.map(cells => cells[index]),
                column,
              )}
            />
          ))}
        </View>
      )}
    </>
  );
});

/** The closed cells and their totals. They update in a background render, after the input. */
export function GridBody({ grid, hasTotals }) {
  const texts = useDeferredValue(useGridTexts(grid));
  const deferredGrid = useDeferredValue(grid);
  return (
    <View style={{ minHeight: grid.rows.length * ROW_HEIGHT }}>
      <Cells grid={deferredGrid} texts={texts} hasTotals={hasTotals} />
    </View>
  );
}

const styles = StyleSheet.create({ totals: { flexDirection: 'row', gap: CELL_GAP } });
