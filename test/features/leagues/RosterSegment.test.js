import { screen } from '@testing-library/react-native';
import {
  addToRoster,
  selectRoster,
  setRosterActive,
} from '../../../src/features/leagues/rosterRepository';
import { selectPlayers, setPlayerActive } from '../../../src/features/players/playersRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;
let leagueId;
let maya;

beforeEach(async () => {
  services = await createTestServices();
  maya = await createPlayer(services, { name: 'Maya Okafor' });
  leagueId = (await createLeague(services, { playerIds: [maya.id] })).id;
});

function openRoster() {
  return renderApp(services, 'LeagueDetail', { leagueId, segment: 'roster' });
}

function findActiveToggle(name, options) {
  return screen.findByRole('switch', { name: `${name} is active`, ...options });
}

async function typeNames(text) {
  await openRoster();
  await pressControl('Add player');
  await typeText('Names', text);
}

test('a pasted list adds every name', async () => {
  await typeNames('1. Theo Lind\n2. Priya Shah');

  await pressControl('Add 2 players');

  expect(await screen.findByText('3 of 3 active')).toBeOnTheScreen();
});

test('a team sheet is saved with its numbers and positions, and without its heading', async () => {
  await typeNames('1\tMaya Okafor\tGK\nSubs:\n12 Eve Dunn');

  await pressControl('Add 1 player');

  await screen.findByText('2 of 2 active');
  expect(await selectRoster(services, leagueId)).toMatchObject([
    { name: 'Eve Dunn', shirtNumber: '12' },
    { id: maya.id, shirtNumber: '1', positions: ['GK'] },
  ]);
});

test('a corrected line is saved as corrected', async () => {
  await typeNames('Teo');
  await pressControl('Edit Teo');
  await typeText('Name', 'Theo Lind');

  await pressControl('Add 1 player');

  expect(await findActiveToggle('Theo Lind')).toBeChecked();
});

test('a dropped line is not saved', async () => {
  await typeNames('Theo Lind\nKick-off at ten');
  await pressControl('Drop Kick-off at ten');

  await pressControl('Add 1 player');

  expect(await screen.findByText('2 of 2 active')).toBeOnTheScreen();
});

test('a likely duplicate can be the stored player', async () => {
  await createPlayer(services, { name: 'John Price' });
  await typeNames('Jon Price');
  await pressControl('Jon Price is John Price', 'radio');

  await pressControl('Add 1 player');

  expect(await findActiveToggle('John Price')).toBeChecked();
});

test('a number that two lines have gets a warning', async () => {
  await typeNames('7 Theo Lind\n7 Li Wei');

  expect(await screen.findByText('Theo Lind also has #7')).toBeOnTheScreen();
});

test('adding an inactive member offers to reactivate them', async () => {
  await setRosterActive(services, { leagueId, playerId: maya.id, active: false });
  await typeNames('Maya Okafor');

  await pressControl('Add 1 player');
  await pressControl('Make active');

  expect(await screen.findByText('1 of 1 active')).toBeOnTheScreen();
});

test('an existing player can be picked', async () => {
  await createPlayer(services, { name: 'Theo Lind' });
  await openRoster();
  await pressControl('Add player');
  await pressControl('Existing', 'tab');
  await pressControl(/Theo Lind/, 'checkbox');

  await pressControl('Add 1 player');

  expect(await findActiveToggle('Theo Lind')).toBeChecked();
});

test('a typed name reuses the player who has it', async () => {
  await createPlayer(services, { name: 'Theo Lind' });
  await typeNames('theo lind');

  await pressControl('Add 1 player');

  await findActiveToggle('Theo Lind');
  expect(await selectPlayers(services)).toHaveLength(2);
});

test('a typed name can be a different person', async () => {
  await typeNames('Maya Okafor');
  await pressControl('Edit Maya Okafor');
  await pressControl('Maya Okafor is Someone new', 'radio');

  await pressControl('Add 1 player');

  expect(await screen.findByText('2 of 2 active')).toBeOnTheScreen();
});

test('a typed name that several players have is not guessed', async () => {
  await createPlayers(services, ['Sam Lee', 'Sam Lee']);
  await typeNames('Sam Lee');

  await pressControl('Add 1 player');

  expect(await screen.findByText('Check “Sam Lee” in the list')).toBeOnTheScreen();
});

test('adding nobody asks for a name', async () => {
  await typeNames(' ');

  await pressControl('Add to roster');

  expect(await screen.findByText('Enter at least one name')).toBeOnTheScreen();
});

test('a failed write keeps the typed names', async () => {
  await typeNames('Theo Lind');
  services.database.failWrites();

  await pressControl('Add 1 player');

  expect(await screen.findByText("Couldn't save; your entry is kept")).toBeOnTheScreen();
  expect(screen.getByLabelText('Names')).toHaveDisplayValue('Theo Lind');
});

test('closing the sheet asks before discarding typed names', async () => {
  await typeNames('Theo Lind');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the toggle makes a player inactive', async () => {
  await openRoster();

  await pressControl('Maya Okafor is active', 'switch');

  expect(await screen.findByText('Inactive · No games yet')).toBeOnTheScreen();
});

test('a player who is inactive in all leagues is reactivated after a question', async () => {
  await setPlayerActive(services, { playerId: maya.id, active: false });
  await openRoster();

  await pressControl('Maya Okafor is active', 'switch');
  await pressControl('Make active');

  expect(await findActiveToggle('Maya Okafor', { checked: true })).toBeOnTheScreen();
});

test('a player without games can be removed', async () => {
  await openRoster();

  await pressControl(/^Maya Okafor,/);
  await pressControl('Remove from roster');

  expect(await screen.findByText('Who’s on the team?')).toBeOnTheScreen();
});

test('a player with a game is not offered for removal', async () => {
  await recordGame(services, { leagueId, attendeeIds: [maya.id] });
  await openRoster();

  await pressControl(/^Maya Okafor,/);

  expect(await screen.findByText('Stays on this roster')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove from roster' })).toBeNull();
});

test('a shirt number is edited from the player’s disc', async () => {
  await openRoster();
  await pressControl('Shirt number of Maya Okafor: none');
  await typeText('Shirt number', '00');

  await pressControl('Save number');

  expect(await screen.findByLabelText('Shirt number of Maya Okafor: 00')).toBeOnTheScreen();
});

test.each(['1234', '7a', '-1'])('the shirt number %p is refused', async text => {
  await openRoster();
  await pressControl('Shirt number of Maya Okafor: none');
  await typeText('Shirt number', text);

  await pressControl('Save number');

  expect(await screen.findByText('A shirt number has up to 3 digits')).toBeOnTheScreen();
});

test('a guest is not counted as a member', async () => {
  await addToRoster(services, { leagueId, lines: [{ name: 'Ada' }], isGuest: true });

  await openRoster();

  expect(await screen.findByText('1 of 1 active')).toBeOnTheScreen();
  expect(screen.getByText('1 guest')).toBeOnTheScreen();
});
