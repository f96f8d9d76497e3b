import { createHalves, RED_CARD, TACKLE, YELLOW_CARD } from './sharedPlays';

const ASSISTED_TRY = {
  label: 'Try',
  stats: ['tries'],
  followUps: [{ label: 'Try assist', stats: ['tryAssists'] }],
};
const MISSED_TACKLE = { label: 'Missed tackle', stats: ['missedTackles'] };
const LINE_BREAK = { label: 'Line break', stats: ['lineBreaks'] };
const PENALTY_CONCEDED = { label: 'Penalty conceded', stats: ['penaltiesConceded'] };

export const RUGBY_UNION_SCORING = {
  periods: createHalves(40),
  playersOn: 15,
  scoreSteps: [
    { label: 'Try', points: 5 },
    { label: 'Conversion', points: 2 },
    { label: 'Penalty or drop', points: 3 },
  ],
  plays: [
    { label: 'Try', stats: ['tries'] },
    { label: 'Conversion', stats: ['conversions', 'placeKicksAttempted'] },
    { label: 'Penalty goal', stats: ['penaltyGoals', 'placeKicksAttempted'] },
    { label: 'Missed kick', stats: ['placeKicksAttempted'] },
    { label: 'Drop goal', stats: ['dropGoals'] },
    TACKLE,
    MISSED_TACKLE,
    { label: 'Carry', stats: ['carries'] },
    { label: 'Turnover won', stats: ['turnoversWon'] },
    { label: 'Lineout won', stats: ['lineoutsWon'] },
    PENALTY_CONCEDED,
    YELLOW_CARD,
    RED_CARD,
  ],
};

export const RUGBY_LEAGUE_SCORING = {
  periods: createHalves(40),
  playersOn: 13,
  scoreSteps: [
    { label: 'Try', points: 4 },
    { label: 'Goal', points: 2 },
    { label: 'Field goal', points: 1 },
  ],
  plays: [
    ASSISTED_TRY,
    { label: 'Goal', stats: ['goals', 'goalAttempts'] },
    { label: 'Missed goal', stats: ['goalAttempts'] },
    { label: 'Field goal', stats: ['fieldGoals'] },
    TACKLE,
    MISSED_TACKLE,
    LINE_BREAK,
    { label: 'Offload', stats: ['offloads'] },
    { label: 'Error', stats: ['errors'] },
    { label: 'Sin bin', stats: ['sinBins'] },
  ],
};

export const TOUCH_RUGBY_SCORING = {
  periods: createHalves(20),
  playersOn: 6,
  scoreSteps: [{ label: 'Try', points: 1 }],
  plays: [
    ASSISTED_TRY,
    { label: 'Touch', stats: ['touchesMade'] },
    { label: 'Missed touch', stats: ['missedTouches'] },
    LINE_BREAK,
    { label: 'Intercept', stats: ['intercepts'] },
    { label: 'Dropped ball', stats: ['droppedBalls'] },
    PENALTY_CONCEDED,
  ],
};
