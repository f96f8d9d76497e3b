import { screen } from '@testing-library/react-native';
import { buildGames, buildLineupGames, createSeason } from '../../builders/analysisBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

const SCORING_GAMES = buildLineupGames([
  { Maya: { goals: 2, assists: 1 }, Theo: { goals: 7 } },
  { Maya: {} },
  { Maya: { goals: 4, assists: 3 } },
]);

async function openMaya(games) {
  const services = await createTestServices();
  const { id: playerId } = await createPlayer(services, { name: 'Maya' });
  const { league } = await createSeason(services, { games, playerIdsByName: { Maya: playerId } });
  await renderApp(services, 'LeaguePlayer', { leagueId: league.id, playerId });
  await screen.findByRole('heading', { name: 'Maya' });
}

test('the comparison is explained in plain sentences', async () => {
  await openMaya([...buildGames('WWWWWL', { Maya: {} }), ...buildGames('WWLLLL', {})]);

  expect(
    screen.getByText(
      'The team’s win rate is 83% in 6 games with Maya, and 33% in 6 games without. That gap could be chance.',
    ),
  ).toBeOnTheScreen();
});

test('games before the first appearance are counted', async () => {
  await openMaya([
    ...buildGames('LL', {}),
    ...buildGames('W', { Maya: {} }),
    ...buildGames('L', {}),
  ]);

  expect(await screen.findByText(/^Of the games without, 2 came before/)).toBeOnTheScreen();
});

test('a count with blanks has both averages', async () => {
  await openMaya(SCORING_GAMES);

  expect(screen.getByText('2.00 per game · 3.00 per recorded game')).toBeOnTheScreen();
});

test('a total has its rank', async () => {
  await openMaya(SCORING_GAMES);

  expect(screen.getByText('2nd of 2')).toBeOnTheScreen();
});

test('each recorded stat has a chart', async () => {
  await openMaya(SCORING_GAMES);

  await pressControl('Assists', 'radio');

  expect(screen.getByRole('img', { name: /^Assists by game\. Highest 3/ })).toBeOnTheScreen();
});

test('the chart of a fault count gives its highest game, since blank games had none', async () => {
  await openMaya(buildLineupGames([{ Maya: { yellowCards: 1 } }, { Maya: {} }]));

  expect(screen.getByText('Highest 1 · recorded in 1 of 2 games')).toBeOnTheScreen();
});

test('scoring likelihood is explained as a number of games', async () => {
  await openMaya(SCORING_GAMES);

  expect(screen.getByText('Scored in 2 of 3 games (95% CI 21–94%).')).toBeOnTheScreen();
});

test('the game log opens a game', async () => {
  await openMaya(SCORING_GAMES);

  await pressControl('vs Harbour Athletic, Thu 3 Sep 2026, Win 1–0, Goals 4, Assists 3');

  expect(await screen.findByText(/Edit history/)).toBeOnTheScreen();
});

test('a player with no games has an empty state', async () => {
  await openMaya([]);

  expect(screen.getByText('No games in this league yet')).toBeOnTheScreen();
});
