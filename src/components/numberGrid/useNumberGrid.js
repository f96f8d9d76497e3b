import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { findCellErrors, getCellKey } from '../../utils/gridTexts';

function locateCell(rows, columns, ids) {
  const rowIndex = rows.findIndex(row => row.id === ids?.rowId);
  const columnIndex = columns.findIndex(column => column.id === ids?.columnId);
  if (rowIndex === -1 || columnIndex === -1) {
    return null;
  }
  const key = getCellKey(ids.rowId, ids.columnId);
  return { key, row: rows[rowIndex], column: columns[columnIndex], rowIndex, columnIndex };
}

/**
 * Creates the `grid` that a NumberGrid and its NumberGridBar share. The field `name` of `form`
 * holds the cell texts (see gridTexts.js). Typing does not re-render the caller of this hook.
 *
 * @param rows List of `{id, name}`.
 * @param columns List of `{id, name, valueType}`, optionally with a short `code`, a `unit` and a
 *   `minWidth`.
 * @param findErrors Optional; maps the texts to further errors by cell key.
 */
export function useNumberGrid({ form, name, rows, columns, findErrors }) {
  // A new object on every focusCell call, even for the cell that already has the focus.
  const [focusRequest, setFocusRequest] = useState(null);
  const focusCell = useCallback((rowId, columnId) => setFocusRequest({ rowId, columnId }), []);

  function setCellText(cellKey, text) {
    const { [cellKey]: _previousText, ...otherTexts } = form.getValues(name);
    const texts = text === '' ? otherTexts : { ...otherTexts, [cellKey]: text };
    form.setValue(name, texts, { shouldDirty: true });
  }

  return {
    control: form.control,
    name,
    rows,
    columns,
    findErrors,
    focusRequest,
    focusedCell: locateCell(rows, columns, focusRequest),
    focusCell,
    clearFocus: () => setFocusRequest(null),
    setCellText,
  };
}

/** Subscribes to the texts of `grid`, and returns them with their errors by cell key. */
export function useGridTexts({ control, name, rows, columns, findErrors }) {
  const texts = useWatch({ control, name });
  return { texts, errors: { ...findErrors?.(texts), ...findCellErrors(texts, rows, columns) } };
}
