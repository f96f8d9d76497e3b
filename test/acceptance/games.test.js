import { screen } from '@testing-library/react-native';
import { setPlayerActive } from '../../src/features/players/playersRepository';
import { createSoccerFixture } from '../features/games/createSoccerFixture';
import { saveEditor, typeRequiredFields, typeScore } from '../features/games/editorActions';
import { pressControl, renderApp } from '../support/renderApp';

let services, league, theo, saveLeagueGame;

beforeEach(async () => {
  ({ services, league, theo, saveLeagueGame } = await createSoccerFixture());
});

test('check 2: a 3–1 game is a win, and makes the record 1–0–0', async () => {
  await renderApp(services, 'LeagueDetail', { leagueId: league.id });

  await pressControl('Record a game');
  await typeRequiredFields();
  await pressControl('Maya Okafor', 'checkbox');
  await pressControl('Theo Lind', 'checkbox');
  await saveEditor();

  expect(await screen.findByLabelText(/^vs Harbour Athletic, Win, 3–1/)).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByText('1–0–0')).toBeOnTheScreen();
});

test('check 3: changing the score to 1–3 gives a loss and 2 revisions', async () => {
  await saveLeagueGame({ ourScore: 3, theirScore: 1 });
  await renderApp(services, 'LeagueDetail', { leagueId: league.id });

  await pressControl(/^vs Harbour Athletic/);
  await pressControl('Edit game');
  await typeScore('1', '3');
  await saveEditor();

  expect(await screen.findByRole('img', { name: 'Loss' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^Revision \d+$/)).toHaveLength(2);
});

test('check 4: an inactive player is offered in an old game and not in a new one', async () => {
  const gameId = await saveLeagueGame();
  await setPlayerActive(services, { playerId: theo.id, active: false });
  const { openRoute } = await renderApp(services, 'GameEditor', { leagueId: league.id, gameId });

  expect(await screen.findByRole('checkbox', { name: /Theo Lind/ })).toBeChecked();

  await pressControl('Close');
  await openRoute('GameEditor', { leagueId: league.id });
  await screen.findByRole('checkbox', { name: 'Maya Okafor', checked: false });
  expect(screen.queryByRole('checkbox', { name: /Theo Lind/ })).toBeNull();
});
