import { formatCount, joinDetails } from '../../utils/text';
import { formatTiedNames } from '../analysis/leaderboards/boardFormatting';
import { isFaultCount } from '../analysis/leaderboards/boardKinds';
import { listLeaderSummaries } from '../analysis/leaderboards/leaders';
import { hasValues } from '../analysis/leaderboards/rankBoard';
import { summarizePlayerRecords, summarizeTeamRecords } from '../analysis/records/describeRecords';
import { computeTeamSummary } from '../analysis/team/computeTeamSummary';
import { listCreditStats, pickKeyStats } from '../sports/keyStats';
import { listBoardWarnings } from './cardTexts';

const MAX_KEY_STAT_COUNT = 4;
const MAX_NAMED_PLAYER_COUNT = 3;
const MIN_STREAK_LENGTH = 2;

export const AwardGroup = { LEADERS: 'Leaders', RECORDS: 'Best in one game', TEAM: 'The team' };

function listWinnerNames(players) {
  return players.length > MAX_NAMED_PLAYER_COUNT
    ? [formatTiedNames(players)]
    : players.map(player => player.displayName);
}

function listLeaderAwards({ leaderboards, games, gaps }, keyStatKeys) {
  const boards = leaderboards.boards.filter(board => !(board.stat && isFaultCount(board.stat)));
  return listLeaderSummaries(boards).map(({ key, name, valueText, players, detail }) => ({
    key: `leader:${key}`,
    group: AwardGroup.LEADERS,
    name,
    valueText,
    winnerNames: listWinnerNames(players),
    detail,
    warnings: listBoardWarnings(
      boards.find(board => board.key === key),
      gaps,
      games,
    ),
    isRecommended: keyStatKeys.includes(key),
  }));
}

function listRecordAwards({ league, leaderboards, games, records }, keyStats) {
  // The leader of a stat that ranks by best already holds its record.
  const gameRecords = records.filter(({ stats }) => !stats[0].ranksByBest);
  // A figure, such as best bowling, is recommended in place of its first stat.
  const recommendedKeys = keyStats.map(
    stat => (league.figures.find(({ statIds }) => statIds[0] === stat.id) ?? stat).key,
  );
  return summarizePlayerRecords(gameRecords, leaderboards.players, games).map(
    ({ key, name, valueText, holders, detail }) => {
      const players = [...new Set(holders.map(holder => holder.player))];
      return {
        key: `record:${key}`,
        group: AwardGroup.RECORDS,
        name,
        valueText,
        winnerNames: listWinnerNames(players),
        detail,
        warnings: [],
        isRecommended: recommendedKeys.includes(key) && players.length <= MAX_NAMED_PLAYER_COUNT,
      };
    },
  );
}

function listTeamAwards(games) {
  const { longestWinning } = computeTeamSummary(games).streaks;
  const streakAward = {
    key: 'winningStreak',
    name: 'Longest winning run',
    valueText: formatCount(longestWinning, 'game'),
  };
  return [
    ...summarizeTeamRecords(games.filter(game => game.result === 'W')),
    ...(longestWinning >= MIN_STREAK_LENGTH ? [streakAward] : []),
  ].map(({ key, name, valueText, detail }) => ({
    key,
    group: AwardGroup.TEAM,
    name,
    valueText,
    winnerNames: [],
    detail,
    warnings: [],
    isRecommended: true,
  }));
}

/**
 * Returns the awards of a season with one or more `games`, each `{key, group, name, valueText,
 * winnerNames, detail, warnings, isRecommended}`.
 *
 * @param season `{league, leaderboards, games, gaps, records}`, as their repositories return them.
 */
export function listAwards(season) {
  const recordedKeys = season.leaderboards.boards.filter(hasValues).map(board => board.key);
  const keyStats = pickKeyStats(
    listCreditStats(season.league).filter(stat => recordedKeys.includes(stat.key)),
    MAX_KEY_STAT_COUNT,
  );
  return [
    ...listLeaderAwards(
      season,
      keyStats.map(stat => stat.key),
    ),
    ...listRecordAwards(season, keyStats),
    ...listTeamAwards(season.games),
  ];
}

/** "Maya Okafor · 21" */
export function describeAward({ winnerNames, valueText }) {
  return joinDetails(winnerNames.join(', '), valueText);
}
