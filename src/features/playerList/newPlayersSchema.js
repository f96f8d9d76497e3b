import { object, string } from 'yup';
import { normalizeName } from '../../utils/text';
import { parseNameList } from '../leagues/parseNameList';

/**
 * Splits the names in `namesText` into `newNames` and the `existingNames` that one of `players`
 * already has. Both are empty when there is an `error` for the user.
 */
export function partitionNames(namesText, players) {
  const { names = [], error } = parseNameList(namesText);
  const existingKeys = new Set(players.map(player => normalizeName(player.name)));
  const isExisting = name => existingKeys.has(normalizeName(name));
  return {
    error,
    existingNames: names.filter(isExisting),
    newNames: names.filter(name => !isExisting(name)),
  };
}

export function createNewPlayersSchema(players) {
  return object({
    namesText: string().test('names', (namesText, context) => {
      const { error = 'Enter at least one new name', newNames } = partitionNames(
        namesText,
        players,
      );
      // A message function keeps yup from interpolating "${...}" in the user's text.
      return newNames.length > 0 || context.createError({ message: () => error });
    }),
  });
}
