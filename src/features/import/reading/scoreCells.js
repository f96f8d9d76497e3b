export const OURS_FIRST = 'oursFirst';
export const THEIRS_FIRST = 'theirsFirst';
/** The order varies, as with the home team or the winner first, and each row's result decides. */
export const BY_RESULT = 'byResult';

const RESULT_PATTERNS = {
  W: /^(w|win|won)$/i,
  L: /^(l|loss|lost|lose)$/i,
  D: /^(d|draw|drawn|drew|t|tie|tied)$/i,
};

const MAX_CELL_LENGTH = 40;
const SCORE_PAIR_PATTERN = /(\d+) ?[-–—:] ?(\d+)/;
// Brackets and commas, and the marks for overtime and extra time.
const DECORATION_PATTERN = /[(),]|\b\d?(ot|aet)\b/gi;

/**
 * Reads a Score or Result cell such as "Win", "3-1" or "W 70-68 (OT)". Returns `{result, pair}`,
 * where `result` is blank and `pair` is null if absent, or null when `text` holds anything else.
 */
export function parseOutcomeCell(text) {
  if (text.length > MAX_CELL_LENGTH) {
    return null;
  }
  const pair = SCORE_PAIR_PATTERN.exec(text)?.slice(1).map(Number) ?? null;
  const word = text.replace(SCORE_PAIR_PATTERN, ' ').replace(DECORATION_PATTERN, '').trim();
  const result = Object.keys(RESULT_PATTERNS).find(key => RESULT_PATTERNS[key].test(word));
  return result || word === '' ? { result: result ?? '', pair } : null;
}

/** Combines the parsed Score and Result cells of one row. */
export function mergeOutcomes(scoreCell, resultCell) {
  return { result: resultCell.result || scoreCell.result, pair: scoreCell.pair ?? resultCell.pair };
}

function isUneven(pair) {
  return pair !== null && pair[0] !== pair[1];
}

/** Returns the order that a win or loss proves for its uneven `pair`, or null. */
function inferOrder({ result, pair: [first, second] }) {
  if (result !== 'W' && result !== 'L') {
    return null;
  }
  const firstResult = first > second ? 'W' : 'L';
  return result === firstResult ? OURS_FIRST : THEIRS_FIRST;
}

/**
 * Decides whose score comes first from the `outcomes` of all rows. Returns `{value, example}`:
 * `value` is null unless every uneven pair proves the same order, and `example` is then a pair.
 */
export function detectScoreOrder(outcomes) {
  const unevenOutcomes = outcomes.filter(({ pair }) => isUneven(pair));
  const [order = OURS_FIRST, ...otherOrders] = new Set(unevenOutcomes.map(inferOrder));
  if (order !== null && otherOrders.length === 0) {
    return { value: order, example: null };
  }
  const { pair } = unevenOutcomes.find(outcome => inferOrder(outcome) !== OURS_FIRST);
  return { value: null, example: pair };
}

/** Returns `[ourScore, theirScore]`, or null when BY_RESULT meets a row without a win or loss. */
export function orderScores({ result, pair }, scoreOrder) {
  if (!isUneven(pair)) {
    return pair;
  }
  const order = scoreOrder === BY_RESULT ? inferOrder({ result, pair }) : scoreOrder;
  return { [OURS_FIRST]: pair, [THEIRS_FIRST]: pair.toReversed() }[order] ?? null;
}
