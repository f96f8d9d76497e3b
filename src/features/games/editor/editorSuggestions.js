import { groupBy } from '../../../utils/collections';
import { normalizeName } from '../../../utils/text';

/** Returns `{name}` for each distinct value of `fieldName` in `games`, in order of appearance. */
export function listDistinctNames(games, fieldName) {
  const names = [...new Set(games.map(game => game[fieldName]))].filter(Boolean);
  return [...groupBy(names, normalizeName).values()].map(([name]) => ({ name }));
}

export function findDuplicateGame(games, { opponent, date }) {
  return games.find(
    game => game.date === date && normalizeName(game.opponent) === normalizeName(opponent),
  );
}
