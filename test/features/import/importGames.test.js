import { selectGame, selectGames } from '../../../src/features/games/gamesRepository';
import { listBlockers } from '../../../src/features/import/planning/planSummary';
import { MONTH_FIRST } from '../../../src/features/import/reading/dateCells';
import { selectRoster } from '../../../src/features/leagues/rosterRepository';
import { recordGame } from '../../builders/gameBuilders';
import { importLines, planLines } from '../../builders/importBuilders';
import { createLeague, findStat } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

const HEADER = 'Date,Opponent,Our Score,Their Score,Result';
const ID_HEADER = `Game ID,${HEADER}`;

let services;
let league;
let leagueId;

beforeEach(async () => {
  services = await createTestServices();
  league = await createLeague(services);
  leagueId = league.id;
});

const importGames = (lines, choices) => importLines(services, lines, { leagueId, ...choices });
const listGames = () => selectGames(services, leagueId);

test('a game is stored with the result of its score', async () => {
  await importGames([HEADER, '10 Jan 2027,Red Lion,28.0,1,']);

  expect(await listGames()).toMatchObject([
    { date: '2027-01-10', opponent: 'Red Lion', ourScore: 28, theirScore: 1, result: 'W' },
  ]);
});

test.each([
  ['w', 'W'],
  ['Win', 'W'],
  ['LOST', 'L'],
  ['T', 'D'],
  [' Tie ', 'D'],
])('the result %j without a score is %s', async (text, result) => {
  await importGames([HEADER, `2027-01-10,Red Lion,,,${text}`]);

  expect(await listGames()).toMatchObject([{ ourScore: null, result }]);
});

test('attendees join the roster', async () => {
  await importGames(['Date,Opponent,Result,Attendees', '2027-01-10,Red Lion,W,Maya; Theo']);

  expect(await selectRoster(services, leagueId)).toMatchObject([
    { name: 'Maya', gameCount: 1 },
    { name: 'Theo', gameCount: 1 },
  ]);
});

test('a cell with three names shows that commas separate the attendees', async () => {
  await importGames([
    'Date,Opponent,Result,Attendees',
    '2027-01-03,Ajax,W,"Dev, Maya, Theo"',
    '2027-01-10,Red Lion,W,"Maya, Theo"',
  ]);

  expect((await selectRoster(services, leagueId)).map(player => player.gameCount)).toEqual([
    1, 2, 2,
  ]);
});

test('attendees with a single comma, which may be one name, are reported', async () => {
  await expect(
    importGames(['Date,Opponent,Result,Attendees', '2027-01-10,Red Lion,W,"Maya, Theo"']),
  ).rejects.toThrow('Put a semicolon after each name');
});

test('a sport without a score takes the stated result and no score', async () => {
  leagueId = (await createLeague(services, { sportKey: 'golf' })).id;

  await importGames([HEADER, '2027-01-10,Red Lion,24,31,W']);

  expect(await listGames()).toMatchObject([{ ourScore: null, result: 'W' }]);
});

test.each([
  ['2027-01-10,B,1,3,W', 'Row 3, Result: “W”: The score 1–3 is a loss.'],
  ['2027-01-10,B,#DIV/0!,3,', 'Row 3, Our Score: “#DIV/0!”: Enter a number'],
  ['2027-01-10,B,1,,', 'Row 3, Their Score: Enter both scores, or neither.'],
  ['2027-01-10,B,,,Close', 'Row 3, Result: “Close”: Enter W, L or D.'],
  ['2027-01-10,,1,0,', 'Row 3, Opponent: Enter the opponent.'],
  ['2027-01-13,B,1,0,', 'Row 3, Date: “2027-01-13”: Choose a date no later than tomorrow.'],
  ['2027-01-10,B, FC,1,0,W', 'Row 3: “W”: This is beyond the last column.'],
  ['2027-01-03,a,1,0,', 'Row 3, Opponent: “a”: Row 2 has the same date, opponent and result.'],
])('the row %j is reported with its number, column and cause', async (line, message) => {
  await expect(importGames([HEADER, '2027-01-03,A,1,0,W', line])).rejects.toThrow(message);
});

test('one bad row keeps every row from being written', async () => {
  const tablesBefore = await dumpTables(services);

  await expect(importGames([HEADER, '2027-01-03,A,1,0,W', 'soon,B,1,0,W'])).rejects.toThrow(
    'Row 3',
  );

  expect(await dumpTables(services)).toEqual(tablesBefore);
});

test('a missing required column is named', async () => {
  const plan = await planLines(services, ['Date,Result', '2027-01-10,W'], { leagueId });

  expect(listBlockers(plan)).toEqual([expect.stringContaining('matched with Opponent')]);
});

test('a file without a result or both scores lacks a column', async () => {
  await expect(importGames(['Date,Opponent,Our Score', '2027-01-10,A,3'])).rejects.toThrow(
    'No column is matched with Result, or with both scores',
  );
});

