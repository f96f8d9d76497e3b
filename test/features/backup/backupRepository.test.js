import { buildBackupFile } from '../../../src/features/backup/backupRepository';
import { createBackupText, dumpUserTables } from '../../builders/backupBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await createLeague(services);
});

describe('buildBackupFile', () => {
  test('names the file with the date', async () => {
    expect((await buildBackupFile(services)).fileName).toBe('tallyside-backup-2027-01-11.json');
  });

  test('includes every table of user data', async () => {
    const { SchemaVersion, ...userTables } = await dumpUserTables(services);
    const { tables } = JSON.parse(await createBackupText(services));
    expect(tables.map(table => table.name).sort()).toEqual(
      [...Object.keys(userTables), 'ChangedRecord'].sort(),
    );
  });

  test('builds a file of exactly the size limit', async () => {
    await createLeague(services, { name: 'Zoë’s ⚽' });
    const { content } = await buildBackupFile(services);
    expect(await buildBackupFile(services, Buffer.byteLength(content))).toMatchObject({ content });
  });

  test('refuses to build a file that is one byte too large to open', async () => {
    await createLeague(services, { name: 'Zoë’s ⚽' });
    const { content } = await buildBackupFile(services);
    await expect(buildBackupFile(services, Buffer.byteLength(content) - 1)).rejects.toThrow(
      'more than a backup can restore',
    );
  });

  test('includes a column that a migration adds', async () => {
    await services.database.executeTransaction([
      { sql: "ALTER TABLE League ADD kitColour TEXT DEFAULT 'mauve'" },
    ]);
    expect(await createBackupText(services)).toContain('mauve');
  });
});
