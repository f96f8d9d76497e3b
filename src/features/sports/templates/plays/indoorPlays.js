import {
  ASSIST,
  createConcededGoalStep,
  createHalves,
  createPenalty,
  createVariant,
  GOAL,
  GOAL_STEP,
  REBOUND,
  SAVE,
} from './sharedPlays';

export const FLOORBALL_SCORING = {
  periods: { name: 'Period', count: 3, minutes: 20 },
  playersOn: 6,
  scoreSteps: [createConcededGoalStep('goalsAgainst')],
  plays: [
    { label: 'Goal', stats: ['goals', 'shotsOnGoal'], followUps: [ASSIST] },
    {
      label: 'Penalty shot goal',
      stats: ['penaltyShotGoals', 'goals', 'shotsOnGoal'],
      onlyWith: 'penaltyShotGoals',
    },
    { label: 'Shot on goal', stats: ['shotsOnGoal'] },
    SAVE,
    { label: 'Block', stats: ['blockedShots'] },
    createPenalty(2),
    createPenalty(10),
  ],
};

export const KORFBALL_SCORING = {
  periods: createHalves(25),
  playersOn: 8,
  scoreSteps: [GOAL_STEP],
  plays: [
    GOAL,
    createVariant(GOAL, 'Running-in goal', 'runningInGoals'),
    { label: 'Penalty goal', stats: ['penaltyGoals', 'goals', 'shots'], onlyWith: 'penaltyGoals' },
    { label: 'Miss', stats: ['shots'] },
    REBOUND,
    { label: 'Interception', stats: ['interceptions'] },
  ],
};

export const KABADDI_SCORING = {
  periods: createHalves(20),
  scoreSteps: [
    { label: 'Point', points: 1 },
    { label: 'All out', points: 2 },
  ],
  plays: [
    { label: 'Raid won', stats: ['raidPoints', 'successfulRaids', 'raids'] },
    { label: 'Extra touch', stats: ['raidPoints'] },
    { label: 'Bonus point', stats: ['bonusPoints', 'raidPoints'], onlyWith: 'bonusPoints' },
    { label: 'Empty raid', stats: ['raids'] },
    { label: 'Raider out', stats: ['timesOut', 'raids'], theirPoints: 1 },
    { label: 'Tackle', stats: ['tacklePoints', 'successfulTackles', 'tackleAttempts'] },
    {
      label: 'Super tackle',
      stats: { tacklePoints: 2, superTackles: 1, successfulTackles: 1, tackleAttempts: 1 },
    },
    { label: 'Failed tackle', stats: ['tackleAttempts'] },
  ],
};
