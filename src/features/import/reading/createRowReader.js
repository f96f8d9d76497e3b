import { ValidationError } from 'yup';

/** The column that holds a field when the table has none of its own for it. */
const SUBSTITUTE_FIELDS = {
  opponent: ['awayTeam'],
  ourScore: ['score', 'homeScore', 'result'],
  theirScore: ['score', 'awayScore', 'result'],
  result: ['score', 'ourScore', 'homeScore'],
};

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

export function getCellText(row, column) {
  return (column && row.cells[column.index]) ?? '';
}

/**
 * Reads cells from rows. A read that fails returns undefined, and adds `{rowNumber, rowNumbers,
 * header, text, message}` to `problems`. `rowNumbers` are the rows that the problem affects: those
 * of `row.rows` for a row that stands for a whole game.
 */
export function createRowReader(columns) {
  const problems = [];
  const skippedRows = [];
  const columnByField = new Map(columns.map(column => [column.target, column]));

  function reportCell(row, column, message, text = getCellText(row, column)) {
    const rowNumbers = (row.rows ?? [row]).map(({ number }) => number);
    problems.push({ rowNumber: row.number, rowNumbers, header: column?.label, text, message });
  }

  function reportField(row, field, message) {
    const fields = [field, ...(SUBSTITUTE_FIELDS[field] ?? [])];
    reportCell(row, columnByField.get(fields.find(other => columnByField.has(other))), message);
  }

  function readCell(row, column, parseText) {
    const { value, error } = parseText(getCellText(row, column));
    if (error) {
      reportCell(row, column, error);
    }
    return value;
  }

  return {
    problems,
    skippedRows,
    skipRows: (rows, reason) => rows.forEach(row => skippedRows.push({ row, reason })),
    hasField: field => columnByField.has(field),
    getText: (row, field) => getCellText(row, columnByField.get(field)),
    readCell,
    readField: (row, field, parseText) => readCell(row, columnByField.get(field), parseText),
    reportCell,
    reportField,
    reportColumn: (column, message) => problems.push({ header: column.label, message }),
  };
}
