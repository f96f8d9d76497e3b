/**
 * Returns the warning for a `shirtNumber` that one of `otherPlayers` also has, or null. A player who
 * has left the active roster has given the number up.
 */
export function describeRepeatedNumber(shirtNumber, otherPlayers) {
  const sameNumberPlayer = otherPlayers.find(
    player => player.active && player.shirtNumber === shirtNumber,
  );
  return shirtNumber && sameNumberPlayer
    ? `${sameNumberPlayer.name} also has #${shirtNumber}`
    : null;
}

/** Returns a Map from the key of each of the team sheet's `lines` to its warning or null. */
export function findNumberWarnings(lines, roster) {
  const renumberedIds = lines.filter(line => line.shirtNumber).map(line => line.player?.id);
  const numberedPlayers = [
    ...roster.filter(player => !renumberedIds.includes(player.id)),
    ...lines.map(line => ({ ...line, active: true })),
  ];
  return new Map(
    lines.map(({ key, shirtNumber }) => [
      key,
      describeRepeatedNumber(
        shirtNumber,
        numberedPlayers.filter(player => player.key !== key),
      ),
    ]),
  );
}
