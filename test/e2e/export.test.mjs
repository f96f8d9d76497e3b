import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { downloadFiles } from '../../dev/browser/downloadFiles.mjs';
import { testPreview } from './testPreview.mjs';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const PNG_WIDTH_OFFSET = 16;

async function openExport(preview) {
  await preview.press('Settings', 'tab');
  await preview.press(/^Export/);
}

testPreview(
  'the dashboard is a PNG of 1,200 pixels even on a small phone',
  SMALL_PHONE,
  async preview => {
    await openExport(preview);
    await preview.press(/^Dashboard image/);
    await preview.waitForText(/vs the roster/);
    const [{ fileName, bytes }] = await downloadFiles(preview, 'Share image');
    // Kept in an ignored directory for visual review.
    await mkdir('screenshots', { recursive: true });
    await writeFile('screenshots/shared-dashboard.png', bytes);

    assert.match(fileName, /^tallyside-northside-rovers-.*dashboard-.*\.png$/);
    assert.equal(bytes.toString('ascii', 1, 4), 'PNG');
    assert.equal(bytes.readUInt32BE(PNG_WIDTH_OFFSET), 1200);
  },
);

testPreview('a result is shared from its game as an image and as text', {}, async preview => {
  await preview.press(/^Northside Rovers/);
  await preview.page.getByRole('button', { name: /^vs / }).first().click();
  await preview.press('Share result');
  const [image] = await downloadFiles(preview, 'Share image');
  const [message] = await downloadFiles(preview, 'Share as text');

  assert.equal(image.bytes.readUInt32BE(PNG_WIDTH_OFFSET), 1200);
  assert.match(message.bytes.toString(), /^Northside Rovers vs Harbour Athletic\n/);
});

testPreview('the league CSV files have a row per game and per attendee', {}, async preview => {
  await openExport(preview);
  const files = await downloadFiles(preview, /^League CSV/, 2);

  const rowCounts = files.map(
    ({ bytes }) => Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data.length,
  );
  const [{ gameCount, attendeeCount }] = await preview.selectRows(
    'SELECT count(DISTINCT gameId) AS gameCount, count(*) AS attendeeCount FROM Attendance WHERE leagueId = ?',
    [await preview.findId('League', 'Northside Rovers')],
  );
  assert.deepEqual(rowCounts, [gameCount, attendeeCount]);
});

testPreview('a backup moves everything to a fresh install', {}, async preview => {
  const gameQuery = 'SELECT * FROM Game ORDER BY id';
  const games = await preview.selectRows(gameQuery);
  await preview.press('Settings', 'tab');
  await preview.press(/^Backup/);
  const [{ fileName, bytes }] = await downloadFiles(preview, 'Back up now');

  await preview.page.goto(`${process.env.PREVIEW_URL}?data=empty`);
  await preview.waitUntilReady();
  await preview.dropFile(fileName, bytes.toString());
  await preview.press('Restore backup');
  await preview.press('Restore');
  await preview.waitForText('Northside Rovers');
  await preview.reload();

  assert.deepEqual(await preview.selectRows(gameQuery), games);
});
