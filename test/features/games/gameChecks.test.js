import { screen } from '@testing-library/react-native';
import { selectGame, selectGames } from '../../../src/features/games/gamesRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague, findStat } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeCell, typeText } from '../../support/renderApp';
import { expandDetails, saveEditor, typeScore } from './editorActions';

let services, league, player;

async function setUpLeague(sportKey, statKeys) {
  services = await createTestServices();
  player = await createPlayer(services, { name: 'Maya' });
  const enabledStatKeys = statKeys?.map(key => `${sportKey}.${key}`);
  league = await createLeague(services, { sportKey, playerIds: [player.id], enabledStatKeys });
}

function getStat(key) {
  return findStat(league, `${league.sport.key}.${key}`);
}

function recordLine(line, fields) {
  const statValues = Object.entries(line).map(([key, value]) => ({
    playerId: player.id,
    statId: getStat(key).id,
    value,
  }));
  return recordGame(services, {
    leagueId: league.id,
    result: 'W',
    attendeeIds: [player.id],
    statValues,
    ...fields,
  });
}

async function typeLine(textsByKey) {
  for (const [key, text] of Object.entries(textsByKey)) {
    await typeCell('Maya', getStat(key).name, text);
  }
}

function openEditor(gameId) {
  return renderApp(services, 'GameEditor', { leagueId: league.id, gameId });
}

async function startGame(textsByKey) {
  await openEditor();
  await typeText('Opponent', 'Red Lion');
  await pressControl('Win', 'radio');
  await pressControl('Everyone');
  await typeLine(textsByKey);
}

async function answerAndSave(...buttonNames) {
  for (const name of ['Save game', ...buttonNames]) {
    await pressControl(name);
  }
  await screen.findByText('Game saved');
}

async function readSavedValue(key, gameId = 1) {
  const { statValues } = await selectGame(services, gameId);
  return statValues.find(entry => entry.statId === getStat(key).id)?.value ?? null;
}

describe('a constraint', () => {
  test('blocks more successes than attempts, and names both', async () => {
    await setUpLeague('basketball', ['fieldGoalsMade', 'fieldGoalsAttempted']);
    await startGame({ fieldGoalsMade: '5', fieldGoalsAttempted: '3' });

    await pressControl('Save game');

    expect(
      screen.getByText('Field goals made (5) can’t be more than field goals attempted (3)'),
    ).toBeOnTheScreen();
    expect(await selectGames(services, league.id)).toEqual([]);
  });

  test('blocks 9 made of 5 with attempts hidden', async () => {
    await setUpLeague('basketball', ['fieldGoalsMade']);
    await openEditor(await recordLine({ fieldGoalsMade: 4, fieldGoalsAttempted: 5 }));
    await typeLine({ fieldGoalsMade: '9' });

    await pressControl('Save game');

    expect(screen.getByText(/\(9\) can’t be more than .*\(5, hidden\)/)).toBeOnTheScreen();
    expect(await readSavedValue('fieldGoalsMade')).toBe(4);
  });

  describe('that a stored game already breaks', () => {
    beforeEach(async () => {
      await setUpLeague('basketball', ['fieldGoalsMade', 'fieldGoalsAttempted']);
      await openEditor(await recordLine({ fieldGoalsMade: 9, fieldGoalsAttempted: 5 }));
    });

    test('lets its other fields be saved', async () => {
      await typeText('Notes', 'Overtime');

      await saveEditor();

      expect((await selectGame(services, 1)).notes).toBe('Overtime');
    });

    test('blocks another wrong value', async () => {
      await typeLine({ fieldGoalsMade: '8' });

      await pressControl('Save game');

      expect(await readSavedValue('fieldGoalsMade')).toBe(9);
    });
  });

  describe('on the score', () => {
    const ERROR = 'The players’ goals make 3, more than our score of 2';

    beforeEach(async () => {
      await setUpLeague('soccer', ['goals']);
      await startGame({ goals: '3' });
      await expandDetails();
      await typeScore('2', '0');
      await pressControl('Save game');
    });

    test('is an error at the score', async () => {
      expect(await screen.findByText(ERROR)).toBeOnTheScreen();
    });

    test('goes when the stats are corrected', async () => {
      await typeLine({ goals: '2' });

      expect(screen.queryByText(ERROR)).toBeNull();
    });
  });
});

