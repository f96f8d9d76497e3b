import { act, screen } from '@testing-library/react-native';
import { selectLeagues } from '../../../src/features/leagues/leaguesRepository';
import { createPopulatedBackupText } from '../../builders/backupBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;
let backupText;
let league;
let app;

beforeAll(async () => {
  backupText = await createPopulatedBackupText({ name: 'Harriers' });
});

beforeEach(async () => {
  services = await createTestServices();
  league = await createLeague(services, { name: 'Rovers' });
  app = await renderApp(services);
});

function openFile(text) {
  return act(async () => services.fileSystem.openFile(text));
}

async function confirmRestore() {
  await pressControl('Restore backup');
  await pressControl('Replace and restore');
}

async function selectLeagueNames() {
  return (await selectLeagues(services)).map(({ name }) => name);
}

test('an opened backup says when it was made', async () => {
  await openFile(backupText);
  expect(await screen.findByText('Made 11 Jan 2027, 12:00')).toBeOnTheScreen();
});

test('the confirmation names what is replaced', async () => {
  await openFile(backupText);
  await pressControl('Restore backup');
  expect(await screen.findByText(/what is here now: 1 league\.$/)).toBeOnTheScreen();
});

test('cancelling the confirmation changes nothing', async () => {
  await openFile(backupText);
  await pressControl('Restore backup');
  await pressControl('Cancel');
  expect(await selectLeagueNames()).toEqual(['Rovers']);
});

test('a restore ends on the Leagues tab with the restored league', async () => {
  await app.openRoute('LeagueDetail', { leagueId: league.id });
  await openFile(backupText);
  await confirmRestore();
  expect(await screen.findByRole('heading', { name: 'Leagues' })).toBeOnTheScreen();
  expect(await screen.findByText('Harriers')).toBeOnTheScreen();
});

test('a failed restore says so and changes nothing', async () => {
  await openFile(backupText);
  await screen.findByText('In this backup');
  services.database.failWrites();
  await confirmRestore();
  expect(await screen.findByText(/^Couldn’t restore; nothing was changed/)).toBeOnTheScreen();
  expect(await selectLeagueNames()).toEqual(['Rovers']);
});

test('a check that fails for lack of storage can be retried', async () => {
  services.database.failWrites();
  await openFile(backupText);
  await screen.findByText('Couldn’t check this backup');
  services.database.clearFailures();
  await pressControl('Try again');
  expect(await screen.findByText('In this backup')).toBeOnTheScreen();
});

describe('progress', () => {
  const neverSettle = () => new Promise(() => {});

  test('is shown while the file is read', async () => {
    services.fileSystem.readTextFile = neverSettle;
    await openFile(backupText);
    expect(await screen.findByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen();
  });

  test('is shown while the backup is checked', async () => {
    services.database.executeTransaction = neverSettle;
    await openFile(backupText);
    expect(
      await screen.findByRole('progressbar', { name: 'Checking every record' }),
    ).toBeOnTheScreen();
  });

  test('is shown while the backup is restored', async () => {
    await openFile(backupText);
    await screen.findByText('In this backup');
    services.database.executeTransaction = neverSettle;
    await confirmRestore();
    expect(
      await screen.findByRole('progressbar', { name: 'Restoring your data' }),
    ).toBeOnTheScreen();
  });
});

test('an opened backup is released once it is read', async () => {
  await openFile(backupText);
  await screen.findByText('In this backup');
  expect(services.fileSystem.files.size).toBe(0);
});

test('an unreadable backup is refused with the reason', async () => {
  services.fileSystem.readTextFile = () => Promise.reject(new URIError('URI malformed'));
  await openFile(backupText);
  expect(await screen.findByText(/^Tallyside couldn’t read this file/)).toBeOnTheScreen();
});

test('a truncated backup is refused with the reason', async () => {
  await openFile(backupText.slice(0, 500));
  expect(await screen.findByText(/^This backup is incomplete/)).toBeOnTheScreen();
});

test('a good backup opened over a refused one can be restored', async () => {
  await openFile(backupText.slice(0, 500));
  await screen.findByText('Can’t restore this file');
  await openFile(backupText);
  await confirmRestore();
  expect(await screen.findByText('Harriers')).toBeOnTheScreen();
});

test('a half-entered game does not end up in the restored league with the same id', async () => {
  await app.openRoute('GameEditor', { leagueId: league.id });
  await typeText('Opponent', 'Unsaved United');
  await openFile(backupText);
  await confirmRestore();
  await screen.findByText(/^Backup restored/);
  const { Draft } = await dumpTables(services);
  expect(JSON.stringify(Draft)).not.toContain('Unsaved United');
});
