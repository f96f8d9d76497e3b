import { isDeepStrictEqual } from 'node:util';
import { saveImport, selectImportContext } from '../../src/features/import/importRepository';
import { addChoices, NO_CHOICES } from '../../src/features/import/planning/choices';
import { PLAYED } from '../../src/features/import/planning/createLineReader';
import { planImport } from '../../src/features/import/planning/planImport';
import { isSameName } from '../../src/utils/text';
import { UserFacingError } from '../../src/utils/UserFacingError';

/** Every new stat is a higher-is-better count, except that minutes and seconds stay a duration. */
function defineStats(newStats, scoringNames) {
  return newStats.map(({ definitionKey, name, valueType }) => [
    definitionKey,
    {
      valueType: valueType === 'duration' ? valueType : 'count',
      direction: 'higher',
      isScoring: scoringNames.some(scoringName => isSameName(scoringName, name)),
    },
  ]);
}

/** Returns the value of the option that `text` names, by that value or by a part of its title. */
function findAnswer({ text: questionText, options }, text) {
  if (!options) {
    return text;
  }
  const option = options.find(({ value, title }) =>
    [String(value), ...title.split(' · ')].some(name => isSameName(name, text)),
  );
  if (!option) {
    const titles = options.map(({ title }) => title).join(', ');
    throw new UserFacingError(`${questionText} "${text}" is not one of: ${titles}`);
  }
  return option.value;
}

/**
 * Imports one file as a user who accepts the proposed matches would, and returns the plan.
 *
 * @param answerTexts Maps the key of a question to the text of its answer.
 */
export async function importFile(
  services,
  { table, kind, leagueId, scoringNames = [], answerTexts = {}, skipsBadRows = false },
) {
  const context = await selectImportContext(services, { kind, leagueId });
  let choices = { ...NO_CHOICES, answers: { blankLines: PLAYED }, skipsBadRows };
  for (;;) {
    const plan = await planImport({ table, context, choices, clock: services.clock });
    const answers = plan.questions
      .filter(({ key }) => answerTexts[key] !== undefined)
      .map(question => [question.key, findAnswer(question, answerTexts[question.key])]);
    const nextChoices = addChoices(
      addChoices(choices, 'answers', Object.fromEntries(answers)),
      'definitions',
      Object.fromEntries(defineStats(plan.newStats, scoringNames)),
    );
    if (isDeepStrictEqual(nextChoices, choices)) {
      await saveImport(services, { plan });
      return plan;
    }
    choices = nextChoices;
  }
}
