import { createLikelyMatcher } from '../../utils/likelyMatches';
import { groupByName, normalizeName } from '../../utils/text';

/**
 * Returns `listSimilarPlayers({id, name})`: the others of `players` who have that name, followed by
 * those whose name is a likely match.
 */
export function createSimilarPlayerFinder(players) {
  const playersByName = groupByName(players);
  const listLikelyMatches = createLikelyMatcher(players);
  return function listSimilarPlayers({ id, name }) {
    const sameNamePlayers = playersByName.get(normalizeName(name)) ?? [];
    return [...sameNamePlayers, ...listLikelyMatches(name)].filter(player => player.id !== id);
  };
}
