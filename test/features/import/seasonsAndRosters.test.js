import { LEAGUE_PER_SEASON } from '../../../src/features/import/planning/seasons';
import { selectLeagues } from '../../../src/features/leagues/leaguesRepository';
import { selectRoster } from '../../../src/features/leagues/rosterRepository';
import { importLines, listImportedGames, planLines } from '../../builders/importBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let leagueId;

beforeEach(async () => {
  services = await createTestServices();
  leagueId = (await createLeague(services, { season: '2026/27' })).id;
});

describe('a file with several seasons', () => {
  const LINES = [
    'Year,Date,Opponent,Result,Player,Nutmegs',
    '2024,2024-09-01,A,W,Maya,1',
    '2025,2025-09-07,B,L,Theo,2',
  ];

  test('is a question', async () => {
    await expect(importLines(services, LINES, { leagueId })).rejects.toThrow('cover 2 seasons');
  });

  test('gives the league its own season', async () => {
    await importLines(services, [...LINES, '2026,2026-09-06,C,W,Sam,3'], { leagueId });

    expect(await listImportedGames(services, leagueId)).toMatchObject([{ opponent: 'C' }]);
  });

  test('does not drop the second year of the league’s season unasked', async () => {
    const lines = [LINES[0], '2026,2026-09-06,C,W,Sam,3', '2027,2027-01-03,D,W,Sam,1'];

    await expect(importLines(services, lines, { leagueId })).rejects.toThrow('cover 2 seasons');
  });

  test('warns when the chosen season is not the league’s', async () => {
    const { warnings } = await planLines(services, LINES, {
      leagueId,
      answers: { season: '2024' },
    });

    expect(warnings).toEqual([expect.stringContaining('These rows are from “2024”')]);
  });

  test('can become one new league for each', async () => {
    await importLines(services, LINES, { leagueId, answers: { season: LEAGUE_PER_SEASON } });

    const linesBySeason = {};
    for (const { id, season } of await selectLeagues(services)) {
      linesBySeason[season] = (await listImportedGames(services, id)).map(game => game.lines);
    }
    expect(linesBySeason).toEqual({
      2024: [{ Maya: { Nutmegs: 1 } }],
      2025: [{ Theo: { Nutmegs: 2 } }],
      '2026/27': [],
    });
  });
});

test('names with numbers and positions are a roster', async () => {
  await importLines(services, ['#,Name,Pos', '00,Maya Okafor,GK', ',7 Theo Lind,'], { leagueId });

  expect(await selectRoster(services, leagueId)).toMatchObject([
    { name: 'Maya Okafor', shirtNumber: '00', positions: ['GK'] },
    { name: 'Theo Lind', shirtNumber: '7' },
  ]);
});

describe('season totals', () => {
  const LINES = ['Number,Last,First,GP,Goals', '7,Okafor,Maya,12,9', 'Totals,,,12,9'];

  test('are refused with that cause', async () => {
    await expect(importLines(services, LINES, { leagueId })).rejects.toThrow('season totals');
  });

  test('can be imported as a roster', async () => {
    await importLines(services, LINES, { leagueId, kind: 'roster' });

    expect(await selectRoster(services, leagueId)).toMatchObject([
      { name: 'Maya Okafor', shirtNumber: '7' },
    ]);
  });
});
