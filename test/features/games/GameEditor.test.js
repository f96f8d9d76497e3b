import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectGame, selectGames } from '../../../src/features/games/gamesRepository';
import { createLeague } from '../../builders/leagueBuilders';
import { pressControl, renderApp, typeCell, typeText } from '../../support/renderApp';
import { createSoccerFixture, createStatValue } from './createSoccerFixture';
import { expandDetails, saveEditor, typeRequiredFields, typeScore } from './editorActions';

let services, league, maya, theo, goals, assists, saveLeagueGame, enableStats;

beforeEach(async () => {
  ({ services, league, maya, theo, goals, assists, saveLeagueGame, enableStats } =
    await createSoccerFixture());
});

function openEditor(params) {
  return renderApp(services, 'GameEditor', { leagueId: league.id, ...params });
}

test('the score names its unit', async () => {
  const volleyball = await createLeague(services, { sportKey: 'volleyball' });

  await openEditor({ leagueId: volleyball.id });

  expect(await screen.findByText('Score in sets')).toBeOnTheScreen();
});

describe('saving', () => {
  test('stores every field', async () => {
    await openEditor();

    await typeRequiredFields();
    await pressControl(/^Date:/);
    await typeText('Date picker', '2027-01-03');
    await typeText('Venue', 'Mill Lane');
    await typeText('Notes', 'Heavy pitch');
    await pressControl('Maya Okafor', 'checkbox');
    await typeCell('Maya Okafor', 'Goals', '2');
    await saveEditor();

    expect(await selectGame(services, 1)).toMatchObject({
      opponent: 'Harbour Athletic',
      date: '2027-01-03',
      venue: 'Mill Lane',
      ourScore: 3,
      theirScore: 1,
      result: 'W',
      notes: 'Heavy pitch',
      attendeeIds: [maya.id],
      statValues: [createStatValue(maya, goals, 2)],
    });
  });

  test('stores a chosen result when there is no score', async () => {
    await openEditor();

    await typeText('Opponent', 'Harbour Athletic');
    await pressControl('Draw', 'radio');
    await saveEditor();

    expect(await selectGame(services, 1)).toMatchObject({ ourScore: null, result: 'D' });
  });

  test('keeps the values of a disabled stat', async () => {
    const statValues = [createStatValue(maya, assists, 2)];
    const gameId = await saveLeagueGame({ statValues });
    await enableStats([goals]);
    await openEditor({ gameId });

    await typeScore('2', '2');
    await saveEditor();

    expect((await selectGame(services, gameId)).statValues).toEqual(statValues);
  });

  test('writes once on a double tap', async () => {
    await openEditor();
    await typeRequiredFields();
    const saveButton = screen.getByRole('button', { name: 'Save game' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByText('Game saved');

    expect(await selectGames(services, league.id)).toHaveLength(1);
  });

  test('keeps the entry after a failed write, and stores it on a retry', async () => {
    await openEditor();
    await typeRequiredFields();
    services.database.failWrites();

    await pressControl('Save game');
    await screen.findByText("Couldn't save; your entry is kept");
    services.database.clearFailures();
    await saveEditor();

    expect(await selectGames(services, league.id)).toMatchObject([{ ourScore: 3, theirScore: 1 }]);
  });
});

describe('validation', () => {
  test('a blank form names its missing fields', async () => {
    await openEditor();

    await pressControl('Save game');

    expect(await screen.findByText('Enter the opponent')).toBeOnTheScreen();
    expect(screen.getByText('Enter the score or choose a result')).toBeOnTheScreen();
  });

  test('a fractional score is an error as it is typed', async () => {
    await openEditor();

    await typeText('Our score', '2.5');

    expect(screen.getByText('Use whole numbers only')).toBeOnTheScreen();
  });

  test('the error of a lone score goes when that score is cleared', async () => {
    await openEditor();
    await typeText('Our score', '2');
    await pressControl('Save game');
    await screen.findByText('Enter both scores, or neither');

    await typeText('Our score', '');

    expect(screen.queryByText('Enter both scores, or neither')).toBeNull();
  });

  test('text in a stat cell blocks the save', async () => {
    await openEditor();
    await typeRequiredFields();
    await pressControl('Everyone');
    await typeCell('Maya Okafor', 'Goals', 'two');

    await pressControl('Save game');

    expect(screen.getByText('Enter a number, like 4 or 4.5')).toBeOnTheScreen();
    expect(await selectGames(services, league.id)).toEqual([]);
  });

  test('a sport without a score unit asks only for the result', async () => {
    const golf = await createLeague(services, { sportKey: 'golf' });
    await openEditor({ leagueId: golf.id });

    await pressControl('Save game');

    expect(await screen.findByText('Choose a result')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Our score')).toBeNull();
  });
});

describe('a second game with the same opponent and date', () => {
  async function submitDuplicate() {
    await saveLeagueGame({ opponent: 'harbour  athletic' });
    await openEditor();
    await typeRequiredFields();
    await pressControl('Save game');
  }

  test('is not saved when the question is declined', async () => {
    await submitDuplicate();

    await pressControl('Keep editing');

    expect(await selectGames(services, league.id)).toHaveLength(1);
  });

  test('is saved when the question is confirmed', async () => {
    await submitDuplicate();

    await pressControl('Save as another game');
    await screen.findByText('Game saved');

    expect(await selectGames(services, league.id)).toHaveLength(2);
  });

  test('is edited later without the question', async () => {
    await saveLeagueGame();
    const gameId = await saveLeagueGame();
    await openEditor({ gameId });
    await typeText('Notes', 'Second leg');

    await saveEditor();

    expect((await selectGame(services, gameId)).revision).toBe(2);
  });
});

describe('while the grid is in use, the details', () => {
  beforeEach(async () => {
    await openEditor();
    await pressControl('Maya Okafor', 'checkbox');
  });

  test('shrink to one row when they are filled', async () => {
    await typeRequiredFields();

    await typeCell('Maya Okafor', 'Goals', '2');

    expect(screen.getByText('3–1 · Mon 11 Jan · 1 player')).toBeOnTheScreen();
  });

  test('stay open when the score is missing', async () => {
    await typeText('Opponent', 'Harbour Athletic');

    await typeCell('Maya Okafor', 'Goals', '2');

    expect(screen.getByLabelText('Our score')).toBeOnTheScreen();
  });

  test('reopen to show an error', async () => {
    await typeRequiredFields();
    await typeCell('Maya Okafor', 'Goals', '4');

    await pressControl('Save game');

    expect(await screen.findByText(/more than our score of 3/)).toBeOnTheScreen();
  });
});

describe('a player with values who is no longer ticked', () => {
  beforeEach(async () => {
    await saveLeagueGame({ attendeeIds: [theo.id], opponent: 'Old Foundry' });
    await openEditor();
    await typeRequiredFields();
    await pressControl('Maya Okafor', 'checkbox');
    await typeCell('Maya Okafor', 'Goals', '2');
    await expandDetails();
  });

  test.each([
    ['Maya Okafor', 'checkbox'],
    ['Same as last game', 'button'],
  ])('through %s has them named before the save', async (...control) => {
    await pressControl(...control);

    await pressControl('Save game');

    expect(await screen.findByText(/Maya Okafor: Goals 2/)).toBeOnTheScreen();
  });

  test('is saved without them once that is confirmed', async () => {
    await pressControl('Maya Okafor', 'checkbox');
    await pressControl('Save game');

    await pressControl('Save without them');
    await screen.findByText('Game saved');

    expect(await selectGame(services, 2)).toMatchObject({ attendeeIds: [], statValues: [] });
  });

  test('has them again when ticked after the question', async () => {
    await pressControl('Maya Okafor', 'checkbox');
    await pressControl('Save game');
    await pressControl('Keep editing');

    await pressControl('Maya Okafor', 'checkbox');
    await saveEditor();

    expect((await selectGame(services, 2)).statValues).toEqual([createStatValue(maya, goals, 2)]);
  });
});
