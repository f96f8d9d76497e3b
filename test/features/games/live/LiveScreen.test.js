import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { selectDraftUsage } from '../../../../src/features/drafts/draftValuesRepository';
import { selectGame } from '../../../../src/features/games/gamesRepository';
import { selectLeague } from '../../../../src/features/leagues/leaguesRepository';
import { mergePlayers } from '../../../../src/features/merging/mergeRepository';
import { deletePlayer } from '../../../../src/features/players/playersRepository';
import { buildStatFields, createLeague, findStat } from '../../../builders/leagueBuilders';
import { pressControl, renderApp, typeCell, typeText } from '../../../support/renderApp';
import { createSoccerFixture, createStatValue } from '../createSoccerFixture';

const FRAME_MS = 17;

let services, league, maya, theo, goals, assists, saveLeagueGame;

beforeEach(async () => {
  ({ services, league, maya, theo, goals, assists, saveLeagueGame } = await createSoccerFixture());
});

async function openEditor(leagueId = league.id) {
  await renderApp(services, 'GameEditor', { leagueId });
  await typeText('Opponent', 'Harbour');
  await pressControl('Everyone');
}

async function openLiveScreen(leagueId) {
  await openEditor(leagueId);
  await pressControl('Score live', 'tab');
}

async function restartApp() {
  screen.unmount();
  await renderApp(services, 'GameEditor', { leagueId: league.id });
}

async function scorePlay(playName, ...playerNames) {
  await pressControl(playName, 'radio');
  for (const name of playerNames) {
    await pressControl(new RegExp(`^${name} \\w+,`));
  }
}

async function finishGame() {
  await pressControl('Finish game');
  await screen.findByText('Game saved');
  return selectGame(services, 1);
}

/** Only Maya starts. */
async function pickStarter() {
  await pressControl('Pick starters');
  await pressControl('Theo Lind', 'checkbox');
  await pressControl('Use these starters');
  await screen.findByRole('button', { name: 'Substitute' });
}

function advanceMinutes(minutes) {
  const { clock } = services;
  clock.setCurrentTime(new Date(clock.getCurrentTime().getTime() + minutes * 60000));
}

/** Starts a game in which Theo replaces Maya. */
async function substituteAfterMinutes(minutes) {
  await openLiveScreen();
  await pickStarter();
  await pressControl(/^Start the clock/);
  advanceMinutes(minutes);
  await pressControl('Substitute');
  await pressControl(/^Maya/, 'checkbox');
  await pressControl(/^Theo/, 'checkbox');
  await pressControl('Done');
}

