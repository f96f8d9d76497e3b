// A computed half can miss by a few units in the last place: 0.575 × 100 is 57.49999999999999.
const ABSOLUTE_TOLERANCE = 1e-9;
const RELATIVE_TOLERANCE = 4 * Number.EPSILON;

/** Rounds `value` to `decimalCount` decimals. A half rounds away from zero; −0 is never returned. */
export function roundHalfUp(value, decimalCount = 0) {
  const factor = 10 ** decimalCount;
  const magnitude = Math.abs(value) * factor;
  const tolerance = ABSOLUTE_TOLERANCE + magnitude * RELATIVE_TOLERANCE;
  const roundedMagnitude = Math.round(magnitude + tolerance) / factor;
  return value < 0 ? 0 - roundedMagnitude : roundedMagnitude;
}
