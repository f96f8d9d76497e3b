const SUMMARY_LABEL_PATTERN =
  /^((team|season|game|grand|overall) |sub-?)?(totals?|averages?|avg|sum|team)( \(.*\))?:?$/i;
const EXPORTED_PLAYER_ID_PATTERN = /^P\d+-[0-9a-z]+$/i;

/**
 * Tells whether a row holds a spreadsheet's totals or averages. An exported player, and a game with
 * a date, are real whatever their name.
 *
 * @param getText Returns the text of a field in a row.
 */
export function isSummaryRow(row, kind, getText) {
  const hasLabel = () => row.cells.some(cell => SUMMARY_LABEL_PATTERN.test(cell));
  if (kind === 'games') {
    return !/\d/.test(getText(row, 'date')) && hasLabel();
  }
  if (EXPORTED_PLAYER_ID_PATTERN.test(getText(row, 'playerId'))) {
    return false;
  }
  const playerText = getText(row, 'player');
  const hasPlayerName = /[^\d.,\s]/.test(playerText);
  return hasPlayerName ? SUMMARY_LABEL_PATTERN.test(playerText) : hasLabel();
}
