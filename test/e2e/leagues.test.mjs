import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

testPreview(
  'a league in a custom sport and its roster survive a reload',
  { dataset: 'empty' },
  async preview => {
    await preview.press('Create your first league');
    await preview.typeText('Name', 'Owls');
    await preview.press('Sport: Choose a sport');
    await preview.typeText('Search sports', 'Quadball');
    await preview.press('Create a custom sport');
    await preview.press('Add a stat');
    await preview.typeText('Stat name', 'Hoops');
    await preview.press('Add stat');
    await preview.press('Save sport');
    await preview.getControl('Sport: Quadball').waitFor();
    await preview.press('Create league');
    await preview.press('Roster', 'tab');
    await preview.press('Add player');
    await preview.typeText('Names', 'Maya Okafor\nTheo Lind');
    await preview.press('Add 2 players');
    await preview.press('Theo Lind is active', 'switch');
    await preview.waitForText('1 of 2 active');

    await preview.reload();
    await preview.press(/^Owls, Quadball/);
    await preview.press('Roster', 'tab');

    assert.equal(await preview.getControl('Maya Okafor is active', 'switch').isChecked(), true);
    assert.equal(await preview.getControl('Theo Lind is active', 'switch').isChecked(), false);
  },
);

testPreview('going back from a next season shows both seasons', {}, async preview => {
  await preview.press(/^Northside Rovers/);
  await preview.press('Edit league');
  await preview.press('Start next season');
  await preview.typeText('Season', 'Next');
  await preview.press('Create league');
  await preview.waitForText('Soccer · Next');

  await preview.press('Back');

  await preview.getControl(/^Northside Rovers, Soccer · Next/).waitFor();
  assert.equal(await preview.page.getByRole('button', { name: /^Northside Rovers/ }).count(), 2);
});

testPreview('deleting a league returns to the list of the others', {}, async preview => {
  await preview.press(/^Northside Rovers/);
  await preview.press('Edit league');
  await preview.typeText('Name', 'An unsaved name');
  await preview.press('Delete league');

  await preview.press('Delete');

  await preview.getControl(/^Tuesday Hoops/).waitFor();
  await preview.getControl(/^Northside Rovers/).waitFor({ state: 'hidden' });
  assert.deepEqual(await preview.selectRows('SELECT count(*) AS leagueCount FROM League'), [
    { leagueCount: 3 },
  ]);
});
