/**
 * Moves the focus one cell "right" or "down". The end of a row or column continues at the start
 * of the next one, and the last cell of the grid clears the focus.
 */
export function focusNextCell({ rows, columns, focusedCell, focusCell, clearFocus }, direction) {
  const { rowIndex, columnIndex } = focusedCell;
  const nextRow = rows[rowIndex + 1];
  const nextColumn = columns[columnIndex + 1];
  if (!nextRow && !nextColumn) {
    clearFocus();
  } else if (direction === 'right') {
    focusCell(nextColumn ? rows[rowIndex].id : nextRow.id, (nextColumn ?? columns[0]).id);
  } else {
    focusCell((nextRow ?? rows[0]).id, nextRow ? columns[columnIndex].id : nextColumn.id);
  }
}
