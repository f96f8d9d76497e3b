import { boolean, object, string } from 'yup';
import {
  createDateSchema,
  createNameSchema,
  createNotesSchema,
  createNumberTextSchema,
} from '../../utils/fieldSchemas';
import { parseScore } from '../../utils/numberParsing';
import { deriveResult, RESULT_LABELS } from './gameOutcome';

function isBlank(text) {
  return (text ?? '').trim() === '';
}

function createScoreSchema(otherFieldName) {
  return createNumberTextSchema(parseScore).test(
    'bothScores',
    'Enter both scores, or neither',
    (text, { parent }) => !isBlank(text) || isBlank(parent[otherFieldName]),
  );
}

/** Returns the result that two score texts give, or null unless both are valid scores. */
export function deriveResultFromTexts(ourText, theirText) {
  return deriveResult(parseScore(ourText).value ?? null, parseScore(theirText).value ?? null);
}

/** Returns the result of a game's texts: that of the scores, or else the chosen one. */
export function readResult({ ourScore, theirScore, result }) {
  return deriveResultFromTexts(ourScore, theirScore) ?? result;
}

function createShootoutScoreSchema(otherFieldName) {
  return createScoreSchema(otherFieldName)
    .test(
      'drawnGame',
      'A shoot-out follows a draw. Clear it, or change the score',
      (text, { parent }) => isBlank(text) || readResult(parent) === 'D',
    )
    .test(
      'shootoutWinner',
      'A shoot-out can’t end level',
      (text, { parent }) => deriveResultFromTexts(text, parent[otherFieldName]) !== 'D',
    );
}

/**
 * Validates a game's fields, all given as text except `isForfeit`. When `hasScores` is false (the
 * sport has no score unit), both scores are cast to blank and the result is required.
 */
export function createGameSchema({ clock, hasScores }) {
  const ignoredScoreSchema = string()
    .ensure()
    .transform(() => '');
  return object({
    opponent: createNameSchema().required('Enter the opponent'),
    date: createDateSchema(clock),
    venue: createNameSchema(),
    ourScore: hasScores ? createScoreSchema('theirScore') : ignoredScoreSchema,
    theirScore: hasScores ? createScoreSchema('ourScore') : ignoredScoreSchema,
    result: string()
      .ensure()
      .test(
        'manualResult',
        hasScores ? 'Enter the score or choose a result' : 'Choose a result',
        (result, { parent }) =>
          Object.hasOwn(RESULT_LABELS, result) ||
          !isBlank(parent.ourScore) ||
          !isBlank(parent.theirScore),
      ),
    isForfeit: boolean()
      .default(false)
      .test(
        'forfeitWinner',
        'A forfeit is a win or a loss, not a draw',
        (isForfeit, { parent }) => !isForfeit || readResult(parent) !== 'D',
      ),
    ourShootoutScore: createShootoutScoreSchema('theirShootoutScore'),
    theirShootoutScore: createShootoutScoreSchema('ourShootoutScore'),
    notes: createNotesSchema(),
  });
}

/** Converts the output of createGameSchema to stored fields. Scores decide the result. */
export function parseGameFields({ opponent, date, venue, isForfeit, notes, ...texts }) {
  return {
    opponent,
    date,
    venue,
    result: readResult(texts),
    ourScore: parseScore(texts.ourScore).value,
    theirScore: parseScore(texts.theirScore).value,
    isForfeit,
    ourShootoutScore: parseScore(texts.ourShootoutScore).value,
    theirShootoutScore: parseScore(texts.theirShootoutScore).value,
    notes,
  };
}
