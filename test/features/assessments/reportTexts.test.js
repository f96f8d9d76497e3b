import {
  describeNoiseThreshold,
  describeSquadBounds,
} from '../../../src/features/assessments/reportTexts';

const SPRINT = { unit: 's', valueType: 'measurement', isTimed: true, higherIsBetter: false };

test('a bound that excludes zero is not rounded to no change', () => {
  const squadChange = { estimate: -0.04, lower: -0.077, upper: -0.003 };
  expect(describeSquadBounds({ type: SPRINT, squadChange }, 2)).toBe(
    '0.003 s faster to 0.08 s faster',
  );
});

test.each([
  [-0.2, 'Normal variation ±0.07 s'],
  [-0.07, 'Normal variation ±0.066 s'],
])('a threshold of 0.066 beside a change of %d reads "%s"', (change, expected) => {
  const rows = [{ value: 3.24, previousValue: 3.24 - change, change }];
  expect(describeNoiseThreshold({ type: SPRINT, noiseThreshold: 0.066, rows })).toBe(expected);
});
