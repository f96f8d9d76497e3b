/** Returns the grid rows of `players`. One without a `displayName` is listed by `name`. */
export function createPlayerRows(players) {
  return players.map(({ id, name, displayName = name, shirtNumber }) => ({
    id,
    name: displayName,
    shirtNumber,
  }));
}
