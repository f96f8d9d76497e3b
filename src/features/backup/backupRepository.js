import { CHANGE_LOG_TABLE_NAME, CHANGE_NUMBER_SQL } from '../../database/changeLog';
import { selectTableLayouts } from '../../database/selectTableLayouts';
import { UserFacingError } from '../../utils/UserFacingError';
import { buildFileName } from '../export/buildFileName';
import { buildPreferenceCommand, selectPreferences } from '../preferences/preferencesRepository';
import { buildBackupExpression, MAX_BACKUP_MEGABYTES, MAX_BACKUP_SIZE } from './backupFormat';
import { SUMMARY_ITEMS, summarizeTables } from './dataSummary';

const LAST_BACKUP_KEY = 'lastBackupAt';
const REMINDER_CHANGE_COUNT = 10;

const OVERSIZED_DATA_MESSAGE =
  `Your data is over ${MAX_BACKUP_MEGABYTES} MB, more than a backup can restore. ` +
  'Export an old league as CSV and delete it, then back up.';

/** A row in these tables does not show that the user has entered anything. */
const SUPPORTING_TABLE_NAMES = [CHANGE_LOG_TABLE_NAME, 'Preference', 'StatDef'];

/**
 * Returns `{fileName, content, createdAt, changeNumber}`. One statement reads it, so it is
 * consistent. Refuses to build a file of more than `maxSize` bytes, which could not be opened.
 */
export async function buildBackupFile({ clock, database }, maxSize = MAX_BACKUP_SIZE) {
  const createdAt = clock.getCurrentTime().toISOString();
  const tableLayouts = await selectTableLayouts(database);
  const [backup] = await database.selectRows(
    `WITH Backup AS MATERIALIZED
      (SELECT ${buildBackupExpression(tableLayouts, [CHANGE_LOG_TABLE_NAME])} AS content)
    SELECT content, ${CHANGE_NUMBER_SQL} AS changeNumber
    FROM Backup WHERE octet_length(content) <= ?`,
    [createdAt, maxSize],
  );
  if (!backup) {
    throw new UserFacingError(OVERSIZED_DATA_MESSAGE);
  }
  return { ...backup, fileName: buildFileName(clock, ['backup'], 'json'), createdAt };
}

/** Builds the commands that mark the changes up to `changeNumber` as backed up at `createdAt`. */
export function buildBackupRecordCommands({ createdAt, changeNumber = Number.MAX_SAFE_INTEGER }) {
  return [
    buildPreferenceCommand(LAST_BACKUP_KEY, createdAt),
    { sql: 'DELETE FROM ChangedRecord WHERE id <= ?', params: [changeNumber] },
  ];
}

/** Records that a file of buildBackupFile has left the app. Later changes stay in the log. */
export async function recordBackup({ database }, { createdAt, changeNumber }) {
  await database.executeTransaction(buildBackupRecordCommands({ createdAt, changeNumber }));
}

/** Returns a count per SUMMARY_ITEMS key, and `hasUserData`, which covers every table. */
export async function selectDataSummary({ database }) {
  const counts = SUMMARY_ITEMS.map(
    item => `(SELECT count(*) FROM ${item.tableName}) AS ${item.key}`,
  );
  const conditions = (await selectTableLayouts(database))
    .filter(({ name }) => !SUPPORTING_TABLE_NAMES.includes(name))
    .map(({ name, columns }) => {
      const filter = columns.includes('isCustom') ? 'WHERE isCustom' : '';
      return `EXISTS (SELECT 1 FROM "${name}" ${filter})`;
    });
  const [summary] = await database.selectRows(
    `SELECT ${counts.join(', ')}, ${conditions.join(' OR ')} AS hasUserData`,
  );
  return { ...summary, hasUserData: Boolean(summary.hasUserData) };
}

/**
 * Returns `{lastBackupAt, changeCount, changeSummary, isReminderDue}`. `changeCount` is the number
 * of records that were added, edited or deleted since the last backup, and `changeSummary` counts
 * those of SUMMARY_ITEMS. A dismissed reminder returns after as many changes again.
 */
export async function selectBackupStatus(services) {
  const { database } = services;
  const preferences = await selectPreferences(services);
  const tables = await database.selectRows(
    'SELECT tableName AS name, count(*) AS rowCount FROM ChangedRecord GROUP BY tableName',
  );
  const undismissedChanges = await database.selectRows(
    'SELECT id FROM ChangedRecord WHERE NOT isReminderDismissed LIMIT ?',
    [REMINDER_CHANGE_COUNT],
  );
  return {
    lastBackupAt: preferences[LAST_BACKUP_KEY] ?? null,
    changeCount: tables.reduce((total, { rowCount }) => total + rowCount, 0),
    changeSummary: summarizeTables(tables),
    isReminderDue: undismissedChanges.length === REMINDER_CHANGE_COUNT,
  };
}

export async function dismissBackupReminder({ database }) {
  await database.executeTransaction([
    { sql: 'UPDATE ChangedRecord SET isReminderDismissed = 1 WHERE NOT isReminderDismissed' },
  ]);
}
