export { createStyleHook } from './createStyleHook';
export { MAX_FONT_SCALE, MIN_TOUCH_SIZE, radii, SCREEN_GUTTER, spacing } from './metrics';
export { ImageThemeProvider, ThemeProvider, useAppTheme } from './ThemeProvider';
export { fontFamilies, typography } from './typography';
export { DEFAULT_TEAM_COLOR, getTeamColors, TEAM_COLORS, WATERMARK_OPACITY } from './teamColors';
