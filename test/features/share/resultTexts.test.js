import { selectResult } from '../../../src/features/share/resultRepository';
import { formatResultMessage } from '../../../src/features/share/resultTexts';
import { buildGames, createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';

async function buildMessage(games, gameIndex = -1) {
  const services = await createTestServices();
  const { gameIds } = await createSeason(services, { games });
  return formatResultMessage(await selectResult(services, gameIds.at(gameIndex)));
}

test('a message has the score, scorers, form and record', async () => {
  const lineup = { Maya: { goals: 2 }, Theo: { goals: 1 } };
  const game = { ourScore: 3, theirScore: 1, venue: 'Mill Lane', lineup };

  expect((await buildMessage([...buildGames('LWDLW'), game])).split('\n')).toEqual([
    'Northside Rovers vs Harbour Athletic',
    'Won 3–1',
    'Sun 6 Sep 2026 · Mill Lane',
    '',
    'Goals: Maya (2), Theo',
    '',
    'Form: W D L W W',
    '2026/27 · 3 won, 2 lost, 1 drawn',
  ]);
});

test.each([
  ['Lost', { result: 'L' }],
  ['Won by forfeit', { result: 'W', isForfeit: true }],
  ['Lost 0–3 by forfeit', { ourScore: 0, theirScore: 3, isForfeit: true }],
  [
    'Drew 2–2, won 4–3 on penalties',
    { ourScore: 2, theirScore: 2, ourShootoutScore: 4, theirShootoutScore: 3 },
  ],
])('an outcome reads "%s"', async (expectedText, game) => {
  expect((await buildMessage([game])).split('\n')[1]).toBe(expectedText);
});

test('the form and record of an earlier game end with that game', async () => {
  expect(await buildMessage(buildGames('WLWW'), 1)).toContain(
    'Form: W L\n2026/27 · 1 won, 1 lost, 0 drawn at the time',
  );
});

test('a missing game has no result', async () => {
  expect(await selectResult(await createTestServices(), 1)).toBeNull();
});
