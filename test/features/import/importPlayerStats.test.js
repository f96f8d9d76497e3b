import { selectGame, selectGames } from '../../../src/features/games/gamesRepository';
import { IGNORE } from '../../../src/features/import/planning/choices';
import { selectLeague } from '../../../src/features/leagues/leaguesRepository';
import { selectPlayers } from '../../../src/features/players/playersRepository';
import { importLines, planLines } from '../../builders/importBuilders';
import { createLeague, findStat } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let leagueId;

const importStats = (lines, choices) =>
  importLines(services, lines, { leagueId, answers: { blankLines: 'played' }, ...choices });

beforeEach(async () => {
  services = await createTestServices();
  leagueId = (await createLeague(services, { enabledStatKeys: ['soccer.goals'] })).id;
  await importStats(['Game ID,Date,Opponent,Result', 'R1,2027-01-03,Red Lion,W']);
});

async function selectOnlyGame() {
  const [{ id }] = await selectGames(services, leagueId);
  return selectGame(services, id);
}

async function listValues() {
  const { statValues } = await selectOnlyGame();
  return statValues.map(({ value }) => value).sort((left, right) => left - right);
}

async function listEnabledStats() {
  return (await selectLeague(services, leagueId)).enabledStats;
}

test('a row finds its game by Game ID', async () => {
  await importStats(['Game ID,Player,Goals', 'r1,Maya,2']);

  expect(await listValues()).toEqual([2]);
});

test('a row without a Game ID finds its game by date and opponent', async () => {
  await importStats(['Player,Goals,Opponent,Date', 'Maya,2,RED LION,3 Jan 2027']);

  expect(await listValues()).toEqual([2]);
});

test('a row without values makes its player an attendee', async () => {
  await importStats(['Game ID,Player,Goals', 'R1,Maya,']);

  expect(await selectOnlyGame()).toMatchObject({ attendees: [{ name: 'Maya' }], statValues: [] });
});

test('zero is stored as a value', async () => {
  await importStats(['Game ID,Player,Goals', 'R1,Maya,0']);

  expect(await listValues()).toEqual([0]);
});

test('a blank cell keeps the stored value', async () => {
  await importStats(['Game ID,Player,Goals', 'R1,Maya,2']);

  await importStats(['Game ID,Player,Goals', 'R1,Maya,', 'R1,Theo,1']);

  expect(await listValues()).toEqual([1, 2]);
});

test('a different value replaces the stored one in a new revision', async () => {
  await importStats(['Game ID,Player,Goals', 'R1,Maya,2']);

  await importStats(['Game ID,Player,Goals', 'R1,Maya,3']);

  expect(await selectOnlyGame()).toMatchObject({ revision: 3, statValues: [{ value: 3 }] });
});

test("a column headed by a stat's code is that stat", async () => {
  const goals = findStat(await selectLeague(services, leagueId), 'soccer.goals');

  await importStats([`Game ID,Player,${goals.code}`, 'R1,Maya,2']);

  expect((await selectOnlyGame()).statValues).toMatchObject([{ statId: goals.id }]);
});

test('a hidden stat that receives a value is enabled', async () => {
  await importStats(['Game ID,Player,Assists,Saves', 'R1,Maya,1,']);

  expect(await listEnabledStats()).toMatchObject([{ name: 'Goals' }, { name: 'Assists' }]);
});

test('an unknown column becomes a stat of this league with the confirmed definition', async () => {
  const definition = { valueType: 'measurement', direction: 'lower', isScoring: true };

  await importStats(['Game ID,Player,Nutmegs', 'R1,Maya,2'], {
    definitions: { 'stat 2': definition },
  });

  expect((await listEnabledStats()).at(-1)).toMatchObject({
    name: 'Nutmegs',
    leagueId,
    valueType: 'measurement',
    higherIsBetter: false,
    isScoring: true,
  });
});

test('minutes and seconds in a new column are stored as seconds', async () => {
  await importStats(['Game ID,Player,Mile', 'R1,Maya,6:30']);

  expect(await listValues()).toEqual([390]);
});

test('columns of text and shirt numbers are not proposed as stats', async () => {
  const lines = ['Game ID,#,Player,Mood,Our Score', 'R1,9,Maya,happy,3'];

  expect((await planLines(services, lines, { leagueId })).newStats).toEqual([]);
});

test('a column that the user ignores is not read', async () => {
  await importStats(['Game ID,Player,Goals,Rate', 'R1,Maya,2,#DIV/0!'], { columns: { 3: IGNORE } });

  expect(await listValues()).toEqual([2]);
});

test('decimal commas give the same values as decimal points', async () => {
  await importStats(['Game ID;Player;Km', 'R1;Maya;4,52', 'R1;Theo;1,500']);

  expect(await listValues()).toEqual([1.5, 4.52]);
});

test.each(['R1,Totals,2', 'R1,TEAM TOTAL:,2', 'Total,,2', ',Average,2'])(
  'the row %j never becomes a player',
  async line => {
    await importStats(['Game ID,Player,Goals', 'R1,Maya,2', line]);

    expect(await selectPlayers(services)).toMatchObject([{ name: 'Maya' }]);
  },
);

test.each([
  ['R1,Theo,#DIV/0!', 'Row 3, Goals: “#DIV/0!”: Enter a number'],
  ['R1,Theo,-1', 'Row 3, Goals: “-1”: Use zero or more.'],
  ['R9,Theo,1', 'Row 3, Game ID: “R9”: This league has no such game.'],
  ['R1,,1', 'Row 3, Player: Enter a name.'],
  ['R1,maya,1', 'Row 3, Player: “maya”: Row 2 has this player in the same game.'],
])('the row %j is reported with its number, column and cause', async (line, message) => {
  await expect(importStats(['Game ID,Player,Goals', 'R1,Maya,2', line])).rejects.toThrow(message);
});

test('a second column with the name of a stat is refused', async () => {
  await expect(importStats(['Game ID,Player,Goals,Goals', 'R1,Maya,2,1'])).rejects.toThrow(
    'Column Goals: There is already a stat with this name',
  );
});

test('two games that share a date and opponent need Game IDs', async () => {
  await importStats(['Game ID,Date,Opponent,Result', 'R2,2027-01-03,Red Lion,L']);

  await expect(
    importStats(['Date,Opponent,Player,Goals', '2027-01-03,Red Lion,Maya,1']),
  ).rejects.toThrow('More than one game fits');
});

test('another spelling of the opponent is reported with the stored one', async () => {
  await expect(
    importStats(['Date,Opponent,Player', '2027-01-03,Red Lion FC,Maya']),
  ).rejects.toThrow('Row 2, Opponent: “Red Lion FC”: That day’s game is against Red Lion.');
});

test.each([
  'Date,Player,Goals,Result\n2027-01-03,Maya,2,W',
  'Date,Opponent,Player,Goals,Us\n2027-01-03,Red Lion,Maya,2,3',
])('the incomplete outcome in %j is left out', async text => {
  await importStats(text);

  expect(await listValues()).toEqual([2]);
});
