import { DEFAULT_FILTERS } from '../../../src/features/analysis/leaderboards/filters';
import { buildBoardSummary } from '../../../src/features/share/buildBoardSummary';
import { buildGames } from '../../builders/analysisBuilders';
import { loadSeason } from './loadSeason';

const GOALS = { boardKey: 'soccer.goals', filters: DEFAULT_FILTERS };

// Maya scores 3 in 3 games, and Theo 2 in his only one.
const GAMES = [
  ...buildGames('WW', { Maya: { goals: 1 } }),
  ...buildGames('W', { Maya: { goals: 1 }, Theo: { goals: 2 } }),
];

async function summarizeGames(games, selection) {
  return buildBoardSummary(await loadSeason({ games }), { ...GOALS, ...selection });
}

/** One game in which each of `goalCounts` belongs to another player. */
function buildScorersGames(goalCounts) {
  return buildGames(
    'W',
    Object.fromEntries(goalCounts.map((goals, index) => [`P${index}`, { goals }])),
  );
}

test('a line has the rank, the ranked value and the other column', async () => {
  expect((await summarizeGames(GAMES)).lines[0]).toMatchObject({
    rank: 1,
    title: 'Maya',
    detail: '3 games',
    valueText: '3',
    valueDetail: '1.00 per game',
  });
});

test('the chosen column ranks the lines, with a small sample marked and last', async () => {
  const { lines } = await summarizeGames(GAMES, { columnKey: 'average' });
  expect(lines.map(line => [line.valueText, line.isSmallSample])).toEqual([
    ['1.00', false],
    ['2.00', true],
  ]);
});

test('a data-quality note travels with the board', async () => {
  const { warnings } = await summarizeGames([...GAMES, ...buildGames('L', { Maya: {} })]);
  expect(warnings).toEqual([expect.stringMatching(/^1 game with no stats\. /)]);
});

test('the note on games from before a stat was tracked travels with the board', async () => {
  const season = await loadSeason({ games: GAMES });
  const untrackedGames = { statNames: ['Goals'], gameIds: [1, 2] };
  const boards = season.leaderboards.boards.map(board => ({ ...board, untrackedGames }));
  const leaderboards = { ...season.leaderboards, boards };
  expect(buildBoardSummary({ ...season, leaderboards }, GOALS).warnings).toEqual([
    'Leaves out 2 games from before you tracked goals.',
  ]);
});

test('a tie for tenth is complete, and the rest are counted', async () => {
  const summary = await summarizeGames(buildScorersGames([3, 3, 3, 3, 3, 3, 3, 3, 3, 2, 2, 1, 1]));
  expect([summary.lines.length, summary.omittedCount]).toEqual([11, 2]);
});

test('players with nothing recorded share one line', async () => {
  const { lines } = await summarizeGames(buildScorersGames([1, null, null]));
  expect(lines.map(line => line.title)).toEqual(['P0', 'None recorded: 2 players']);
});

test('a filter that leaves no value gives no summary', async () => {
  const filters = { ...DEFAULT_FILTERS, position: 'Goalkeeper' };
  expect(await summarizeGames(GAMES, { filters })).toBeNull();
});
