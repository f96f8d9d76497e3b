import { AMERICAN_FOOTBALL_SCORING, FLAG_FOOTBALL_SCORING } from './plays/gridironPlays';

const COMPLETIONS = { key: 'completions', code: 'CMP', name: 'Completions', recommended: true };

const PASS_ATTEMPTS = {
  key: 'passAttempts',
  code: 'ATT',
  name: 'Pass attempts',
  recommended: true,
  isWorkload: true,
  range: [0, 75],
};

const TOUCHDOWNS = {
  key: 'touchdowns',
  code: 'TD',
  name: 'Touchdowns',
  recommended: true,
  isScoring: true,
  pointValue: 6,
  range: [0, 8],
};

const PASSING_TOUCHDOWNS = {
  key: 'passingTouchdowns',
  code: 'PTD',
  name: 'Passing touchdowns',
  recommended: true,
  range: [0, 10],
};

const INTERCEPTIONS_THROWN = {
  key: 'interceptionsThrown',
  code: 'IT',
  name: 'Interceptions thrown',
  higherIsBetter: false,
};

const COMPLETION_PERCENTAGE = {
  code: 'CMP%',
  name: 'Completion percentage',
  numerators: ['completions'],
  denominators: ['passAttempts'],
};

export const gridironSports = [
  {
    key: 'americanFootball',
    name: 'American football',
    aliases: ['Gridiron', 'Tackle football'],
    icon: 'football-helmet',
    scoreUnit: 'points',
    positions: [
      'Quarterback',
      'Running back',
      'Wide receiver',
      'Tight end',
      'Offensive line',
      'Defensive line',
      'Linebacker',
      'Defensive back',
      'Kicker',
    ],
    shootOut: { name: 'Tiebreaker', phrase: 'in the tiebreaker' },
    stats: [
      TOUCHDOWNS,
      COMPLETIONS,
      PASS_ATTEMPTS,
      {
        key: 'passingYards',
        code: 'PYD',
        name: 'Passing yards',
        recommended: true,
        range: [0, 650],
      },
      PASSING_TOUCHDOWNS,
      INTERCEPTIONS_THROWN,
      {
        key: 'carries',
        code: 'CAR',
        name: 'Carries',
        recommended: true,
        isWorkload: true,
        range: [0, 50],
      },
      {
        key: 'rushingYards',
        code: 'RYD',
        name: 'Rushing yards',
        recommended: true,
        range: [0, 450],
      },
      { key: 'receptions', code: 'REC', name: 'Receptions', recommended: true, range: [0, 22] },
      {
        key: 'receivingYards',
        code: 'REYD',
        name: 'Receiving yards',
        recommended: true,
        range: [0, 350],
      },
      {
        key: 'scrimmageYards',
        code: 'SCR',
        name: 'Yards from scrimmage',
        sumOf: ['rushingYards', 'receivingYards'],
      },
      { key: 'tackles', code: 'TKL', name: 'Tackles', recommended: true, range: [0, 30] },
      { key: 'sacks', code: 'SCK', name: 'Sacks' },
      { key: 'interceptions', code: 'INT', name: 'Interceptions' },
      { key: 'fumblesLost', code: 'FUM', name: 'Fumbles lost', higherIsBetter: false },
      {
        key: 'fieldGoals',
        code: 'FG',
        name: 'Field goals',
        isScoring: true,
        pointValue: 3,
        range: [0, 7],
      },
      {
        key: 'extraPoints',
        code: 'XP',
        name: 'Extra points',
        isScoring: true,
        pointValue: 1,
        range: [0, 12],
      },
    ],
    roles: [
      {
        key: 'passing',
        name: 'Passing',
        stats: [
          'completions',
          'passAttempts',
          'passingYards',
          'passingTouchdowns',
          'interceptionsThrown',
        ],
        workload: 'passAttempts',
        gameLabel: 'game with a pass',
        absenceLabel: 'didn’t pass',
      },
      {
        key: 'rushing',
        name: 'Rushing',
        stats: ['carries', 'rushingYards'],
        workload: 'carries',
        gameLabel: 'game with a carry',
        absenceLabel: 'didn’t carry',
      },
      {
        key: 'receiving',
        name: 'Receiving',
        stats: ['receptions', 'receivingYards'],
        workload: 'receptions',
        gameLabel: 'game with a catch',
        absenceLabel: 'had no catch',
      },
    ],
    constraints: [
      { parts: ['passingTouchdowns'], whole: 'completions', isWholeOptional: true },
      {
        parts: ['completions', 'interceptionsThrown'],
        whole: 'passAttempts',
        isWholeOptional: true,
      },
    ],
    rates: [
      COMPLETION_PERCENTAGE,
      {
        code: 'YPC',
        name: 'Yards per carry',
        numerators: ['rushingYards'],
        denominators: ['carries'],
        format: 'decimal2',
        requiresDenominator: true,
      },
      {
        code: 'YPR',
        name: 'Yards per reception',
        numerators: ['receivingYards'],
        denominators: ['receptions'],
        format: 'decimal2',
        requiresDenominator: true,
      },
      {
        code: 'Y/A',
        name: 'Yards per pass attempt',
        numerators: ['passingYards'],
        denominators: ['passAttempts'],
        format: 'decimal2',
        requiresDenominator: true,
      },
    ],
    liveScoring: AMERICAN_FOOTBALL_SCORING,
  },
  {
    key: 'flagFootball',
    name: 'Flag football',
    icon: 'football',
    scoreUnit: 'points',
    positions: [
      'Quarterback',
      'Center',
      'Receiver',
      'Running back',
      'Rusher',
      'Cornerback',
      'Safety',
    ],
    shootOut: { name: 'Tiebreaker', phrase: 'in the tiebreaker' },
    stats: [
      TOUCHDOWNS,
      {
        key: 'conversions',
        code: 'XP',
        name: 'Conversions',
        isScoring: true,
        recommended: true,
        pointValue: 1,
        range: [0, 8],
      },
      { key: 'receptions', code: 'REC', name: 'Receptions', recommended: true },
      { key: 'targets', code: 'TGT', name: 'Targets', isWorkload: true },
      COMPLETIONS,
      PASS_ATTEMPTS,
      PASSING_TOUCHDOWNS,
      INTERCEPTIONS_THROWN,
      { key: 'flagPulls', code: 'FP', name: 'Flag pulls', recommended: true },
      { key: 'sacks', code: 'SCK', name: 'Sacks', recommended: true },
      { key: 'interceptions', code: 'INT', name: 'Interceptions', recommended: true },
      { key: 'passBreakups', code: 'PBU', name: 'Pass breakups' },
    ],
    roles: [
      {
        key: 'passing',
        name: 'Passing',
        stats: ['completions', 'passAttempts', 'passingTouchdowns', 'interceptionsThrown'],
        workload: 'passAttempts',
        gameLabel: 'game with a pass',
        absenceLabel: 'didn’t pass',
      },
    ],
    constraints: [
      { parts: ['passingTouchdowns'], whole: 'completions', isWholeOptional: true },
      {
        parts: ['completions', 'interceptionsThrown'],
        whole: 'passAttempts',
        isWholeOptional: true,
      },
    ],
    rates: [
      COMPLETION_PERCENTAGE,
      { code: 'REC%', name: 'Catch rate', numerators: ['receptions'], denominators: ['targets'] },
    ],
    liveScoring: FLAG_FOOTBALL_SCORING,
  },
];
