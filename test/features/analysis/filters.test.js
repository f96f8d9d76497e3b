import { listPositions } from '../../../src/features/analysis/leaderboards/filters';

const SOCCER = { positions: ['Defender', 'Forward'] };

function buildPlayers(...positionLists) {
  return positionLists.map(positions => ({ positions }));
}

test('positions that differ only by case are offered once', () => {
  expect(listPositions(buildPlayers(['Forward'], ['forward']), SOCCER)).toEqual(['Forward']);
});

test('a position from another sport is not offered', () => {
  expect(listPositions(buildPlayers(['Point guard', 'Defender']), SOCCER)).toEqual(['Defender']);
});

test('a position that the user made up is offered', () => {
  expect(listPositions(buildPlayers(['False nine']), SOCCER)).toEqual(['False nine']);
});

test('a sport without positions offers every position', () => {
  expect(listPositions(buildPlayers(['Point guard']), { positions: [] })).toEqual(['Point guard']);
});
