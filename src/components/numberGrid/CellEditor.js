import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { createStyleHook, radii } from '../../theme';
import { formatValueInput } from '../../utils/numberFormatting';
import { useFormScroll } from '../form/FormScrollView';
import { NumberInput } from '../NumberInput';
import { focusNextCell } from './focusNextCell';
import {
  CELL_GAP,
  CELL_HEIGHT,
  getCellWidth,
  getColumnOffset,
  HEADER_HEIGHT,
  ROW_HEIGHT,
} from './gridMetrics';
import { useFocusedCell } from './useFocusedCell';

/** The grid's only text input. It moves over the focused cell, so the keyboard stays open. */
export function CellEditor({ grid }) {
  const styles = useStyles();
  const { revealView } = useFormScroll();
  const containerRef = useRef(null);
  const inputRef = useRef(null);
  const [editedRequest, setEditedRequest] = useState(null);
  const { columns, focusedCell, focusRequest } = grid;
  const { key, row, column, rowIndex, columnIndex } = focusedCell;
  const { text, error, derivedValue } = useFocusedCell(grid);

  useEffect(() => {
    // Android's Back button hides the keyboard but leaves the input focused.
    if (Platform.OS === 'android' && !Keyboard.isVisible()) {
      inputRef.current.blur();
    }
    inputRef.current.focus();
    revealView(containerRef, HEADER_HEIGHT + CELL_GAP);
  }, [focusRequest, revealView]);

  function changeText(newText) {
    setEditedRequest(focusRequest);
    grid.setCellText(key, newText);
  }

  const position = {
    left: getColumnOffset(columns, columnIndex),
    top: HEADER_HEIGHT + rowIndex * ROW_HEIGHT,
    width: getCellWidth(column),
  };
  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={[styles.editor, position, error && styles.invalidEditor]}
    >
      <NumberInput
        ref={inputRef}
        // On Android, focus() opens no keyboard before the input is attached to the window.
        autoFocus
        label={`${row.name}, ${column.name}`}
        text={text}
        placeholder={formatValueInput(derivedValue, column)}
        isTextSelected={editedRequest !== focusRequest}
        onChangeText={changeText}
        onPressIn={() => setEditedRequest(focusRequest)}
        onSubmitEditing={() => focusNextCell(grid, 'right')}
        submitBehavior="submit"
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  editor: {
    backgroundColor: colors.card,
    borderRadius: radii.md,
    height: CELL_HEIGHT,
    outlineColor: colors.accentText,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineWidth: 2,
    position: 'absolute',
  },
  invalidEditor: { outlineColor: colors.error },
}));
