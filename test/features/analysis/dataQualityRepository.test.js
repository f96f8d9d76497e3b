import { selectDataGaps } from '../../../src/features/analysis/dataQuality/dataQualityRepository';
import { buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';

const GOAL = { Maya: { goals: 1 } };
const GOAL_AND_ASSIST = { Maya: { goals: 1, assists: 1 } };

async function findGaps(lineups, leagueFields) {
  const services = await createTestServices();
  const games = buildLineupGames(lineups);
  const { league, gameIds } = await createSeason(services, { games, ...leagueFields });
  return { gaps: await selectDataGaps(services, league.id), gameIds };
}

test('complete games have no gaps', async () => {
  expect((await findGaps([GOAL, GOAL])).gaps).toEqual([]);
});

test('a game with no attendance is reported once', async () => {
  const { gaps, gameIds } = await findGaps([GOAL, {}]);

  expect(gaps).toMatchObject([{ type: 'noAttendance', gameIds: [gameIds[1]] }]);
});

test('a game with attendees and no values is reported', async () => {
  const { gaps, gameIds } = await findGaps([{ Maya: {} }, GOAL]);

  expect(gaps).toMatchObject([{ type: 'noStats', gameIds: [gameIds[0]] }]);
});

test('a league with no enabled stats is not missing any', async () => {
  expect((await findGaps([{ Maya: {} }], { enabledStatKeys: [] })).gaps).toEqual([]);
});

test('a stat that was started late is reported with the earlier games', async () => {
  const { gaps, gameIds } = await findGaps([
    ...Array(4).fill(GOAL),
    ...Array(7).fill(GOAL_AND_ASSIST),
  ]);

  expect(gaps).toMatchObject([
    {
      type: 'lateStat',
      statName: 'Assists',
      boundaryDate: '2026-09-05',
      gameIds: gameIds.slice(0, 4),
    },
  ]);
});

test('an occasional stat is not reported as started late', async () => {
  const { gaps } = await findGaps([GOAL, GOAL, GOAL_AND_ASSIST, GOAL, GOAL, GOAL_AND_ASSIST]);

  expect(gaps).toEqual([]);
});
