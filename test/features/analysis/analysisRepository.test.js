import {
  selectImpact,
  selectLeagueAnalysis,
} from '../../../src/features/analysis/analysisRepository';
import { saveLeague } from '../../../src/features/leagues/leaguesRepository';
import { setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { buildGames, buildLineupFields, createSeason } from '../../builders/analysisBuilders';
import { recordGame } from '../../builders/gameBuilders';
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

  expect(await selectImpact(services, league.id)).toMatchObject([{ name: 'Maya', active: false }]);
});

test('a missing league has no analysis', async () => {
  expect(await selectLeagueAnalysis(services, 99)).toBeNull();
});

test('two leagues with the same players and sport never affect each other', async () => {
  const { league, playerIdsByName } = await createSeason(services, {
    sportKey: 'basketball',
    games: buildGames('WL', { Maya: { points: 0, fieldGoalsMade: 0, fieldGoalsAttempted: 4 } }),
  });
  const expectedAnalysis = await selectLeagueAnalysis(services, league.id);

  await createSeason(services, {
    sportKey: 'basketball',
    playerIdsByName,
    games: buildGames('WWW', { Maya: { points: 18, fieldGoalsMade: 9, fieldGoalsAttempted: 9 } }),
  });

  expect(await selectLeagueAnalysis(services, league.id)).toEqual(expectedAnalysis);
});

describe('a disabled stat', () => {
  function enableStats(league, stats) {
    const enabledStatIds = stats.map(stat => stat.id);
    return saveLeague(services, { ...league, sportId: league.sport.id, enabledStatIds });
  }

  async function findAssistsBoard(league) {
    const { leaderboards } = await selectLeagueAnalysis(services, league.id);
    return leaderboards.boards.find(board => board.key === 'soccer.assists');
  }

  let season;

  beforeEach(async () => {
    season = await createSeason(services, {
      enabledStatKeys: ['soccer.goals', 'soccer.assists'],
      games: buildGames('W', { Maya: { goals: 1, assists: 2 } }),
    });
    await enableStats(season.league, season.league.enabledStats.slice(0, 1));
  });

  test('has no leaderboard', async () => {
    expect(await findAssistsBoard(season.league)).toBeUndefined();
  });

  test('gets its leaderboard back after its game was edited', async () => {
    const { league, gameIds } = season;
    await recordGame(services, {
      id: gameIds[0],
      leagueId: league.id,
      ...buildLineupFields(season, { Maya: { goals: 3 } }),
    });

    await enableStats(league, league.enabledStats);

    expect((await findAssistsBoard(league)).rows).toMatchObject([{ total: 2, recordedCount: 1 }]);
  });
});
