import { groupBy } from '../../utils/collections';
import { joinDetails, normalizeName } from '../../utils/text';
import { formatPositions } from './positions';

/** Returns the grid rows of `players`. Positions tell apart the players who share a name. */
export function createPlayerRows(players) {
  const playersByName = groupBy(players, player => normalizeName(player.name));
  return players.map(player => {
    const isNameShared = playersByName.get(normalizeName(player.name)).length > 1;
    return {
      id: player.id,
      name: joinDetails(player.name, isNameShared && formatPositions(player)),
    };
  });
}
