import {
  BLOCK,
  createConcededGoalStep,
  createHalves,
  createQuarters,
  createVariant,
  FACEOFFS,
  GOAL,
  GOAL_STEP,
  RED_CARD,
  SAVE,
  SHOT,
  TACKLE,
  TURNOVER,
  YELLOW_CARD,
} from './sharedPlays';

export const FIELD_HOCKEY_SCORING = {
  periods: createQuarters(15),
  playersOn: 11,
  scoreSteps: [createConcededGoalStep('goalsAgainst')],
  plays: [
    GOAL,
    createVariant(GOAL, 'Corner goal', 'penaltyCornerGoals'),
    SHOT,
    { label: 'Corner won', stats: ['penaltyCornersWon'] },
    { label: 'Circle entry', stats: ['circleEntries'] },
    SAVE,
    TACKLE,
    { label: 'Green card', stats: ['greenCards'] },
    YELLOW_CARD,
    RED_CARD,
  ],
};

export const LACROSSE_SCORING = {
  periods: createQuarters(15),
  playersOn: 10,
  scoreSteps: [createConcededGoalStep('goalsAgainst')],
  plays: [
    GOAL,
    SHOT,
    { label: 'Ground ball', stats: ['groundBalls'] },
    SAVE,
    { label: 'Caused turnover', stats: ['causedTurnovers'] },
    TURNOVER,
    ...FACEOFFS,
    { label: 'Penalty', stats: ['penalties'] },
  ],
};

export const HURLING_SCORING = {
  periods: createHalves(30),
  playersOn: 15,
  scoreSteps: [
    { label: 'Point', points: 1 },
    { label: 'Goal', points: 3 },
  ],
  plays: [
    { label: 'Point', stats: ['points'] },
    { label: 'Goal', stats: ['goals'] },
    {
      label: 'Pointed free',
      stats: ['freesScored', 'freesTaken', 'points'],
      onlyWith: 'freesScored',
    },
    {
      label: 'Goal from a free',
      stats: ['freesScored', 'freesTaken', 'goals'],
      onlyWith: 'freesScored',
    },
    { label: 'Missed free', stats: ['freesTaken'] },
    { label: 'Wide', stats: ['wides'] },
    { label: 'Puck-out won', stats: ['puckOutsWon'] },
    { label: 'Hook', stats: ['hooks'] },
    BLOCK,
    SAVE,
    { label: 'Free conceded', stats: ['freesConceded'] },
  ],
};

export const ULTIMATE_SCORING = {
  periods: createHalves(50),
  playersOn: 7,
  scoreSteps: [GOAL_STEP],
  plays: [
    {
      label: 'Goal',
      stats: ['goals'],
      followUps: [
        { label: 'Assist', stats: ['assists', 'completions'] },
        { label: 'Hockey assist', stats: ['hockeyAssists'] },
      ],
    },
    BLOCK,
    { label: 'Throwaway', stats: ['throwaways'] },
    { label: 'Drop', stats: ['drops'] },
    { label: 'Completion', stats: ['completions'] },
    { label: 'Callahan', stats: ['callahans', 'goals', 'blocks'], onlyWith: 'callahans' },
  ],
};
