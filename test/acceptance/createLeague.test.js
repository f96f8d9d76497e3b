import { screen } from '@testing-library/react-native';
import { selectGames } from '../../src/features/games/gamesRepository';
import { selectLeague, selectLeagues } from '../../src/features/leagues/leaguesRepository';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp, typeText } from '../support/renderApp';

test('check 1: a league created from a template opens with its recommended stats and no games', async () => {
  const services = await createTestServices();
  await renderApp(services);

  await pressControl('Create your first league');
  await typeText('Name', 'Northside Rovers');
  await pressControl('Sport: Choose a sport');
  await pressControl('Soccer', 'radio');
  await pressControl('Create league');

  expect(await screen.findByRole('tab', { name: 'Games', selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Northside Rovers' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Record a game' })).toBeOnTheScreen();
  const [{ id: leagueId }] = await selectLeagues(services);
  const { enabledStats } = await selectLeague(services, leagueId);
  expect(enabledStats.map(stat => stat.name)).toEqual([
    'Goals',
    'Assists',
    'Shots',
    'Saves',
    'Yellow cards',
  ]);
  expect(await selectGames(services, leagueId)).toEqual([]);
});
