import { computeWilsonInterval } from '../../../statistics/intervals';
import { roundValue } from '../../../utils/numberParsing';
import { BoardKind, getStatBoardKind, listDifferenceStats } from './boardKinds';

export const MIN_AVERAGE_GAME_COUNT = 3;
export const MIN_ATTEMPT_COUNT = 10;
// A workload is small when the highest one is more than this many times as large.
export const MAX_WORKLOAD_RATIO = 5;

const NO_TOTALS = { total: null, recordedCount: 0 };

/** Returns the ratios whose sum is `rate`: the addends of OPS, and otherwise the rate itself. */
export function listRatios(rate) {
  return rate.addends.length > 0 ? rate.addends : [rate];
}

/** Returns the role with `roleKey`, or null, and for each player the games and workload in it. */
function summarizeRole({ league, players, aggregates }, roleKey) {
  const role = league.roles.find(({ key }) => key === roleKey) ?? null;
  const gameCounts = aggregates.gameCountsByRoleKey.get(roleKey);
  const workloadTotals = aggregates.totalsByStatId.get(role?.workloadStatId);
  const getWorkload = player => workloadTotals?.get(player.id)?.total ?? 0;
  const maxWorkload = Math.max(...players.map(getWorkload));
  return {
    role,
    getGameCount: player => gameCounts?.get(player.id) ?? null,
    hasSmallWorkload: player => getWorkload(player) * MAX_WORKLOAD_RATIO < maxWorkload,
  };
}

function getSampleSize(kind, { player, roleCountAggregate, recordedCount }) {
  if (kind === BoardKind.COUNT) {
    return player.gameCount;
  }
  return kind === BoardKind.ROLE_COUNT
    ? roleCountAggregate.gameCounts.get(player.id)
    : recordedCount;
}

/**
 * A row's `sampleSize` is the number of games that its average covers. `isBlank` is true when it has
 * nothing to show; a blank count is still ranked.
 */
function buildStatBoard(stat, { players, aggregates }, totalsByPlayerId, roleSummary) {
  const kind = getStatBoardKind(stat);
  const roleCountAggregate = aggregates.aggregatesByRoleCountKey.get(stat.key);
  const rows = players.map(player => {
    const totals = totalsByPlayerId.get(player.id) ?? NO_TOTALS;
    const { recordedCount } = totals;
    const roleGameCount = roleSummary.getGameCount(player);
    const sampleSize = getSampleSize(kind, { player, roleCountAggregate, recordedCount });
    const total = recordedCount === 0 ? null : roundValue(totals.total);
    const hasSmallWorkload = kind === BoardKind.ROLE_COUNT && roleSummary.hasSmallWorkload(player);
    return {
      player,
      total,
      best: totals.best ?? null,
      average: total === null ? null : total / sampleSize,
      recordedCount,
      roleGameCount,
      sampleSize,
      isRankable: sampleSize > 0,
      isBlank: kind === BoardKind.ROLE_COUNT ? sampleSize === 0 : recordedCount === 0,
      isSmallSample: sampleSize > 0 && (sampleSize < MIN_AVERAGE_GAME_COUNT || hasSmallWorkload),
    };
  });
  const { key, name, higherIsBetter } = stat;
  return {
    key,
    name,
    kind,
    higherIsBetter,
    stat,
    rate: null,
    role: roleSummary.role,
    untrackedGames: roleCountAggregate?.untrackedGames ?? null,
    rows,
  };
}

function computeRatio(rate, totals) {
  const numerator = roundValue(totals.numerator);
  const denominator = roundValue(totals.denominator);
  // Games saved before their constraints existed can have more successes than attempts.
  const isImpossible = rate.isProportion && numerator > denominator;
  const hasValue = denominator > 0 && !isImpossible && totals.unknownStatName === null;
  return {
    ...totals,
    numerator,
    denominator,
    value: hasValue ? (rate.multiplier * numerator) / denominator : null,
  };
}

