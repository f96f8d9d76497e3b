import { screen } from '@testing-library/react-native';
import { MAX_BATCH_PLAYER_COUNT } from '../../../src/features/assessments/batchForm';
import { saveGroup } from '../../../src/features/comparison/groupsRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeCell, typeText } from '../../support/renderApp';
import {
  enterJump,
  JUMP,
  saveResults,
  selectStoredValues,
  SPRINT,
  toggleTypes,
} from './batchSteps';

const MILE = '1-mile run (min:sec)';

let services;
let playerId;

const openBatch = (params = { playerIds: [playerId] }) => renderApp(services, 'BatchEntry', params);
const findButton = name => screen.findByRole('button', { name });

beforeEach(async () => {
  services = await createTestServices();
  ({ id: playerId } = await createPlayer(services));
});

test('preselected players and assessments open on their grid', async () => {
  const type = await findAssessmentType(services, 'verticalJumpCm');
  await openBatch({ playerIds: [playerId], typeIds: [type.id] });
  expect(await findButton(`Maya Okafor, ${JUMP}: blank`)).toBeOnTheScreen();
});

describe('choosing players', () => {
  test('one tap selects a roster', async () => {
    const { id: teammateId } = await createPlayer(services, { name: 'Amir' });
    await createLeague(services, { playerIds: [playerId, teammateId] });
    await openBatch({});
    await pressControl(/^Northside Rovers/, 'checkbox');
    expect(await findButton('Players: 2 players')).toBeOnTheScreen();
  });

  test('one tap selects a group', async () => {
    await saveGroup(services, { name: 'Keepers', playerIds: [playerId] });
    await openBatch({});
    await pressControl('Keepers', 'checkbox');
    expect(await findButton('Players: Maya Okafor')).toBeOnTheScreen();
  });

  test('"Everyone" selects the active players', async () => {
    await createPlayer(services, { name: 'Amir' });
    await createPlayer(services, { name: 'Noah', active: false });
    await openBatch({});
    await pressControl('Everyone', 'checkbox');
    expect(await findButton('Players: 2 players')).toBeOnTheScreen();
  });

  test('players created from the batch join the selection', async () => {
    await openBatch();
    await pressControl(/^Players:/);
    await pressControl('New players');
    await typeText('Names', 'Amir\nNoah');
    await pressControl('Add 2 players');
    expect(await findButton('Players: 3 players')).toBeOnTheScreen();
  });

  test('leagueId preselects its roster', async () => {
    const league = await createLeague(services, { playerIds: [playerId] });
    await openBatch({ leagueId: league.id });
    expect(await findButton('Players: Maya Okafor')).toBeOnTheScreen();
  });

  test('"Select all" applies to the players that match the search', async () => {
    await createPlayer(services, { name: 'Amir' });
    await openBatch({});
    await pressControl(/^Players:/);
    await typeText('Search players', 'maya');
    await pressControl('Select all');
    await pressControl('Done');
    expect(await findButton('Players: Maya Okafor')).toBeOnTheScreen();
  });

  test('positions tell apart two players with one name', async () => {
    const { id: otherId } = await createPlayer(services, { positions: ['Setter'] });
    await openBatch({ playerIds: [playerId, otherId] });
    await toggleTypes(JUMP);
    expect(screen.getByText('Maya Okafor · Setter')).toBeOnTheScreen();
  });

  test('a selection above the limit is refused', async () => {
    const names = Array.from({ length: MAX_BATCH_PLAYER_COUNT + 1 }, (_, index) => `P${index}`);
    await openBatch({ playerIds: (await createPlayers(services, names)).map(({ id }) => id) });
    await pressControl('Save results');
    expect(await screen.findByText('Choose at most 100 players at a time')).toBeOnTheScreen();
  });
});

test('an assessment created from the batch is selected', async () => {
  await openBatch();
  await pressControl(/^Assessments:/);
  await pressControl('New assessment');
  await typeText('Name', 'Juggling');
  await pressControl('Higher is better', 'radio');
  await pressControl('Save assessment');
  expect(await findButton('Assessments: Juggling')).toBeOnTheScreen();
});

test('a first result far from the others asks for a second look', async () => {
  const textByName = { Amir: '48', Ben: '50', Cara: '51', Dev: '55', Eli: '520' };
  const players = await createPlayers(services, Object.keys(textByName));
  await openBatch({ playerIds: players.map(player => player.id) });
  await toggleTypes(JUMP);
  for (const [name, text] of Object.entries(textByName)) {
    await typeCell(name, JUMP, text);
  }
  await pressControl('Save results');
  expect(await screen.findByText(/This reads as 520 cm/)).toBeOnTheScreen();
});

