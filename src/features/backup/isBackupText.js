/**
 * Returns whether an opened file belongs to Restore and not to Import. It is true for the start of
 * any JSON object, so that Restore can say why it refuses a truncated or foreign one.
 */
export function isBackupText(text) {
  return /^\s*\{\s*(["}]|$)/.test(text);
}
