import { screen, waitFor } from '@testing-library/react-native';
import { selectPersonalBests } from '../../../src/features/assessments/resultsRepository';
import { buildLeagueCsvFiles } from '../../../src/features/export/exportRepository';
import { selectGames } from '../../../src/features/games/gamesRepository';
import { selectLeague } from '../../../src/features/leagues/leaguesRepository';
import { selectRoster } from '../../../src/features/leagues/rosterRepository';
import { selectPlayers } from '../../../src/features/players/playersRepository';
import { recordGame } from '../../builders/gameBuilders';
import { importLines } from '../../builders/importBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

const GAMES_TEXT = 'Date\tOpponent\tResult\n2027-01-03\tRed Lion\tW';

let services;
let leagueId;

beforeEach(async () => {
  services = await createTestServices();
  leagueId = (await createLeague(services)).id;
});

function openImport(text) {
  return renderApp(services, 'Import', { leagueId, text });
}

async function finishImport() {
  await pressControl('Import');
  await screen.findByRole('heading', { name: /imported$/ });
}

test('pasted rows are imported', async () => {
  await openImport();

  await pressControl('Paste rows');
  await typeText('Spreadsheet rows', GAMES_TEXT);
  await pressControl('Check rows');
  await finishImport();

  expect(await selectGames(services, leagueId)).toMatchObject([{ opponent: 'Red Lion' }]);
});

test('pasted text without a table shows an inline error', async () => {
  await openImport();

  await pressControl('Paste rows');
  await typeText('Spreadsheet rows', 'hello');
  await pressControl('Check rows');

  expect(await screen.findByText(/No table was found/)).toBeOnTheScreen();
});

test('pasted rows with a problem are kept for correction', async () => {
  const text = 'Date,Opponent,Result\nsoon,Red Lion,W';
  await openImport();
  await pressControl('Paste rows');
  await typeText('Spreadsheet rows', text);
  await pressControl('Check rows');

  await pressControl('Start over');
  await pressControl('Paste rows');

  expect(await screen.findByLabelText('Spreadsheet rows')).toHaveDisplayValue(text);
});

test("the player stats template is shared with the league's stats as columns", async () => {
  await openImport();

  await pressControl('Share the Player stats template');

  await waitFor(() => expect(services.share.requests).toHaveLength(1));
  const [{ uris }] = services.share.requests;
  expect(services.fileSystem.files.get(uris[0]).content).toContain('Result,Player,Goals,');
});

test('with several leagues, the user chooses the target', async () => {
  const cup = await createLeague(services, { name: 'Cup run' });
  await renderApp(services, 'Import', { text: GAMES_TEXT });

  await pressControl(/Cup run/);
  await finishImport();

  expect(await selectGames(services, cup.id)).toHaveLength(1);
});

test('a league that is created for the rows becomes the target', async () => {
  await createLeague(services, { name: 'Cup run' });
  await renderApp(services, 'Import', { text: GAMES_TEXT });

  await pressControl('New league');
  await typeText('Name', 'Summer sevens');
  await pressControl('Sport: Choose a sport');
  await pressControl('Basketball', 'radio');
  await pressControl('Create league');

  expect(await screen.findByRole('button', { name: /into: Summer sevens/ })).toBeOnTheScreen();
});

