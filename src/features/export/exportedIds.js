// A row id is unique on one phone only. A creation time is appended so that a file from another
// phone does not match an unrelated row. The letter keeps a spreadsheet from reading a number.

function formatExportedId(prefix, id, createdAt) {
  return `${prefix}${id}-${Date.parse(createdAt).toString(36)}`;
}

/** Returns the Game ID cell. An imported game keeps the Game ID of its source file. */
export function formatGameId({ id, sourceId }, league) {
  return sourceId ?? formatExportedId('G', id, league.createdAt);
}

/** Returns the Player ID cell. */
export function formatPlayerId({ id, createdAt }) {
  return formatExportedId('P', id, createdAt);
}
