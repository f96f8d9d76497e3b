import {
  computeBonferroniZScore,
  computeNewcombeInterval,
  computeWilsonInterval,
  excludesZero,
} from '../../../statistics/intervals';
import { buildWinSample } from '../../games/gameRecord';
import { formatPlayerStatus } from '../../players/playerStatus';
import { listSampleSizeWarnings, Warning } from '../warnings';

const MAX_CONFIDENT_INTERVAL_WIDTH = 0.5;
const RARELY_ABSENT_PERCENTAGE = 90;

function comparePlayer(player, leagueSample) {
  const sampleWith = buildWinSample(player);
  const sampleWithout = {
    successCount: leagueSample.successCount - sampleWith.successCount,
    trialCount: leagueSample.trialCount - sampleWith.trialCount,
  };
  const warnings = listSampleSizeWarnings(
    Math.min(sampleWith.trialCount, sampleWithout.trialCount),
  );
  const difference = warnings.includes(Warning.INSUFFICIENT_DATA)
    ? null
    : computeNewcombeInterval(sampleWith, sampleWithout);

  if (warnings.length === 0 && difference.upper - difference.lower > MAX_CONFIDENT_INTERVAL_WIDTH) {
    warnings.push(Warning.LOW_CONFIDENCE);
  }
  if (sampleWith.trialCount * 100 > leagueSample.trialCount * RARELY_ABSENT_PERCENTAGE) {
    warnings.push(Warning.RARELY_ABSENT);
  }
  return { player, sampleWith, sampleWithout, difference, warnings };
}

/** Orders rows by difference, highest first, followed by the rows whose difference is hidden. */
function compareByDifference(left, right) {
  if (left.difference === null || right.difference === null) {
    return Number(left.difference === null) - Number(right.difference === null);
  }
  return right.difference.estimate - left.difference.estimate;
}

/**
 * Compares the league's win rate with and without each player. `leagueRecord` and each of
 * `players` have `winCount`, `drawCount` and `gameCount`. Rows that tie keep their input order.
 */
export function computeImpact(leagueRecord, players) {
  const leagueSample = buildWinSample(leagueRecord);
  const comparisons = players.map(player => comparePlayer(player, leagueSample));
  const comparisonCount = comparisons.filter(({ difference }) => difference !== null).length;
  const adjustedZScore = computeBonferroniZScore(Math.max(comparisonCount, 1));

  return comparisons
    .map(({ player, sampleWith, sampleWithout, difference, warnings }) => ({
      playerId: player.id,
      name: player.displayName ?? player.name,
      status: formatPlayerStatus(player),
      gameCountWith: sampleWith.trialCount,
      gameCountWithout: sampleWithout.trialCount,
      winRateWith: computeWilsonInterval(sampleWith),
      winRateWithout: computeWilsonInterval(sampleWithout),
      difference,
      warnings,
      isSignificant:
        warnings.length === 0 &&
        excludesZero(computeNewcombeInterval(sampleWith, sampleWithout, adjustedZScore)),
    }))
    .sort(compareByDifference);
}
