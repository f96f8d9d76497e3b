import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

async function readAxisNames({ page }) {
  const axes = page.getByRole('group', { name: 'Radar chart' }).getByRole('button');
  await axes.first().waitFor();
  return axes.evaluateAll(elements => elements.map(element => element.ariaLabel.split(':')[0]));
}

async function dragHandle(preview, sourceName, targetName) {
  const { page } = preview;
  // Hovering waits until the screen has stopped moving.
  await preview.getControl(sourceName).hover();
  const source = await preview.getControl(sourceName).elementHandle();
  const target = await preview.getControl(targetName).elementHandle();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  // A lifted row has another colour than the rest.
  await page.waitForFunction(
    handles =>
      new Set(handles.map(handle => window.getComputedStyle(handle.parentElement).backgroundColor))
        .size > 1,
    [source, target],
  );
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 30 });
  // The target moves up once the list has chosen its position for the drop.
  await page.waitForFunction(
    ([handle, maxTop]) => handle.getBoundingClientRect().top < maxTop,
    [target, y - height / 2],
  );
  await page.mouse.up();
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
