import { importIntoSport, importLines, planLines } from '../../builders/importBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

function buildLines(header, rows) {
  return [`Date,Opponent,Result,Player,${header}`, ...rows.map(row => `2027-01-03,A,W,${row}`)];
}

async function importPlayerLines(sportKey, header, rows, choices) {
  const [game] = await importIntoSport(sportKey, buildLines(header, rows), choices);
  return game.lines;
}

async function planPlayerLines(sportKey, header, rows) {
  const services = await createTestServices();
  const { id: leagueId } = await createLeague(services, { sportKey });
  return planLines(services, buildLines(header, rows), { leagueId });
}

test('lines create the games whose fields are only on their first row', async () => {
  const games = await importIntoSport('soccer', [
    'Date,Opponent,Score,Player,Goals',
    '2027-01-03,A,W 3-1,Maya,2',
    ',,,Theo,1',
    '2027-01-10,B,L 0-2,Theo,0',
  ]);

  expect(games).toMatchObject([
    { ourScore: 3, lines: { Maya: { goals: 2 }, Theo: { goals: 1 } } },
    { ourScore: 0, lines: { Theo: { goals: 0 } } },
  ]);
});

test('a skipped first line leaves its game to the other lines', async () => {
  const lines = ['Date,Opponent,Result,Player,Goals', '2027-01-03,A,W,Maya,two', ',,,Theo,1'];

  const [game] = await importIntoSport('soccer', lines, { skipsBadRows: true });

  expect(game.lines).toEqual({ Theo: { goals: 1 } });
});

test.each([
  [
    'basketball',
    'FG,3PT,FT',
    '5-11,1/4,2-2',
    {
      fieldGoalsMade: 5,
      fieldGoalsAttempted: 11,
      threePointersMade: 1,
      threePointersAttempted: 4,
      freeThrowsMade: 2,
      freeThrowsAttempted: 2,
    },
  ],
  ['basketball', 'FGM-A', '5-11', { fieldGoalsMade: 5, fieldGoalsAttempted: 11 }],
  ['basketball', 'MIN', '24:30', { minutes: 24.5 }],
  ['basketball', 'PTS,FG%,+/-', '13,45.5%,+6', { points: 13 }],
  ['softball', 'AB,H,1B,K,AVG', '4,2,2,1,.500', { atBats: 4, hits: 2, strikeouts: 1 }],
  [
    'softball',
    'IP,H,R,BB,K',
    '5.1,3,2,1,6',
    { outsPitched: 16, hitsAllowed: 3, walksAllowed: 1, battersStruckOut: 6 },
  ],
  [
    'softball',
    'AB,K,IP,K',
    '4,1,2,3',
    { atBats: 4, strikeouts: 1, outsPitched: 6, battersStruckOut: 3 },
  ],
  ['softball', 'Outs pitched', '16', { outsPitched: 16 }],
  [
    'cricket',
    'Runs,Overs,Runs conceded',
    '45,7.3,23',
    { runs: 45, ballsBowled: 45, runsConceded: 23 },
  ],
  [
    'cricket',
    'Runs,Balls,O,M,R,W',
    '12,20,4,1,18,2',
    { runs: 12, ballsBowled: 24, maidens: 1, runsConceded: 18, wickets: 2, ballsFaced: 20 },
  ],
  ['cricket', 'Balls bowled', '45', { ballsBowled: 45 }],
])('in %s, the columns %j with %j are %j', async (sportKey, header, cells, line) => {
  expect(await importPlayerLines(sportKey, header, [`Maya,${cells}`])).toEqual({ Maya: line });
});

test('a starred score is not out, an unstarred one beside it is out, and DNB is blank', async () => {
  expect(await importPlayerLines('cricket', 'Runs', ['Maya,45*', 'Theo,12', 'Sam,DNB'])).toEqual({
    Maya: { runs: 45, timesOut: 0 },
    Theo: { runs: 12, timesOut: 1 },
    Sam: {},
  });
});

test('a rate is listed as worked out by the app', async () => {
  const { columns } = await planPlayerLines('softball', 'AB,H,OBP', ['Maya,4,2,.500']);

  expect(columns.filter(column => column.isComputed)).toMatchObject([{ header: 'OBP' }]);
});

