export const CELL_HEIGHT = 44;
export const CELL_GAP = 5;
export const ROW_HEIGHT = CELL_HEIGHT + CELL_GAP;
export const HEADER_HEIGHT = 44;

const CELL_WIDTHS = { count: 52, measurement: 76, duration: 104 };

export function getCellWidth(column) {
  return Math.max(CELL_WIDTHS[column.valueType], column.minWidth ?? 0);
}

export function getColumnOffset(columns, columnIndex) {
  return columns
    .slice(0, columnIndex)
    .reduce((offset, column) => offset + getCellWidth(column) + CELL_GAP, 0);
}
