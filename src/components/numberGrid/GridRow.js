import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createStyleHook, radii } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { CELL_GAP, CELL_HEIGHT, getCellWidth, ROW_HEIGHT } from './gridMetrics';

// The width of a digit in the "bodyStrong" variant. Longer text is set smaller, on two lines.
const DIGIT_WIDTH = 9;

function CellText({ text, width, error, isDerived }) {
  const isLong = text.length * DIGIT_WIDTH > width;
  const shortVariant = isDerived ? 'body' : 'bodyStrong';
  const validColor = isDerived ? 'textSecondary' : 'text';
  return (
    <AppText
      variant={isLong ? 'captionStrong' : shortVariant}
      color={error ? 'error' : validColor}
      align="center"
      numberOfLines={isLong ? 2 : 1}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}

const GridCell = memo(function GridCellView({ row, column, onFocusCell, ...cell }) {
  const styles = useStyles();
  const { text, note, error, isDerived } = cell;
  const width = getCellWidth(column);
  const description = [text || 'blank', note, isDerived && 'from the other stats', error];
  return (
    <Touchable
      label={`${row.name}, ${column.name}: ${description.filter(Boolean).join(', ')}`}
      onPress={() => onFocusCell(row.id, column.id)}
      style={[styles.cell, { width }, isDerived && styles.derivedCell, error && styles.invalidCell]}
    >
      {text !== '' && <CellText text={text} width={width} error={error} isDerived={isDerived} />}
      {note ? (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
          {note}
        </AppText>
      ) : null}
    </Touchable>
  );
});

function areRowPropsEqual(previous, next) {
  return (
    shallowEqual(previous.row, next.row) &&
    shallowEqual(previous.columns, next.columns) &&
    previous.cells.every((cell, index) => shallowEqual(cell, next.cells[index]))
  );
}

/** `cells` is a result of buildRowCells. A cell is a button, not a text input. */
export const GridRow = memo(function GridRowView({ row, columns, cells, onFocusCell }) {
  return (
    <View style={useStyles().row}>
      {columns.map((column, index) => (
        <GridCell
          key={column.id}
          row={row}
          column={column}
          onFocusCell={onFocusCell}
          {...cells[index]}
        />
      ))}
    </View>
  );
}, areRowPropsEqual);

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: CELL_GAP, height: ROW_HEIGHT },
  cell: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    height: CELL_HEIGHT,
    justifyContent: 'center',
  },
  derivedCell: { backgroundColor: colors.card, borderColor: colors.divider, borderWidth: 1 },
  invalidCell: { backgroundColor: colors.errorTint, borderColor: colors.error, borderWidth: 2 },
}));
