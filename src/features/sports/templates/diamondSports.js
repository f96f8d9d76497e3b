import { BASEBALL_SCORING, KICKBALL_SCORING, SOFTBALL_SCORING } from './plays/diamondPlays';

const AT_BATS = {
  key: 'atBats',
  code: 'AB',
  name: 'At bats',
  recommended: true,
  isWorkload: true,
  range: [0, 9],
};
const HITS = { key: 'hits', code: 'H', name: 'Hits', recommended: true, range: [0, 8] };
const RUNS = {
  key: 'runs',
  code: 'R',
  name: 'Runs',
  recommended: true,
  isScoring: true,
  pointValue: 1,
  range: [0, 8],
};
const ERRORS = { key: 'errors', code: 'E', name: 'Errors', higherIsBetter: false };

const BATTING_AND_FIELDING_STATS = [
  AT_BATS,
  HITS,
  RUNS,
  { key: 'runsBattedIn', code: 'RBI', name: 'Runs batted in', recommended: true, range: [0, 15] },
  { key: 'doubles', code: '2B', name: 'Doubles', recommended: true },
  { key: 'triples', code: '3B', name: 'Triples', recommended: true },
  { key: 'homeRuns', code: 'HR', name: 'Home runs', recommended: true, isScoring: true },
  {
    key: 'totalBases',
    code: 'TB',
    name: 'Total bases',
    sumOf: { hits: 1, doubles: 1, triples: 2, homeRuns: 3 },
  },
  { key: 'walks', code: 'BB', name: 'Walks', recommended: true },
  { key: 'hitByPitch', code: 'HBP', name: 'Hit by pitch', recommended: true },
  { key: 'sacrificeFlies', code: 'SF', name: 'Sacrifice flies', recommended: true },
  { key: 'strikeouts', code: 'SO', name: 'Strikeouts', higherIsBetter: false, recommended: true },
  { key: 'stolenBases', code: 'SB', name: 'Stolen bases' },
  ERRORS,
];

const PITCHING_STATS = [
  {
    key: 'outsPitched',
    code: 'IP',
    name: 'Outs pitched',
    shownName: 'Innings pitched',
    notation: 'innings',
    recommended: true,
    isWorkload: true,
    range: [0, 30],
  },
  { key: 'battersStruckOut', code: 'K', name: 'Batters struck out', range: [0, 27] },
  { key: 'hitsAllowed', code: 'HA', name: 'Hits allowed', higherIsBetter: false },
  { key: 'walksAllowed', code: 'BBA', name: 'Walks allowed', higherIsBetter: false },
  {
    key: 'earnedRuns',
    code: 'ER',
    name: 'Earned runs',
    higherIsBetter: false,
    recommended: true,
    range: [0, 35],
  },
];

const BATTING_ROLE = {
  key: 'batting',
  name: 'Batting',
  stats: [
    'atBats',
    'hits',
    'runsBattedIn',
    'doubles',
    'triples',
    'homeRuns',
    'totalBases',
    'walks',
    'hitByPitch',
    'sacrificeFlies',
    'strikeouts',
  ],
  workload: 'atBats',
  gameLabel: 'game batted',
  absenceLabel: 'didn’t bat',
};

const PITCHING_ROLE = {
  key: 'pitching',
  name: 'Pitching',
  stats: PITCHING_STATS.map(stat => stat.key),
  workload: 'outsPitched',
  gameLabel: 'game pitched',
  absenceLabel: 'didn’t pitch',
};

const BATTING_CONSTRAINTS = [
  { parts: ['doubles', 'triples', 'homeRuns'], whole: 'hits' },
  { parts: ['hits', 'strikeouts'], whole: 'atBats' },
  { parts: ['homeRuns'], whole: 'runs' },
  { parts: ['homeRuns', 'sacrificeFlies'], whole: 'runsBattedIn' },
];

function createPitchingRates(inningsPerGame) {
  const perInning = {
    denominators: ['outsPitched'],
    format: 'decimal2',
    higherIsBetter: false,
    zeroDenominatorLabel: 'no outs',
  };
  return [
    {
      code: 'ERA',
      name: 'Earned run average',
      numerators: ['earnedRuns'],
      multiplier: 3 * inningsPerGame,
      ...perInning,
    },
    {
      code: 'WHIP',
      name: 'Walks and hits per inning',
      numerators: ['walksAllowed', 'hitsAllowed'],
      multiplier: 3,
      ...perInning,
    },
  ];
}

