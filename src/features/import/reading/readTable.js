import Papa from 'papaparse';
import { UserFacingError } from '../../../utils/UserFacingError';
import { unescapeFormula } from '../../export/csvEncoding';
import { MAX_CSV_SIZE } from '../../export/csvLayouts';
import { isExportLayout, listNamedFields } from '../fileKinds';
import { assertWithinLimit } from '../limits';
import { isUnit } from './valueCells';

export const OVERSIZED_CSV_MESSAGE =
  'This file is over 20 MB. Split it into smaller files and import them one at a time.';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32 * 1024;
const HEADER_SEARCH_ROW_COUNT = 30;
const CHUNK_LENGTH = 64 * 1024;

function cleanCell(cell) {
  const text = cell.trim();
  return text.startsWith("'") ? unescapeFormula(text) : text;
}

/** Known headers outweigh any number of other cells, so a title never beats the header row. */
function scoreHeaderRow(cells) {
  const texts = cells.map(cleanCell).filter(Boolean);
  const fieldCount = new Set(texts.flatMap(listNamedFields)).size;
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

/** Resolves to the rows that are not blank. */
function parseRows(text, delimiter, { clock, onProgress }) {
  const rows = [];
  let rowCount = 0;
  let cellCount = 0;

  async function addChunk({ data, errors, meta }) {
    const error = errors.find(({ row }) => row < data.length);
    if (error) {
      throw new UserFacingError(
        `Row ${rowCount + error.row + 1} has a quotation mark (") that isn’t closed properly. ` +
          'Correct it, or save the file from your spreadsheet again.',
      );
    }
    for (const cells of data.map(rawCells => rawCells.map(cleanCell))) {
      rowCount += 1;
      if (cells.some(Boolean)) {
        cellCount += cells.findLastIndex(Boolean) + 1;
        rows.push({ number: rowCount, cells });
      }
    }
    assertWithinLimit('cells', cellCount);
    onProgress?.(meta.cursor / text.length);
    await clock.yieldToEventLoop();
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(results, parser) {
        parser.pause();
        addChunk(results).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** Returns the cells of a row of units, such as "(kg)" under Squat, or null for any other row. */
function readUnits({ cells }) {
  const units = cells.map(cell => cell.replace(/^\((.*)\)$/, '$1'));
  return units.filter(Boolean).every(isUnit) ? units : null;
}

/**
 * Splits CSV or pasted text into `{delimiter, title, headers, isExport, rows: [{number, cells}]}`.
 * `number` is the row number in a spreadsheet, and `title` holds the rows above the header. Blank
 * rows and repeated headers are dropped. Throws UserFacingError when `text` holds no table.
 *
 * @param options `{clock, onProgress?}`, as for mapInSlices.
 */
export async function readTable(text, options) {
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

  const { delimiter, rowIndex } = headerRow;
  const allRows = await parseRows(normalizedText, delimiter, options);
  const headerIndex = allRows.findIndex(({ number }) => number > rowIndex);
  const headerCells = allRows[headerIndex].cells;
  const headers = headerCells.slice(0, headerCells.findLastIndex(Boolean) + 1);
  assertWithinLimit('columns', headers.length);
  const rows = allRows
    .slice(headerIndex + 1)
    .filter(({ cells }) => headers.some((header, index) => header !== cells[index]));
  const units = rows.length > 0 ? readUnits(rows[0]) : null;
  if (units) {
    rows.shift();
  }
  if (rows.length === 0) {
    throw new UserFacingError('There are column names, but no rows below them.');
  }
  const titleCells = allRows.slice(0, headerIndex).flatMap(({ cells }) => cells.filter(Boolean));
  return {
    delimiter,
    title: titleCells.join(' '),
    headers: headers.map((header, index) =>
      units?.[index] ? `${header} (${units[index]})` : header,
    ),
    isExport: isExportLayout(headers),
    rows,
  };
}
