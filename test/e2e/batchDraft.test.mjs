import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

const SPRINT = '10 m sprint (s)';
const RUN = '2 km run (min:sec)';
// The autosave delay, plus the preview's write to IndexedDB.
const AUTOSAVE_WAIT_MS = 3000;

testPreview('half a batch survives a reload, and saves the right values', {}, async preview => {
  await preview.press('Players', 'tab');
  await preview.press('Testing day');
  await preview.press(/^Northside Rovers/, 'checkbox');
  await preview.press(/^Assessments:/);
  await preview.press(SPRINT, 'checkbox');
  await preview.press(RUN, 'checkbox');
  await preview.press('Done');
  await preview.typeCell('Amir Haddad', RUN, '8.05');
  await preview.typeCell('Maya Okafor', SPRINT, '1,87');
  await preview.page.waitForTimeout(AUTOSAVE_WAIT_MS);

  await preview.reload();
  await preview.press('Players', 'tab');
  await preview.press('Continue');
  await preview.typeCell('Theo Lind', SPRINT, '1.9');
  await preview.press('Save results');
  await preview.waitForText('3 results saved');

  const results = await preview.selectRows(
    `SELECT Player.name, key, value FROM AssessmentResult
    JOIN Player ON Player.id = playerId JOIN AssessmentType ON AssessmentType.id = typeId
    WHERE key IN ('sprint10m', 'run2km') ORDER BY Player.name`,
  );
  assert.deepEqual(results, [
    { name: 'Amir Haddad', key: 'run2km', value: 485 },
    { name: 'Maya Okafor', key: 'sprint10m', value: 1.87 },
    { name: 'Theo Lind', key: 'sprint10m', value: 1.9 },
  ]);
  assert.deepEqual(await preview.selectRows('SELECT key FROM Draft'), []);
});
