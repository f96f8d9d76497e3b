// A merge is `{keptId, removedId, choices}`. Where both players have a different value, `choices`
// maps the key of that conflict to the id of the player whose value stays.

export function isConflict(keptValue, removedValue) {
  return keptValue !== null && removedValue !== null && keptValue !== removedValue;
}

/** Returns the value that stays. A blank is null. */
export function pickValue({ removedId, choices }, conflictKey, keptValue, removedValue) {
  return choices[conflictKey] === removedId
    ? (removedValue ?? keptValue)
    : (keptValue ?? removedValue);
}
