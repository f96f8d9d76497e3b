import { listPositions } from '../../../src/features/analysis/leaderboards/filters';

function buildPlayers(...positionLists) {
  return positionLists.map(positions => ({ positions }));
}

test('positions that differ only by case are offered once', () => {
  expect(listPositions(buildPlayers(['Forward'], ['forward']))).toEqual(['Forward']);
});

test('every position of the players is offered, whichever sport lists it', () => {
  expect(listPositions(buildPlayers(['False nine'], ['Centre back']))).toEqual([
    'Centre back',
    'False nine',
  ]);
});
