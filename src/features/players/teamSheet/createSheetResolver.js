/**
 * Returns the react-hook-form resolver of a form with a TeamSheetField. It reports the error of
 * `reviewTeamSheet`, or `emptyMessage` when `hasAdditions(values, keptLines)` is false.
 */
export function createSheetResolver(reviewTeamSheet, hasAdditions, emptyMessage) {
  return function resolveValues(values) {
    const { error, keptLines } = reviewTeamSheet(values);
    const message = error ?? (hasAdditions(values, keptLines) ? undefined : emptyMessage);
    return message
      ? { values: {}, errors: { namesText: { type: 'teamSheet', message } } }
      : { values, errors: {} };
  };
}
