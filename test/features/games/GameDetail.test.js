import { screen } from '@testing-library/react-native';
import { selectGame } from '../../../src/features/games/gamesRepository';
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
      /Maya Okafor: Goals 2 → 1/,
    );
  });

  test('does not offer to restore the current revision', async () => {
    await pressControl(/^Revision 2/);

    await screen.findByText('Changed from revision 1');
    expect(screen.queryByRole('button', { name: 'Restore this revision' })).toBeNull();
  });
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

  test('shows an error when the write fails', async () => {
    await pressControl('Delete game');
    services.database.failWrites();

    await pressControl('Delete');

    expect(await screen.findByText('Couldn’t save; nothing was changed')).toBeOnTheScreen();
  });
});
