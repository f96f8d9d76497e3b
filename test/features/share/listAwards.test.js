import { describeAward, listAwards } from '../../../src/features/share/listAwards';
import { buildGames } from '../../builders/analysisBuilders';
import { loadSeason } from './loadSeason';

async function loadAwards(fields) {
  return listAwards(await loadSeason(fields));
}

function listTexts(awards) {
  return awards.map(award => `${award.group}, ${award.name}: ${describeAward(award)}`);
}

const SOCCER_GAMES = [
  { ourScore: 0, theirScore: 5, lineup: { Maya: { yellowCards: 1, shots: 2 }, Theo: {} } },
  { ourScore: 3, theirScore: 0, lineup: { Maya: { goals: 2 }, Theo: { goals: 1 } } },
  { ourScore: 1, theirScore: 0, lineup: { Maya: {}, Theo: { goals: 1 } } },
];

test('the recommended awards cover the key stats and the team, and name a tie', async () => {
  const awards = await loadAwards({ games: SOCCER_GAMES });
  expect(listTexts(awards.filter(award => award.isRecommended))).toEqual([
    'Leaders, Goals: Maya, Theo · 2',
    'Best in one game, Goals: Maya · 2',
    'The team, Biggest win: 3–0',
    'The team, Longest winning run: 2 games',
  ]);
});

test('neither cards nor the biggest loss is an award', async () => {
  expect(listTexts(await loadAwards({ games: SOCCER_GAMES })).join()).not.toMatch(/cards|loss/);
});

test('best bowling is recommended in place of wickets in one game', async () => {
  const games = buildGames('W', { Jack: { ballsBowled: 24, runsConceded: 23, wickets: 5 } });
  const awards = await loadAwards({ sportKey: 'cricket', games });
  expect(listTexts(awards.filter(award => award.isRecommended))).toEqual([
    'Leaders, Wickets: Jack · 5',
    'Best in one game, Best bowling: Jack · 5/23',
  ]);
});

test('a leader’s small sample is marked', async () => {
  const games = buildGames('W', { Ingrid: { strokes: 79 } });
  const [award] = await loadAwards({ sportKey: 'golf', games });
  expect(award.detail).toMatch(/small sample/);
});

test('a leader carries the data-quality notes of its board', async () => {
  const [award] = await loadAwards({ games: [...SOCCER_GAMES, ...buildGames('L', { Maya: {} })] });
  expect(award.warnings).toEqual([expect.stringMatching(/^1 game with no stats\. /)]);
});

test('an awarded score is not the biggest win', async () => {
  const games = [{ ourScore: 3, theirScore: 0, isForfeit: true }];
  expect(await loadAwards({ games })).toEqual([]);
});
