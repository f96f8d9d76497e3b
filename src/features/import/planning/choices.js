/** The target of a column, player or assessment for which a new record is created. */
export const CREATE = 'create';

/** The target of a column that holds the results of the assessment that its header names. */
export const RESULTS = 'results';

/** The target of a column that is not imported. */
export const IGNORE = 'ignore';

/**
 * What the user has decided; anything absent is detected. Besides these maps it may hold
 * `dateOrder`, `decimalSeparator` and `scoreOrder`.
 */
export const NO_CHOICES = {
  /** Column index to a field name, a stat id, CREATE, RESULTS or IGNORE. */
  columns: {},
  /** Player match key to a player id, CREATE, or the key of another player match. */
  players: {},
  /** Type match key to a type id or CREATE. */
  types: {},
  /** The `definitionKey` of a new stat or type to `{valueType, higherIsBetter, isScoring}`. */
  definitions: {},
};

/** Returns `choices` with `entries` merged into its map `mapName`. */
export function addChoices(choices, mapName, entries) {
  return { ...choices, [mapName]: { ...choices[mapName], ...entries } };
}

/** Returns `choices` with the column at `index` as the only one that has the field or stat. */
export function chooseColumnTarget(choices, index, target) {
  const isExclusive = ![CREATE, RESULTS, IGNORE].includes(target);
  const otherEntries = Object.entries(choices.columns).filter(
    ([, otherTarget]) => !isExclusive || otherTarget !== target,
  );
  return { ...choices, columns: { ...Object.fromEntries(otherEntries), [index]: target } };
}
