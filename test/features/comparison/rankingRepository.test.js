import { selectMetricRanking } from '../../../src/features/comparison/rankingRepository';
import { createGroup, recordValues } from '../../builders/comparisonBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let players;

beforeEach(async () => {
  services = await createTestServices();
  players = await createPlayers(services, ['Ana', 'Ben', 'Cleo', 'Dev']);
});

async function rankValues(typeKey, values, population = { kind: 'all' }) {
  const type = await recordValues(services, typeKey, players, values);
  const { rows } = await selectMetricRanking(services, {
    playerId: players[0].id,
    typeId: type.id,
    population,
  });
  return rows.map(row => `${row.rank} ${row.name}`);
}

test('the highest value ranks first when higher is better', async () => {
  expect(await rankValues('pushUps', [10, 30, 20, 5])).toEqual([
    '1 Ben',
    '2 Cleo',
    '3 Ana',
    '4 Dev',
  ]);
});

test('tied times share a rank and are listed by name', async () => {
  expect(await rankValues('sprint20m', [3.4, 3.2, 3.2, 3])).toEqual([
    '1 Dev',
    '2 Ben',
    '2 Cleo',
    '4 Ana',
  ]);
});

test('members without a result come last, without a rank', async () => {
  expect(await rankValues('pushUps', [null, 30, 0, null])).toEqual([
    '1 Ben',
    '2 Cleo',
    'null Ana',
    'null Dev',
  ]);
});

test('only members are ranked', async () => {
  const groupId = await createGroup(services, { players: players.slice(2) });

  expect(await rankValues('pushUps', [10, 30, 20, 5], { kind: 'group', groupId })).toEqual([
    '1 Cleo',
    '2 Dev',
  ]);
});

test('a missing type has no ranking', async () => {
  expect(await selectMetricRanking(services, { playerId: players[0].id, typeId: 999 })).toBeNull();
});
