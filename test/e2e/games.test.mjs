import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

const MAX_TAP_COUNT = 12;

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

async function selectNewestGame(preview) {
  const [{ id, ...game }] = await preview.selectRows(
    'SELECT id, opponent, ourScore, theirScore, result FROM Game ORDER BY id DESC LIMIT 1',
  );
  const values = await preview.selectRows(
    `SELECT Player.name AS player, StatDef.name AS stat, value FROM StatEntry
      JOIN Player ON Player.id = playerId JOIN StatDef ON StatDef.id = statId
      WHERE gameId = ? ORDER BY player, stat`,
    [id],
  );
  return { ...game, values };
}

testPreview('a 3–1 game with three scorers takes at most 12 taps', {}, async preview => {
  const { page } = preview;
  await openSoccerLeague(preview);
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await preview.press('Record a game');
  await preview.press('Old Foundry', 'radio');
  await preview.press('Same as last game');
  await preview.press('Count live', 'tab');
  for (const scorerIndex of [0, 1, 2]) {
    await preview.press('Add one to our score');
    await page.getByRole('button', { name: 'Add one to Goals for' }).nth(scorerIndex).click();
  }
  await preview.press('Add one to their score');
  await preview.press('Save game');
  await preview.waitForText('Game saved');

  const tapCount = await page.evaluate(() => window.tapCount);
  assert.ok(tapCount > 0 && tapCount <= MAX_TAP_COUNT, `tapCount is ${tapCount}`);
  const { values, ...game } = await selectNewestGame(preview);
  assert.deepEqual(game, { opponent: 'Old Foundry', ourScore: 3, theirScore: 1, result: 'W' });
  assert.deepEqual(
    values.map(({ stat, value }) => `${stat} ${value}`),
    ['Goals 1', 'Goals 1', 'Goals 1'],
  );
});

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