test.each([
  ['Played,Goals', ['Maya,Y,', 'Theo,N,']],
  ['Present,Goals', ['Maya,x,0', 'Theo,,']],
  ['Goals,Assists', ['Maya,0,0', 'Theo,-,-']],
  ['Goals,Assists', ['Maya,0,0', 'Theo,DNP,']],
  ['Goals,Status', ['Maya,0,', 'Theo,0,Did not play']],
])('under %j, the second of %j is absent', async (header, rows) => {
  expect(Object.keys(await importPlayerLines('soccer', header, rows))).toEqual(['Maya']);
});

test('a row without any stat raises the question', async () => {
  await expect(importPlayerLines('soccer', 'Goals', ['Maya,1', 'Theo,'])).rejects.toThrow(
    'Did those players play?',
  );
});

test.each([
  ['played', ['Maya', 'Theo']],
  ['absent', ['Maya']],
])('rows without any stat that are answered with %j leave %j', async (blankLines, names) => {
  const lines = await importPlayerLines('soccer', 'Goals', ['Maya,1', 'Theo,'], {
    answers: { blankLines },
  });

  expect(Object.keys(lines)).toEqual(names);
});

test.each([
  ['basketball', 'FGM,FGA', 'Maya,11,5', /Row 2, FGM.*more than field goals attempted/],
  ['basketball', 'FG', 'Maya,11-5', /Row 2, FG.*more than field goals attempted/],
  ['cricket', 'Overs', 'Maya,7.6', 'An over has 6 balls'],
  ['soccer', 'Played,Goals', 'Maya,N,2', 'This player has stats in this game'],
  ['soccer', 'Us,Them,Goals', 'Maya,2,1,3', 'more than our score of 2'],
])('in %s, %j with %j is a bad row', async (sportKey, header, row, message) => {
  await expect(importPlayerLines(sportKey, header, [row])).rejects.toThrow(message);
});

test('an implausible value gets a second look', async () => {
  const { secondLooks } = await planPlayerLines('cricket', 'Runs', ['Maya,450']);

  expect(secondLooks).toMatchObject([{ name: 'Maya, Runs', value: 450, suggestedValue: 45 }]);
});

test.each([
  [
    'cricket',
    'Overs,Runs,Wickets,4s,6s',
    '4,20,1,2,1',
    { ballsBowled: 24, runsConceded: 20, wickets: 1 },
  ],
  ['cricket', 'Wickets,Runs,Overs', '1,20,4', { ballsBowled: 24, runsConceded: 20, wickets: 1 }],
  ['cricket', 'Runs,Wickets,4s', '20,1,2', { runs: 20, wickets: 1, fours: 2 }],
  [
    'cricket',
    'O,R,W,R,B,4s',
    '4,20,1,9,7,2',
    { ballsBowled: 24, runsConceded: 20, wickets: 1, runs: 9, ballsFaced: 7, fours: 2 },
  ],
  [
    'softball',
    'IP,Hits,Runs,Strikeouts',
    '3,4,2,5',
    { outsPitched: 9, hitsAllowed: 4, battersStruckOut: 5 },
  ],
  ['softball', 'H,K,HR', '2,1,1', { hits: 2, strikeouts: 1, homeRuns: 1 }],
])('the %s columns %s take the role of their neighbours', async (sportKey, header, cells, line) => {
  expect(await importPlayerLines(sportKey, header, [`Maya,${cells}`])).toEqual({ Maya: line });
});

test.each([
  ['How out', 'c Lee b Roy', 1],
  ['How out', 'not out', 0],
  ['How out', 'not\u00a0out', 0],
  ['Dismissal', 'Run Out', 1],
  ['Dismissal', 'Retired', 0],
  ['Dismissal', 'Retired out', 1],
  ['Out', 'Y', 1],
  ['Not out', 'Y', 0],
  ['NO', '0', 1],
])('under %s, %j is %i times out', async (header, text, timesOut) => {
  const lines = await importPlayerLines('cricket', `Runs,${header}`, [`Maya,12,${text}`]);

  expect(lines.Maya).toEqual({ runs: 12, timesOut });
});

