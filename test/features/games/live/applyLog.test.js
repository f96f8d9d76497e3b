import { applyLog } from '../../../../src/features/games/live/log/applyLog';
import {
  appendEvent,
  assignPart,
  createPlayEvent,
  EMPTY_LOG,
  stepScore,
  updateEvent,
} from '../../../../src/features/games/live/log/playLog';
import { listPlays } from '../../../../src/features/sports/listPlays';
import { buildLeagueModel } from '../../sports/buildLeagueModel';
import { createScorer } from './createScorer';

const basketball = buildLeagueModel('basketball');
const soccer = buildLeagueModel('soccer', ['goals', 'assists', 'saves', 'goalsConceded']);
const softball = buildLeagueModel('softball');
const volleyball = buildLeagueModel('volleyball');

describe('a play', () => {
  test('changes its stats and both scores, and leaves derived points to be computed', () => {
    const scorer = createScorer(basketball);

    scorer.recordPlay('Made 3', 1, 2);

    expect(scorer.values).toMatchObject({ ourScore: '3', theirScore: '0' });
    expect(scorer.values.cells).toEqual({
      '1_fieldGoalsMade': '1',
      '1_fieldGoalsAttempted': '1',
      '1_threePointersMade': '1',
      '1_threePointersAttempted': '1',
      '2_assists': '1',
    });
  });

  test('without a player changes only the score', () => {
    const scorer = createScorer(soccer);

    scorer.recordPlay('Goal', null);

    expect([scorer.values.ourScore, scorer.values.cells]).toEqual(['1', {}]);
  });

  test('continues from the totals of a reopened game', () => {
    const scorer = createScorer(soccer, {
      ourScore: '4',
      theirScore: '2',
      cells: { '1_goals': '3' },
    });

    scorer.recordPlay('Goal', 1);

    expect(scorer.values).toMatchObject({
      ourScore: '5',
      theirScore: '2',
      cells: { '1_goals': '4' },
    });
  });

  test('adds balls to overs', () => {
    const scorer = createScorer(buildLeagueModel('cricket'), { cells: { '1_ballsBowled': '2.5' } });

    scorer.recordPlay('Dot ball', 1);

    expect(scorer.values.cells['1_ballsBowled']).toBe('3.0');
  });

  test('is refused when its cell is not a number', () => {
    const { values } = createScorer(soccer, { cells: { '1_goals': '1.2.3' } });
    const log = appendEvent(EMPTY_LOG, createPlayEvent(listPlays(soccer)[0], 1));

    expect(applyLog(values, log, soccer)).toMatchObject({
      invalidValue: { playerId: 1, stat: { id: 'goals' } },
    });
  });

  test('moves to another player with all of its stats', () => {
    const scorer = createScorer(soccer);
    scorer.recordPlay('Goal', 1, 2);

    scorer.changeLog(log => assignPart(log, { eventIndex: 0, partIndex: 0 }, 3));

    expect(scorer.values.cells).toEqual({ '3_goals': '1', '2_assists': '1' });
  });

  test('given to the player who assisted it swaps the two', () => {
    const scorer = createScorer(soccer);
    scorer.recordPlay('Goal', 1, 2);

    scorer.changeLog(log => assignPart(log, { eventIndex: 0, partIndex: 0 }, 2));

    expect(scorer.values.cells).toEqual({ '2_goals': '1', '1_assists': '1' });
  });

  test('credits a bowler with their own catch', () => {
    const scorer = createScorer(buildLeagueModel('cricket', ['wickets', 'catches']));

    scorer.recordPlay('Caught', 1, 1);

    expect(scorer.values.cells).toEqual({ '1_wickets': '1', '1_catches': '1' });
  });
});

