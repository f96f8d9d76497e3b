import { addMinutes } from 'date-fns';
import {
  buildBackupFile,
  dismissBackupReminder,
  selectBackupStatus,
} from '../../../src/features/backup/backupRepository';
import { createBackupText, dumpUserTables } from '../../builders/backupBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let league;

beforeEach(async () => {
  services = await createTestServices();
  league = await createLeague(services);
});

async function recordLaterGames(gameCount) {
  services.clock.setCurrentTime(addMinutes(services.clock.getCurrentTime(), 1));
  for (let index = 0; index < gameCount; index += 1) {
    await recordGame(services, { leagueId: league.id });
  }
}

describe('buildBackupFile', () => {
  test('names the file with the date', async () => {
    expect((await buildBackupFile(services)).fileName).toBe('tallyside-backup-2027-01-11.json');
  });

  test('includes every table of user data', async () => {
    const { SchemaVersion, ...userTables } = await dumpUserTables(services);
    const { tables } = JSON.parse(await createBackupText(services));
    expect(tables.map(table => table.name).sort()).toEqual(Object.keys(userTables).sort());
  });

  test('includes a column that a migration adds', async () => {
    await services.database.executeTransaction([
      { sql: "ALTER TABLE League ADD kitColour TEXT DEFAULT 'mauve'" },
    ]);
    expect(await createBackupText(services)).toContain('mauve');
  });
});

describe('the reminder', () => {
  test.each([
    [9, false],
    [10, true],
  ])('with %i games and no backup, isReminderDue is %s', async (gameCount, isReminderDue) => {
    await recordLaterGames(gameCount);
    expect(await selectBackupStatus(services)).toMatchObject({ isReminderDue });
  });

  test('counts only the games saved after the last backup', async () => {
    await recordLaterGames(10);
    await createBackupText(services);
    await recordLaterGames(2);
    expect(await selectBackupStatus(services)).toMatchObject({
      newGameCount: 2,
      isReminderDue: false,
    });
  });

  test.each([
    [9, false],
    [10, true],
  ])('%i games after a dismissal, isReminderDue is %s', async (gameCount, isReminderDue) => {
    await recordLaterGames(10);
    await dismissBackupReminder(services);
    await recordLaterGames(gameCount);
    expect(await selectBackupStatus(services)).toMatchObject({ isReminderDue });
  });
});
