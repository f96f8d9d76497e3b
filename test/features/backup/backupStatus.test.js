import { addYears } from 'date-fns';
import { prepareDatabase } from '../../../src/app/prepareDatabase';
import { saveBatch } from '../../../src/features/assessments/resultsRepository';
import {
  buildBackupFile,
  dismissBackupReminder,
  recordBackup,
  selectBackupStatus,
} from '../../../src/features/backup/backupRepository';
import { formatChanges } from '../../../src/features/backup/dataSummary';
import {
  restoreBackup,
  selectRestorePoints,
  undoRestore,
} from '../../../src/features/backup/restoreRepository';
import { deleteGame } from '../../../src/features/games/gameDeletion';
import { addToRoster } from '../../../src/features/leagues/rosterRepository';
import { savePreference } from '../../../src/features/preferences/preferencesRepository';
import { createBackupText } from '../../builders/backupBuilders';
import { createGroup } from '../../builders/comparisonBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices, createUnopenedServices } from '../../support/createTestServices';
import { openFixture, readFixture } from '../../support/openFixture';

let services, league, player, gameId, backupText;

beforeEach(async () => {
  services = await createTestServices();
  league = await createLeague(services);
  player = await createPlayer(services);
  gameId = await recordGame(services, { leagueId: league.id });
  backupText = await createBackupText(services);
});

async function recordGames(gameCount) {
  for (let index = 0; index < gameCount; index += 1) {
    await recordGame(services, { leagueId: league.id });
  }
}

async function selectChangeText() {
  return formatChanges(await selectBackupStatus(services));
}

function executeSql(sql) {
  return services.database.executeTransaction([{ sql }]);
}

describe('the changes since a backup', () => {
  test('are none right after it', async () => {
    expect(await selectBackupStatus(services)).toMatchObject({ changeCount: 0 });
  });

  test('count 20 players and 40 results', async () => {
    const players = await createPlayers(
      services,
      Array.from({ length: 20 }, (_, index) => `Player ${index}`),
    );
    const results = players.flatMap(({ id }) =>
      [1, 2].map(typeId => ({ playerId: id, typeId, value: 3 })),
    );
    await saveBatch(services, { date: '2027-01-11', results });
    expect(await selectChangeText()).toBe('20 players, 40 assessment results');
  });

  test('count games when the backup was made with the clock a year ahead', async () => {
    const correctTime = services.clock.getCurrentTime();
    services.clock.setCurrentTime(addYears(correctTime, 1));
    await createBackupText(services);
    services.clock.setCurrentTime(correctTime);
    await recordGames(3);
    expect(await selectChangeText()).toBe('3 games');
  });

  test('count a game once, however often it is edited', async () => {
    await recordGame(services, { id: gameId, leagueId: league.id, ourScore: 2 });
    await recordGame(services, { id: gameId, leagueId: league.id, ourScore: 3 });
    expect(await selectChangeText()).toBe('1 game');
  });

  test('count a deletion', async () => {
    await deleteGame(services, gameId);
    expect(await selectChangeText()).toBe('1 game');
  });

  test('count a roster change as its league', async () => {
    await addToRoster(services, { leagueId: league.id, playerIds: [player.id] });
    expect(await selectChangeText()).toBe('1 league');
  });

  test('count a group and its members as one other item', async () => {
    await recordGames(1);
    await createGroup(services, { players: [player] });
    expect(await selectChangeText()).toBe('1 game, 1 other item');
  });

  test.each([
    ['with an id', 'id INTEGER PRIMARY KEY', '2 items'],
    ['without an id', 'size INTEGER', '1 item'],
  ])('count the rows of a later table %s', async (_description, column, expectedText) => {
    await executeSql(`CREATE TABLE Kit (${column})`);
    await prepareDatabase(services);
    await executeSql('INSERT INTO Kit VALUES (1), (2)');
    expect(await selectChangeText()).toBe(expectedText);
  });

  test('count an edit made between building a file and confirming it', async () => {
    await recordGames(2);
    const file = await buildBackupFile(services);
    await recordGame(services, { id: gameId + 2, leagueId: league.id, ourScore: 2 });
    await recordBackup(services, file);
    expect(await selectChangeText()).toBe('1 game');
  });

  test('leave out a setting', async () => {
    await savePreference(services, { key: 'theme', value: 'dark' });
    expect(await selectBackupStatus(services)).toMatchObject({ changeCount: 0 });
  });

  test('leave out the built-in rows that an app update changes', async () => {
    await executeSql("UPDATE Sport SET name = 'Old name' WHERE key = 'golf'");
    await createBackupText(services);
    await prepareDatabase(services);
    expect(await selectBackupStatus(services)).toMatchObject({ changeCount: 0 });
  });

  test('start again at a restore', async () => {
    await recordGames(2);
    await restoreBackup(services, backupText);
    await recordGames(1);
    expect(await selectChangeText()).toBe('1 game');
  });

  test('come back when the restore is undone', async () => {
    await recordGames(2);
    await restoreBackup(services, backupText);
    await undoRestore(services, (await selectRestorePoints(services))[0].id);
    expect(await selectChangeText()).toBe('2 games');
  });
});

describe('format 1 data', () => {
  test('has changed entirely when it was never backed up', async () => {
    services = createUnopenedServices(readFixture('version1-full.sqlite'));
    await services.database.openDatabase();
    await executeSql("DELETE FROM Preference WHERE key = 'lastBackupAt'");
    await prepareDatabase(services);
    expect(await selectChangeText()).toBe('5 leagues, 8 games, 5 players, 14 assessment results');
  });

  test('is not reported as backed up, because its edits have no time', async () => {
    services = await openFixture('version1-full.sqlite');
    expect(await selectChangeText()).toBe('1 item');
  });

  test('is backed up when it was just restored from a file', async () => {
    services = await openFixture('version1-full.json');
    expect(await selectBackupStatus(services)).toMatchObject({ changeCount: 0 });
  });
});

describe.each([
  [9, false],
  [10, true],
])('after %i changes, isReminderDue is %s', (changeCount, isReminderDue) => {
  test('since a backup', async () => {
    await recordGames(changeCount);
    expect(await selectBackupStatus(services)).toMatchObject({ isReminderDue });
  });

  test('since a dismissal', async () => {
    await recordGames(10);
    await dismissBackupReminder(services);
    await recordGames(changeCount);
    expect(await selectBackupStatus(services)).toMatchObject({ isReminderDue });
  });
});
