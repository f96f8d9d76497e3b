import { deleteCustomType } from '../../../src/features/assessments/assessmentTypesRepository';
import {
  savePopulation,
  saveRadarSettings,
} from '../../../src/features/comparison/radarConfigRepository';
import { selectRadar } from '../../../src/features/comparison/radarRepository';
import { createCustomType, findAssessmentType } from '../../builders/assessmentBuilders';
import { createGroup, recordValues } from '../../builders/comparisonBuilders';
import { createLeague } from '../../builders/leagueBuilders';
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

async function saveMetrics(typeKeys, player) {
  const types = await Promise.all(typeKeys.map(key => findAssessmentType(services, key)));
  const typeIds = types.map(type => type.id);
  await saveRadarSettings(
    services,
    player ? { playerId: player.id, playerTypeIds: typeIds } : { defaultTypeIds: typeIds },
  );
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

  test('a player of a second team has the axes that they were tested on', async () => {
    await createLeague(services, { playerIds: [ben.id] });
    for (const typeKey of [...FIRST_KEYS, ...SECOND_KEYS]) {
      await recordValues(services, typeKey, [ana], [10]);
    }
    for (const typeKey of ['dash40yd', 'pullUps', 'run5km']) {
      await recordValues(services, typeKey, [ben], [10]);
    }

    expect(await selectAxisKeys(ben)).toEqual(['dash40yd', 'pullUps', 'run5km']);
  });

  test('the types of the population fill the axes before the built-in ones', async () => {
    await recordValues(services, 'pushUps', [ana], [20]);
    await recordValues(services, 'plank', [ben], [60]);

    expect(await selectAxisKeys(ana)).toEqual(['pushUps', 'plank', 'sprint10m']);
  });

  test('a neutral measurement is no axis', async () => {
    await recordValues(services, 'bodyWeightKg', [ana], [70]);

    expect(await selectAxisKeys(ana)).not.toContain('bodyWeightKg');
  });

  test('there are at most six axes', async () => {
    for (const typeKey of [...FIRST_KEYS, ...SECOND_KEYS, 'pullUps']) {
      await recordValues(services, typeKey, [ana], [10]);
    }

    expect(await selectAxisKeys(ana)).toHaveLength(6);
  });
});

test('the default metrics apply to every player, in order', async () => {
  await saveMetrics(SECOND_KEYS);

  expect(await selectAxisKeys(ben)).toEqual(SECOND_KEYS);
});

describe('a player with their own metrics', () => {
  beforeEach(async () => {
    await saveMetrics(FIRST_KEYS);
    await saveMetrics(SECOND_KEYS, ana);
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

  test('keeps them when the default changes', async () => {
    await saveMetrics(['pullUps', 'plank', 'tTest']);

    expect(await selectAxisKeys(ana)).toEqual(SECOND_KEYS);
  });

  test('follows the default once they are cleared', async () => {
    await saveRadarSettings(services, { playerId: ana.id, playerTypeIds: null });

    expect(await selectAxisKeys(ana)).toEqual(FIRST_KEYS);
  });
});

test('the default population applies until a player has their own', async () => {
  const groupId = await createGroup(services);
  await saveRadarSettings(services, { defaultPopulation: { kind: 'group', groupId } });
  await savePopulation(services, { playerId: ana.id, population: { kind: 'all' } });

  expect([await selectPopulationKind(ana), await selectPopulationKind(ben)]).toEqual([
    'all',
    'group',
  ]);
});

test('a deleted type is replaced when fewer than three axes would remain', async () => {
  const customType = await createCustomType(services);
  await saveMetrics([customType.key, 'plank', 'tTest']);

  await deleteCustomType(services, customType.id);

  expect(await selectAxisKeys(ana)).toEqual(['plank', 'tTest', 'sprint10m']);
});
