import { selectLeaderboards } from '../../../src/features/analysis/leaderboards/leaderboardsRepository';
import { saveLeague } from '../../../src/features/leagues/leaguesRepository';
import {
  buildGames,
  buildLineupFields,
  buildLineupGames,
  createSeason,
} from '../../builders/analysisBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Records one game for each of a single player's `valuesByGame` and returns their board row. */
async function computeRow(boardKey, valuesByGame, leagueFields) {
  const { league } = await createSeason(services, {
    sportKey: boardKey.split('.')[0],
    games: buildLineupGames(valuesByGame.map(values => ({ Maya: values }))),
    ...leagueFields,
  });
  const { boards } = await selectLeaderboards(services, { leagueId: league.id });
  return boards.find(board => board.key === boardKey)?.rows[0];
}

describe('totals and averages', () => {
  test('a count is averaged over the games attended', async () => {
    expect(await computeRow('soccer.goals', [{ goals: 2 }, {}, { goals: 4 }])).toMatchObject({
      total: 6,
      recordedCount: 2,
      average: 2,
    });
  });

  test('a measurement is averaged over the games recorded', async () => {
    const row = await computeRow('golf.strokes', [{ strokes: 80 }, { strokes: 82 }, {}]);

    expect(row.average).toBe(81);
  });

  test('a player with only blanks has no total or average', async () => {
    expect(await computeRow('soccer.goals', [{}])).toMatchObject({ total: null, average: null });
  });

  test('zero is a value', async () => {
    expect(await computeRow('soccer.goals', [{ goals: 0 }])).toMatchObject({
      total: 0,
      average: 0,
    });
  });

  test('a total is rounded to 3 decimals', async () => {
    expect((await computeRow('soccer.goals', [{ goals: 0.1 }, { goals: 0.2 }])).total).toBe(0.3);
  });
});

describe('scoring likelihood', () => {
  test('counts a game once however many scoring stats it has', async () => {
    const row = await computeRow('softball.runs', [
      { runs: 2, homeRuns: 1 },
      { homeRuns: 1 },
      { runs: 0, hits: 3 },
      {},
    ]);

    expect(row.player.scoringLikelihood.estimate).toBe(0.5);
  });

  test('is null in a league with no scoring stat', async () => {
    const row = await computeRow('soccer.assists', [{ assists: 1 }], {
      enabledStatKeys: ['soccer.assists'],
    });

    expect(row.player.scoringLikelihood).toBeNull();
  });
});

describe('rates', () => {
  const FIELD_GOAL_KEY = 'basketball.FG%';

  function buildShots(fieldGoalsMade, fieldGoalsAttempted) {
    return { fieldGoalsMade, fieldGoalsAttempted };
  }

  test('a rate divides summed totals instead of averaging ratios', async () => {
    const row = await computeRow(FIELD_GOAL_KEY, [buildShots(1, 1), buildShots(1, 9)]);

    expect(row).toMatchObject({ numerator: 2, denominator: 10, value: 0.2 });
  });

  test('a game with a blank denominator does not count', async () => {
    const row = await computeRow(FIELD_GOAL_KEY, [buildShots(2, 4), { fieldGoalsMade: 5 }]);

    expect(row).toMatchObject({ value: 0.5, recordedCount: 1 });
  });

  test('a blank numerator adds nothing', async () => {
    expect((await computeRow(FIELD_GOAL_KEY, [{ fieldGoalsAttempted: 4 }])).value).toBe(0);
  });

  test('a zero denominator gives no value', async () => {
    const row = await computeRow(FIELD_GOAL_KEY, [buildShots(0, 0)]);

    expect(row).toMatchObject({ value: null, interval: null });
  });

  test('successes out of attempts have a Wilson interval', async () => {
    const row = await computeRow(FIELD_GOAL_KEY, [buildShots(14, 22)]);

    expect(row.interval.lower).toBeCloseTo(0.42951349, 7);
  });

  test('a proportion from fewer than 10 attempts is a small sample', async () => {
    const row = await computeRow(FIELD_GOAL_KEY, Array(3).fill(buildShots(3, 3)));

    expect(row.isSmallSample).toBe(true);
  });

  test('cricket economy is runs per six balls', async () => {
    const row = await computeRow('cricket.ECON', [
      { ballsBowled: 22, runsConceded: 20 },
      { ballsBowled: 22, runsConceded: 24 },
    ]);

    expect(row).toMatchObject({ value: 6, interval: null });
  });

  test('the runs of a not-out innings count toward the batting average', async () => {
    const row = await computeRow('cricket.AVG', [{ runs: 30, timesOut: 1 }, { runs: 50 }]);

    expect(row).toMatchObject({ value: 80, denominator: 1, recordedCount: 2 });
  });

  test('a rate has no board while an input is disabled', async () => {
    const enabledStatKeys = ['basketball.fieldGoalsMade'];

    expect(await computeRow(FIELD_GOAL_KEY, [{}], { enabledStatKeys })).toBeUndefined();
  });
});

test('recent leaderboards cover the latest games by date', async () => {
  const { league } = await createSeason(services, {
    games: [
      { date: '2026-10-03', lineup: { Maya: { goals: 1 } } },
      { date: '2026-10-02', lineup: { Maya: { goals: 2 } } },
      { date: '2026-10-01', lineup: { Maya: { goals: 4 }, Theo: { goals: 8 } } },
    ],
  });

  const { boards } = await selectLeaderboards(services, {
    leagueId: league.id,
    recentGameCount: 2,
  });

  expect(boards[0].rows).toMatchObject([{ player: { name: 'Maya', gameCount: 2 }, total: 3 }]);
});

test('a missing league has no leaderboards', async () => {
  expect(await selectLeaderboards(services, { leagueId: 99 })).toBeNull();
});

test('two leagues with the same players and sport have separate leaderboards', async () => {
  const { league, playerIdsByName } = await createSeason(services, {
    sportKey: 'basketball',
    games: buildGames('WL', { Maya: { points: 0, fieldGoalsMade: 0, fieldGoalsAttempted: 4 } }),
  });
  const expectedLeaderboards = await selectLeaderboards(services, { leagueId: league.id });

  await createSeason(services, {
    sportKey: 'basketball',
    playerIdsByName,
    games: buildGames('WWW', { Maya: { points: 18, fieldGoalsMade: 9, fieldGoalsAttempted: 9 } }),
  });

  expect(await selectLeaderboards(services, { leagueId: league.id })).toEqual(expectedLeaderboards);
});

describe('a disabled stat', () => {
  function enableStats(league, stats) {
    const enabledStatIds = stats.map(stat => stat.id);
    return saveLeague(services, { ...league, sportId: league.sport.id, enabledStatIds });
  }

  async function findAssistsBoard(league) {
    const { boards } = await selectLeaderboards(services, { leagueId: league.id });
    return boards.find(board => board.key === 'soccer.assists');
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

test('a forfeit is not one of the recent games', async () => {
  const { league } = await createSeason(services, {
    games: [{ lineup: { Maya: { goals: 1 } } }, { result: 'W', isForfeit: true }],
  });

  const { boards } = await selectLeaderboards(services, {
    leagueId: league.id,
    recentGameCount: 1,
  });

  expect(boards[0].rows).toMatchObject([{ total: 1 }]);
});
