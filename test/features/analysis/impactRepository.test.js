import { selectImpact } from '../../../src/features/analysis/impact/impactRepository';
import { setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { buildGames, createSeason } from '../../builders/analysisBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test('every game that a player did not attend counts as a game without them', async () => {
  const { league } = await createSeason(services, {
    games: [...buildGames('WD', { Maya: {} }), ...buildGames('LLW', {})],
  });

  expect(await selectImpact(services, league.id)).toMatchObject([
    {
      name: 'Maya',
      gameCountWith: 2,
      gameCountWithout: 3,
      winRateWith: { estimate: 0.75 },
      winRateWithout: { estimate: 1 / 3 },
    },
  ]);
});

test('a roster player with no games has no impact row', async () => {
  const noah = await createPlayer(services, { name: 'Noah' });
  const { league } = await createSeason(services, {
    playerIdsByName: { Noah: noah.id },
    games: buildGames('W', { Maya: {} }),
  });

  expect(await selectImpact(services, league.id)).toMatchObject([{ name: 'Maya' }]);
});

test('an inactive player keeps a row and is marked', async () => {
  const { league, playerIdsByName } = await createSeason(services, {
    games: buildGames('W', { Maya: {} }),
  });
  await setRosterActive(services, {
    leagueId: league.id,
    playerId: playerIdsByName.Maya,
    active: false,
  });

  expect(await selectImpact(services, league.id)).toMatchObject([
    { name: 'Maya', status: 'Inactive' },
  ]);
});

test('two leagues with the same players and sport have separate impact rows', async () => {
  const { league, playerIdsByName } = await createSeason(services, {
    games: buildGames('WL', { Maya: {} }),
  });
  const expectedImpact = await selectImpact(services, league.id);

  await createSeason(services, {
    playerIdsByName,
    games: buildGames('WWW', { Maya: {} }),
  });

  expect(await selectImpact(services, league.id)).toEqual(expectedImpact);
});
