import { selectImpact } from '../../src/features/analysis/impact/impactRepository';
import { selectLeaderboards } from '../../src/features/analysis/leaderboards/leaderboardsRepository';
import { computeRecord } from '../../src/features/games/gameRecord';
import { selectGames } from '../../src/features/games/gamesRepository';
import { indexById } from '../../src/utils/collections';
import { indexByName } from './indexByName';

function describeInterval(interval) {
  return interval && { estimate: interval.estimate, lower: interval.lower, upper: interval.upper };
}

function describePlayer(impactRow, leaderboardPlayer) {
  return {
    gameCountWith: impactRow.gameCountWith,
    gameCountWithout: impactRow.gameCountWithout,
    winRateWith: describeInterval(impactRow.winRateWith),
    winRateWithout: describeInterval(impactRow.winRateWithout),
    difference: describeInterval(impactRow.difference),
    warnings: impactRow.warnings,
    isSignificant: impactRow.isSignificant,
    scoringLikelihood: describeInterval(leaderboardPlayer?.scoringLikelihood ?? null),
  };
}

function describeBoard({ rows }) {
  return indexByName(
    [...rows]
      .sort((left, right) => left.player.id - right.player.id)
      .map(({ player, total, recordedCount, average }) => [
        player.name,
        { total, recordedCount, perGameAverage: average },
      ]),
  );
}

/** Returns the league's analysis, keyed by name. Id order keeps a repeated name's suffix. */
export async function selectLeagueReport(services, leagueId) {
  const record = computeRecord(await selectGames(services, leagueId));
  const impact = await selectImpact(services, leagueId);
  const leaderboards = await selectLeaderboards(services, { leagueId });
  const playerById = indexById(leaderboards.players);
  return {
    record: { winCount: record.winCount, lossCount: record.lossCount, drawCount: record.drawCount },
    players: indexByName(
      [...impact]
        .sort((left, right) => left.playerId - right.playerId)
        .map(row => [row.name, describePlayer(row, playerById.get(row.playerId))]),
    ),
    leaderboards: indexByName(leaderboards.boards.map(board => [board.name, describeBoard(board)])),
  };
}
