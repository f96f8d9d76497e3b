import { screen } from '@testing-library/react-native';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { createLeague } from '../../builders/leagueBuilders';
import { pressControl, renderApp, typeCell, typeText } from '../../support/renderApp';
import { createSoccerFixture, createStatValue } from './createSoccerFixture';
import { saveEditor } from './editorActions';

let services, league, maya, theo, goals, assists;

beforeEach(async () => {
  ({ services, league, maya, theo, goals, assists } = await createSoccerFixture());
});

async function openLiveCount(leagueId = league.id) {
  await renderApp(services, 'GameEditor', { leagueId });
  await typeText('Opponent', 'Harbour Athletic');
  await pressControl('Everyone');
  await pressControl('Count live', 'tab');
}

test('taps are saved as the score and stats', async () => {
  await openLiveCount();

  await pressControl('Add one to our score');
  await pressControl('Add one to our score');
  await pressControl(/^Add one to Goals for Maya/);
  await pressControl(/^Add one to Goals for Maya/);
  await pressControl('Assists', 'radio');
  await pressControl(/^Add one to Assists for Theo/);
  await saveEditor();

  expect(await selectGame(services, 1)).toMatchObject({
    ourScore: 2,
    theirScore: 0,
    statValues: [createStatValue(maya, goals, 2), createStatValue(theo, assists, 1)],
  });
});

test('a tap continues from the value typed in the grid', async () => {
  await openLiveCount();
  await pressControl('Details', 'tab');
  await typeCell('Maya Okafor', 'Goals', '4');
  await pressControl('Count live', 'tab');

  await pressControl(/^Add one to Goals for Maya/);
  await pressControl('Details', 'tab');

  expect(screen.getByLabelText('Maya Okafor, Goals: 5')).toBeOnTheScreen();
});

test('the latest tap is listed first', async () => {
  await openLiveCount();

  await pressControl(/^Add one to Goals for Maya/);
  await pressControl(/^Add one to Goals for Theo/);

  expect(screen.getAllByText(/ · Goals$/)[0]).toHaveTextContent('Theo · Goals');
});

test('Undo returns a first count to blank, not to zero', async () => {
  await openLiveCount();
  await pressControl(/^Add one to Goals for Maya/);

  await pressControl('Undo');

  expect(screen.getByLabelText('Add one to Goals for Maya Okafor, now blank')).toBeOnTheScreen();
});

test('Undo reverts only the latest tap', async () => {
  await openLiveCount();
  await pressControl('Add one to our score');
  await pressControl('Add one to their score');

  await pressControl('Undo');

  expect(screen.getByLabelText('Add one to our score')).toHaveAccessibilityValue({ text: '1' });
  expect(screen.getByLabelText('Add one to their score')).toHaveAccessibilityValue({ text: '0' });
});

test('a score cannot go below zero', async () => {
  await openLiveCount();

  await pressControl('Add one to our score');

  expect(screen.getByRole('button', { name: 'Subtract one from their score' })).toBeDisabled();
});

test('saving an invalid game shows the error in Details', async () => {
  await openLiveCount();

  await pressControl('Save game');

  expect(await screen.findByText('Enter the score or choose a result')).toBeOnTheScreen();
});

test('an attempts stat says that it includes the successes', async () => {
  const basketball = await createLeague(services, { sportKey: 'basketball', playerIds: [maya.id] });
  await openLiveCount(basketball.id);

  await pressControl('Field goals attempted', 'radio');

  expect(screen.getByText('Field goals attempted · successful or not')).toBeOnTheScreen();
});

test('a league without count stats says where to enter its values', async () => {
  const golf = await createLeague(services, {
    sportKey: 'golf',
    playerIds: [maya.id],
    enabledStatKeys: ['golf.strokes'],
  });

  await openLiveCount(golf.id);

  expect(screen.getByText(/Enter times and measurements in Details/)).toBeOnTheScreen();
});

test('without attendance it asks who played before it counts', async () => {
  await renderApp(services, 'GameEditor', { leagueId: league.id });
  await pressControl('Count live', 'tab');

  await pressControl('Theo Lind', 'checkbox');
  await pressControl('Start counting');

  expect(screen.getByLabelText(/^Add one to Goals/)).toHaveTextContent(/^Theo/);
});