describe('a play', () => {
  test('is saved with its assist and the score', async () => {
    await openLiveScreen();

    await scorePlay('Goal', 'Maya', 'Theo');
    await pressControl('Opponent: Goal');

    expect(await finishGame()).toMatchObject({
      ourScore: 1,
      theirScore: 1,
      statValues: [createStatValue(maya, goals, 1), createStatValue(theo, assists, 1)],
    });
  });

  test('cannot be assisted by its own player', async () => {
    await openLiveScreen();

    await scorePlay('Goal', 'Maya');

    expect(screen.getByRole('button', { name: /^Maya Okafor/ })).toBeDisabled();
  });

  test('does not offer its skipped assist again after an undo', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya');
    await pressControl('Opponent: Goal');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /^Theo/ })).toBeDisabled();
  });

  test('is announced with the score', async () => {
    await openLiveScreen();

    await scorePlay('Goal', 'Maya');
    await screen.findByText('vs Harbour · draft kept');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Maya · Goal. Us 1, Harbour 0',
    );
  });

  test('is not called kept until it is stored', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya');
    await screen.findByText('vs Harbour · draft kept');
    jest.spyOn(services.database, 'executeTransaction').mockReturnValue(new Promise(() => {}));

    await scorePlay('Goal', 'Maya');

    expect(screen.getByText('vs Harbour · saving…')).toBeOnTheScreen();
  });

  test('is not called kept when its write fails', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya');
    await screen.findByText('vs Harbour · draft kept');
    jest.spyOn(services, 'logError').mockImplementation(() => {});
    jest.spyOn(services.database, 'executeTransaction').mockRejectedValue(new Error('Disk full'));

    await scorePlay('Goal', 'Maya');
    await screen.findByText(/Couldn’t keep a draft/);

    expect(screen.getByText('vs Harbour')).toBeOnTheScreen();
  });

  test('is stored without waiting for the autosave delay', async () => {
    await openLiveScreen();

    await scorePlay('Goal', 'Maya');
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));

    expect(await selectDraftUsage(services, { playerId: maya.id })).toMatchObject({ playCount: 1 });
  });

  test('says so when a cell that is not a number stops it', async () => {
    await openEditor();
    await typeCell('Maya Okafor', 'Goals', '1.2.3');
    await pressControl('Score live', 'tab');

    await scorePlay('Goal', 'Maya');

    expect(screen.getByText(/^Not recorded. Maya Okafor’s Goals isn’t a number/)).toBeOnTheScreen();
  });

  test('continues from a saved game', async () => {
    const statValues = [createStatValue(maya, goals, 2)];
    await saveLeagueGame({ ourScore: 3, theirScore: 1, statValues });
    await renderApp(services, 'GameEditor', { leagueId: league.id, gameId: 1 });
    await pressControl('Score live', 'tab');

    await scorePlay('Goal', 'Maya');

    expect(await finishGame()).toMatchObject({
      ourScore: 4,
      theirScore: 1,
      statValues: [createStatValue(maya, goals, 3)],
    });
  });
});

describe('the play log', () => {
  test('survives typing in the box score', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya');
    await pressControl('Box score');
    await typeCell('Maya Okafor', 'Goals', '3');
    await pressControl('Score live', 'tab');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Maya Okafor, Goals: 2' })).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya', 'Theo');

    await restartApp();

    expect(await screen.findByText('Maya · Goal, assist Theo')).toBeOnTheScreen();
  });

  test('gives an earlier play to another player', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya');
    await pressControl('Opponent: Goal');

    await pressControl(/^All plays/);
    await pressControl('Change Maya · Goal');
    await pressControl('Theo Lind', 'radio');
    await pressControl('Done');

    expect((await finishGame()).statValues).toEqual([createStatValue(theo, goals, 1)]);
  });

  test('removes an earlier play', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya');
    await pressControl('Opponent: Goal');

    await pressControl(/^All plays/);
    await pressControl('Change Maya · Goal');
    await pressControl('Remove');

    expect(await finishGame()).toMatchObject({ ourScore: 0, theirScore: 1, statValues: [] });
  });

  test('follows a merged player', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya');
    await screen.findByText('vs Harbour · draft kept');
    await mergePlayers(services, { keptId: theo.id, removedId: maya.id, choices: {} });
    await restartApp();

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Theo Lind, Goals: 0' })).toBeOnTheScreen();
  });

  test('keeps the goal of a deleted player for the team', async () => {
    await openLiveScreen();
    await scorePlay('Goal', 'Maya');
    await screen.findByText('vs Harbour · draft kept');
    await deletePlayer(services, maya.id);

    await restartApp();

    expect(await screen.findByText('Us · Goal')).toBeOnTheScreen();
  });
});

describe('the score', () => {
  test('rises without a player', async () => {
    await openLiveScreen();

    await pressControl(/^Our score: 0/);
    await pressControl('+1');

    expect(await finishGame()).toMatchObject({ ourScore: 1, theirScore: 0, statValues: [] });
  });

  test('undone to 0–0 restores the result that was chosen', async () => {
    await openEditor();
    await pressControl('Win', 'radio');
    await pressControl('Score live', 'tab');
    await pressControl('Opponent: Goal');

    await pressControl('Undo');

    expect(await finishGame()).toMatchObject({ result: 'W', ourScore: null });
  });

  test('that nobody touched is saved as 0–0 after a question', async () => {
    await openLiveScreen();

    await pressControl('Finish game');
    await pressControl('Save as 0–0');
    await screen.findByText('Game saved');

    expect(await selectGame(services, 1)).toMatchObject({ result: 'D', ourScore: 0 });
  });

  test('in sets is a stepper that stops at zero', async () => {
    const volleyball = await createLeague(services, {
      sportKey: 'volleyball',
      playerIds: [maya.id],
    });
    await openLiveScreen(volleyball.id);

    await pressControl('Add one to our score');

    expect(screen.getByLabelText('Our score: 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subtract one from their score' })).toBeDisabled();
  });
});

