import { getDefaultColumn } from '../../src/features/analysis/leaderboards/boardColumns';
import { selectLeaderboards } from '../../src/features/analysis/leaderboards/leaderboardsRepository';
import { rankRows } from '../../src/features/analysis/leaderboards/rankBoard';
import { UserFacingError } from '../../src/utils/UserFacingError';
import { indexByName } from './indexByName';

/** A template's stat key has the sport's key as a prefix: "cricket.runs". */
function getBoardName({ stat, rate }) {
  return rate ? rate.code : stat.key.split('.').at(-1);
}

/** Returns the default ranking of the board whose stat key or rate code is `boardName`. */
export async function selectBoardReport(services, leagueId, boardName) {
  const boards = (await selectLeaderboards(services, { leagueId }))?.boards ?? [];
  const board = boards.find(other => getBoardName(other) === boardName);
  if (!board) {
    throw new UserFacingError(`--board must be one of: ${boards.map(getBoardName).join(', ')}`);
  }
  const column = getDefaultColumn(board);
  return {
    ranking: indexByName(
      rankRows(board).map(row => [
        row.player.name,
        {
          rank: row.rank,
          value: column.getValue(row),
          isSmallSample: column.isSmallSample?.(row) ?? false,
        },
      ]),
    ),
  };
}
