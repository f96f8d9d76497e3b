import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { describeGap } from '../analysis/dataQuality/describeGap';

/** "Division 2 · 2026/27". A league whose name stands for the team’s gives only its season. */
export function describeSeason({ name, teamName, season }) {
  return joinDetails(teamName && teamName !== name && name, season);
}

/** Dates a card of `games`, given newest first. */
export function describeLatestGame([latestGame]) {
  return latestGame ? `Games up to ${formatDate(latestGame.date)}` : 'No games yet';
}

export function formatGapWarning(gap) {
  const { title, message } = describeGap(gap);
  return `${title}. ${message}`;
}
