import {
  ASSIST,
  createConcededGoalStep,
  createPenalty,
  createVariant,
  FACEOFFS,
  SAVE,
} from './sharedPlays';

const HOCKEY_GOAL = {
  label: 'Goal',
  stats: ['goals', 'shotsOnGoal'],
  followUps: [ASSIST, { label: 'Second assist', stats: ['assists'] }],
};

export const ICE_HOCKEY_SCORING = {
  periods: { name: 'Period', count: 3, minutes: 20 },
  playersOn: 6,
  timeStat: 'timeOnIce',
  scoreSteps: [createConcededGoalStep('goalsAgainst')],
  plays: [
    HOCKEY_GOAL,
    createVariant(HOCKEY_GOAL, 'Power-play goal', 'powerPlayGoals'),
    createVariant(HOCKEY_GOAL, 'Short-handed goal', 'shortHandedGoals'),
    { label: 'Shot on goal', stats: ['shotsOnGoal'] },
    SAVE,
    ...FACEOFFS,
    { label: 'Hit', stats: ['hits'] },
    { label: 'Block', stats: ['blockedShots'] },
    createPenalty(2),
    createPenalty(5),
    createPenalty(10),
  ],
};
