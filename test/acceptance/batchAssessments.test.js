import { screen } from '@testing-library/react-native';
import { createPlayers } from '../builders/playerBuilders';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp, typeCell, typeText } from '../support/renderApp';

const NAMES = ['Amir', 'Chloe', 'Noah'];
const SPRINT = '20 m sprint (s)';
const JUMP = 'Vertical jump (cm)';

let services;

/** Saves a batch of 3 players and 2 assessments in which Noah's jump is blank. */
beforeEach(async () => {
  services = await createTestServices();
  await createPlayers(services, NAMES);
  await renderApp(services);
  await pressControl('Players', 'tab');
  await pressControl('Testing day');
  await pressControl(/^Date:/);
  await typeText('Date picker', '2027-01-09');
  await pressControl(/^Players:/);
  await pressControl('Select all');
  await pressControl('Done');
  await pressControl(/^Assessments:/);
  await pressControl(SPRINT, 'checkbox');
  await pressControl(JUMP, 'checkbox');
  await pressControl('Done');
  await typeCell('Amir', SPRINT, '3.1');
  await typeCell('Amir', JUMP, '52');
  await typeCell('Chloe', SPRINT, '3,25');
  await typeCell('Chloe', JUMP, '48');
  await typeCell('Noah', SPRINT, '3.4');
  await pressControl('Save results');
  await screen.findByText('5 results saved');
});

test('check 7: a batch with one blank cell saves five results', async () => {
  const results = await services.database.selectRows(
    'SELECT value FROM AssessmentResult ORDER BY id',
  );
  expect(results.map(result => result.value)).toEqual([3.1, 3.25, 3.4, 52, 48]);
});

test("check 7: the batch date shows in each player's history", async () => {
  await pressControl('Back');
  for (const name of NAMES) {
    await pressControl(name);
    expect(await screen.findByText('Sat 9 Jan 2027')).toBeOnTheScreen();
    await pressControl('Back');
  }
});
