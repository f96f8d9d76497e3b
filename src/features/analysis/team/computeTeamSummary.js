import { computeWilsonInterval } from '../../../statistics/intervals';
import { collapseWhitespace, compareText, groupByName } from '../../../utils/text';
import { buildWinSample, computeRecord } from '../../games/gameRecord';
import { listSampleSizeWarnings } from '../warnings';

function summarizeRecord(games) {
  const record = computeRecord(games);
  return {
    record,
    winRate: computeWilsonInterval(buildWinSample(record)),
    warnings: listSampleSizeWarnings(record.gameCount),
  };
}

/** Groups `games` by a text field, ignoring case and spacing. The latest spelling is displayed. */
function summarizeByField(games, fieldName) {
  const namedGames = games.filter(game => game[fieldName] !== '');
  return [...groupByName(namedGames, game => game[fieldName])]
    .map(([key, groupGames]) => ({
      key,
      name: collapseWhitespace(groupGames[0][fieldName]),
      games: groupGames,
      ...summarizeRecord(groupGames),
    }))
    .sort(
      (left, right) => right.games.length - left.games.length || compareText(left.name, right.name),
    );
}

function measureLongestStreak(games, isIncluded) {
  let length = 0;
  let longestLength = 0;
  for (const game of games) {
    length = isIncluded(game) ? length + 1 : 0;
    longestLength = Math.max(longestLength, length);
  }
  return longestLength;
}

function computeStreaks(games) {
  const { result } = games[0];
  const endIndex = games.findIndex(game => game.result !== result);
  return {
    current: { result, length: endIndex === -1 ? games.length : endIndex },
    longestWinning: measureLongestStreak(games, game => game.result === 'W'),
    longestUnbeaten: measureLongestStreak(games, game => game.result !== 'L'),
    longestLosing: measureLongestStreak(games, game => game.result === 'L'),
  };
}

function summarizeScores(games) {
  const scoredGames = games.filter(game => game.ourScore !== null && !game.isForfeit).reverse();
  if (scoredGames.length === 0) {
    return null;
  }
  const totalFor = scoredGames.reduce((total, game) => total + game.ourScore, 0);
  const totalAgainst = scoredGames.reduce((total, game) => total + game.theirScore, 0);
  return {
    games: scoredGames,
    totalFor,
    totalAgainst,
    averageFor: totalFor / scoredGames.length,
    averageAgainst: totalAgainst / scoredGames.length,
  };
}

/**
 * Summarizes one or more `games`, given newest first. `scores` covers the games that were played and
 * have a score, oldest first, and is null without any.
 */
export function computeTeamSummary(games) {
  return {
    ...summarizeRecord(games),
    streaks: computeStreaks(games),
    scores: summarizeScores(games),
    opponents: summarizeByField(games, 'opponent'),
    venues: summarizeByField(games, 'venue'),
  };
}
