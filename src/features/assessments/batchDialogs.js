import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { formatResult } from './formatResult';

const MAX_LISTED_RESULT_COUNT = 8;

/** Returns "Maya Okafor" or "Maya Okafor and 3 others". */
export function formatPlayerNames([firstPlayer, ...otherPlayers]) {
  return otherPlayers.length > 0
    ? `${firstPlayer.name} and ${formatCount(otherPlayers.length, 'other')}`
    : firstPlayer.name;
}

/** Lists `cells`, each `{player, type}` with a `value` or else an invalid `text`, one on a line. */
function listResultLines(cells) {
  const lines = cells.slice(0, MAX_LISTED_RESULT_COUNT).map(({ player, type, value, text }) => {
    const valueText = value === undefined ? text : formatResult(value, type);
    return `${player.displayName}, ${type.name}: ${valueText}`;
  });
  const otherCount = cells.length - lines.length;
  return [...lines, ...(otherCount > 0 ? [`and ${otherCount} more`] : [])].join('\n');
}

export const RUNNING_STOPWATCH_DIALOG = {
  title: 'The stopwatch is still running',
  message: 'Saving stops it, and anyone who hasn’t finished gets no time.',
  confirmLabel: 'Stop it and save',
  cancelLabel: 'Keep timing',
};

/** Answers true to keep `date`, and "today" to change it. */
export function createDraftDateDialog(date) {
  return {
    title: 'Which day were these tested?',
    message: `You started entering them on ${formatDate(date)}.`,
    confirmLabel: `Keep ${formatDate(date)}`,
    alternatives: [{ label: 'Use today’s date', answer: 'today' }],
    cancelLabel: 'Keep editing',
  };
}

export function createOmittedDialog(cells) {
  return {
    title: `Leave out ${formatCount(cells.length, 'result')}?`,
    message: `You typed these for a player or assessment that is no longer chosen.\n\n${listResultLines(cells)}`,
    confirmLabel: 'Save the rest',
    cancelLabel: 'Keep editing',
  };
}

export function createRemovedDialog(cells) {
  return {
    title: `Delete ${formatCount(cells.length, 'saved result')}?`,
    message: `These are no longer in the table. It can’t be undone.\n\n${listResultLines(cells)}`,
    confirmLabel: 'Delete and save',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  };
}

export function createOpenDayDialog(date, players) {
  return {
    title: `${formatDate(date)} already has results`,
    message: `They include these assessments for ${formatPlayerNames(players)}. Open that day to see them with what you typed. A value that it already has isn’t added twice.`,
    confirmLabel: 'Open that day',
    cancelLabel: 'Keep editing',
  };
}

export function createCombineDialog(date, players) {
  return {
    title: `Combine with ${formatDate(date)}?`,
    message: `Someone here is already in the testing day of ${formatPlayerNames(players)} on that date. The two become one report, and results of the same player and assessment become attempts.`,
    confirmLabel: 'Combine them',
    cancelLabel: 'Keep editing',
  };
}

/** Returns a question of useSecondLooks, without its callbacks, for a result of listConflicts. */
export function createConflictQuestion({ player, type, value, storedValue }) {
  const describeVersion = version => (version === null ? 'no result' : formatResult(version, type));
  return {
    title: `${player.displayName}, ${type.name}`,
    message: `This changed to ${describeVersion(storedValue)} while you were editing. You entered ${describeVersion(value)}.`,
    fixLabel: `Use ${describeVersion(storedValue)}`,
    keepLabel: `Keep ${describeVersion(value)}`,
  };
}