test('a column with an unknown header is imported once the user matches it', async () => {
  await importGames(['Date,Gegner,Result', '2027-01-10,Ajax,W'], { columns: { 1: 'opponent' } });

  expect(await listGames()).toMatchObject([{ opponent: 'Ajax' }]);
});

test('ambiguous dates are not imported without an answer', async () => {
  await expect(importGames([HEADER, '03/04/2026,A,1,0,'])).rejects.toThrow(
    'Does the day or the month come first in “03/04/2026”?',
  );
});

test('ambiguous dates follow the chosen order', async () => {
  await importGames([HEADER, '03/04/2026,A,1,0,'], { answers: { dateOrder: MONTH_FIRST } });

  expect(await listGames()).toMatchObject([{ date: '2026-03-04' }]);
});

test('a totals row is not a game', async () => {
  await importGames([HEADER, '2027-01-10,A,1,0,', 'Totals,,1,0,']);

  expect(await listGames()).toHaveLength(1);
});

test.each([
  '2027-01-03,B,,,Postponed',
  '2027-01-03,B,P,P,',
  '2027-01-03,BYE,,,',
  '2027-02-07,B,,,',
  '2027-01-03,B,,,',
  '2027-01-03,B,,,rain 4/28',
])('the unplayed game %j is skipped', async line => {
  const plan = await planLines(services, [HEADER, '2027-01-10,A,1,0,', line], { leagueId });

  expect(plan).toMatchObject({ problems: [], skippedRows: [{ row: { number: 3 } }] });
});

test.each(['Date,Opponent,For,Against', 'Date,Against,GF,GA'])(
  'the header %j names the opponent and both scores',
  async header => {
    await importGames([header, '2027-01-10,Ajax,3,1']);

    expect(await listGames()).toMatchObject([{ opponent: 'Ajax', ourScore: 3, theirScore: 1 }]);
  },
);

describe('Game IDs', () => {
  test("a file's Game ID never matches a game by its row id", async () => {
    const gameId = await recordGame(services, { leagueId, opponent: 'Old Foundry' });

    await importGames([ID_HEADER, `${gameId},2027-01-03,Old Foundry,0,5,`]);

    expect(await selectGame(services, gameId)).toMatchObject({ result: 'W', revision: 1 });
  });

  test('a Game ID is matched only within the target league', async () => {
    const otherLeague = await createLeague(services, { name: 'Other' });
    await importLines(services, [ID_HEADER, '1,2027-01-03,A,1,0,'], { leagueId: otherLeague.id });

    await importGames([ID_HEADER, '1,2027-01-03,A,0,1,']);

    expect(await selectGames(services, otherLeague.id)).toMatchObject([{ result: 'W' }]);
  });

  test('numbers that restart with the return fixtures are more games', async () => {
    await importGames([ID_HEADER, '1,2026-09-06,A,3,1,', '2,2026-09-13,B,2,2,']);

    await importGames([ID_HEADER, '1,2026-11-08,A,0,4,', '2,2026-11-15,B,1,0,']);

    expect((await listGames()).map(game => game.ourScore)).toEqual([1, 0, 2, 3]);
  });

  test('a Game ID matches after a spreadsheet has removed its leading zeros', async () => {
    await importGames([ID_HEADER, '007,2027-01-03,A,1,0,']);

    await importGames([ID_HEADER, '7,2027-01-03,Ajax,1,0,']);

    expect(await listGames()).toMatchObject([{ opponent: 'Ajax' }]);
  });

  test('Game IDs keep the games of a doubleheader apart', async () => {
    await importGames([ID_HEADER, '1,2027-01-03,A,1,0,']);

    await importGames([ID_HEADER, '2,2027-01-03,A,0,1,']);

    expect(await listGames()).toHaveLength(2);
  });

  test('a recorded game is paired with the doubleheader row that has its score', async () => {
    const gameId = await recordGame(services, { leagueId, opponent: 'A', date: '2027-01-03' });

    await importGames([ID_HEADER, '1,2027-01-03,A,0,4,', '2,2027-01-03,A,1,0,']);

    expect(await selectGame(services, gameId)).toMatchObject({ sourceId: '2', revision: 1 });
  });
});

