import { screen } from '@testing-library/react-native';
import { selectLeagueDrafts } from '../../../src/features/drafts/draftsRepository';
import { selectGame, selectGames } from '../../../src/features/games/gamesRepository';
import { removeFromRoster } from '../../../src/features/leagues/rosterRepository';
import { deletePlayer, setPlayerActive } from '../../../src/features/players/playersRepository';
import { pressControl, renderApp, typeCell, typeText } from '../../support/renderApp';
import { createSoccerFixture, createStatValue } from './createSoccerFixture';
import { saveEditor, typeRequiredFields, waitForAutosave } from './editorActions';

let services, league, maya, goals, assists, saveLeagueGame, enableStats;

beforeEach(async () => {
  ({ services, league, maya, goals, assists, saveLeagueGame, enableStats } =
    await createSoccerFixture());
});

function openLeague() {
  return renderApp(services, 'LeagueDetail', { leagueId: league.id });
}

async function openEditor() {
  await openLeague();
  await pressControl('Record a game');
}

function selectDrafts() {
  return selectLeagueDrafts(services, league.id);
}

/** Leaves a draft in which Maya has 2 goals, and quits the app. */
async function quitWithDraft() {
  await openEditor();
  await typeRequiredFields();
  await pressControl('Maya Okafor', 'checkbox');
  await typeCell('Maya Okafor', 'Goals', '2');
  await waitForAutosave();
  screen.unmount();
}

describe('autosave', () => {
  test('writes nothing for an untouched form', async () => {
    await openEditor();
    await screen.findByLabelText('Opponent');

    await waitForAutosave();

    expect(await selectDrafts()).toEqual([]);
  });

  test('writes when the editor is closed', async () => {
    await openEditor();
    await typeText('Opponent', 'Harb');

    await pressControl('Close');

    expect(await screen.findByText('Unfinished game vs Harb')).toBeOnTheScreen();
  });

  test('deletes the draft when every change is reverted', async () => {
    await openEditor();
    await typeText('Opponent', 'Harb');
    await waitForAutosave();

    await typeText('Opponent', '');
    await waitForAutosave();

    expect(await selectDrafts()).toEqual([]);
  });

  test('claims no draft after every change is reverted', async () => {
    await openEditor();
    await typeText('Opponent', ' ');

    await pressControl('Close');
    await screen.findByText('No games yet');

    expect(screen.queryByText('Kept as a draft')).toBeNull();
  });

  test('keeps no draft of a date alone', async () => {
    await openEditor();
    await pressControl(/^Date:/);
    await typeText('Date picker', '2027-01-03');

    await waitForAutosave();

    expect(await selectDrafts()).toEqual([]);
  });

  test('does not recreate the draft after a save', async () => {
    await openEditor();
    await typeRequiredFields();
    await waitForAutosave();
    await typeText('Venue', 'Mill Lane');

    await saveEditor();
    await waitForAutosave();

    expect(await selectDrafts()).toEqual([]);
  });
});

describe('a failed draft write', () => {
  beforeEach(async () => {
    await openEditor();
    services.database.failWrites();
    await typeRequiredFields();
    await waitForAutosave();
  });

  test('warns and keeps the entry', () => {
    expect(screen.getByText('Couldn’t keep a draft.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Harbour Athletic');
  });

  test('makes Close ask first', async () => {
    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored draft', () => {
  beforeEach(quitWithDraft);

  test('is not a game', async () => {
    expect(await selectGames(services, league.id)).toEqual([]);
  });

  test('is discarded from the league', async () => {
    await openLeague();

    await pressControl('Discard');
    await pressControl('Discard draft');

    expect(await selectDrafts()).toEqual([]);
  });

  test('is resumed by Record a game, not overwritten', async () => {
    await openEditor();

    expect(await screen.findByLabelText('Opponent')).toHaveDisplayValue('Harbour Athletic');
  });

  test('is discarded by Start over', async () => {
    await openEditor();

    await pressControl('Start over');
    await pressControl('Discard draft');

    expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('');
    expect(await selectDrafts()).toEqual([]);
  });

  test('is named by the question that discards it', async () => {
    await openEditor();

    await pressControl('Start over');

    expect(
      await screen.findByText(/^Unfinished game vs Harbour Athletic.*can’t be brought back/s),
    ).toBeOnTheScreen();
  });

  test('offers its inactive player no more after Start over', async () => {
    await setPlayerActive(services, { playerId: maya.id, active: false });
    await openEditor();

    await pressControl('Start over');
    await pressControl('Discard draft');

    expect(screen.queryByRole('checkbox', { name: /Maya/ })).toBeNull();
  });

  test.each([
    ['a restart', async () => {}],
    [
      'its player becoming inactive',
      () => setPlayerActive(services, { playerId: maya.id, active: false }),
    ],
    [
      'its player leaving the roster',
      () => removeFromRoster(services, { leagueId: league.id, playerId: maya.id }),
    ],
    ['its stat being disabled', () => enableStats([assists])],
  ])('keeps its values through %s', async (_description, changeLeague) => {
    await changeLeague();
    await openLeague();

    await pressControl('Continue');
    await saveEditor();

    expect((await selectGame(services, 1)).statValues).toEqual([createStatValue(maya, goals, 2)]);
  });

  test('is saved without a player who has been deleted', async () => {
    await deletePlayer(services, maya.id);
    await openLeague();

    await pressControl('Continue');
    await saveEditor();

    expect(await selectGame(services, 1)).toMatchObject({ ourScore: 3, attendeeIds: [] });
  });
});

test('the draft of an edit is continued from its game', async () => {
  const gameId = await saveLeagueGame();
  await renderApp(services, 'GameDetail', { gameId });
  await pressControl('Edit game');
  await typeText('Venue', 'Mill Lane');
  await pressControl('Close');

  await pressControl('Continue');
  await saveEditor();

  expect(await selectGame(services, gameId)).toMatchObject({ venue: 'Mill Lane', revision: 2 });
});

describe('a line-up left a week ago', () => {
  beforeEach(async () => {
    await saveLeagueGame({ date: '2027-01-04' });
    await openEditor();
    await pressControl('Same as last game');
    await waitForAutosave();
    screen.unmount();
    services.clock.setCurrentTime(new Date(2027, 0, 18, 12));
  });

  test.each([
    ['Today', 'Mon 18 Jan 2027'],
    ['Keep Mon 11 Jan', 'Mon 11 Jan 2027'],
  ])('asks for its date, and %s gives %s', async (answer, expectedDate) => {
    await openEditor();

    await pressControl(answer);

    expect(await screen.findByLabelText(`Date: ${expectedDate}`)).toBeOnTheScreen();
  });
});
