import { radarSettingsSchema } from '../../../src/features/comparison/radarSettingsSchema';

test.each([
  [2, false],
  [3, true],
  [10, true],
  [11, false],
])('validity with %i metrics is %s', (metricCount, isValid) => {
  const typeIds = Array.from({ length: metricCount }, (_, index) => index + 1);

  expect(radarSettingsSchema.isValidSync({ defaultTypeIds: typeIds })).toBe(isValid);
});
