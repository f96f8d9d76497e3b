/** Returns a Map from each attendee's id to their line: an object from stat id to value. */
export function buildLines({ attendeeIds, statValues }) {
  const linesByPlayerId = new Map(attendeeIds.map(playerId => [playerId, {}]));
  for (const { playerId, statId, value } of statValues) {
    linesByPlayerId.get(playerId)[statId] = value;
  }
  return linesByPlayerId;
}
