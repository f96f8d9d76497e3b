import assert from 'node:assert/strict';
import { selectNewestGame } from './selectNewestGame.mjs';
import { testPreview } from './testPreview.mjs';

async function openSoccerLeague(preview) {
  await preview.press(/^Northside Rovers/);
  await preview.waitForText('Record a game');
}

/** Resolves once a draft whose content contains `text` is in the preview's persistent storage. */
async function waitUntilDraftStored({ page, selectRows }, text) {
  while ((await selectRows('SELECT key FROM Draft WHERE instr(content, ?)', [text])).length === 0) {
    await page.waitForTimeout(100);
  }
  // A transaction resolves only after the database file has been persisted.
  await page.evaluate(() => window.preview.services.database.executeTransaction([]));
}

testPreview('half a game survives a reload and is saved with the rest', {}, async preview => {
  await openSoccerLeague(preview);
  await preview.press('Record a game');
  await preview.typeText('Opponent', 'Quarry Bank');
  await preview.typeText('Our score', '3');
  await preview.press('Everyone');
  await preview.typeCell('Maya Okafor', 'Goals', '2');
  await waitUntilDraftStored(preview, '"2"');

  await preview.reload();
  await openSoccerLeague(preview);
  await preview.press('Continue');
  await preview.typeText('Their score', '4');
  await preview.typeCell('Theo Lind', 'Assists', '1');
  await preview.press('Save game');
  await preview.waitForText('Game saved');

  assert.deepEqual(await selectNewestGame(preview), {
    opponent: 'Quarry Bank',
    ourScore: 3,
    theirScore: 4,
    result: 'L',
    values: [
      { player: 'Maya Okafor', stat: 'Goals', value: 2 },
      { player: 'Theo Lind', stat: 'Assists', value: 1 },
    ],
  });
  assert.deepEqual(await preview.selectRows('SELECT key FROM Draft'), []);
});

testPreview('saving scrolls to an invalid field that is out of view', {}, async preview => {
  await openSoccerLeague(preview);
  await preview.press('Record a game');
  await preview.press('Win', 'radio');
  await preview.press('Everyone');
  await preview.typeText('Notes', 'Heavy pitch');

  await preview.press('Save game');

  const error = await preview.page.getByText('Enter the opponent').elementHandle();
  const isInView = await preview.page.waitForFunction(element => {
    const { x, y } = element.getBoundingClientRect();
    return document.elementFromPoint(x + 2, y + 2) === element;
  }, error);
  assert.equal(await isInView.jsonValue(), true);
});
