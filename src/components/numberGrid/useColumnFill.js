import { useState } from 'react';
import { getCellKey } from '../../utils/gridTexts';
import { parseValue } from '../../utils/numberParsing';

/**
 * Copies the focused cell to the blank cells of its column; typed values are never replaced.
 * `filledCount` is above zero, and the fill can be undone, until the focus or that text changes.
 */
export function useColumnFill({ rows, focusedCell, focusRequest, fillCells }, texts) {
  const [lastFill, setLastFill] = useState(null);
  const text = texts[focusedCell.key] ?? '';
  const blankKeys = rows
    .map(row => getCellKey(row.id, focusedCell.column.id))
    .filter(key => !texts[key]);
  const hasValue = typeof parseValue(text, focusedCell.column).value === 'number';
  const isUndoable = lastFill?.focusRequest === focusRequest && lastFill.text === text;

  return {
    canFill: hasValue && blankKeys.length > 0,
    filledCount: isUndoable ? lastFill.keys.length : 0,
    fillColumn() {
      fillCells(blankKeys, text);
      setLastFill({ focusRequest, text, keys: blankKeys });
    },
    undoFill() {
      fillCells(lastFill.keys, '');
      setLastFill(null);
    },
  };
}
