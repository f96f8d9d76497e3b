import { listNamedFields } from '../fileKinds';
import { isAbsenceText, parseMarkCell } from './listCells';
import { isBlankNumber } from './numberCells';
import { parseOutcomeCell } from './scoreCells';

const MAX_SAMPLE_COUNT = 30;
const SAMPLED_ROW_COUNT = 2000;
const MIN_NUMBER_SHARE = 0.25;
// Numbers under the headers of these fields are a stat: a Score, the minutes Played.
const STAT_LIKE_FIELDS = ['score', 'result', 'played', 'lastName', 'team'];
const NUMBER_LIKE_PATTERN = /^[#\d０-９.,-]/;
const ROW_LABEL_PATTERN =
  /^(#|no\.?|num(ber)?|row|(.+[ _.])?id|age|dob|phone|week|round( number)?|(batting )?order)$/i;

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

export function hasOnlySides({ samples }) {
  return samples.length > 0 && samples.every(text => /^(h|a|n|home|away|neutral)$/i.test(text));
}

export function hasOutcomes({ samples }) {
  return samples.some(text => !isBlankNumber(text) && parseOutcomeCell(text));
}

/** Tells whether a column holds numbers that are no field and no label, such as a row number. */
export function isMeasuredColumn({ header, samples }) {
  const isField = listNamedFields(header).some(field => !STAT_LIKE_FIELDS.includes(field));
  // "2nd semi-final" is no number among "Round 1" and "Round 2", but "two" among 1 and 3 is a typo.
  const texts = samples.filter(text => !isBlankNumber(text) && !isAbsenceText(text));
  const numberCount = texts.filter(text => NUMBER_LIKE_PATTERN.test(text)).length;
  const isNumeric = numberCount > 0 && numberCount >= MIN_NUMBER_SHARE * texts.length;
  return header !== '' && !isField && !ROW_LABEL_PATTERN.test(header) && isNumeric;
}
