import { parseScore } from '../../../../utils/numberParsing';
import { sumTerms, addDerivedValues } from '../../../sports/lineValues';
import { listScoreLimits } from '../../../sports/scoreChecks';
import { parseLine } from './parseLine';

const SCORE_NAMES = ['ourScore', 'theirScore'];

/** The member of `filledKeys` for blank scores that the log counted on from `scores`. */
function getScoresKey({ ourScore, theirScore }) {
  return `scores_${ourScore}_${theirScore}`;
}

function mapScores(getValue) {
  return Object.fromEntries(SCORE_NAMES.map(name => [name, getValue(name)]));
}

function sumAttendeeScores({ attendeeIds, cells }, name, league) {
  const { terms } = listScoreLimits(league).find(({ field }) => field === name);
  return attendeeIds
    .map(playerId => addDerivedValues(league, parseLine(cells, playerId, league)))
    .reduce((sum, line) => sum + (sumTerms(terms, line) ?? 0), 0);
}

/** Returns `{ourScore, theirScore}`. A blank score is what the attendees' stats account for. */
export function readScores(values, league) {
  return mapScores(
    name => parseScore(values[name]).value ?? sumAttendeeScores(values, name, league),
  );
}

/**
 * Adds the difference between two logs' totals to the scores of `values`, and updates the Set
 * `filledKeys`. Returns `{changes}` or `{invalidValue}`; see applyLog.
 */
export function changeScores(values, { previousTotals, totals }, filledKeys, league) {
  if (SCORE_NAMES.every(name => totals[name] === previousTotals[name])) {
    return { changes: {} };
  }
  const parsedScores = SCORE_NAMES.map(name => parseScore(values[name]));
  if (parsedScores.some(({ error }) => error)) {
    return { invalidValue: {} };
  }
  const previousScores = readScores(values, league);
  if (parsedScores.every(({ value }) => value === null)) {
    filledKeys.add(getScoresKey(previousScores));
  }
  const scores = mapScores(name =>
    Math.max(0, previousScores[name] + totals[name] - previousTotals[name]),
  );
  // Blank scores bring back a result that was chosen by hand.
  const isBlank = filledKeys.delete(getScoresKey(scores));
  return { changes: mapScores(name => (isBlank ? '' : String(scores[name]))) };
}