const BATTING_RATES = [
  {
    code: 'AVG',
    name: 'Batting average',
    numerators: ['hits'],
    denominators: ['atBats'],
    format: 'average3',
    isProportion: true,
  },
  {
    code: 'OBP',
    name: 'On-base percentage',
    numerators: ['hits', 'walks', 'hitByPitch'],
    denominators: ['atBats', 'walks', 'hitByPitch', 'sacrificeFlies'],
    denominatorLabel: 'plate appearances',
    format: 'average3',
    isProportion: true,
  },
  {
    code: 'SLG',
    name: 'Slugging percentage',
    numerators: ['totalBases'],
    denominators: ['atBats'],
    format: 'average3',
    requiresDenominator: true,
  },
  { code: 'OPS', name: 'On-base plus slugging', sumOf: ['OBP', 'SLG'] },
];

export const diamondSports = [
  {
    key: 'baseball',
    name: 'Baseball',
    icon: 'baseball',
    scoreUnit: 'runs',
    positions: [
      'Pitcher',
      'Catcher',
      'First base',
      'Second base',
      'Third base',
      'Shortstop',
      'Outfield',
      'Designated hitter',
    ],
    scoringLabel: 'Games with a run',
    shootOut: { name: 'Tiebreaker', phrase: 'in the tiebreaker' },
    concededStat: 'earnedRuns',
    stats: [...BATTING_AND_FIELDING_STATS, ...PITCHING_STATS],
    roles: [BATTING_ROLE, PITCHING_ROLE],
    constraints: BATTING_CONSTRAINTS,
    rates: [...BATTING_RATES, ...createPitchingRates(9)],
    liveScoring: BASEBALL_SCORING,
  },
  {
    key: 'softball',
    name: 'Softball',
    aliases: ['Slow pitch', 'Fastpitch'],
    icon: 'baseball-diamond',
    scoreUnit: 'runs',
    positions: [
      'Pitcher',
      'Catcher',
      'First base',
      'Second base',
      'Third base',
      'Shortstop',
      'Outfield',
      'Rover',
    ],
    scoringLabel: 'Games with a run',
    shootOut: { name: 'Tiebreaker', phrase: 'in the tiebreaker' },
    concededStat: 'earnedRuns',
    stats: [
      ...BATTING_AND_FIELDING_STATS,
      ...PITCHING_STATS,
      { key: 'illegalPitches', code: 'ILL', name: 'Illegal pitches', higherIsBetter: false },
    ],
    roles: [BATTING_ROLE, { ...PITCHING_ROLE, stats: [...PITCHING_ROLE.stats, 'illegalPitches'] }],
    constraints: BATTING_CONSTRAINTS,
    rates: [...BATTING_RATES, ...createPitchingRates(7)],
    liveScoring: SOFTBALL_SCORING,
  },
  {
    key: 'kickball',
    name: 'Kickball',
    icon: 'shoe-sneaker',
    scoreUnit: 'runs',
    positions: ['Pitcher', 'Catcher', 'Charger', 'Infield', 'Outfield'],
    scoringLabel: 'Games with a run',
    shootOut: { name: 'Tiebreaker', phrase: 'in the tiebreaker' },
    stats: [
      AT_BATS,
      HITS,
      RUNS,
      { key: 'runsKickedIn', code: 'RBI', name: 'Runs kicked in', recommended: true },
      { key: 'buntHits', code: 'BNT', name: 'Bunt hits' },
      { key: 'homeRuns', code: 'HR', name: 'Home runs', recommended: true, isScoring: true },
      { key: 'catches', code: 'C', name: 'Catches', recommended: true },
      { key: 'pegs', code: 'PEG', name: 'Pegs' },
      ERRORS,
    ],
    roles: [
      {
        key: 'kicking',
        name: 'Kicking',
        stats: ['atBats', 'hits', 'runsKickedIn', 'buntHits', 'homeRuns'],
        workload: 'atBats',
        gameLabel: 'game kicked',
        absenceLabel: 'didn’t kick',
      },
    ],
    constraints: [
      { parts: ['buntHits', 'homeRuns'], whole: 'hits' },
      { parts: ['hits'], whole: 'atBats' },
      { parts: ['homeRuns'], whole: 'runs' },
      { parts: ['homeRuns'], whole: 'runsKickedIn' },
    ],
    rates: [
      {
        code: 'AVG',
        name: 'Kicking average',
        numerators: ['hits'],
        denominators: ['atBats'],
        format: 'average3',
        isProportion: true,
      },
    ],
    liveScoring: KICKBALL_SCORING,
  },
];
