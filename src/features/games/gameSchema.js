import { object, string } from 'yup';
import {
  createDateSchema,
  createNameSchema,
  createNotesSchema,
  createNumberTextSchema,
} from '../../utils/fieldSchemas';
import { parseScore } from '../../utils/numberParsing';
import { deriveResult, RESULT_LABELS } from './gameRecord';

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

/**
 * Validates a game's fields, all given as text. When `hasScores` is false (the sport has no score
 * unit), both scores are cast to blank and the result is required.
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
    notes: createNotesSchema(),
  });
}

/** Converts the output of createGameSchema to stored fields. Scores decide the result. */
export function parseGameFields({ opponent, date, venue, notes, ...texts }) {
  const ourScore = parseScore(texts.ourScore).value;
  const theirScore = parseScore(texts.theirScore).value;
  const result = deriveResult(ourScore, theirScore) ?? texts.result;
  return { opponent, date, venue, ourScore, theirScore, result, notes };
}
