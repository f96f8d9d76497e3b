import { screen } from '@testing-library/react-native';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;

describe('the sheet of a result', () => {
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
});

describe('sprints of 3.3 s, then attempts of 3.29 s and 3.4 s', () => {
  beforeEach(async () => {
    services = await createTestServices();
    const { id: playerId } = await createPlayer(services);
    const { id: typeId } = await findAssessmentType(services, 'sprint20m');
    await recordResult(services, { playerId, typeId, value: 3.3, date: '2026-12-01' });
    for (const value of [3.29, 3.4]) {
      await recordResult(services, { playerId, typeId, value, date: '2027-01-05' });
    }
    await renderApp(services, 'MetricHistory', { playerId, typeId });
  });

  test('the day is compared by its best attempt', async () => {
    expect(await screen.findByText(/^0.01 s faster\sAttempts 3.29, 3.40$/)).toBeOnTheScreen();
  });

  test('the chart spans a tenth of the value', async () => {
    expect(await screen.findByRole('img', { name: /over time/ })).toHaveTextContent(/^3.133.46/);
  });

  test('the slower attempt can be corrected', async () => {
    await pressControl(/^5 Jan 2027/);
    await pressControl('Attempt 2: 3.40', 'radio');
    await typeText('Result', '3.35');
    await pressControl('Save correction');
    expect(await screen.findByText(/Attempt 2 corrected from 3.4 s$/)).toBeOnTheScreen();
  });

  test('a correction to 0.33 gets a second look', async () => {
    await pressControl(/^5 Jan 2027/);
    await typeText('Result', '0.33');
    await pressControl('Save correction');
    expect(await screen.findByText(/Did you mean 3.3 s\?$/)).toBeOnTheScreen();
  });
});
