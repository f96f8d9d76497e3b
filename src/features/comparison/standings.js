import { median } from 'simple-statistics';
import {
  computePercentileScore,
  countOutcomes,
  MIN_PERCENTILE_VALUE_COUNT,
} from '../../statistics/percentileScore';
import { roundValue } from '../../utils/numberParsing';
import { findBestValue } from '../assessments/personalBests';

export const ScoreStatus = {
  /** Scored by percentile rank. */
  RANKED: 'ranked',
  /** Scored linearly, because the population has only 1 or 2 values. */
  FEW_VALUES: 'fewValues',
  /** The player has a value and the population has none. */
  NO_POPULATION: 'noPopulation',
  /** The player has no value. */
  NO_DATA: 'noData',
};

/** Returns the `median` and `best` of `values`, each null when there is no value. */
export function summarizeValues(values, type) {
  if (values.length === 0) {
    return { median: null, best: null };
  }
  return { median: roundValue(median(values)), best: findBestValue(values, type) };
}

/**
 * Returns where a player's latest `result` (`{value, date}` or undefined) stands among
 * `populationValues`. `score` and `rank` are null when either is missing. `rankedCount` includes
 * the player, so a non-member gets the rank that they would have.
 */
export function computeStanding(result, populationValues, { higherIsBetter, isMember }) {
  const unranked = { isMember, score: null, rank: null, rankedCount: null, isTied: false };
  if (!result) {
    return { ...unranked, status: ScoreStatus.NO_DATA, value: null, date: null };
  }
  const { value, date } = result;
  if (populationValues.length === 0) {
    return { ...unranked, status: ScoreStatus.NO_POPULATION, value, date };
  }

  const options = { higherIsBetter, isMember };
  const { betterCount, otherCount, tiedCount } = countOutcomes(value, populationValues, options);
  const hasFewValues = populationValues.length < MIN_PERCENTILE_VALUE_COUNT;
  return {
    status: hasFewValues ? ScoreStatus.FEW_VALUES : ScoreStatus.RANKED,
    value,
    date,
    isMember,
    score: computePercentileScore(value, populationValues, options),
    rank: betterCount + 1,
    rankedCount: otherCount + 1,
    isTied: tiedCount > 0,
  };
}