describe('removing a play', () => {
  test('returns its cells and the score to blank, which restores a chosen result', () => {
    const scorer = createScorer(soccer, { result: 'W' });
    const initialValues = scorer.values;
    scorer.recordPlay('Goal', 1, 2);

    scorer.removeEvent(0);

    expect(scorer.values).toEqual(initialValues);
  });

  test('keeps a zero that was typed before it', () => {
    const typedValues = { ourScore: '0', theirScore: '0', cells: { '1_goals': '0' } };
    const scorer = createScorer(soccer, typedValues);
    scorer.recordPlay('Goal', 1);

    scorer.removeEvent(0);

    expect(scorer.values).toMatchObject(typedValues);
  });

  test('keeps what was typed after it', () => {
    const scorer = createScorer(soccer);
    scorer.recordPlay('Goal', 1);
    scorer.typeCells({ '1_goals': '3' });

    scorer.removeEvent(0);

    expect(scorer.values.cells).toEqual({ '1_goals': '2' });
  });

  test('leaves a cell that was cleared blank', () => {
    const scorer = createScorer(soccer);
    scorer.recordPlay('Goal', 1);
    scorer.recordPlay('Goal', 1);
    scorer.typeCells({ '1_goals': '' });

    scorer.removeEvent(0);

    expect(scorer.values.cells).toEqual({});
  });

  test('reverts a stat that has since been disabled', () => {
    const firstScorer = createScorer(soccer);
    firstScorer.recordPlay('Goal', 1, 2);
    const scorer = createScorer(buildLeagueModel('soccer', ['goals']), firstScorer.values);

    scorer.removeEvent(0);

    expect(scorer.values.cells).toEqual({});
  });
});

describe('a stepper', () => {
  test('cancels its latest step instead of logging the opposite', () => {
    const scorer = createScorer(volleyball);
    scorer.changeLog(log => stepScore(log, 'ourPoints', 1));

    scorer.changeLog(log => stepScore(log, 'ourPoints', -1));

    expect(scorer.values).toMatchObject({ ourScore: '', playLog: EMPTY_LOG });
  });

  test('lowers a stored score', () => {
    const scorer = createScorer(volleyball, { ourScore: '3', theirScore: '1' });

    scorer.changeLog(log => stepScore(log, 'theirPoints', -1));

    expect(scorer.values).toMatchObject({ ourScore: '3', theirScore: '0' });
  });
});

describe('the keeper', () => {
  test('who conceded nothing has a zero', () => {
    const scorer = createScorer(soccer);

    scorer.recordEvent({ type: 'keeper', playerId: 1 });

    expect(scorer.values.cells).toEqual({ '1_goalsConceded': '0' });
  });

  test('has no zero in a reopened game in which the opponent scored', () => {
    const scorer = createScorer(soccer, { ourScore: '3', theirScore: '2' });

    scorer.recordPlay('Save', 1);

    expect(scorer.values.cells).toEqual({ '1_saves': '1' });
  });

  test('is known from a save, and is charged with the earlier goals', () => {
    const scorer = createScorer(soccer);
    scorer.recordOpponentStep('Goal');

    scorer.recordPlay('Save', 1);

    expect(scorer.values.cells).toEqual({ '1_goalsConceded': '1', '1_saves': '1' });
  });

  test('is replaced by their substitute', () => {
    const scorer = createScorer(soccer);
    scorer.setStarters([1, 2]);
    scorer.recordPlay('Save', 1);

    scorer.substitute(0, 3);
    scorer.recordOpponentStep('Goal');

    expect(scorer.values.cells).toMatchObject({ '1_goalsConceded': '0', '3_goalsConceded': '1' });
  });

  test('is not charged with a goal from before they came on', () => {
    const scorer = createScorer(soccer);
    scorer.setStarters([1, 2]);
    scorer.recordOpponentStep('Goal');

    scorer.substitute(0, 3);
    scorer.recordPlay('Save', 3);

    expect(scorer.values.cells).toMatchObject({ '1_goalsConceded': '1', '3_goalsConceded': '0' });
  });

  test('of one run can be changed, as for a runner whom a relief pitcher inherited', () => {
    const scorer = createScorer(softball);
    scorer.recordPlay('Out pitched', 1);
    scorer.recordPlay('Out pitched', 2);
    scorer.recordOpponentStep('Run');

    scorer.changeLog(log => updateEvent(log, 2, { keeperId: 1 }));

    expect(scorer.values.cells).toMatchObject({ '1_earnedRuns': '1', '2_earnedRuns': '0' });
  });
});
