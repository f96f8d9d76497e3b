import { screen } from '@testing-library/react-native';
import { buildDayOrderCommand } from '../../../src/features/games/gameOrder';
import { buildGames, createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';
import { openAnalysis } from '../../support/openAnalysis';
import { pressControl } from '../../support/renderApp';

async function openSeason(games, viewName) {
  const services = await createTestServices();
  const { league } = await createSeason(services, { games });
  await openAnalysis(services, league, viewName);
}

function listImpactNames() {
  return screen
    .getAllByRole('button', { name: /The team’s win rate/ })
    .map(card => card.props.accessibilityLabel.split('.')[0]);
}

describe('the banner', () => {
  test.each(['Impact', 'Leaderboards', 'Team'])('is shown above %s', async viewName => {
    await openSeason(buildGames('W', { Maya: {} }), viewName);

    expect(screen.getByText(/^Associations, not causes\. Opponents/)).toBeOnTheScreen();
  });

  test('opens the guide', async () => {
    await openSeason([]);

    await pressControl(/Associations, not causes/);

    expect(
      await screen.findByRole('heading', { name: 'How these numbers work' }),
    ).toBeOnTheScreen();
  });
});

describe('impact', () => {
  test('a league with no games offers to record one', async () => {
    await openSeason([]);

    expect(await screen.findByText('Nothing to analyse yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record a game' })).toBeOnTheScreen();
  });

  test('games with nobody ticked ask for attendance', async () => {
    await openSeason(buildGames('WL', {}));

    expect(await screen.findByText('No attendance yet')).toBeOnTheScreen();
  });

  test('differences that are not significant are said to be possibly chance', async () => {
    await openSeason([...buildGames('WWWWW', { Maya: {} }), ...buildGames('LLLLL', { Theo: {} })]);

    expect(await screen.findByText(/these differences could be chance/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Stands out/)).toBeNull();
  });

  test('rows can be sorted by name', async () => {
    await openSeason([...buildGames('WWWWW', { Theo: {} }), ...buildGames('LLLLL', { Maya: {} })]);

    await pressControl('Sort by: Difference');
    await pressControl(/^Name/, 'radio');

    expect(listImpactNames()).toEqual(['Maya', 'Theo']);
  });

  test('a note on missing attendance leads to the game', async () => {
    await openSeason([{ lineup: { Maya: {} } }, { opponent: 'Old Foundry' }]);

    await pressControl(/1 game with no attendance/);
    await pressControl(/^vs Old Foundry/);

    expect(await screen.findByText(/Edit history/)).toBeOnTheScreen();
  });
});

describe('team', () => {
  test('the win rate has its interval and warning', async () => {
    await openSeason(buildGames('WWWWWL', { Maya: {} }), 'Team');

    expect(screen.getByText('44–97%')).toBeOnTheScreen();
    expect(screen.getAllByText('Low confidence: few games')[0]).toBeOnTheScreen();
  });

  test('a win rate that includes draws says how they count', async () => {
    await openSeason(buildGames('WD', { Maya: {} }), 'Team');

    expect(screen.getByText('A draw counts as half a win.')).toBeOnTheScreen();
  });

  test('an opponent met fewer than 5 times has a record and no win rate', async () => {
    await openSeason(buildGames('WWL', { Maya: {} }), 'Team');

    expect(screen.getByRole('button', { name: /Harbour Athletic/ })).toHaveTextContent(
      'Harbour Athletic3 games2–1–0',
    );
  });

  test('further opponents are shown on request', async () => {
    await openSeason(
      [...'ABCDEF'].map(letter => ({ opponent: `Team ${letter}` })),
      'Team',
    );

    await pressControl('By opponent: show more');

    expect(screen.getByText('Team F')).toBeOnTheScreen();
  });
});

test('a record of 11–8–1 is a win rate of 58%', async () => {
  await openSeason(buildGames(`${'W'.repeat(11)}${'L'.repeat(8)}D`, { Maya: {} }), 'Team');

  expect(screen.getByText('58%')).toBeOnTheScreen();
});

test('the streak follows the order of two games on one day', async () => {
  const services = await createTestServices();
  const games = [...'WL'].map(result => ({ result, date: '2026-09-01' }));
  const { league, gameIds } = await createSeason(services, { games });
  await services.database.executeTransaction([buildDayOrderCommand(gameIds.toReversed())]);

  await openAnalysis(services, league, 'Team');

  expect(screen.getByText('Won the last game')).toBeOnTheScreen();
});
