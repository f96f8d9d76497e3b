import { TEAM_COLORS, WATERMARK_OPACITY } from '../../src/theme';
import { darkColors } from '../../src/theme/colors';

/** WCAG 2.2 relative luminance of a "#RRGGBB" colour under black of `shadeOpacity`. */
function computeLuminance(color, shadeOpacity = 0) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => (parseInt(digits, 16) / 255) * (1 - shadeOpacity))
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, background, shadeOpacity) {
  const luminances = [computeLuminance(textColor), computeLuminance(background, shadeOpacity)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(TEAM_COLORS))('$label', ({ fill, text, textOnDark }) => {
  test('text on the fill has a contrast of 4.5', () => {
    expect(computeContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('text on the watermark has a contrast of 4.5', () => {
    expect(computeContrast(text, fill, WATERMARK_OPACITY)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['card', 'muted'])('textOnDark has a contrast of 4.5 on the dark %s', surface => {
    expect(computeContrast(textOnDark, darkColors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
