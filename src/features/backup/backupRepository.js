import { buildFileName } from '../export/buildFileName';
import { savePreference, selectPreferences } from '../preferences/preferencesRepository';
import { buildBackupExpression } from './backupFormat';
import { SUMMARY_ITEMS } from './dataSummary';
import { selectTableLayouts } from './selectTableLayouts';

export const LAST_BACKUP_KEY = 'lastBackupAt';
const REMINDER_DISMISSAL_KEY = 'backupReminderDismissedAt';
const REMINDER_GAME_COUNT = 10;

/** Returns `{fileName, content, createdAt}`. One statement reads it, so it is consistent. */
export async function buildBackupFile(services) {
  const createdAt = services.clock.getCurrentTime().toISOString();
  const backupExpression = buildBackupExpression(await selectTableLayouts(services));
  const [{ content }] = await services.database.selectRows(
    `SELECT ${backupExpression} AS content`,
    [createdAt],
  );
  return { fileName: buildFileName(services.clock, ['backup'], 'json'), content, createdAt };
}

/** Records that the backup made at `createdAt` has left the app. */
export function recordBackup(services, createdAt) {
  return savePreference(services, { key: LAST_BACKUP_KEY, value: createdAt });
}

export async function selectDataSummary({ database }) {
  const counts = SUMMARY_ITEMS.map(
    item => `(SELECT count(*) FROM ${item.tableName}) AS ${item.key}`,
  );
  const [summary] = await database.selectRows(`SELECT ${counts.join(', ')}`);
  return summary;
}

/**
 * Returns `{lastBackupAt, newGameCount, isReminderDue}`. A game is new when it was saved after the
 * last backup. A dismissed reminder returns when as many games again have been saved.
 */
export async function selectBackupStatus(services) {
  const preferences = await selectPreferences(services);
  const lastBackupAt = preferences[LAST_BACKUP_KEY] ?? null;
  const [{ newGameCount, undismissedGameCount }] = await services.database.selectRows(
    `SELECT count(*) AS newGameCount, count(*) FILTER (WHERE updatedAt > ?) AS undismissedGameCount
    FROM Game WHERE updatedAt > ?`,
    [preferences[REMINDER_DISMISSAL_KEY] ?? '', lastBackupAt ?? ''],
  );
  return { lastBackupAt, newGameCount, isReminderDue: undismissedGameCount >= REMINDER_GAME_COUNT };
}

export function dismissBackupReminder(services) {
  const dismissedAt = services.clock.getCurrentTime().toISOString();
  return savePreference(services, { key: REMINDER_DISMISSAL_KEY, value: dismissedAt });
}
