import { screen } from '@testing-library/react-native';
import { formatOutcome } from '../../../src/features/games/gameOutcome';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { restoreRevision } from '../../../src/features/games/revisionsRepository';
import { createLeague } from '../../builders/leagueBuilders';
import { pressControl, renderApp, typeText } from '../../support/renderApp';
import { createSoccerFixture, createStatValue } from './createSoccerFixture';
import { saveEditor, typeScore } from './editorActions';

const SHOOTOUT = { ourScore: 2, theirScore: 2, ourShootoutScore: 4, theirShootoutScore: 3 };
const FORFEIT = { isForfeit: true, attendeeIds: [] };

let services, league, maya, goals, saveLeagueGame;

beforeEach(async () => {
  ({ services, league, maya, goals, saveLeagueGame } = await createSoccerFixture());
});

async function startGame() {
  await renderApp(services, 'GameEditor', { leagueId: league.id });
  await typeText('Opponent', 'Harbour Athletic');
}

test.each([
  [{ ourScore: 3, theirScore: 1 }, '3–1'],
  [{ result: 'D' }, 'Draw'],
  [SHOOTOUT, '2–2, won 4–3 on penalties'],
  [{ result: 'D', ourShootoutScore: 9, theirShootoutScore: 10 }, 'Draw, lost 9–10 on penalties'],
  [{ ...FORFEIT, ourScore: 3, theirScore: 0 }, '3–0, won by forfeit'],
  [{ ...FORFEIT, result: 'L' }, 'Lost by forfeit'],
])('the outcome %j reads %s', async (fields, expectedText) => {
  const game = await selectGame(services, await saveLeagueGame(fields));

  expect(formatOutcome(game)).toBe(expectedText);
});

describe('a shoot-out', () => {
  async function typeShootout(ourScore, theirScore) {
    await startGame();
    await typeScore('2', '2');
    await pressControl('Add a shoot-out');
    await typeText('Our shoot-out score', ourScore);
    await typeText('Their shoot-out score', theirScore);
  }

  test('is saved with a game that stays a draw', async () => {
    await typeShootout('4', '3');

    await saveEditor();

    expect(await selectGame(services, 1)).toMatchObject({ ...SHOOTOUT, result: 'D' });
  });

  test.each([
    ['3', '3', 'A shoot-out can’t end level'],
    ['3', '', 'Enter both scores, or neither'],
  ])('of "%s" to "%s" is an error', async (ourScore, theirScore, expectedError) => {
    await typeShootout(ourScore, theirScore);

    await pressControl('Save game');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('is an error, not dropped, once the game is no draw', async () => {
    await typeShootout('4', '3');
    await typeScore('3', '2');

    await pressControl('Save game');

    expect(await screen.findByText(/^A shoot-out follows a draw/)).toBeOnTheScreen();
  });

  test.each(['LeagueDetail', 'GameDetail'])('shows in %s', async routeName => {
    const gameId = await saveLeagueGame(SHOOTOUT);

    await renderApp(services, routeName, { leagueId: league.id, gameId });

    expect(await screen.findByText('Won 4–3 on penalties')).toBeOnTheScreen();
  });

  test('comes back with its revision', async () => {
    const id = await saveLeagueGame(SHOOTOUT);
    await saveLeagueGame({ id });

    await restoreRevision(services, { gameId: id, revision: 1 });

    expect(await selectGame(services, id)).toMatchObject(SHOOTOUT);
  });
});

describe('a forfeit', () => {
  test('is saved without a score', async () => {
    await startGame();
    await pressControl('Forfeit', 'switch');
    await pressControl('Win', 'radio');

    await saveEditor();

    expect(await selectGame(services, 1)).toMatchObject({
      ...FORFEIT,
      result: 'W',
      ourScore: null,
    });
  });

  test('is not a draw', async () => {
    await startGame();
    await pressControl('Forfeit', 'switch');
    await typeScore('0', '0');

    await pressControl('Save game');

    expect(await screen.findByText('A forfeit is a win or a loss, not a draw')).toBeOnTheScreen();
  });

  describe('of a game that had players', () => {
    beforeEach(async () => {
      const gameId = await saveLeagueGame({ statValues: [createStatValue(maya, goals, 1)] });
      await renderApp(services, 'GameEditor', { leagueId: league.id, gameId });
      await pressControl('Forfeit', 'switch');
      await pressControl('Save game');
    });

    test('names what it leaves out', async () => {
      expect(await screen.findByText(/2 ticked players.*Maya Okafor: Goals 1/s)).toBeOnTheScreen();
    });

    test('has no attendees or values', async () => {
      await pressControl('Save without players');
      await screen.findByText('Game saved');

      expect(await selectGame(services, 1)).toMatchObject({ ...FORFEIT, statValues: [] });
    });
  });

  test('counts in the record but not in the goals for and against', async () => {
    await saveLeagueGame({ ourScore: 2, theirScore: 4 });
    await saveLeagueGame({ ...FORFEIT, ourScore: 3, theirScore: 0 });

    await renderApp(services, 'LeagueDetail', { leagueId: league.id });

    expect(await screen.findByText('50%')).toBeOnTheScreen();
    expect(screen.getByText('2 goals for, 4 against')).toBeOnTheScreen();
  });
});

test('an imported shoot-out can be edited in a sport without a score', async () => {
  const golf = await createLeague(services, { sportKey: 'golf' });
  const gameId = await saveLeagueGame({ ...SHOOTOUT, leagueId: golf.id, result: 'D' });

  await renderApp(services, 'GameEditor', { leagueId: golf.id, gameId });

  expect(await screen.findByLabelText(/^Our .+ score$/)).toHaveDisplayValue('4');
});
