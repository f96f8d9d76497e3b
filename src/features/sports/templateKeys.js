export function qualifyKey(sport, localKey) {
  return `${sport.key}.${localKey}`;
}

export function qualifyKeys(sport, localKeys) {
  return localKeys.map(localKey => qualifyKey(sport, localKey));
}

/** Expands a list of stat keys, or an object from stat key to weight, to `{statKey, weight}`. */
export function expandTerms(sport, terms) {
  const entries = Array.isArray(terms) ? terms.map(key => [key, 1]) : Object.entries(terms);
  return entries.map(([key, weight]) => ({ statKey: qualifyKey(sport, key), weight }));
}
