import {
  createTeamSheetReviewer,
  NEW_PLAYER,
} from '../../../src/features/players/teamSheet/reviewTeamSheet';

const PLAYERS = [
  { id: 1, name: 'Pat O’Brien' },
  { id: 2, name: 'John Price' },
  { id: 3, name: 'Sam Lee', isOnRoster: true, shirtNumber: '7' },
  { id: 4, name: 'Sam Lee', isOnRoster: true, shirtNumber: '9' },
];

function reviewText(namesText, corrections = {}) {
  return createTeamSheetReviewer(PLAYERS)({ namesText, corrections });
}

function correctFirstLine(namesText, correction) {
  return { [reviewText(namesText).lines[0].key]: correction };
}

test.each([
  ['an unknown name is new', 'Eve Dunn', [NEW_PLAYER]],
  ['an equal name is matched', "pat o'brien", [1]],
  ['a likely typo is left to the user', 'Jon Price', [undefined]],
  [
    'a similar name is new when the sheet also has the exact one',
    'Jon Price\nJohn Price',
    [NEW_PLAYER, 2],
  ],
  ['a name that two players have is left to the user', 'Sam Lee', [undefined]],
  ['a shirt number picks one of two players', '9 Sam Lee\n7 Sam Lee', [4, 3]],
  ['a new name with two numbers is two players', '2 Al Roy\n3 Al Roy', [NEW_PLAYER, NEW_PLAYER]],
])('%s', (_description, namesText, expectedChoices) => {
  expect(reviewText(namesText).keptLines.map(line => line.choice)).toEqual(expectedChoices);
});

test.each([
  ['an undecided match', 'Jon Price', /same person/],
  ['a repeated name', 'Eve\neve', /Listed twice/],
  ['a name of 61 characters', 'x'.repeat(61), /at most 60/],
])('%s blocks the save', (_description, namesText, expectedMessage) => {
  const { error, keptLines } = reviewText(namesText);

  expect([error, keptLines.at(-1).error]).toEqual([
    expect.stringMatching(/^Check/),
    expect.stringMatching(expectedMessage),
  ]);
});

test('a heading is not kept', () => {
  expect(reviewText('Subs:').keptLines).toEqual([]);
});

test('a correction survives a line typed above it', () => {
  const corrections = correctFirstLine('Jon Price', { choice: 2 });

  expect(reviewText('Eve\nJon Price', corrections).keptLines[1].player).toBe(PLAYERS[1]);
});

test('a name read as surname first can be split into two players', () => {
  const { keptLines } = reviewText('Ada, Bea', correctFirstLine('Ada, Bea', { isSplit: true }));

  expect(keptLines.map(line => line.name)).toEqual(['Ada', 'Bea']);
});

test('more lines than the limit are refused', () => {
  expect(reviewText('Maya\n'.repeat(201)).error).toMatch('at most 200 names');
});
