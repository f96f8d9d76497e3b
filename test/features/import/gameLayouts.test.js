import { importIntoSport } from '../../builders/importBuilders';

const GAME = 'Date,Opponent,Result';

test.each([
  ['W (F)', { result: 'W', isForfeit: true, ourScore: null }],
  ['Lost by walkover', { result: 'L', isForfeit: true }],
  ['W 3-0 (forfeit)', { result: 'W', isForfeit: true, ourScore: 3 }],
  ['W (8-?)', { result: 'W', isForfeit: false, ourScore: null }],
  ['Won by 5 wickets', { result: 'W', ourScore: null }],
  ['W 2-2 (4-3 pens)', { result: 'D', ourScore: 2, shootout: { ourScore: 4, theirScore: 3 } }],
  ['1-1 (lost 5-4 on pens)', { result: 'D', shootout: { ourScore: 4, theirScore: 5 } }],
])('the result %j is %j', async (text, game) => {
  expect(await importIntoSport('soccer', [GAME, `2027-01-03,A,${text}`])).toMatchObject([game]);
});

test('a shoot-out that names no winner asks whose score is first', async () => {
  await expect(importIntoSport('soccer', [GAME, '2027-01-03,A,2-2 (3-4 pens)'])).rejects.toThrow(
    'Whose score comes first in “3–4”?',
  );
});

test('a forfeit in the notes is a forfeit, which nobody played', async () => {
  const lines = [`${GAME},Notes,Attendees`, '2027-01-03,A,W,They forfeited,Maya; Theo'];

  const [game] = await importIntoSport('soccer', lines);

  expect([game.isForfeit, game.lines]).toEqual([true, {}]);
});

test.each([
  [',Won by forfeit', { result: 'W', isForfeit: true }],
  ['W,Our default formation', { isForfeit: false }],
  ['D,Nearly had to forfeit', { isForfeit: false }],
])('the result and notes %j are %j', async (cells, game) => {
  expect(await importIntoSport('soccer', [`${GAME},Notes`, `2027-01-03,A,${cells}`])).toMatchObject(
    [game],
  );
});

test('a forfeit without a winner is a bad row', async () => {
  await expect(importIntoSport('soccer', [GAME, '2027-01-03,A,Forfeit'])).rejects.toThrow(
    'who won the forfeit',
  );
});

test.each(['Otters Runs,Opp Runs', 'Runs For,Runs Against', 'RF,RA'])(
  '%j are our score and theirs',
  async header => {
    const lines = [`Date,Opponent,${header},Player,Runs`, '2027-01-03,A,9,2,Maya,1'];

    expect(await importIntoSport('softball', lines)).toMatchObject([
      { ourScore: 9, theirScore: 2, lines: { Maya: { runs: 1 } } },
    ]);
  },
);

test('a date on a day’s first row is carried down', async () => {
  const games = await importIntoSport('soccer', [GAME, '2027-01-03,A,W', ',B,L']);

  expect(games.map(game => game.date)).toEqual(['2027-01-03', '2027-01-03']);
});

describe('dates without a year', () => {
  const LINES = [GAME, '12-Dec,A,W', '2-Jan,B,L'];

  test('are a question', async () => {
    await expect(importIntoSport('soccer', LINES)).rejects.toThrow('In which year is “12-Dec”');
  });

  test('move to the next year when the months wrap', async () => {
    const games = await importIntoSport('soccer', LINES, { answers: { year: 2025 } });

    expect(games.map(game => game.date)).toEqual(['2025-12-12', '2026-01-02']);
  });
});

describe('home and away teams', () => {
  test.each([
    ['Home Team,Away Team,Result', ['Otters,A,4 - 2', 'A,B,0 - 0', 'B,Otters,3 - 1']],
    ['Home,Home Score,Away Score,Away', ['Otters,4,2,A', 'A,0,0,B', 'B,3,1,otters']],
  ])('under %j give the chosen team’s games, from its side', async (header, rows) => {
    const lines = [`Date,${header}`, ...rows.map((row, index) => `2027-01-0${index + 1},${row}`)];

    expect(await importIntoSport('soccer', lines, { answers: { team: 'otters' } })).toMatchObject([
      { opponent: 'A', ourScore: 4, theirScore: 2 },
      { opponent: 'B', ourScore: 1, theirScore: 3 },
    ]);
  });

  test('are a question', async () => {
    const lines = ['Date,Home Team,Away Team,Score', '2027-01-03,Otters,A,4-2'];

    await expect(importIntoSport('soccer', lines)).rejects.toThrow('Which team is yours?');
  });
});

test.each([
  ['Attendance', 'Maya; Theo', ['Maya', 'Theo']],
  ['Attendance', '"1,250"', []],
  ['Players', '11', []],
  ['Players', '"Maya, Theo and Sam"', ['Maya', 'Sam', 'Theo']],
  ['Players', 'Maya & Theo', ['Maya', 'Theo']],
  ['Maya,Theo,Sam,Home', 'x,,✓,Y', ['Maya', 'Sam']],
  ['Floodlit', 'Y', []],
  ['Red cards,Own goals', '1,0', []],
])('the columns %j with %j give the attendees %j', async (header, cells, names) => {
  const [{ lines }] = await importIntoSport('soccer', [
    `${GAME},${header}`,
    `2027-01-03,A,W,${cells}`,
  ]);

  expect(Object.keys(lines).sort()).toEqual(names);
});
