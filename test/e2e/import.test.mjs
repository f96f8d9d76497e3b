import assert from 'node:assert/strict';
import { testPreview } from './testPreview.mjs';

const GAMES_TEXT =
  'Date;Opponent;Our Score;Their Score\r\n02.03.2025;Ajax;3;1\r\n23.03.2025;PSV;0;2';
const STATS_TEXT = 'Date\tOpponent\tPlayer\tNutmegs\n2 Mar 2025\tAjax\tDev Anand\t2';

testPreview('a dropped games file and pasted stats are imported', {}, async preview => {
  await preview.dropFile('games.csv', GAMES_TEXT);
  await preview.waitForText('Which league are they for?');
  await preview.press(/^Northside Rovers/);
  await preview.press('Import');
  await preview.press('Import more');
  await preview.press('Paste rows');
  await preview.typeText('Spreadsheet rows', STATS_TEXT);
  await preview.press('Check rows');
  await preview.press('Confirm 1 new stat');
  await preview.press('Confirm');
  await preview.press('Import');
  await preview.press('Open the league');
  await preview.getControl('Roster', 'tab').waitFor();

  const rows = await preview.selectRows(
    "SELECT date, value FROM StatEntry JOIN Game ON id = gameId WHERE opponent = 'Ajax'",
  );
  assert.deepEqual(rows, [{ date: '2025-03-02', value: 2 }]);
});

testPreview('imported assessments lead to the Players tab', { dataset: 'empty' }, async preview => {
  await preview.dropFile(
    'tests.csv',
    'Player,Date,Test,Unit,Value\nDev Anand,2025-03-02,Squat,kg,95',
  );
  await preview.press('Import');
  await preview.press('See the players');
  await preview.waitForText('Dev Anand');

  assert.equal(await preview.getControl('Players', 'tab').getAttribute('aria-selected'), 'true');
});

testPreview('a box score creates its games, and the import can be undone', {}, async preview => {
  const countGames = async () =>
    (await preview.selectRows("SELECT id FROM Game WHERE opponent = 'Ajax'")).length;
  await preview.dropFile(
    'box-score.csv',
    'Date,Opponent,Score,Player,Goals\n2 Mar 2025,Ajax,W 3-1,Dev Anand,2\n,,,Theo Lind,DNP',
  );
  await preview.waitForText('Which league are they for?');
  await preview.press(/^Northside Rovers/);
  await preview.press('Import');
  await preview.waitForText('Games imported');
  assert.equal(await countGames(), 1);

  await preview.press('Undo import');
  await preview.press('Undo');
  await preview.waitForText('Import undone');

  assert.equal(await countGames(), 0);
});
