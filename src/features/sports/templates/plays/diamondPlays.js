import { createGroup } from './sharedPlays';

const ERROR = { label: 'Error', stats: ['errors'] };

function createDiamondScoring(inningCount) {
  return {
    periods: { name: 'Inning', count: inningCount },
    keeperLabel: 'Pitcher',
    scoreSteps: [
      { label: 'Run', points: 1, keeperStats: ['earnedRuns'] },
      { label: 'Unearned run', points: 1 },
    ],
    plays: [
      ...createGroup('Batting', [
        { label: 'Single', stats: ['hits', 'atBats'] },
        { label: 'Double', stats: ['doubles', 'hits', 'atBats'] },
        { label: 'Triple', stats: ['triples', 'hits', 'atBats'] },
        { label: 'Home run', stats: ['homeRuns', 'hits', 'atBats', 'runs', 'runsBattedIn'] },
        {
          label: 'Run',
          stats: ['runs'],
          followUps: [{ label: 'Batted in by', stats: ['runsBattedIn'] }],
        },
        { label: 'Walk', stats: ['walks'] },
        { label: 'Out', stats: ['atBats'] },
        { label: 'Strikeout', stats: ['strikeouts', 'atBats'] },
        { label: 'On by error', stats: ['atBats'] },
        { label: 'Hit by pitch', stats: ['hitByPitch'] },
        {
          label: 'Sac fly',
          stats: ['sacrificeFlies', 'runsBattedIn'],
          followUps: [{ label: 'Run scored by', stats: ['runs'] }],
        },
        { label: 'Stolen base', stats: ['stolenBases'] },
      ]),
      ...createGroup('In the field', [
        { label: 'Out pitched', stats: ['outsPitched'] },
        { label: 'Struck out batter', stats: ['battersStruckOut', 'outsPitched'] },
        { label: 'Hit allowed', stats: ['hitsAllowed'] },
        { label: 'Walk allowed', stats: ['walksAllowed'] },
        ERROR,
      ]),
    ],
  };
}

export const BASEBALL_SCORING = createDiamondScoring(9);

export const SOFTBALL_SCORING = createDiamondScoring(7);

export const KICKBALL_SCORING = {
  periods: { name: 'Inning', count: 5 },
  scoreSteps: [{ label: 'Run', points: 1 }],
  plays: [
    ...createGroup('Kicking', [
      { label: 'Hit', stats: ['hits', 'atBats'] },
      { label: 'Bunt hit', stats: ['buntHits', 'hits', 'atBats'], onlyWith: 'buntHits' },
      { label: 'Home run', stats: ['homeRuns', 'hits', 'atBats', 'runs', 'runsKickedIn'] },
      {
        label: 'Run',
        stats: ['runs'],
        followUps: [{ label: 'Kicked in by', stats: ['runsKickedIn'] }],
      },
      { label: 'Out', stats: ['atBats'] },
    ]),
    ...createGroup('In the field', [
      { label: 'Catch', stats: ['catches'] },
      { label: 'Peg', stats: ['pegs'] },
      ERROR,
    ]),
  ],
};
