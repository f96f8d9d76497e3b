import { screen } from '@testing-library/react-native';
import { orderGames, selectGames } from '../../../src/features/games/gamesRepository';
import { selectLeagueSummaries } from '../../../src/features/leagueList/leagueListRepository';
import { pressControl, renderApp, typeText } from '../../support/renderApp';
import { createSoccerFixture } from './createSoccerFixture';

let services, league, saveLeagueGame;

beforeEach(async () => {
  ({ services, league, saveLeagueGame } = await createSoccerFixture());
});

async function listResults() {
  const games = await selectGames(services, league.id);
  return games.map(game => game.result).reverse();
}

describe('two games on one day', () => {
  let winId, lossId;

  beforeEach(async () => {
    winId = await saveLeagueGame({ result: 'W' });
    lossId = await saveLeagueGame({ result: 'L', opponent: 'Red Lion' });
  });

  test('are put in order from the detail of either', async () => {
    await renderApp(services, 'GameDetail', { gameId: winId });

    await pressControl('Move game 2, vs Red Lion, earlier');
    await screen.findByRole('button', { name: 'Move game 2, vs Harbour Athletic, earlier' });

    expect(await listResults()).toEqual(['L', 'W']);
  });

  describe('once reversed', () => {
    beforeEach(() => orderGames(services, [lossId, winId]));

    test('give the form in that order', async () => {
      expect(await selectLeagueSummaries(services)).toMatchObject([{ recentResults: ['L', 'W'] }]);
    });

    test('keep their order through an edit', async () => {
      await saveLeagueGame({ id: lossId, result: 'L', notes: 'Wet' });

      expect(await listResults()).toEqual(['L', 'W']);
    });

    test('are followed by a third', async () => {
      await saveLeagueGame({ result: 'D' });

      expect(await listResults()).toEqual(['L', 'W', 'D']);
    });
  });
});

describe('a long list', () => {
  beforeEach(async () => {
    await saveLeagueGame({ opponent: 'Málaga Vets', date: '2026-09-01', result: 'L' });
    for (let day = 10; day < 19; day += 1) {
      await saveLeagueGame({ date: `2026-10-${day}` });
    }
    await renderApp(services, 'LeagueDetail', { leagueId: league.id });
  });

  test('is searched by opponent', async () => {
    await typeText('Search by opponent', 'mala');

    expect(screen.getByRole('button', { name: /^vs / })).toHaveTextContent(/Málaga Vets/);
  });

  test('gives the record against the opponent found', async () => {
    await typeText('Search by opponent', 'harbour');

    expect(screen.getByText('9 games: 9 won, 0 lost, 0 drawn')).toBeOnTheScreen();
  });

  test('says when no opponent matches', async () => {
    await typeText('Search by opponent', 'zz');

    expect(screen.getByText('No opponent matches')).toBeOnTheScreen();
  });
});
