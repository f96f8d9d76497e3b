import { screen } from '@testing-library/react-native';
import { selectRoster } from '../../../src/features/leagues/rosterRepository';
import { selectPlayers } from '../../../src/features/players/playersRepository';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

async function selectPlayerNames() {
  return (await selectPlayers(services)).map(player => player.name);
}

async function enterNames(namesText) {
  await renderApp(services, 'NewPlayers');
  await typeText('Names', namesText);
}

beforeEach(async () => {
  services = await createTestServices();
});

test('names pasted from the empty Players tab are listed', async () => {
  await renderApp(services);
  await pressControl('Players', 'tab');
  await pressControl('Add a list of names');
  await typeText('Names', '1. Amir\n2. Chloé\n');
  await pressControl('Add 2 players');
  expect(await screen.findByRole('heading', { name: '2 players' })).toBeOnTheScreen();
});

test('the editor of a new player opens the list form', async () => {
  await renderApp(services, 'PlayerEditor');
  await pressControl('Add a list');
  expect(await screen.findByLabelText('Names')).toBeOnTheScreen();
});

test('the name of a stored player is not added again', async () => {
  await createPlayer(services, { name: 'Amir' });
  await enterNames('amir\nChloé');
  await screen.findByText('Already in Players');
  await pressControl('Add 1 player');
  await screen.findByText('1 player added');
  expect(await selectPlayerNames()).toEqual(['Amir', 'Chloé']);
});

test.each([
  ['a blank list', ' \n', 'Enter at least one name'],
  ['a repeated name', 'Amir\namir', 'Check “amir” in the list'],
])('%s is refused beside the field', async (_description, namesText, expectedMessage) => {
  await enterNames(namesText);
  await pressControl(/^Add (2 )?players/);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shirt numbers are saved on the chosen roster', async () => {
  const league = await createLeague(services);
  await enterNames('7 Amir');
  await pressControl('Add to a roster: No roster');
  await pressControl(/Northside Rovers/, 'radio');
  await pressControl('Add 1 player');
  await screen.findByText('1 player added');
  expect(await selectRoster(services, league.id)).toMatchObject([{ shirtNumber: '7' }]);
});

test('a failed save keeps the names', async () => {
  await enterNames('Amir');
  services.database.failWrites();
  await pressControl('Add 1 player');
  await screen.findByText(/your entry is kept/);
  expect(screen.getByLabelText('Names')).toHaveDisplayValue('Amir');
});
