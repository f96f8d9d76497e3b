import { formatCount } from '../../../utils/text';
import { formatGap } from '../dataQuality/describeGap';
import { GapType } from '../dataQuality/findDataGaps';
import { formatDifferenceInterval, formatEstimate, formatPoints } from '../intervalFormatting';
import { MIN_MEANINGFUL_GAME_COUNT, WARNING_TEXTS } from '../warnings';
import { formatAdjustedImpact } from './adjustedFormatting';

// A `row` comes from applyAdjustment, and an `adjustment` from selectAdjustedImpact.

export const REQUIREMENT_TEXT = `${MIN_MEANINGFUL_GAME_COUNT} games with a player and ${MIN_MEANINGFUL_GAME_COUNT} without`;

/** Only a standout is coloured as good or bad. */
export function getImpactColor({ isStandout, difference }) {
  if (!isStandout) {
    return 'text';
  }
  return difference.estimate > 0 ? 'success' : 'error';
}

/** Returns the `{text, icon, color}` of what a row claims, or null. */
export function getImpactVerdict(row) {
  if (row.isStandout) {
    return {
      text: 'Stands out, even allowing for opponents',
      icon: row.difference.estimate > 0 ? 'trending-up' : 'trending-down',
      color: getImpactColor(row),
    };
  }
  if (row.isConfounded) {
    return {
      text: `Opponents or teammates may explain the ${formatPoints(row.difference.estimate)}`,
      icon: 'alert-outline',
      color: 'warning',
    };
  }
  return null;
}

/** Returns the data gap of the games without attendance, which qualifies every row, or null. */
export function getAttendanceGap({ unattendedGameIds: gameIds }) {
  const type = GapType.NO_ATTENDANCE;
  return gameIds.length > 0 ? { key: type, type, gameIds } : null;
}

export function describeUnattendedGames(adjustment) {
  const gap = getAttendanceGap(adjustment);
  return gap === null ? null : formatGap(gap);
}

export function describeEarlierGames({ earlierGameCount }) {
  return earlierGameCount > 0
    ? `Of the games without, ${earlierGameCount} came before this player’s first appearance.`
    : null;
}

function describeRates(row) {
  const { name, gameCountWith, gameCountWithout, winRateWith, winRateWithout } = row;
  const withText = `The team’s win rate is ${formatEstimate(winRateWith)} in ${formatCount(gameCountWith, 'game')} with ${name}`;
  return gameCountWithout === 0
    ? `${withText}, who has not missed a game`
    : `${withText}, and ${formatEstimate(winRateWithout)} in ${formatCount(gameCountWithout, 'game')} without`;
}

function describeEvidence({ difference, isSignificant, isStandout, isConfounded }) {
  if (difference === null) {
    return `A comparison needs at least ${REQUIREMENT_TEXT}.`;
  }
  if (isStandout) {
    return 'That is unlikely to be chance, but it does not show what caused it.';
  }
  if (isConfounded) {
    return 'The gap in win rate may come from opponents or teammates.';
  }
  if (isSignificant) {
    return '';
  }
  return formatPoints(difference.estimate) === '0'
    ? 'So far the results are the same either way.'
    : 'That gap could be chance.';
}

/** Explains a row: one sentence with its plain and adjusted figures, and one on their strength. */
export function describeImpact(row, adjustment) {
  const adjustedClause = row.adjustedImpact
    ? `; allowing for opponents and teammates, the difference is ${formatAdjustedImpact(row.adjustedImpact, adjustment.scoreUnit)}`
    : '';
  return `${describeRates(row)}${adjustedClause}. ${describeEvidence(row)}`.trim();
}

/** Returns a row's text for a screen reader. */
export function buildImpactLabel(row, adjustment) {
  const { name, status, difference, warnings } = row;
  const differenceText =
    difference &&
    `Difference ${formatPoints(difference.estimate)} percentage points, ${formatDifferenceInterval(difference)}.`;
  return [
    status ? `${name}, ${status}.` : `${name}.`,
    describeImpact(row, adjustment),
    differenceText,
    ...warnings.map(warning => `${WARNING_TEXTS[warning]}.`),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Says what, if anything, the rows of a league support. */
export function summarizeImpact(rows, playedGameCount) {
  const standoutCount = rows.filter(row => row.isStandout).length;
  if (standoutCount > 0) {
    const verb = standoutCount === 1 ? 'stands' : 'stand';
    return `${formatCount(standoutCount, 'player')} ${verb} out. Any other difference could be chance, opponents or teammates.`;
  }
  if (rows.some(row => row.isConfounded)) {
    return 'Nobody stands out yet: these differences could be chance, opponents or teammates.';
  }
  if (rows.some(row => row.isSignificant)) {
    return 'Allowing for opponents and teammates…';
  }
  if (rows.some(row => row.difference !== null)) {
    return 'Nobody stands out yet: these differences could be chance.';
  }
  const missingGameCount = 2 * MIN_MEANINGFUL_GAME_COUNT - playedGameCount;
  return missingGameCount > 0
    ? `Too early to compare. It takes ${REQUIREMENT_TEXT}, so at least ${formatCount(missingGameCount, 'more game')}.`
    : `Too early to compare. It takes ${REQUIREMENT_TEXT}.`;
}
