import { getDayNumber } from '../../utils/dates';
import { formatNumber } from '../../utils/numberFormatting';

const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };

/** Returns `{date, kilograms}` for each day of the body weight types in `histories`, `{type, days}`. */
export function listWeighings(histories) {
  return histories
    .filter(({ type }) => type.isBodyWeight)
    .flatMap(({ type, days }) =>
      days.map(({ date, value }) => ({ date, kilograms: value * KILOGRAMS_PER_UNIT[type.unit] })),
    )
    .filter(weighing => weighing.kilograms > 0);
}

/** Returns a lift divided by the weighing nearest to its date, or null if either is missing. */
export function computeBodyWeightMultiple({ type, date, value }, weighings = []) {
  if (!type.isLift || weighings.length === 0) {
    return null;
  }
  const dayNumber = getDayNumber(date);
  const distances = weighings.map(weighing => Math.abs(getDayNumber(weighing.date) - dayNumber));
  const nearestWeighing = weighings[distances.indexOf(Math.min(...distances))];
  return (value * KILOGRAMS_PER_UNIT[type.unit]) / nearestWeighing.kilograms;
}

/** Returns "1.25 × body weight", or null for null. */
export function formatBodyWeightMultiple(multiple) {
  return multiple === null ? null : `${formatNumber(multiple, 2)}\u00a0×\u00a0body weight`;
}
