import { selectBatchOptions } from '../../../src/features/assessments/batchOptionsRepository';
import { saveBatch } from '../../../src/features/assessments/resultsRepository';
import { saveGroup } from '../../../src/features/comparison/groupsRepository';
import { setRosterActive } from '../../../src/features/leagues/rosterRepository';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer, createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test('a roster holds the players with both active flags', async () => {
  const [active, rosterInactive] = await createPlayers(services, ['Amir', 'Chloe']);
  const inactive = await createPlayer(services, { active: false });
  const playerIds = [active.id, rosterInactive.id, inactive.id];
  const { id: leagueId } = await createLeague(services, { playerIds });
  await setRosterActive(services, { leagueId, playerId: rosterInactive.id, active: false });
  expect((await selectBatchOptions(services)).rosters).toEqual([
    { id: leagueId, name: 'Northside Rovers · 2026/27', playerIds: [active.id] },
  ]);
});

test('an empty roster is not offered', async () => {
  await createLeague(services);
  expect((await selectBatchOptions(services)).rosters).toEqual([]);
});

test('a group holds its active members', async () => {
  const [member] = await createPlayers(services, ['Amir', 'Chloe']);
  const inactive = await createPlayer(services, { active: false });
  await saveGroup(services, { name: 'Keepers', playerIds: [member.id, inactive.id] });
  expect((await selectBatchOptions(services)).groups).toMatchObject([
    { name: 'Keepers', playerIds: [member.id] },
  ]);
});

test('latestTypeIds holds the types of the latest testing day, in entry order', async () => {
  const { id: playerId } = await createPlayer(services);
  for (const [date, typeIds] of [
    ['2027-01-11', [5, 2]],
    ['2027-01-04', [1]],
  ]) {
    const results = typeIds.map(typeId => ({ playerId, typeId, value: 1 }));
    await saveBatch(services, { date, results });
  }
  expect((await selectBatchOptions(services)).latestTypeIds).toEqual([5, 2]);
});
