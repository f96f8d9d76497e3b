import fc from 'fast-check';
import { MIGRATIONS } from '../../../src/database/migrations';
import { InvalidBackupError, RefusalMessage } from '../../../src/features/backup/backupFormat';
import { restoreBackup, validateBackup } from '../../../src/features/backup/restoreRepository';
import { selectLeagues } from '../../../src/features/leagues/leaguesRepository';
import { createPopulatedBackupText } from '../../builders/backupBuilders';
import { populateDatabase } from '../../builders/populateDatabase';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';
import { readFixture } from '../../support/openFixture';

let services;
let backupText;

beforeAll(async () => {
  backupText = await createPopulatedBackupText({ name: 'Harriers' });
});

beforeEach(async () => {
  services = await createTestServices();
});

/** Returns the backup `text` after `applyEdit(backup, tablesByName)`. */
function editBackup(applyEdit, text = backupText) {
  const backup = JSON.parse(text);
  applyEdit(backup, Object.fromEntries(backup.tables.map(table => [table.name, table])));
  return JSON.stringify(backup);
}

function setCell(table, column, value) {
  table.rows[0][table.columns.indexOf(column)] = value;
}

function createOrphanedBackup() {
  return editBackup((_backup, { Player }) => Player.rows.pop());
}

describe('refusals', () => {
  test.each(['{"name":"another app"}', '{"name":', '[]', 'null', ''])(
    '%j is foreign',
    async text => {
      await expect(validateBackup(services, text)).rejects.toThrow(RefusalMessage.FOREIGN);
    },
  );

  test('a backup cut at any position after its format name is incomplete', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 30, max: backupText.length - 1 }), length =>
        expect(validateBackup(services, backupText.slice(0, length))).rejects.toThrow(
          RefusalMessage.TRUNCATED,
        ),
      ),
    );
  });

  test('a newer version is named as the reason, whatever its structure', async () => {
    const text = JSON.stringify({
      format: 'tallyside-backup',
      schemaVersion: MIGRATIONS.length + 1,
    });
    await expect(validateBackup(services, text)).rejects.toThrow(RefusalMessage.NEWER);
  });

  test.each([
    ['a missing table', backup => backup.tables.pop()],
    ['an invalid creation time', backup => Object.assign(backup, { createdAt: 'yesterday' })],
    ['a table of the phone', (_, { Draft }) => Object.assign(Draft, { name: 'restorepoint' })],
    ['SQL as a column name', (_, { Game }) => Game.columns.fill('id") --', 0, 1)],
    ['a short row', (_, { Game }) => Game.rows[0].pop()],
    ['a long row', (_, { Game }) => Game.rows[0].push(1)],
    ['a row that is no list', (_, { Draft }) => Draft.rows.push(null)],
    ['rows that are no list', (_, { Draft }) => Object.assign(Draft, { rows: {} })],
    ['tables that are no list', (backup, tables) => Object.assign(backup, { tables })],
    ['a repeated table', (backup, { Draft }) => backup.tables.push({ ...Draft, rows: [] })],
    ['a repeated row', (_, { Game }) => Game.rows.push(Game.rows[0])],
    ['a missing parent row', (_, { League }) => League.rows.pop()],
    ['a result that contradicts the score', (_, { Game }) => setCell(Game, 'result', 'L')],
    ['text as a value', (_, { StatEntry }) => setCell(StatEntry, 'value', 'two')],
    ['an invalid timestamp', (_, { Game }) => setCell(Game, 'updatedAt', 'last week')],
    [
      'a snapshot that is not JSON',
      (_, { GameRevision }) => setCell(GameRevision, 'snapshot', '{'),
    ],
  ])('a backup with %s is damaged', async (_description, applyEdit) => {
    await expect(validateBackup(services, editBackup(applyEdit))).rejects.toThrow(
      RefusalMessage.DAMAGED,
    );
  });

  test.each([
    [
      'table',
      backup =>
        backup.tables.splice(
          backup.tables.findIndex(({ name }) => name === 'StatEntry'),
          1,
        ),
    ],
    ['column', (_, { Game }) => [Game.columns, ...Game.rows].forEach(cells => cells.splice(2, 1))],
  ])('a format 1 backup with a missing %s is damaged', async (_description, applyEdit) => {
    const text = editBackup(applyEdit, readFixture('version1-full.json').toString());
    await expect(validateBackup(services, text)).rejects.toThrow(RefusalMessage.DAMAGED);
  });

  test('a backup with an infinite value is damaged', async () => {
    const text = editBackup((_, { StatEntry }) => setCell(StatEntry, 'value', 'INFINITY'));
    await expect(validateBackup(services, text.replace('"INFINITY"', '1e999'))).rejects.toThrow(
      RefusalMessage.DAMAGED,
    );
  });

  test('a refused restore changes nothing', async () => {
    await populateDatabase(services);
    const tables = await dumpTables(services);
    await expect(restoreBackup(services, createOrphanedBackup())).rejects.toThrow(
      InvalidBackupError,
    );
    expect(await dumpTables(services)).toEqual(tables);
  });

  test('a refused restore does not affect the next one', async () => {
    await expect(restoreBackup(services, createOrphanedBackup())).rejects.toThrow(
      InvalidBackupError,
    );
    await restoreBackup(services, backupText);
    expect(await selectLeagues(services)).toMatchObject([{ name: 'Harriers' }]);
  });
});

describe('fuzzing gives a summary or an InvalidBackupError', () => {
  async function expectNamedOutcome(text) {
    const outcome = await validateBackup(services, text).then(
      () => 'summary',
      error => (error instanceof InvalidBackupError ? error.name : error.message),
    );
    expect(['summary', 'InvalidBackupError']).toContain(outcome);
  }

  /** Follows `steps` into `node`, each choosing a child, and replaces the value that they reach. */
  function replaceValue(node, [step, ...laterSteps], value) {
    const keys = Object.keys(node);
    const key = keys[step % keys.length];
    if (laterSteps.length > 0 && node[key] instanceof Object) {
      replaceValue(node[key], laterSteps, value);
    } else {
      node[key] = value;
    }
  }

  test('for spliced text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(backupText.length), fc.nat(5), fc.string(), (start, length, text) =>
        expectNamedOutcome(backupText.slice(0, start) + text + backupText.slice(start + length)),
      ),
    );
  });

  test('for any JSON value at any position', async () => {
    const stepsArbitrary = fc.array(fc.nat(1000), { minLength: 1, maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, fc.jsonValue({ maxDepth: 1 }), (steps, value) =>
        expectNamedOutcome(editBackup(backup => replaceValue(backup, steps, value))),
      ),
      { numRuns: 300 },
    );
  });

  test('for any value in any cell', async () => {
    const cellArbitrary = fc.oneof(fc.constant(null), fc.integer(), fc.double(), fc.string());
    await fc.assert(
      fc.asyncProperty(fc.nat(1000), fc.nat(1000), cellArbitrary, (tableStep, columnStep, value) =>
        expectNamedOutcome(
          editBackup(({ tables }) => {
            const firstRows = tables.flatMap(table => table.rows.slice(0, 1));
            replaceValue(firstRows, [tableStep, columnStep], value);
          }),
        ),
      ),
    );
  });
});
