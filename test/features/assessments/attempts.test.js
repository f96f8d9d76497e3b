import { screen } from '@testing-library/react-native';
import { findAssessmentType } from '../../builders/assessmentBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeCell, typeText } from '../../support/renderApp';
import { JUMP, saveResults, selectStoredValues, SPRINT } from './batchSteps';

let services;

const findButton = name => screen.findByRole('button', { name });

async function addAttempt(text) {
  await pressControl('Add an attempt');
  await typeText(`Amir, ${SPRINT}`, text);
}

function advanceClock(seconds) {
  const { clock } = services;
  clock.setCurrentTime(new Date(clock.getCurrentTime().getTime() + seconds * 1000));
}

beforeEach(async () => {
  services = await createTestServices();
  const players = await createPlayers(services, ['Amir', 'Maya']);
  const sprint = await findAssessmentType(services, 'sprint20m');
  const jump = await findAssessmentType(services, 'verticalJumpCm');
  await renderApp(services, 'BatchEntry', {
    playerIds: players.map(player => player.id),
    typeIds: [sprint.id, jump.id],
  });
});

describe('attempts', () => {
  beforeEach(() => typeCell('Amir', SPRINT, '3.2'));

  test('a cell shows the best attempt', async () => {
    await addAttempt('3.5');
    expect(await findButton(`Amir, ${SPRINT}: 3.2, best of 2`)).toBeOnTheScreen();
  });

  test('every attempt is saved in order', async () => {
    await addAttempt('3.5');
    await addAttempt('3.1');
    await saveResults();
    expect(await selectStoredValues(services)).toEqual([3.2, 3.5, 3.1]);
  });

  test('the next player continues with the same attempt', async () => {
    await addAttempt('3.5');
    await pressControl('Next player');
    expect(await screen.findByRole('radio', { name: 'Attempt 2: blank' })).toBeChecked();
  });

  test('a cell offers no sixth attempt', async () => {
    for (const text of ['3.3', '3.4', '3.5', '3.6']) {
      await addAttempt(text);
    }
    expect(screen.queryByRole('button', { name: 'Add an attempt' })).toBeNull();
  });

  test('an invalid attempt is named while another is edited', async () => {
    await addAttempt('abc');
    await pressControl('Attempt 1: 3.2', 'radio');
    expect(await screen.findByText(/^Attempt 2: Enter a number/)).toBeOnTheScreen();
  });
});

describe('the stopwatch', () => {
  beforeEach(() => pressControl(`Amir, ${SPRINT}: blank`));

  test('is not offered for a jump', async () => {
    await pressControl(`Amir, ${JUMP}: blank`);
    expect(screen.queryByRole('button', { name: 'Start the stopwatch' })).toBeNull();
  });

  test('adds its time after the typed attempts', async () => {
    await typeCell('Amir', SPRINT, '3.2');
    await pressControl('Start the stopwatch');
    advanceClock(3.456);
    await pressControl('Stop');
    await saveResults();
    expect(await selectStoredValues(services)).toEqual([3.2, 3.46]);
  });

  test('runs on through a restart', async () => {
    await pressControl('Start the stopwatch');
    await pressControl('Close');
    await screen.findByText('Kept as a draft');
    screen.unmount();
    advanceClock(4.5);
    await renderApp(services, 'BatchEntry', { continuesDraft: true });
    await pressControl('Stop');
    expect(await findButton(`Amir, ${SPRINT}: 4.5`)).toBeOnTheScreen();
  });

  describe('in a group run', () => {
    beforeEach(async () => {
      await pressControl('Time a group run');
      await pressControl('Start');
      advanceClock(3.1);
      await pressControl('Maya finished');
      advanceClock(0.3);
    });

    test('times each player from the one start', async () => {
      await pressControl('Amir finished');
      await pressControl('End the run');
      await saveResults();
      expect(await selectStoredValues(services)).toEqual([3.4, 3.1]);
    });

    test('a mistaken tap can be undone', async () => {
      await pressControl('Undo the time of Maya');
      await pressControl('Maya finished');
      expect(await screen.findAllByText('3.4')).not.toHaveLength(0);
    });

    test('saving before it ends asks first', async () => {
      await pressControl('Save results');
      expect(await screen.findByText('The stopwatch is still running')).toBeOnTheScreen();
    });

    test('ending it early asks first', async () => {
      await pressControl('End the run');
      expect(await screen.findByText(/^1 player will have no time/)).toBeOnTheScreen();
    });
  });
});
