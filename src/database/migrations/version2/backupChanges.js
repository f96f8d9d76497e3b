const LAST_BACKUP_TIME = "(SELECT value ->> '$' FROM Preference WHERE key = 'lastBackupAt')";

/** Logs the rows whose `timeExpression` follows the last backup, or all without one. */
function buildSeedStatement(tableName, timeExpression) {
  return `INSERT INTO ChangedRecord (tableName, recordId)
    SELECT '${tableName}', id FROM ${tableName}
    WHERE ${timeExpression} > ifnull(${LAST_BACKUP_TIME}, '')`;
}

export const backupChanges = [
  // See changeLog.js. A record's id here is renewed by each change to it.
  `CREATE TABLE ChangedRecord (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    tableName TEXT NOT NULL,
    recordId INTEGER NOT NULL,
    isReminderDismissed INTEGER NOT NULL DEFAULT 0 CHECK (isReminderDismissed IN (0, 1)),
    UNIQUE (tableName, recordId)
  ) STRICT`,
  buildSeedStatement('League', 'createdAt'),
  buildSeedStatement('Game', 'updatedAt'),
  buildSeedStatement('Player', 'createdAt'),
  buildSeedStatement('AssessmentResult', 'date'),
  // Format 1 dates no other edit or deletion, so its last backup is never reported as complete.
  `INSERT INTO ChangedRecord (tableName, recordId)
    SELECT 'SchemaVersion', 0 WHERE ${LAST_BACKUP_TIME} IS NOT NULL`,
  "DELETE FROM Preference WHERE key = 'backupReminderDismissedAt'",
];
