import {
  ASSIST,
  BLOCK,
  createConcededGoalStep,
  createHalves,
  createQuarters,
  createVariant,
  GOAL,
  RED_CARD,
  SAVE,
  SHOT,
  TACKLE,
  YELLOW_CARD,
} from './sharedPlays';

export const SOCCER_SCORING = {
  periods: createHalves(45),
  playersOn: 11,
  scoreSteps: [createConcededGoalStep('goalsConceded')],
  plays: [
    { label: 'Goal', stats: ['goals', 'shotsOnTarget', 'shots'], followUps: [ASSIST] },
    SHOT,
    createVariant(SHOT, 'On target', 'shotsOnTarget'),
    SAVE,
    TACKLE,
    { label: 'Foul', stats: ['fouls'] },
    YELLOW_CARD,
    RED_CARD,
    { label: 'Own goal', stats: ['ownGoals'], theirPoints: 1, keeperStats: ['goalsConceded'] },
  ],
};

export const FUTSAL_SCORING = {
  periods: createHalves(20),
  playersOn: 5,
  scoreSteps: [createConcededGoalStep('goalsConceded')],
  plays: [
    GOAL,
    {
      label: '10 m penalty',
      stats: ['tenMetrePenaltiesScored', 'goals', 'shots'],
      onlyWith: 'tenMetrePenaltiesScored',
    },
    SHOT,
    SAVE,
    { label: 'Block', stats: ['blockedShots'] },
    { label: 'Recovery', stats: ['ballRecoveries'] },
    { label: 'Foul', stats: ['accumulatedFouls'] },
    YELLOW_CARD,
    RED_CARD,
  ],
};

export const GAELIC_FOOTBALL_SCORING = {
  periods: createHalves(30),
  playersOn: 15,
  scoreSteps: [
    { label: 'Point', points: 1 },
    { label: 'Two-pointer', points: 2 },
    { label: 'Goal', points: 3 },
  ],
  plays: [
    { label: 'Point', stats: ['points', 'shots'], followUps: [ASSIST] },
    { label: 'Two-pointer', stats: ['twoPointers', 'shots'], followUps: [ASSIST] },
    GOAL,
    { label: 'Wide', stats: ['wides', 'shots'] },
    { label: 'Short or saved', stats: ['shots'] },
    { label: 'Kickout won', stats: ['kickoutsWon'] },
    { label: 'Mark', stats: ['marks'] },
    { label: 'Turnover won', stats: ['turnoversWon'] },
    BLOCK,
    SAVE,
    { label: 'Free conceded', stats: ['freesConceded'] },
    { label: 'Black card', stats: ['blackCards'] },
  ],
};

const GOAL_ASSIST = { label: 'Goal assist', stats: ['goalAssists'] };

export const AUSTRALIAN_FOOTBALL_SCORING = {
  periods: createQuarters(20),
  playersOn: 18,
  scoreSteps: [
    { label: 'Goal', points: 6 },
    { label: 'Behind', points: 1 },
  ],
  plays: [
    { label: 'Goal', stats: ['goals', 'kicks'], followUps: [GOAL_ASSIST] },
    { label: 'Behind', stats: ['behinds', 'kicks'] },
    { label: 'Kick', stats: ['kicks'] },
    { label: 'Handball', stats: ['handballs'] },
    { label: 'Mark', stats: ['marks'] },
    TACKLE,
    { label: 'Hit-out', stats: ['hitOuts'] },
    { label: 'Clearance', stats: ['clearances'] },
    { label: 'Inside 50', stats: ['inside50s'] },
    { label: 'Rebound 50', stats: ['rebound50s'] },
    { label: 'Free for', stats: ['freeKicksFor'] },
    { label: 'Free against', stats: ['freeKicksAgainst'] },
    { label: 'Clanger', stats: ['clangers'] },
  ],
};
