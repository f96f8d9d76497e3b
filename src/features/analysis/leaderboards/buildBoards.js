import { computeWilsonInterval } from '../../../statistics/intervals';
import { roundValue } from '../../../utils/numberParsing';

export const MINIMUM_AVERAGE_GAME_COUNT = 3;
export const MINIMUM_ATTEMPT_COUNT = 10;

function indexByPlayerId(rows) {
  return new Map(rows.map(row => [row.playerId, row]));
}

/** Adds `scoringLikelihood` to each player. It is null when `scorelessGameCounts` is null. */
export function withScoringLikelihood(players, scorelessGameCounts) {
  const countsByPlayerId = indexByPlayerId(scorelessGameCounts ?? []);
  return players.map(player => ({
    ...player,
    scoringLikelihood:
      scorelessGameCounts &&
      computeWilsonInterval({
        successCount: player.gameCount - (countsByPlayerId.get(player.id)?.gameCount ?? 0),
        trialCount: player.gameCount,
      }),
  }));
}

/**
 * Builds a stat's board from `totals`, which has `{playerId, total, recordedCount}` for each player
 * with a value. A count is averaged over the games attended. A measurement or duration is averaged
 * over the games recorded, because its blank cannot mean zero.
 */
export function buildStatBoard(stat, players, totals) {
  const totalsByPlayerId = indexByPlayerId(totals);
  const rows = players.map(player => {
    const { total, recordedCount = 0 } = totalsByPlayerId.get(player.id) ?? {};
    const sampleSize = stat.valueType === 'count' ? player.gameCount : recordedCount;
    const roundedTotal = recordedCount === 0 ? null : roundValue(total);
    return {
      player,
      total: roundedTotal,
      recordedCount,
      average: recordedCount === 0 ? null : roundedTotal / sampleSize,
      isSmallSample: sampleSize > 0 && sampleSize < MINIMUM_AVERAGE_GAME_COUNT,
    };
  });
  const { key, name, higherIsBetter } = stat;
  return { key, name, higherIsBetter, stat, rate: null, rows };
}

function buildRateRow(rate, player, { numerator, denominator, recordedCount }) {
  const hasValue = denominator > 0;
  // Successes can exceed attempts in games that were saved while an input stat was disabled.
  const hasInterval = rate.isProportion && numerator <= denominator;
  const hasFewAttempts = rate.isProportion && denominator < MINIMUM_ATTEMPT_COUNT;
  return {
    player,
    numerator: recordedCount === 0 ? null : numerator,
    denominator: recordedCount === 0 ? null : denominator,
    recordedCount,
    value: hasValue ? (rate.multiplier * numerator) / denominator : null,
    interval: hasInterval
      ? computeWilsonInterval({ successCount: numerator, trialCount: denominator })
      : null,
    isSmallSample: hasValue && (recordedCount < MINIMUM_AVERAGE_GAME_COUNT || hasFewAttempts),
  };
}

/**
 * Builds a rate's board from the totals in `statBoards`, less the `exclusions`, which are each
 * player's games without a qualifying value. Such a game has no denominator value to subtract.
 */
export function buildRateBoard(rate, players, statBoards, exclusions) {
  const exclusionsByPlayerId = indexByPlayerId(exclusions);
  const sumTotals = (statIds, playerIndex) =>
    statBoards
      .filter(board => statIds.includes(board.stat.id))
      .reduce((sum, board) => sum + (board.rows[playerIndex].total ?? 0), 0);

  const rows = players.map((player, index) => {
    const excluded = exclusionsByPlayerId.get(player.id) ?? { gameCount: 0, numerator: 0 };
    return buildRateRow(rate, player, {
      numerator: roundValue(
        sumTotals(rate.numeratorStatIds, index) - roundValue(excluded.numerator),
      ),
      denominator: roundValue(sumTotals(rate.denominatorStatIds, index)),
      recordedCount: player.gameCount - excluded.gameCount,
    });
  });
  const { key, name, higherIsBetter } = rate;
  return { key, name, higherIsBetter, stat: null, rate, rows };
}
