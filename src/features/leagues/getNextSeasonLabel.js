/** Increments `digits` and keeps its width if it is an abbreviated year, so "99" gives "00". */
function incrementYear(digits) {
  return String(Number(digits) + 1)
    .padStart(digits.length, '0')
    .slice(-digits.length);
}

const YEAR_OR_RANGE_PATTERN = /\b(\d{4}|\d{2})(\s*[/–-]\s*)(\d{4}|\d{2})\b|\b(?:19|20)\d{2}\b/;
const SHORT_RANGE_PATTERN = /\b(\d{4})([/–-])(\d)\b/;
const NUMBERED_SEASON_PATTERN = /^((?:season|year) ?)(\d+)$/i;

/** Returns the range after "2026/7", or null if `season` has no range of that form. */
function incrementShortRange(season) {
  const [range, startYear, separator, endDigit] = SHORT_RANGE_PATTERN.exec(season) ?? [];
  const endYear = Number(startYear) + 1;
  if (!range || endYear % 10 !== Number(endDigit)) {
    return null;
  }
  // The end of a decade needs two digits: "2029/30".
  const endDigits = String(endYear + 1).slice(endDigit === '9' ? -2 : -1);
  return season.replace(range, `${endYear}${separator}${endDigits}`);
}

/** Suggests the label after `season`: "2027/28" for "2026/27". It is blank when unclear. */
export function getNextSeasonLabel(season) {
  if (YEAR_OR_RANGE_PATTERN.test(season)) {
    return (
      incrementShortRange(season) ??
      season.replace(YEAR_OR_RANGE_PATTERN, years => years.replace(/\d+/g, incrementYear))
    );
  }
  const match = NUMBERED_SEASON_PATTERN.exec(season);
  return match ? `${match[1]}${Number(match[2]) + 1}` : '';
}
