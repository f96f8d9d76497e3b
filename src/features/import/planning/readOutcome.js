import { mergeOutcomes, orderScores, parseOutcomeCell } from '../reading/scoreCells';

const INVALID_SCORE_MESSAGE =
  'Enter both scores as text, like 3-1, or change how this column is matched';

function readOutcomeCell(row, reader, field, error) {
  return reader.readField(row, field, text => {
    const value = parseOutcomeCell(text);
    return value ? { value } : { error };
  });
}

/**
 * Returns a row's `{result, ourScore, theirScore}` as the game editor's texts, or undefined after
 * reporting a problem. A column for each score takes precedence over a pair such as "3-1".
 * Without `scoreOrder`, the sport has no such pairs, and they are ignored.
 */
export function readOutcome(row, reader, scoreOrder) {
  const scoreCell = readOutcomeCell(row, reader, 'score', INVALID_SCORE_MESSAGE);
  const resultCell = readOutcomeCell(row, reader, 'result', 'Enter W, L or D');
  if (!scoreCell || !resultCell) {
    return undefined;
  }
  const { result, pair } = mergeOutcomes(scoreCell, resultCell);
  if (scoreCell.result !== '' && scoreCell.result !== result) {
    reader.reportField(row, 'result', 'The score’s column has another result');
    return undefined;
  }
  const ourScore = reader.getNumberText(row, 'ourScore');
  const theirScore = reader.getNumberText(row, 'theirScore');
  if (!scoreOrder || pair === null || ourScore !== '' || theirScore !== '') {
    return { result, ourScore, theirScore };
  }
  const scores = orderScores({ result, pair }, scoreOrder);
  if (scores === null) {
    const field = scoreCell.pair ? 'score' : 'result';
    reader.reportField(row, field, 'Add W or L, to show which score is ours');
    return undefined;
  }
  return { result, ourScore: String(scores[0]), theirScore: String(scores[1]) };
}
