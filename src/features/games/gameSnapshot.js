import { completeOutcome, OUTCOME_FIELDS } from './gameOutcome';

const SNAPSHOT_FORMAT = 2;

/** The columns of Game that a revision records. */
export const SNAPSHOT_FIELDS = ['opponent', 'date', 'venue', ...OUTCOME_FIELDS, 'notes'];

export function pickGameFields(game) {
  return Object.fromEntries(SNAPSHOT_FIELDS.map(field => [field, game[field]]));
}

/**
 * A snapshot is one revision of a game, with the names that it had then:
 *
 *   {format, ...SNAPSHOT_FIELDS,
 *    stats: [{id, code, name, valueType, notation}], attendees: [{id, name, values}]}
 *
 * `stats` holds only the stats that have a value, in the order of `stats` given here.
 * `values[index]` belongs to `stats[index]`, and is null for a blank.
 */
export function createSnapshot(game, { playersById, stats }) {
  const recordedStatIds = new Set(game.statValues.map(entry => entry.statId));
  const recordedStats = stats.filter(stat => recordedStatIds.has(stat.id));
  const indexByStatId = new Map(recordedStats.map((stat, index) => [stat.id, index]));
  const valuesByPlayerId = new Map(
    game.attendeeIds.map(playerId => [playerId, new Array(recordedStats.length).fill(null)]),
  );
  for (const { playerId, statId, value } of game.statValues) {
    valuesByPlayerId.get(playerId)[indexByStatId.get(statId)] = value;
  }

  return {
    format: SNAPSHOT_FORMAT,
    ...pickGameFields(game),
    stats: recordedStats.map(({ id, code, name, valueType, notation }) => ({
      id,
      code,
      name,
      valueType,
      notation,
    })),
    attendees: game.attendeeIds.map(id => ({
      id,
      name: playersById.get(id).name,
      values: valuesByPlayerId.get(id),
    })),
  };
}

/**
 * Reads a stored snapshot. One without a `format` is format 1, which has no forfeit, shoot-out or
 * notation; its values are in the same units.
 */
export function parseSnapshot(json) {
  const snapshot = JSON.parse(json);
  return snapshot.format === SNAPSHOT_FORMAT
    ? snapshot
    : { ...snapshot, ...completeOutcome(snapshot) };
}

/** Returns the `{playerId, statId, value}` of each value that is not blank. */
export function listSnapshotValues({ attendees, stats }) {
  return attendees.flatMap(attendee =>
    attendee.values
      .map((value, index) => ({ playerId: attendee.id, statId: stats[index].id, value }))
      .filter(entry => entry.value !== null),
  );
}

/** Returns the fields, `attendeeIds` and `statValues` that `snapshot` records. */
export function convertSnapshotToGame(snapshot) {
  return {
    ...pickGameFields(snapshot),
    attendeeIds: snapshot.attendees.map(attendee => attendee.id),
    statValues: listSnapshotValues(snapshot),
  };
}
