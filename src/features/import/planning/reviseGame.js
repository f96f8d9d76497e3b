import { formatDate } from '../../../utils/dates';
import { formatValue } from '../../../utils/numberFormatting';
import { formatCount, isSameName, joinDetails } from '../../../utils/text';
import { formatOutcome, OUTCOME_FIELDS } from '../../games/gameOutcome';

// A version of a game is its fields and its `lines`, a Map from player id to `{[statId]: value}`.

const TEXT_LABELS = { opponent: 'Opponent', venue: 'Venue', notes: 'Notes' };

/** A file that omits the score, forfeit or shoot-out of the same result leaves them as they are. */
function isOutcomeChanged(version, fields) {
  const isStated = field => fields[field] !== null && fields[field] !== false;
  return (
    fields.result !== '' &&
    OUTCOME_FIELDS.some(field => isStated(field) && fields[field] !== version[field])
  );
}

/**
 * Returns what the file's `fields` and `lines` change in `version`. A change is `{fields, label,
 * oldText, newText}`, `{playerId}` for an added player, or `{playerId, statId, oldValue, value}`.
 * A blank cell changes nothing, and neither does letter case or spacing.
 */
export function listChanges(version, { fields, lines }, { sport }) {
  const changes = [];
  if (fields.date !== '' && fields.date !== version.date) {
    changes.push({
      fields: { date: fields.date },
      label: 'Date',
      oldText: formatDate(version.date),
      newText: formatDate(fields.date),
    });
  }
  // A row without a result only refers to its game, so it never renames the opponent.
  const textFields = fields.result === '' ? ['venue', 'notes'] : Object.keys(TEXT_LABELS);
  for (const field of textFields.filter(
    name => fields[name] !== '' && !isSameName(fields[name], version[name]),
  )) {
    changes.push({
      fields: { [field]: fields[field] },
      label: TEXT_LABELS[field],
      oldText: version[field],
      newText: fields[field],
    });
  }
  if (isOutcomeChanged(version, fields)) {
    const isScoreKept = fields.ourScore === null && fields.result === version.result;
    const changedFields = OUTCOME_FIELDS.filter(
      field => !isScoreKept || !['ourScore', 'theirScore'].includes(field),
    );
    const outcome = Object.fromEntries(changedFields.map(field => [field, fields[field]]));
    changes.push({
      fields: outcome,
      label: 'Result',
      oldText: formatOutcome(version, sport.shootOut),
      newText: formatOutcome({ ...version, ...outcome }, sport.shootOut),
    });
  }
  for (const [playerId, values] of lines) {
    const storedValues = version.lines.get(playerId);
    if (!storedValues) {
      changes.push({ playerId });
    }
    for (const statId in values) {
      if (values[statId] !== storedValues?.[statId]) {
        changes.push({
          playerId,
          statId: Number(statId),
          oldValue: storedValues?.[statId],
          value: values[statId],
        });
      }
    }
  }
  return changes;
}

/** Returns `version` with `changes`. Nothing is removed. */
export function applyChanges(version, changes, fileLines) {
  const lines = new Map(version.lines);
  for (const [playerId, values] of fileLines) {
    lines.set(playerId, { ...lines.get(playerId), ...values });
  }
  return Object.assign({}, version, ...changes.flatMap(change => change.fields ?? []), { lines });
}

/** "Date changed · 2 players added · 14 values" */
export function summarizeChanges(changes) {
  const playerCount = changes.filter(({ playerId, statId }) => playerId && !statId).length;
  const valueCount = changes.filter(({ statId }) => statId).length;
  return joinDetails(
    ...changes.map(({ label }) => label && `${label} changed`),
    playerCount > 0 && `${formatCount(playerCount, 'player')} added`,
    valueCount > 0 && formatCount(valueCount, 'value'),
  );
}

/** Returns `{label, oldText, newText}` for each of `changes` that replaces something. */
export function listReplacements(changes, { playerById, statById }) {
  return changes.flatMap(({ playerId, statId, oldValue, value, label, oldText, newText }) => {
    if (oldValue === undefined) {
      return oldText ? { label, oldText, newText } : [];
    }
    const stat = statById.get(statId);
    return {
      label: `${playerById.get(playerId).name}, ${stat.name}`,
      oldText: formatValue(oldValue, stat),
      newText: formatValue(value, stat),
    };
  });
}

/** Returns `version` with the `attendeeIds` and `statValues` that the games feature takes. */
export function expandLines({ lines, ...fields }, getStatId = statId => statId) {
  const statValues = [];
  for (const [playerId, values] of lines) {
    for (const statId in values) {
      statValues.push({ playerId, statId: getStatId(Number(statId)), value: values[statId] });
    }
  }
  return { ...fields, attendeeIds: [...lines.keys()], statValues };
}
