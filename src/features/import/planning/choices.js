/** The target of a column, player or assessment for which a new record is created. */
export const CREATE = 'create';

/** The target of a column that holds the results of the assessment that its header names. */
export const RESULTS = 'results';

/** The target of a column that marks the games of the player whom its header names. */
export const ATTENDANCE = 'attendance';

/** The target of each of several columns that hold one attendee's name: Player 1, Player 2. */
export const LINEUP = 'lineup';

/** The target of a column, or of an unusual value, that is not imported. */
export const IGNORE = 'ignore';

/** The targets of an unusual value that is imported as written, or as the app suggests. */
export const KEEP = 'keep';
export const FIX = 'fix';

/** What the user has decided; anything absent is detected. */
export const NO_CHOICES = {
  /** Column index to a field name, a stat id, CREATE, RESULTS, ATTENDANCE, LINEUP or IGNORE. */
  columns: {},
  /** Player match key to a player id, CREATE, or the key of another player match. */
  players: {},
  /** Type match key to a type id or CREATE. */
  types: {},
  /** The `definitionKey` of a new stat or type to the fields that the user confirmed. */
  definitions: {},
  /** Question key to the `value` of one of its options. */
  answers: {},
  /** Second look key to KEEP, FIX or IGNORE. */
  secondLooks: {},
  skipsBadRows: false,
};

/** Returns `choices` with `entries` merged into its map `mapName`. */
export function addChoices(choices, mapName, entries) {
  return { ...choices, [mapName]: { ...choices[mapName], ...entries } };
}

/** Tells whether at most one column can have `target`, which is then a field or a stat. */
export function isExclusiveTarget(target) {
  return ![CREATE, RESULTS, ATTENDANCE, LINEUP, IGNORE].includes(target);
}

/** Returns `choices` with the column at `index` as the only one that has the field or stat. */
export function chooseColumnTarget(choices, index, target) {
  const otherEntries = Object.entries(choices.columns).filter(
    ([, otherTarget]) => !isExclusiveTarget(target) || otherTarget !== target,
  );
  return { ...choices, columns: { ...Object.fromEntries(otherEntries), [index]: target } };
}

/** Returns the value to import for a second look, which is null when the user leaves it out. */
export function resolveSecondLook({ key, value, suggestedValue }, choices) {
  const values = { [KEEP]: value, [FIX]: suggestedValue, [IGNORE]: null };
  return values[choices.secondLooks[key] ?? KEEP];
}

/**
 * Collects the questions that a file raises. `askQuestion({key, text, options, defaultValue?})`
 * returns the user's answer, or else the default, or null while the question is open. Each option is
 * `{value, title, detail?}`; a question without `options` asks for a date. A key is asked once.
 */
export function createQuestionnaire(answers) {
  const questionByKey = new Map();
  const listQuestions = () => [...questionByKey.values()];

  function askQuestion({ defaultValue = null, ...question }) {
    const answer = answers[question.key];
    const isOffered = question.options?.some(({ value }) => value === answer) ?? Boolean(answer);
    questionByKey.set(question.key, { ...question, answer: isOffered ? answer : defaultValue });
    return questionByKey.get(question.key).answer;
  }

  const hasOpenQuestion = () => listQuestions().some(({ answer }) => answer === null);
  return { askQuestion, listQuestions, hasOpenQuestion };
}

/** Returns whether the user wants the values of a file that predates changes on this phone. */
export function askAboutOlderFile(askQuestion) {
  const answer = askQuestion({
    key: 'olderFile',
    text: 'This file is older than some changes on this phone. Which values do you want?',
    options: [
      { value: 'phone', title: 'Keep this phone’s', detail: 'The older rows are skipped' },
      { value: 'file', title: 'Go back to the file’s', detail: 'The history keeps both' },
    ],
    defaultValue: 'phone',
  });
  return answer === 'file';
}
