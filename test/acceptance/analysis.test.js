import { screen, within } from '@testing-library/react-native';
import { buildGames, createSeason } from '../builders/analysisBuilders';
import { createTestServices } from '../support/createTestServices';
import { openAnalysis } from '../support/openAnalysis';

async function findImpactRow(games) {
  const services = await createTestServices();
  const { league } = await createSeason(services, { games });
  await openAnalysis(services, league);
  return within(await screen.findByRole('button', { name: /^Player A\./ }));
}

test('check 5: a player who attended all 4 games has the insufficient-data warning and no difference', async () => {
  const row = await findImpactRow(buildGames('WWLW', { 'Player A': {} }));

  expect(row.getByText('Not enough games to say anything meaningful')).toBeOnTheScreen();
  expect(row.queryByText(/points|95% CI/)).toBeNull();
});

test('check 6: 5 wins in 6 games with a player and 2 in 6 without show 83% and 33% with intervals', async () => {
  const row = await findImpactRow([
    ...buildGames('WWWWWL', { 'Player A': {} }),
    ...buildGames('WWLLLL', { 'Player B': {} }),
  ]);

  const percentages = row.getAllByText(/%$/).map(text => text.props.children);
  expect(percentages).toEqual(['83%', '44–97%', '33%', '10–70%']);
  expect(row.getByText('95% CI −4 to +77')).toBeOnTheScreen();
});
