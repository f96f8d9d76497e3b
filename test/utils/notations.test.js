import fc from 'fast-check';
import {
  describeInput,
  formatDifference,
  formatMean,
  formatValue,
  formatValueInput,
} from '../../src/utils/numberFormatting';
import { parseValue } from '../../src/utils/numberParsing';

const NOTATIONS = [null, 'seconds', 'minutes', 'hours', 'overs', 'innings', 'levelShuttle'];
const definition = fc.record({ notation: fc.constantFrom(...NOTATIONS) });
const storedValue = fc.oneof(
  fc.integer({ min: 0, max: 1e9 }).map(thousandths => thousandths / 1000),
  fc.integer({ min: 0, max: 300 }),
);

test.each([
  ['seconds', '28.45', 28.45, '28.45', '28.45 seconds'],
  ['seconds', '45', 45, '45', '45 seconds'],
  ['seconds', '65.32', 65.32, '1:05.32', '1 minute 5.32 seconds'],
  ['seconds', '1.05.32', 65.32, '1:05.32', '1 minute 5.32 seconds'],
  ['seconds', '1:05,32', 65.32, '1:05.32', '1 minute 5.32 seconds'],
  ['minutes', '6.30', 390, '6:30', '6 minutes 30 seconds'],
  ['minutes', '7', 420, '7:00', '7 minutes'],
  ['minutes', '7.0', 420, '7:00', '7 minutes'],
  ['minutes', '.50', 50, '0:50', '50 seconds'],
  ['minutes', '4.30.25', 270.25, '4:30.25', '4 minutes 30.25 seconds'],
  ['minutes', '1:02:05', 3725, '1:02:05', '1 hour 2 minutes 5 seconds'],
  ['hours', '2.15.30', 8130, '2:15:30', '2 hours 15 minutes 30 seconds'],
  ['hours', '0.45.30', 2730, '0:45:30', '45 minutes 30 seconds'],
  ['hours', '135:30', 8130, '2:15:30', '2 hours 15 minutes 30 seconds'],
  ['overs', '7.3', 45, '7.3', '7 overs and 3 balls'],
  ['overs', '4', 24, '4.0', '4 overs'],
  ['overs', '45 balls', 45, '7.3', '7 overs and 3 balls'],
  ['innings', '5.1', 16, '5.1', '5 innings and 1 out'],
  ['levelShuttle', '9.10', 82, '9.10', 'Level 9, shuttle 10'],
  ['levelShuttle', '9.1', 73, '9.1', 'Level 9, shuttle 1'],
  ['levelShuttle', 'L9 S10', 82, '9.10', 'Level 9, shuttle 10'],
  ['levelShuttle', '9', 72, '8.11', 'Level 8, shuttle 11 (same as 9.0)'],
])('%s reads %p as %p, shown as %p and %p', (notation, text, value, displayText, words) => {
  expect(parseValue(text, { notation })).toEqual({ value });
  expect(formatValue(value, { notation })).toBe(displayText);
  expect(describeInput(text, { notation })).toBe(words);
});

test.each([
  ['seconds', '1.5.32', 'Use two digits for the seconds, like 1.05'],
  ['seconds', '-3', 'Type seconds, like 28.45'],
  ['minutes', '6.5', 'Use two digits for the seconds, like 6.05'],
  ['minutes', '6.305', 'Use two digits for the seconds, like 6.30'],
  ['minutes', '6.75', 'Seconds must be under 60'],
  ['minutes', '6.5:00', 'Type 6.30 for 6:30'],
  ['minutes', '1:2:3:4', 'Type 6.30 for 6:30'],
  ['hours', '45.30', 'Type 45.30.00 for hours, or 0.45.30 for minutes'],
  ['hours', '2:15', 'Type 2.15.00 for hours, or 0.02.15 for minutes'],
  ['hours', '1.75.00', 'Minutes must be under 60'],
  ['overs', '7.6', 'An over has 6 balls: use .0 to .5'],
  ['overs', '-1', 'Type overs, like 7.3'],
  ['innings', '5.3', 'An inning has 3 outs: use .0 to .2'],
  ['levelShuttle', '9.12', 'Level 9 has 11 shuttles'],
  ['levelShuttle', '82', 'Use a level from 1 to 21'],
])('%s rejects %p with %p', (notation, text, expectedError) => {
  expect(parseValue(text, { notation }).error).toBe(expectedError);
});

test('a duration without a notation is in minutes', () => {
  expect(parseValue('6.30', { valueType: 'duration', notation: null })).toEqual({ value: 390 });
});

test.each([
  ['6:', 360],
  ['6:5', 365],
  [':28.5', 28.5],
  [':', null],
])('the format 1 draft text %p still means %p', (text, value) => {
  expect(parseValue(text, { notation: 'seconds' })).toEqual({ value });
  expect(parseValue(text, { notation: 'minutes' })).toEqual({ value });
});

test.each([
  ['overs', 3.4, '3.4 balls'],
  ['innings', 5.1, '5.1 outs'],
  ['levelShuttle', 300, '300 shuttles'],
])('%s shows the inexpressible value %p as %p', (notation, value, expectedText) => {
  expect(formatValue(value, { notation })).toBe(expectedText);
});

test('beep-test results are ordered by level, then shuttle', () => {
  const values = ['9.5', '9.9', '9.10', '10.1'].map(
    text => parseValue(text, { notation: 'levelShuttle' }).value,
  );
  expect(values).toEqual([77, 81, 82, 84]);
});

test.each([
  [null, 2, '2.00'],
  ['seconds', 59.996, '1:00.00'],
  ['minutes', 224.45, '3:44.5'],
  ['overs', 20.5, '3.3'],
])('a mean in %s of %p is shown as %p', (notation, mean, expectedText) => {
  expect(formatMean(mean, { notation })).toBe(expectedText);
});

test.each([
  ['hours', -72, '1:12'],
  ['levelShuttle', 3, '3 shuttles'],
])('a difference in %s of %p is shown as %p', (notation, difference, expectedText) => {
  expect(formatDifference(difference, { notation })).toBe(expectedText);
});

test('every stored value survives a round trip through its input text', () => {
  fc.assert(
    fc.property(storedValue, definition, (value, type) => {
      expect(parseValue(formatValueInput(value, type), type)).toEqual({ value });
    }),
    { numRuns: 2000 },
  );
});

test.each(['.', ','])('every time can be typed on a pad with only %p', separator => {
  const timeNotation = fc.constantFrom('seconds', 'minutes', 'hours');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359999 }), timeNotation, (hundredths, notation) => {
      const value = hundredths / 100;
      const text = formatValue(value, { notation }, 2).replace(/[:.]/g, separator);
      expect(parseValue(text, { notation })).toEqual({ value });
    }),
    { numRuns: 1000 },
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
    { numRuns: 5000 },
  );
});
