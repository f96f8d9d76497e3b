import { computeTeamSummary } from '../../../src/features/analysis/team/computeTeamSummary';

/** `games` are given newest first. */
function summarizeGames(games) {
  const defaults = {
    opponent: 'Harbour',
    venue: '',
    result: 'W',
    ourScore: null,
    theirScore: null,
  };
  return computeTeamSummary(games.map(game => ({ ...defaults, ...game })));
}

function summarizeResults(results) {
  return summarizeGames([...results].map(result => ({ result })));
}

test('the win rate counts a draw as half a win', () => {
  expect(summarizeResults('WDLL').winRate.estimate).toBe(0.375);
});

test.each([
  [4, ['insufficientData']],
  [5, ['lowConfidence']],
  [10, []],
])('a win rate from %d games has the warnings %j', (gameCount, expectedWarnings) => {
  expect(summarizeResults('W'.repeat(gameCount)).warnings).toEqual(expectedWarnings);
});

test('the current streak ends at the latest game', () => {
  expect(summarizeResults('LLWWW').streaks.current).toEqual({ result: 'L', length: 2 });
});

test('a draw ends a winning streak and continues an unbeaten one', () => {
  expect(summarizeResults('LWWDWL').streaks).toMatchObject({
    longestWinning: 2,
    longestUnbeaten: 4,
    longestLosing: 1,
  });
});

test('score averages leave out games without a score', () => {
  const { scores } = summarizeGames([
    { ourScore: 3, theirScore: 1 },
    {},
    { ourScore: 2, theirScore: 0 },
  ]);

  expect(scores).toMatchObject({ totalFor: 5, averageFor: 2.5, averageAgainst: 0.5 });
});

test('a league without scores has no score summary', () => {
  expect(summarizeResults('WL').scores).toBeNull();
});

test('names that differ only by case or spacing are one opponent', () => {
  const { opponents } = summarizeGames([{ opponent: 'Red Lion' }, { opponent: 'red  LION' }]);

  expect(opponents).toMatchObject([{ name: 'Red Lion', record: { winCount: 2 } }]);
});

test('a game without a venue belongs to no venue', () => {
  const { venues } = summarizeGames([{ venue: 'Mill Lane' }, {}]);

  expect(venues).toMatchObject([{ name: 'Mill Lane', record: { gameCount: 1 } }]);
});

describe('a forfeit', () => {
  const GAMES = [
    { isForfeit: true, ourScore: 3, theirScore: 0 },
    { ourScore: 1, theirScore: 0 },
  ];

  test('counts in the record', () => {
    expect(summarizeGames(GAMES).record.winCount).toBe(2);
  });

  test('extends a streak', () => {
    expect(summarizeGames(GAMES).streaks.current).toEqual({ result: 'W', length: 2 });
  });

  test('is left out of the score averages', () => {
    expect(summarizeGames(GAMES).scores.averageFor).toBe(1);
  });
});

test('a game won on penalties ends a winning streak', () => {
  const shootOutWin = { result: 'D', ourShootoutScore: 4, theirShootoutScore: 3 };

  expect(summarizeGames([{}, shootOutWin, {}]).streaks.longestWinning).toBe(1);
});
