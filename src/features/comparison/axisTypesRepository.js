import { selectTypeDefinitions } from '../assessments/assessmentTypesRepository';
import { selectAssessedCounts } from '../assessments/latestResultsRepository';
import { listAutomaticTypes, listAxisTypes, fillAxisTypes, MIN_AXIS_COUNT } from './radarMetrics';

/**
 * Returns the types of a radar's axes, in order: those of `storedTypeIds` that can be an axis or,
 * when it is null, the automatic ones of `playerIds` in the population of `memberIds`.
 */
export async function selectAxisTypes(services, { storedTypeIds, playerIds, memberIds }) {
  const types = await selectTypeDefinitions(services);
  const storedTypes = listAxisTypes(types, storedTypeIds ?? []);
  if (storedTypes.length >= MIN_AXIS_COUNT) {
    return storedTypes;
  }
  const automaticTypes = listAutomaticTypes(types, {
    playerCounts: await selectAssessedCounts(services, playerIds),
    populationCounts: await selectAssessedCounts(services, memberIds),
  });
  return storedTypeIds === null ? automaticTypes : fillAxisTypes(storedTypes, automaticTypes);
}
