import {
  detectDecimalSeparator,
  normalizeNumberCell,
} from '../../../src/features/import/reading/numberCells';

test.each([
  [['4,52', '1,500'], ',', ','],
  [['4.52', '1,500'], ',', '.'],
  [['1.234,5', '1.500'], '\t', ','],
  [['4.523'], ',', '.'],
  [['6:30,5', '1,500'], ';', ','],
])('the cells %j, split by %j, have the decimal separator %j', (texts, delimiter, separator) => {
  expect(detectDecimalSeparator(texts, delimiter).value).toBe(separator);
});

test.each([
  [['12', '1,500'], ','],
  [['12', '1.500'], ';'],
  [['4.5', '4,5', '1.500'], '\t'],
])('the cells %j, split by %j, need a question', (texts, delimiter) => {
  expect(detectDecimalSeparator(texts, delimiter)).toEqual({ value: null, example: texts.at(-1) });
});

test.each([
  ['1,500', '.', '1500'],
  ['1,500', ',', '1.500'],
  ['1.234,5', ',', '1234.5'],
  ['1\u00a0500', ',', '1500'],
  ['1.5E+02', '.', '150'],
  ['3,41E+00', ',', '3.41'],
  ['3.4100000000000001', '.', '3.41'],
  ['–', '.', ''],
  ['N/A', '.', ''],
  ['#N/A', '.', '#N/A'],
])('%j with the decimal separator %j is normalized to %j', (text, separator, expectedText) => {
  expect(normalizeNumberCell(text, separator)).toBe(expectedText);
});
