/** The keys are stored in League.teamColor. Each `text` has a contrast of 4.5 on its `fill`. */
export const TEAM_COLORS = {
  yellow: { label: 'Yellow', fill: '#FFCC00', text: '#000000' },
  blue: { label: 'Blue', fill: '#2563EB', text: '#FFFFFF' },
  red: { label: 'Red', fill: '#C62828', text: '#FFFFFF' },
  green: { label: 'Green', fill: '#0E7A3C', text: '#FFFFFF' },
  purple: { label: 'Purple', fill: '#6B3FC9', text: '#FFFFFF' },
  orange: { label: 'Orange', fill: '#C2500A', text: '#FFFFFF' },
  teal: { label: 'Teal', fill: '#00747C', text: '#FFFFFF' },
  slate: { label: 'Slate', fill: '#4B5563', text: '#FFFFFF' },
};

export const DEFAULT_TEAM_COLOR = 'yellow';

/** Returns `{label, fill, text}` for a League.teamColor, which may be null. */
export function getTeamColors(teamColor) {
  return TEAM_COLORS[teamColor] ?? TEAM_COLORS[DEFAULT_TEAM_COLOR];
}
