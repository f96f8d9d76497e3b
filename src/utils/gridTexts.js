import { formatValueInput } from './numberFormatting';
import { parseValue } from './numberParsing';

// The form value of a number grid is an object from cell key to the text typed in that cell.
// A row has an `id`, and a column has an `id`, a `valueType` and a `notation`.

export function getCellKey(rowId, columnId) {
  return `${rowId}_${columnId}`;
}

export function pickRowTexts(texts, rowId) {
  const keyPrefix = getCellKey(rowId, '');
  const rowKeys = Object.keys(texts).filter(key => key.startsWith(keyPrefix));
  return Object.fromEntries(rowKeys.map(key => [key, texts[key]]));
}

/** Returns `{rowId, columnId, value}` or `{rowId, columnId, error}` for each non-blank cell. */
export function parseCells(texts, rows, columns) {
  const cells = [];
  for (const row of rows) {
    for (const column of columns) {
      const text = texts[getCellKey(row.id, column.id)];
      const parsed = text ? parseValue(text, column) : { value: null };
      if (parsed.value !== null) {
        cells.push({ rowId: row.id, columnId: column.id, ...parsed });
      }
    }
  }
  return cells;
}

/** Returns an object from the key of each invalid cell to its error message. */
export function findCellErrors(texts, rows, columns) {
  return Object.fromEntries(
    parseCells(texts, rows, columns)
      .filter(cell => cell.error)
      .map(cell => [getCellKey(cell.rowId, cell.columnId), cell.error]),
  );
}

/** Returns the text of a cell after adding `step` to it. Below zero, it becomes blank. */
export function stepCellText(text, column, step) {
  const { value, error } = parseValue(text, column);
  if (error) {
    return text;
  }
  const steppedValue = (value ?? 0) + step;
  return steppedValue < 0 ? '' : formatValueInput(steppedValue, column);
}
