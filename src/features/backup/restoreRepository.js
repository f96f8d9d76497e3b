import { MIGRATIONS } from '../../database/migrations';
import { UserFacingError } from '../../utils/UserFacingError';
import { synchronizeBuiltInTypes } from '../assessments/synchronizeBuiltInTypes';
import { buildPreferenceCommand } from '../preferences/preferencesRepository';
import { synchronizeBuiltInSports } from '../sports/synchronizeBuiltInSports';
import {
  buildBackupExpression,
  InvalidBackupError,
  parseBackup,
  RefusalMessage,
} from './backupFormat';
import { LAST_BACKUP_KEY, selectDataSummary } from './backupRepository';
import { buildRestoreCommands } from './buildRestoreCommands';
import { summarizeBackup } from './dataSummary';
import { selectTableLayouts } from './selectTableLayouts';

// The phone's library reports no error code, so a refused row is recognised by SQLite's message.
const INVALID_ROW_PATTERN =
  /constraint failed|cannot store|datatype mismatch|malformed JSON|non-deterministic/;

function listColumns(tables) {
  return tables
    .flatMap(({ name, columns }) => columns.map(column => `${name}.${column}`))
    .sort()
    .join();
}

async function planRestore(services, text, migrations) {
  const backup = parseBackup(text, migrations.length);
  const tableLayouts = await selectTableLayouts(services);
  const isCurrentVersion = backup.schemaVersion === migrations.length;
  if (isCurrentVersion && listColumns(backup.tables) !== listColumns(tableLayouts)) {
    throw new InvalidBackupError(RefusalMessage.DAMAGED);
  }
  const currentLastIds = await services.database.selectRows(
    'SELECT name, seq AS id FROM sqlite_sequence',
  );
  const commands = buildRestoreCommands({ backup, currentLastIds, migrations, tableLayouts });
  return { backup, commands };
}

async function executeRestore({ database }, commands) {
  try {
    await database.executeTransaction(commands);
  } catch (error) {
    if (INVALID_ROW_PATTERN.test(error.message)) {
      throw new InvalidBackupError(RefusalMessage.DAMAGED, { cause: error });
    }
    throw error;
  }
}

/** Runs `commands` in the transaction that stores the current data as a restore point. */
async function replaceData(services, commands) {
  const replacedAt = services.clock.getCurrentTime().toISOString();
  const summary = await selectDataSummary(services);
  const backupExpression = buildBackupExpression(await selectTableLayouts(services));
  await executeRestore(services, [
    {
      sql: `INSERT INTO RestorePoint (replacedAt, summary, backupText)
        VALUES (?, ?, ${backupExpression})`,
      params: [replacedAt, JSON.stringify(summary), replacedAt],
    },
    ...commands,
  ]);

  // The data is already replaced, so a failure here is no failed restore. The next launch retries.
  try {
    await synchronizeBuiltInSports(services);
    await synchronizeBuiltInTypes(services);
  } catch (error) {
    services.logError(error);
  }
}

/**
 * Checks every row of the backup `text` by restoring it and rolling back.
 * Returns `{createdAt, summary}` or throws InvalidBackupError.
 */
export async function validateBackup(services, text, migrations = MIGRATIONS) {
  const { backup, commands } = await planRestore(services, text, migrations);
  await executeRestore(services, [
    { sql: 'SAVEPOINT validation' },
    ...commands,
    { sql: 'ROLLBACK TO validation' },
  ]);
  return { createdAt: backup.createdAt, summary: summarizeBackup(backup) };
}

export async function restoreBackup(services, text, migrations = MIGRATIONS) {
  const { backup, commands } = await planRestore(services, text, migrations);
  await replaceData(services, [
    ...commands,
    buildPreferenceCommand(LAST_BACKUP_KEY, backup.createdAt),
  ]);
}

/** Returns `[{id, replacedAt, summary}]`, newest first. */
export async function selectRestorePoints({ database }) {
  const rows = await database.selectRows(
    'SELECT id, replacedAt, summary FROM RestorePoint ORDER BY id DESC',
  );
  return rows.map(row => ({ ...row, summary: JSON.parse(row.summary) }));
}

function buildDeleteCommand(restorePointId) {
  return { sql: 'DELETE FROM RestorePoint WHERE id = ?', params: [restorePointId] };
}

/** Exchanges the current data with a restore point, so work done since the restore is kept. */
export async function undoRestore(services, restorePointId) {
  const [restorePoint] = await services.database.selectRows(
    'SELECT backupText FROM RestorePoint WHERE id = ?',
    [restorePointId],
  );
  if (!restorePoint) {
    throw new UserFacingError('That copy is no longer on this phone.');
  }
  const { commands } = await planRestore(services, restorePoint.backupText, MIGRATIONS);
  await replaceData(services, [...commands, buildDeleteCommand(restorePointId)]);
}

export async function deleteRestorePoint({ database }, restorePointId) {
  await database.executeTransaction([buildDeleteCommand(restorePointId)]);
}
