function listEventPlayerIds({ parts = [], playerId, keeperId }) {
  return [...parts.map(part => part.playerId), playerId, keeperId].filter(Boolean);
}

/** Returns the id of each player whom `log` names. */
export function listLogPlayerIds({ events, starterIds }) {
  const playerIds = [...(starterIds ?? []), ...events.flatMap(listEventPlayerIds)];
  return [...new Set(playerIds.filter(Boolean))];
}

function mapEventPlayerIds(event, mapId) {
  return {
    ...event,
    ...(event.playerId && { playerId: mapId(event.playerId) }),
    ...(event.keeperId && { keeperId: mapId(event.keeperId) }),
    ...(event.parts && { parts: event.parts.map(part => mapEventPlayerIds(part, mapId)) }),
  };
}

/** Replaces each player id in `log` with `mapId(id)`, which is null for a deleted player. */
export function mapLogPlayerIds(log, mapId) {
  const starterIds = log.starterIds?.map(id => id && mapId(id));
  return {
    ...log,
    events: log.events.map(event => mapEventPlayerIds(event, mapId)),
    starterIds:
      starterIds?.map((id, index) => (starterIds.indexOf(id) === index ? id : null)) ?? null,
    filledKeys: log.filledKeys.map(key => key.replace(/^\d+/, id => mapId(Number(id)))),
  };
}
