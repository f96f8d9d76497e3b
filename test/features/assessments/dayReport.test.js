import { createRandom } from '../../../dev/createRandom';
import { computeDayReport } from '../../../src/features/assessments/dayReport';
import { addDayValues } from '../../../src/features/assessments/personalBests';

const SPRINT = { higherIsBetter: false, isNeutral: false };
const WEIGHT = { higherIsBetter: true, isNeutral: true };

/** Each of `histories` is one player's attempts on each day. */
function buildReport(type, histories) {
  const players = histories.map((attemptLists, playerId) => ({
    playerId,
    days: addDayValues(
      attemptLists.map((attempts, index) => ({ date: `2027-01-0${index + 1}`, attempts })),
      type,
    ),
  }));
  return computeDayReport(type, players);
}

function buildChanges(changes) {
  return changes.map(change => [[10], [10 + change]]);
}

describe('the squad’s change', () => {
  test('is the mean with its t interval', () => {
    // The standard error is √0.5, and t(0.975, 4) is 2.7764.
    expect(buildReport(SPRINT, buildChanges([1, 2, 3, 4, 5])).squadChange).toEqual({
      estimate: 3,
      lower: expect.closeTo(1.0368, 3),
      upper: expect.closeTo(4.9632, 3),
    });
  });

  test('needs five changes, of which a first result is none', () => {
    expect(buildReport(SPRINT, [...buildChanges([1, 2, 3, 4]), [[10]]]).squadChange).toBeNull();
  });

  test.each([
    [[-1, -2, -3, -4, -5], 'better'],
    [[1, 2, 3, 4, 5], 'worse'],
    [[-3, 2, 3, 4, 5], 'withinNoise'],
  ])('of %j seconds is %s', (changes, expected) => {
    expect(buildReport(SPRINT, buildChanges(changes)).squadVerdict).toBe(expected);
  });
});

describe('with attempts whose standard deviation is 0.1 on 8 degrees of freedom', () => {
  const buildAttempts = best => [best, best + 0.1, best + 0.2];
  const buildHistories = change => [
    [buildAttempts(3), buildAttempts(3 + change)],
    [buildAttempts(4), buildAttempts(4)],
  ];

  test('the threshold is t × √2 × 0.1', () => {
    expect(buildReport(SPRINT, buildHistories(0)).noiseThreshold).toBeCloseTo(0.3261, 4);
  });

  test.each([
    [-0.33, 'better'],
    [-0.32, 'withinNoise'],
    [0.32, 'withinNoise'],
    [0.33, 'worse'],
  ])('a change of %p s is %s', (change, expected) => {
    const { rows } = buildReport(SPRINT, buildHistories(change));
    expect(rows.find(row => row.playerId === 0).verdict).toBe(expected);
  });

  test('one attempt fewer leaves no verdict', () => {
    const histories = [buildHistories(-1)[0], [buildAttempts(4), [4, 4.1]]];
    expect(buildReport(SPRINT, histories).rows[0]).toMatchObject({ change: -1, verdict: null });
  });

  test('a neutral type has a change from its last attempt, and no verdict or best', () => {
    expect(buildReport(WEIGHT, buildHistories(3)).rows[0]).toMatchObject({
      value: 6.2,
      change: 3,
      verdict: null,
      isNewBest: false,
    });
  });
});

test('rows run from the greatest improvement to the first results', () => {
  const { rows } = buildReport(SPRINT, [[[3]], ...buildChanges([1, -1, 0])]);
  expect(rows.map(row => row.change)).toEqual([-1, 0, 1, null]);
});

test.each([5, 18, 100])(
  'with three attempts and no real change, at most 5%% of a squad of %i get a verdict',
  playerCount => {
    const random = createRandom(15);
    const generateNormal = () =>
      Math.sqrt(-2 * Math.log(1 - random.generateFloat())) *
      Math.cos(2 * Math.PI * random.generateFloat());
    const simulateDay = ability =>
      [1, 2, 3].map(() => Number((ability + 0.05 * generateNormal()).toFixed(2)));
    const simulateSquad = () =>
      Array.from({ length: playerCount }, () => 3.4 + 0.3 * generateNormal()).map(ability => [
        simulateDay(ability),
        simulateDay(ability),
      ]);

    const rows = Array.from({ length: 9000 / playerCount }, simulateSquad).flatMap(
      histories => buildReport(SPRINT, histories).rows,
    );

    const verdictCount = rows.filter(row => row.verdict !== 'withinNoise').length;
    expect(verdictCount / rows.length).toBeLessThanOrEqual(0.05);
  },
);
