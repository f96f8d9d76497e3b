import { createGroup, createHalves, createQuarters, TACKLE } from './sharedPlays';

const TOUCHDOWN_PASS = {
  label: 'Thrown by',
  stats: ['passingTouchdowns', 'completions', 'passAttempts'],
};
const COMPLETION = { label: 'Thrown by', stats: ['completions', 'passAttempts'] };
const INTERCEPTED = {
  label: 'Intercepted',
  stats: ['interceptionsThrown', 'passAttempts'],
  onlyWith: 'interceptionsThrown',
};
const TAKEAWAYS = [
  { label: 'Sack', stats: ['sacks'] },
  { label: 'Interception', stats: ['interceptions'] },
  { label: 'Return TD', stats: ['touchdowns'] },
];

export const AMERICAN_FOOTBALL_SCORING = {
  periods: createQuarters(12),
  scoreSteps: [
    { label: 'Touchdown', points: 6 },
    { label: 'Extra point', points: 1 },
    { label: 'Two points', points: 2 },
    { label: 'Field goal', points: 3 },
  ],
  plays: [
    ...createGroup('Offense', [
      { label: 'TD catch', stats: ['touchdowns', 'receptions'], followUps: [TOUCHDOWN_PASS] },
      { label: 'TD run', stats: ['touchdowns', 'carries'] },
      { label: 'Catch', stats: ['receptions'], followUps: [COMPLETION] },
      { label: 'Incomplete', stats: ['passAttempts'] },
      { label: 'Carry', stats: ['carries'] },
      { label: 'Extra point', stats: ['extraPoints'] },
      { label: 'Field goal', stats: ['fieldGoals'] },
      INTERCEPTED,
      { label: 'Fumble lost', stats: ['fumblesLost'] },
    ]),
    ...createGroup('Defense', [TACKLE, ...TAKEAWAYS]),
  ],
};

export const FLAG_FOOTBALL_SCORING = {
  periods: createHalves(20),
  scoreSteps: [
    { label: 'Touchdown', points: 6 },
    { label: 'One point', points: 1 },
    { label: 'Two points', points: 2 },
  ],
  plays: [
    ...createGroup('Offense', [
      {
        label: 'TD catch',
        stats: ['touchdowns', 'receptions', 'targets'],
        followUps: [TOUCHDOWN_PASS],
      },
      { label: 'TD run', stats: ['touchdowns'] },
      { label: 'Catch', stats: ['receptions', 'targets'], followUps: [COMPLETION] },
      {
        label: 'Incomplete',
        stats: ['passAttempts'],
        followUps: [{ label: 'Thrown to', stats: ['targets'] }],
      },
      { label: '1-pt try', stats: ['conversions'] },
      { label: '2-pt try', stats: ['conversions'], ourPoints: 2 },
      INTERCEPTED,
    ]),
    ...createGroup('Defense', [
      { label: 'Flag pull', stats: ['flagPulls'] },
      { label: 'Pass breakup', stats: ['passBreakups'] },
      ...TAKEAWAYS,
    ]),
  ],
};
