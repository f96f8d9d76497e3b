import { collapseWhitespace } from '../../../utils/text';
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

/** Returns the new stats or assessment types, which the user confirms. */
export function listDefinitions({ newStats, newTypes }) {
  return [...newStats, ...newTypes];
}

export function listOpenQuestions({ questions }) {
  return questions.filter(({ answer }) => answer === null);
}

/** Returns one message for each problem and open question. A plan without any can be written. */
export function listBlockers(plan) {
  const isUndecided = match => match.target === null;
  return [
    ...plan.problems.map(
      problem => `${formatProblemLocation(problem)}: ${formatProblemCause(problem)}`,
    ),
    ...listOpenQuestions(plan).map(({ text }) => text),
    ...plan.players.matches.filter(isUndecided).map(({ name }) => `Which player is “${name}”?`),
    ...plan.typeMatches
      .filter(isUndecided)
      .map(({ name }) => `In which unit is “${name}” measured?`),
  ];
}

/** Returns `{count, label}` for what the plan writes: 3 "new games". Empty when it adds nothing. */
export function countChanges(plan) {
  const { newGames, revisedGames, players } = plan;
  const countStored = updates => updates.filter(({ player }) => !player.isNew).length;
  return [
    [plan.isSplit ? new Set(newGames.map(game => game.label)).size : 0, 'new league'],
    [newGames.length, 'new game'],
    [revisedGames.length, 'updated game'],
    [[...newGames, ...revisedGames].reduce((sum, game) => sum + game.valueCount, 0), 'stat value'],
    [plan.newResults.length, 'new result'],
    [plan.corrections.length, 'correction'],
    [players.matches.filter(({ target }) => target === CREATE).length, 'new player'],
    [plan.isSplit ? 0 : countStored(players.rosterEntries), 'roster update'],
    [countStored(players.positionUpdates), 'player position'],
    [plan.sourceIds.length, 'new Game ID'],
    [plan.newStats.length, 'new stat'],
    [plan.newTypes.length, 'new assessment'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => ({ count, label: count === 1 ? noun : `${noun}s` }));
}
