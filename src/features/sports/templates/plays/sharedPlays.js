export const ASSIST = { label: 'Assist', stats: ['assists'] };
export const SAVE = { label: 'Save', stats: ['saves'] };
export const TACKLE = { label: 'Tackle', stats: ['tackles'] };
export const STEAL = { label: 'Steal', stats: ['steals'] };
export const BLOCK = { label: 'Block', stats: ['blocks'] };
export const REBOUND = { label: 'Rebound', stats: ['rebounds'] };
export const TURNOVER = { label: 'Turnover', stats: ['turnovers'] };
export const YELLOW_CARD = { label: 'Yellow card', stats: ['yellowCards'] };
export const RED_CARD = { label: 'Red card', stats: ['redCards'], isDismissal: true };
export const SHOT = { label: 'Shot', stats: ['shots'] };
export const GOAL = { label: 'Goal', stats: ['goals', 'shots'], followUps: [ASSIST] };

export const FACEOFFS = [
  { label: 'Faceoff won', stats: ['faceoffsWon', 'faceoffsTaken'] },
  { label: 'Faceoff lost', stats: ['faceoffsTaken'] },
];

export const GOAL_STEP = { label: 'Goal', points: 1 };

/** A `play` that also counts in `stat`, and is offered only when `stat` is enabled. */
export function createVariant(play, label, stat) {
  return { ...play, label, stats: [stat, ...play.stats], onlyWith: stat };
}

export function createPenalty(minutes) {
  return { label: `${minutes} min penalty`, stats: { penaltyMinutes: minutes } };
}

export function createGroup(group, plays) {
  return plays.map(play => ({ ...play, group }));
}

/** The opponent's goal, charged to the goalkeeper's `stat`. */
export function createConcededGoalStep(stat) {
  return { ...GOAL_STEP, keeperStats: [stat] };
}

export function createHalves(minutes) {
  return { name: 'Half', count: 2, minutes };
}

export function createQuarters(minutes) {
  return { name: 'Quarter', count: 4, minutes };
}
