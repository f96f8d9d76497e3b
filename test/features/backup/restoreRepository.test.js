import fc from 'fast-check';
import { MIGRATIONS } from '../../../src/database/migrations';
import { runMigrations } from '../../../src/database/runMigrations';
import { selectBackupStatus } from '../../../src/features/backup/backupRepository';
import { TIMESTAMP_COLUMNS } from '../../../src/features/backup/buildRestoreCommands';
import {
  deleteRestorePoint,
  restoreBackup,
  selectRestorePoints,
  undoRestore,
  validateBackup,
} from '../../../src/features/backup/restoreRepository';
import { deletePlayer, selectPlayers } from '../../../src/features/players/playersRepository';
import { createCustomType, findAssessmentType } from '../../builders/assessmentBuilders';
import {
  createBackupText,
  createPopulatedBackupText,
  dumpUserTables,
} from '../../builders/backupBuilders';
import { createGroup } from '../../builders/comparisonBuilders';
import { createCustomSport, findSport } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { populateDatabase } from '../../builders/populateDatabase';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';
import { openFixture } from '../../support/openFixture';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'Ż', '"', "'", '\\', ',', '\n', '\r\n', '🏀', '=SUM(A1)', '[1]', '07'),
  minLength: 1,
});

let services;
let backupText;

beforeAll(async () => {
  backupText = await createPopulatedBackupText({ name: 'Harriers' });
});

beforeEach(async () => {
  services = await createTestServices();
});

async function selectPlayerNames() {
  return (await selectPlayers(services)).map(player => player.name);
}

async function undoLatestRestore() {
  const [restorePoint] = await selectRestorePoints(services);
  await undoRestore(services, restorePoint.id);
}

describe('validateBackup', () => {
  test('reports when the backup was made and what it holds', async () => {
    expect(await validateBackup(services, backupText)).toEqual({
      createdAt: services.clock.getCurrentTime().toISOString(),
      summary: { leagueCount: 1, gameCount: 1, playerCount: 1, resultCount: 1 },
    });
  });

  test('changes nothing', async () => {
    await populateDatabase(services);
    const tables = await dumpTables(services);
    await validateBackup(services, backupText);
    expect(await dumpTables(services)).toEqual(tables);
  });
});

describe('restoreBackup', () => {
  test('reproduces every table, whatever the names, notes and values', async () => {
    const valuesArbitrary = fc.record({
      name: textArbitrary,
      notes: textArbitrary,
      value: fc.integer({ min: 0, max: 999999000 }).map(thousandths => thousandths / 1000),
    });
    await fc.assert(
      fc.asyncProperty(valuesArbitrary, async values => {
        const sourceServices = await createTestServices();
        await populateDatabase(sourceServices, values);
        await restoreBackup(services, await createBackupText(sourceServices));
        expect(await dumpUserTables(services)).toEqual(await dumpUserTables(sourceServices));
      }),
      { numRuns: 20 },
    );
  });

  test('accepts the backup of a fresh install', async () => {
    await populateDatabase(services);
    await restoreBackup(services, await createBackupText(await createTestServices()));
    expect(await selectPlayerNames()).toEqual([]);
  });

  test('accepts a backup that was saved with a byte order mark and indentation', async () => {
    await restoreBackup(services, `\uFEFF${JSON.stringify(JSON.parse(backupText), null, 2)}\r\n`);
    expect(await selectPlayerNames()).toEqual(['Harriers']);
  });

  test('counts the restored file as the last backup', async () => {
    await restoreBackup(services, backupText);
    const { lastBackupAt } = await selectBackupStatus(services);
    expect(lastBackupAt).toBe(JSON.parse(backupText).createdAt);
  });

  test('does not reuse an id of the replaced data', async () => {
    const replacedPlayers = await createPlayers(services, ['Amir', 'Chloe', 'Jonas']);
    await restoreBackup(services, backupText);
    expect((await createPlayer(services)).id).toBeGreaterThan(replacedPlayers[2].id);
  });

  test('does not reuse an id that was deleted before the backup', async () => {
    const sourceServices = await createTestServices();
    const deletedPlayer = await createPlayer(sourceServices);
    await deletePlayer(sourceServices, deletedPlayer.id);
    await restoreBackup(services, await createBackupText(sourceServices));
    expect((await createPlayer(services)).id).toBeGreaterThan(deletedPlayer.id);
  });

  test('adds the built-in sports and types that the backup lacks', async () => {
    const sourceServices = await createTestServices();
    await sourceServices.database.executeTransaction([
      { sql: "DELETE FROM Sport WHERE key = 'golf'" },
      { sql: "DELETE FROM AssessmentType WHERE key = 'pushUps'" },
    ]);
    await restoreBackup(services, await createBackupText(sourceServices));
    expect(await findSport(services, 'golf')).toBeDefined();
    expect(await findAssessmentType(services, 'pushUps')).toBeDefined();
  });

  test('applies later migrations to the rows of an older backup', async () => {
    const laterMigrations = [
      ...MIGRATIONS,
      [
        'ALTER TABLE Player RENAME name TO fullName',
        'UPDATE Player SET fullName = upper(fullName)',
      ],
    ];
    await runMigrations(services.database, laterMigrations);
    await restoreBackup(services, backupText, laterMigrations);
    expect(await dumpTables(services)).toMatchObject({
      Player: [{ fullName: 'HARRIERS' }],
      SchemaVersion: [{ version: laterMigrations.length }],
    });
  });

  test('recreates every table, index, trigger and view', async () => {
    // Renaming a table quotes its name.
    const schemaQuery = `SELECT replace(sql, '"', '') AS sql FROM sqlite_master ORDER BY name`;
    const schema = await services.database.selectRows(schemaQuery);
    await restoreBackup(services, backupText);
    expect(await services.database.selectRows(schemaQuery)).toEqual(schema);
  });

  test('checks every column that holds a timestamp', async () => {
    const tables = await dumpUserTables(await openFixture('version1-full.sqlite'));
    const timestampColumns = Object.entries(tables).flatMap(([tableName, [firstRow = {}]]) =>
      Object.keys(firstRow)
        .filter(column => /^\d{4}-.+T.+Z$/.test(firstRow[column]))
        .map(column => [tableName, column]),
    );
    expect(TIMESTAMP_COLUMNS).toEqual(expect.arrayContaining(timestampColumns));
  });
});