describe('saving', () => {
  beforeEach(() => openBatch());

  test('zero is a result', async () => {
    await toggleTypes('Pull-ups (reps)');
    await typeCell('Maya Okafor', 'Pull-ups (reps)', '0');
    await saveResults();
    expect(await selectStoredValues(services)).toEqual([0]);
  });

  test('minutes and seconds are stored as seconds', async () => {
    await toggleTypes(MILE);
    await typeCell('Maya Okafor', MILE, '6:30');
    await saveResults();
    expect(await selectStoredValues(services)).toEqual([390]);
  });

  test('45 for a plank is 45 seconds', async () => {
    await toggleTypes('Plank (s)');
    await typeCell('Maya Okafor', 'Plank (s)', '45');
    await saveResults();
    expect(await findButton('Maya Okafor, 45 s, First result')).toBeOnTheScreen();
  });

  test('a beep test of 9.10 beats 9.9 and 9.5', async () => {
    await toggleTypes('Beep test (level)');
    await typeCell('Maya Okafor', 'Beep test (level)', '9.9');
    for (const text of ['9.10', '9.5']) {
      await pressControl('Add an attempt');
      await typeText('Maya Okafor, Beep test (level)', text);
    }
    await saveResults();
    expect(await findButton('Maya Okafor, 9.10, First result')).toBeOnTheScreen();
  });

  test('a first sprint of 0 gets a second look', async () => {
    await toggleTypes(SPRINT);
    await typeCell('Maya Okafor', SPRINT, '0');
    await pressControl('Save results');
    expect(await findButton('Leave it blank')).toBeOnTheScreen();
  });

  test('the filled set-up fields give way to the grid', async () => {
    await toggleTypes(JUMP);
    expect(screen.queryByRole('button', { name: /^Assessments:/ })).toBeNull();
  });

  test('choosing assessments without typing a result keeps no draft', async () => {
    await toggleTypes(JUMP);
    await pressControl('Close');
    expect(screen.queryByText('Kept as a draft')).toBeNull();
  });

  test('a grid without results is refused', async () => {
    await toggleTypes(JUMP);
    await pressControl('Save results');
    expect(await screen.findByText('Enter at least one result')).toBeOnTheScreen();
  });

  test('text in a cell is an inline error, and nothing is saved', async () => {
    await enterJump('abc');
    await pressControl('Save results');
    await screen.findByText('Enter a number, like 4 or 4.5');
    expect(await selectStoredValues(services)).toEqual([]);
  });

  test('a failed save keeps the cells for a retry', async () => {
    await enterJump('52');
    services.database.failWrites();
    await pressControl('Save results');
    await screen.findByText("Couldn't save; your entry is kept");
    services.database.clearFailures();
    await saveResults();
    expect(await selectStoredValues(services)).toEqual([52]);
  });

  test('a result of a deselected assessment is not dropped without a question', async () => {
    await enterJump('52');
    await toggleTypes(JUMP, MILE);
    await typeCell('Maya Okafor', MILE, '6:30');
    await pressControl('Save results');
    expect(await screen.findByText(/Maya Okafor, Vertical jump: 52 cm$/)).toBeOnTheScreen();
  });
});

describe('after an earlier jump of 50 cm', () => {
  beforeEach(async () => {
    const { id: typeId } = await findAssessmentType(services, 'verticalJumpCm');
    await recordResult(services, { playerId, typeId, value: 50, date: '2026-12-01' });
    await openBatch();
  });

  test('one tap repeats the assessments of the last batch', async () => {
    await pressControl('Same as last time', 'checkbox');
    expect(await findButton(`Maya Okafor, ${JUMP}: blank`)).toBeOnTheScreen();
  });

  test('a higher jump is reported as a new personal best', async () => {
    await enterJump('54');
    await saveResults();
    expect(await findButton('Maya Okafor, 54 cm, was 50, +4 cm, personal best')).toBeOnTheScreen();
  });

  test('declining the second look saves nothing', async () => {
    await enterJump('540');
    await pressControl('Save results');
    await screen.findByText(/This reads as 540 cm/);
    await pressControl('Go back and edit');
    expect(await selectStoredValues(services)).toEqual([50]);
  });

  test('confirming the second look saves the value', async () => {
    await enterJump('20');
    await pressControl('Save results');
    await pressControl('Keep 20 cm');
    await screen.findByText('1 result saved');
    expect(await selectStoredValues(services)).toEqual([50, 20]);
  });
});
