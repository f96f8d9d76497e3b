import { buildLeagueModel } from '../../sports/buildLeagueModel';
import { createScorer } from './createScorer';

const withShots = buildLeagueModel('soccer', ['goals', 'shots']);
const withoutShots = buildLeagueModel('soccer', ['goals']);

/** Player 1 has two typed goals, and the shots and scores are blank. */
function createScorerWithGoals() {
  return createScorer(withShots, { attendeeIds: [1], cells: { '1_goals': '2' }, result: 'W' });
}

describe('after goals were typed without shots or a score,', () => {
  test.each([
    ['Goal', { '1_goals': '3', '1_shots': '3' }],
    ['Shot', { '1_goals': '2', '1_shots': '3' }],
  ])('a %s counts them as shots', (label, expectedCells) => {
    const scorer = createScorerWithGoals();

    scorer.recordPlay(label, 1);

    expect(scorer.values.cells).toEqual(expectedCells);
  });

  test('the score counts on from them', () => {
    const scorer = createScorerWithGoals();

    scorer.recordOpponentStep('Goal');

    expect(scorer.values).toMatchObject({ ourScore: '2', theirScore: '1' });
  });

  test('undoing a play leaves the shots and the score blank again', () => {
    const scorer = createScorerWithGoals();
    scorer.recordPlay('Goal', 1);

    scorer.removeEvent(-1);

    expect(scorer.values).toEqual(createScorerWithGoals().values);
  });
});

test('a typed home run counts in the hits and at bats of the next single', () => {
  const softball = buildLeagueModel('softball', ['homeRuns', 'hits', 'atBats']);
  const scorer = createScorer(softball, { cells: { '1_homeRuns': '1' } });

  scorer.recordPlay('Single', 1);

  expect(scorer.values.cells).toEqual({ '1_homeRuns': '1', '1_hits': '2', '1_atBats': '2' });
});

test('shots that are enabled mid-game include the earlier goals', () => {
  const firstHalf = createScorer(withoutShots);
  firstHalf.recordPlay('Goal', 1);
  const scorer = createScorer(withShots, firstHalf.values);

  scorer.recordPlay('Goal', 1);

  expect(scorer.values.cells).toEqual({ '1_goals': '2', '1_shots': '2' });
});

test('shots that are disabled mid-game do not fall below the goals', () => {
  const firstHalf = createScorer(withShots);
  firstHalf.recordPlay('Goal', 1);
  const scorer = createScorer(withoutShots, firstHalf.values);

  scorer.recordPlay('Goal', 1);

  expect(scorer.values.cells).toEqual({ '1_goals': '2', '1_shots': '2' });
});

test('removing a miss that was retyped as a goal keeps its shot', () => {
  const scorer = createScorer(withShots);
  scorer.recordPlay('Shot', 1);
  scorer.typeCells({ '1_goals': '1', '1_shots': '1' });
  scorer.recordPlay('Goal', 1);

  scorer.removeEvent(0);

  expect(scorer.values.cells).toEqual({ '1_goals': '2', '1_shots': '2' });
});

test('shots that were typed too low are left for the user to correct', () => {
  const scorer = createScorer(withShots, { cells: { '1_goals': '5', '1_shots': '1' } });

  scorer.recordPlay('Shot', 1);

  expect(scorer.values.cells).toEqual({ '1_goals': '5', '1_shots': '2' });
});
