import { formatNumber, formatOrdinal } from '../../utils/numberFormatting';
import { formatResult } from '../assessments/formatResult';
import { ScoreStatus } from './standings';

export const STATUS_LABELS = {
  [ScoreStatus.FEW_VALUES]: 'Too few results to compare',
  [ScoreStatus.NO_POPULATION]: 'No one to compare with',
  [ScoreStatus.NO_DATA]: 'No data',
};

export const RADAR_SCALE_TEXT = '10 is the best in this group, and the dashed ring is the middle.';

/** Returns "7.5", or a dash without a score. */
export function formatRadarScore({ score }) {
  return formatNumber(score, 1);
}

/** Returns "2nd of 7". `standing` must have a rank. */
function formatRank({ rank, rankedCount }) {
  return `${formatOrdinal(rank)} of ${rankedCount}`;
}

/** Returns "2nd of 7", "Tied 2nd of 7" or "Would be 2nd of 8", or why there is no rank. */
export function describeRank(standing) {
  if (standing.rank === null) {
    return STATUS_LABELS[standing.status];
  }
  if (!standing.isMember) {
    return `Would be ${formatRank(standing)}`;
  }
  return standing.isTied ? `Tied ${formatRank(standing)}` : formatRank(standing);
}

/** Returns the text equivalent of a point on the radar: "7.5 out of 10". */
export function describeScore(standing) {
  const scoreText = standing.score === null ? null : `${formatRadarScore(standing)} out of 10`;
  return [scoreText, STATUS_LABELS[standing.status]].filter(Boolean).join('. ');
}

/** Returns "3.04 s, 2nd of 7", or "No data". */
export function describeResult(standing, { type, decimalCount }) {
  return standing.value === null
    ? STATUS_LABELS[standing.status]
    : `${formatResult(standing.value, type, decimalCount)}, ${describeRank(standing)}`;
}