describe('restoring over data that is only', () => {
  test.each([
    ['built in leaves no restore point', () => {}, 0],
    ['a custom sport leaves a restore point', createCustomSport, 1],
    ['a custom assessment leaves a restore point', createCustomType, 1],
    ['an empty group leaves a restore point', createGroup, 1],
  ])('%s', async (_description, createData, expectedCount) => {
    await createData(services);
    await restoreBackup(services, backupText);
    expect(await selectRestorePoints(services)).toHaveLength(expectedCount);
  });
});

describe('restore points', () => {
  beforeEach(() => createCustomType(services));

  test('deleting ten of them returns the database to its size after one restore', async () => {
    async function measureSizeAfterRestores(restoreCount) {
      for (let index = 0; index < restoreCount; index += 1) {
        await restoreBackup(services, backupText);
      }
      for (const { id } of await selectRestorePoints(services)) {
        await deleteRestorePoint(services, id);
      }
      return services.database.exportBytes().length;
    }
    const firstSize = await measureSizeAfterRestores(1);
    expect(await measureSizeAfterRestores(10)).toBe(firstSize);
  });

  test('undoing a restore brings back every table', async () => {
    await populateDatabase(services);
    const tables = await dumpUserTables(services);
    await restoreBackup(services, backupText);
    await undoLatestRestore();
    expect(await dumpUserTables(services)).toEqual(tables);
  });

  test('undoing keeps what was added since the restore', async () => {
    await restoreBackup(services, backupText);
    await createPlayer(services, { name: 'Theo' });
    await undoLatestRestore();
    await undoLatestRestore();
    expect(await selectPlayerNames()).toEqual(['Harriers', 'Theo']);
  });

  test('a second restore keeps the data that the first one replaced', async () => {
    await createPlayer(services, { name: 'Theo' });
    await restoreBackup(services, backupText);
    await restoreBackup(services, backupText);
    const restorePoints = await selectRestorePoints(services);
    await undoRestore(services, restorePoints.at(-1).id);
    expect(await selectPlayerNames()).toEqual(['Theo']);
  });

  test('restore points survive a later migration that changes their table', async () => {
    const laterMigrations = [...MIGRATIONS, ['ALTER TABLE RestorePoint ADD label TEXT']];
    await restoreBackup(services, backupText);
    await runMigrations(services.database, laterMigrations);
    await restoreBackup(services, backupText, laterMigrations);
    expect(await selectRestorePoints(services)).toHaveLength(2);
  });

  test('a backup does not contain replaced data', async () => {
    await createPlayer(services, { name: 'Theo' });
    await restoreBackup(services, backupText);
    expect(await createBackupText(services)).not.toContain('Theo');
  });

  test('a deleted restore point cannot be brought back', async () => {
    await restoreBackup(services, backupText);
    const [{ id }] = await selectRestorePoints(services);
    await deleteRestorePoint(services, id);
    await expect(undoRestore(services, id)).rejects.toThrow('no longer on this phone');
  });
});
