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
};

/** One column per stat, headed by the stat's name, follows these. */
export const PLAYER_STAT_HEADERS = {
  gameId: 'Game ID',
  date: 'Date',
  opponent: 'Opponent',
  playerId: 'Player ID',
  player: 'Player',
};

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
};

export const CSV_MIME_TYPE = 'text/csv';

// Text that already looks escaped is escaped again, so that unescapeFormula is an exact inverse.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const ESCAPED_FORMULA_PATTERN = /^'(?='*[=+\-@\t\r])/;

/**
 * Writes `rows`, the header included, as RFC 4180 with a byte order mark. Null is an empty cell.
 * Text that a spreadsheet would evaluate is prefixed with an apostrophe.
 */
export function formatCsv(rows) {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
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
