const LABEL_GAP = 8;
const MIN_RADIUS = 44;
const MAX_RADIUS = 116;

/** Returns the unit vector of each axis: the first points up and the rest follow clockwise. */
function listDirections(axisCount) {
  return Array.from({ length: axisCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / axisCount;
    const isVertical = (2 * index) % axisCount === 0;
    return { x: isVertical ? 0 : Math.sin(angle), y: -Math.cos(angle) };
  });
}

/** Returns the vertical scale at which the labels on one side of the chart do not overlap. */
function computeStackingScale(rightDirections, labelHeight) {
  const scales = rightDirections
    .slice(1)
    .map((direction, index) => labelHeight / (direction.y - rightDirections[index].y));
  return Math.max(0, ...scales);
}

/**
 * Lays out a radar of 3 or more axes within `width`. Each label gets a box outside the grid that
 * is `labelHeight` high and overlaps no other; the radius leaves `minLabelWidth` on either side.
 *
 * @returns `{height, labelBoxes, getPoint}`. A box is `{left, top, width, height, side}`, and
 *   `getPoint(axisIndex, fraction)` is the point at `fraction` of that axis's length.
 */
export function computeRadarLayout({ axisCount, width, labelHeight, minLabelWidth }) {
  const directions = listDirections(axisCount);
  const rightDirections = directions.filter(direction => direction.x > 0);
  const horizontalReaches = rightDirections.map(direction => direction.x);
  const centerX = width / 2;
  const fittingRadius = (centerX - minLabelWidth - LABEL_GAP) / Math.max(...horizontalReaches);
  const radius = Math.min(Math.max(fittingRadius, MIN_RADIUS), MAX_RADIUS);
  const labelDistance = radius + LABEL_GAP + labelHeight / 2;
  const sideScale = Math.max(labelDistance, computeStackingScale(rightDirections, labelHeight));

  // `top` is relative to the center of the grid.
  function computeLabelBox({ x, y }) {
    if (x === 0) {
      const halfWidth = horizontalReaches[0] * radius;
      return {
        side: y < 0 ? 'top' : 'bottom',
        left: centerX - halfWidth,
        top: y * labelDistance - labelHeight / 2,
        width: 2 * halfWidth,
      };
    }
    const offset = Math.abs(x) * radius + LABEL_GAP;
    return {
      side: x > 0 ? 'right' : 'left',
      left: x > 0 ? centerX + offset : 0,
      top: y * sideScale - labelHeight / 2,
      width: centerX - offset,
    };
  }

  const boxes = directions.map(computeLabelBox);
  const tops = boxes.map(box => box.top);
  const centerY = -Math.min(...tops);
  return {
    height: centerY + Math.max(...tops) + labelHeight,
    labelBoxes: boxes.map(box => ({ ...box, top: centerY + box.top, height: labelHeight })),
    getPoint: (axisIndex, fraction) => ({
      x: centerX + directions[axisIndex].x * radius * fraction,
      y: centerY + directions[axisIndex].y * radius * fraction,
    }),
  };
}
