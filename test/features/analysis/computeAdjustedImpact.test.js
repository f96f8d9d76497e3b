import { createRandom } from '../../../dev/createRandom';
import { applyAdjustment } from '../../../src/features/analysis/impact/applyAdjustment';
import {
  computeAdjustedImpact,
  UnavailableReason,
} from '../../../src/features/analysis/impact/computeAdjustedImpact';
import { computeImpact } from '../../../src/features/analysis/impact/computeImpact';
import { deriveResult } from '../../../src/features/games/gameOutcome';
import { computeRecord } from '../../../src/features/games/gameRecord';

const SOCCER = { scoreUnit: 'goals', hasComparableMargins: true };
const FOCUS_ID = 0;
const KEEPER_ID = 1;

function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

function buildGame({ ourScore = 0, theirScore = 0, opponent = 'Oakfield', attendeeIds }) {
  const result = deriveResult(ourScore, theirScore);
  return { opponent, ourScore, theirScore, result, attendeeIds };
}

/** The focus player attends the even games, which are won 2–0. The others are drawn. */
function buildAlternatingGames(gameCount, getFields = () => ({})) {
  return listIndexes(gameCount).map(index => ({
    ...buildGame(
      index % 2 === 0
        ? { ourScore: 2, attendeeIds: [FOCUS_ID, KEEPER_ID] }
        : { attendeeIds: [KEEPER_ID] },
    ),
    ...getFields(index),
  }));
}

function computeFocusInterval(games, sport = SOCCER) {
  return computeAdjustedImpact(games, sport).intervalsByPlayerId[FOCUS_ID];
}

const NO_SCORE = { ourScore: null, theirScore: null };

describe('the estimate', () => {
  // Centred, AᵀA = 16 and Aᵀy = 32, so β = 32 ÷ 32. s² = (64 − 32) ÷ 63, and t(63) = 1.99834.
  test('against one opponent equals the formula worked out by hand', () => {
    const margin = 1.99834 * Math.sqrt(32 / 63 / 32);

    expect(computeFocusInterval(buildAlternatingGames(64))).toEqual({
      estimate: expect.closeTo(1, 9),
      lower: expect.closeTo(1 - margin, 5),
      upper: expect.closeTo(1 + margin, 5),
    });
  });

  test('treats spellings of an opponent as one', () => {
    const games = buildAlternatingGames(64, index => ({
      opponent: index % 2 === 0 ? "St Mary's" : 'ST MARY’S',
    }));

    expect(computeFocusInterval(games).estimate).toBeCloseTo(1);
  });

  test('ignores games without attendees', () => {
    const games = [...buildAlternatingGames(64), buildGame({ theirScore: 9, attendeeIds: [] })];

    expect(computeFocusInterval(games).estimate).toBeCloseTo(1);
  });

  test('is shared equally by two players who always attend together', () => {
    const games = buildAlternatingGames(64, index => index % 2 === 0 && { attendeeIds: [0, 1, 2] });

    expect(computeAdjustedImpact(games, SOCCER).intervalsByPlayerId).toMatchObject({
      0: { estimate: expect.closeTo(2 / 3) },
      2: { estimate: expect.closeTo(2 / 3) },
    });
  });

  // Each opponent's effect absorbs a third of its one game, which scales AᵀA and Aᵀy by 2 ÷ 3.
  test('is finite when each of 300 games has another opponent', () => {
    const games = buildAlternatingGames(300, index => ({ opponent: `Team ${index}` }));

    expect(computeFocusInterval(games).estimate).toBeCloseTo(100 / (50 + 16));
  });

  test('is absent for a player with fewer than 5 games without', () => {
    const { intervalsByPlayerId } = computeAdjustedImpact(buildAlternatingGames(10), SOCCER);

    expect(Object.keys(intervalsByPlayerId)).toEqual([String(FOCUS_ID)]);
  });
});

describe('the outcome', () => {
  test.each([
    ['has no score', { scoreUnit: null, hasComparableMargins: true }],
    ['has margins that are not comparable', { scoreUnit: 'runs', hasComparableMargins: false }],
  ])('is the result, a draw being half a win, in a sport that %s', (_description, sport) => {
    expect(computeFocusInterval(buildAlternatingGames(64), sport).estimate).toBeCloseTo(0.25);
  });

  test('is the margin of the scored games when half have a score', () => {
    const games = buildAlternatingGames(20, index => index >= 10 && NO_SCORE);

    expect(computeAdjustedImpact(games, SOCCER)).toMatchObject({
      scoreUnit: 'goals',
      gameCount: 10,
    });
  });

  test('is the result of every game when fewer than half have a score', () => {
    const games = buildAlternatingGames(20, index => index >= 9 && NO_SCORE);

    expect(computeAdjustedImpact(games, SOCCER)).toMatchObject({ scoreUnit: null, gameCount: 20 });
  });
});

