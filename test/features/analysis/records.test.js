import { selectLeaderboards } from '../../../src/features/analysis/leaderboards/leaderboardsRepository';
import {
  summarizePlayerRecords,
  summarizeTeamRecords,
} from '../../../src/features/analysis/records/describeRecords';
import { selectRecords } from '../../../src/features/analysis/records/recordsRepository';
import { selectGames } from '../../../src/features/games/gamesRepository';
import { getSportTemplate } from '../../../src/features/sports/sportTemplates';
import { buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';

/** Returns the summary of the record with `recordKey`, in a league with every stat enabled. */
async function selectSummary(recordKey, lineups, { recentGameCount, playerNames } = {}) {
  const services = await createTestServices();
  const [sportKey] = recordKey.split('.');
  const { league, playerIdsByName } = await createSeason(services, {
    sportKey,
    enabledStatKeys: getSportTemplate(sportKey).stats.map(stat => stat.key),
    games: buildLineupGames(lineups),
  });
  const leagueId = league.id;
  const playerIds = (playerNames ?? Object.keys(playerIdsByName)).map(
    name => playerIdsByName[name],
  );
  const summaries = summarizePlayerRecords(
    await selectRecords(services, { leagueId, recentGameCount, playerIds }),
    (await selectLeaderboards(services, { leagueId })).players,
    await selectGames(services, leagueId),
  );
  return summaries.find(summary => summary.key === recordKey);
}

describe('a player’s record', () => {
  const GOALS = [{ Maya: { goals: 4 } }, { Maya: { goals: 1 }, Theo: { goals: 2 } }];

  test('has the best value with its player and game', async () => {
    expect(await selectSummary('soccer.goals', GOALS)).toMatchObject({
      valueText: '4',
      playersText: 'Maya',
      detail: 'vs Harbour Athletic · 1 Sep 2026',
    });
  });

  test('follows the range of games', async () => {
    const summary = await selectSummary('soccer.goals', GOALS, { recentGameCount: 1 });

    expect(summary.playersText).toBe('Theo');
  });

  test('follows the chosen players', async () => {
    const summary = await selectSummary('soccer.goals', GOALS, { playerNames: ['Theo'] });

    expect(summary.valueText).toBe('2');
  });

  test('is shared by everyone who equalled it', async () => {
    expect(await selectSummary('soccer.goals', [...GOALS, { Theo: { goals: 4 } }])).toMatchObject({
      playersText: 'Shared by 2',
      detail: 'In 2 games, first on 1 Sep 2026',
    });
  });

  test('is the lowest time', async () => {
    const lineups = [{ Tia: { freestyle50: 26.1 }, Sam: { freestyle50: 28.8 } }];

    expect((await selectSummary('swimming.freestyle50', lineups)).valueText).toBe('26.1');
  });

  test('can be a derived value', async () => {
    const lineups = [{ Pat: { hits: 2, homeRuns: 1 }, Ray: { totalBases: 4 } }];

    expect((await selectSummary('softball.totalBases', lineups)).valueText).toBe('5');
  });

  test('counts a blank as none only for a player in the role', async () => {
    const lineups = [{ Gil: { saves: 30 }, Hal: { goalsAgainst: 1 }, Ike: { goals: 1 } }];

    expect(await selectSummary('iceHockey.goalsAgainst', lineups)).toMatchObject({
      name: 'Fewest goals against',
      playersText: 'Gil',
    });
  });

  test('shows the best bowling as most wickets, then fewest runs', async () => {
    const lineups = [
      { Anil: { wickets: 5, runsConceded: 40 }, Bea: { wickets: 4, runsConceded: 2 } },
      { Finn: { wickets: 5, runsConceded: 23 } },
    ];

    expect(await selectSummary('cricket.bestBowling', lineups)).toMatchObject({
      valueText: '5/23',
      playersText: 'Finn',
    });
  });

  test('is absent for a zero that four players share', async () => {
    const batting = { atBats: 3 };
    const lineups = [{ Al: batting, Bea: batting, Cy: batting, Dot: batting }];

    expect(await selectSummary('softball.strikeouts', lineups)).toBeUndefined();
  });

  test.each([
    ['a best of zero', 'soccer.goals', { goals: 0 }],
    ['cards', 'soccer.yellowCards', { yellowCards: 1 }],
    ['a workload', 'softball.atBats', { atBats: 5 }],
  ])('is absent for %s', async (_description, recordKey, values) => {
    expect(await selectSummary(recordKey, [{ Maya: values }])).toBeUndefined();
  });
});

describe('the team’s records', () => {
  function buildGame(ourScore, theirScore, fields) {
    const result = ourScore > theirScore ? 'W' : 'L';
    return { id: ourScore, date: '2026-09-01', ourScore, theirScore, result, ...fields };
  }

  function listScores(games) {
    return summarizeTeamRecords(games).map(({ name, valueText }) => `${name} ${valueText}`);
  }

  test('are the widest win and loss', () => {
    const games = [buildGame(6, 5), buildGame(3, 0), buildGame(1, 2), buildGame(0, 4)];

    expect(listScores(games)).toEqual(['Biggest win 3–0', 'Biggest loss 0–4']);
  });

  test('prefer the higher score at an equal margin', () => {
    expect(listScores([buildGame(3, 0), buildGame(5, 2)])).toEqual(['Biggest win 5–2']);
  });

  test('leave out the awarded score of a forfeit', () => {
    const games = [buildGame(7, 0, { isForfeit: true }), buildGame(2, 1)];

    expect(listScores(games)).toEqual(['Biggest win 2–1']);
  });
});
