import fc from 'fast-check';
import { formatValue, formatValueInput } from '../../src/utils/numberFormatting';
import { parseDuration, parseNumber, parseScore, parseValue } from '../../src/utils/numberParsing';

const storedValue = fc.integer({ min: 0, max: 1e9 }).map(thousandths => thousandths / 1000);
const definition = fc.record({ valueType: fc.constantFrom('count', 'measurement', 'duration') });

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

test.each([
  ['6:30', 390],
  ['6:', 360],
  [':28.5', 28.5],
  ['1:02:05', 3725],
  ['390', 390],
  [':', null],
])('parseDuration reads %p as %p', (text, expectedValue) => {
  expect(parseDuration(text)).toEqual({ value: expectedValue });
});

test.each(['6:75', '6.5:00', '1:75:00', '1:2:3:4', '6:x'])('parseDuration rejects %p', text => {
  expect(parseDuration(text).error).toEqual(expect.any(String));
});

test.each([
  ['formatValue', formatValue],
  ['formatValueInput', formatValueInput],
])('parseValue inverts %s', (_name, format) => {
  fc.assert(
    fc.property(storedValue, definition, (value, type) => {
      expect(parseValue(format(value, type), type)).toEqual({ value });
    }),
  );
});

test('any text gives a storable value or an error', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...'0123456789.,:- e') }));
  fc.assert(
    fc.property(text, definition, (input, type) => {
      const { value, error } = parseValue(input, type);
      const isStorable = value === null || (value >= 0 && value <= 1000000);
      expect(isStorable).toBe(error === undefined);
    }),
    { numRuns: 2000 },
  );
});
