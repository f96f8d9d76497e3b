import {
  deleteGroup,
  saveGroup,
  selectGroups,
} from '../../../src/features/comparison/groupsRepository';
import { deletePlayer } from '../../../src/features/players/playersRepository';
import { createGroup } from '../../builders/comparisonBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

let services;
let ana;
let ben;

beforeEach(async () => {
  services = await createTestServices();
  [ana, ben] = await createPlayers(services, ['Ana', 'Ben']);
});

test('groups are listed by name with their members', async () => {
  await createGroup(services, { name: 'Under 21', players: [ana, ben] });
  await createGroup(services, { name: 'academy' });

  expect(await selectGroups(services)).toMatchObject([
    { name: 'academy', playerIds: [] },
    { name: 'Under 21', playerIds: [ana.id, ben.id] },
  ]);
});

test('saving an existing group replaces its name and members', async () => {
  const id = await createGroup(services, { players: [ana] });

  await saveGroup(services, { id, name: 'Bench', playerIds: [ben.id] });

  expect(await selectGroups(services)).toEqual([{ id, name: 'Bench', playerIds: [ben.id] }]);
});

test('a deleted player leaves their groups', async () => {
  await createGroup(services, { players: [ana, ben] });

  await deletePlayer(services, ana.id);

  expect(await selectGroups(services)).toMatchObject([{ playerIds: [ben.id] }]);
});

test('a member who was deleted before the save is skipped', async () => {
  await deletePlayer(services, ana.id);

  await createGroup(services, { players: [ana, ben] });

  expect(await selectGroups(services)).toMatchObject([{ playerIds: [ben.id] }]);
});

test('deleting a group keeps its players', async () => {
  await deleteGroup(services, await createGroup(services, { players: [ana, ben] }));

  expect(await dumpTables(services)).toMatchObject({
    CustomGroup: [],
    GroupMember: [],
    Player: [{ name: 'Ana' }, { name: 'Ben' }],
  });
});

test('a failed save leaves the group unchanged', async () => {
  const id = await createGroup(services, { players: [ana] });
  services.database.failWrites();

  await expect(saveGroup(services, { id, name: 'Bench', playerIds: [] })).rejects.toThrow();

  expect(await selectGroups(services)).toEqual([{ id, name: 'Starters', playerIds: [ana.id] }]);
});
