import { screen } from '@testing-library/react-native';
import { selectPlayer, selectPlayers } from '../../../src/features/players/playersRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openNewPlayer(name) {
  await renderApp(services, 'PlayerEditor');
  await typeText('Name', name);
}

async function saveForm() {
  await pressControl('Save player');
  await screen.findByText(/^Player (added|saved)$/);
}

test('a blank name is refused beside the field', async () => {
  await openNewPlayer('  ');
  await pressControl('Save player');
  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

test("choosing a league offers its sport's positions", async () => {
  const league = await createLeague(services);
  await openNewPlayer('Amir');
  await pressControl('Leagues: None');
  await pressControl(league.name, 'checkbox');
  await pressControl('Done');
  await pressControl('Goalkeeper', 'checkbox');
  await saveForm();
  expect(await selectPlayer(services, 1)).toMatchObject({
    leagueIds: [league.id],
    positions: ['Goalkeeper'],
  });
});

test('typed positions are saved without repeats', async () => {
  await openNewPlayer('Amir');
  await typeText('Positions', ' Libero,  left  back; LIBERO,');
  await saveForm();
  expect((await selectPlayer(services, 1)).positions).toEqual(['Libero', 'left back']);
});

test('unchecking a position removes it', async () => {
  const { id: playerId } = await createPlayer(services, { positions: ['Libero', 'Setter'] });
  await renderApp(services, 'PlayerEditor', { playerId });
  await pressControl('Libero', 'checkbox');
  await saveForm();
  expect((await selectPlayer(services, playerId)).positions).toEqual(['Setter']);
});

test('a duplicate name gets a warning and can be saved', async () => {
  await createPlayer(services, { name: 'Sam Lee' });
  await openNewPlayer('sam  lee');
  await screen.findByText('Another player has this name.');
  await saveForm();
  expect(await selectPlayers(services)).toHaveLength(2);
});

test('a league in which the player has a game cannot be unchecked', async () => {
  const { id: playerId } = await createPlayer(services);
  const league = await createLeague(services, { playerIds: [playerId] });
  await recordGame(services, { leagueId: league.id, attendeeIds: [playerId] });
  await renderApp(services, 'PlayerEditor', { playerId });
  await pressControl(/^Leagues:/);
  expect(await screen.findByRole('checkbox', { name: league.name })).toBeDisabled();
});

test('a failed save keeps the entry', async () => {
  await openNewPlayer('Amir');
  services.database.failWrites();
  await pressControl('Save player');
  await screen.findByText("Couldn't save; your entry is kept");
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amir');
});

test('closing a changed form asks first', async () => {
  await openNewPlayer('Amir');
  await pressControl('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
