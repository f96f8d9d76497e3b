import { ValidationError } from 'yup';
import { createDateSchema } from '../../../utils/fieldSchemas';
import { parseValue } from '../../../utils/numberParsing';
import { parseDateCell } from './dateCells';
import { normalizeNumberCell } from './numberCells';

const COMBINED_FIELDS = { ourScore: 'score', theirScore: 'score', result: 'score' };

/** A column repeats few distinct texts, and validating one costs far more than looking it up. */
export function memoizeByText(parseText) {
  const resultByText = new Map();
  return function getResult(text) {
    let result = resultByText.get(text);
    if (result === undefined) {
      result = parseText(text);
      resultByText.set(text, result);
    }
    return result;
  };
}

/** Returns `{value}`, or `{error, path}` for the first rule of `schema` that `input` breaks. */
export function validateInput(schema, input) {
  try {
    return { value: schema.validateSync(input, { abortEarly: false }) };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return { error: error.inner[0].message, path: error.inner[0].path };
  }
}

/** Returns a function from text to `{value}` or `{error}` that applies a form's `schema`. */
export function createSchemaParser(schema) {
  return memoizeByText(text => validateInput(schema, text));
}

/** Returns a function that gives the text of a field in a row; blank if no column holds it. */
export function createTextGetter(columns) {
  const indexByField = new Map(columns.map(column => [column.target, column.index]));
  return (row, field) => row.cells[indexByField.get(field)] ?? '';
}

/**
 * Reads typed values from rows, and collects each failure in `problems` as
 * `{rowNumber, header, text, message}`. A read that fails returns undefined.
 */
export function createRowReader({ columns, clock, dateOrder, decimalSeparator }) {
  const problems = [];
  const columnByField = new Map(columns.map(column => [column.target, column]));
  const getText = createTextGetter(columns);
  const dateSchema = createDateSchema(clock);

  const parseDate = memoizeByText(text => {
    const date = parseDateCell(text, { dateOrder, now: clock.getCurrentTime() });
    return date.error ? date : validateInput(dateSchema, date.value);
  });

  function createValueParser(valueType, notation) {
    return memoizeByText(text =>
      parseValue(normalizeNumberCell(text, decimalSeparator), { valueType, notation }),
    );
  }

  const valueParsers = {
    count: createValueParser('count'),
    measurement: createValueParser('measurement'),
    duration: createValueParser('duration', 'seconds'),
  };

  function reportCell(row, column, message) {
    const text = row.cells[column?.index] ?? '';
    problems.push({ rowNumber: row.number, header: column?.label, text, message });
  }

  /** A score or result may have been read from the column that combines them. */
  function reportField(row, field, message) {
    const column = columnByField.get(field) ?? columnByField.get(COMBINED_FIELDS[field]);
    reportCell(row, column, message);
  }

  function readCell(row, column, parseText) {
    const { value, error } = parseText(row.cells[column?.index] ?? '');
    if (error) {
      reportCell(row, column, error);
    }
    return value;
  }

  /** A cell beyond the last header usually means that a separator has shifted the row. */
  function checkCellCount(row) {
    const extraText = row.cells.slice(columns.length).find(Boolean);
    if (extraText) {
      const message =
        'This is beyond the last column. Remove it, or put quotes around any cell with a comma';
      problems.push({ rowNumber: row.number, text: extraText, message });
    }
    return !extraText;
  }

  return {
    problems,
    checkCellCount,
    listNumberTexts: (rows, { index }) =>
      [...new Set(rows.map(({ cells }) => cells[index] ?? ''))].map(text =>
        normalizeNumberCell(text, decimalSeparator),
      ),
    reportColumn: (column, message) => problems.push({ header: column.label, message }),
    getText,
    getColumn: field => columnByField.get(field),
    getNumberText: (row, field) => normalizeNumberCell(getText(row, field), decimalSeparator),
    reportField,
    readField: (row, field, parseText) => readCell(row, columnByField.get(field), parseText),
    readDate: row => readCell(row, columnByField.get('date'), parseDate),
    readValue: (row, column, valueType) => readCell(row, column, valueParsers[valueType]),
  };
}
