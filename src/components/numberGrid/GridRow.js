import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createStyleHook, radii } from '../../theme';
import { formatValueInput } from '../../utils/numberFormatting';
import { parseValue } from '../../utils/numberParsing';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { CELL_GAP, CELL_HEIGHT, getCellWidth, ROW_HEIGHT } from './gridMetrics';

function getDisplayText(text, column) {
  const { value } = parseValue(text, column);
  return value === undefined ? text : formatValueInput(value, column);
}

const GridCell = memo(function GridCellView({ row, column, text, error, onFocusCell }) {
  const styles = useStyles();
  const displayText = getDisplayText(text, column);
  const description = [displayText || 'blank', error].filter(Boolean).join(', ');
  return (
    <Touchable
      label={`${row.name}, ${column.name}: ${description}`}
      onPress={() => onFocusCell(row.id, column.id)}
      style={[styles.cell, { width: getCellWidth(column) }, error && styles.invalidCell]}
    >
      {displayText !== '' && (
        <AppText variant="bodyStrong" color={error ? 'error' : 'text'} numberOfLines={1}>
          {displayText}
        </AppText>
      )}
    </Touchable>
  );
});

function areRowPropsEqual(previous, next) {
  return (
    shallowEqual(previous.row, next.row) &&
    shallowEqual(previous.columns, next.columns) &&
    shallowEqual(previous.texts, next.texts) &&
    shallowEqual(previous.errors, next.errors)
  );
}

/** `texts` and `errors` are in the order of `columns`. A cell is a button, not a text input. */
export const GridRow = memo(function GridRowView({ row, columns, texts, errors, onFocusCell }) {
  return (
    <View style={useStyles().row}>
      {columns.map((column, index) => (
        <GridCell
          key={column.id}
          row={row}
          column={column}
          text={texts[index]}
          error={errors[index]}
          onFocusCell={onFocusCell}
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
  invalidCell: { backgroundColor: colors.errorTint, borderColor: colors.error, borderWidth: 2 },
}));
