import { normalizeName } from '../../../utils/text';
import { SPORT_TEMPLATES } from '../../sports/sportTemplates';

const POSITION_KEYS = new Set(
  [
    ...SPORT_TEMPLATES.flatMap(template => template.positions),
    ...['Keeper', 'Goalie', 'Defence', 'Defense', 'Midfield', 'Striker', 'Attack', 'Wing'],
    // These codes match in any letter case. The others could be first names in lower case.
    ...['GK', 'WK', 'Def', 'Mid', 'Fwd'],
  ].map(normalizeName),
);

const POSITION_CODE_PATTERN =
  /^(GK|DF|DEF|MF|MID|FW|FWD|ST|[CLR][BMFW]|C[AD]M|[PS]G|[PS]F|G[SAD]|W[ADKR]|QB|TE|SS|DH|[123]B|OH|MB)$/;

const HEADING_PATTERN =
  /^(subs?|substitutes|bench|reserves|starters|starting (xi|xv|\d+|line-?up)|line-?up|squad|team( sheet)?|roster|goalkeepers|defenders|midfielders|forwards|backs|players?|names?|no\.?|number|#|pos\.?|positions?|in|playing|available|maybe|waiting list)( \(\d+\))?$/i;

const ABSENCE_HEADING_PATTERN =
  /^(out|unavailable|injured|absent|apologies|not playing|can['’]?t make it)( \(\d+\))?$/i;

// A fixture, a time, a date, a link, a question, or a detail that is not about a player.
const ANNOUNCEMENT_PATTERNS = [
  /(^|\s)(v|[Vv][Ss])\.?\s/,
  /\d[:/]\d|\d ?[ap]m\b|https?:|\S+ \S+ \S+ ?[?!]$/i,
  /^(team|squad|line-?up) for [^:]*:?$/i,
  /^(coach|manager|ref(eree)?|umpire|physio|venue|pitch|meet|kit|ko|kick[ -]?off|date|time) ?:/i,
];

const SURNAME_PARTICLE_PATTERN =
  /^(abu|al|bin|da|das|de|del|della|den|der|di|do|dos|du|el|ibn|la|le|mac|mc|st|te|ten|ter|van|von)$/i;

/** Returns whether `text` is an upper-case abbreviation of a position, such as "GK". */
export function isPositionCode(text) {
  return POSITION_CODE_PATTERN.test(text);
}

export function isPosition(text) {
  return text
    .split('/')
    .every(part => isPositionCode(part) || POSITION_KEYS.has(normalizeName(part)));
}

/** Returns whether `text` is a position in a field of its own, where "C" is no initial. */
export function isPositionLabel(text) {
  return text === 'C' || isPosition(text);
}

export function isAbsenceHeading(text) {
  return ABSENCE_HEADING_PATTERN.test(text);
}

/** Returns whether a whole row is about the game and names no player: "Sunday vs Oakfield". */
export function isAnnouncement(text) {
  return ANNOUNCEMENT_PATTERNS.some(pattern => pattern.test(text));
}

/** Returns whether `text` names a section or a column of a team sheet, such as "Subs". */
export function isHeadingText(text) {
  return HEADING_PATTERN.test(text) || isAbsenceHeading(text);
}

export function isSurnameParticle(word) {
  return SURNAME_PARTICLE_PATTERN.test(word);
}
