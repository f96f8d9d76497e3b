/**
 * A snapshot is one revision of a game, with the names that it had then:
 *
 *   {opponent, date, venue, ourScore, theirScore, result, notes,
 *    stats: [{id, code, name, valueType}], attendees: [{id, name, values}]}
 *
 * `stats` holds only the stats that have a value, in the order of `stats` given here.
 * `values[index]` belongs to `stats[index]`, and is null for a blank.
 */
export function createSnapshot(game, { playersById, stats }) {
  const { opponent, date, venue, ourScore, theirScore, result, notes } = game;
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
    opponent,
    date,
    venue,
    ourScore,
    theirScore,
    result,
    notes,
    stats: recordedStats.map(({ id, code, name, valueType }) => ({ id, code, name, valueType })),
    attendees: game.attendeeIds.map(id => ({
      id,
      name: playersById.get(id).name,
      values: valuesByPlayerId.get(id),
    })),
  };
}

/** Returns the `{playerId, statId, value}` of each value that is not blank. */
export function listSnapshotValues({ attendees, stats }) {
  return attendees.flatMap(attendee =>
    attendee.values
      .map((value, index) => ({ playerId: attendee.id, statId: stats[index].id, value }))
      .filter(entry => entry.value !== null),
  );
}
