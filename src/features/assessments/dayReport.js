import { excludesZero } from '../../statistics/intervals';
import { computeMeanChange, computeNoiseThreshold } from '../../statistics/measurementError';
import { roundValue } from '../../utils/numberParsing';
import { isBetter } from './personalBests';

export const Verdict = { BETTER: 'better', WITHIN_NOISE: 'withinNoise', WORSE: 'worse' };

function getDirectionVerdict(change, type) {
  return isBetter(change, 0, type) ? Verdict.BETTER : Verdict.WORSE;
}

function judgeChange(change, noiseThreshold, type) {
  if (change === null || noiseThreshold === null) {
    return null;
  }
  return Math.abs(change) > noiseThreshold
    ? getDirectionVerdict(change, type)
    : Verdict.WITHIN_NOISE;
}

function judgeSquadChange(squadChange, type) {
  if (squadChange === null || type.isNeutral) {
    return null;
  }
  return excludesZero(squadChange)
    ? getDirectionVerdict(squadChange.estimate, type)
    : Verdict.WITHIN_NOISE;
}

/** Puts the greatest improvement first, and first results last. */
function sortByChange(rows, type) {
  const sign = type.isNeutral || type.higherIsBetter ? -1 : 1;
  return [
    ...rows
      .filter(row => row.change !== null)
      .sort((left, right) => sign * (left.change - right.change)),
    ...rows.filter(row => row.change === null),
  ];
}

/**
 * Returns `{squadChange, squadVerdict, noiseThreshold, rows}` for one type on one testing day. A
 * row is a player's day (see addDayValues) with its `change` and `verdict`. What the data cannot
 * support is null, and so are the verdicts and threshold of a neutral type.
 *
 * @param players Each has its `days` up to the testing day; other properties are copied to the row.
 */
export function computeDayReport(type, players) {
  const noiseThreshold = type.isNeutral
    ? null
    : computeNoiseThreshold(players.flatMap(({ days }) => days.map(day => day.attempts)));
  const rows = players.map(({ days, ...player }) => {
    const day = days.at(-1);
    const change = day.previousValue === null ? null : roundValue(day.value - day.previousValue);
    return { ...player, ...day, change, verdict: judgeChange(change, noiseThreshold, type) };
  });
  const squadChange = computeMeanChange(rows.flatMap(row => row.change ?? []));
  return {
    squadChange,
    squadVerdict: judgeSquadChange(squadChange, type),
    noiseThreshold,
    rows: sortByChange(rows, type),
  };
}
