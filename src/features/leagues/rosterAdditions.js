import { array, object, string } from 'yup';
import { groupBy } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { parseNameList } from './parseNameList';

/** Returns `{name, matches}` for each of `names`; `matches` are the players who have that name. */
function matchPlayerNames(names, players) {
  const playersByName = groupBy(players, player => normalizeName(player.name));
  return names.map(name => ({ name, matches: playersByName.get(normalizeName(name)) ?? [] }));
}

/**
 * Resolves the Add players form to the `playerIds` and `newPlayerNames` of addToRoster, or to an
 * `error` for the user. A typed name is the stored player of that name unless it is in
 * `distinctNames`. `matchedNames` lists the typed names to which that choice applies.
 */
export function resolveRosterAdditions({ namesText, selectedIds, distinctNames }, players) {
  const { names = [], error } = parseNameList(namesText);
  const typedNames = matchPlayerNames(names, players);
  const isNew = ({ name, matches }) => matches.length === 0 || distinctNames.includes(name);
  const storedNames = typedNames.filter(typedName => !isNew(typedName));
  const ambiguousName = storedNames.find(({ matches }) => matches.length > 1)?.name;

  return {
    error: ambiguousName
      ? `Several players are called ${ambiguousName}. Remove the name, and pick the right one under Existing.`
      : error,
    matchedNames: typedNames.filter(({ matches }) => matches.length > 0),
    newPlayerNames: typedNames.filter(isNew).map(({ name }) => name),
    playerIds: [...new Set([...selectedIds, ...storedNames.map(({ matches }) => matches[0].id)])],
  };
}

export function createRosterAdditionsSchema(players) {
  return object({
    namesText: string().ensure(),
    selectedIds: array(),
    distinctNames: array(),
  }).test('additions', (values, context) => {
    const { error, playerIds, newPlayerNames } = resolveRosterAdditions(values, players);
    const isEmpty = playerIds.length + newPlayerNames.length === 0;
    const message = isEmpty ? (error ?? 'Enter at least one name') : error;
    // A message function keeps yup from interpolating "${...}" in the user's text.
    return !message || context.createError({ path: 'namesText', message: () => message });
  });
}
