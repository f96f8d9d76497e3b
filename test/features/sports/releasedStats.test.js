import { getStatTemplate } from '../../../src/features/sports/sportTemplates';
import { createUnopenedServices } from '../../support/createTestServices';
import { readFixture } from '../../support/openFixture';

function getIdentity({ key, name, valueType, higherIsBetter, isScoring }) {
  return {
    key,
    name,
    valueType,
    higherIsBetter: Boolean(higherIsBetter),
    isScoring: Boolean(isScoring),
  };
}

test('every built-in stat of format 1 keeps its key, name, type and direction', async () => {
  const { database } = createUnopenedServices(readFixture('version1-full.sqlite'));
  await database.openDatabase();

  const releasedStats = await database.selectRows(
    "SELECT * FROM StatDef WHERE key NOT LIKE 'custom.%'",
  );

  expect(releasedStats.length).toBeGreaterThan(500);
  expect(releasedStats.map(stat => getIdentity(getStatTemplate(stat.key)))).toEqual(
    releasedStats.map(getIdentity),
  );
});
