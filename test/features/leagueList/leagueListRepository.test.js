import { selectLeagueSummaries } from '../../../src/features/leagueList/leagueListRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function createPlayedLeague(name, resultsByDate) {
  const league = await createLeague(services, { name });
  for (const [date, result] of Object.entries(resultsByDate)) {
    await recordGame(services, { leagueId: league.id, date, result });
  }
}

test('a league without games has an empty record', async () => {
  await createLeague(services);

  expect(await selectLeagueSummaries(services)).toMatchObject([
    { record: { gameCount: 0, winRate: null }, recentResults: [] },
  ]);
});

test('a record counts only the games of its league', async () => {
  await createPlayedLeague('Rovers', { '2027-01-01': 'W', '2027-01-02': 'W', '2027-01-09': 'D' });
  await createPlayedLeague('Hoops', { '2027-01-01': 'L' });

  expect(await selectLeagueSummaries(services)).toMatchObject([
    { record: { winCount: 2, lossCount: 0, drawCount: 1 } },
    { record: { winCount: 0, lossCount: 1, drawCount: 0 } },
  ]);
});

test('recent results are the last five by date, oldest first', async () => {
  await createPlayedLeague('Rovers', {
    '2027-01-06': 'D',
    '2027-01-01': 'W',
    '2027-01-02': 'L',
    '2027-01-03': 'W',
    '2027-01-04': 'W',
    '2027-01-05': 'W',
  });

  const [{ recentResults }] = await selectLeagueSummaries(services);
  expect(recentResults).toEqual(['L', 'W', 'W', 'W', 'D']);
});

test('leagues are ordered by their latest game, or by creation if they have none', async () => {
  await createPlayedLeague('Current', { '2027-01-10': 'W' });
  await createPlayedLeague('New', {});
  await createPlayedLeague('Old', { '2025-05-01': 'W' });

  const summaries = await selectLeagueSummaries(services);
  expect(summaries.map(league => league.name)).toEqual(['New', 'Current', 'Old']);
});
