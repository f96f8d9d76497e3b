import { prepareDatabase } from '../../../src/app/prepareDatabase';
import { MIGRATIONS } from '../../../src/database/migrations';
import { selectPersonalBests } from '../../../src/features/assessments/resultsRepository';
import { createUnopenedServices } from '../../support/createTestServices';

const BEEP_TEST = "'beepTest', 'Beep test', 'endurance', 'level', 'measurement', 1, 0";

/** Upgrades a format 1 database with one result, and returns its personal best. */
async function upgradeResult(typeSql, value, previousValue = value) {
  const services = createUnopenedServices();
  await services.database.openDatabase();
  await services.database.executeTransaction(
    [
      ...MIGRATIONS[0],
      'UPDATE SchemaVersion SET version = 1',
      "INSERT INTO Player VALUES (1, 'Ana', '[]', 1, '', '2026-01-01T00:00:00.000Z')",
      `INSERT INTO AssessmentType VALUES (1, ${typeSql})`,
      `INSERT INTO AssessmentResult VALUES (1, 1, 1, '2026-02-01', ${value}, 'batch')`,
      `INSERT INTO ResultCorrection
        VALUES (1, 1, '2026-02-01', ${previousValue}, '2026-02-02T00:00:00.000Z')`,
    ].map(sql => ({ sql })),
  );
  const upgradedServices = createUnopenedServices(services.database.exportBytes());
  await prepareDatabase(upgradedServices);
  const [personalBest] = await selectPersonalBests(upgradedServices, 1);
  return personalBest;
}

test.each([
  [1.1, 1],
  [9, 72],
  [9.1, 73],
  [9.9, 81],
  [9.11, 83],
  [21.16, 247],
])('a stored beep test of %p becomes %p shuttles', async (value, expected) => {
  expect(await upgradeResult(BEEP_TEST, value)).toMatchObject({
    type: { key: 'beepTest', notation: 'levelShuttle' },
    value: expected,
  });
});

test.each([0, 9.75, 82])('a stored beep test of %p is kept as a plain number', async value => {
  expect(await upgradeResult(BEEP_TEST, value)).toMatchObject({
    type: { name: 'Beep test, as typed', notation: null },
    value,
  });
});

test.each([
  [9.4, { previousValue: 76, isPlainNumber: 0 }],
  [95, { previousValue: 95, isPlainNumber: 1 }],
])('a beep test corrected from %p keeps that correction', async (previousValue, expected) => {
  const { results } = await upgradeResult(BEEP_TEST, 9.5, previousValue);
  expect(results[0].corrections).toMatchObject([expected]);
});

test('a custom body weight becomes the built-in one', async () => {
  const typeSql = "'custom.1', 'body weight', 'custom', 'KG', 'measurement', 1, 1";
  expect((await upgradeResult(typeSql, 80)).type).toMatchObject({
    name: 'Body weight',
    unit: 'kg',
    isNeutral: true,
    isCustom: false,
  });
});
