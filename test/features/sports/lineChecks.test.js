import {
  findBlankWholes,
  findConstraintViolations,
  findDerivedMismatches,
} from '../../../src/features/sports/lineChecks';
import { buildLeagueModel } from './buildLeagueModel';

const softball = buildLeagueModel('softball');
const basketball = buildLeagueModel('basketball');

function getFills(findings) {
  return Object.fromEntries(findings.map(({ statId, value }) => [statId, value]));
}

describe('findConstraintViolations', () => {
  test('names the parts and the whole', () => {
    expect(findConstraintViolations(softball, { hits: 2, doubles: 1, homeRuns: 2 })).toEqual([
      {
        statId: 'doubles',
        statIds: ['doubles', 'homeRuns', 'hits'],
        message: 'Doubles (1) + home runs (2) can’t be more than hits (2)',
      },
    ]);
  });

  test('checks against a hidden stat', () => {
    const league = buildLeagueModel('basketball', ['fieldGoalsMade']);

    expect(
      findConstraintViolations(league, { fieldGoalsMade: 9, fieldGoalsAttempted: 5 }),
    ).toMatchObject([
      { message: 'Field goals made (9) can’t be more than field goals attempted (5, hidden)' },
    ]);
  });

  test('marks the whole when the part is hidden', () => {
    const league = buildLeagueModel('basketball', ['fieldGoalsAttempted']);

    expect(
      findConstraintViolations(league, { fieldGoalsMade: 9, fieldGoalsAttempted: 5 }),
    ).toMatchObject([{ statId: 'fieldGoalsAttempted' }]);
  });

  test('weighs boundaries by their runs', () => {
    expect(
      findConstraintViolations(buildLeagueModel('cricket'), { runs: 13, fours: 2, sixes: 1 }),
    ).toMatchObject([{ message: '4 × fours (2) + 6 × sixes (1) can’t be more than runs (13)' }]);
  });

  test('accepts parts that equal the whole', () => {
    expect(findConstraintViolations(softball, { atBats: 2, hits: 2, doubles: 2 })).toEqual([]);
  });

  test('treats a zero whole as recorded', () => {
    expect(findConstraintViolations(softball, { atBats: 0, hits: 1 })).toHaveLength(1);
  });

  test('ignores a blank whole', () => {
    expect(findConstraintViolations(softball, { hits: null, homeRuns: 2 })).toEqual([]);
  });
});

describe('findBlankWholes', () => {
  test('fills every whole of two home runs', () => {
    expect(getFills(findBlankWholes(softball, { homeRuns: 2 }))).toEqual({
      hits: 2,
      atBats: 2,
      runs: 2,
      runsBattedIn: 2,
    });
  });

  test('says which part needs the whole', () => {
    expect(findBlankWholes(softball, { atBats: 4, doubles: 2 })).toEqual([
      {
        statId: 'hits',
        value: 2,
        message: 'Hits is blank, but must be at least 2 with doubles (2).',
      },
    ]);
  });

  test('asks for points that cannot be derived', () => {
    const league = buildLeagueModel('basketball', [
      'points',
      'fieldGoalsMade',
      'threePointersMade',
    ]);

    expect(getFills(findBlankWholes(league, { threePointersMade: 2 }))).toEqual({
      fieldGoalsMade: 2,
      points: 6,
    });
  });

  test('counts two threes as 6 points when field goals are disabled', () => {
    const league = buildLeagueModel('basketball', ['points', 'threePointersMade']);

    expect(getFills(findBlankWholes(league, { threePointersMade: 2 }))).toEqual({ points: 6 });
  });

  test('does not ask for the shots of a goal scorer', () => {
    expect(findBlankWholes(buildLeagueModel('soccer'), { goals: 2 })).toEqual([]);
  });

  test('does not ask about a zero part', () => {
    expect(findBlankWholes(softball, { homeRuns: 0 })).toEqual([]);
  });
});

describe('findDerivedMismatches', () => {
  test('gives the value of the inputs', () => {
    expect(
      findDerivedMismatches(basketball, { points: 9, fieldGoalsMade: 3, freeThrowsMade: 1 }),
    ).toEqual([
      {
        statId: 'points',
        value: 7,
        message: 'Points is 9, but 2 × field goals made (3) + free throws made (1) makes 7.',
      },
    ]);
  });

  test('accepts a typed value without inputs', () => {
    expect(findDerivedMismatches(basketball, { points: 9 })).toEqual([]);
  });

  test.each([
    [9, 0],
    [5, 1],
  ])(
    'with threes disabled, %i points from 3 field goals raise %i questions',
    (points, expectedCount) => {
      const league = buildLeagueModel('basketball', ['points', 'fieldGoalsMade']);

      expect(findDerivedMismatches(league, { points, fieldGoalsMade: 3 })).toHaveLength(
        expectedCount,
      );
    },
  );
});
