import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { populateDatabase } from '../builders/populateDatabase';
import { createTestServices, createUnopenedServices } from '../support/createTestServices';
import { dumpTables } from '../support/dumpTables';
import { pressControl } from '../support/renderApp';

async function createServicesWithNewerSchema() {
  const services = await createTestServices();
  await services.database.executeTransaction([{ sql: 'UPDATE SchemaVersion SET version = 99' }]);
  return services;
}

test('a fresh install opens on the Leagues tab', async () => {
  render(<App services={createUnopenedServices()} />);

  expect(await screen.findByRole('tab', { name: 'Leagues' })).toBeSelected();
});

test('a failed migration is explained', async () => {
  const services = createUnopenedServices();
  services.database.failWrites();

  render(<App services={services} />);

  expect(await screen.findByText('Couldn’t update your data')).toBeOnTheScreen();
});

test('a database that could not be read opens on retry', async () => {
  const services = await createTestServices();
  services.database.failReads();
  render(<App services={services} />);
  await screen.findByText('Couldn’t open your data');

  services.database.clearFailures();
  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Leagues' })).toBeOnTheScreen();
});

test('data from a newer version asks for an update and is left untouched', async () => {
  const services = await createServicesWithNewerSchema();
  const tablesBefore = await dumpTables(services);

  render(<App services={services} />);
  await screen.findByText('Update Tallyside');

  expect(await dumpTables(services)).toEqual(tablesBefore);
});

test('start-up reads neither stat values nor assessment results', async () => {
  const services = await createTestServices();
  await populateDatabase(services);
  const selectSpy = jest.spyOn(services.database, 'selectRows');

  render(<App services={services} />);
  await screen.findByText('Rovers');

  expect(selectSpy.mock.calls.join()).not.toMatch(/StatEntry|AssessmentResult/);
});
