/** Increments `digits` and keeps its width if it is an abbreviated year, so "99" gives "00". */
function incrementYear(digits) {
  return String(Number(digits) + 1)
    .padStart(digits.length, '0')
    .slice(-digits.length);
}

const YEAR_OR_RANGE_PATTERN = /\b(\d{4}|\d{2})(\s*[/–-]\s*)(\d{4}|\d{2})\b|\b(?:19|20)\d{2}\b/;
const NUMBERED_SEASON_PATTERN = /^((?:season|year) ?)(\d+)$/i;

/** Suggests the label after `season`: "2027/28" for "2026/27". It is blank when unclear. */
export function getNextSeasonLabel(season) {
  if (YEAR_OR_RANGE_PATTERN.test(season)) {
    return season.replace(YEAR_OR_RANGE_PATTERN, years => years.replace(/\d+/g, incrementYear));
  }
  const match = NUMBERED_SEASON_PATTERN.exec(season);
  return match ? `${match[1]}${Number(match[2]) + 1}` : '';
}
