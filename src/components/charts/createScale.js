/** Maps the extent of `values` linearly onto `start`..`end`. Equal values map to the middle. */
export function createScale(values, start, end) {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return value =>
    span === 0 ? (start + end) / 2 : start + ((value - minimum) / span) * (end - start);
}

/** Formats `{x, y}` coordinates as the `points` attribute of an SVG polyline or polygon. */
export function formatSvgPoints(coordinates) {
  return coordinates.map(({ x, y }) => `${x},${y}`).join(' ');
}

/**
 * Returns the `[minimum, maximum]` of `values`, which are all of one sign, widened evenly to at
 * least `minSpan` without crossing zero. A widened bound has at most `decimalCount` decimals.
 */
export function computeExtent(values, minSpan = 0, decimalCount = 3) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  if (maximum - minimum >= minSpan) {
    return [minimum, maximum];
  }
  if (minimum < 0) {
    const magnitudes = values.map(value => -value);
    return computeExtent(magnitudes, minSpan, decimalCount)
      .map(bound => -bound)
      .reverse();
  }
  const step = 10 ** -decimalCount;
  const lower = Math.max((minimum + maximum - minSpan) / 2, 0);
  return [Math.floor(lower / step) * step, Math.ceil((lower + minSpan) / step) * step];
}
