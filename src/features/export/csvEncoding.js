import Papa from 'papaparse';

// Text that already looks escaped is escaped again, so that unescapeFormula is an exact inverse.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const ESCAPED_FORMULA_PATTERN = /^'(?='*[=+\-@\t\r])/;

function formatDecimalComma(cell) {
  return typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
}

/**
 * Writes `rows` as RFC 4180 lines. Null is an empty cell. Text that a spreadsheet would evaluate is
 * prefixed with an apostrophe. With the `delimiter` ";", numbers have a decimal comma.
 */
export function formatCsvLines(rows, delimiter = ',') {
  const cells = delimiter === ';' ? rows.map(row => row.map(formatDecimalComma)) : rows;
  const text = Papa.unparse(cells, { delimiter, escapeFormulae: FORMULA_PATTERN });
  return rows.length === 0 ? '' : `${text}\r\n`;
}

/** Writes the start of a file: a byte order mark, and `rows` as formatCsvLines does. */
export function formatCsv(rows, delimiter) {
  return Papa.BYTE_ORDER_MARK + formatCsvLines(rows, delimiter);
}

/** Removes the apostrophe that formatCsv adds to a cell. */
export function unescapeFormula(cellText) {
  return cellText.replace(ESCAPED_FORMULA_PATTERN, '');
}

/** Joins `items` with "; ". One with a semicolon, comma or leading quote is quoted. */
export function formatList(items) {
  return items
    .map(item => (/[;,]|^"/.test(item) ? `"${item.replaceAll('"', '""')}"` : item))
    .join('; ');
}

const LIST_ITEM_PATTERN = /"((?:[^"]|"")*)"(?=\s*(?:;|$))|[^;\s][^;]*/g;

/** The inverse of formatList. Padding and empty items are dropped. */
export function parseList(cellText) {
  return [...cellText.matchAll(LIST_ITEM_PATTERN)]
    .map(([item, quotedItem]) => (quotedItem?.replaceAll('""', '"') ?? item).trim())
    .filter(item => item !== '');
}
