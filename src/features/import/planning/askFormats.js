import { formatDate } from '../../../utils/dates';
import { createDateSchema } from '../../../utils/fieldSchemas';
import { getCellText, memoizeByText, validateInput } from '../reading/createRowReader';
import {
  DAY_FIRST,
  detectDateOrder,
  inferYears,
  lacksYear,
  MONTH_FIRST,
  parseDateCell,
} from '../reading/dateCells';
import { detectDecimalSeparator, normalizeNumberCell } from '../reading/numberCells';
import { splitUnit } from '../reading/valueCells';
import { RESULTS } from './choices';
import { isStatColumn } from './matchColumns';

const OFFERED_YEAR_COUNT = 40;
const NUMBER_TARGETS = ['ourScore', 'theirScore', 'homeScore', 'awayScore', 'value', RESULTS];

/** Returns the order of day and month in `texts`, or null while the user has to be asked. */
export function askDateOrder(texts, { askQuestion, clock }) {
  const { value, example } = detectDateOrder(texts);
  const now = clock.getCurrentTime();
  const createOption = (dateOrder, detail) => {
    const date = parseDateCell(example, { dateOrder, now, year: now.getFullYear() });
    const title = date.error ?? formatDate(date.value);
    return {
      value: dateOrder,
      title: lacksYear(example) ? title.replace(/ \d{4}$/, '') : title,
      detail,
    };
  };
  return (
    value ??
    askQuestion({
      key: 'dateOrder',
      text: `Does the day or the month come first in “${example}”?`,
      options: [createOption(DAY_FIRST, 'Day first'), createOption(MONTH_FIRST, 'Month first')],
    })
  );
}

/**
 * Returns two functions from a date cell of `rows` to `{value}` or `{error}`: `parseDate` applies
 * the forms' rules, and `parseAnyDate` also accepts a date in the future.
 */
export function createDateParsers(rows, input) {
  const { reader, askQuestion, clock } = input;
  const now = clock.getCurrentTime();
  const texts = [...new Set(rows.map(row => reader.getText(row, 'date')))];
  const dateOrder = askDateOrder(texts, input);
  const yearlessTexts = texts.filter(lacksYear);
  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_year, age) => now.getFullYear() - age);
  const firstYear =
    yearlessTexts.length > 0 &&
    askQuestion({
      key: 'year',
      text: `In which year is “${yearlessTexts[0]}”, the first date?`,
      options: years.map(year => ({ value: year, title: String(year) })),
    });
  const yearByText = inferYears(yearlessTexts, { firstYear, dateOrder, now });
  const dateSchema = createDateSchema(clock);
  const parseAnyDate = memoizeByText(text =>
    parseDateCell(text, { dateOrder, now, year: yearByText.get(text) ?? firstYear }),
  );
  const parseDate = memoizeByText(text => {
    const date = parseAnyDate(text);
    return date.error ? date : validateInput(dateSchema, date.value);
  });
  return { parseDate, parseAnyDate };
}

/** Returns a function that rewrites a number cell of `rows` with a decimal point. */
export async function createNumberNormalizer(rows, { table, columns, askQuestion, forEachRow }) {
  const numberColumns = columns.filter(
    column => isStatColumn(column) || NUMBER_TARGETS.includes(column.target),
  );
  const texts = new Set();
  await forEachRow(rows, row => {
    for (const column of numberColumns) {
      const text = getCellText(row, column);
      if (/[.,]/.test(text)) {
        texts.add(/\d$/.test(text) ? text : splitUnit(text).text);
      }
    }
  });
  const { value, example } = detectDecimalSeparator(texts, table.delimiter);
  const isSemicolonExport = table.isExport && table.delimiter === ';' && example?.includes(',');
  const separator =
    value ??
    (isSemicolonExport ? ',' : null) ??
    askQuestion({
      key: 'decimalSeparator',
      text: `Is “${example}” a decimal number, or one in the thousands?`,
      options: ['.', ','].map(mark => ({
        value: mark,
        title: String(Number(normalizeNumberCell(example, mark))),
        detail: example.includes(mark) ? 'A decimal number' : 'In the thousands',
      })),
    });
  return text => normalizeNumberCell(text, separator);
}
