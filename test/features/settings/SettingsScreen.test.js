import { screen } from '@testing-library/react-native';
import packageManifest from '../../../package.json';
import { createBackupText } from '../../builders/backupBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openSettings() {
  await renderApp(services);
  await pressControl('Settings', 'tab');
}

test.each([
  'Backup and restore',
  'Export',
  'Import',
  'Assessment types',
  'Groups',
  'Default radar',
  'How these numbers work',
])('the row "%s" opens a screen', async rowTitle => {
  await openSettings();
  await pressControl(new RegExp(`^${rowTitle}`));
  expect(await screen.findByRole('button', { name: /^(Back|Close)$/ })).toBeOnTheScreen();
});

describe('the theme', () => {
  test('follows the system at first', async () => {
    await openSettings();
    expect(await screen.findByRole('radio', { name: 'System' })).toBeChecked();
  });

  test('is kept after a restart', async () => {
    await openSettings();
    await pressControl('Dark', 'radio');
    screen.unmount();
    await openSettings();
    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('the Backup row', () => {
  test('says when there is no backup', async () => {
    await openSettings();
    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  test('counts the changes since the last backup', async () => {
    await createBackupText(services);
    await createPlayers(services, ['Amir', 'Mei']);
    await openSettings();
    expect(await screen.findByText('2 changes since the last backup')).toBeOnTheScreen();
  });

  test('shows the time of the last backup', async () => {
    await createBackupText(services);
    await openSettings();
    expect(await screen.findByText('Last backup 11 Jan 2027, 12:00')).toBeOnTheScreen();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl(/^About/);
  });

  test('states the privacy promise', async () => {
    expect(await screen.findByText('Your data stays on this phone')).toBeOnTheScreen();
  });

  test('shows the version', async () => {
    expect(await screen.findByText(`Version ${packageManifest.version}`)).toBeOnTheScreen();
  });

  test.each([
    [/^Outfit/, /^SIL OPEN FONT LICENSE Version 1.1/],
    [/^Material Design Icons/, /^Apache License Version 2.0/],
  ])('opens the licence of %s', async (rowName, expectedText) => {
    await pressControl(rowName);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
