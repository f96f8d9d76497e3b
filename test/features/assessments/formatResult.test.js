import { describeChange, formatResult } from '../../../src/features/assessments/formatResult';

test.each([
  [3.04, { unit: 's', valueType: 'measurement' }, '3.04 s'],
  [0, { unit: 'reps', valueType: 'measurement' }, '0 reps'],
  [390, { unit: 's', valueType: 'duration' }, '6:30'],
  [45, { unit: 's', valueType: 'duration', notation: 'seconds' }, '45 s'],
  [82, { unit: 'shuttles', valueType: 'measurement', notation: 'levelShuttle' }, '9.10'],
  [7, { unit: '', valueType: 'measurement' }, '7'],
  [null, { unit: 'kg', valueType: 'measurement' }, '–'],
])('%p of %j reads "%s"', (value, type, expected) => {
  expect(formatResult(value, type)).toBe(expected);
});

test.each([
  [-0.06, { unit: 's', isTimed: true, higherIsBetter: false }, '0.06 s faster'],
  [-2, { unit: 'cm', higherIsBetter: true }, '2 cm worse'],
  [3, { unit: 'shuttles', notation: 'levelShuttle', higherIsBetter: true }, '3 shuttles better'],
  [3, { unit: 'kg', isNeutral: true, higherIsBetter: true }, '3 kg more'],
  [0, { unit: 'kg', higherIsBetter: true }, 'No change'],
])('a change of %p in %j reads "%s"', (change, type, expected) => {
  expect(describeChange(change, type)).toBe(expected);
});
