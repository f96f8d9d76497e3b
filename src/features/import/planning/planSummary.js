import { collapseWhitespace, formatCount } from '../../../utils/text';
import { CREATE } from './choices';

const MAX_QUOTED_LENGTH = 40;

/** Returns "Row 7, Goals", "Column Goals" or "Missing column". */
export function formatProblemLocation({ rowNumber, header }) {
  if (rowNumber === undefined) {
    return header === undefined ? 'Missing column' : `Column ${header}`;
  }
  return header === undefined ? `Row ${rowNumber}` : `Row ${rowNumber}, ${header}`;
}

function abbreviateText(text) {
  // A code point has at most two code units, so the slice still shows whether text is too long.
  const characters = [...collapseWhitespace(text).slice(0, 2 * MAX_QUOTED_LENGTH + 1)];
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return characters.slice(0, MAX_QUOTED_LENGTH).join('') + ellipsis;
}

export function formatSamples(texts) {
  return texts.length === 0 ? 'Empty' : abbreviateText(texts.join(', '));
}

/** Returns the cell's text in quotes, when there is one, followed by the cause. */
export function formatProblemCause({ text = '', message }) {
  const sentence = message.endsWith('?') ? message : `${message}.`;
  return text === '' ? sentence : `“${abbreviateText(text)}”: ${sentence}`;
}

/** Maps the name of each format to a function from its `example` to the question about it. */
export const FORMAT_QUESTIONS = {
  dateOrder: text => `Does the day or the month come first in “${abbreviateText(text)}”?`,
  decimalSeparator: text => `Is “${text}” a decimal number, or one in the thousands?`,
  scoreOrder: pair => `Whose score comes first in “${pair.join('–')}”?`,
};

/** Rows are not read until every format is known. */
export function hasOpenFormat({ formats }) {
  return Object.values(formats).some(format => format.value === null);
}

/** Returns the new stats or assessment types, which the user confirms. */
export function listDefinitions({ newStats, newTypes }) {
  return [...newStats, ...newTypes];
}

function listQuestions({ formats, players, typeMatches }) {
  const isUndecided = match => match.target === null;
  return [
    ...Object.entries(formats)
      .filter(([, { value }]) => value === null)
      .map(([name, { example }]) => FORMAT_QUESTIONS[name](example)),
    ...players.matches.filter(isUndecided).map(({ name }) => `Which player is “${name}”?`),
    ...typeMatches.filter(isUndecided).map(({ name }) => `In which unit is “${name}” measured?`),
  ];
}

/** Returns one message for each problem and open question. A plan without any can be written. */
export function listBlockers(plan) {
  const problems = plan.problems.map(
    problem => `${formatProblemLocation(problem)}: ${formatProblemCause(problem)}`,
  );
  return [...problems, ...listQuestions(plan)];
}

/** Returns what the plan writes, such as "3 new games". Empty when the file adds nothing. */
export function listChanges(plan) {
  const newPlayerIds = new Set(plan.players.newPlayers.map(player => player.id));
  const valueCount = plan.revisedGames.reduce((sum, game) => sum + game.writtenValues.length, 0);
  return [
    [plan.newGames.length, 'new game'],
    [plan.revisedGames.length, 'updated game'],
    [plan.sourceIds.length, 'new Game ID'],
    [valueCount, 'stat value'],
    [plan.newResults.length, 'new result'],
    [plan.players.matches.filter(({ target }) => target === CREATE).length, 'new player'],
    [plan.positionUpdates.filter(({ id }) => !newPlayerIds.has(id)).length, 'player position'],
    [plan.newStats.length, 'new stat'],
    [plan.newTypes.length, 'new assessment'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => ({ count, label: count === 1 ? noun : `${noun}s` }));
}

/** Returns a sentence about the rows that are already stored, or null. */
export function describeUnchanged({ kind, unchangedCount }) {
  const records = formatCount(unchangedCount, kind === 'assessments' ? 'result' : 'game');
  return unchangedCount === 0
    ? null
    : `${records} ${unchangedCount === 1 ? 'is' : 'are'} already up to date.`;
}
