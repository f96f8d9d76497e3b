import { addCalendarDays, countDaysBetween } from '../../utils/dates';
import { formatCount } from '../../utils/text';

const MAX_FRESH_DAY_COUNT = 30;
const MAX_AGING_DAY_COUNT = 90;

export const FRESHNESS_LEVELS = {
  fresh: { label: 'Fresh', detail: `Assessed in the last ${MAX_FRESH_DAY_COUNT} days` },
  aging: {
    label: 'Aging',
    detail: `Assessed ${MAX_FRESH_DAY_COUNT + 1} to ${MAX_AGING_DAY_COUNT} days ago`,
  },
  stale: { label: 'Stale', detail: `Over ${MAX_AGING_DAY_COUNT} days ago, or never` },
};

/** Returns a function from the latest result's date, or null, to a key of FRESHNESS_LEVELS. */
export function createFreshnessClassifier(today) {
  const earliestFreshDate = addCalendarDays(today, -MAX_FRESH_DAY_COUNT);
  const earliestAgingDate = addCalendarDays(today, -MAX_AGING_DAY_COUNT);
  return function classifyFreshness(lastAssessedDate) {
    if (lastAssessedDate === null || lastAssessedDate < earliestAgingDate) {
      return 'stale';
    }
    return lastAssessedDate < earliestFreshDate ? 'aging' : 'fresh';
  };
}

// Each unit applies from its `minimum` number of days.
const AGE_UNITS = [
  { name: 'year', minimum: 730, dayCount: 365 },
  { name: 'month', minimum: MAX_AGING_DAY_COUNT + 1, dayCount: 30 },
  { name: 'week', minimum: MAX_FRESH_DAY_COUNT + 1, dayCount: 7 },
  { name: 'day', minimum: 2, dayCount: 1 },
];

/** Returns "Tomorrow", "Today", "6 days ago" or "7 months ago", and "Not assessed" for null. */
export function formatAssessmentAge(lastAssessedDate, today) {
  if (lastAssessedDate === null) {
    return 'Not assessed';
  }
  const dayCount = countDaysBetween(lastAssessedDate, today);
  const unit = AGE_UNITS.find(({ minimum }) => dayCount >= minimum);
  if (!unit) {
    return dayCount < 0 ? 'Tomorrow' : ['Today', 'Yesterday'][dayCount];
  }
  return `${formatCount(Math.floor(dayCount / unit.dayCount), unit.name)} ago`;
}
