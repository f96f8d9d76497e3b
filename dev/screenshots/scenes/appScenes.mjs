async function restartWithSchemaVersion(preview, version, expectedText) {
  await preview.page.evaluate(
    params =>
      window.preview.services.database.executeTransaction([
        { sql: 'UPDATE SchemaVersion SET version = ?', params },
      ]),
    [version],
  );
  await preview.page.reload();
  await preview.waitForText(expectedText);
}

async function openFailingDatePicker(preview) {
  await preview.page.evaluate(() => {
    window.preview.services.DatePicker = () => {
      throw new Error('Injected');
    };
  });
  await preview.navigate('GameEditor', { leagueId: 1 });
  await preview.press(/^Date:/);
  await preview.waitForText('Something went wrong');
  // React logs the error that the boundary caught.
  preview.consoleProblems.length = 0;
}

export const scenes = [
  {
    name: 'app-first-run',
    dataset: 'empty',
    open: preview => preview.waitForText('Create your first league'),
  },
  {
    name: 'app-failed-migration',
    dataset: 'empty',
    // The first migration fails when its tables already exist.
    open: preview => restartWithSchemaVersion(preview, 0, 'update your data'),
  },
  {
    name: 'app-newer-data',
    dataset: 'empty',
    open: preview => restartWithSchemaVersion(preview, 99, 'Update Tallyside'),
  },
  { name: 'app-render-error', open: openFailingDatePicker },
  {
    name: 'app-loading',
    async open(preview) {
      await preview.page.evaluate(() => {
        window.preview.services.database.selectRows = () => new Promise(() => {});
      });
      await preview.navigate('GameDetail', { gameId: 1 });
      await preview.page.getByRole('progressbar').locator('div').first().waitFor();
    },
  },
];
