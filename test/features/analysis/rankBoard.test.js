import fc from 'fast-check';
import { getDefaultColumn } from '../../../src/features/analysis/leaderboards/boardColumns';
import { buildLeaderboards } from '../../../src/features/analysis/leaderboards/buildBoards';
import { filterLeaderboards } from '../../../src/features/analysis/leaderboards/filters';
import { buildPodium, listLeaders } from '../../../src/features/analysis/leaderboards/leaders';
import {
  createBestFirstSort,
  sortRows,
} from '../../../src/features/analysis/leaderboards/rankBoard';

const STAT = { id: 1, hasTotal: true, roleKey: null };
const GOALS = { ...STAT, valueType: 'count', higherIsBetter: true };
const CARDS = { ...STAT, valueType: 'count', higherIsBetter: false };
const STROKES = { ...STAT, valueType: 'measurement', higherIsBetter: false };

/** Players are named A, B, C and so on. An entry is a total, or `{total, ...playerFields}`. */
function buildBoard(stat, entries) {
  const players = entries.map((entry, id) => ({
    id,
    name: String.fromCharCode(65 + id),
    gameCount: 4,
    active: true,
    positions: [],
    ...(entry?.total === undefined ? { total: entry } : entry),
  }));
  const totals = players
    .filter(player => player.total !== null)
    .map(({ id, total, gameCount }) => [id, { total, recordedCount: gameCount }]);
  const league = { enabledStats: [stat], roles: [], differences: [], rates: [] };
  const aggregates = {
    totalsByStatId: new Map([[stat.id, new Map(totals)]]),
    aggregatesByRoleCountKey: new Map(),
    gameCountsByRoleKey: new Map(),
    scoringGameCounts: null,
  };
  return buildLeaderboards(league, players, aggregates).boards[0];
}

/** Returns the table as text, rank then name: "1B 2A -C". */
function formatTable(board, sort = createBestFirstSort(getDefaultColumn(board))) {
  return sortRows(board, sort)
    .map(row => `${row.rank ?? '-'}${row.player.name}`)
    .join(' ');
}

function joinNames(rows) {
  return rows.map(row => row.player.name).join('');
}

describe('default order', () => {
  test('a higher-is-better count is ordered by total, with shared ranks', () => {
    expect(formatTable(buildBoard(GOALS, [3, 7, 3, 1]))).toBe('1B 2A 2C 4D');
  });

  test('a lower-is-better count is ordered by average', () => {
    expect(formatTable(buildBoard(CARDS, [2, { total: 3, gameCount: 12 }]))).toBe('1B 2A');
  });

  test('a player with only blank counts ranks with the zeros', () => {
    expect(formatTable(buildBoard(CARDS, [1, null, 0]))).toBe('1B 1C 3A');
  });

  test('a player with no measurement is last, without a rank', () => {
    expect(formatTable(buildBoard(STROKES, [null, 330, 320]))).toBe('1C 2B -A');
  });

  test('an average from fewer than 3 games follows the others', () => {
    expect(formatTable(buildBoard(STROKES, [{ total: 140, gameCount: 2 }, 360]))).toBe('1B 2A');
  });

  test('small samples are ordered by value while nobody has 3 games', () => {
    const entries = [
      { total: 170, gameCount: 2 },
      { total: 80, gameCount: 1 },
    ];

    expect(formatTable(buildBoard(STROKES, entries))).toBe('1B 2A');
  });

  test('averages that differ only by floating-point error tie', () => {
    expect(formatTable(buildBoard(STROKES, [{ total: 0.3, gameCount: 3 }, 0.4]))).toBe('1A 1B');
  });
});

describe('sorting', () => {
  test('reversing a column keeps rank 1 for the best', () => {
    const sort = { columnKey: 'total', isAscending: true };

    expect(formatTable(buildBoard(GOALS, [3, 7, 1]), sort)).toBe('3C 2A 1B');
  });

  test('ranks follow the sorted column', () => {
    const board = buildBoard(GOALS, [{ total: 6, gameCount: 12 }, 4]);

    expect(formatTable(board, { columnKey: 'average', isAscending: false })).toBe('1B 2A');
  });

  test('sorting by name keeps the default ranks', () => {
    const sort = { columnKey: 'player', isAscending: false };

    expect(formatTable(buildBoard(GOALS, [3, 7, 1]), sort)).toBe('3C 1B 2A');
  });

  test('playing fewer rounds does not earn a better rank for total strokes', () => {
    const board = buildBoard(STROKES, [{ total: 300, gameCount: 3 }, 320]);

    expect(formatTable(board, { columnKey: 'total', isAscending: true })).toBe('2A 1B');
  });

  test('every sort lists each player once', () => {
    const sortArbitrary = fc.record({
      columnKey: fc.constantFrom('player', 'total', 'average', 'scoring'),
      isAscending: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(GOALS, CARDS, STROKES),
        fc.array(fc.option(fc.nat(5))),
        sortArbitrary,
        (stat, totals, sort) => {
          const board = buildBoard(stat, totals);
          expect([...joinNames(sortRows(board, sort))].sort().join('')).toBe(joinNames(board.rows));
        },
      ),
    );
  });
});

describe('filters', () => {
  const board = buildBoard(GOALS, [
    { total: 9, active: false, positions: ['Forward'] },
    { total: 5, positions: ['Defender'] },
    { total: 2, positions: ['forward', 'Defender'] },
  ]);

  function filterBoard(filters) {
    const players = board.rows.map(row => row.player);
    return filterLeaderboards({ players, boards: [board] }, filters).boards[0];
  }

  test('active players are ranked among themselves', () => {
    expect(formatTable(filterBoard({ isActiveOnly: true, position: null }))).toBe('1B 2C');
  });

  test('a position matches regardless of case', () => {
    const filters = { isActiveOnly: false, position: 'Forward' };

    expect(formatTable(filterBoard(filters))).toBe('1A 2C');
  });
});

describe('podium', () => {
  test.each([
    ['has the best three', GOALS, [1, 4, 3, 2], ['B', 'C', 'D']],
    ['exists for a lower-is-better measurement', STROKES, [330, 320, 340], ['B', 'A', 'C']],
    ['has an entry for each player of a tie that fits', GOALS, [4, 4, 2, 1], ['A', 'B', 'C']],
    ['has one entry for a tie that does not fit', GOALS, [4, 2, 2, 2], ['A', 'BCD']],
    ['leaves out players with nothing', GOALS, [2, 0, null], ['A']],
    ['leaves out a small sample', STROKES, [330, 320, { total: 70, gameCount: 1 }], ['B', 'A']],
    ['is empty for cards', CARDS, [1, 2, 3], []],
    ['is empty when everyone is tied', GOALS, [2, 2, 2], []],
    ['is empty below three players', GOALS, [2, 1], []],
  ])('%s', (_description, stat, entries, expectedNames) => {
    expect(buildPodium(buildBoard(stat, entries)).map(joinNames)).toEqual(expectedNames);
  });
});

describe('leaders', () => {
  test.each([
    ['include everyone tied for first', GOALS, [4, 1, 4], 'AC'],
    ['are absent while every total is zero', GOALS, [0, 0], ''],
    ['are absent while the stat has no value', CARDS, [null, null], ''],
  ])('%s', (_description, stat, entries, expectedNames) => {
    expect(joinNames(listLeaders(buildBoard(stat, entries)))).toBe(expectedNames);
  });
});
