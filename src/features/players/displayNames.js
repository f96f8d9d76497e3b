import { groupByName, joinDetails, normalizeName } from '../../utils/text';
import { formatPositions } from './positions';
import { isSurnameParticle } from './teamSheet/vocabulary';

// Excludes a shirt number, an initial ("J. Smith") and a leading surname ("Okafor, Maya").
const FIRST_NAME_PATTERN = /^[\p{L}\p{M}'’-]{2,}(?= )/u;

/** Returns "#7", or null for a player without a number. */
export function formatShirtNumber({ shirtNumber }) {
  return shirtNumber ? `#${shirtNumber}` : null;
}

/** Returns the groups of two or more of `players` whose names are equal. */
export function listSameNameGroups(players) {
  const groups = groupByName(players);
  return [...groups.values()].filter(group => group.length > 1);
}

/** Returns `[id, qualifier]` for each of `players`, who share a name. One qualifier may be blank. */
function listQualifiers(players) {
  const playersInIdOrder = [...players].sort((left, right) => left.id - right.id);
  const qualifiers = [
    playersInIdOrder.map(formatShirtNumber),
    playersInIdOrder.map(player => player.leagueName),
    playersInIdOrder.map(formatPositions),
  ].find(texts => new Set(texts.map(text => normalizeName(text ?? ''))).size === players.length);
  return playersInIdOrder.map((player, index) => [
    player.id,
    qualifiers ? qualifiers[index] : `${index + 1} of ${players.length}`,
  ]);
}

/**
 * Returns `players` with a `displayName`: the name, followed for those who share it by the first of
 * shirt number, league and positions that tells them apart ("Sam Lee · #7"), or else by the order
 * in which they were added. `getEntry(player)` supplies `shirtNumber` and `leagueName`.
 */
export function addDisplayNames(players, getEntry = player => player) {
  const qualifierById = new Map(
    listSameNameGroups(players).flatMap(group =>
      listQualifiers(group.map(player => ({ ...player, ...getEntry(player) }))),
    ),
  );
  return players.map(player => ({
    ...player,
    displayName: joinDetails(player.name, qualifierById.get(player.id)),
  }));
}

function extractFirstName({ name }) {
  const firstWord = FIRST_NAME_PATTERN.exec(name)?.[0];
  return firstWord && !isSurnameParticle(firstWord) ? firstWord : name;
}

/** Returns `players` with a `shortName`: the first name, or `displayName` if another shares it. */
export function addShortNames(players) {
  const playersByFirstName = groupByName(players, extractFirstName);
  return players.map(player => {
    const firstName = extractFirstName(player);
    const isUnique = playersByFirstName.get(normalizeName(firstName)).length === 1;
    return { ...player, shortName: isUnique ? firstName : player.displayName };
  });
}
