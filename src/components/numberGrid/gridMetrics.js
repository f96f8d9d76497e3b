export const CELL_HEIGHT = 44;
export const CELL_GAP = 5;
export const ROW_HEIGHT = CELL_HEIGHT + CELL_GAP;
export const HEADER_HEIGHT = 44;

const CELL_WIDTHS = { count: 52, measurement: 76, duration: 92 };

export function getCellWidth(column) {
  return Math.max(CELL_WIDTHS[column.valueType], column.minWidth ?? 0);
}

export function getColumnOffset(columns, columnIndex) {
  return columns
    .slice(0, columnIndex)
    .reduce((offset, column) => offset + getCellWidth(column) + CELL_GAP, 0);
}

const EDGE_TOLERANCE = 12;

/**
 * Returns the width of the fixed names: a third of `gridWidth`, or a little more when a column
 * would otherwise start at the right edge and leave no sign that the grid scrolls.
 */
export function getNamesWidth(columns, gridWidth) {
  const namesWidth = Math.round(gridWidth / 3);
  const startsColumnAtEdge = columns.some(
    (_column, index) =>
      Math.abs(namesWidth + getColumnOffset(columns, index) - gridWidth) < EDGE_TOLERANCE,
  );
  return startsColumnAtEdge ? namesWidth + 2 * EDGE_TOLERANCE : namesWidth;
}
