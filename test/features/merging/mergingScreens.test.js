import { screen, waitFor } from '@testing-library/react-native';
import { selectLikelyDuplicates } from '../../../src/features/analysis/dataQuality/duplicatesRepository';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { selectPlayers } from '../../../src/features/players/playersRepository';
import { pressControl, renderApp, typeText } from '../../support/renderApp';
import { createDuplicateFixture } from './createDuplicateFixture';

let services, league, john, jon, saveLines;

beforeEach(async () => {
  ({ services, league, john, jon, saveLines } = await createDuplicateFixture());
});

async function confirmMerge() {
  await pressControl('Merge players');
  await pressControl('Merge');
  await screen.findByText(/^Merged into/);
}

async function openTeamView() {
  await renderApp(services, 'LeagueDetail', { leagueId: league.id, segment: 'analysis' });
  await pressControl('Team', 'tab');
}

function openPreview() {
  return renderApp(services, 'MergePlayers', { keptId: john.id, removedId: jon.id });
}

test('a merge from the profile ends on the remaining player’s profile', async () => {
  await renderApp(services, 'PlayerProfile', { playerId: jon.id });
  await pressControl('Merge with another player');
  await pressControl('John Price', 'radio');
  await pressControl('Keep John Price', 'radio');
  await screen.findByText('Moves to John Price');

  await confirmMerge();

  expect(await screen.findByRole('heading', { name: 'John Price' })).toBeOnTheScreen();
});

test('the duplicate-name warning leads to a merge into the other player', async () => {
  await renderApp(services, 'PlayerEditor', { playerId: jon.id });
  await typeText('Name', 'John Price');
  await pressControl('Merge with John Price');

  await confirmMerge();

  expect(await selectPlayers(services)).toMatchObject([{ id: john.id }]);
});

test('a value that both have must be chosen', async () => {
  await saveLines([
    [john, 1],
    [jon, 2],
  ]);
  await openPreview();

  await pressControl('Merge players');

  expect(await screen.findByText('1 value still to choose')).toBeOnTheScreen();
});

test('the chosen value is saved', async () => {
  const gameId = await saveLines([
    [john, 1],
    [jon, 2],
  ]);
  await openPreview();
  await pressControl(/: 2 of Jon Price$/, 'radio');

  await confirmMerge();

  expect((await selectGame(services, gameId)).statValues).toMatchObject([{ value: 2 }]);
});

test('a draft resumes under the remaining player', async () => {
  const { openRoute } = await renderApp(services, 'GameEditor', { leagueId: league.id });
  await typeText('Opponent', 'Oakfield');
  await pressControl(/Jon Price/, 'checkbox');
  await pressControl('Close');
  await screen.findByText('Kept as a draft');
  await openRoute('MergePlayers', { keptId: john.id, removedId: jon.id });
  await confirmMerge();

  await openRoute('GameEditor', { leagueId: league.id });

  expect(await screen.findByRole('checkbox', { name: /John Price/ })).toBeChecked();
});

test('data quality leads to a merge into the player with more games', async () => {
  await saveLines([[jon, 1]]);
  await openTeamView();
  await pressControl('Merge Jon Price and John Price');

  await confirmMerge();

  expect(await selectPlayers(services)).toMatchObject([{ id: jon.id }]);
});

test('data quality stops asking about different people', async () => {
  await saveLines([[jon, 1]]);
  await openTeamView();

  await pressControl('Different people');

  await waitFor(() => expect(screen.queryByText(/one person\?/)).toBeNull());
});

test('players who attended one game are not likely duplicates', async () => {
  await saveLines([[john], [jon]]);

  expect(await selectLikelyDuplicates(services, league.id)).toEqual([]);
});

test('an opponent is renamed to a similar one from its record', async () => {
  const gameId = await saveLines([], { opponent: 'Oakfeld' });
  await saveLines([], { opponent: 'Oakfield' });
  await openTeamView();
  await pressControl(/^Oakfeld/);
  await pressControl('Rename opponent');
  await pressControl('Oakfield', 'radio');

  await pressControl('Rename in 1 game');

  await screen.findByText('Renamed across the league');
  expect(await selectGame(services, gameId)).toMatchObject({ opponent: 'Oakfield' });
});
