/**
 * The keys are stored in League.teamColor. Each `text` has a contrast of 4.5 on its `fill`, and each
 * `textOnDark` has it on the dark theme's surfaces.
 */
export const TEAM_COLORS = {
  yellow: { label: 'Yellow', fill: '#FFCC00', text: '#000000', textOnDark: '#FFCC00' },
  blue: { label: 'Blue', fill: '#2563EB', text: '#FFFFFF', textOnDark: '#7FB0FF' },
  red: { label: 'Red', fill: '#C62828', text: '#FFFFFF', textOnDark: '#FF9494' },
  green: { label: 'Green', fill: '#0E7A3C', text: '#FFFFFF', textOnDark: '#7DDBA3' },
  purple: { label: 'Purple', fill: '#6B3FC9', text: '#FFFFFF', textOnDark: '#BFA3FF' },
  orange: { label: 'Orange', fill: '#C2500A', text: '#FFFFFF', textOnDark: '#FFB184' },
  teal: { label: 'Teal', fill: '#00747C', text: '#FFFFFF', textOnDark: '#5CD3DB' },
  slate: { label: 'Slate', fill: '#4B5563', text: '#FFFFFF', textOnDark: '#C5D2E6' },
};

export const DEFAULT_TEAM_COLOR = 'yellow';

/** The opacity of the black icon that a shared image draws over a `fill`, behind its `text`. */
export const WATERMARK_OPACITY = 0.13;

/** Returns the entry of TEAM_COLORS for a League.teamColor, which may be null. */
export function getTeamColors(teamColor) {
  return TEAM_COLORS[teamColor] ?? TEAM_COLORS[DEFAULT_TEAM_COLOR];
}