describe('two home runs with hits blank', () => {
  beforeEach(async () => {
    await setUpLeague('softball', ['hits', 'homeRuns']);
    await startGame({ homeRuns: '2' });
  });

  test.each([
    ['Fill in 2', 2],
    ['Leave it blank', null],
  ])('are asked about, and %s saves hits as %s', async (answer, expectedHits) => {
    await answerAndSave(answer);

    expect(await readSavedValue('hits')).toBe(expectedHits);
  });
});

test('two threes with no points offer to fill in 6', async () => {
  await setUpLeague('basketball', ['points', 'threePointersMade']);
  await startGame({ threePointersMade: '2' });

  await pressControl('Save game');

  expect(await screen.findByText(/^Points is blank, but must be at least/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fill in 6' })).toBeOnTheScreen();
});

describe('a derived stat', () => {
  beforeEach(() => setUpLeague('iceHockey', ['goals', 'assists', 'points']));

  test('shows in its blank cell', async () => {
    await startGame({ goals: '1', assists: '2' });

    expect(screen.getByLabelText(/^Maya, Points: 3/)).toBeOnTheScreen();
  });

  test('is not stored', async () => {
    await startGame({ goals: '1', assists: '2' });

    await saveEditor();

    expect(await readSavedValue('points')).toBeNull();
  });

  test.each([
    ['Use 3', 3],
    ['Keep 5', 5],
  ])('that disagrees with its inputs is asked about, and %s saves %d', async (answer, expected) => {
    await startGame({ goals: '1', assists: '2', points: '5' });

    await answerAndSave(answer);

    expect(await readSavedValue('points')).toBe(expected);
  });

  test('shows in the box score and its total', async () => {
    const gameId = await recordLine({ goals: 1, assists: 2 });

    await renderApp(services, 'GameDetail', { gameId });

    expect(await screen.findByLabelText('Maya, Points: 3, worked out')).toBeOnTheScreen();
    expect(screen.getByLabelText('Team, Points: 3')).toBeOnTheScreen();
  });
});

describe('a golf round of 0', () => {
  beforeEach(() => setUpLeague('golf', ['strokes']));

  test('gets a second look that offers a blank', async () => {
    await startGame({ strokes: '0' });

    await answerAndSave('Leave it blank');

    expect(await readSavedValue('strokes')).toBeNull();
  });

  test('is not asked about again in a later edit', async () => {
    await openEditor(await recordLine({ strokes: 0 }));
    await typeText('Notes', 'No card');

    await saveEditor();

    expect(await readSavedValue('strokes')).toBe(0);
  });
});

describe('a swim time', () => {
  beforeEach(() => setUpLeague('swimming', ['freestyle50']));

  test('far from the player’s previous one gets a second look', async () => {
    await recordLine({ freestyle50: 28.45 }, { date: '2027-01-04' });
    await startGame({ freestyle50: '128.45' });

    await pressControl('Save game');

    expect(await screen.findByText(/Last time it was 28.45 seconds/)).toBeOnTheScreen();
  });

  test('has no team total in the box score', async () => {
    const gameId = await recordLine({ freestyle50: 28.45 });

    await renderApp(services, 'GameDetail', { gameId });

    await screen.findByLabelText(/, 50 freestyle: 28.45$/);
    expect(screen.queryByText('Team')).toBeNull();
  });
});

test('overs are typed as a scorer writes them, and stored as balls', async () => {
  await setUpLeague('cricket', ['ballsBowled']);
  await startGame({ ballsBowled: '7.3' });

  await saveEditor();

  expect(await readSavedValue('ballsBowled')).toBe(45);
});

test('a stored value that is no whole number of balls survives an edit of the notes', async () => {
  await setUpLeague('cricket', ['ballsBowled']);
  await openEditor(await recordLine({ ballsBowled: 7.3 }));
  await typeText('Notes', 'Rain');

  await saveEditor();

  expect(await readSavedValue('ballsBowled')).toBe(7.3);
});
