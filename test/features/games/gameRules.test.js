import fc from 'fast-check';
import { deriveResult } from '../../../src/features/games/gameOutcome';
import { computeRecord, formatRecord } from '../../../src/features/games/gameRecord';
import { createGameSchema, parseGameFields } from '../../../src/features/games/gameSchema';
import { createSnapshot, listSnapshotValues } from '../../../src/features/games/gameSnapshot';
import { indexById } from '../../../src/utils/collections';
import { createFakeClock } from '../../fakes/createFakeClock';

function createGames(results) {
  return [...results].map(result => ({ result }));
}

describe('game record', () => {
  test.each([
    [3, 1, 'W'],
    [1, 3, 'L'],
    [0, 0, 'D'],
    [3, null, null],
  ])('scores %p and %p give the result %p', (ourScore, theirScore, expectedResult) => {
    expect(deriveResult(ourScore, theirScore)).toBe(expectedResult);
  });

  test('reads win–loss–draw', () => {
    expect(formatRecord(computeRecord(createGames('WWWLLD')))).toBe('3–2–1');
  });

  test('counts a draw as half a win', () => {
    expect(computeRecord(createGames('WD')).winRate).toBe(0.75);
  });

  test('has no win rate without games', () => {
    expect(computeRecord([]).winRate).toBeNull();
  });
});

describe('game schema', () => {
  function parseFields(overrides, hasScores = true) {
    const texts = { opponent: 'Harbour', date: '2027-01-11', ourScore: '3', theirScore: '1' };
    const schema = createGameSchema({ clock: createFakeClock(), hasScores });
    return parseGameFields(schema.validateSync({ ...texts, ...overrides }));
  }

  test.each([
    [{ opponent: '  ' }, 'Enter the opponent'],
    [{ opponent: 'x'.repeat(61) }, 'Use at most 60 characters'],
    [{ date: '2027-01-13' }, 'Choose a date no later than tomorrow'],
    [{ theirScore: '' }, 'Enter both scores, or neither'],
    [{ ourScore: '2.5' }, 'Use whole numbers only'],
    [{ ourScore: '10000' }, 'Use 9,999 or less'],
    [{ ourScore: '', theirScore: '' }, 'Enter the score or choose a result'],
  ])('rejects %j', (overrides, expectedMessage) => {
    expect(() => parseFields(overrides)).toThrow(expectedMessage);
  });

  test('accepts tomorrow', () => {
    expect(parseFields({ date: '2027-01-12' }).date).toBe('2027-01-12');
  });

  test('lets scores override a manual result', () => {
    expect(parseFields({ result: 'L' }).result).toBe('W');
  });

  test('ignores scores in a sport without a score unit', () => {
    expect(parseFields({ ourScore: '24', theirScore: '31', result: 'W' }, false)).toMatchObject({
      ourScore: null,
      result: 'W',
    });
  });

  test('requires the result in a sport without a score unit', () => {
    expect(() => parseFields({}, false)).toThrow('Choose a result');
  });
});

test('a snapshot returns exactly the values that it was created from', () => {
  const ids = [1, 2, 3, 4];
  const namedItems = ids.map(id => ({ id, name: `Item ${id}` }));
  const statValuesArbitrary = fc.uniqueArray(
    fc.record({
      playerId: fc.constantFrom(...ids),
      statId: fc.constantFrom(...ids),
      value: fc.nat(5),
    }),
    { selector: entry => `${entry.playerId}:${entry.statId}` },
  );

  fc.assert(
    fc.property(statValuesArbitrary, statValues => {
      const snapshot = createSnapshot(
        { attendeeIds: ids, statValues },
        { playersById: indexById(namedItems), stats: namedItems },
      );
      expect(new Set(listSnapshotValues(snapshot))).toEqual(new Set(statValues));
    }),
  );
});
