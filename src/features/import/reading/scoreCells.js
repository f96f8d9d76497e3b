import { convertFullWidthText } from './numberCells';

export const OURS_FIRST = 'oursFirst';
export const THEIRS_FIRST = 'theirsFirst';
/** The order varies, as with the home team or the winner first, and each row's result decides. */
export const BY_RESULT = 'byResult';

const RESULT_PATTERNS = {
  W: /^(w|win|won|otw|sow)$/i,
  L: /^(l|loss|lost|lose|otl|sol)$/i,
  D: /^(d|draw|drawn|drew|t|tie|tied)$/i,
};

const MAX_CELL_LENGTH = 60;
// Half points are read, so that the editor's rule can name them as the cause.
const SCORE_PAIR_PATTERN = /(\d+(?:\.5)?) ?[-–—:] ?(\d+(?:\.5)?)/;
// The scores of two or more sets or periods, after the result: "2-1 (25-20, 18-25, 15-9)".
const PERIOD_SCORES_PATTERN = /\(\d+ ?[-–—:] ?\d+([,; ]+\d+ ?[-–—:] ?\d+)+\)/;
const WICKETS_PATTERN = /^(\d+) ?(?:[-–/]|for) ?(\d+)$/i;
const INNINGS_END_PATTERN = / ?\(?(all out|a\.?o\.?|d|dec\.?|declared)\)?$/i;
const MAX_WICKET_COUNT = 10;
const POINTS_PER_GAELIC_GOAL = 3;
const INCOMPLETE_PAIR_PATTERN = /[\d?]+ ?[-–—:] ?\?+|\?+ ?[-–—:] ?\d+/;
// Whatever follows a drawn score and holds another pair: "(3-4 pens)", ", won 4–3 on penalties".
const SHOOTOUT_PATTERN = /(?<=\d ?[-–—:] ?\d+\)?)[ ,]*[(,[ ][^\d]*\d+ ?[-–—:] ?\d+.*$/;
const SHOOTOUT_WORD_PATTERN = /pen|pk|shoot|\bp?so\b|\bp\b|^[^a-z]*$/i;
const FORFEIT_PATTERN = /(\b(by|on|via) )?\b(forfeit(ed|ure)?|walk ?-?over|w\/o|default(ed)?)\b/i;
// In a sentence, "default" and "w/o" usually mean something else.
const FORFEIT_NOTE_PATTERN = /\b(forfeit|walk ?-?over|by default|defaulted)|^(default|w\/o)$/i;
const FORFEIT_CODE_PATTERN = /\b(f|ff|fft|wo)\b/i;
// Brackets and commas, the marks for overtime and other deciders, and a margin: "by 5 wickets".
const DECORATION_PATTERN = /[(),[\]-]|\b(\d?ot|a?et|so|dls|match)\b|\bby \d+ \w+/gi;
const UNPLAYED_PATTERN =
  /^(p( ?[-–] ?p)?|bye|tb[acd]|n\/r|vs?\.?)$|^(postponed|ppd|cancell?ed|abandoned|rain(ed)?( ?-?o(ff|ut))?|washed out|called off|no result|rescheduled)\b/i;
const CALLED_OFF_PATTERN =
  /^(postponed|ppd|cancell?ed|rain(ed)? ?-?o(ff|ut)|washed out|called off|no result)\.?$/i;

export function isUnplayedText(text) {
  return UNPLAYED_PATTERN.test(text);
}

/** Tells whether all of `text` says that a game was called off. A longer note may mean another. */
export function isCalledOffText(text) {
  return CALLED_OFF_PATTERN.test(text);
}

/** Tells whether all of `text` says that a game was forfeited: "Forfeit", "Won by walkover". */
export function isForfeitText(text) {
  return FORFEIT_PATTERN.test(text) && parseOutcomeCell(text) !== null;
}

/** Rewrites a cricket score, "145/6" or "6/145", as its runs. Any other text is returned as it is. */
export function convertCricketScore(text) {
  const scoreText = text.replace(INNINGS_END_PATTERN, '');
  const numbers = WICKETS_PATTERN.exec(scoreText)?.slice(1) ?? [];
  const runTexts = numbers.filter(number => Number(number) > MAX_WICKET_COUNT);
  return runTexts.length === 1 ? runTexts[0] : scoreText;
}

/** Rewrites goals and points, "2-10", as their total. Any other text is returned as it is. */
export function convertGaelicScore(text) {
  const [, goals, points] = /^(\d+) ?[-–] ?(\d+)$/.exec(text) ?? [];
  return goals ? String(POINTS_PER_GAELIC_GOAL * goals + Number(points)) : text;
}

/** Tells whether a game's `notes` say that it was forfeited. */
export function mentionsForfeit(notes) {
  return FORFEIT_NOTE_PATTERN.test(notes);
}

function findPair(text) {
  return SCORE_PAIR_PATTERN.exec(text)?.slice(1).map(Number) ?? null;
}

function findResult(word) {
  return Object.keys(RESULT_PATTERNS).find(key => RESULT_PATTERNS[key].test(word)) ?? '';
}

/**
 * Reads a Score or Result cell such as "Win", "3-1", "W 70-68 (OT)", "W (F)" or "2-2 (4-3 pens)".
 * Returns `{result, pair, isForfeit, shootout}`, or null when it holds anything else. `result`
 * is blank and the others are null or false if absent. `shootout` is `{result, pair}`.
 */
export function parseOutcomeCell(cellText) {
  if (cellText.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = convertFullWidthText(cellText).replace(PERIOD_SCORES_PATTERN, '');
  const shootoutText = SHOOTOUT_PATTERN.exec(text)?.[0] ?? '';
  const mainText = text.replace(shootoutText, '').replace(INCOMPLETE_PAIR_PATTERN, ' ');
  const pair = findPair(mainText);
  const word = [SCORE_PAIR_PATTERN, FORFEIT_PATTERN, FORFEIT_CODE_PATTERN, DECORATION_PATTERN]
    .reduce((rest, pattern) => rest.replace(pattern, ' '), mainText)
    .trim();
  const result = findResult(word);
  const shootout = shootoutText && {
    result: shootoutText.split(/\W+/).map(findResult).find(Boolean) ?? result,
    pair: findPair(shootoutText),
  };
  const isShootoutValid =
    !shootout || (!isUneven(pair) && SHOOTOUT_WORD_PATTERN.test(shootoutText));
  if ((!result && word !== '') || !isShootoutValid) {
    return null;
  }
  const isForfeit = FORFEIT_PATTERN.test(mainText) || FORFEIT_CODE_PATTERN.test(mainText);
  return { result, pair, isForfeit, shootout: shootout || null };
}

/** Combines the parsed Score and Result cells of one row. */
export function mergeOutcomes(scoreCell, resultCell) {
  const result = resultCell.result || scoreCell.result;
  const shootout = scoreCell.shootout ?? resultCell.shootout;
  return {
    // A team that wins a shoot-out writes W, but the game is a draw.
    result: shootout ? 'D' : result,
    pair: scoreCell.pair ?? resultCell.pair,
    isForfeit: scoreCell.isForfeit || resultCell.isForfeit,
    shootout: shootout && { ...shootout, result: shootout.result || result },
  };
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
  // A shoot-out without a winner follows the order that the other rows prove.
  const openShootout = outcomes.find(({ shootout }) => shootout && !inferOrder(shootout));
  if (unevenOutcomes.length === 0 && openShootout) {
    return { value: null, example: openShootout.shootout.pair };
  }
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
