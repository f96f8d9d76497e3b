import { MIGRATIONS } from './migrations';
import { buildMigrationCommands, executeSchemaChange, selectLastIds } from './schemaChanges';

export class NewerSchemaError extends Error {
  name = 'NewerSchemaError';
}

export class MigrationError extends Error {
  name = 'MigrationError';
}

async function selectSchemaVersion(database) {
  const tables = await database.selectRows(
    "SELECT name FROM sqlite_master WHERE name = 'SchemaVersion'",
  );
  if (tables.length === 0) {
    return 0;
  }
  const [{ version }] = await database.selectRows('SELECT version FROM SchemaVersion');
  return version;
}

/** Applies the pending migrations and the version update in one transaction. */
export async function runMigrations(database, migrations = MIGRATIONS) {
  const storedVersion = await selectSchemaVersion(database);
  const targetVersion = migrations.length;
  if (storedVersion > targetVersion) {
    throw new NewerSchemaError(
      `Stored schema version ${storedVersion} exceeds supported version ${targetVersion}`,
    );
  }
  if (storedVersion === targetVersion) {
    return;
  }

  const lastIds = storedVersion === 0 ? [] : await selectLastIds(database);
  try {
    await executeSchemaChange(database, [
      ...buildMigrationCommands(migrations.slice(storedVersion), lastIds),
      { sql: 'UPDATE SchemaVersion SET version = ?', params: [targetVersion] },
    ]);
  } catch (cause) {
    throw new MigrationError(
      `Migration from version ${storedVersion} to ${targetVersion} failed: ${cause.message}`,
      { cause },
    );
  }
}
