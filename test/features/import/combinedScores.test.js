import { formatScore } from '../../../src/features/games/gameOutcome';
import { selectGames } from '../../../src/features/games/gamesRepository';
import {
  BY_RESULT,
  OURS_FIRST,
  THEIRS_FIRST,
} from '../../../src/features/import/reading/scoreCells';
import { importLines } from '../../builders/importBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let leagueId;

beforeEach(async () => {
  services = await createTestServices();
  leagueId = (await createLeague(services)).id;
});

/** Imports one game for each of `outcomes`, its Score and Result cells. Returns the stored scores. */
async function importScores(outcomes, scoreOrder) {
  const lines = outcomes.map((cells, index) => `2027-01-0${index + 1},Ajax,${cells}`);
  await importLines(services, ['Date,Opponent,Score,Result', ...lines], {
    leagueId,
    answers: { scoreOrder },
  });
  return (await selectGames(services, leagueId)).map(formatScore).reverse();
}

test.each(['3-1,W', '3 – 1,Won', '3:1,W', '1-3,W', 'W 3-1,', ',W3-1', ',3-1 (W)', ',W 3-1 (OT)'])(
  'the cells %j are a 3–1 win',
  async cells => {
    expect(await importScores([cells])).toEqual(['3–1']);
  },
);

test('a draw needs no order', async () => {
  expect(await importScores(['2-2,'])).toEqual(['2–2']);
});

test.each([
  ['no row has a result', ['1-3,']],
  ['one row has no result', ['2-0,W', '1-3,']],
  ['the results imply both orders', ['2-0,W', '1-3,W']],
])('the order is asked when %s', async (_description, outcomes) => {
  await expect(importScores(outcomes)).rejects.toThrow('Whose score comes first in “1–3”?');
});

test.each([
  [OURS_FIRST, '1–3'],
  [THEIRS_FIRST, '3–1'],
])('the order %s gives %s', async (scoreOrder, expectedScore) => {
  expect(await importScores(['1-3,'], scoreOrder)).toEqual([expectedScore]);
});

test('a varying order follows the result of each row', async () => {
  expect(await importScores(['2-0,W', '2-0,L'], BY_RESULT)).toEqual(['2–0', '0–2']);
});

test.each([
  ['1-3,', BY_RESULT, 'Row 3, Score: “1-3”: Add W or L'],
  ['1-3,W', OURS_FIRST, 'Row 3, Result: “W”: The score 1–3 is a loss'],
  ['L 3-1,W', OURS_FIRST, 'Row 3, Result: “W”: The score’s column has another result'],
  ['03-Jan,W', OURS_FIRST, 'Row 3, Score: “03-Jan”: Enter both scores as text'],
  ['2-1 (1-0),W', OURS_FIRST, 'Row 3, Score: “2-1 (1-0)”: Enter both scores'],
  ['10000-1,W', OURS_FIRST, 'Row 3, Score: “10000-1”: Use 9,999 or less'],
])('the cells %j in the order %s are reported', async (cells, scoreOrder, message) => {
  await expect(importScores(['2-0,W', cells], scoreOrder)).rejects.toThrow(message);
});

test('cricket’s runs and wickets are not read as both scores', async () => {
  leagueId = (await createLeague(services, { sportKey: 'cricket' })).id;

  expect(await importScores(['145-6,W', ',W 152-3'])).toEqual([null, null]);
});

test('a sport without a score takes only the result from "W 24-31"', async () => {
  leagueId = (await createLeague(services, { sportKey: 'golf' })).id;

  await importScores([',W 24-31', ',W 31-24']);

  expect(await selectGames(services, leagueId)).toMatchObject([
    { ourScore: null, result: 'W' },
    { ourScore: null, result: 'W' },
  ]);
});
