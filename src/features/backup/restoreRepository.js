import { MIGRATIONS } from '../../database/migrations';
import { executeSchemaChange, selectLastIds } from '../../database/schemaChanges';
import { selectTableLayouts } from '../../database/selectTableLayouts';
import { UserFacingError } from '../../utils/UserFacingError';
import {
  buildBackupExpression,
  InvalidBackupError,
  parseBackup,
  RefusalMessage,
} from './backupFormat';
import { buildBackupRecordCommands, selectDataSummary } from './backupRepository';
import { buildRestoreCommands } from './buildRestoreCommands';
import { summarizeTables } from './dataSummary';
import { synchronizeBuiltInRows } from './synchronizeBuiltInRows';

// The phone's library reports no error code, so a refused row is recognised by SQLite's message.
const INVALID_ROW_PATTERN =
  /constraint failed|cannot store|datatype mismatch|malformed JSON|non-deterministic/;

/**
 * Building an index once is faster than updating it for each row, and a check needs none. An older
 * backup keeps the indexes of its own version, which its migrations use.
 */
async function selectDeferredIndexes(database, backup, migrations) {
  return backup.schemaVersion === migrations.length
    ? database.selectRows("SELECT name, sql FROM sqlite_master WHERE sql GLOB 'CREATE INDEX *'")
    : [];
}

async function planRestore({ database }, text, migrations) {
  const backup = await parseBackup(database, text, migrations.length);
  const views = await database.selectRows("SELECT name FROM sqlite_master WHERE type = 'view'");
  const indexes = await selectDeferredIndexes(database, backup, migrations);
  const checkCommands = buildRestoreCommands({
    backup,
    currentLastIds: await selectLastIds(database),
    droppedIndexNames: indexes.map(index => index.name),
    migrations,
    tableLayouts: await selectTableLayouts(database),
    viewNames: views.map(view => view.name),
  });
  const commands = [...checkCommands, ...indexes.map(({ sql }) => ({ sql }))];
  return { backup, checkCommands, commands };
}

async function executeRestore({ database }, commands, options) {
  try {
    await executeSchemaChange(database, commands, options);
  } catch (error) {
    if (INVALID_ROW_PATTERN.test(error.message)) {
      throw new InvalidBackupError(RefusalMessage.DAMAGED, { cause: error });
    }
    throw error;
  }
}

/** Builds the commands that store the current data as a restore point: none for empty data. */
async function planRestorePoint(services) {
  const { hasUserData, ...summary } = await selectDataSummary(services);
  if (!hasUserData) {
    return [];
  }
  const replacedAt = services.clock.getCurrentTime().toISOString();
  const backupExpression = buildBackupExpression(await selectTableLayouts(services.database));
  return [
    {
      sql: `INSERT INTO RestorePoint (replacedAt, summary, backupText)
        VALUES (?, ?, ${backupExpression})`,
      params: [replacedAt, JSON.stringify(summary), replacedAt],
    },
  ];
}

/** Runs `commands` in the transaction that stores the current data as a restore point. */
async function replaceData(services, commands) {
  await executeRestore(services, [...(await planRestorePoint(services)), ...commands]);
  // The restore has committed, so a failure here does not fail it. The next launch retries.
  await synchronizeBuiltInRows(services).catch(services.logError);
}

/**
 * Checks every row of the backup `text` by restoring it and rolling back.
 * Returns `{createdAt, summary}` or throws InvalidBackupError.
 */
export async function validateBackup(services, text, migrations = MIGRATIONS) {
  const { backup, checkCommands } = await planRestore(services, text, migrations);
  await executeRestore(services, checkCommands, { isDryRun: true });
  return { createdAt: backup.createdAt, summary: summarizeTables(backup.tables) };
}

export async function restoreBackup(services, text, migrations = MIGRATIONS) {
  const { backup, commands } = await planRestore(services, text, migrations);
  await replaceData(services, [
    ...commands,
    ...buildBackupRecordCommands({ createdAt: backup.createdAt }),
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
export async function undoRestore(services, restorePointId, migrations = MIGRATIONS) {
  const [restorePoint] = await services.database.selectRows(
    'SELECT backupText FROM RestorePoint WHERE id = ?',
    [restorePointId],
  );
  if (!restorePoint) {
    throw new UserFacingError('That copy is no longer on this phone.');
  }
  const { commands } = await planRestore(services, restorePoint.backupText, migrations);
  await replaceData(services, [...commands, buildDeleteCommand(restorePointId)]);
}

export async function deleteRestorePoint({ database, logError }, restorePointId) {
  await database.executeTransaction([buildDeleteCommand(restorePointId)]);
  // Compacting needs free storage. Without it, later writes reuse the space instead.
  await database.compactDatabase().catch(logError);
}
