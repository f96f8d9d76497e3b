import { BLANK_GAME_VALUES } from '../../../src/features/games/editor/gameFormValues';
import { mergeGameValues } from '../../../src/features/games/editor/mergeGameValues';

const CONTEXT = {
  league: { sport: {}, stats: [{ id: 7, name: 'Goals', valueType: 'count' }] },
  players: [
    { id: 1, name: 'Maya' },
    { id: 2, name: 'Theo' },
  ],
};

const BASE = {
  ...BLANK_GAME_VALUES,
  date: '2027-01-10',
  ourScore: '2',
  theirScore: '1',
  attendeeIds: [1],
  cells: { '1_7': '1' },
};

function mergeChanges(edited, saved, bases = [{}]) {
  const complete = changes => ({ ...BASE, ...changes });
  const versions = { bases: bases.map(complete), edited: complete(edited), saved: complete(saved) };
  return mergeGameValues(versions, CONTEXT);
}

test('changes to different parts are both kept', () => {
  const { values } = mergeChanges(
    { attendeeIds: [1, 2] },
    { cells: { '1_7': '2' }, venue: 'Park' },
  );

  expect(values).toMatchObject({ attendeeIds: [1, 2], cells: { '1_7': '2' }, venue: 'Park' });
});

test('a cell that the newer revision cleared stays blank', () => {
  expect(mergeChanges({ notes: 'Wet' }, { cells: {} }).values.cells).toEqual({});
});

test('the same value typed differently is no conflict', () => {
  expect(mergeChanges({ cells: { '1_7': '2.0' } }, { cells: { '1_7': '2' } }).conflicts).toEqual(
    [],
  );
});

test('a cell that one side cleared and the other changed is a conflict', () => {
  expect(mergeChanges({ cells: {} }, { cells: { '1_7': '2' } }).conflicts).toEqual([
    { key: '1_7', label: 'Maya, Goals', edited: 'Blank', saved: '2' },
  ]);
});

test('two scores are never combined into one that nobody entered', () => {
  expect(mergeChanges({ ourScore: '3' }, { theirScore: '4' }).conflicts).toMatchObject([
    { edited: '3–1', saved: '2–4' },
  ]);
});

test('half a score is shown as typed', () => {
  expect(mergeChanges({ theirScore: '' }, { theirScore: '4' }).conflicts).toMatchObject([
    { edited: '2–?' },
  ]);
});

describe('with an unknown base', () => {
  const bases = [{}, { venue: 'Park' }];

  test('a part on which the possible bases agree is merged', () => {
    const { conflicts } = mergeChanges(
      { venue: 'Park', notes: 'Wet' },
      { venue: 'Park', ourScore: '3' },
      bases,
    );

    expect(conflicts).toEqual([]);
  });

  test('a part that depends on the base is a conflict', () => {
    expect(mergeChanges({}, { venue: 'Park' }, bases).conflicts).toMatchObject([
      { label: 'Venue' },
    ]);
  });
});
