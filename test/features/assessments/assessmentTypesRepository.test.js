import {
  deleteCustomType,
  getTypeIdentity,
  saveCustomType,
  selectAssessmentTypes,
} from '../../../src/features/assessments/assessmentTypesRepository';
import { BUILT_IN_TYPES } from '../../../src/features/assessments/builtInTypes';
import { synchronizeBuiltInTypes } from '../../../src/features/assessments/synchronizeBuiltInTypes';
import {
  createCustomType,
  findAssessmentType,
  recordResult,
} from '../../builders/assessmentBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function createTypeWithResult() {
  const type = await createCustomType(services);
  const player = await createPlayer(services);
  await recordResult(services, { playerId: player.id, typeId: type.id, value: 40 });
  return type;
}

describe('built-in types', () => {
  test('a fresh install has at least 20', async () => {
    expect((await selectAssessmentTypes(services)).length).toBeGreaterThanOrEqual(20);
  });

  test('they cover every category', async () => {
    const categories = new Set((await selectAssessmentTypes(services)).map(type => type.category));
    expect([...categories]).toEqual([
      'speed',
      'power',
      'strength',
      'agility',
      'endurance',
      'custom',
    ]);
  });

  test('no two share a name and unit', () => {
    expect(new Set(BUILT_IN_TYPES.map(getTypeIdentity)).size).toBe(BUILT_IN_TYPES.length);
  });

  test('synchronizing an up-to-date database starts no transaction', async () => {
    const executeTransaction = jest.spyOn(services.database, 'executeTransaction');
    await synchronizeBuiltInTypes(services);
    expect(executeTransaction).not.toHaveBeenCalled();
  });

  test('a renamed type keeps its id and unit', async () => {
    const squat = await findAssessmentType(services, 'squatKg');
    await synchronizeBuiltInTypes(services, [{ ...squat, name: 'Back squat', unit: 'lb' }]);
    expect(await findAssessmentType(services, 'squatKg')).toEqual({ ...squat, name: 'Back squat' });
  });

  test('a new built-in type leaves a custom type of the same name and its results unchanged', async () => {
    const customType = await createTypeWithResult();
    const before = await dumpTables(services);
    await synchronizeBuiltInTypes(services, [{ ...customType, key: 'juggling' }]);
    const after = await dumpTables(services);
    expect({ ...after, AssessmentType: after.AssessmentType.slice(0, -1) }).toEqual(before);
  });

  test('they cannot be edited', async () => {
    const squat = await findAssessmentType(services, 'squatKg');
    await expect(saveCustomType(services, { ...squat, name: 'Mine' })).rejects.toThrow(
      'Only your own assessments',
    );
  });
});

describe('custom types', () => {
  test('the unit can change while there is no result', async () => {
    const type = await createCustomType(services);
    await saveCustomType(services, { ...type, unit: 'reps' });
    expect((await findAssessmentType(services, type.key)).unit).toBe('reps');
  });

  test('the unit cannot change once there is a result', async () => {
    const type = await createTypeWithResult();
    await expect(saveCustomType(services, { ...type, unit: 'reps' })).rejects.toThrow(
      'The unit can’t change',
    );
  });

  test('the name can change once there is a result', async () => {
    const type = await createTypeWithResult();
    await saveCustomType(services, { ...type, name: 'Keep-ups' });
    expect((await findAssessmentType(services, type.key)).name).toBe('Keep-ups');
  });

  test('the name and unit of another type are refused in any letter case', async () => {
    await expect(createCustomType(services, { name: 'SQUAT', unit: 'Kg' })).rejects.toThrow(
      'There is already an assessment called Squat (kg).',
    );
  });

  test('a type without results can be deleted', async () => {
    const type = await createCustomType(services);
    await deleteCustomType(services, type.id);
    expect(await selectAssessmentTypes(services)).toHaveLength(BUILT_IN_TYPES.length);
  });

  test('a type with results cannot be deleted', async () => {
    const type = await createTypeWithResult();
    await expect(deleteCustomType(services, type.id)).rejects.toThrow('can’t be deleted');
  });
});
