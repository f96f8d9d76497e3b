import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

async function openPlayersTab() {
  await renderApp(services);
  await pressControl('Players', 'tab');
}

async function findListedNames() {
  const names = await screen.findAllByText(/^(Amir|Chloé)$/);
  return names.map(name => name.props.children);
}

beforeEach(async () => {
  services = await createTestServices();
});

test('a player added from the empty state is listed', async () => {
  await openPlayersTab();
  await pressControl('Add a player');
  await typeText('Name', 'Amir');
  await pressControl('Save player');
  expect(await findListedNames()).toEqual(['Amir']);
});

test('freshness follows the date when the app returns to the foreground', async () => {
  const { id: playerId } = await createPlayer(services);
  const { id: typeId } = await findAssessmentType(services, 'sprint20m');
  await recordResult(services, { playerId, typeId, value: 3.2 });
  await openPlayersTab();
  await screen.findByText('Fresh');
  const [, notifyAppStateChange] = AppState.addEventListener.mock.lastCall;

  services.clock.setCurrentTime(new Date(2027, 2, 1, 12));
  await act(async () => notifyAppStateChange('active'));

  expect(screen.getByText('Aging')).toBeOnTheScreen();
});

describe('with two players, of whom one has a game', () => {
  beforeEach(async () => {
    const [, { id }] = await createPlayers(services, ['Amir', 'Chloé']);
    const league = await createLeague(services, { playerIds: [id] });
    await recordGame(services, { leagueId: league.id, attendeeIds: [id] });
    await openPlayersTab();
  });

  test('search ignores case and accents', async () => {
    await typeText('Search players', 'CHLOE');
    expect(await findListedNames()).toEqual(['Chloé']);
  });

  test('the league filter keeps its roster', async () => {
    await pressControl('League: Any');
    await pressControl('Northside Rovers', 'radio');
    expect(await findListedNames()).toEqual(['Chloé']);
  });

  test('the no-match state clears the search and the filters', async () => {
    await typeText('Search players', 'Amir');
    await pressControl('Sport: Any');
    await pressControl('Soccer', 'radio');
    await pressControl('Show everyone');
    expect(await findListedNames()).toEqual(['Amir', 'Chloé']);
  });

  test('sorting by games played puts the most games first', async () => {
    await pressControl('Sort by: Name');
    await pressControl('Games played', 'radio');
    await screen.findByRole('button', { name: 'Sort by: Games played' });
    expect(await findListedNames()).toEqual(['Chloé', 'Amir']);
  });

  test('"Groups" opens the groups', async () => {
    await pressControl('Groups');
    expect(await screen.findByRole('button', { name: 'Create a group' })).toBeOnTheScreen();
  });

  test('the card layout is kept after a restart', async () => {
    await pressControl('Show as cards');
    await screen.findByRole('button', { name: 'Show as a list' });
    screen.unmount();
    await openPlayersTab();
    expect(await screen.findAllByText('Results')).toHaveLength(2);
  });
});
