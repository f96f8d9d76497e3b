import { createRandom } from '../../../dev/createRandom';
import { selectDataGaps } from '../../../src/features/analysis/dataQuality/dataQualityRepository';
import { describeGap } from '../../../src/features/analysis/dataQuality/describeGap';
import { findGameErrors } from '../../../src/features/games/findGameErrors';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { SPORT_TEMPLATES } from '../../../src/features/sports/sportTemplates';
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

test('home runs that first come in the third of six games are not reported', async () => {
  const single = { Pat: { atBats: 4, hits: 1 } };
  const homeRun = { Pat: { atBats: 4, hits: 1, homeRuns: 1 } };

  const { gaps } = await findGaps([single, single, ...Array(4).fill(homeRun)], {
    sportKey: 'softball',
  });

  expect(gaps).toEqual([]);
});

test('a stat that was dropped is reported with the later games', async () => {
  const { gaps, gameIds } = await findGaps([
    ...Array(7).fill(GOAL_AND_ASSIST),
    ...Array(4).fill(GOAL),
  ]);

  expect(gaps).toMatchObject([{ type: 'stoppedStat', gameIds: gameIds.slice(7).reverse() }]);
});

test('a forfeit is not a game with no attendance', async () => {
  const services = await createTestServices();
  const { league } = await createSeason(services, { games: [{ result: 'W', isForfeit: true }] });

  expect(await selectDataGaps(services, league.id)).toEqual([]);
});

test('a blank sum whose inputs are not all enabled says what to switch on', async () => {
  const { gaps } = await findGaps([{ Pat: { atBats: 4, hits: 2 } }], {
    sportKey: 'softball',
    enabledStatKeys: ['atBats', 'hits', 'homeRuns', 'totalBases'].map(key => `softball.${key}`),
  });

  expect(gaps.map(describeGap)).toEqual([
    {
      title: 'Total bases: left blank in 1 game',
      message: 'Fill it in, or switch on doubles and triples to have it worked out.',
    },
  ]);
});

test('home runs beside blank hits are reported', async () => {
  const lineups = [{ Pat: { atBats: 4, homeRuns: 2 } }, { Pat: { atBats: 4, homeRuns: 0 } }];
  const enabledStatKeys = ['softball.atBats', 'softball.hits', 'softball.homeRuns'];

  const { gaps } = await findGaps(lineups, { sportKey: 'softball', enabledStatKeys });

  expect(gaps.map(gap => describeGap(gap).title)).toEqual(['Hits: left blank in 1 game']);
});

describe('a missing measurement', () => {
  test('a golfer with no score in any round is named', async () => {
    const lineups = Array(2).fill({ Ana: { putts: 30 }, Maya: { strokes: 90 } });

    const { gaps } = await findGaps(lineups, { sportKey: 'golf' });

    expect(gaps.map(describeGap)).toEqual([
      {
        title: 'Strokes: blank for Ana',
        message: 'Missing in 2 games. A blank is left out of averages.',
      },
    ]);
  });

  test('a swimmer is named only when all of their stats are blank', async () => {
    const lineup = { Fia: { freestyle50: 31 }, Sam: { eventsSwum: 1 }, Una: {} };

    const { gaps } = await findGaps([lineup], { sportKey: 'swimming' });

    expect(gaps).toMatchObject([{ type: 'unmeasured', playerNames: ['Una'] }]);
  });
});

describe('a stored game that breaks a constraint', () => {
  test('is reported although one of its stats is hidden', async () => {
    const { gaps } = await findGaps([{ Al: { fieldGoalsMade: 9, fieldGoalsAttempted: 5 } }], {
      sportKey: 'basketball',
      enabledStatKeys: ['basketball.fieldGoalsMade'],
    });

    expect(gaps.map(describeGap)).toEqual([
      {
        title: '1 game with stats that don’t add up',
        message: 'Field goals made come to more than field goals attempted.',
      },
    ]);
  });

  test.each(SPORT_TEMPLATES.map(template => [template.key, template]))(
    'is reported in %s exactly when the game editor finds an error',
    async (sportKey, { stats }) => {
      const services = await createTestServices();
      const random = createRandom(3);
      const generateValues = () =>
        Object.fromEntries(
          random
            .pickItems(stats, 3)
            .map(stat => [stat.key.split('.')[1], random.generateInteger(0, 4)]),
        );
      const { league, gameIds } = await createSeason(services, {
        sportKey,
        enabledStatKeys: stats.map(stat => stat.key),
        games: Array.from({ length: 10 }, () => ({
          ourScore: 3,
          theirScore: 2,
          lineup: { Al: generateValues(), Bea: generateValues() },
        })),
      });
      const games = await Promise.all(gameIds.map(id => selectGame(services, id)));
      const expectedIds = games
        .filter(game => findGameErrors(game, league).length > 0)
        .map(game => game.id);

      const gaps = await selectDataGaps(services, league.id);

      const violations = gaps.filter(gap => gap.type === 'brokenConstraint');
      expect(new Set(violations.flatMap(gap => gap.gameIds))).toEqual(new Set(expectedIds));
    },
  );
});
