import { createGroup } from './sharedPlays';

function createScoringShot(runs) {
  return { label: `${runs} scored`, stats: { runs, ballsFaced: 1 } };
}

function createDelivery(runs) {
  return {
    label: `${runs} conceded`,
    stats: { runsConceded: runs, ballsBowled: 1 },
    theirPoints: runs,
  };
}

const WICKET = { label: 'Wicket', stats: ['wickets', 'ballsBowled'] };

export const CRICKET_SCORING = {
  scoreSteps: [
    { label: 'Extra', points: 1 },
    { label: 'Two extras', points: 2 },
    { label: 'Four extras', points: 4 },
  ],
  plays: [
    ...createGroup('Batting', [
      { label: 'No run', stats: ['ballsFaced'] },
      ...[1, 2, 3].map(createScoringShot),
      { label: 'Four', stats: { runs: 4, fours: 1, ballsFaced: 1 } },
      { label: 'Six', stats: { runs: 6, sixes: 1, ballsFaced: 1 } },
      { label: 'Out', stats: ['timesOut', 'ballsFaced'] },
      { label: 'Was run out', stats: ['timesOut'] },
    ]),
    ...createGroup('Bowling', [
      { label: 'Dot ball', stats: ['ballsBowled'] },
      ...[1, 2, 3, 4, 6].map(createDelivery),
      { label: 'Wide or no-ball', stats: ['runsConceded'], theirPoints: 1 },
      WICKET,
      {
        ...WICKET,
        label: 'Caught',
        followUps: [{ label: 'Caught by', stats: ['catches'], allowsSamePlayer: true }],
        onlyWith: 'catches',
      },
      {
        ...WICKET,
        label: 'Stumped',
        followUps: [{ label: 'Stumped by', stats: ['stumpings'] }],
        onlyWith: 'stumpings',
      },
      { label: 'Run out', stats: ['runOuts'] },
      { label: 'Maiden', stats: ['maidens'] },
    ]),
  ],
};
