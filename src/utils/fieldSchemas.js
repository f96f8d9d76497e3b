import { string } from 'yup';
import { formatIsoDate, getLatestAllowedDate, parseIsoDate } from './dates';
import { cleanName } from './text';

export const MAX_NAME_LENGTH = 60;
const MAX_NOTES_LENGTH = 2000;

/** Optional text of at most `maxLength` code points. */
function createTextSchema(maxLength) {
  return (
    string()
      .ensure()
      // SQLite truncates text at a NUL, and the file writer rejects a lone surrogate.
      .transform(text => text.replaceAll('\0', '').toWellFormed().trim())
      .test(
        'maxLength',
        `Use at most ${maxLength.toLocaleString('en')} characters`,
        text => [...text].length <= maxLength,
      )
  );
}

/** A single line; see cleanName. Append `.required(message)` to reject a blank. */
export function createNameSchema(maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength).transform(cleanName);
}

export function createNotesSchema() {
  return createTextSchema(MAX_NOTES_LENGTH);
}

function isIsoDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && formatIsoDate(parseIsoDate(text)) === text;
}

/** A required ISO date that is no later than tomorrow according to `clock`. */
export function createDateSchema(clock) {
  return string()
    .ensure()
    .test('isoDate', 'Choose a date', isIsoDate)
    .test(
      'latestDate',
      'Choose a date no later than tomorrow',
      text => text <= getLatestAllowedDate(clock),
    );
}

/** The text of a number input, valid when `parseText` (see numberParsing.js) reports no error. */
export function createNumberTextSchema(parseText) {
  return string()
    .ensure()
    .test('number', (text, context) => {
      const { error } = parseText(text);
      return error ? context.createError({ message: error }) : true;
    });
}
