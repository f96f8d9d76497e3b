import { capitalizeText } from '../../utils/text';

// An outcome is `{result, ourScore, theirScore, isForfeit, ourShootoutScore, theirShootoutScore}`.

export const RESULT_LABELS = { W: 'Win', L: 'Loss', D: 'Draw' };

/** The columns of Game that hold its outcome. */
export const OUTCOME_FIELDS = [
  'result',
  'ourScore',
  'theirScore',
  'isForfeit',
  'ourShootoutScore',
  'theirShootoutScore',
];

export const RESULT_VERBS = { W: 'Won', L: 'Lost', D: 'Drew' };

/** Returns "W", "L" or "D", or null unless both scores are present. */
export function deriveResult(ourScore, theirScore) {
  if (ourScore === null || theirScore === null) {
    return null;
  }
  if (ourScore === theirScore) {
    return 'D';
  }
  return ourScore > theirScore ? 'W' : 'L';
}

/** Returns the outcome of `game`, whose unused fields can be absent. Scores decide the result. */
export function completeOutcome(game) {
  const { ourScore = null, theirScore = null } = game;
  return {
    result: deriveResult(ourScore, theirScore) ?? game.result,
    ourScore,
    theirScore,
    isForfeit: Boolean(game.isForfeit),
    ourShootoutScore: game.ourShootoutScore ?? null,
    theirShootoutScore: game.theirShootoutScore ?? null,
  };
}

/** "3–1", or null for a game without scores. */
export function formatScore({ ourScore, theirScore }) {
  return ourScore === null ? null : `${ourScore}–${theirScore}`;
}

/**
 * "won by forfeit" or "lost 3–4 on penalties", with our score first; null for any other game.
 * `shootOut` is that of the league's sport, whose `phrase` can be another than "on penalties".
 */
export function formatDecider(game, shootOut) {
  const { result, isForfeit, ourShootoutScore, theirShootoutScore } = game;
  if (isForfeit) {
    return `${RESULT_VERBS[result].toLowerCase()} by forfeit`;
  }
  const verb = RESULT_VERBS[deriveResult(ourShootoutScore, theirShootoutScore)]?.toLowerCase();
  const phrase = shootOut?.phrase ?? 'on penalties';
  return verb ? `${verb} ${ourShootoutScore}–${theirShootoutScore} ${phrase}` : null;
}

/** "3–1", "Win", "2–2, won 4–3 on penalties", "3–0, won by forfeit" or "Lost by forfeit". */
export function formatOutcome(game, shootOut) {
  const score = formatScore(game);
  const decider = formatDecider(game, shootOut);
  if (game.isForfeit && score === null) {
    return capitalizeText(decider);
  }
  return [score ?? RESULT_LABELS[game.result], decider].filter(Boolean).join(', ');
}

/** An outcome that starts with its result: "Won 3–1" or "Drew 2–2, won 4–3 on penalties". */
export function describeOutcome(game, shootOut) {
  const resultText = [RESULT_VERBS[game.result], formatScore(game)].filter(Boolean).join(' ');
  return game.isForfeit
    ? `${resultText} by forfeit`
    : [resultText, formatDecider(game, shootOut)].filter(Boolean).join(', ');
}
