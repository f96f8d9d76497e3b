import { selectDataGaps } from '../../../src/features/analysis/dataQuality/dataQualityRepository';
import { listBoardGaps } from '../../../src/features/analysis/dataQuality/findDataGaps';
import { getDefaultColumn } from '../../../src/features/analysis/leaderboards/boardColumns';
import { formatRowDetail } from '../../../src/features/analysis/leaderboards/boardFormatting';
import { describeUntrackedGames } from '../../../src/features/analysis/leaderboards/describeBoard';
import { selectLeaderboards } from '../../../src/features/analysis/leaderboards/leaderboardsRepository';
import { selectRecords } from '../../../src/features/analysis/records/recordsRepository';
import { selectGames } from '../../../src/features/games/gamesRepository';
import { addCalendarDays } from '../../../src/utils/dates';
import { buildLineupFields, buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { importLines } from '../../builders/importBuilders';
import { enableStats } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services, season;

/** Records the `earlier` lineups with `statKeys`, enables `lateKeys`, and records the `later` ones. */
async function createLateSeason(sportKey, { statKeys, earlier, lateKeys, later = [] }) {
  const qualifyKeys = keys => keys.map(key => `${sportKey}.${key}`);
  season = await createSeason(services, {
    sportKey,
    enabledStatKeys: qualifyKeys(statKeys),
    games: buildLineupGames(earlier),
  });
  season.league = await enableStats(services, season.league, qualifyKeys(lateKeys));
  for (const [index, lineup] of later.entries()) {
    await saveLineup(lineup, { date: addCalendarDays('2026-10-01', index) });
  }
}

function saveLineup(lineup, fields) {
  const leagueId = season.league.id;
  return recordGame(services, {
    leagueId,
    result: 'W',
    ...buildLineupFields(season, lineup),
    ...fields,
  });
}

async function selectBoard(boardKey) {
  const { boards } = await selectLeaderboards(services, { leagueId: season.league.id });
  return boards.find(board => board.key === boardKey);
}

/** Returns each row as its value and detail, in name order. */
async function selectRows(boardKey) {
  const board = await selectBoard(boardKey);
  const column = getDefaultColumn(board);
  return board.rows.map(row => `${column.formatValue(row)} ${formatRowDetail(board, row)}`);
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('with goals conceded enabled after six games', () => {
  beforeEach(() =>
    createLateSeason('soccer', {
      statKeys: ['saves'],
      earlier: Array(6).fill({ Gil: { saves: 5 }, Hal: { saves: 2 } }),
      lateKeys: ['goalsConceded'],
      later: [2, 1, 3, 2].map(goalsConceded => ({ Gil: { saves: 6, goalsConceded } })),
    }),
  );

  test('the save percentage covers only the later games', async () => {
    expect(await selectRows('soccer.SV%')).toEqual([
      '75.0% 10 games · 4 recorded',
      '– Not recorded',
    ]);
  });

  test('goals conceded per game covers only the later games', async () => {
    expect(await selectRows('soccer.goalsConceded')).toEqual([
      '2.00 4 of 10 games',
      '– Not recorded',
    ]);
  });

  test('an earlier game is no record for the fewest conceded', async () => {
    const records = await selectRecords(services, { leagueId: season.league.id });

    expect(records.find(record => record.key === 'soccer.goalsConceded').values).toEqual([1]);
  });

  test('the board says which games it leaves out', async () => {
    expect(describeUntrackedGames(await selectBoard('soccer.SV%'))).toMatch(
      /^Leaves out 6 games from before you tracked goals conceded/,
    );
  });

  test('the board has no warning about the games that it leaves out', async () => {
    const gaps = await selectDataGaps(services, season.league.id);
    const games = await selectGames(services, season.league.id);

    expect(listBoardGaps(gaps, await selectBoard('soccer.SV%'), games)).toEqual([]);
  });

  test('saving the league again leaves out the same games', async () => {
    await enableStats(services, season.league, ['soccer.redCards']);

    expect((await selectBoard('soccer.SV%')).untrackedGames.gameIds).toEqual(season.gameIds);
  });
});

describe('with doubles and triples enabled after two games', () => {
  const LINE = { atBats: 4, hits: 2 };
  const SEASON = {
    statKeys: ['atBats', 'hits', 'homeRuns', 'totalBases'],
    earlier: [{ Pat: LINE }, { Pat: LINE }],
    lateKeys: ['doubles', 'triples'],
    later: [{ Pat: { atBats: 4, hits: 1 } }],
  };

  test('slugging covers a later game that has neither', async () => {
    await createLateSeason('softball', SEASON);

    expect(await selectRows('softball.SLG')).toEqual(['.250 3 games · 1 recorded']);
  });

  test('the batting average still covers every game', async () => {
    await createLateSeason('softball', SEASON);

    expect(await selectRows('softball.AVG')).toEqual(['.417 3 games']);
  });

  test('slugging covers every game once the first has its doubles', async () => {
    await createLateSeason('softball', SEASON);

    await saveLineup(
      { Pat: { ...LINE, doubles: 1 } },
      { id: season.gameIds[0], date: '2026-09-01' },
    );

    expect(await selectRows('softball.SLG')).toEqual(['.500 3 games']);
  });

  test('slugging covers the earlier games whose total bases were typed', async () => {
    const lineup = { Pat: { ...LINE, totalBases: 4 } };
    await createLateSeason('softball', { ...SEASON, earlier: [lineup, lineup] });

    expect(await selectRows('softball.SLG')).toEqual(['.750 3 games']);
  });
});

test('a stat that was only hidden for a while leaves out no game', async () => {
  await createLateSeason('soccer', {
    statKeys: ['saves'],
    earlier: [{ Gil: { saves: 4 } }, { Gil: { saves: 2, goalsConceded: 2 } }],
    lateKeys: ['goalsConceded'],
  });

  expect(await selectRows('soccer.SV%')).toEqual(['75.0% 2 games']);
});

test('a stat that is enabled before any game has stats leaves out no game', async () => {
  await createLateSeason('soccer', {
    statKeys: ['saves'],
    earlier: [{ Gil: {} }],
    lateKeys: ['goalsConceded'],
  });

  expect((await selectBoard('soccer.SV%')).untrackedGames).toBeNull();
});

test('an import that brings a stat leaves out only the games before its file', async () => {
  const earlier = Array(3).fill({ Gil: { saves: 4 } });
  await createLateSeason('soccer', { statKeys: ['saves'], earlier, lateKeys: [] });

  await importLines(
    services,
    [
      'Date,Opponent,Player,Saves,Goals conceded,Result',
      '2026-09-03,Harbour Athletic,Gil,4,,W',
      '2026-09-04,Harbour Athletic,Gil,2,2,L',
    ],
    { leagueId: season.league.id },
  );

  expect(await selectRows('soccer.SV%')).toEqual(['75.0% 4 games · 2 recorded']);
});
