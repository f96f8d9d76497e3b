import { deleteCustomType } from '../../../src/features/assessments/assessmentTypesRepository';
import {
  clearPlayerMetrics,
  savePopulation,
  saveRadarSettings,
} from '../../../src/features/comparison/radarConfigRepository';
import { selectRadar } from '../../../src/features/comparison/radarRepository';
import { createCustomType, findAssessmentType } from '../../builders/assessmentBuilders';
import { createGroup, recordValues } from '../../builders/comparisonBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

const FIRST_KEYS = ['plank', 'pushUps', 'tTest'];
const SECOND_KEYS = ['beepTest', 'squatKg', 'sprint30m', 'plank'];

let services;
let ana;
let ben;

beforeEach(async () => {
  services = await createTestServices();
  [ana, ben] = await createPlayers(services, ['Ana', 'Ben']);
});

async function saveMetrics(typeKeys, options) {
  const types = await Promise.all(typeKeys.map(key => findAssessmentType(services, key)));
  await saveRadarSettings(services, { typeIds: types.map(type => type.id), ...options });
}

async function selectAxisKeys(player) {
  const { axes } = await selectRadar(services, { playerId: player.id });
  return axes.map(axis => axis.type.key);
}

async function selectPopulationKind(player) {
  const { population } = await selectRadar(services, { playerId: player.id });
  return population.kind;
}

describe('before any settings are saved', () => {
  test('the axes are three built-in types when there is no result', async () => {
    expect(await selectAxisKeys(ana)).toEqual(['sprint10m', 'verticalJumpCm', 'squatKg']);
  });

  test('recorded types come first, the most recorded one leading', async () => {
    await recordValues(services, 'pushUps', [ana], [20]);
    await recordValues(services, 'plank', [ana, ben], [60, 90]);

    expect(await selectAxisKeys(ana)).toEqual(['plank', 'pushUps', 'sprint10m']);
  });

  test('there are at most six axes', async () => {
    for (const typeKey of [...FIRST_KEYS, ...SECOND_KEYS, 'pullUps']) {
      await recordValues(services, typeKey, [ana], [10]);
    }

    expect(await selectAxisKeys(ana)).toHaveLength(6);
  });
});

test('the default metrics apply to every player, in order', async () => {
  await saveMetrics(SECOND_KEYS, { isDefault: true });

  expect(await selectAxisKeys(ben)).toEqual(SECOND_KEYS);
});

describe('a player with their own metrics', () => {
  beforeEach(async () => {
    await saveMetrics(FIRST_KEYS, { isDefault: true });
    await saveMetrics(SECOND_KEYS, { playerId: ana.id, isDefault: false });
  });

  test('is the only one to use them', async () => {
    expect([await selectAxisKeys(ana), await selectAxisKeys(ben)]).toEqual([
      SECOND_KEYS,
      FIRST_KEYS,
    ]);
  });

  test('keeps them when the population changes', async () => {
    await savePopulation(services, { playerId: ana.id, population: { kind: 'all' } });

    expect(await selectAxisKeys(ana)).toEqual(SECOND_KEYS);
  });

  test("keeps them when the default is saved from another player's radar", async () => {
    await saveMetrics(FIRST_KEYS, { playerId: ben.id, isDefault: true });

    expect(await selectAxisKeys(ana)).toEqual(SECOND_KEYS);
  });

  test('follows a default that is saved from their own radar', async () => {
    await saveMetrics(FIRST_KEYS, { playerId: ana.id, isDefault: true });

    expect(await selectAxisKeys(ana)).toEqual(FIRST_KEYS);
  });

  test('follows the default once they are cleared', async () => {
    await clearPlayerMetrics(services, ana.id);

    expect(await selectAxisKeys(ana)).toEqual(FIRST_KEYS);
  });
});

test('the default population applies until a player has their own', async () => {
  const groupId = await createGroup(services);
  await saveMetrics(FIRST_KEYS, { isDefault: true, defaultPopulation: { kind: 'group', groupId } });
  await savePopulation(services, { playerId: ana.id, population: { kind: 'all' } });

  expect([await selectPopulationKind(ana), await selectPopulationKind(ben)]).toEqual([
    'all',
    'group',
  ]);
});

test('a deleted type is replaced when fewer than three axes would remain', async () => {
  const customType = await createCustomType(services);
  await saveMetrics([customType.key, 'plank', 'tTest'], { isDefault: true });

  await deleteCustomType(services, customType.id);

  expect(await selectAxisKeys(ana)).toEqual(['plank', 'tTest', 'sprint10m']);
});
