import { selectDashboard } from '../../../src/features/share/dashboardRepository';
import { recordValues } from '../../builders/comparisonBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let players;
let leagueId;

// Theo attends the five wins and Amir the five losses. Chloe and Jonas attend every game.
beforeEach(async () => {
  services = await createTestServices();
  players = await createPlayers(services, ['Amir', 'Chloe', 'Jonas', 'Theo']);
  const [amirId, chloeId, jonasId, theoId] = players.map(player => player.id);
  leagueId = (await createLeague(services, { playerIds: [amirId, chloeId, jonasId, theoId] })).id;
  for (let index = 0; index < 5; index += 1) {
    await recordGame(services, { leagueId, result: 'W', attendeeIds: [theoId, chloeId, jonasId] });
    await recordGame(services, { leagueId, result: 'L', attendeeIds: [amirId, chloeId, jonasId] });
  }
});

test('the card has the first three impact rows', async () => {
  const { impactRows } = await selectDashboard(services, { leagueId });
  expect(impactRows.map(row => row.name)).toEqual(['Theo', 'Amir', 'Chloe']);
});

test('the radar shows the highest impact row that has a result', async () => {
  await recordValues(services, 'pushUps', players, [null, 20, 30, 25]);
  expect((await selectDashboard(services, { leagueId })).radar.player.name).toBe('Theo');
});

test('the radar shows the chosen player', async () => {
  await recordValues(services, 'pushUps', players, [null, 20, 30, 25]);
  const { radar } = await selectDashboard(services, { leagueId, playerId: players[2].id });
  expect(radar.player.name).toBe('Jonas');
});

test('there is no radar when only players outside the league have results', async () => {
  await recordValues(services, 'pushUps', [await createPlayer(services)], [20]);
  expect((await selectDashboard(services, { leagueId })).radar).toBeNull();
});

test('a missing league has no dashboard', async () => {
  expect(await selectDashboard(services, { leagueId: leagueId + 1 })).toBeNull();
});

test('without a significant row, no row makes a claim', async () => {
  const { impactRows } = await selectDashboard(services, { leagueId });
  expect(impactRows.filter(row => row.isStandout || row.isConfounded)).toEqual([]);
});

test('a game without attendance is noted, unless it is a forfeit', async () => {
  const gameId = await recordGame(services, { leagueId });
  await recordGame(services, { leagueId, isForfeit: true });
  expect((await selectDashboard(services, { leagueId })).unattendedGameIds).toEqual([gameId]);
});
