import { listNamedFields } from '../fileKinds';
import { parseMarkCell } from './listCells';
import { isBlankNumber } from './numberCells';
import { parseOutcomeCell } from './scoreCells';

const MAX_SAMPLE_COUNT = 30;
const SAMPLED_ROW_COUNT = 2000;
const NUMBER_LIKE_PATTERN = /^[#\d.,-]/;
const ROW_LABEL_PATTERN =
  /^(#|no\.?|num(ber)?|row|id|age|dob|phone|week|round number|(batting )?order)$/i;

/** Returns the first distinct texts of the column at `index`, however far down they start. */
export function listSamples(rows, index) {
  const firstIndex = Math.max(
    0,
    rows.findIndex(({ cells }) => cells[index]),
  );
  const texts = rows
    .slice(firstIndex, firstIndex + SAMPLED_ROW_COUNT)
    .map(({ cells }) => cells[index]);
  return [...new Set(texts.filter(Boolean))].slice(0, MAX_SAMPLE_COUNT);
}

export function hasNumbers({ samples }) {
  return samples.some(text => NUMBER_LIKE_PATTERN.test(text) && !isBlankNumber(text));
}

export function hasOnlyNumbers({ samples }) {
  return samples.length > 0 && samples.every(text => /^[\d\s.,-]+$/.test(text));
}

export function hasOnlyMarks({ samples }) {
  return samples.length > 0 && samples.every(text => !parseMarkCell(text).error);
}

export function hasOutcomes({ samples }) {
  return samples.some(text => !isBlankNumber(text) && parseOutcomeCell(text));
}

/** Tells whether a column holds numbers that are no field and no label, such as a row number. */
export function isMeasuredColumn(column) {
  const { header } = column;
  const isField = listNamedFields(header).some(field => !['score', 'result'].includes(field));
  return header !== '' && !isField && !ROW_LABEL_PATTERN.test(header) && hasNumbers(column);
}
