import Papa from 'papaparse';
import { UserFacingError } from '../../../utils/UserFacingError';
import { unescapeFormula } from '../../export/csvLayouts';
import { findField } from '../fileKinds';

export const MAX_CSV_SIZE = 20 * 1024 * 1024;
export const OVERSIZED_CSV_MESSAGE =
  'This file is over 20 MB. Split it into smaller files and import them one at a time.';

const MAX_COLUMN_COUNT = 200;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32 * 1024;
const HEADER_SEARCH_ROW_COUNT = 30;

function cleanCell(cell) {
  const text = cell.trim();
  return text.startsWith("'") ? unescapeFormula(text) : text;
}

/** Known headers outweigh any number of other cells, so a title never beats the header row. */
function scoreHeaderRow(cells) {
  const texts = cells.map(cleanCell).filter(Boolean);
  const fieldCount = new Set(texts.map(findField).filter(Boolean)).size;
  return texts.length < 2 ? 0 : fieldCount * HEADER_SEARCH_LENGTH + texts.length;
}

/** Papa Parse guesses the delimiter from field counts, which a title or decimal commas distort. */
function findHeaderRow(text) {
  let best = { score: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const score = scoreHeaderRow(cells);
      if (score > best.score) {
        best = { score, delimiter, rowIndex };
      }
    }
  }
  return best.score > 0 ? best : null;
}

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  if (errors.length > 0) {
    throw new UserFacingError(
      `Row ${errors[0].row + 1} has a quotation mark (") that isn’t closed properly. ` +
        'Correct it, or save the file from your spreadsheet again.',
    );
  }
  return data.map((cells, index) => ({ number: index + 1, cells: cells.map(cleanCell) }));
}

/**
 * Splits CSV or pasted text into `{delimiter, headers, rows: [{number, cells}]}`. `number` is the
 * row number in a spreadsheet. Rows above the header, blank rows and repeated headers are dropped.
 * Throws UserFacingError when `text` holds no table.
 */
export function readTable(text) {
  if (text.length > MAX_CSV_SIZE) {
    throw new UserFacingError(OVERSIZED_CSV_MESSAGE);
  }
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const headerRow = findHeaderRow(normalizedText);
  if (!headerRow) {
    throw new UserFacingError(
      'No table was found. Start with a row of column names, like Date, Opponent and Result.',
    );
  }

  const [{ cells: headerCells }, ...bodyRows] = parseRows(
    normalizedText,
    headerRow.delimiter,
  ).slice(headerRow.rowIndex);
  const headers = headerCells.slice(0, headerCells.findLastIndex(Boolean) + 1);
  if (headers.length > MAX_COLUMN_COUNT) {
    throw new UserFacingError(`This table has over ${MAX_COLUMN_COUNT} columns. Remove some.`);
  }
  const rows = bodyRows.filter(
    ({ cells }) => cells.some(Boolean) && headers.some((header, index) => header !== cells[index]),
  );
  if (rows.length === 0) {
    throw new UserFacingError('There are column names, but no rows below them.');
  }
  return { delimiter: headerRow.delimiter, headers, rows };
}

/** Returns `{table}`, or `{errorMessage}` for text that readTable refuses. */
export function tryReadTable(text) {
  try {
    return { table: readTable(text) };
  } catch (error) {
    if (error instanceof UserFacingError) {
      return { errorMessage: error.message };
    }
    throw error;
  }
}
