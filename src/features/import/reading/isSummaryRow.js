const SUMMARY_LABEL_PATTERN =
  /^((team|season|game|grand|overall) |sub-?)?(totals?|averages?|avg|sum|team)( \(.*\))?:?$/i;
const EXPORTED_PLAYER_ID_PATTERN = /^P\d+-[0-9a-z]+$/i;

/**
 * Tells whether a row holds a spreadsheet's totals or averages. An exported player, and a game with
 * a date, are real whatever their name.
 *
 * @param getText Returns the text of a field in this row.
 */
export function isSummaryRow({ cells }, kind, getText) {
  const hasLabel = () => cells.some(cell => SUMMARY_LABEL_PATTERN.test(cell));
  if (kind === 'games') {
    return !/\d/.test(getText('date')) && hasLabel();
  }
  if (EXPORTED_PLAYER_ID_PATTERN.test(getText('playerId'))) {
    return false;
  }
  const hasPlayerName = /[^\d.,\s]/.test(getText('player'));
  return hasPlayerName ? SUMMARY_LABEL_PATTERN.test(getText('player')) : hasLabel();
}
