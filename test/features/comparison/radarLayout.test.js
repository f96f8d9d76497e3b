import fc from 'fast-check';
import { computeRadarLayout } from '../../../src/features/comparison/radarLayout';

const TOLERANCE = 1e-6;

const optionsArbitrary = fc.record({
  axisCount: fc.integer({ min: 3, max: 10 }),
  width: fc.integer({ min: 260, max: 700 }),
  labelHeight: fc.integer({ min: 44, max: 90 }),
  minLabelWidth: fc.integer({ min: 60, max: 78 }),
});

function isOverlapping(first, second) {
  return (
    first.left + TOLERANCE < second.left + second.width &&
    second.left + TOLERANCE < first.left + first.width &&
    first.top + TOLERANCE < second.top + second.height &&
    second.top + TOLERANCE < first.top + first.height
  );
}

function assertForEveryLayout(assertLayout) {
  fc.assert(
    fc.property(optionsArbitrary, options => {
      assertLayout(computeRadarLayout(options), options);
    }),
  );
}

test('the first axis points up and the rest follow clockwise', () => {
  const layout = computeRadarLayout({
    axisCount: 4,
    width: 300,
    labelHeight: 50,
    minLabelWidth: 70,
  });

  expect(layout.labelBoxes.map(box => box.side)).toEqual(['top', 'right', 'bottom', 'left']);
});

test('no two labels overlap', () => {
  assertForEveryLayout(({ labelBoxes }) => {
    labelBoxes.forEach((box, index) => {
      expect(labelBoxes.slice(index + 1).filter(other => isOverlapping(box, other))).toEqual([]);
    });
  });
});

test('every label lies within the chart', () => {
  assertForEveryLayout(({ labelBoxes, height }, { width }) => {
    for (const box of labelBoxes) {
      expect(Math.min(box.left, box.top)).toBeGreaterThan(-TOLERANCE);
      expect(box.left + box.width).toBeLessThan(width + TOLERANCE);
      expect(box.top + box.height).toBeLessThan(height + TOLERANCE);
    }
  });
});

test('no label covers the end of an axis', () => {
  assertForEveryLayout(({ labelBoxes, getPoint }) => {
    labelBoxes.forEach((_, index) => {
      const { x, y } = getPoint(index, 1);
      const dot = { left: x - 4, top: y - 4, width: 8, height: 8 };
      expect(labelBoxes.filter(box => isOverlapping(box, dot))).toEqual([]);
    });
  });
});
