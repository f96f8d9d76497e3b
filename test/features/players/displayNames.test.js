import { addDisplayNames, addShortNames } from '../../../src/features/players/displayNames';

function buildPlayers(overrides) {
  return addDisplayNames(
    overrides.map((fields, index) => ({
      id: index + 1,
      name: 'Sam Lee',
      positions: [],
      ...fields,
    })),
  );
}

test.each([
  ['nothing when the names differ', [{ shirtNumber: '7' }, { name: 'Eve' }], ['Sam Lee', 'Eve']],
  ['number', [{ shirtNumber: '7' }, { shirtNumber: '00' }], ['Sam Lee · #7', 'Sam Lee · #00']],
  [
    'league when the numbers are equal',
    [
      { shirtNumber: '7', leagueName: 'Rovers' },
      { shirtNumber: '7', leagueName: 'Hoops' },
    ],
    ['Sam Lee · Rovers', 'Sam Lee · Hoops'],
  ],
  ['position', [{ positions: ['Setter'] }, {}], ['Sam Lee · Setter', 'Sam Lee']],
  ['order of creation as a last resort', [{}, {}], ['Sam Lee · 1 of 2', 'Sam Lee · 2 of 2']],
])('players are told apart by %s', (_description, overrides, expectedNames) => {
  expect(buildPlayers(overrides).map(player => player.displayName)).toEqual(expectedNames);
});

test.each([
  [['Maya Okafor'], ['Maya']],
  [['Van Dijk'], ['Van Dijk']],
  [['J. Smith'], ['J. Smith']],
  [['Okafor, Maya'], ['Okafor, Maya']],
  [
    ['Sam Lee', 'sam Roy'],
    ['Sam Lee', 'sam Roy'],
  ],
  [
    ['Sam Lee', 'Sam Lee'],
    ['Sam Lee · 1 of 2', 'Sam Lee · 2 of 2'],
  ],
])('the short names of %p are %p', (names, expectedNames) => {
  const players = addShortNames(buildPlayers(names.map(name => ({ name }))));

  expect(players.map(player => player.shortName)).toEqual(expectedNames);
});
