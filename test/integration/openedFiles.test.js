import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createPopulatedBackupText } from '../builders/backupBuilders';
import { pressControl } from '../support/renderApp';
import { createPhone } from './createPhone';

const GAMES_TEXT = 'Date,Opponent,Result\n2027-01-03,Red Lion,W';
const IMPORT_SUMMARY = 'Games and stats · 1 row';

let backupText;
let phone;

beforeAll(async () => {
  backupText = await createPopulatedBackupText({ name: 'Harriers' });
});

async function startWithFile(fileName, content) {
  await phone.openFile(fileName, content);
  render(<App services={phone.services} />);
}

async function restoreBackup() {
  await pressControl('Restore backup');
  await pressControl('Restore');
  await screen.findByRole('heading', { name: 'Leagues' });
}

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(async () => {
    phone = await createPhone(platform);
  });

  test('a CSV file that starts the app opens Import', async () => {
    await startWithFile('Été #1.csv', GAMES_TEXT);

    expect(await screen.findByText(IMPORT_SUMMARY)).toBeOnTheScreen();
  });

  test('a backup that starts the app is restored', async () => {
    await startWithFile('Été #1.json', backupText);

    await restoreBackup();

    expect(await screen.findByText('Harriers')).toBeOnTheScreen();
  });

  test('a backup opened while the app runs is restored', async () => {
    await phone.startApp();
    await phone.openFile('backup.json', backupText);

    await restoreBackup();

    expect(await screen.findByText('Harriers')).toBeOnTheScreen();
  });

  test('a file opened twice is offered twice', async () => {
    await startWithFile('games.csv', GAMES_TEXT);
    await screen.findByText(IMPORT_SUMMARY);
    await pressControl(/^(Back|Close)$/);

    await phone.openFile('games.csv', GAMES_TEXT);

    expect(await screen.findByText(IMPORT_SUMMARY)).toBeOnTheScreen();
  });

  test('a file that is not UTF-8 is refused with the way to save it', async () => {
    await phone.startApp();

    await phone.openFile('games.csv', Buffer.from('Date,Opponent\n2027-01-03,Café', 'latin1'));

    expect(await screen.findByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
  });
});

describe('the iOS Inbox', () => {
  beforeEach(async () => {
    phone = await createPhone('ios');
  });

  test('loses a file that an earlier launch left in it', async () => {
    await phone.startApp();
    phone.services.fileSystem.releaseOpenedFile = async () => {};
    await phone.openFile('games.csv', GAMES_TEXT);
    phone.killApp();

    await phone.startApp();

    expect(await phone.listInboxFileNames()).toEqual([]);
  });

  test('loses the launch file once it has been read', async () => {
    await startWithFile('backup.json', backupText);

    await screen.findByText('In this backup');

    expect(await phone.listInboxFileNames()).toEqual([]);
  });
});