describe('a game that is already stored', () => {
  let gameId;
  let playerId;
  let statValues;

  beforeEach(async () => {
    playerId = (await createPlayer(services)).id;
    statValues = [{ playerId, statId: findStat(league, 'soccer.goals').id, value: 1 }];
    const fields = { opponent: 'A', date: '2027-01-03', venue: 'Mill Lane', notes: 'Windy' };
    gameId = await recordGame(services, {
      leagueId,
      ...fields,
      attendeeIds: [playerId],
      statValues,
    });
  });

  test('gets a new revision when the file changes it', async () => {
    await importGames([HEADER, '2027-01-03,A,1,3,']);

    const { GameRevision } = await dumpTables(services);
    expect(GameRevision.map(({ snapshot }) => JSON.parse(snapshot).result)).toEqual(['W', 'L']);
  });

  test('keeps everything that the file does not state', async () => {
    await importGames([`${HEADER},Venue,Attendees`, '2027-01-03,A,1,3,,,Theo']);

    expect(await selectGame(services, gameId)).toMatchObject({
      venue: 'Mill Lane',
      notes: 'Windy',
      attendeeIds: expect.arrayContaining([playerId]),
      statValues,
    });
  });

  test('keeps its score when the file states only the same result', async () => {
    await importGames([HEADER, '2027-01-03,a,,,W']);

    expect(await selectGame(services, gameId)).toMatchObject({ ourScore: 1, revision: 1 });
  });
});

describe('a game with the same opponent and score a day apart', () => {
  const LINES = [HEADER, '2027-01-04,A,1,0,'];

  beforeEach(() => importGames([HEADER, '2027-01-03,A,1,0,']));

  test('is a question', async () => {
    await expect(importGames(LINES)).rejects.toThrow('your game vs A on 3 Jan 2027');
  });

  test.each([
    ['same', ['2027-01-04']],
    ['different', ['2027-01-04', '2027-01-03']],
  ])('answered with %j leaves the dates %j', async (answer, dates) => {
    await importGames(LINES, { answers: { 'nearMatch 2': answer } });

    expect((await listGames()).map(game => game.date)).toEqual(dates);
  });
});

describe('a doubleheader without IDs', () => {
  const LINES = [HEADER, '2027-01-03,A,7,3,', '2027-01-03,A,2,9,'];

  test('is two games in the order of the file', async () => {
    await importGames(LINES);

    expect(await listGames()).toMatchObject([{ ourScore: 2 }, { ourScore: 7 }]);
  });

  test('adds nothing when it is imported again', async () => {
    await importGames(LINES);

    expect(await importGames(LINES)).toEqual([]);
  });

  test('takes a correction of one score', async () => {
    await importGames(LINES);

    await importGames(LINES.with(2, '2027-01-03,A,2,8,'));

    expect(await listGames()).toMatchObject([{ theirScore: 8 }, { theirScore: 3 }]);
  });
});

describe('skipping bad rows', () => {
  const LINES = ['Date,Opponent,Result,Attendees', '2027-01-03,A,W,Maya', 'soon,B,W,Theo'];

  test('imports the good rows, and only their players', async () => {
    await importGames(LINES, { skipsBadRows: true });

    expect(await selectRoster(services, leagueId)).toMatchObject([{ name: 'Maya', gameCount: 1 }]);
  });

  test('lists each skipped row with its cause', async () => {
    const { skippedRows } = await planLines(services, LINES, { leagueId, skipsBadRows: true });

    expect(skippedRows).toMatchObject([
      { row: { number: 3 }, reason: expect.stringContaining('Enter a date') },
    ]);
  });
});

test('a column that the user matched is remembered', async () => {
  await importGames(['Date,Gegner,Result', '2027-01-03,Ajax,W'], { columns: { 1: 'opponent' } });

  await importGames(['Result,Date,Gegner', 'L,2027-01-10,PSV']);

  expect(await listGames()).toMatchObject([{ opponent: 'PSV' }, { opponent: 'Ajax' }]);
});

test.each([
  [
    'an ID of 101 characters',
    [ID_HEADER, `${'x'.repeat(101)},2027-01-03,A,1,0,`],
    'over 100 characters in an ID',
  ],
  [
    '1,001 attendees',
    ['Date,Opponent,Result,Attendees', `2027-01-03,A,W,${'Al;'.repeat(1001)}`],
    'over 1,000 players in one game',
  ],
  [
    '201 new stats',
    [
      `Date,Opponent,Result,Player,${Array.from({ length: 201 }, (_, index) => `Drill ${index}`)}`,
      `2027-01-03,A,W,Maya${',1'.repeat(201)}`,
    ],
    'over 200 new stats',
  ],
])('a file with %s is refused', async (_description, lines, message) => {
  await expect(importGames(lines)).rejects.toThrow(message);
});

test('a misspelled opponent of a stored game is a question', async () => {
  await importGames([HEADER, '2027-01-03,Atlético,1,0,']);

  await expect(importGames([HEADER, '2027-01-03,Atletico,2,0,'])).rejects.toThrow(
    'your game vs Atlético',
  );
});

test('a misspelled opponent on one line does not split its game', async () => {
  const lines = ['Ajax,W,Maya', 'Ajax,W,Theo', 'Ajax.,W,Sam'].map(cells => `2027-01-03,${cells}`);

  await expect(importGames(['Date,Opponent,Result,Player', ...lines])).rejects.toThrow(
    /Row 4, Opponent.*Use one spelling/,
  );
});
