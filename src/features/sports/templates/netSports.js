export const netSports = [
  {
    key: 'volleyball',
    name: 'Volleyball',
    icon: 'volleyball',
    scoreUnit: 'sets',
    positions: ['Setter', 'Outside hitter', 'Opposite', 'Middle blocker', 'Libero'],
    stats: [
      { key: 'kills', code: 'K', name: 'Kills', recommended: true, isScoring: true },
      { key: 'attackAttempts', code: 'TA', name: 'Attack attempts' },
      { key: 'attackErrors', code: 'E', name: 'Attack errors', higherIsBetter: false },
      { key: 'assists', code: 'A', name: 'Assists', recommended: true },
      { key: 'aces', code: 'SA', name: 'Aces', recommended: true, isScoring: true },
      { key: 'serves', code: 'SRV', name: 'Serves' },
      { key: 'serviceErrors', code: 'SE', name: 'Service errors', higherIsBetter: false },
      { key: 'digs', code: 'DIG', name: 'Digs', recommended: true },
      { key: 'blocks', code: 'BLK', name: 'Blocks', recommended: true, isScoring: true },
      { key: 'receptionErrors', code: 'RE', name: 'Reception errors', higherIsBetter: false },
      { key: 'setsPlayed', code: 'SP', name: 'Sets played' },
    ],
    rates: [
      {
        code: 'K%',
        name: 'Kill percentage',
        numerators: ['kills'],
        denominators: ['attackAttempts'],
      },
      { code: 'SA%', name: 'Ace percentage', numerators: ['aces'], denominators: ['serves'] },
      {
        code: 'K/S',
        name: 'Kills per set',
        numerators: ['kills'],
        denominators: ['setsPlayed'],
        format: 'decimal2',
      },
    ],
  },
];
