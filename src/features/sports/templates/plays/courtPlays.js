import {
  ASSIST,
  BLOCK,
  createConcededGoalStep,
  createHalves,
  createQuarters,
  createVariant,
  GOAL,
  GOAL_STEP,
  REBOUND,
  SAVE,
  SHOT,
  STEAL,
  TURNOVER,
} from './sharedPlays';

const FREE_THROWS = [
  { label: 'Made FT', stats: ['freeThrowsMade', 'freeThrowsAttempted'] },
  { label: 'Missed FT', stats: ['freeThrowsAttempted'], isMiss: true },
];

export const BASKETBALL_SCORING = {
  periods: createQuarters(10),
  playersOn: 5,
  scoreSteps: [
    { label: 'Free throw', points: 1 },
    { label: 'Two', points: 2 },
    { label: 'Three', points: 3 },
  ],
  plays: [
    { label: 'Made 2', stats: ['fieldGoalsMade', 'fieldGoalsAttempted'], followUps: [ASSIST] },
    { label: 'Missed 2', stats: ['fieldGoalsAttempted'], isMiss: true },
    {
      label: 'Made 3',
      stats: [
        'threePointersMade',
        'threePointersAttempted',
        'fieldGoalsMade',
        'fieldGoalsAttempted',
      ],
      followUps: [ASSIST],
    },
    { label: 'Missed 3', stats: ['threePointersAttempted', 'fieldGoalsAttempted'], isMiss: true },
    ...FREE_THROWS,
    { label: 'Rebound', stats: ['defensiveRebounds'] },
    { label: 'Off. rebound', stats: ['offensiveRebounds'], onlyWith: 'offensiveRebounds' },
    STEAL,
    BLOCK,
    TURNOVER,
    { label: 'Foul', stats: ['fouls'] },
  ],
};

const KEY_ASSIST = { label: 'Key assist', stats: ['keyAssists'] };

export const BASKETBALL_3X3_SCORING = {
  periods: { name: 'Period', count: 1, minutes: 10 },
  playersOn: 3,
  scoreSteps: [
    { label: 'One', points: 1 },
    { label: 'Two', points: 2 },
  ],
  plays: [
    {
      label: 'Made 1',
      stats: ['onePointersMade', 'onePointersAttempted'],
      followUps: [KEY_ASSIST],
    },
    { label: 'Missed 1', stats: ['onePointersAttempted'], isMiss: true },
    {
      label: 'Made 2',
      stats: ['twoPointersMade', 'twoPointersAttempted'],
      followUps: [KEY_ASSIST],
    },
    { label: 'Missed 2', stats: ['twoPointersAttempted'], isMiss: true },
    ...FREE_THROWS,
    REBOUND,
    { label: 'Drive', stats: ['drives'] },
    BLOCK,
    TURNOVER,
  ],
};

export const NETBALL_SCORING = {
  periods: createQuarters(15),
  playersOn: 7,
  scoreSteps: [GOAL_STEP],
  plays: [
    {
      label: 'Goal',
      stats: ['goals', 'goalAttempts'],
      followUps: [{ label: 'Goal assist', stats: ['goalAssists'] }],
    },
    { label: 'Miss', stats: ['goalAttempts'] },
    { label: 'Feed', stats: ['feeds'] },
    { label: 'Centre pass', stats: ['centrePassReceives'] },
    { label: 'Intercept', stats: ['intercepts'] },
    { label: 'Deflection', stats: ['deflections'] },
    REBOUND,
    { label: 'Penalty', stats: ['penalties'] },
    TURNOVER,
  ],
};

export const HANDBALL_SCORING = {
  periods: createHalves(30),
  playersOn: 7,
  scoreSteps: [createConcededGoalStep('goalsAgainst')],
  plays: [
    GOAL,
    { label: 'Miss', stats: ['shots'] },
    {
      label: '7 m goal',
      stats: ['sevenMetreGoals', 'sevenMetreThrows', 'goals', 'shots'],
      onlyWith: 'sevenMetreGoals',
    },
    createVariant(SHOT, '7 m miss', 'sevenMetreThrows'),
    SAVE,
    STEAL,
    BLOCK,
    { label: 'Technical fault', stats: ['technicalFaults'] },
    { label: '2 minutes', stats: ['twoMinuteSuspensions'] },
  ],
};
