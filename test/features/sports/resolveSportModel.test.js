import { computeDerivedValues } from '../../../src/features/sports/lineValues';
import { buildLeagueModel } from './buildLeagueModel';

function listRateCodes(sportKey, enabledIds) {
  return buildLeagueModel(sportKey, enabledIds).rates.map(rate => rate.code);
}

function findRate(sportKey, code) {
  return buildLeagueModel(sportKey).rates.find(rate => rate.code === code);
}

describe('derived values', () => {
  test.each([
    ['softball', { hits: 2, doubles: 1, homeRuns: 1 }, { totalBases: 6 }],
    ['basketball', { fieldGoalsMade: 5, threePointersMade: 2, freeThrowsMade: 3 }, { points: 15 }],
    ['basketball3x3', { onePointersMade: 3, twoPointersMade: 2, freeThrowsMade: 1 }, { points: 8 }],
    ['iceHockey', { goals: 1, assists: 2 }, { points: 3 }],
    ['rugbyUnion', { tries: 1, conversions: 2, penaltyGoals: 1, dropGoals: 1 }, { points: 15 }],
    ['rugbyLeague', { tries: 2, goals: 3, fieldGoals: 1 }, { points: 15 }],
    ['hurling', { goals: 1, points: 5 }, { totalScore: 8 }],
    [
      'australianFootball',
      { goals: 2, behinds: 3, kicks: 9, handballs: 4 },
      { points: 15, disposals: 13 },
    ],
    ['cornhole', { bagsIn: 5, bagsOn: 4 }, { bagPoints: 19 }],
  ])('in %s, %j gives %j', (sportKey, line, expectedValues) => {
    expect(computeDerivedValues(buildLeagueModel(sportKey), line)).toEqual(expectedValues);
  });

  test('a typed value is not replaced', () => {
    expect(computeDerivedValues(buildLeagueModel('softball'), { hits: 2, totalBases: 5 })).toEqual(
      {},
    );
  });

  test('nothing is derived while an input is disabled', () => {
    const league = buildLeagueModel('basketball', [
      'points',
      'fieldGoalsMade',
      'fieldGoalsAttempted',
    ]);

    expect(computeDerivedValues(league, { fieldGoalsMade: 4 })).toEqual({});
  });
});

describe('rates', () => {
  test('slugging is unavailable with home runs as the only extra-base hit', () => {
    expect(
      listRateCodes('softball', ['atBats', 'hits', 'runs', 'runsBattedIn', 'homeRuns', 'walks']),
    ).toEqual(['AVG']);
  });

  test('slugging is available from the inputs of total bases', () => {
    expect(
      listRateCodes('softball', ['atBats', 'hits', 'doubles', 'triples', 'homeRuns']),
    ).toContain('SLG');
  });

  test('slugging is available from typed total bases', () => {
    expect(listRateCodes('softball', ['atBats', 'totalBases'])).toEqual(['SLG']);
  });

  test('OPS adds on-base and slugging percentages', () => {
    expect(findRate('baseball', 'OPS').addends.map(rate => rate.code)).toEqual(['OBP', 'SLG']);
  });

  test.each([
    ['softball', 'ERA', 'earnedRuns'],
    ['cricket', 'AVG', 'runs'],
    ['cricket', 'BAVG', 'runsConceded'],
    ['basketball', 'A/TO', 'assists'],
  ])('%s %s counts a game that has only %s', (sportKey, code, statId) => {
    expect(findRate(sportKey, code).countedStatIds).toContain(statId);
  });

  test.each([
    ['cricket', 'SR', 'ballsFaced'],
    ['bowling', 'AVG', 'gamesBowled'],
    ['basketball', 'FG%', 'fieldGoalsAttempted'],
  ])('%s %s counts only the games that have %s', (sportKey, code, statId) => {
    expect(findRate(sportKey, code).countedStatIds).toEqual([statId]);
  });

  test('an arrow average omits a round without a score', () => {
    expect(findRate('archery', 'AVG').requiredStatIds).toEqual(['roundScore']);
  });
});

test('plus-minus needs both of its counts', () => {
  const countDifferences = enabledIds =>
    buildLeagueModel('basketball', enabledIds).differences.length;

  expect([
    countDifferences(['scoredWhileOn']),
    countDifferences(['scoredWhileOn', 'concededWhileOn']),
  ]).toEqual([0, 1]);
});
