import { normalizeName } from '../../../utils/text';
import { typeNameSchema, unitSchema } from '../../assessments/assessmentTypeSchema';
import { CATEGORY_KEYS } from '../../assessments/categories';
import { positionSchema } from '../../players/playerSchema';
import { createSchemaParser, memoizeByText, validateInput } from '../reading/createRowReader';
import { parseListCell } from '../reading/listCells';
import { isBlankNumber } from '../reading/numberCells';
import { createPlayerReader } from './createPlayerReader';
import { isResultsColumn } from './matchColumns';

const UNIT_HEADER_PATTERN = /^([^([]+)[([]([^)\]]+)[)\]]$/;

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

/** Reads "Vertical jump (cm)" as `{name, unit}`, and reports an invalid one. */
function readTypeHeader(column, reader) {
  const [, nameText = column.header, unitText = ''] = UNIT_HEADER_PATTERN.exec(column.header) ?? [];
  const name = validateInput(typeNameSchema, nameText);
  const unit = validateInput(unitSchema, unitText);
  const error = name.error ?? unit.error;
  if (error) {
    reader.reportColumn(column, `${error}. Rename this column in the file, or don’t import it`);
  }
  return { name: name.value, unit: unit.value, category: null, higherIsBetter: null };
}

/** Returns a function from a row to what its cells say about the assessment of its Value. */
function createTypeCellReader(reader) {
  const parseName = createSchemaParser(typeNameSchema);
  const parseUnit = createSchemaParser(unitSchema);
  const getCategory = memoizeByText(parseCategory);
  const getDirection = memoizeByText(parseDirection);
  return row => ({
    name: reader.readField(row, 'assessment', parseName),
    category: reader.readField(row, 'category', getCategory),
    unit: reader.readField(row, 'unit', parseUnit),
    higherIsBetter: reader.readField(row, 'better', getDirection),
  });
}

/** Returns the columns in which `row` has a result: the Value column, or columns of results. */
export function listValueColumns({ cells }, columns) {
  return columns.filter(
    column =>
      (column.target === 'value' || isResultsColumn(column)) &&
      !isBlankNumber(cells[column.index] ?? ''),
  );
}

/** Returns one entry for each valid result. Its value is parsed once its type is known. */
export function readResultRows(rows, columns, reader) {
  const readPlayer = createPlayerReader(reader);
  const readTypeCells = createTypeCellReader(reader);
  const getPositions = memoizeByText(parsePositions);
  const typeByColumn = new Map(
    columns.filter(isResultsColumn).map(column => [column, readTypeHeader(column, reader)]),
  );
  return rows
    .flatMap(row => {
      const reference = readPlayer(row);
      const positions = reader.readField(row, 'positions', getPositions);
      const date = reader.readDate(row);
      return listValueColumns(row, columns).map(column => ({
        row,
        column,
        reference,
        positions,
        date,
        valueText: row.cells[column.index],
        batchId: reader.getText(row, 'batchId'),
        ...(typeByColumn.get(column) ?? readTypeCells(row)),
      }));
    })
    .filter(resultRow => !Object.values(resultRow).includes(undefined));
}
