import { screen } from '@testing-library/react-native';
import { BATCH_DRAFT_KEY } from '../../../src/features/assessments/batchForm';
import { selectDraft } from '../../../src/features/drafts/draftsRepository';
import { deletePlayer } from '../../../src/features/players/playersRepository';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeCell } from '../../support/renderApp';
import { enterJump, JUMP, saveResults, selectStoredDates, selectStoredValues } from './batchSteps';

let services;
let amir;

async function restartOnPlayersTab() {
  screen.unmount();
  await renderApp(services);
  await pressControl('Players', 'tab');
}

/** Leaves a draft with Amir's jump of 48 and Maya's of 52. */
beforeEach(async () => {
  services = await createTestServices();
  const players = await createPlayers(services, ['Amir', 'Maya Okafor']);
  [amir] = players;
  await renderApp(services, 'BatchEntry', { playerIds: players.map(player => player.id) });
  await enterJump('52');
  await typeCell('Amir', JUMP, '48');
  await pressControl('Close');
  await screen.findByText('Kept as a draft');
});

test('a draft stores no result', async () => {
  expect(await selectStoredValues(services)).toEqual([]);
});

test('the Players tab continues the draft after a restart', async () => {
  await restartOnPlayersTab();
  await pressControl('Continue');
  await pressControl('Save results');
  await screen.findByText('2 results saved');
  expect(await selectStoredValues(services)).toEqual([48, 52]);
});

test('the Players tab discards the draft', async () => {
  await restartOnPlayersTab();
  await pressControl('Discard');
  await pressControl('Discard draft');
  expect(await selectDraft(services, BATCH_DRAFT_KEY)).toBeNull();
});

test('a new batch does not replace the draft without a question', async () => {
  await restartOnPlayersTab();
  await pressControl('Testing day');
  expect(await screen.findByText('Pick up where you left off?')).toBeOnTheScreen();
});

test('discarding the draft from a new batch opens an empty form', async () => {
  await restartOnPlayersTab();
  await pressControl('Testing day');
  await screen.findByText('Pick up where you left off?');
  await pressControl('Discard');
  await pressControl('Discard draft');
  expect(await screen.findByRole('button', { name: 'Players: Choose players' })).toBeOnTheScreen();
});

test('the draft survives the deletion of one of its players', async () => {
  await deletePlayer(services, amir.id);
  await restartOnPlayersTab();
  await pressControl('Continue');
  await pressControl('Save results');
  await screen.findByText('1 result saved');
  expect(await selectStoredValues(services)).toEqual([52]);
});

test('the prompt says whose results the draft holds', async () => {
  await restartOnPlayersTab();
  expect(
    await screen.findByText(/^Unsaved testing day, 11 Jan 2027 · Amir and 1 other · 2 results/),
  ).toBeOnTheScreen();
});

test.each([
  ['Use today’s date', '2027-01-18'],
  ['Keep 11 Jan 2027', '2027-01-11'],
])('a week later, "%s" saves the draft on %s', async (answer, expected) => {
  services.clock.setCurrentTime(new Date(2027, 0, 18, 12));
  await restartOnPlayersTab();
  await pressControl('Continue');
  await saveResults(answer);
  expect(await selectStoredDates(services)).toEqual([expected, expected]);
});

test('clearing every value leaves no draft', async () => {
  await restartOnPlayersTab();
  await pressControl('Continue');
  await typeCell('Amir', JUMP, '');
  await typeCell('Maya Okafor', JUMP, '');
  await pressControl('Close');
  expect(await selectDraft(services, BATCH_DRAFT_KEY)).toBeNull();
});
