import { buildBoxScore } from '../../../src/features/games/buildBoxScore';
import { createSnapshot } from '../../../src/features/games/gameSnapshot';
import { indexById } from '../../../src/utils/collections';
import { buildLeagueModel } from '../sports/buildLeagueModel';

const PLAYERS = [
  { id: 1, name: 'Maya' },
  { id: 2, name: 'Theo' },
];
const STATS = [7, 8].map(id => ({ id, valueType: 'count', hasTotal: true, isEnabled: true }));

/** Each of `entries` is `[playerId, statId, value]`. */
function listColumns(entries, model) {
  const statValues = entries.map(([playerId, statId, value]) => ({ playerId, statId, value }));
  const names = { playersById: indexById(PLAYERS), stats: STATS };
  const snapshot = createSnapshot({ attendeeIds: [1, 2], statValues }, names);
  return buildBoxScore(snapshot, { stats: STATS, ...model }).columns;
}

test('a total is rounded as a value is', () => {
  expect(
    listColumns([
      [1, 7, 0.1],
      [2, 7, 0.2],
    ]),
  ).toMatchObject([{ total: 0.3 }]);
});

test('a column has one number of decimals', () => {
  expect(
    listColumns([
      [1, 7, 3],
      [2, 7, 3.05],
    ]),
  ).toMatchObject([{ decimalCount: 2 }]);
});

test('a typed value is used instead of the derived one', () => {
  const derivedStats = [{ statId: 8, terms: [{ statId: 7, weight: 2 }] }];

  const [, column] = listColumns(
    [
      [1, 7, 1],
      [2, 7, 1],
      [2, 8, 5],
    ],
    { derivedStats },
  );

  expect(column.cells).toEqual([
    { value: 2, isDerived: true },
    { value: 5, isDerived: false },
  ]);
});

describe('plus-minus', () => {
  function buildPlusMinusColumn() {
    const terms = [
      { statId: 7, weight: 1 },
      { statId: 8, weight: -1 },
    ];
    const values = [
      [1, 7, 1],
      [1, 8, 3],
    ];
    return listColumns(values, { differences: [{ key: 'plusMinus', terms }] }).at(-1);
  }

  test('can be negative', () => {
    expect(buildPlusMinusColumn().cells[0].value).toBe(-2);
  });

  test('is blank for an untracked player', () => {
    expect(buildPlusMinusColumn().cells[1].value).toBeNull();
  });

  test('has no total', () => {
    expect(buildPlusMinusColumn().total).toBeNull();
  });
});

test('paces of 3:40 and 3:49 have no team total', () => {
  const league = buildLeagueModel('crossCountry');
  const statValues = [
    { playerId: 1, statId: 'pace', value: 220 },
    { playerId: 2, statId: 'pace', value: 229 },
  ];
  const names = { playersById: indexById(PLAYERS), stats: league.stats };

  const { columns } = buildBoxScore(
    createSnapshot({ attendeeIds: [1, 2], statValues }, names),
    league,
  );

  expect(columns).toMatchObject([{ total: null }]);
});
