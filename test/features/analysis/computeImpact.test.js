import { createRandom } from '../../../dev/createRandom';
import { computeImpact } from '../../../src/features/analysis/impact/computeImpact';

function buildRecord(winCount, gameCount, drawCount = 0) {
  return { winCount, gameCount, drawCount };
}

/** Each argument is [winCount, gameCount]. All `playerCount` players attend the same games. */
function computeRow([winsWith, gamesWith], [winsWithout, gamesWithout], playerCount = 1) {
  const leagueRecord = buildRecord(winsWith + winsWithout, gamesWith + gamesWithout);
  return computeImpact(leagueRecord, Array(playerCount).fill(buildRecord(winsWith, gamesWith)))[0];
}

describe('win rates', () => {
  test('a draw counts as half a win', () => {
    const [row] = computeImpact(buildRecord(1, 4, 2), [buildRecord(1, 2, 1)]);

    expect([row.winRateWith.estimate, row.winRateWithout.estimate]).toEqual([0.75, 0.25]);
  });

  test('a side with no games has no rate', () => {
    expect(computeRow([3, 4], [0, 0]).winRateWithout).toBeNull();
  });

  test('the difference is with minus without', () => {
    expect(computeRow([5, 6], [2, 6]).difference).toEqual({
      estimate: expect.closeTo(0.5, 10),
      lower: expect.closeTo(-0.0403, 4),
      upper: expect.closeTo(0.7732, 4),
    });
  });

  test('the difference is hidden when a side has fewer than 5 games', () => {
    expect(computeRow([10, 20], [2, 4]).difference).toBeNull();
  });
});

describe('warnings', () => {
  test.each([
    ['4 games on one side', [2, 4], [10, 20], ['insufficientData']],
    ['5 games on one side', [2, 5], [10, 20], ['lowConfidence']],
    ['9 games on one side and a narrow interval', [9, 9], [40, 40], ['lowConfidence']],
    ['10 games on one side and a narrow interval', [10, 10], [40, 40], []],
    ['an interval wider than 0.5', [6, 12], [6, 12], ['lowConfidence']],
    ['attendance of exactly 90%', [90, 90], [10, 10], []],
    ['attendance above 90%', [91, 91], [10, 10], ['rarelyAbsent']],
    ['full attendance', [2, 4], [0, 0], ['insufficientData', 'rarelyAbsent']],
  ])('%s', (_description, sideWith, sideWithout, expectedWarnings) => {
    expect(computeRow(sideWith, sideWithout).warnings).toEqual(expectedWarnings);
  });
});

describe('order', () => {
  test('rows with a difference come first, highest first, and the rest keep their order', () => {
    const rows = computeImpact(buildRecord(10, 20), [
      { name: 'Hidden low', ...buildRecord(0, 2) },
      { name: 'Hidden high', ...buildRecord(2, 2) },
      { name: 'Low', ...buildRecord(2, 10) },
      { name: 'High', ...buildRecord(8, 10) },
    ]);

    expect(rows.map(row => row.name)).toEqual(['High', 'Low', 'Hidden low', 'Hidden high']);
  });
});

describe('significance', () => {
  test('26/30 against 9/30 is significant among 10 players', () => {
    expect(computeRow([26, 30], [9, 30], 10).isSignificant).toBe(true);
  });

  test('21/30 against 12/30 is not significant among 10 players', () => {
    const row = computeRow([21, 30], [12, 30], 10);

    expect(row.difference.lower).toBeGreaterThan(0);
    expect(row.isSignificant).toBe(false);
  });

  test('a row with a warning is never significant', () => {
    expect(computeRow([9, 9], [0, 9]).isSignificant).toBe(false);
  });
});

describe('simulated leagues', () => {
  const PLAYER_COUNT = 16;

  /** The first player's attendance adds `effect` to the probability of a win. */
  function simulateImpact(random, gameCount, effect) {
    const leagueRecord = buildRecord(0, 0);
    const players = Array.from({ length: PLAYER_COUNT }, (_, id) => ({ id, ...buildRecord(0, 0) }));
    for (let gameIndex = 0; gameIndex < gameCount; gameIndex += 1) {
      const attendees = players.filter(() => random.generateBoolean(0.6));
      const isWin = random.generateBoolean(0.5 + (attendees[0]?.id === 0 ? effect : -effect) / 2);
      for (const record of [leagueRecord, ...attendees]) {
        record.gameCount += 1;
        record.winCount += Number(isWin);
      }
    }
    return computeImpact(leagueRecord, players);
  }

  function measureDetectionRate({ leagueCount, gameCount, effect, isDetected }) {
    const random = createRandom(2027);
    const leagues = Array.from({ length: leagueCount }, () =>
      simulateImpact(random, gameCount, effect),
    );
    return leagues.filter(rows => rows.some(isDetected)).length / leagueCount;
  }

  test.each([20, 40, 80])(
    'at most 5%% of %d-game leagues in which no player matters have a significant row',
    gameCount => {
      const falsePositiveRate = measureDetectionRate({
        leagueCount: 1000,
        gameCount,
        effect: 0,
        isDetected: row => row.isSignificant,
      });

      expect(falsePositiveRate).toBeLessThanOrEqual(0.05);
    },
  );

  test('a 60-point effect is detected in at least 95% of 80-game leagues', () => {
    const detectionRate = measureDetectionRate({
      leagueCount: 200,
      gameCount: 80,
      effect: 0.6,
      isDetected: row => row.playerId === 0 && row.isSignificant,
    });

    expect(detectionRate).toBeGreaterThanOrEqual(0.95);
  });
});
