import { indexById } from '../../utils/collections';
import { formatDate } from '../../utils/dates';
import { formatValue } from '../../utils/numberFormatting';
import { formatDecider, formatScore, RESULT_LABELS } from './gameOutcome';

const FIELD_FORMATTERS = {
  Opponent: game => game.opponent,
  Date: game => formatDate(game.date),
  Venue: game => game.venue || 'none',
  Score: game => formatScore(game) ?? 'none',
  Result: game => RESULT_LABELS[game.result],
};

function describeFieldChanges(previous, current) {
  return Object.entries(FIELD_FORMATTERS)
    .filter(([, formatField]) => formatField(previous) !== formatField(current))
    .map(([label, formatField]) => `${label} ${formatField(previous)} → ${formatField(current)}`);
}

function describeDeciderChange(previous, current, shootOut) {
  const previousText = formatDecider(previous, shootOut);
  const currentText = formatDecider(current, shootOut);
  if (previousText === currentText) {
    return [];
  }
  return [currentText ? `Now ${currentText}` : `No longer ${previousText}`];
}

function describeNotesChange(previous, current) {
  if (previous.notes === current.notes) {
    return [];
  }
  if (previous.notes === '') {
    return ['Notes added'];
  }
  return [current.notes === '' ? 'Notes removed' : 'Notes edited'];
}

/** Names the attendees of `snapshot` who are not in `otherSnapshot`. */
function describeExtraAttendees(label, snapshot, otherSnapshot) {
  const otherAttendees = indexById(otherSnapshot.attendees);
  const names = snapshot.attendees
    .filter(attendee => !otherAttendees.has(attendee.id))
    .map(attendee => attendee.name);
  return names.length > 0 ? [`${label} ${names.join(', ')}`] : [];
}

function createValueReader({ attendees, stats }) {
  const attendeesById = indexById(attendees);
  const indexByStatId = new Map(stats.map((stat, index) => [stat.id, index]));
  return (player, stat) => attendeesById.get(player.id)?.values[indexByStatId.get(stat.id)] ?? null;
}

function formatStatValue(value, stat) {
  return value === null ? 'blank' : formatValue(value, stat);
}

function describeValueChanges(previous, current) {
  const stats = [...indexById([...previous.stats, ...current.stats]).values()];
  const readPrevious = createValueReader(previous);
  const readCurrent = createValueReader(current);
  const players = [...indexById([...current.attendees, ...previous.attendees]).values()];
  return players.flatMap(player =>
    stats
      .filter(stat => readPrevious(player, stat) !== readCurrent(player, stat))
      .map(stat => {
        const previousText = formatStatValue(readPrevious(player, stat), stat);
        const currentText = formatStatValue(readCurrent(player, stat), stat);
        return `${player.name}: ${stat.name} ${previousText} → ${currentText}`;
      }),
  );
}

/** Returns one line for the user per difference between two snapshots of a game. */
export function describeChanges(previous, current, shootOut) {
  return [
    ...describeFieldChanges(previous, current),
    ...describeDeciderChange(previous, current, shootOut),
    ...describeNotesChange(previous, current),
    ...describeExtraAttendees('Added', current, previous),
    ...describeExtraAttendees('Removed', previous, current),
    ...describeValueChanges(previous, current),
  ];
}
