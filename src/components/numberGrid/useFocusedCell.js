import { useDeferredValue, useMemo } from 'react';
import { pickRowTexts } from '../../utils/gridTexts';
import { parseValue } from '../../utils/numberParsing';
import { buildRowCells } from './buildRowCells';
import { useGridTexts } from './useNumberGrid';

/**
 * Returns the grid's `texts` and the focused cell's `text`, `error` and `derivedValue`. Text on its
 * way to a valid value, such as "6.3" for 6:30, has no error until the focus is requested again.
 */
export function useFocusedCell(grid) {
  const { findErrors, focusedCell, focusRequest } = grid;
  const { key, row, column, columnIndex } = focusedCell;
  const texts = useGridTexts(grid);
  // findErrors runs in a background render, so that it does not delay the input.
  const deferredTexts = useDeferredValue(texts);
  const ruleErrors = useMemo(
    () => findErrors?.(pickRowTexts(deferredTexts, row.id)) ?? {},
    [deferredTexts, findErrors, row.id],
  );

  const text = texts[key] ?? '';
  const cell = buildRowCells(grid, row, texts, ruleErrors)[columnIndex];
  const isBeingTyped = text !== focusRequest.initialText && parseValue(text, column).isIncomplete;
  return {
    texts,
    text,
    error: isBeingTyped ? undefined : cell.error,
    derivedValue: cell.isDerived ? cell.value : null,
  };
}
