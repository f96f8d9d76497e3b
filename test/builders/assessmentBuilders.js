import {
  saveCustomType,
  selectAssessmentTypes,
} from '../../src/features/assessments/assessmentTypesRepository';
import { saveBatch } from '../../src/features/assessments/resultsRepository';
import { getToday } from '../../src/utils/dates';

/** Returns the type whose key is `key`; builtInTypes.js lists the keys. */
export async function findAssessmentType(services, key) {
  const types = await selectAssessmentTypes(services);
  const type = types.find(candidate => candidate.key === key);
  if (!type) {
    throw new Error(`No assessment type has the key "${key}"`);
  }
  return type;
}

export async function createCustomType(services, overrides) {
  const typeId = await saveCustomType(services, {
    name: 'Juggling',
    category: 'custom',
    unit: 'touches',
    valueType: 'measurement',
    higherIsBetter: true,
    ...overrides,
  });
  return findAssessmentType(services, `custom.${typeId}`);
}

export function recordResult(services, { date = getToday(services.clock), ...result }) {
  return saveBatch(services, { date, results: [result] });
}
