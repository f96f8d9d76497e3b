import { act, screen } from '@testing-library/react-native';
import { MAX_BACKUP_SIZE } from '../../src/features/backup/backupFormat';
import { MAX_CSV_SIZE } from '../../src/features/export/csvLayouts';
import { createLeague } from '../builders/leagueBuilders';
import { createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';

const GAMES_TEXT = 'Date,Opponent,Result\n2027-01-03,Red Lion,W';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function openFile(...file) {
  return act(async () => services.fileSystem.openFile(...file));
}

test('a CSV file opens Import', async () => {
  await renderApp(services);

  await openFile(GAMES_TEXT);

  expect(await screen.findByText('Games and stats · 1 row')).toBeOnTheScreen();
});

test('a file goes to the league for which Import is open', async () => {
  const league = await createLeague(services, { name: 'Cup run' });
  await createLeague(services);
  await renderApp(services, 'Import', { leagueId: league.id });

  await openFile(GAMES_TEXT);

  expect(await screen.findByRole('button', { name: /Import into: Cup run/ })).toBeOnTheScreen();
});

test('a backup opens Restore, even above the CSV size limit', async () => {
  await renderApp(services);

  await openFile('{"format":', { size: MAX_CSV_SIZE + 1 });

  expect(await screen.findByRole('heading', { name: /^Restore/ })).toBeOnTheScreen();
});

test('a CSV file above the size limit is refused', async () => {
  await renderApp(services);

  await openFile(GAMES_TEXT, { size: MAX_CSV_SIZE + 1 });

  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
});

test('a CSV file above the size limit is not read whole', async () => {
  const readTextFile = jest.spyOn(services.fileSystem, 'readTextFile');
  await renderApp(services);

  await openFile(GAMES_TEXT, { size: MAX_CSV_SIZE + 1 });

  expect(readTextFile).not.toHaveBeenCalled();
});

test('a file too large for a backup is refused without being read', async () => {
  const readTextFile = jest.spyOn(services.fileSystem, 'readTextFile');
  await renderApp(services);

  await openFile(GAMES_TEXT, { size: MAX_BACKUP_SIZE + 1 });

  await screen.findByText(/a backup of up to 32 MB/);
  expect(readTextFile).not.toHaveBeenCalled();
});

test('an unreadable file is refused with the way to save it', async () => {
  jest.spyOn(services.fileSystem, 'readTextFile').mockRejectedValue(new Error('Invalid UTF-8'));
  await renderApp(services);

  await openFile(GAMES_TEXT);

  expect(await screen.findByText(/couldn’t read this file.*CSV UTF-8/)).toBeOnTheScreen();
});

test('an opened file is released', async () => {
  await renderApp(services);

  await openFile(GAMES_TEXT);

  expect(services.fileSystem.files.size).toBe(0);
});
