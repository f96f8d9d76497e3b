import { listOfferedPlayers } from '../../../src/features/games/editor/listOfferedPlayers';

function listShortNames(names) {
  const players = names.map((name, id) => ({ id, name, isOffered: true }));
  return listOfferedPlayers(players, []).map(player => player.shortName);
}

test('a unique first name is the short name', () => {
  expect(listShortNames(['Maya Okafor', 'Jean-Luc Roy'])).toEqual(['Maya', 'Jean-Luc']);
});

test('players who share a first name keep their full names', () => {
  expect(listShortNames(['Sam Lee', 'sam Price'])).toEqual(['Sam Lee', 'sam Price']);
});

test.each(['7 Maya Okafor', 'J. Smith', 'Okafor, Maya'])('%s is not shortened', name => {
  expect(listShortNames([name])).toEqual([name]);
});
