import { screen } from '@testing-library/react-native';
import { savePopulation } from '../../../src/features/comparison/radarConfigRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createGroup } from '../../builders/comparisonBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

let services;
let ana;
let ben;

beforeEach(async () => {
  services = await createTestServices();
  [ana, ben] = await createPlayers(services, ['Ana', 'Ben', 'Cleo']);
});

async function openStarters() {
  await createGroup(services, { name: 'Starters', players: [ana] });
  await renderApp(services, 'Groups');
  await pressControl('Starters, 1 player');
}

test('a new group is listed with its size', async () => {
  await renderApp(services, 'Groups');
  await pressControl('Create a group');
  await typeText('Group name', ' Trialists ');
  await pressControl('Ana', 'checkbox');
  await pressControl('Cleo', 'checkbox');

  await pressControl('Save group');

  expect(await screen.findByRole('button', { name: 'Trialists, 2 players' })).toBeOnTheScreen();
});

test('a group lists its members by name', async () => {
  await createGroup(services, { players: [ben, ana] });

  await renderApp(services, 'Groups');

  expect(await screen.findByText('Ana, Ben')).toBeOnTheScreen();
});

test('a renamed group keeps its members', async () => {
  await openStarters();
  await typeText('Group name', 'First team');

  await pressControl('Save group');

  expect(await screen.findByRole('button', { name: 'First team, 1 player' })).toBeOnTheScreen();
});

test('a blank name gets an inline error', async () => {
  await openStarters();
  await typeText('Group name', '  ');

  await pressControl('Save group');

  expect(await screen.findByText('Enter a name for the group')).toBeOnTheScreen();
});

test('the name of another group gets an inline error, whatever its case', async () => {
  await createGroup(services, { name: 'Élite' });
  await openStarters();
  await typeText('Group name', 'éLITE');

  await pressControl('Save group');

  expect(await screen.findByText('There is already a group with this name')).toBeOnTheScreen();
});

test('a group can be saved under its own name', async () => {
  await openStarters();
  await pressControl('Ben', 'checkbox');

  await pressControl('Save group');

  expect(await screen.findByRole('button', { name: 'Starters, 2 players' })).toBeOnTheScreen();
});

test('a failed save keeps the entry', async () => {
  await openStarters();
  await pressControl('Ben', 'checkbox');
  services.database.failWrites();

  await pressControl('Save group');

  expect(await screen.findByText("Couldn't save; your entry is kept")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Ben' })).toBeChecked();
});

test('a radar switches to all players when its group is deleted', async () => {
  const { id: typeId } = await findAssessmentType(services, 'sprint20m');
  await recordResult(services, { playerId: ana.id, typeId, value: 3.2 });
  const groupId = await createGroup(services, { name: 'Starters', players: [ana] });
  await savePopulation(services, { playerId: ana.id, population: { kind: 'group', groupId } });
  await renderApp(services, 'PlayerProfile', { playerId: ana.id });
  await pressControl(/^Compare against: Starters/);
  await pressControl('Manage custom groups');
  await pressControl('Starters, 1 player');

  await pressControl('Delete group');
  await pressControl('Delete');
  await screen.findByText('No groups yet');
  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: 'Compare against: All players · 3 players' }),
  ).toBeOnTheScreen();
});

test('a stored group can be saved although another differs only by its apostrophe', async () => {
  await createGroup(services, { name: "Women's" });
  await createGroup(services, { name: 'Women’s', players: [ana] });
  await renderApp(services, 'Groups');
  await pressControl('Women’s, 1 player');
  await pressControl('Ben', 'checkbox');

  await pressControl('Save group');

  expect(await screen.findByRole('button', { name: 'Women’s, 2 players' })).toBeOnTheScreen();
});
