import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

async function openAnalysis(preview, leagueName) {
  await preview.press(new RegExp(`^${leagueName}`));
  await preview.press('Analysis', 'tab');
}

function readFirstRowLabel({ page }) {
  return page
    .getByRole('button', { name: /, Total / })
    .first()
    .getAttribute('aria-label');
}

testPreview('an impact row leads to the player and on to a game', {}, async preview => {
  await openAnalysis(preview, 'Northside Rovers');

  await preview.press(/^Maya Okafor\./);
  await preview.waitForText(/That is unlikely to be chance/);
  await preview.page.getByRole('button', { name: /^vs / }).first().click();

  await preview.waitForText(/Edit history/);
});

testPreview('a leaderboard keeps its sort when it is filtered', {}, async preview => {
  await openAnalysis(preview, 'Northside Rovers');
  await preview.press('Leaderboards', 'tab');

  await preview.press('Sort by Per game');
  await preview.press('Filter leaderboards');
  await preview.press('Last 5 games', 'radio');
  await preview.press('Done');

  await preview.getControl('Per game, sorted descending').waitFor();
  assert.match(await readFirstRowLabel(preview), /1st, .*, [1-5] games?/);
});

testPreview('a stat chosen in the overview scrolls into view', {}, async preview => {
  await openAnalysis(preview, 'Millbrook 2nd XI');
  await preview.press('Leaderboards', 'tab');
  await preview.press('Leaders', 'radio');

  await preview.press(/^Economy: /);

  const chipBounds = await preview.getControl('Economy', 'radio').boundingBox();
  assert.ok(chipBounds.x >= 0 && chipBounds.x + chipBounds.width <= 390);
});
