import { groupBy } from '../../../utils/collections';
import { normalizeName } from '../../../utils/text';

// Excludes a shirt number, an initial ("J. Smith") and a leading surname ("Okafor, Maya").
const FIRST_NAME_PATTERN = /^[\p{L}\p{M}'’-]{2,}(?= )/u;

function extractFirstName({ name }) {
  return FIRST_NAME_PATTERN.exec(name)?.[0] ?? name;
}

/**
 * Returns those of `players` who are offered or in `attendeeIds`. Each has a `shortName`: the
 * first name, unless another of them shares it.
 */
export function listOfferedPlayers(players, attendeeIds) {
  const offeredPlayers = players.filter(
    player => player.isOffered || attendeeIds.includes(player.id),
  );
  const playersByFirstName = groupBy(offeredPlayers, player =>
    normalizeName(extractFirstName(player)),
  );
  return offeredPlayers.map(player => {
    const firstName = extractFirstName(player);
    const isUnique = playersByFirstName.get(normalizeName(firstName)).length === 1;
    return { ...player, shortName: isUnique ? firstName : player.name };
  });
}
