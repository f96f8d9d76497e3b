import { createTextGetter } from '../reading/createRowReader';
import { detectDateOrder } from '../reading/dateCells';
import { detectDecimalSeparator } from '../reading/numberCells';
import { detectScoreOrder, mergeOutcomes, parseOutcomeCell } from '../reading/scoreCells';
import { isResultsColumn, isStatColumn, listFields } from './matchColumns';

const NUMBER_FIELDS = ['ourScore', 'theirScore', 'value'];

function isNumberColumn(column) {
  return isStatColumn(column) || isResultsColumn(column) || NUMBER_FIELDS.includes(column.target);
}

function listOutcomes(rows, getText) {
  return rows
    .filter(row => getText(row, 'ourScore') === '' && getText(row, 'theirScore') === '')
    .map(row => ['score', 'result'].map(field => parseOutcomeCell(getText(row, field))))
    .filter(cells => !cells.includes(null))
    .map(cells => mergeOutcomes(...cells));
}

/**
 * Returns `{dateOrder, decimalSeparator, scoreOrder?}`, each as `{value, example}`. A format that
 * `rows` leave open has an `example`, and its `value` is null until the user has chosen one.
 */
export function detectFormats(rows, { table, columns, context, choices }) {
  const getText = createTextGetter(columns);
  const hasScorePairs = listFields(context.kind, context.league).includes('score');
  const numberTexts = columns
    .filter(isNumberColumn)
    .flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? ''));
  const formats = {
    dateOrder: detectDateOrder(rows.map(row => getText(row, 'date'))),
    decimalSeparator: detectDecimalSeparator(numberTexts, table.delimiter),
    ...(hasScorePairs && { scoreOrder: detectScoreOrder(listOutcomes(rows, getText)) }),
  };
  for (const [name, format] of Object.entries(formats)) {
    format.value ??= choices[name] ?? null;
  }
  return formats;
}
