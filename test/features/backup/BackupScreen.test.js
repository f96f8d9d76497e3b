import { screen, waitFor } from '@testing-library/react-native';
import { selectBackupStatus } from '../../../src/features/backup/backupRepository';
import { restoreBackup } from '../../../src/features/backup/restoreRepository';
import { SHARE_FAILED_MESSAGE } from '../../../src/features/export/useShareFiles';
import { createBackupText, createPopulatedBackupText } from '../../builders/backupBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { populateDatabase } from '../../builders/populateDatabase';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';
import { waitForShareRequest } from '../../support/waitForShareRequest';

const BACKED_UP_TEXT = /^Backed up 11 Jan 2027, 12:00/;

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('Back up now', () => {
  async function startBackup() {
    await createLeague(services);
    await renderApp(services, 'Backup');
    await pressControl('Back up now');
  }

  test('shares one JSON file', async () => {
    await startBackup();
    expect(await waitForShareRequest(services)).toEqual({
      mimeType: 'application/json',
      uris: ['file:///cache/tallyside-backup-2027-01-11.json'],
    });
  });

  test('records the time once the file is shared', async () => {
    await startBackup();
    expect(await screen.findByText(BACKED_UP_TEXT)).toBeOnTheScreen();
  });

  test('records nothing when the share sheet is dismissed', async () => {
    services.share.cancelShares();
    await startBackup();
    await screen.findByText(/^Did you save or send the file/);
    expect(await selectBackupStatus(services)).toMatchObject({ lastBackupAt: null });
  });

  test('records a share reported as dismissed when the user confirms it', async () => {
    services.share.cancelShares();
    await startBackup();
    await pressControl('Yes, I saved it');
    expect(await screen.findByText(BACKED_UP_TEXT)).toBeOnTheScreen();
  });

  test('shows the earlier status again when the user has not saved the file', async () => {
    services.share.cancelShares();
    await startBackup();
    await pressControl('Not yet');
    expect(await screen.findByText(/^No backup yet/)).toBeOnTheScreen();
  });

  test('shows its progress while the file is written', async () => {
    services.fileSystem.writeCacheFile = () => new Promise(() => {});
    await startBackup();
    expect(await screen.findByText('Preparing the file…')).toBeOnTheScreen();
  });

  test('records nothing when the file cannot be written', async () => {
    services.fileSystem.failWrites();
    await startBackup();
    await screen.findByText(SHARE_FAILED_MESSAGE);
    expect(await selectBackupStatus(services)).toMatchObject({ lastBackupAt: null });
  });
});

test('the status names what has changed since the backup', async () => {
  await createBackupText(services);
  await createPlayers(services, ['Amir', 'Mei']);
  await renderApp(services, 'Backup');
  expect(await screen.findByText(/Changed since then: 2 players\.$/)).toBeOnTheScreen();
});

test('a phone without data offers no backup', async () => {
  await renderApp(services, 'Backup');
  await screen.findByRole('heading', { name: 'Restore a backup' });
  expect(screen.queryByRole('button', { name: 'Back up now' })).toBeNull();
});

describe('after a restore', () => {
  beforeEach(async () => {
    await populateDatabase(services, { name: 'Rovers' });
    await restoreBackup(services, await createPopulatedBackupText({ name: 'Harriers' }));
    await renderApp(services, 'Backup');
  });

  test('Undo restore brings the earlier league back to the Leagues tab', async () => {
    await pressControl('Undo restore');
    await pressControl('Bring data back');
    expect(await screen.findByText('Rovers')).toBeOnTheScreen();
  });

  test('the replaced data can be deleted', async () => {
    await pressControl(/^Delete the data replaced/);
    await pressControl('Delete');
    await waitFor(() => expect(screen.queryByText('Undo restore')).not.toBeOnTheScreen());
  });
});

describe('the reminder on the Leagues tab', () => {
  const REMINDER_TEXT = /^10 changes aren’t backed up/;

  beforeEach(async () => {
    const league = await createLeague(services);
    for (let index = 0; index < 9; index += 1) {
      await recordGame(services, { leagueId: league.id });
    }
    await renderApp(services);
    await screen.findByText(REMINDER_TEXT);
  });

  test('can be dismissed', async () => {
    await pressControl('Not now');
    await waitFor(() => expect(screen.queryByText(REMINDER_TEXT)).not.toBeOnTheScreen());
  });

  test('leads to a backup, which ends it', async () => {
    await pressControl('Back up');
    await pressControl('Back up now');
    await screen.findByText(BACKED_UP_TEXT);
    await pressControl('Back');
    expect(screen.queryByText(REMINDER_TEXT, { includeHiddenElements: true })).toBeNull();
  });
});
