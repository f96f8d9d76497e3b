import { normalizeName } from '../../../utils/text';
import { typeNameSchema, unitSchema } from '../../assessments/assessmentTypeSchema';
import { CATEGORY_KEYS } from '../../assessments/categories';
import { positionSchema } from '../../players/playerSchema';
import { createSchemaParser, memoizeByText, validateInput } from '../reading/createRowReader';
import { parseListCell } from '../reading/listCells';
import { createPlayerReader } from './createPlayerReader';

/** A category only groups a new type, so an unknown one is as good as none. */
function parseCategory(text) {
  return { value: CATEGORY_KEYS.find(key => key === normalizeName(text)) ?? null };
}

function parseDirection(text) {
  if (text === '') {
    return { value: null };
  }
  const match = /^(high|low)(er)?( is better)?$/i.exec(text);
  return match ? { value: match[1].toLowerCase() === 'high' } : { error: 'Enter Higher or Lower' };
}

function parsePositions(text) {
  const items = parseListCell(text);
  const positions = [...new Set(items)].map(item => validateInput(positionSchema, item));
  return positions.find(({ error }) => error) ?? { value: positions.map(({ value }) => value) };
}

/** Returns the valid rows of an assessments file. The value is parsed once its type is known. */
export function readResultRows(rows, reader) {
  const readPlayer = createPlayerReader(reader);
  const parsers = {
    name: createSchemaParser(typeNameSchema),
    unit: createSchemaParser(unitSchema),
    category: memoizeByText(parseCategory),
    direction: memoizeByText(parseDirection),
    positions: memoizeByText(parsePositions),
  };
  return rows
    .map(row => ({
      row,
      reference: readPlayer(row),
      positions: reader.readField(row, 'positions', parsers.positions),
      date: reader.readDate(row),
      name: reader.readField(row, 'assessment', parsers.name),
      category: reader.readField(row, 'category', parsers.category),
      unit: reader.readField(row, 'unit', parsers.unit),
      higherIsBetter: reader.readField(row, 'better', parsers.direction),
      valueText: reader.getText(row, 'value'),
      batchId: reader.getText(row, 'batchId'),
    }))
    .filter(resultRow => !Object.values(resultRow).includes(undefined));
}
