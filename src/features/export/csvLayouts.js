import Papa from 'papaparse';

// Each layout maps a field name to its header, in column order. See docs/data.md.

export const GAME_HEADERS = {
  gameId: 'Game ID',
  league: 'League',
  season: 'Season',
  date: 'Date',
  opponent: 'Opponent',
  venue: 'Venue',
  ourScore: 'Our Score',
  theirScore: 'Their Score',
  result: 'Result',
  notes: 'Notes',
  attendees: 'Attendees',
  revision: 'Revision',
  updatedAt: 'Updated At',
  forfeit: 'Forfeit',
  ourShootoutScore: 'Our Shoot-out Score',
  theirShootoutScore: 'Their Shoot-out Score',
  dayOrder: 'Order In Day',
  guests: 'Guests',
};

/** One column per stat, headed by the stat's name, follows these. ROSTER_HEADERS come last. */
export const PLAYER_STAT_HEADERS = {
  gameId: 'Game ID',
  date: 'Date',
  opponent: 'Opponent',
  playerId: 'Player ID',
  player: 'Player',
};

export const ROSTER_HEADERS = { shirtNumber: 'Shirt Number', guest: 'Guest' };

export const ASSESSMENT_HEADERS = {
  playerId: 'Player ID',
  player: 'Player',
  positions: 'Positions',
  date: 'Date',
  assessment: 'Assessment',
  category: 'Category',
  unit: 'Unit',
  better: 'Better',
  value: 'Value',
  batchId: 'Batch ID',
  notation: 'Notation',
};

export const CSV_MIME_TYPE = 'text/csv';

// Import refuses a larger file, so export divides one into parts.
export const MAX_CSV_SIZE = 20 * 1024 * 1024;
export const MAX_CELL_COUNT = 1500000;
export const MAX_GAME_COUNT = 20000;
export const MAX_STAT_COUNT = 200;

/** The preference that holds the delimiter of exported files, "," or ";". */
export const DELIMITER_PREFERENCE_KEY = 'csvDelimiter';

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
