import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { formatGap } from '../analysis/dataQuality/describeGap';
import { listBoardGaps } from '../analysis/dataQuality/findDataGaps';
import { describeUntrackedGames } from '../analysis/leaderboards/describeBoard';

/** "Division 2 · 2026/27". A league whose name stands for the team’s gives only its season. */
export function describeSeason({ name, teamName, season }) {
  return joinDetails(teamName && teamName !== name && name, season);
}

/** Dates a card of `games`, given newest first. */
export function describeLatestGame([latestGame]) {
  return latestGame ? `Games up to ${formatDate(latestGame.date)}` : 'No games yet';
}

/** Returns the notes that qualify the figures of `board` over `games`. */
export function listBoardWarnings(board, gaps, games) {
  const gapTexts = listBoardGaps(gaps, board, games).map(formatGap);
  return [...gapTexts, describeUntrackedGames(board)].filter(Boolean);
}
