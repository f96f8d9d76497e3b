import { normalizeName } from '../../../utils/text';
import { SPORT_TEMPLATES } from '../../sports/sportTemplates';

const POSITION_KEYS = new Set(
  [
    ...SPORT_TEMPLATES.flatMap(template => template.positions),
    ...['Keeper', 'Goalie', 'Defence', 'Defense', 'Midfield', 'Striker', 'Attack', 'Wing'],
  ].map(normalizeName),
);

const POSITION_CODE_PATTERN =
  /^(GK|DF|DEF|MF|MID|FW|FWD|ST|[CLR][BMFW]|C[AD]M|[PS]G|[PS]F|G[SAD]|W[ADKR]|QB|TE|SS|DH|[123]B|OH|MB)$/;

const HEADING_PATTERN =
  /^(subs?|substitutes|bench|reserves|starters|starting (xi|xv|\d+|line-?up)|line-?up|squad|team( sheet)?|roster|goalkeepers|defenders|midfielders|forwards|backs|players?|names?|no\.?|number|#|pos\.?|positions?)$/i;

const SURNAME_PARTICLE_PATTERN =
  /^(abu|al|bin|da|das|de|del|della|den|der|di|do|dos|du|el|ibn|la|le|mac|mc|st|te|ten|ter|van|von)$/i;

/** Returns whether `text` is an upper-case abbreviation of a position, such as "GK". */
export function isPositionCode(text) {
  return POSITION_CODE_PATTERN.test(text);
}

export function isPosition(text) {
  return isPositionCode(text) || POSITION_KEYS.has(normalizeName(text));
}

/** Returns whether `text` names a section or a column of a team sheet, such as "Subs". */
export function isHeadingText(text) {
  return HEADING_PATTERN.test(text);
}

export function isSurnameParticle(word) {
  return SURNAME_PARTICLE_PATTERN.test(word);
}
