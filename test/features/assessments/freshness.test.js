import {
  createFreshnessClassifier,
  formatAssessmentAge,
} from '../../../src/features/assessments/freshness';
import { addCalendarDays } from '../../../src/utils/dates';

// The preceding 30 days include a daylight-saving change in Europe and in North America.
const TODAY = '2027-04-05';

test.each([
  [-1, 'fresh'],
  [0, 'fresh'],
  [30, 'fresh'],
  [31, 'aging'],
  [90, 'aging'],
  [91, 'stale'],
])('a result from %p days ago is %s', (dayCount, expected) => {
  expect(createFreshnessClassifier(TODAY)(addCalendarDays(TODAY, -dayCount))).toBe(expected);
});

test('a player without a result is stale', () => {
  expect(createFreshnessClassifier(TODAY)(null)).toBe('stale');
});

test.each([
  [-1, 'Tomorrow'],
  [0, 'Today'],
  [1, 'Yesterday'],
  [30, '30 days ago'],
  [31, '4 weeks ago'],
  [200, '6 months ago'],
  [800, '2 years ago'],
])('an age of %p days reads "%s"', (dayCount, expected) => {
  expect(formatAssessmentAge(addCalendarDays(TODAY, -dayCount), TODAY)).toBe(expected);
});
