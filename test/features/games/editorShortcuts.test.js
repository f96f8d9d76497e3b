import { screen } from '@testing-library/react-native';
import {
  addToRoster,
  selectRoster,
  setRosterActive,
  setShirtNumber,
} from '../../../src/features/leagues/rosterRepository';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { pressControl, renderApp, typeText } from '../../support/renderApp';
import { createSoccerFixture } from './createSoccerFixture';
import { listCheckedPlayers, saveEditor, typeRequiredFields } from './editorActions';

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
  const sameNamePlayer = await createPlayer(services, {
    name: 'Theo Lind',
    positions: ['Goalkeeper'],
  });
  await addToRoster(services, { leagueId: league.id, playerIds: [sameNamePlayer.id] });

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

test.each([
  ['Make active', true],
  ['Not now', false],
])('answering %p for an inactive late arrival leaves them active: %p', async (answer, active) => {
  await setRosterActive(services, { leagueId: league.id, playerId: theo.id, active: false });
  await openEditor();
  await pressControl('Add player');
  await typeText('Names', 'Theo Lind');
  await pressControl('Add 1 player');

  await pressControl(answer);

  await screen.findByRole('checkbox', { name: /^Theo Lind/, checked: true });
  expect(await selectRoster(services, league.id)).toMatchObject([{}, { id: theo.id, active }]);
});

describe('a guest', () => {
  beforeEach(async () => {
    await openEditor();
    await pressControl('Add player');
    await typeText('Names', 'Noah Reed');
    await pressControl(/^Guest for this game only/, 'switch');
    await pressControl('Add 1 guest');
    await screen.findByRole('checkbox', { name: 'Noah Reed (guest)', checked: true });
  });

  test('stays on offer in this game after being unticked', async () => {
    await pressControl('Noah Reed (guest)', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Noah Reed (guest)' })).not.toBeChecked();
  });

  test('is not offered for the next game', async () => {
    await typeRequiredFields();
    await saveEditor();
    screen.unmount();

    await openEditor();

    await screen.findByRole('checkbox', { name: 'Maya Okafor' });
    expect(screen.queryByRole('checkbox', { name: /Noah/ })).toBeNull();
  });
});

test('attendance shows a shirt number before the short name', async () => {
  await setShirtNumber(services, { leagueId: league.id, playerId: maya.id, shirtNumber: '7' });

  await openEditor();

  expect(await screen.findByText('#7 Maya')).toBeOnTheScreen();
});

test('attendance keeps Van Dijk whole', async () => {
  await addToRoster(services, { leagueId: league.id, lines: [{ name: 'Van Dijk' }] });

  await openEditor();

  expect(await screen.findByText('Van Dijk')).toBeOnTheScreen();
});

test.each(['Old Foundry', 'Mill Lane'])('the next season offers %s from the last', async name => {
  await saveLeagueGame({ opponent: 'Old Foundry', venue: 'Mill Lane' });
  const nextSeason = await createLeague(services, { name: league.name, season: '2027/28' });

  await openEditor({ leagueId: nextSeason.id });

  expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
});
