const SAMPLE_LEAGUE_IDS = { golf: 1, cricket: 2, basketball: 3, soccer: 4 };
const { golf, cricket, basketball, soccer } = SAMPLE_LEAGUE_IDS;

async function startLineup(preview, leagueId) {
  await preview.navigate('GameEditor', { leagueId });
  await preview.page.getByRole('radio').first().click();
  await preview.press('Same as last game');
}

/** Types `text` into the first player's cell of `columnName`. */
async function typeFirstCell(preview, columnName, text) {
  await preview.page
    .getByRole('button', { name: new RegExp(`, ${columnName}: `) })
    .first()
    .click();
  await preview.typeText(new RegExp(`, ${columnName}$`), text);
}

export const scenes = [
  {
    name: 'entry-read-back',
    async open(preview) {
      await startLineup(preview, cricket);
      await typeFirstCell(preview, 'Overs bowled', '7.3');
    },
  },
  {
    name: 'entry-times',
    dataset: 'outcomes',
    async open(preview) {
      await startLineup(preview, 2);
      await preview.typeCell('Ben Cole', '50 freestyle', '28.45');
      await preview.typeCell('Ana Ruiz', '100 freestyle', '65.32');
    },
  },
  {
    name: 'entry-derived-value',
    async open(preview) {
      await startLineup(preview, basketball);
      await typeFirstCell(preview, 'Field goals made', '4');
      await typeFirstCell(preview, 'Points', '');
      await preview.press('Next player');
    },
  },
  {
    name: 'entry-filled-column',
    async open(preview) {
      await startLineup(preview, soccer);
      await typeFirstCell(preview, 'Goals', '0');
      await preview.press('Fill column');
    },
  },
  {
    name: 'entry-second-look',
    async open(preview) {
      await startLineup(preview, golf);
      await preview.page.getByRole('radio', { name: 'Win' }).click();
      await typeFirstCell(preview, 'Strokes', '820');
      await preview.press('Save game');
      await preview.waitForText('Use 82');
    },
  },
];
