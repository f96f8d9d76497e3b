import { BoardKind, listBoardStatIds } from '../leaderboards/boardKinds';
import { addInputStatIds } from '../lineSql';

// A gap is `{key, type, gameIds, statIds}`, and the fields that describeGap needs for its type.

export const GapType = {
  NO_ATTENDANCE: 'noAttendance',
  NO_STATS: 'noStats',
  LATE_STAT: 'lateStat',
  STOPPED_STAT: 'stoppedStat',
  UNMEASURED: 'unmeasured',
  UNKNOWN_SUM: 'unknownSum',
  BLANK_WHOLE: 'blankWhole',
  BROKEN_CONSTRAINT: 'brokenConstraint',
};

// An occasional event, such as a home run, also leaves some games blank in a row. A run of blank
// games is reported only if the stat is in most other games, and chance rarely explains the run.
const MIN_BLANK_RUN_LENGTH = 2;
const MIN_RECORDED_SHARE = 0.75;
const MAX_CHANCE_PROBABILITY = 0.005;

function listIds(items) {
  return items.map(item => item.id);
}

/** The probability that `recordedCount` random games of `gameCount` miss the first `runLength`. */
function computeRunProbability(gameCount, recordedCount, runLength) {
  let probability = 1;
  for (let index = 0; index < runLength; index += 1) {
    probability *= (gameCount - recordedCount - index) / (gameCount - index);
  }
  return probability;
}

/** Returns the gap of `type` for the blank games at the start of `games`, or none. */
function findBlankRunGap(type, games, stat, league) {
  const statIds = addInputStatIds(league, [stat.id]);
  const isRecorded = game => statIds.some(statId => game.recordedStatIds.includes(statId));
  const runLength = games.findIndex(isRecorded);
  if (runLength < MIN_BLANK_RUN_LENGTH) {
    return [];
  }
  const recordedCount = games.filter(isRecorded).length;
  if (
    recordedCount < (games.length - runLength) * MIN_RECORDED_SHARE ||
    computeRunProbability(games.length, recordedCount, runLength) > MAX_CHANCE_PROBABILITY
  ) {
    return [];
  }
  return {
    key: `${type}.${stat.key}`,
    type,
    statIds: [stat.id],
    statName: stat.name,
    boundaryDate: games[runLength].date,
    gameIds: listIds(games.slice(0, runLength)),
  };
}

/**
 * Returns the gaps that affect whole `games`, given oldest first. Only a count can start late or
 * stop, because a blank does not lower the average of a measurement or duration.
 */
export function findGameGaps(games, league) {
  const { enabledStats } = league;
  const gamesWithStats = games.filter(game => game.recordedStatIds.length > 0);
  const gamesWithoutAttendance = games.filter(game => !game.hasAttendance);
  const gamesWithoutStats = games.filter(
    game => enabledStats.length > 0 && game.hasAttendance && game.recordedStatIds.length === 0,
  );
  const countStats = enabledStats.filter(stat => stat.valueType === 'count' && !stat.ranksByBest);
  const createGap = (type, gapGames) => ({
    key: type,
    type,
    statIds: [],
    gameIds: listIds(gapGames),
  });

  return [
    createGap(GapType.NO_ATTENDANCE, gamesWithoutAttendance),
    { ...createGap(GapType.NO_STATS, gamesWithoutStats), hasCounts: countStats.length > 0 },
    ...countStats.flatMap(stat => [
      findBlankRunGap(GapType.LATE_STAT, gamesWithStats, stat, league),
      findBlankRunGap(GapType.STOPPED_STAT, gamesWithStats.toReversed(), stat, league),
    ]),
  ].flat();
}

/**
 * Returns the stats of which every attendee should have one: the measurement that a league lists
 * first (strokes), or else any of its stats if it has events that rank by best (swims, throws).
 */
export function listRequiredStats(enabledStats) {
  const [firstStat] = enabledStats;
  if (firstStat && firstStat.valueType !== 'count' && !firstStat.ranksByBest) {
    return [firstStat];
  }
  return enabledStats.some(stat => stat.ranksByBest && stat.valueType !== 'count')
    ? enabledStats
    : [];
}

/** Returns the gap for `blankLines`, which lack all of `stats`, in the `games` that have stats. */
export function findUnmeasuredGap({ stats, blankLines, roster, games }) {
  const gameIds = new Set(listIds(games.filter(game => game.recordedStatIds.length > 0)));
  const lines = blankLines.filter(line => gameIds.has(line.gameId));
  const playerIds = new Set(lines.map(line => line.playerId));
  return {
    key: GapType.UNMEASURED,
    type: GapType.UNMEASURED,
    statIds: listIds(stats.filter(stat => stat.valueType !== 'count')),
    statName: stats.length === 1 ? stats[0].name : null,
    playerNames: roster.filter(({ id }) => playerIds.has(id)).map(player => player.displayName),
    gameIds: [...new Set(lines.map(line => line.gameId))],
  };
}

/** Returns those of `gaps` that affect `board` over `games`. */
export function listBoardGaps(gaps, board, games) {
  const statIds = listBoardStatIds(board);
  const untrackedGameIds = board.untrackedGames?.gameIds ?? [];
  const gameIds = new Set(listIds(games).filter(id => !untrackedGameIds.includes(id)));
  const concernsBoard = gap =>
    gap.type === GapType.NO_STATS
      ? board.kind === BoardKind.COUNT
      : gap.statIds.some(statId => statIds.includes(statId));
  return gaps.filter(gap => concernsBoard(gap) && gap.gameIds.some(id => gameIds.has(id)));
}