describe('with starters picked,', () => {
  test('only those who are on have a key', async () => {
    await openLiveScreen();

    await pickStarter();

    expect(screen.queryByRole('button', { name: /^Theo/ })).toBeNull();
  });

  test('the bench shows the time that passed while the app was closed', async () => {
    await openLiveScreen();
    await pickStarter();
    await pressControl(/^Start the clock/);
    advanceMinutes(12.5);
    await restartApp();

    await pressControl('Substitute');

    expect(screen.getByRole('checkbox', { name: 'Maya Okafor, 12:30' })).toBeOnTheScreen();
  });

  test('finishing fills the minutes, also of a player who went off', async () => {
    await substituteAfterMinutes(30);
    await pressControl('Opponent: Goal');
    advanceMinutes(60);

    await pressControl('Finish game');
    await pressControl('Finish and save');
    await screen.findByText('Game saved');

    const minutes = findStat(await selectLeague(services, league.id), 'soccer.minutes');
    const { statValues } = await selectGame(services, 1);
    expect(minutes.isEnabled).toBe(true);
    expect(statValues.filter(({ statId }) => statId === minutes.id)).toEqual([
      createStatValue(maya, minutes, 30),
      createStatValue(theo, minutes, 60),
    ]);
  });

  test('a substitution that was entered late can be moved back', async () => {
    await substituteAfterMinutes(30);

    await pressControl(/^All plays/);
    await pressControl('Change Theo on for Maya');
    await pressControl('Back 1 minute');

    expect(screen.getByText('Correct the time · 29:00')).toBeOnTheScreen();
  });

  test('stopping the tracking gives everyone a key again', async () => {
    await openLiveScreen();
    await pickStarter();
    await pressControl('Substitute');
    await pressControl('Edit starters');

    await pressControl('Stop tracking');
    await pressControl('Remove the line-up');

    expect(await screen.findByRole('button', { name: /^Theo/ })).toBeOnTheScreen();
  });

  test('a league’s own Minutes is used instead of a second one', async () => {
    const { id } = await createLeague(services, {
      playerIds: [maya.id, theo.id],
      enabledStatKeys: ['soccer.goals'],
      newStats: [buildStatFields({ code: 'MP', name: 'Minutes' })],
    });
    await openLiveScreen(id);

    await pickStarter();

    const { enabledStats } = await selectLeague(services, id);
    expect(enabledStats.filter(stat => stat.name === 'Minutes')).toMatchObject([{ code: 'MP' }]);
  });
});

test('a game can be played in quarters instead of halves', async () => {
  await openLiveScreen();
  await pressControl(/^1st half/);

  await pressControl('Quarters', 'tab');
  await pressControl('Go to 2nd quarter');

  expect(screen.getByRole('button', { name: /^2nd quarter\. Change/ })).toBeOnTheScreen();
});

test('finishing without an opponent shows the error in Details', async () => {
  await renderApp(services, 'GameEditor', { leagueId: league.id });
  await pressControl('Score live', 'tab');
  await pressControl('Theo Lind', 'checkbox');
  await pressControl('Start scoring');
  await scorePlay('Goal', 'Theo');

  await pressControl('Finish game');

  expect(await screen.findByText('Enter the opponent')).toBeOnTheScreen();
});

test('a league with only measurements has the grid and no live screen', async () => {
  const golf = await createLeague(services, {
    sportKey: 'golf',
    playerIds: [maya.id],
    enabledStatKeys: ['golf.strokes'],
  });

  await openEditor(golf.id);

  expect(screen.queryByRole('tab', { name: 'Score live' })).toBeNull();
});
