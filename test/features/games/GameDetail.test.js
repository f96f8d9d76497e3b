import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { saveLeague } from '../../../src/features/leagues/leaguesRepository';
import { removeFromRoster, setShirtNumber } from '../../../src/features/leagues/rosterRepository';
import { openFixture } from '../../support/openFixture';
import { pressControl, renderApp, typeText } from '../../support/renderApp';
import { createSoccerFixture, createStatValue } from './createSoccerFixture';

let services, league, maya, theo, goals, assists, saveLeagueGame, enableStats, gameId;

beforeEach(async () => {
  ({ services, league, maya, theo, goals, assists, saveLeagueGame, enableStats } =
    await createSoccerFixture());
  gameId = await saveLeagueGame({
    statValues: [createStatValue(maya, goals, 1), createStatValue(theo, assists, 0)],
  });
});

async function openGame() {
  await renderApp(services, 'LeagueDetail', { leagueId: league.id });
  await pressControl(/^vs Harbour Athletic/);
}

describe('stat table', () => {
  test('tells a zero from a blank', async () => {
    await openGame();

    expect(await screen.findByLabelText('Theo Lind, Assists: 0')).toHaveTextContent('0');
    expect(screen.getByLabelText('Theo Lind, Goals: not recorded')).toHaveTextContent('–');
  });

  test('shows shirt numbers', async () => {
    await setShirtNumber(services, { leagueId: league.id, playerId: maya.id, shirtNumber: '00' });

    await openGame();

    expect(await screen.findByText('00')).toBeOnTheScreen();
  });

  test('hides a disabled stat', async () => {
    await enableStats([goals]);

    await openGame();

    await screen.findByLabelText('Team, Goals: 1');
    expect(screen.queryByLabelText(/Assists/)).toBeNull();
  });
});

describe('edit history', () => {
  beforeEach(async () => {
    const statValues = [createStatValue(maya, goals, 2), createStatValue(theo, assists, 0)];
    await saveLeagueGame({ id: gameId, statValues });
    await openGame();
  });

  test('says what a revision changed', async () => {
    expect(await screen.findByText('Maya Okafor: Goals 1 → 2')).toBeOnTheScreen();
  });

  test('shows an earlier revision as it was saved', async () => {
    await pressControl(/^Revision 1/);

    expect(await screen.findByLabelText('Maya Okafor, Goals: 1')).toBeOnTheScreen();
  });

  test('restores an earlier revision as a new one', async () => {
    await pressControl(/^Revision 1/);

    await pressControl('Restore this revision');
    await pressControl('Restore');

    expect(await screen.findByRole('button', { name: /^Revision 3/ })).toHaveTextContent(
      /Restored revision 1.*Maya Okafor: Goals 2 → 1/,
    );
  });

  test('does not offer to restore the current revision', async () => {
    await pressControl(/^Revision 2/);

    await screen.findByText('Changed from revision 1');
    expect(screen.queryByRole('button', { name: 'Restore this revision' })).toBeNull();
  });
});

test('a restore says when it puts a player back on the roster', async () => {
  await saveLeagueGame({ id: gameId, attendeeIds: [theo.id] });
  await removeFromRoster(services, { leagueId: league.id, playerId: maya.id });
  await renderApp(services, 'GameRevision', { gameId, revision: 1 });

  await pressControl('Restore this revision');

  expect(await screen.findByText(/puts Maya Okafor back on the roster/)).toBeOnTheScreen();
});

test('a restore names the values of a stat that has been deleted', async () => {
  await renderApp(await openFixture('version1-full.sqlite'), 'GameRevision', {
    gameId: 1,
    revision: 1,
  });

  await pressControl('Restore this revision');

  expect(
    await screen.findByText(/has been deleted, so it can’t be restored \(.+ \d+\)/),
  ).toBeOnTheScreen();
});

test('the scoreboard has the team’s name', async () => {
  const { id, name, season, sport } = league;
  await saveLeague(services, {
    id,
    name,
    season,
    sportId: sport.id,
    enabledStatIds: [],
    teamName: 'The Owls',
  });

  await renderApp(services, 'GameDetail', { gameId });

  expect(await screen.findByText('The Owls')).toBeOnTheScreen();
});

describe('deletion', () => {
  beforeEach(openGame);

  test('keeps the game when it is cancelled', async () => {
    await pressControl('Delete game');
    await pressControl('Cancel');

    expect(await selectGame(services, gameId)).not.toBeNull();
  });

  test('returns to the league without the game', async () => {
    await pressControl('Delete game');
    await pressControl('Delete');

    expect(await screen.findByText('No games yet')).toBeOnTheScreen();
  });

  test('from a changed editor returns to the league without a draft', async () => {
    await pressControl('Edit game');
    await typeText('Venue', 'Mill Lane');

    await pressControl('Delete game');
    await pressControl('Delete');

    expect(await screen.findByText('No games yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('is undone from the toast', async () => {
    await pressControl('Delete game');
    await pressControl('Delete');
    await screen.findByText('No games yet');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /^vs Harbour Athletic/ })).toBeOnTheScreen();
  });

  test('can still be undone after Undo fails', async () => {
    await pressControl('Delete game');
    await pressControl('Delete');
    await screen.findByText('No games yet');
    services.database.failWrites();
    await pressControl('Undo');
    await screen.findByText('Couldn’t bring back the game vs Harbour Athletic');
    services.database.clearFailures();
    await act(() => jest.advanceTimersByTimeAsync(60000));

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /^vs Harbour Athletic/ })).toBeOnTheScreen();
  });

  test('is undone from another screen', async () => {
    await pressControl('Delete game');
    await pressControl('Delete');
    await pressControl('Record a game');
    await screen.findByLabelText('Opponent');

    await pressControl('Undo');

    await screen.findByText('Game restored');
    expect(await selectGame(services, gameId)).not.toBeNull();
  });

  test('is undone once by a double tap', async () => {
    await pressControl('Delete game');
    await pressControl('Delete');
    const undoButton = await screen.findByRole('button', { name: 'Undo' });

    await act(async () => {
      fireEvent.press(undoButton);
      fireEvent.press(undoButton);
    });

    expect(await screen.findByText('Game restored')).toBeOnTheScreen();
    expect(screen.queryByText(/^Couldn’t/)).toBeNull();
  });

  test('shows an error when the write fails', async () => {
    await pressControl('Delete game');
    services.database.failWrites();

    await pressControl('Delete');

    expect(await screen.findByText('Couldn’t save; nothing was changed')).toBeOnTheScreen();
  });
});

test('a deletion can still be undone after a second one', async () => {
  await saveLeagueGame({ opponent: 'Red Lion' });
  await renderApp(services, 'LeagueDetail', { leagueId: league.id });
  for (const name of [/^vs Harbour Athletic/, /^vs Red Lion/]) {
    await pressControl(name);
    await pressControl('Delete game');
    await pressControl('Delete');
  }
  await screen.findByText('Game vs Red Lion deleted');

  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]));

  expect(await screen.findByRole('button', { name: /^vs Harbour Athletic/ })).toBeOnTheScreen();
});