test('an unknown dismissal is a bad row', async () => {
  await expect(importPlayerLines('cricket', 'Runs,How out', ['Maya,12,unlucky'])).rejects.toThrow(
    'Enter how the batter was out',
  );
});

test('a scorecard’s extras are not a player', async () => {
  const lines = await importPlayerLines('cricket', 'Runs', ['Maya,12', 'Extras,5']);

  expect(Object.keys(lines)).toEqual(['Maya']);
});

test('a box score of both teams gives only the user’s players', async () => {
  const lines = [
    'Date,Home Team,Away Team,Score,Team,Player,Kills',
    '2027-01-03,Oakfield,Otters,1-3,Oakfield,Zed,7',
    ',,,,Otters,Maya,5',
    ',,,,,Theo,2',
  ];

  const [game] = await importIntoSport('volleyball', lines, { answers: { team: 'otters' } });

  expect(game.lines).toEqual({ Maya: { kills: 5 }, Theo: { kills: 2 } });
});

test('a mistyped score on one line is a bad row, not another game', async () => {
  const lines = [
    'Date,Opponent,Us,Them,Player',
    ...['3,1,Maya', '3,1,Theo', '3,2,Sam'].map(cells => `2027-01-03,A,${cells}`),
  ];

  await expect(importIntoSport('soccer', lines)).rejects.toThrow('Row 2 has this game as 3–1');
});

test('PF and PA before the Player column are the score', async () => {
  const lines = ['Date,Opponent,PF,PA,Player,PTS', '2027-01-03,A,40,32,Maya,12'];

  const [game] = await importIntoSport('basketball', lines);

  expect([game.ourScore, game.theirScore, game.lines]).toEqual([40, 32, { Maya: { points: 12 } }]);
});

test('the time beside the date is not a race time', async () => {
  const lines = ['Date,Time,Opponent,Result,Player', '2027-01-03,14:30,A,W,Maya'];

  const [game] = await importIntoSport('rowing', lines);

  expect(game.lines).toEqual({ Maya: {} });
});

test('a column of words is no stat because one of them starts with a digit', async () => {
  const stages = ['Heat', 'Pool', 'Repechage', 'Final', '2nd final'];
  const rows = stages.map((stage, index) => `Player ${index},1,${stage}`);

  expect((await planPlayerLines('soccer', 'Goals,Stage', rows)).newStats).toEqual([]);
});

test('the review says that a player marked absent stays in a stored game', async () => {
  const services = await createTestServices();
  const { id: leagueId } = await createLeague(services, { sportKey: 'soccer' });
  await importLines(services, buildLines('Played', ['Maya,Y']), { leagueId });

  const plan = await planLines(services, buildLines('Played', ['Maya,N']), { leagueId });

  expect(plan.skippedRows[0].reason).toMatch('stays in the saved game');
});

test('Points for and Points against after the Player column are the player’s', async () => {
  const [game] = await importIntoSport(
    'pickleball',
    buildLines('Points for,Points against', ['Maya,21,15']),
  );

  expect([game.ourScore, game.lines]).toEqual([
    null,
    { Maya: { pointsFor: 21, pointsAgainst: 15 } },
  ]);
});

test.each(['Played', 'Last', 'Against'])('numbers under %s are a new stat', async header => {
  expect(await importPlayerLines('soccer', header, ['Maya,45'])).toEqual({
    Maya: { [header]: 45 },
  });
});

test('a Name column beside lists of attendees is not a player', async () => {
  const lines = ['Name,Date,Opponent,Result,Lineup', 'Cup tie,2027-01-03,A,W,Maya; Theo'];

  const [game] = await importIntoSport('soccer', lines);

  expect(Object.keys(game.lines)).toEqual(['Maya', 'Theo']);
});

test('a game whose result contradicts its score is not listed as new', async () => {
  const plan = await planPlayerLines('soccer', 'Us,Them', ['Maya,0,2']);

  expect([plan.problems.length, plan.newGames]).toEqual([1, []]);
});
