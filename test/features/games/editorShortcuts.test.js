import { screen } from '@testing-library/react-native';
import { addToRoster, setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { createPlayer } from '../../builders/playerBuilders';
import { pressControl, renderApp, typeText } from '../../support/renderApp';
import { createSoccerFixture } from './createSoccerFixture';
import { listCheckedPlayers } from './editorActions';

let services, league, maya, theo, saveLeagueGame;

beforeEach(async () => {
  ({ services, league, maya, theo, saveLeagueGame } = await createSoccerFixture());
});

function openEditor(params) {
  return renderApp(services, 'GameEditor', { leagueId: league.id, ...params });
}

test('the date defaults to today', async () => {
  await openEditor();

  expect(await screen.findByLabelText('Date: Mon 11 Jan 2027')).toBeOnTheScreen();
});

test.each([
  ['Opponent', 'Old Foundry'],
  ['Venue', 'Mill Lane'],
])('a chip fills in the earlier %s %s', async (label, name) => {
  await saveLeagueGame({ opponent: 'Old Foundry', venue: 'Mill Lane' });
  await openEditor();

  await pressControl(name, 'radio');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(name);
});

test('opponents that differ only by case are offered once', async () => {
  await saveLeagueGame({ opponent: 'old foundry' });
  await saveLeagueGame({ opponent: 'Old Foundry' });
  await openEditor();

  expect(await screen.findAllByRole('radio', { name: /old foundry/i })).toHaveLength(1);
});

test('typing narrows the opponent chips', async () => {
  await saveLeagueGame({ opponent: 'Old Foundry' });
  await saveLeagueGame({ opponent: 'Red Lion' });
  await openEditor();

  await typeText('Opponent', 'fou');

  expect(screen.getByRole('radio', { name: 'Old Foundry' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Red Lion' })).toBeNull();
});

test('players with the same name are told apart by position', async () => {
  const namesake = await createPlayer(services, { name: 'Theo Lind', positions: ['Goalkeeper'] });
  await addToRoster(services, { leagueId: league.id, playerIds: [namesake.id] });

  await openEditor();

  expect(await screen.findByRole('checkbox', { name: 'Theo Lind · Goalkeeper' })).toBeOnTheScreen();
});

test('Everyone ticks the active roster', async () => {
  await openEditor();

  await pressControl('Everyone');

  expect(listCheckedPlayers()).toEqual(['Maya Okafor', 'Theo Lind']);
});

describe('Same as last game', () => {
  test('skips a later game without attendance', async () => {
    await saveLeagueGame({ date: '2027-01-03', attendeeIds: [theo.id] });
    await saveLeagueGame({ date: '2027-01-10', attendeeIds: [] });
    await openEditor();

    await pressControl('Same as last game');

    expect(listCheckedPlayers()).toEqual(['Theo Lind']);
  });

  test('omits a player who is now inactive', async () => {
    await saveLeagueGame();
    await setRosterActive(services, { leagueId: league.id, playerId: theo.id, active: false });
    await openEditor();

    await pressControl('Same as last game');

    expect(listCheckedPlayers()).toEqual(['Maya Okafor']);
  });

  test('uses the game before the one being edited', async () => {
    await saveLeagueGame({ date: '2026-12-20', attendeeIds: [theo.id] });
    const gameId = await saveLeagueGame({ date: '2027-01-03', attendeeIds: [] });
    await saveLeagueGame({ date: '2027-01-10', attendeeIds: [maya.id] });
    await openEditor({ gameId });

    await pressControl('Same as last game');

    expect(listCheckedPlayers()).toEqual(['Theo Lind']);
  });
});

test('a late arrival is added and ticked without leaving the editor', async () => {
  await openEditor();
  await pressControl('Maya Okafor', 'checkbox');

  await pressControl('Add player');
  await typeText('Names', 'Noah Reed');
  await pressControl('Add 1 player');

  await screen.findByRole('checkbox', { name: 'Noah Reed', checked: true });
  expect(listCheckedPlayers()).toEqual(['Maya Okafor', 'Noah Reed']);
});

test('a late arrival who is inactive gets a row in the grid', async () => {
  await setRosterActive(services, { leagueId: league.id, playerId: theo.id, active: false });
  await openEditor();

  await pressControl('Add player');
  await typeText('Names', 'Theo Lind');
  await pressControl('Add 1 player');
  await pressControl('Not now');

  expect(await screen.findByLabelText(/^Theo Lind, Goals/)).toBeOnTheScreen();
});
