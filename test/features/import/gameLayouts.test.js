import { BY_RESULT } from '../../../src/features/import/reading/scoreCells';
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

test.each([
  ['OTL 2-3', { result: 'L', ourScore: 2 }],
  ['W 4-3 (SO)', { result: 'W', ourScore: 4 }],
  ['"W 2-1 (25-20, 18-25, 15-9)"', { result: 'W', ourScore: 2, theirScore: 1 }],
  ['Match drawn', { result: 'D', ourScore: null }],
  ['W ３－１', { ourScore: 3, theirScore: 1 }],
])('the result %s gives %j', async (text, game) => {
  expect(await importIntoSport('iceHockey', [GAME, `2027-01-03,A,${text}`])).toMatchObject([game]);
});

test.each([
  ['cricket', '145/6,144 all out', 145, 144],
  ['cricket', '8-120,121 for 3 dec', 120, 121],
  ['gaelicFootball', '2-10,1-12', 16, 15],
])('the %s scores %s are %i and %i', async (sportKey, cells, ourScore, theirScore) => {
  const lines = ['Date,Opponent,Us,Them', `2027-01-03,A,${cells}`];

  expect(await importIntoSport(sportKey, lines)).toMatchObject([{ ourScore, theirScore }]);
});

test('half points are refused with that cause', async () => {
  await expect(importIntoSport('tennis', [GAME, '2027-01-03,A,W 2.5 - 1.5'])).rejects.toThrow(
    'Use whole numbers only',
  );
});

test('a cricket score whose runs could be its wickets is a bad row', async () => {
  await expect(
    importIntoSport('cricket', ['Date,Opponent,Us,Them', '2027-01-03,A,9/2,8']),
  ).rejects.toThrow('Row 2, Us');
});

test('a column of Home and Away says whose score is first', async () => {
  const lines = ['Date,H/A,Opponent,Score', '2027-01-03,H,A,3-1', '2027-01-10,A,B,0-2'];

  const games = await importIntoSport('soccer', lines, { answers: { scoreOrder: BY_RESULT } });

  expect(games.map(game => game.ourScore)).toEqual([3, 2]);
});

test('"vs" and "@" are no part of an opponent’s name', async () => {
  const lines = [GAME, '2027-01-03,vs Oakfield,W', '2027-01-10,@ Oakfield,L'];

  const games = await importIntoSport('soccer', lines);

  expect(games.map(game => game.opponent)).toEqual(['Oakfield', 'Oakfield']);
});

test.each(['Notes', 'Status'])('zeros beside Postponed under %s are no draw', async header => {
  const lines = [
    `Date,Opponent,Us,Them,${header}`,
    '2027-01-03,A,0,0,Postponed',
    '2027-01-10,B,0,0,',
  ];

  expect(await importIntoSport('soccer', lines)).toMatchObject([{ opponent: 'B' }]);
});

test.each([
  ['Status', '3,0,Forfeit', true],
  ['Notes', '2,1,We nearly had to forfeit', false],
])('with %s, the cells %s have isForfeit %s', async (header, cells, isForfeit) => {
  const lines = [`Date,Opponent,Us,Them,${header}`, `2027-01-03,A,${cells}`];

  expect(await importIntoSport('soccer', lines)).toMatchObject([{ isForfeit }]);
});

test('numbered player columns are a line-up', async () => {
  const lines = [`${GAME},Player 1,Player 2,Player 3`, '2027-01-03,A,W,Maya,Theo,-'];

  const [game] = await importIntoSport('tennis', lines);

  expect(Object.keys(game.lines)).toEqual(['Maya', 'Theo']);
});

test('columns of true and false about the game are not players', async () => {
  const lines = [`${GAME},isHome,Cup game,Paid up?`, '2027-01-03,A,W,true,true,true'];

  const [game] = await importIntoSport('soccer', lines);

  expect(game.lines).toEqual({});
});

test('Team A and Team B are read as home and away teams', async () => {
  const lines = ['date,team_a,a_score,b_score,team_b', '2027-01-03,Oakfield,40,52,Otters'];

  const games = await importIntoSport('netball', lines, { answers: { team: 'otters' } });

  expect(games).toMatchObject([{ opponent: 'Oakfield', ourScore: 52, theirScore: 40 }]);
});

describe('a Team column with several teams', () => {
  const lines = [`Team,${GAME}`, 'Firsts,2027-01-03,A,W', 'Seconds,2027-01-03,B,L'];

  test('asks which is the user’s', async () => {
    await expect(importIntoSport('soccer', lines)).rejects.toThrow('Which team is yours?');
  });

  test('leaves the other teams’ games out', async () => {
    const games = await importIntoSport('soccer', lines, { answers: { team: 'seconds' } });

    expect(games).toMatchObject([{ opponent: 'B' }]);
  });
});
