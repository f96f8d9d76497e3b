import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

// The list lifts and drops a row a few frames after the pointer moves.
const GRAB_TIME_MS = 500;

async function readAxisNames({ page }) {
  const axes = page.getByRole('group', { name: 'Radar chart' }).getByRole('button');
  await axes.first().waitFor();
  return axes.evaluateAll(elements => elements.map(element => element.ariaLabel.split(':')[0]));
}

async function dragHandle(preview, sourceName, targetName) {
  const { mouse } = preview.page;
  // Hovering waits until the screen has stopped moving.
  await preview.getControl(sourceName).hover();
  const target = await preview.getControl(targetName).boundingBox();
  await mouse.down();
  await preview.page.waitForTimeout(GRAB_TIME_MS);
  await mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await preview.page.waitForTimeout(GRAB_TIME_MS);
  await mouse.up();
}

testPreview(
  'check 9: a dragged axis order redraws the radar and survives a reload',
  {},
  async preview => {
    const expectedNames = ['Vertical jump', 'Squat', '20 m sprint', 'Pro agility', 'Beep test'];
    const playerId = await preview.findId('Player', 'Maya Okafor');
    await preview.navigate('PlayerProfile', { playerId });
    await preview.press('Radar settings');

    await dragHandle(preview, 'Reorder 20 m sprint, 1 of 6', 'Reorder Squat, 3 of 6');
    await preview.getControl('Reorder 20 m sprint, 3 of 6').waitFor();
    await preview.press('Remove Push-ups');
    await preview.press('Save radar');

    await preview.getControl('Radar settings').waitFor();
    await preview.getControl(/^Push-ups: /).waitFor({ state: 'detached' });
    assert.deepEqual(await readAxisNames(preview), expectedNames);
    await preview.reload();
    await preview.navigate('PlayerProfile', { playerId });
    assert.deepEqual(await readAxisNames(preview), expectedNames);
  },
);
