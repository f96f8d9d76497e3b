import { selectPreferences } from '../preferences/preferencesRepository';
import { buildFileName } from './buildFileName';
import { formatCsv, formatCsvLines } from './csvEncoding';
import {
  DELIMITER_PREFERENCE_KEY,
  MAX_CELL_COUNT,
  MAX_CSV_SIZE,
  MAX_GAME_COUNT,
} from './csvLayouts';

/**
 * Returns `{appendRows(rows, gameCount?), listFiles()}`, where each file is `{fileName, content}`. There is one
 * file unless it would exceed what import accepts; the rows of one call stay in one part.
 */
export async function createCsvWriter(services, { nameParts, headers }) {
  const delimiter = (await selectPreferences(services))[DELIMITER_PREFERENCE_KEY];
  const encoder = new TextEncoder();
  const headerLine = formatCsv([headers], delimiter);
  const createPart = () => ({
    texts: [headerLine],
    size: encoder.encode(headerLine).length,
    cellCount: headers.length,
    gameCount: 0,
  });
  const parts = [createPart()];

  function appendRows(rows, gameCount = 0) {
    const text = formatCsvLines(rows, delimiter);
    const size = encoder.encode(text).length;
    const cellCount = rows.length * headers.length;
    const lastPart = parts.at(-1);
    if (
      lastPart.size + size > MAX_CSV_SIZE ||
      lastPart.cellCount + cellCount > MAX_CELL_COUNT ||
      lastPart.gameCount + gameCount > MAX_GAME_COUNT
    ) {
      parts.push(createPart());
    }
    const part = parts.at(-1);
    part.texts.push(text);
    part.size += size;
    part.cellCount += cellCount;
    part.gameCount += gameCount;
  }

  function listFiles() {
    return parts.map(({ texts }, index) => {
      const partName = parts.length > 1 ? `part ${index + 1}` : '';
      return {
        fileName: buildFileName(services.clock, [...nameParts, partName], 'csv'),
        content: texts.join(''),
      };
    });
  }

  return { appendRows, listFiles };
}
