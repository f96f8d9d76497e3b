import { TEAM_COLORS } from '../../src/theme';

/** WCAG 2.2 relative luminance of a "#RRGGBB" colour. */
function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.values(TEAM_COLORS))('text on $label has a contrast of 4.5', ({ fill, text }) => {
  const luminances = [fill, text].map(color => computeLuminance(color) + 0.05);

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});
