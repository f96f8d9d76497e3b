import { screen } from '@testing-library/react-native';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

/** Opens the sheet of the player's only result, a 6:30 mile on 5 January 2027. */
beforeEach(async () => {
  services = await createTestServices();
  const { id: playerId } = await createPlayer(services);
  const { id: typeId } = await findAssessmentType(services, 'run1Mile');
  await recordResult(services, { playerId, typeId, value: 390, date: '2027-01-05' });
  await renderApp(services, 'MetricHistory', { playerId, typeId });
  await pressControl('5 Jan 2027');
});

test('a corrected result shows its earlier value', async () => {
  await typeText('Result', '6.13');
  await pressControl('Save correction');
  expect(await screen.findByRole('button', { name: /Corrected from 6:30$/ })).toHaveTextContent(
    /6:13/,
  );
});

test('a result moved to another date shows its earlier date', async () => {
  await pressControl(/^Date:/);
  await typeText('Date picker', '2027-01-02');
  await pressControl('Save correction');
  expect(await screen.findByText(/Corrected from 6:30 on 5 Jan 2027$/)).toBeOnTheScreen();
});

test('a blank correction is refused', async () => {
  await typeText('Result', '');
  await pressControl('Save correction');
  expect(await screen.findByText('Enter a result')).toBeOnTheScreen();
});

test('a failed correction keeps the entry', async () => {
  await typeText('Result', '7');
  services.database.failWrites();
  await pressControl('Save correction');
  await screen.findByText("Couldn't save; your entry is kept");
  expect(screen.getByLabelText('Result')).toHaveDisplayValue('7');
});

test('deleting the only result leaves the empty state', async () => {
  await pressControl('Delete result');
  await pressControl('Delete');
  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});
