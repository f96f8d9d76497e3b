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