test('a bad row is listed with its number, column and cause, and is not imported unasked', async () => {
  await openImport('Date,Opponent,Our Score,Their Score\n2027-01-03,Red Lion,#DIV/0!,1');

  expect(await screen.findByText('Row 2, Our Score')).toBeOnTheScreen();
  expect(screen.getByText(/“#DIV\/0!”: Enter a number/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('ambiguous dates are imported in the order that the user chooses', async () => {
  await openImport('Date,Opponent,Result\n03/04/2026,Red Lion,W');

  await pressControl(/4 Mar 2026/, 'radio');
  await finishImport();

  expect(await selectGames(services, leagueId)).toMatchObject([{ date: '2026-03-04' }]);
});

test('a combined score is imported in the order that the user chooses', async () => {
  await openImport('Date,Opponent,Score\n2027-01-03,Red Lion,3-1');

  await pressControl(/^Theirs, in every row/, 'radio');
  await finishImport();

  expect(await selectGames(services, leagueId)).toMatchObject([{ ourScore: 1, theirScore: 3 }]);
});

test('an unknown column can be matched with a required field', async () => {
  await openImport('Date,Gegner,Result\n2027-01-03,Ajax,W');

  await pressControl('Match the columns');
  await pressControl('Gegner: Not imported');
  await pressControl(/^Opponent/, 'radio');
  await pressControl('Done');
  await finishImport();

  expect(await selectGames(services, leagueId)).toMatchObject([{ opponent: 'Ajax' }]);
});

test('a proposed new player can be matched with a stored one', async () => {
  const player = await createPlayer(services);
  await openImport('Date,Opponent,Result,Attendees\n2027-01-03,Ajax,W,M. Okafor');

  await pressControl('Players: 1 new');
  await pressControl('M. Okafor: New player');
  await pressControl(/^Maya Okafor/, 'radio');
  await pressControl('Done');
  await finishImport();

  expect(await selectRoster(services, leagueId)).toMatchObject([{ id: player.id, gameCount: 1 }]);
});

test('a name that two players share must be matched before the import', async () => {
  await createPlayers(services, ['Sam Lee', 'Sam Lee']);

  await openImport('Date,Opponent,Result,Attendees\n2027-01-03,Ajax,W,Sam Lee');

  expect(await screen.findByRole('button', { name: 'Match 1 player' })).toBeOnTheScreen();
});

test('a new stat is stored as the user confirms it', async () => {
  await importLines(services, GAMES_TEXT, { leagueId });
  await openImport('Date,Player,Nutmegs\n2027-01-03,Maya,2');

  await pressControl('Confirm 1 new stat');
  await pressControl('Lower is better', 'radio');
  await pressControl('Counts as scoring', 'switch');
  await pressControl('Confirm');
  await finishImport();

  const { enabledStats } = await selectLeague(services, leagueId);
  expect(enabledStats.at(-1)).toMatchObject({ higherIsBetter: false, isScoring: true });
});

test('a result without a unit is stored in the unit that the user chooses', async () => {
  await openImport('Player,Date,Assessment,Value\nMaya,2027-01-03,Vertical jump,36');

  await pressControl('Match 1 assessment');
  await pressControl('Vertical jump: Choose');
  await pressControl(/^Vertical jump \(in\)/, 'radio');
  await pressControl('Done');
  await finishImport();

  const [player] = await selectPlayers(services);
  expect(await selectPersonalBests(services, player.id)).toMatchObject([{ type: { unit: 'in' } }]);
});

test('a new game is shown as it was read before it is saved', async () => {
  await openImport('Date,Opponent,Result\n2027-01-03,Red Lion,L 3-1');

  await pressControl(/^New games/);

  expect(await screen.findByText('Loss · 1–3 · 0 players')).toBeOnTheScreen();
});

test('leaving the review asks before it discards an answer', async () => {
  await openImport('Date,Opponent,Result\n03/04/2026,Red Lion,W');
  await pressControl(/4 Mar 2026/, 'radio');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a change to a stored game is shown before it is saved', async () => {
  await importLines(services, GAMES_TEXT, { leagueId });
  await openImport('Date,Opponent,Our Score,Their Score\n2027-01-03,Red Lion,1,3');

  await pressControl(/^Replaced values/);

  expect(await screen.findByText(/^Win becomes 1–3/)).toBeOnTheScreen();
});

test('a file that was imported before has nothing new', async () => {
  await importLines(services, GAMES_TEXT, { leagueId });

  await openImport(GAMES_TEXT);

  expect(await screen.findByText(/1 game is already up to date/)).toBeOnTheScreen();
});

test('the saving stage is shown while the transaction runs', async () => {
  await openImport(GAMES_TEXT);
  services.database.executeTransaction = () => new Promise(() => {});

  await pressControl('Import');

  expect(await screen.findByRole('progressbar', { name: 'Saving' })).toBeOnTheScreen();
});

test("a failed write keeps the user's answers for another attempt", async () => {
  await openImport('Date,Opponent,Result\n03/04/2026,Red Lion,W');
  await pressControl(/4 Mar 2026/, 'radio');
  services.database.failWrites();
  await pressControl('Import');
  await screen.findByText(/Couldn’t save; nothing was imported/);

  services.database.clearFailures();
  await finishImport();

  expect(await selectGames(services, leagueId)).toMatchObject([{ date: '2026-03-04' }]);
});

test('"Import more" returns to the start', async () => {
  await openImport(GAMES_TEXT);
  await finishImport();

  await pressControl('Import more');

  expect(await screen.findByRole('button', { name: 'Paste rows' })).toBeOnTheScreen();
});

test('the good rows are imported once the user skips the bad ones', async () => {
  await openImport(`${GAMES_TEXT}\nsoon\tAjax\tW`);

  await pressControl('Skip 1 bad row');
  await screen.findByRole('button', { name: 'Skipped rows: 1 row' });
  await finishImport();

  expect(await selectGames(services, leagueId)).toMatchObject([{ opponent: 'Red Lion' }]);
});

test('an import can be undone from its result', async () => {
  await openImport(GAMES_TEXT);
  await finishImport();

  await pressControl('Undo import');
  await pressControl('Undo');

  await screen.findByText('Import undone');
  expect(await selectGames(services, leagueId)).toEqual([]);
});

test('the last import can be undone after a restart', async () => {
  await importLines(services, GAMES_TEXT, { leagueId });

  await openImport();

  expect(await screen.findByRole('button', { name: 'Undo import' })).toBeOnTheScreen();
});

test.each([0, 1])('file %i of an export goes to its own league, not the last one', async index => {
  const { id: playerId } = await createPlayer(services);
  const hoops = await createLeague(services, {
    name: 'Hoops',
    sportKey: 'basketball',
    playerIds: [playerId],
  });
  await recordGame(services, { leagueId: hoops.id, attendeeIds: [playerId] });

  await openImport((await buildLeagueCsvFiles(services, hoops.id))[index].content);

  expect(await screen.findByRole('button', { name: /into: Hoops/ })).toBeOnTheScreen();
});

test('rows that name an unknown league ask for one', async () => {
  await openImport('League,Date,Opponent,Result\nHoops,2027-01-03,Ajax,W');

  expect(await screen.findByText('Which league are they for?')).toBeOnTheScreen();
});

test('season totals offer the roster instead', async () => {
  await openImport('Number,Name,GP,Goals\n7,Maya Okafor,12,9');

  await pressControl('Import only the roster');
  await finishImport();

  expect(await selectRoster(services, leagueId)).toMatchObject([{ shirtNumber: '7' }]);
});

test('an unusual value is stored as the user fixes it', async () => {
  await openImport('Name,Date,Squat (kg)\nMaya,2027-01-03,950');

  await pressControl('Check 1 unusual value');
  await pressControl('Maya, Squat: Keep 950 kg');
  await pressControl('Use 95 kg', 'radio');
  await screen.findByRole('button', { name: 'Maya, Squat: Use 95 kg' });
  await pressControl('Done');
  await finishImport();

  const [player] = await selectPlayers(services);
  expect(await selectPersonalBests(services, player.id)).toMatchObject([{ value: 95 }]);
});

test('dates without a year are imported in the year that the user chooses', async () => {
  await openImport('Date,Opponent,Result\n14 Nov,Ajax,W');

  await pressControl(/^In which year/);
  await pressControl('2025', 'radio');
  await finishImport();

  expect(await selectGames(services, leagueId)).toMatchObject([{ date: '2025-11-14' }]);
});

test('a file beyond a limit says so', async () => {
  await openImport(`Game ID,Date,Opponent,Result\n${'x'.repeat(101)},2027-01-03,Ajax,W`);

  expect(await screen.findByText(/over 100 characters in an ID/)).toBeOnTheScreen();
});
