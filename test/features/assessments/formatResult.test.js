import { formatResult } from '../../../src/features/assessments/formatResult';

test.each([
  [3.04, { unit: 's', valueType: 'measurement' }, '3.04 s'],
  [0, { unit: 'reps', valueType: 'measurement' }, '0 reps'],
  [390, { unit: 's', valueType: 'duration' }, '6:30'],
  [7, { unit: '', valueType: 'measurement' }, '7'],
  [null, { unit: 'kg', valueType: 'measurement' }, '–'],
])('%p of %j reads "%s"', (value, type, expected) => {
  expect(formatResult(value, type)).toBe(expected);
});
