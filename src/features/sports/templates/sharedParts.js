export const GOALS = {
  key: 'goals',
  code: 'G',
  name: 'Goals',
  recommended: true,
  isScoring: true,
  pointValue: 1,
};

export const TRIES = { key: 'tries', code: 'T', name: 'Tries', recommended: true, isScoring: true };

export const POINTS = { key: 'points', code: 'PTS', name: 'Points', recommended: true };

export const GOALS_AGAINST = {
  key: 'goalsAgainst',
  code: 'GA',
  name: 'Goals against',
  higherIsBetter: false,
  recommended: true,
};

export const YELLOW_CARDS = {
  key: 'yellowCards',
  code: 'YC',
  name: 'Yellow cards',
  higherIsBetter: false,
  range: [0, 2],
};

export const RED_CARDS = {
  key: 'redCards',
  code: 'RC',
  name: 'Red cards',
  higherIsBetter: false,
  range: [0, 1],
};

export const MATCH_RESULTS = [
  {
    key: 'matchesWon',
    code: 'W',
    name: 'Matches won',
    recommended: true,
    isScoring: true,
    range: [0, 10],
  },
  {
    key: 'matchesLost',
    code: 'L',
    name: 'Matches lost',
    higherIsBetter: false,
    recommended: true,
    range: [0, 10],
  },
];

export const MATCH_WIN_RATE = {
  code: 'W%',
  name: 'Match win rate',
  numerators: ['matchesWon'],
  denominators: ['matchesWon', 'matchesLost'],
  denominatorLabel: 'matches',
};

export const GAME_WIN_RATE = {
  code: 'G%',
  name: 'Game win rate',
  numerators: ['gamesWon'],
  denominators: ['gamesWon', 'gamesLost'],
  denominatorLabel: 'games',
};

export const RACE_TIME = { valueType: 'duration', higherIsBetter: false };

/** A time over a fixed distance. */
export const EVENT_TIME = { ...RACE_TIME, ranksByBest: true };

export const GAME_MINUTES = {
  key: 'minutes',
  code: 'MIN',
  name: 'Minutes',
  isWorkload: true,
  range: [0, 130],
};

export const FINISHING_PLACE = {
  key: 'finishingPlace',
  code: 'PL',
  name: 'Finishing place',
  valueType: 'measurement',
  higherIsBetter: false,
  recommended: true,
  range: [1, 5000],
};

export const PLUS_MINUS = {
  key: 'plusMinus',
  code: '+/-',
  name: 'Plus-minus',
  sumOf: { scoredWhileOn: 1, concededWhileOn: -1 },
};

/** The two counts behind plus-minus. `unit` names the score, capitalized: "Goals". */
export function createPlusMinusStats(unit) {
  return [
    { key: 'scoredWhileOn', code: 'ON+', name: `${unit} for while on` },
    {
      key: 'concededWhileOn',
      code: 'ON-',
      name: `${unit} against while on`,
      higherIsBetter: false,
    },
  ];
}

export const TRACKED_ROLE = {
  key: 'tracked',
  name: 'Substitutions tracked',
  stats: ['scoredWhileOn', 'concededWhileOn'],
  gameLabel: 'tracked game',
  absenceLabel: 'had no tracked game',
};

export function createGoalkeepingRole(concededStat) {
  return {
    key: 'goalkeeping',
    name: 'Goalkeeping',
    stats: ['saves', concededStat],
    gameLabel: 'game in goal',
    absenceLabel: 'didn’t play in goal',
  };
}

export function createSavePercentage(concededStat) {
  return {
    code: 'SV%',
    name: 'Save percentage',
    numerators: ['saves'],
    denominators: ['saves', concededStat],
    denominatorLabel: 'shots faced',
  };
}

/** The role of those who took part, in a sport where an attendee may only watch. */
export function createPlayingRole(stats) {
  return {
    key: 'playing',
    name: 'Playing',
    stats,
    gameLabel: 'fixture played',
    absenceLabel: 'didn’t play',
  };
}

export function createRacingRole(stats) {
  return {
    key: 'racing',
    name: 'Racing',
    stats,
    gameLabel: 'event entered',
    absenceLabel: 'didn’t race',
  };
}

/** The role of players with per-rally counts. Beside only a result, errors are unknown. */
export function createChartedRole(stats) {
  return {
    key: 'charted',
    name: 'Rallies charted',
    stats,
    gameLabel: 'fixture charted',
    absenceLabel: 'had no fixture charted',
  };
}
