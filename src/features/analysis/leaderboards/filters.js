import { compareText, isSameName, joinDetails, listDistinctNames } from '../../../utils/text';

/** An undefined `recentGameCount` means all games, and a null `position` any position. */
export const DEFAULT_FILTERS = { recentGameCount: undefined, isActiveOnly: false, position: null };

export function formatGameRange(recentGameCount) {
  return recentGameCount === undefined ? 'All games' : `Last ${recentGameCount} games`;
}

/** "Last 5 games · Active only · Defender" */
export function describeFilters({ recentGameCount, isActiveOnly, position }) {
  return joinDetails(formatGameRange(recentGameCount), isActiveOnly && 'Active only', position);
}

export function hasFilters({ recentGameCount, isActiveOnly, position }) {
  return recentGameCount !== undefined || isActiveOnly || position !== null;
}

/** Returns the distinct positions of `players`, ignoring case, in alphabetical order. */
export function listPositions(players) {
  return listDistinctNames(players.flatMap(player => player.positions)).sort(compareText);
}

function listMatchingPlayers(players, { isActiveOnly, position }) {
  const hasPosition = player => player.positions.some(other => isSameName(other, position));
  return players.filter(
    player => (player.active || !isActiveOnly) && (position === null || hasPosition(player)),
  );
}

/** Returns `leaderboards` with only the players, and their rows, that match `filters`. */
export function filterLeaderboards(leaderboards, filters) {
  const players = listMatchingPlayers(leaderboards.players, filters);
  const playerIds = new Set(players.map(player => player.id));
  const boards = leaderboards.boards.map(board => ({
    ...board,
    rows: board.rows.filter(row => playerIds.has(row.player.id)),
  }));
  return { ...leaderboards, players, boards };
}

/** Drops from `query` the data of an earlier argument, which would show under the new filter's name. */
export function keepCurrentData(query) {
  return { ...query, data: query.currentData };
}
