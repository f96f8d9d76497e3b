export const GapType = {
  NO_ATTENDANCE: 'noAttendance',
  NO_STATS: 'noStats',
  LATE_STAT: 'lateStat',
};

// A rare event, such as a red card, is also blank in the first games. A stat counts as started late
// only when it has been recorded regularly since its first value.
const MINIMUM_GAME_COUNT_PER_SIDE = 2;
const MINIMUM_RECORDED_SHARE = 0.75;

function listIds(games) {
  return games.map(game => game.id);
}

function findLateStatGap(gamesWithStats, stat) {
  const isRecorded = game => game.recordedStatIds.includes(stat.id);
  const startIndex = gamesWithStats.findIndex(isRecorded);
  if (startIndex < MINIMUM_GAME_COUNT_PER_SIDE) {
    return [];
  }
  const laterGames = gamesWithStats.slice(startIndex);
  const recordedCount = laterGames.filter(isRecorded).length;
  if (
    recordedCount < MINIMUM_GAME_COUNT_PER_SIDE ||
    recordedCount < laterGames.length * MINIMUM_RECORDED_SHARE
  ) {
    return [];
  }
  return {
    key: stat.key,
    type: GapType.LATE_STAT,
    statName: stat.name,
    startDate: laterGames[0].date,
    gameIds: listIds(gamesWithStats.slice(0, startIndex)),
  };
}

/**
 * Returns a `{key, type, gameIds}` for each kind of missing data in `games`, given oldest first.
 * A late stat also has `statName` and `startDate`, and its key is the stat's. Only a count can be
 * late, because a blank does not lower the average of a measurement or duration.
 */
export function findDataGaps(games, enabledStats) {
  const gamesWithStats = games.filter(game => game.recordedStatIds.length > 0);
  const gamesWithoutAttendance = games.filter(game => !game.hasAttendance);
  const gamesWithoutStats = games.filter(
    game => enabledStats.length > 0 && game.hasAttendance && game.recordedStatIds.length === 0,
  );
  const createGap = (type, gapGames) => ({ key: type, type, gameIds: listIds(gapGames) });

  return [
    createGap(GapType.NO_ATTENDANCE, gamesWithoutAttendance),
    createGap(GapType.NO_STATS, gamesWithoutStats),
    ...enabledStats
      .filter(stat => stat.valueType === 'count')
      .flatMap(stat => findLateStatGap(gamesWithStats, stat)),
  ].filter(gap => gap.gameIds.length > 0);
}

/** Returns those of `gaps` that lower the averages of `board` over `games`. */
export function listBoardGaps(gaps, board, games) {
  if (board.stat?.valueType !== 'count') {
    return [];
  }
  const gameIds = new Set(listIds(games));
  return gaps.filter(
    gap =>
      (gap.type === GapType.NO_STATS || gap.key === board.key) &&
      gap.gameIds.some(gameId => gameIds.has(gameId)),
  );
}