/** Returns the first of `ratios` that has no value, or else the first with the sum of all values. */
function sumRatios(ratios) {
  return (
    ratios.find(ratio => ratio.value === null) ?? {
      ...ratios[0],
      value: ratios.reduce((sum, ratio) => sum + ratio.value, 0),
    }
  );
}

function buildRateRow(rate, player, ratio, roleSummary) {
  const { numerator, denominator, recordedCount, unknownStatName, value } = ratio;
  const hasOnlyZeros = numerator === 0 && denominator === 0;
  const hasSmallVolume = rate.isProportion
    ? denominator < MIN_ATTEMPT_COUNT
    : roleSummary.hasSmallWorkload(player);
  return {
    player,
    numerator: recordedCount === 0 ? null : numerator,
    denominator: recordedCount === 0 ? null : denominator,
    value,
    unknownStatName,
    interval:
      rate.isProportion && value !== null
        ? computeWilsonInterval({ successCount: numerator, trialCount: denominator })
        : null,
    recordedCount,
    roleGameCount: roleSummary.getGameCount(player),
    sampleSize: recordedCount,
    isRankable: value !== null,
    isBlank: recordedCount === 0 || (hasOnlyZeros && !rate.zeroDenominatorLabel),
    isSmallSample: value !== null && (recordedCount < MIN_AVERAGE_GAME_COUNT || hasSmallVolume),
  };
}

function findOnlyStat(league, terms) {
  return terms.length === 1 ? league.stats.find(stat => stat.id === terms[0].statId) : null;
}

/** `numeratorStat` and `denominatorStat` are null for a sum of several stats. */
function buildRateBoard(rate, { league, players, aggregates }, roleSummary) {
  const { untrackedGames, ratioTotals } = aggregates.aggregatesByRateKey.get(rate.key);
  const rows = players.map(player => {
    const ratios = listRatios(rate).map((ratio, index) =>
      computeRatio(ratio, ratioTotals[index].get(player.id)),
    );
    return buildRateRow(rate, player, sumRatios(ratios), roleSummary);
  });
  const { key, name, higherIsBetter } = rate;
  return {
    key,
    name,
    kind: BoardKind.RATE,
    higherIsBetter,
    stat: null,
    rate,
    numeratorStat: findOnlyStat(league, rate.numeratorTerms),
    denominatorStat: findOnlyStat(league, rate.denominatorTerms),
    role: roleSummary.role,
    untrackedGames,
    rows,
  };
}

function addScoringLikelihood(player, scoringGameCounts) {
  const scoringGameCount = scoringGameCounts?.get(player.id) ?? null;
  return {
    ...player,
    scoringGameCount,
    scoringLikelihood:
      scoringGameCounts &&
      computeWilsonInterval({ successCount: scoringGameCount, trialCount: player.gameCount }),
  };
}

/**
 * Returns `{players, boards}` as plain data. Each enabled stat, difference and rate has a board with
 * one unranked row per player, in name order. A player's `scoringLikelihood`, and a board's
 * `scoringLabel`, are null in a league with no scoring stat. A board's `untrackedGames` are those
 * that it leaves out, as selectUntrackedGames returns them.
 */
export function buildLeaderboards(league, scopePlayers, aggregates) {
  const { totalsByStatId, totalsByDifferenceKey, scoringGameCounts } = aggregates;
  const players = scopePlayers.map(player => addScoringLikelihood(player, scoringGameCounts));
  const context = { league, players, aggregates };
  const scoringLabel = scoringGameCounts && league.scoringLabel;
  const buildBoard = (stat, totals) => ({
    ...buildStatBoard(stat, context, totals, summarizeRole(context, stat.roleKey)),
    scoringLabel,
  });
  const boards = [
    ...league.enabledStats.map(stat => buildBoard(stat, totalsByStatId.get(stat.id))),
    ...listDifferenceStats(league).map(stat =>
      buildBoard(stat, totalsByDifferenceKey.get(stat.key)),
    ),
    ...league.rates.map(rate =>
      buildRateBoard(rate, context, summarizeRole(context, rate.roleKey)),
    ),
  ];
  return { players, boards };
}
