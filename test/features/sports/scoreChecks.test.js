import { findScoreViolations } from '../../../src/features/sports/scoreChecks';
import { buildLeagueModel } from './buildLeagueModel';

const soccer = buildLeagueModel('soccer');

test('the players cannot score more than the team', () => {
  expect(
    findScoreViolations(soccer, [{ goals: 2 }, { goals: 2 }], { ourScore: 3, theirScore: 0 }),
  ).toEqual([
    {
      field: 'ourScore',
      statIds: ['goals'],
      message: 'The players’ goals make 4, more than our score of 3',
    },
  ]);
});

test('the goalkeepers cannot concede more than the opponent scored', () => {
  expect(
    findScoreViolations(soccer, [{ goalsConceded: 2 }], { ourScore: 3, theirScore: 1 }),
  ).toMatchObject([{ field: 'theirScore' }]);
});

test.each([
  ['rugbyUnion', { tries: 2, conversions: 1, penaltyGoals: 1 }, 15],
  ['gaelicFootball', { goals: 1, twoPointers: 1, points: 4 }, 9],
  ['basketball', { fieldGoalsMade: 3, threePointersMade: 1, freeThrowsMade: 2 }, 9],
])('in %s, %j needs a score of %i', (sportKey, line, score) => {
  const countViolations = ourScore =>
    findScoreViolations(buildLeagueModel(sportKey), [line], { ourScore, theirScore: 0 }).length;

  expect([countViolations(score - 1), countViolations(score)]).toEqual([1, 0]);
});

test('a game without a score is not checked', () => {
  expect(findScoreViolations(soccer, [{ goals: 2 }], { ourScore: null, theirScore: null })).toEqual(
    [],
  );
});

test('doubles partners can both win the one match', () => {
  const lines = [{ matchesWon: 1 }, { matchesWon: 1 }];

  expect(
    findScoreViolations(buildLeagueModel('tennis'), lines, { ourScore: 1, theirScore: 0 }),
  ).toEqual([]);
});
