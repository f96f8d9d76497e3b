import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getCellKey } from '../../utils/gridTexts';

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
 * @param rows List of `{id, name}`, optionally with a `shirtNumber`.
 * @param columns List of `{id, name, valueType}`, optionally with a `notation`, a short `code`, a
 *   `unit`, a `minWidth` and `hasTotal`.
 * @param findErrors Optional; maps the texts of one or more whole rows to further errors by cell key.
 * @param deriveValues Optional; maps a row's values by column id to those of its blank cells.
 * @param getCellSummary Optional; maps `(rowId, column, texts)` to the `{text, note}` that a closed
 *   cell shows instead of its own text, or to null.
 */
export function useNumberGrid({ form, name, rows, columns, ...callbacks }) {
  const { control, getValues, setValue } = form;
  // A new object on every focusCell call, even for the cell that already has the focus.
  const [focusRequest, setFocusRequest] = useState(null);
  const focusCell = useCallback(
    (rowId, columnId) => {
      const initialText = getValues(name)[getCellKey(rowId, columnId)];
      setFocusRequest({ rowId, columnId, initialText });
    },
    [getValues, name],
  );

  /** Sets `text` in each of `cellKeys` as one change of the form. */
  function fillCells(cellKeys, text) {
    const texts = { ...getValues(name) };
    for (const key of cellKeys) {
      if (text === '') {
        delete texts[key];
      } else {
        texts[key] = text;
      }
    }
    setValue(name, texts, { shouldDirty: true });
  }

  return {
    ...callbacks,
    control,
    name,
    rows,
    columns,
    focusRequest,
    focusedCell: locateCell(rows, columns, focusRequest),
    focusCell,
    clearFocus: () => setFocusRequest(null),
    fillCells,
    getCellText: cellKey => getValues(name)[cellKey] ?? '',
    setCellText: (cellKey, text) => fillCells([cellKey], text),
  };
}

/** Subscribes to the texts of `grid`, by cell key. */
export function useGridTexts({ control, name }) {
  return useWatch({ control, name });
}
