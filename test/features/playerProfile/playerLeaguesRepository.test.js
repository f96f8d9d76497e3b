import { selectProfileLeagues } from '../../../src/features/playerProfile/playerLeaguesRepository';
import { buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Records one game for each of Maya's `lines`. */
function createMayaSeason(lines, fields) {
  const games = buildLineupGames(lines.map(line => ({ Maya: line })));
  return createSeason(services, { games, ...fields });
}

async function selectNumberTexts({ playerIdsByName }) {
  const leagues = await selectProfileLeagues(services, playerIdsByName.Maya);
  return leagues.map(league => league.mainNumbers.map(({ label, value }) => `${label} ${value}`));
}

test.each([
  [
    'soccer',
    [
      { goals: 2, shots: 4, yellowCards: 1 },
      { goals: 1, assists: 1 },
    ],
    ['Goals 3', 'Assists 1'],
  ],
  [
    'cricket',
    [{ runs: 30, fours: 2, ballsBowled: 12, wickets: 2, catches: 1 }],
    ['Runs 30', 'Wickets 2', 'Catches 1'],
  ],
  ['golf', [{ strokes: 80 }, { strokes: 82 }, {}], ['Average strokes 81.00']],
  ['swimming', [{ freestyle50: 28.45 }, { freestyle50: 27.94 }], ['Best 50 freestyle 27.94']],
  ['basketball', [{ fieldGoalsMade: 4 }, { points: 10 }], ['Points 18', 'Field goals made 4']],
])('the main numbers in %s', async (sportKey, lines, expectedTexts) => {
  expect(await selectNumberTexts(await createMayaSeason(lines, { sportKey }))).toEqual([
    expectedTexts,
  ]);
});

test('two leagues of one sport keep their own numbers', async () => {
  const { playerIdsByName } = await createMayaSeason([{ goals: 2 }]);
  const season = await createMayaSeason([{ goals: 5 }], { name: 'Cup', playerIdsByName });

  expect(await selectNumberTexts(season)).toEqual([['Goals 5'], ['Goals 2']]);
});
