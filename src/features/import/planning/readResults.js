import { normalizeName } from '../../../utils/text';
import { typeNameSchema, unitSchema } from '../../assessments/assessmentTypeSchema';
import { CATEGORY_KEYS } from '../../assessments/categories';
import { assertWithinLimit } from '../limits';
import { getCellText, memoizeByText, validateInput } from '../reading/createRowReader';
import { findDateText, parseDateCell } from '../reading/dateCells';
import { resolveExportedType } from '../reading/format1BeepTest';
import { isAbsenceText } from '../reading/listCells';
import { isBlankNumber } from '../reading/numberCells';
import { splitUnit } from '../reading/valueCells';
import { askDateOrder, createDateParsers, createNumberNormalizer } from './askFormats';
import { RESULTS } from './choices';
import { isBuiltInTypeHeader, parseTypeHeader } from './matchTypes';

const TYPE_FIELDS = ['assessment', 'unit', 'category', 'better', 'notation'];
const TIME_NOTATIONS = ['seconds', 'minutes', 'hours'];
const MAX_SAMPLE_COUNT = 3;

function parseDirection(text) {
  const [, word] = /^(high|low|neither)(er)?( is better)?$/i.exec(text) ?? [];
  const value = { high: 'higher', low: 'lower', neither: 'neither' }[word?.toLowerCase()] ?? null;
  return value || text === '' ? { value } : { error: 'Enter Higher, Lower or Neither' };
}

/** Returns `{value}` with a spelling (see readResults), or `{error, field}`. */
function parseSpelling([nameText, unitText, categoryText, betterText, notationText]) {
  const results = {
    assessment: validateInput(typeNameSchema, nameText),
    unit: validateInput(unitSchema, unitText),
    better: parseDirection(betterText),
  };
  const field = Object.keys(results).find(key => results[key].error);
  return field
    ? { error: results[field].error, field }
    : {
        value: {
          name: results.assessment.value,
          unit: results.unit.value,
          direction: results.better.value,
          // A category only groups a new type, so an unknown one is treated as blank.
          category: CATEGORY_KEYS.find(key => key === normalizeName(categoryText)) ?? null,
          notation: TIME_NOTATIONS.find(key => key === notationText) ?? null,
          samples: [],
          rows: [],
        },
      };
}

/** Gives each column of results the `name` and `unit` of its header. Trials share one name. */
function describeValueColumns(columns) {
  const headers = columns.map(({ header, target }) =>
    target === RESULTS ? parseTypeHeader(header) : { name: '', unit: '' },
  );
  return columns.map((column, index) => {
    const { name, unit, trialName } = headers[index];
    const siblings = headers.filter(other => other.trialName === trialName);
    const isTrial =
      trialName !== undefined && (siblings.length > 1 || isBuiltInTypeHeader(trialName));
    return {
      ...column,
      name: isTrial ? trialName : name,
      unit: unit || (isTrial && siblings.find(other => other.unit)?.unit) || '',
    };
  });
}

/** Returns the date of a table without a Date column: that of its title, unless the user changes it. */
function askDate(input) {
  const { table, askQuestion, clock } = input;
  const text = findDateText(table.title);
  const dateOrder = askDateOrder([text], input);
  const { value } = parseDateCell(text, { dateOrder, now: clock.getCurrentTime() });
  return (
    dateOrder &&
    askQuestion({ key: 'date', text: 'When were these results taken?', defaultValue: value })
  );
}

/**
 * Returns `{results, spellings, normalizeNumber}`, or null while a question is open. A result is
 * `{row, column, reference, date, spelling, valueText}`; its value is parsed once its type is known.
 * A spelling is one way in which the file describes an assessment, with its `rows` and `firstResult`.
 */
export async function readResults(rows, playerReader, input) {
  const { table, columns, reader, forEachRow } = input;
  const valueColumns = describeValueColumns(
    columns.filter(({ target }) => target === 'value' || target === RESULTS),
  );
  const hasValue = (row, column) =>
    !isBlankNumber(getCellText(row, column)) && !isAbsenceText(getCellText(row, column));
  const resultRows = [];
  let resultCount = 0;
  await forEachRow(rows, row => {
    const count = valueColumns.filter(column => hasValue(row, column)).length;
    resultCount += count;
    assertWithinLimit('results', resultCount);
    if (count > 0) {
      resultRows.push(row);
    } else {
      reader.skipRows([row], 'No result');
    }
  });

  const { parseDate } = createDateParsers(resultRows, input);
  const fileDate = reader.hasField('date') ? '' : askDate(input);
  const normalizeNumber = await createNumberNormalizer(resultRows, input);
  if (input.hasOpenQuestion()) {
    return null;
  }

  const spellings = new Set();
  const results = [];
  const getSpelling = memoizeByText(json => parseSpelling(JSON.parse(json)));
  await forEachRow(resultRows, row => {
    const reference = playerReader.readPlayer(row);
    const date = reader.readField(row, 'date', text => parseDate(text || fileDate));
    const [name, unit, ...otherTexts] = TYPE_FIELDS.map(field => reader.getText(row, field));
    for (const column of valueColumns.filter(other => hasValue(row, other))) {
      const cell = splitUnit(getCellText(row, column));
      const statedType = [column.name || name, cell.unit || column.unit || unit];
      const typeTexts = table.isExport ? resolveExportedType(statedType, cell.text) : statedType;
      const {
        value: spelling,
        error,
        field,
      } = getSpelling(JSON.stringify([...typeTexts, ...otherTexts]));
      if (error) {
        reader.reportCell(row, columns.find(({ target }) => target === field) ?? column, error);
      } else if (reference && date) {
        spellings.add(spelling);
        spelling.rows.push(row);
        spelling.hasClockValue ||= cell.text.includes(':');
        spelling.samples = [...spelling.samples, cell.text].slice(0, MAX_SAMPLE_COUNT);
        results.push({ row, column, reference, date, spelling, valueText: cell.text });
        spelling.firstResult ??= results.at(-1);
      }
    }
  });
  return { results, spellings: [...spellings], normalizeNumber };
}
