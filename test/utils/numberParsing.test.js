import { parseNumber, parseScore } from '../../src/utils/numberParsing';

test.each([
  ['4.52', 4.52],
  ['4,52', 4.52],
  [' 4.52 ', 4.52],
  ['.5', 0.5],
  ['5.', 5],
  ['0', 0],
  ['', null],
])('parseNumber reads %p as %p', (text, expectedValue) => {
  expect(parseNumber(text)).toEqual({ value: expectedValue });
});

test.each([
  ['abc', 'Enter a number, like 4 or 4.5'],
  ['1e3', 'Enter a number, like 4 or 4.5'],
  ['0x10', 'Enter a number, like 4 or 4.5'],
  ['Infinity', 'Enter a number, like 4 or 4.5'],
  ['-1', 'Use zero or more'],
  ['1.2345', 'Use at most 3 decimals'],
  ['1.2.3', 'Use only one decimal point'],
  ['1000001', 'Use 1,000,000 or less'],
])('parseNumber rejects %p with %p', (text, expectedError) => {
  expect(parseNumber(text)).toEqual({ error: expectedError });
});

test('1,500 is a decimal where the separator is a comma', () => {
  expect(parseNumber('1,500', { decimalSeparator: ',' })).toEqual({ value: 1.5 });
});

test('1,500 is ambiguous where the separator is a point', () => {
  expect(parseNumber('1,500', { decimalSeparator: '.' })).toEqual({
    error: 'Did you mean 1500 or 1.5?',
  });
});

test.each([
  ['2.5', 'Use whole numbers only'],
  ['10000', 'Use 9,999 or less'],
])('parseScore rejects %p with %p', (text, expectedError) => {
  expect(parseScore(text)).toEqual({ error: expectedError });
});
