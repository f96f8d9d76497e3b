import { recordGame } from '../builders/gameBuilders';
import { createLeague } from '../builders/leagueBuilders';
import { createTestServices } from '../support/createTestServices';
import { parseCsvRecords } from '../support/parseCsvRecords';
import { pressControl, renderApp } from '../support/renderApp';
import { waitForShareRequest } from '../support/waitForShareRequest';

let services;

beforeEach(async () => {
  services = await createTestServices();
  const league = await createLeague(services);
  await recordGame(services, { leagueId: league.id, opponent: 'Harbour Athletic' });
  await recordGame(services, { leagueId: league.id, opponent: 'Millbrook' });
  await renderApp(services);
  await pressControl('Settings', 'tab');
  await pressControl(/^Export/);
});

test('check 11: the games file has one row per game, with headers for all game fields', async () => {
  await pressControl(/^League CSV/);

  const { uris } = await waitForShareRequest(services);
  const games = parseCsvRecords(await services.fileSystem.readTextFile(uris[0]));
  expect(games.map(game => game.Opponent)).toEqual(['Harbour Athletic', 'Millbrook']);
  expect(Object.keys(games[0]).join()).toBe(
    'Game ID,League,Season,Date,Opponent,Venue,Our Score,Their Score,Result,Notes,Attendees,Revision,Updated At,Forfeit,Our Shoot-out Score,Their Shoot-out Score,Order In Day,Guests',
  );
});

test('check 12: the share sheet offers the dashboard as a PNG file', async () => {
  await pressControl(/^Dashboard image/);
  await pressControl('Share image');

  expect(await waitForShareRequest(services)).toEqual({
    mimeType: 'image/png',
    uris: ['file:///cache/tallyside-northside-rovers-2026-27-dashboard-2027-01-11.png'],
  });
});