test.each([
  ['no games', [], UnavailableReason.TOO_FEW_GAMES],
  ['9 games', buildAlternatingGames(9), UnavailableReason.TOO_FEW_GAMES],
  [
    'equal margins',
    buildAlternatingGames(20, () => ({ ourScore: 1 })),
    UnavailableReason.CONSTANT_OUTCOME,
  ],
  [
    '300 players',
    buildAlternatingGames(20, index => index % 2 === 0 && { attendeeIds: listIndexes(300) }),
    UnavailableReason.TOO_MANY_PLAYERS,
  ],
])('a league with %s has a reason instead of estimates', (_description, games, expectedReason) => {
  expect(computeAdjustedImpact(games, SOCCER).unavailableReason).toBe(expectedReason);
});

test('a significant row whose adjusted effect has the other sign is no standout', () => {
  const row = { playerId: FOCUS_ID, isSignificant: true, difference: { estimate: 0.5 } };
  const adjustment = {
    intervalsByPlayerId: { [FOCUS_ID]: { estimate: -2, lower: -3, upper: -1 } },
    earlierGameCountsByPlayerId: {},
  };

  expect(applyAdjustment([row], adjustment)).toMatchObject([
    { isStandout: false, isConfounded: true },
  ]);
});

describe('in simulated 60-game leagues', () => {
  const LEAGUE_COUNT = 200;
  const PLAYER_IDS = listIndexes(14);
  const OPPONENT_COUNT = 10;
  const CHANCE_COUNT = 20;

  function simulateGoals(random, mean) {
    return listIndexes(CHANCE_COUNT).filter(() => random.generateBoolean(mean / CHANCE_COUNT))
      .length;
  }

  /** Each opponent is 0.4 goals stronger than the one before. Over a season, the team is average. */
  function simulateGames(random, { isAttending, goalEffect }) {
    return listIndexes(60).map(index => {
      const opponentIndex = index % OPPONENT_COUNT;
      const isFocusAttending = isAttending(random, opponentIndex);
      const ourMean = 2.4 - 0.2 * opponentIndex;
      const theirMean = 0.6 + 0.2 * opponentIndex;
      return buildGame({
        opponent: `Team ${opponentIndex}`,
        ourScore: simulateGoals(random, ourMean + (isFocusAttending ? goalEffect / 2 : 0)),
        theirScore: simulateGoals(random, theirMean + (isFocusAttending ? 0 : goalEffect / 2)),
        attendeeIds: PLAYER_IDS.filter(id =>
          id === FOCUS_ID ? isFocusAttending : random.generateBoolean(0.7),
        ),
      });
    });
  }

  function computeFocusRow(games) {
    const players = PLAYER_IDS.map(id => ({
      id,
      ...computeRecord(games.filter(game => game.attendeeIds.includes(id))),
    }));
    const adjustment = { ...computeAdjustedImpact(games, SOCCER), earlierGameCountsByPlayerId: {} };
    return applyAdjustment(computeImpact(computeRecord(games), players), adjustment).find(
      row => row.playerId === FOCUS_ID,
    );
  }

  function measureShare(scenario, propertyName) {
    const random = createRandom(17);
    const rows = listIndexes(LEAGUE_COUNT).map(() =>
      computeFocusRow(simulateGames(random, scenario)),
    );
    return rows.filter(row => row[propertyName]).length / LEAGUE_COUNT;
  }

  const EASY_SCHEDULE = { isAttending: (_random, index) => index < 4, goalEffect: 0 };

  test('a player with no effect who meets only weak opponents is often significant', () => {
    expect(measureShare(EASY_SCHEDULE, 'isSignificant')).toBeGreaterThan(0.5);
  });

  test('a player with no effect who meets only weak opponents stands out in at most 5%', () => {
    expect(measureShare(EASY_SCHEDULE, 'isStandout')).toBeLessThanOrEqual(0.05);
  });

  test('a player worth 3 goals who attends half the games stands out in at least 80%', () => {
    const scenario = { isAttending: random => random.generateBoolean(), goalEffect: 3 };

    expect(measureShare(scenario, 'isStandout')).toBeGreaterThanOrEqual(0.8);
  });
});
