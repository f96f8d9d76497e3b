import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

testPreview('a new user gets from first run to Analysis', { dataset: 'empty' }, async preview => {
  await preview.press('Create your first league');
  await preview.typeText('Name', 'Riverside');
  await preview.press('Sport: Choose a sport');
  await preview.typeText('Search sports', 'Soccer');
  await preview.press(/^Soccer/, 'radio');
  await preview.press('Create league');

  await preview.press('Record a game');
  await preview.typeText('Opponent', 'Harbour Athletic');
  await preview.typeText('Our score', '3');
  await preview.typeText('Their score', '1');
  await preview.press('Add players');
  await preview.typeText('Names', 'Maya Okafor\nTheo Lind');
  await preview.press('Add 2 players');
  await preview.typeCell('Maya Okafor', 'Goals', '2');
  await preview.press('Save game');
  await preview.getControl(/^vs Harbour Athletic, Win, 3–1/).waitFor();

  await preview.press('Analysis', 'tab');
  await preview.waitForText('Associations, not causes.');
  await preview.waitForText('Not enough games to say anything meaningful');

  const row = await preview.getControl(/Maya Okafor/).innerText();
  assert.match(row, /100%/);
});
