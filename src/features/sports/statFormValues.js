import { parseScore } from '../../utils/numberParsing';
import { canAddToScore } from './statSchema';

const BLANK_STAT = {
  name: '',
  code: '',
  valueType: 'count',
  higherIsBetter: true,
  isScoring: false,
  ranksByBest: false,
};

/** Returns the form values of `stat`, or of a new stat without one. */
export function createStatValues({ notation, pointValue, ...stat } = BLANK_STAT) {
  return { ...stat, notation: notation ?? 'minutes', pointValueText: String(pointValue ?? '') };
}

/** Converts form values to a stat, clearing the fields that the form hides for its type. */
export function parseStatValues({ pointValueText, ...stat }) {
  return {
    ...stat,
    notation: stat.valueType === 'duration' ? stat.notation : null,
    ranksByBest: stat.valueType !== 'count' && stat.ranksByBest,
    pointValue: canAddToScore(stat) ? parseScore(pointValueText).value : null,
  };
}
