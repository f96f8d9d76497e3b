import { groupBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatCount, normalizeName } from '../../../utils/text';
import { formatOutcome, formatScore } from '../../games/gameOutcome';
import { listSnapshotValues, parseSnapshot } from '../../games/gameSnapshot';

const TEXT_FIELDS = ['opponent', 'venue', 'notes'];

/** A blank cell keeps the stored value, and so does a change of letter case or spacing. */
function mergeFields(game, fields) {
  const changedFields = {};
  const changes = [];
  if (fields.date !== game.date) {
    changedFields.date = fields.date;
    changes.push(`Date was ${formatDate(game.date)}`);
  }
  for (const field of TEXT_FIELDS) {
    if (fields[field] !== '' && normalizeName(fields[field]) !== normalizeName(game[field])) {
      changedFields[field] = fields[field];
      changes.push(field === 'opponent' ? `Opponent was ${game.opponent}` : `New ${field}`);
    }
  }
  const { ourScore, theirScore, result } = fields;
  if (result !== game.result || (ourScore !== null && formatScore(fields) !== formatScore(game))) {
    Object.assign(changedFields, { ourScore, theirScore, result });
    changes.push(`${formatOutcome(game)} becomes ${formatOutcome(fields)}`);
  }
  return { changedFields, changes };
}

function mergeValues(storedValues, fileValues) {
  const storedValuesByPlayerId = groupBy(storedValues, entry => entry.playerId);
  const addedValues = [];
  const replacedValues = [];
  for (const entry of fileValues) {
    const storedEntry = storedValuesByPlayerId
      .get(entry.playerId)
      ?.find(({ statId }) => statId === entry.statId);
    if (!storedEntry) {
      addedValues.push(entry);
    } else if (storedEntry.value !== entry.value) {
      storedEntry.value = entry.value;
      replacedValues.push(entry);
    }
  }
  return { statValues: storedValues.concat(addedValues), addedValues, replacedValues };
}

/**
 * Applies what a file says to a stored game. Nothing is removed: attendees and values that the
 * file lacks are kept. Returns the next revision for buildGameCommands, with `changes` describing
 * it and the `writtenValues` that are new or different, or null when the game would not change.
 */
export function reviseGame(storedGame, { fields, attendeeIds, statValues: fileValues = [] }) {
  const { snapshot: snapshotJson, ...game } = storedGame;
  const snapshot = parseSnapshot(snapshotJson);
  const storedAttendeeIds = snapshot.attendees.map(attendee => attendee.id);
  const addedAttendeeIds = attendeeIds.filter(id => !storedAttendeeIds.includes(id));
  const { changedFields, changes } = mergeFields(game, fields ?? game);
  const { statValues, addedValues, replacedValues } = mergeValues(
    listSnapshotValues(snapshot),
    fileValues,
  );

  for (const [items, noun, verb] of [
    [addedAttendeeIds, 'player', 'added'],
    [addedValues, 'value', 'added'],
    [replacedValues, 'value', 'replaced'],
  ]) {
    if (items.length > 0) {
      changes.push(`${formatCount(items.length, noun)} ${verb}`);
    }
  }
  if (changes.length === 0) {
    return null;
  }
  return {
    ...game,
    ...changedFields,
    revision: game.revision + 1,
    attendeeIds: [...storedAttendeeIds, ...addedAttendeeIds],
    statValues,
    changes,
    writtenValues: addedValues.concat(replacedValues),
  };
}
