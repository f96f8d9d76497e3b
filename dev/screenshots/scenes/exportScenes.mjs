import { downloadFiles } from '../../browser/downloadFiles.mjs';

const ROVERS_ID = 4;

function openScreen(routeName, params) {
  return preview => preview.navigate(routeName, params);
}

function openSettings(preview) {
  return preview.press('Settings', 'tab');
}

/** Downloads a backup of the preview's data from the Backup screen, and returns its text. */
async function makeBackup(preview) {
  await preview.navigate('Backup');
  const [file] = await downloadFiles(preview, 'Back up now');
  await preview.waitForText(/^Backed up/);
  return file.bytes.toString();
}

function suspendWrites(preview) {
  return preview.page.evaluate(() => {
    window.preview.services.database.executeTransaction = () => new Promise(() => {});
  });
}

async function openRestore(preview) {
  const text = await makeBackup(preview);
  await preview.dropFile('backup.json', text);
  await preview.waitForText('In this backup');
}

async function openBackupAfterRestore(preview) {
  await openRestore(preview);
  await preview.press('Restore backup');
  await preview.press('Replace and restore');
  await preview.waitForText(/^Backup restored/);
  await preview.navigate('Backup');
}

/** Returns a scene's `open` that runs `openFirst`, then presses each of `controlNames`. */
function pressAfter(openFirst, ...controlNames) {
  return async preview => {
    await openFirst(preview);
    for (const controlName of controlNames) {
      await preview.press(controlName);
    }
  };
}

const openExport = openScreen('Export', { leagueId: ROVERS_ID });

export const scenes = [
  { name: 'settings', height: 940, open: openSettings },
  { name: 'settings-about', open: pressAfter(openSettings, /^About/) },
  { name: 'settings-licence', open: openScreen('Licence', { fontName: 'Outfit' }) },

  { name: 'export', open: openExport },
  { name: 'export-empty', dataset: 'empty', open: openScreen('Export') },
  { name: 'export-no-games', dataset: 'longNames', open: openScreen('Export', { leagueId: 3 }) },
  {
    name: 'export-league-picker',
    dataset: 'longNames',
    open: pressAfter(openScreen('Export', { leagueId: 1 }), /^League:/),
  },
  {
    name: 'export-write-failure',
    async open(preview) {
      await preview.injectFailure('fileSystem', 'writeCacheFile');
      await openExport(preview);
      await preview.press(/^League CSV/);
    },
  },

  { name: 'backup-fresh-install', dataset: 'empty', open: openScreen('Backup') },
  {
    name: 'backup-reminder',
    dataset: 'usual',
    open: preview => preview.waitForText(/aren’t backed up/),
  },
  { name: 'backup-never', open: openScreen('Backup') },
  {
    name: 'backup-unconfirmed',
    async open(preview) {
      await preview.navigate('Backup');
      await preview.page.evaluate(() => {
        window.preview.services.share.shareFiles = async () => false;
      });
      await preview.press('Back up now');
    },
  },
  {
    name: 'backup-changed',
    async open(preview) {
      await makeBackup(preview);
      await preview.page.evaluate(() =>
        window.preview.services.database.executeTransaction([
          { sql: 'UPDATE Player SET notes = notes WHERE id <= 20' },
          { sql: 'UPDATE AssessmentResult SET value = value WHERE id <= 40' },
          { sql: 'UPDATE CustomGroup SET name = name' },
        ]),
      );
      await preview.reload();
      await preview.navigate('Backup');
    },
  },
  { name: 'backup-after-restore', open: openBackupAfterRestore },
  { name: 'backup-undo-dialog', open: pressAfter(openBackupAfterRestore, 'Undo restore') },
  { name: 'backup-delete-dialog', open: pressAfter(openBackupAfterRestore, /^Delete the data/) },

  { name: 'restore', open: openRestore },
  {
    name: 'restore-check-failure',
    async open(preview) {
      const text = await makeBackup(preview);
      await preview.injectFailure('database', 'executeTransaction');
      await preview.dropFile('backup.json', text);
    },
  },
  {
    name: 'restore-checking',
    async open(preview) {
      const text = await makeBackup(preview);
      await suspendWrites(preview);
      await preview.dropFile('backup.json', text);
    },
  },
  {
    name: 'restore-running',
    async open(preview) {
      await openRestore(preview);
      await suspendWrites(preview);
      await preview.press('Restore backup');
      await preview.press('Replace and restore');
    },
  },
  {
    name: 'restore-fresh-install',
    async open(preview) {
      const text = await makeBackup(preview);
      await preview.page.goto(preview.page.url().replace(/\?.*|$/, '?data=empty'));
      await preview.waitUntilReady();
      await preview.dropFile('backup.json', text);
      await preview.waitForText('In this backup');
    },
  },
  { name: 'restore-dialog', open: pressAfter(openRestore, 'Restore backup') },
  {
    name: 'restore-refused',
    open: preview => preview.dropFile('backup.json', '{"format":"tallyside-backup",'),
  },
];
