import fc from 'fast-check';
import {
  getDefaultColumn,
  listColumns,
} from '../../../src/features/analysis/leaderboards/boardColumns';
import { formatRowDetail } from '../../../src/features/analysis/leaderboards/boardFormatting';
import { BoardKind } from '../../../src/features/analysis/leaderboards/boardKinds';
import { selectLeaderboards } from '../../../src/features/analysis/leaderboards/leaderboardsRepository';
import { listLeaderSummaries } from '../../../src/features/analysis/leaderboards/leaders';
import {
  createBestFirstSort,
  rankRows,
  sortRows,
} from '../../../src/features/analysis/leaderboards/rankBoard';
import { getSportTemplate, SPORT_TEMPLATES } from '../../../src/features/sports/sportTemplates';
import { buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Records one game for each of `lineups`, by default with every stat enabled. */
async function selectBoards(sportKey, lineups, leagueFields) {
  const { league } = await createSeason(services, {
    sportKey,
    enabledStatKeys: getSportTemplate(sportKey).stats.map(stat => stat.key),
    games: buildLineupGames(lineups),
    ...leagueFields,
  });
  return (await selectLeaderboards(services, { leagueId: league.id })).boards;
}

async function selectBoard(boardKey, lineups, leagueFields) {
  const boards = await selectBoards(boardKey.split('.')[0], lineups, leagueFields);
  return boards.find(board => board.key === boardKey);
}

function listDefaultRows(board) {
  return sortRows(board, createBestFirstSort(getDefaultColumn(board)));
}

/** Returns each row as its rank, name and default value: "1 Anil 20.00", or "- Wren –". */
async function selectTable(...args) {
  const board = await selectBoard(...args);
  const column = getDefaultColumn(board);
  return listDefaultRows(board).map(
    row => `${row.rank ?? '-'} ${row.player.name} ${column.formatValue(row)}`,
  );
}

function repeatLineup(lineup, gameCount = 3) {
  return Array(gameCount).fill(lineup);
}

describe('role boards', () => {
  test.each([
    ['cricket.runsConceded', 'runs'],
    ['iceHockey.goalsAgainst', 'goals'],
    ['softball.earnedRuns', 'hits'],
  ])('%s ranks only the players who had its role', async (boardKey, otherStatKey) => {
    const statKey = boardKey.split('.')[1];
    const lineup = { Al: { [otherStatKey]: 1 }, Bea: { [statKey]: 3 }, Cy: { [statKey]: 2 } };

    expect(await selectTable(boardKey, repeatLineup(lineup))).toEqual([
      '1 Cy 2.00',
      '2 Bea 3.00',
      '- Al –',
    ]);
  });

  test('a golfer with no round has no rank for bogeys', async () => {
    const lineups = repeatLineup({ Al: {}, Bea: { strokes: 80, bogeysOrWorse: 7 } });

    expect(await selectTable('golf.bogeysOrWorse', lineups)).toEqual(['1 Bea 7.00', '- Al –']);
  });

  test.each([
    ['golf.bogeysOrWorse', { strokes: 104 }],
    ['discGolf.bogeysOrWorse', { throws: 80 }],
    ['bowling.openFrames', { totalPins: 310 }],
    ['tennis.unforcedErrors', { matchesLost: 1 }],
    ['padel.unforcedErrors', { matchesLost: 1 }],
    ['squash.tins', { matchesLost: 1 }],
  ])('a player with only a result does not lead %s', async (boardKey, result) => {
    const lineup = { Al: result, Bea: { ...result, [boardKey.split('.')[1]]: 7 } };

    expect(await selectTable(boardKey, repeatLineup(lineup))).toEqual(['1 Bea 7.00', '- Al –']);
  });

  test('the average covers the games in the role, with a blank count as none', async () => {
    const lineups = [
      { Gil: { saves: 25, goalsAgainst: 2 } },
      { Gil: { saves: 30 } },
      { Gil: { saves: 22, goalsAgainst: 4 } },
      { Gil: {} },
    ];

    expect(await selectTable('iceHockey.goalsAgainst', lineups)).toEqual(['1 Gil 2.00']);
  });

  test('the average names the role', async () => {
    const board = await selectBoard('cricket.runsConceded', [{ Al: { runsConceded: 9 } }]);

    expect(getDefaultColumn(board).label).toBe('Per game bowled');
  });

  test('a player who was never booked still leads on cards', async () => {
    const lineups = repeatLineup({ Al: { yellowCards: 1 }, Bea: {} });

    expect(await selectTable('soccer.yellowCards', lineups)).toEqual(['1 Bea –', '2 Al 1.00']);
  });

  test.each(['cricket.ECON', 'cricket.BAVG', 'cricket.runsConceded'])(
    '3 overs in a season against 32 are a small sample on %s',
    async boardKey => {
      const Anil = { ballsBowled: 48, runsConceded: 20, wickets: 3 };
      const Finn = { ballsBowled: 6, runsConceded: 2, wickets: 1 };

      const board = await selectBoard(boardKey, [...repeatLineup({ Anil, Finn }), { Anil }]);

      expect(rankRows(board)).toMatchObject([
        { player: { name: 'Anil' }, isSmallSample: false },
        { player: { name: 'Finn' }, isSmallSample: true },
      ]);
    },
  );

  test('exactly a fifth of the highest workload is not a small sample', async () => {
    const lineups = repeatLineup({ Al: { ballsBowled: 30 }, Bea: { ballsBowled: 6 } });

    const board = await selectBoard('cricket.ECON', lineups);

    expect(board.rows[1].isSmallSample).toBe(false);
  });
});

describe('bests', () => {
  test.each(['bowling.highGame', 'darts.highestCheckout'])(
    '%s ranks by the single best',
    async boardKey => {
      const statKey = boardKey.split('.')[1];
      const lineups = [
        [279, 200],
        [150, 201],
        [160, 202],
      ].map(([al, bea]) => ({
        Al: { [statKey]: al },
        Bea: { [statKey]: bea },
      }));

      expect(await selectTable(boardKey, lineups)).toEqual(['1 Al 279', '2 Bea 202']);
    },
  );

  test('the fastest swimmer leads with two swims', async () => {
    const Sam = { freestyle50: 40.96 };
    const lineups = [
      { Sam, Tia: { freestyle50: 26.4 } },
      { Sam, Tia: { freestyle50: 26.1 } },
      ...repeatLineup({ Sam }, 2),
    ];

    expect(await selectTable('swimming.freestyle50', lineups)).toEqual([
      '1 Tia 26.10',
      '2 Sam 40.96',
    ]);
  });

  test('a pace has a best in place of a total', async () => {
    const template = SPORT_TEMPLATES.find(({ stats }) =>
      stats.some(({ key }) => /pace$/i.test(key)),
    );
    const { key } = template.stats.find(stat => /pace$/i.test(stat.key));

    const board = await selectBoard(key, [{ Al: { [key.split('.')[1]]: 220 } }]);

    expect(
      listColumns(board)
        .slice(0, 2)
        .map(column => column.key),
    ).toEqual(['best', 'average']);
  });
});

describe('derived stats', () => {
  const DOUBLE_AND_HOME_RUN = { atBats: 4, hits: 2, doubles: 1, homeRuns: 1 };

  test('a double and a home run give a slugging percentage', async () => {
    expect(await selectTable('softball.SLG', [{ Pat: DOUBLE_AND_HOME_RUN }])).toEqual([
      '1 Pat 1.500',
    ]);
  });

  test('a rate is available while its derived stat is disabled', async () => {
    const lineups = [{ Pat: DOUBLE_AND_HOME_RUN }];

    expect(await selectTable('softball.SLG', lineups, { enabledStatKeys: undefined })).toEqual([
      '1 Pat 1.500',
    ]);
  });

  test('a typed value is used in place of the derived one', async () => {
    const lineups = [{ Pat: DOUBLE_AND_HOME_RUN }, { Pat: { hits: 1, totalBases: 3 } }];

    expect(await selectTable('softball.totalBases', lineups)).toEqual(['1 Pat 9']);
  });

  test.each(['softball.SLG', 'softball.OPS'])(
    '%s says which blank it cannot do without',
    async boardKey => {
      const enabledStatKeys = [
        'atBats',
        'hits',
        'totalBases',
        'walks',
        'hitByPitch',
        'sacrificeFlies',
      ].map(key => `softball.${key}`);

      const board = await selectBoard(boardKey, [{ Pat: { atBats: 4, hits: 2 } }], {
        enabledStatKeys,
      });

      expect(formatRowDetail(board, board.rows[0])).toBe('Total bases left blank, so no rate');
    },
  );

  test('derived points count toward scoring likelihood', async () => {
    const lineups = [{ Al: { fieldGoalsMade: 2 } }, { Al: { rebounds: 3 } }];

    const board = await selectBoard('basketball.points', lineups);

    expect(board.rows[0].player.scoringLikelihood.estimate).toBe(0.5);
  });

  test('a negative plus-minus ranks above a player who was never tracked', async () => {
    const [{ key }] = getSportTemplate('iceHockey').differences;
    const lineup = {
      Al: {},
      Bea: { scoredWhileOn: 1, concededWhileOn: 3 },
      Cy: { scoredWhileOn: 1 },
    };

    expect(await selectTable(key, [lineup])).toEqual(['1 Cy +1', '2 Bea −2', '- Al –']);
  });
});

describe('rates', () => {
  test('earned runs with no outs raise the ERA', async () => {
    const lineups = [
      ...repeatLineup({ Pat: { outsPitched: 12, earnedRuns: 1 } }),
      { Pat: { earnedRuns: 5 } },
    ];

    expect(await selectTable('softball.ERA', lineups)).toEqual(['1 Pat 4.67']);
  });

  test('7.3 overs for 23 is an economy of 3.07', async () => {
    const board = await selectBoard('cricket.ECON', [
      { Al: { ballsBowled: 45, runsConceded: 23 } },
    ]);

    expect(
      listColumns(board).map(column => `${column.label} ${column.formatValue(board.rows[0])}`),
    ).toEqual(['Overs 7.3', 'ECON 3.07']);
  });

  test('wickets with the overs blank do not lower a bowling strike rate', async () => {
    const lineups = [{ Al: { ballsBowled: 24, wickets: 2 } }, { Al: { wickets: 4 } }];

    expect(await selectTable('cricket.BSR', lineups)).toEqual(['1 Al 12.00']);
  });

  test('runs with the balls faced blank do not raise a batting strike rate', async () => {
    const lineups = [{ Al: { runs: 30, ballsFaced: 40 } }, { Al: { runs: 50 } }];

    expect(await selectTable('cricket.SR', lineups)).toEqual(['1 Al 75.00']);
  });

  test.each([
    ['cricket.ballsBowled', 'Overs bowled'],
    ['softball.outsPitched', 'Innings pitched'],
  ])('the board of %s is named %s, after the unit that is typed', async (boardKey, name) => {
    expect((await selectBoard(boardKey, [{ Al: {} }])).name).toBe(name);
  });

  test('OPS adds the on-base and slugging percentages', async () => {
    const lineups = [{ Pat: { atBats: 4, hits: 1, doubles: 1, walks: 1 } }];

    expect(await selectTable('softball.OPS', lineups)).toEqual(['1 Pat .900']);
  });

  test('9 made of 5 attempted gives no rate', async () => {
    const lineups = [{ Al: { fieldGoalsMade: 9, fieldGoalsAttempted: 5 } }];

    expect(await selectTable('basketball.FG%', lineups)).toEqual(['- Al –']);
  });

  test('a batter who was never out is shown as such, above those who never batted', async () => {
    const lineup = { Al: {}, Bea: { runs: 12, timesOut: 1 }, Wren: { runs: 74 } };

    const board = await selectBoard('cricket.AVG', [lineup]);

    expect(listDefaultRows(board).map(row => formatRowDetail(board, row))).toEqual([
      '1 game',
      'Runs: 74, not out',
      'Didn’t bat',
    ]);
  });
});

test('the leaders leave out workloads and boards that nobody leads', async () => {
  const enabledStatKeys = ['cricket.runs', 'cricket.ballsBowled', 'cricket.catches'];
  const lineups = [{ Al: { runs: 12, ballsBowled: 24 } }];

  const boards = await selectBoards('cricket', lineups, { enabledStatKeys });

  expect(listLeaderSummaries(boards)).toMatchObject([
    { name: 'Runs', playersText: 'Al', valueText: '12' },
  ]);
});

describe.each(SPORT_TEMPLATES.map(template => [template.key, template]))(
  '%s',
  (sportKey, template) => {
    const statKeys = template.stats.map(stat => stat.key.split('.')[1]);
    const valuesArbitrary = fc.dictionary(fc.constantFrom(...statKeys), fc.nat(6), { maxKeys: 4 });
    const lineupArbitrary = fc.record({
      Al: valuesArbitrary,
      Bea: valuesArbitrary,
      Cy: valuesArbitrary,
      Dot: fc.constant({}),
    });

    /** Reads from `lineups` whether the player of `row` has a value in the board's role or stat. */
    function hasValue(lineups, { role, stat }, { player }) {
      const relevantKeys = template.roles.find(({ key }) => key === role?.key)?.statKeys ?? [
        stat.key,
      ];
      return lineups.some(lineup =>
        Object.keys(lineup[player.name]).some(key => relevantKeys.includes(`${sportKey}.${key}`)),
      );
    }

    function isRoleBoard({ kind, role }) {
      return role !== null && kind !== BoardKind.COUNT;
    }

    test('on a role board, a player with no value never has a rank', async () => {
      await fc.assert(
        fc.asyncProperty(
          fc.array(lineupArbitrary, { minLength: 1, maxLength: 4 }),
          async lineups => {
            const boards = (await selectBoards(sportKey, lineups)).filter(isRoleBoard);

            const wronglyRankedRows = boards.flatMap(board =>
              rankRows(board).filter(row => !hasValue(lineups, board, row)),
            );

            expect(wronglyRankedRows).toEqual([]);
          },
        ),
        { numRuns: 4 },
      );
    });
  },
);
