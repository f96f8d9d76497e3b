import { screen } from '@testing-library/react-native';
import { selectGames } from '../../src/features/games/gamesRepository';
import { createLeague } from '../builders/leagueBuilders';
import { shareSheets } from '../fakes/libraries/fakeShareModule';
import { saveEditor, typeRequiredFields } from '../features/games/editorActions';
import { pressControl } from '../support/renderApp';
import { createPhone } from './createPhone';

let phone;
let league;

beforeEach(async () => {
  phone = await createPhone('android');
  league = await createLeague(phone.services);
});

test('a game that could not be saved is saved once storage is free', async () => {
  await phone.startApp('GameEditor', { leagueId: league.id });
  await typeRequiredFields();
  phone.setDiskFull(true);
  await pressControl('Save game');
  await screen.findByText("Couldn't save; your entry is kept");

  phone.setDiskFull(false);
  await saveEditor();

  expect(await selectGames(phone.services, league.id)).toMatchObject([
    { opponent: 'Harbour Athletic', ourScore: 3, theirScore: 1 },
  ]);
});

test('a backup that could not be written is reported instead of shared', async () => {
  await phone.startApp('Backup');
  phone.setDiskFull(true);

  await pressControl('Back up now');

  await screen.findByText(/^Couldn’t create the file/);
  expect(shareSheets).toEqual([]);
});

test('a file that could not be opened is put down to storage', async () => {
  await phone.startApp();
  phone.setDiskFull(true);

  await phone.openFile('games.csv', 'Date,Opponent,Result\n2027-01-03,Red Lion,W');

  expect(await screen.findByText(/free storage/)).toBeOnTheScreen();
});

test('the app starts on a full disk', async () => {
  await phone.startApp();
  phone.killApp();
  phone.setDiskFull(true);

  await phone.startApp();

  expect(await screen.findByText(league.name)).toBeOnTheScreen();
});
