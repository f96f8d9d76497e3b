import { selectLeaderboards } from '../../../src/features/analysis/leaderboards/leaderboardsRepository';
import { computeTableLayout } from '../../../src/features/analysis/leaderboards/tableLayout';
import { buildGames, createSeason } from '../../builders/analysisBuilders';
import { createTestServices } from '../../support/createTestServices';

async function computeGoalsLayout(windowDimensions) {
  const services = await createTestServices();
  const { league } = await createSeason(services, {
    games: buildGames('W', { Maya: { goals: 1 } }),
  });
  const { boards } = await selectLeaderboards(services, { leagueId: league.id });
  return computeTableLayout(boards[0], 'total', windowDimensions);
}

test('the value columns take at most 180 of 360 points', async () => {
  const { columns } = await computeGoalsLayout({ width: 360, fontScale: 1 });

  expect(columns.reduce((sum, column) => sum + column.width, 0)).toBeLessThanOrEqual(180);
});

test.each([
  [1, false],
  [1.3, true],
])('at 320 points and a font scale of %p, isStacked is %p', async (fontScale, expectedValue) => {
  expect((await computeGoalsLayout({ width: 320, fontScale })).isStacked).toBe(expectedValue);
});
