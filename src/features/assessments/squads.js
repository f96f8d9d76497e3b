/**
 * Partitions the players tested on one date into squads, each a list of player ids. `batches` lists
 * the player ids of each save. Batches with a player in common are one squad, because that player's
 * results are attempts of one day. Players who were each recorded alone form one squad together.
 */
export function groupSquads(batches) {
  const squads = [];
  for (const playerIds of batches) {
    const [squad, ...linkedSquads] = squads.filter(other => playerIds.some(id => other.has(id)));
    if (squad) {
      [...playerIds, ...linkedSquads.flatMap(other => [...other])].forEach(id => squad.add(id));
      linkedSquads.forEach(other => squads.splice(squads.indexOf(other), 1));
    } else {
      squads.push(new Set(playerIds));
    }
  }
  const playerIdLists = squads.map(squad => [...squad]);
  const individualIds = playerIdLists.filter(playerIds => playerIds.length === 1).flat();
  return [...playerIdLists.filter(playerIds => playerIds.length > 1), individualIds].filter(
    playerIds => playerIds.length > 0,
  );
}
