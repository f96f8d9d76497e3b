import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

const MILE = '1-mile run (min:sec)';

testPreview(
  'a timed run is typed with number pad keys only',
  { dataset: 'empty' },
  async preview => {
    await preview.press('Players', 'tab');
    await preview.press('Add a list of names');
    await preview.typeText('Names', 'Ana\nBen');
    await preview.press('Add 2 players');
    await preview.press('Testing day');
    await preview.press('Everyone', 'checkbox');
    await preview.press(/^Assessments:/);
    await preview.press(MILE, 'checkbox');
    await preview.press('Done');

    await preview.press(/^Ana, 1-mile run/);
    await preview.page.keyboard.type('6.30');
    await preview.press('Next player');
    await preview.page.keyboard.type('7,05.5');
    await preview.press('Save results');
    await preview.waitForText('2 results saved');

    const results = await preview.selectRows('SELECT value FROM AssessmentResult ORDER BY id');
    assert.deepEqual(results, [{ value: 390 }, { value: 425.5 }]);
  },
);

testPreview('a reopened day takes a round of second attempts', {}, async preview => {
  await preview.press('Players', 'tab');
  await preview.press('Past testing days');
  await preview.press(/Northside Rovers.*20 m sprint, Vertical jump/);
  await preview.press('Edit testing day');
  await preview.press(/^Amir Haddad, Squat/);
  await preview.press('Add an attempt');
  await preview.page.keyboard.type('101.5');
  await preview.press('Next player');
  await preview.page.keyboard.type('102.5');
  await preview.press('Save results');
  await preview.waitForText('Testing day saved');

  const attempts = await preview.selectRows(
    `SELECT count(*) AS count FROM AssessmentResult
    GROUP BY playerId, typeId, date HAVING sum(value IN (101.5, 102.5)) > 0`,
  );
  assert.deepEqual(attempts, [{ count: 2 }, { count: 2 }]);
});
