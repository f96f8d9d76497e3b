export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 6, md: 10, lg: 14, xl: 20, pill: 999 };

export const SCREEN_GUTTER = spacing.lg;

export const MIN_TOUCH_SIZE = 44;

/** The largest factor by which the system's text size setting scales text. */
export const MAX_FONT_SCALE = 1.6;
