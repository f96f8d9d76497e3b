import { groupBy, indexById } from '../../utils/collections';

export const MIN_AXIS_COUNT = 3;
export const MAX_AXIS_COUNT = 10;
const MAX_AUTOMATIC_AXIS_COUNT = 6;

/** Returns the types of `typeIds`, in order, without the deleted and the neutral ones. */
export function listAxisTypes(types, typeIds) {
  const typeById = indexById(types);
  return typeIds.flatMap(typeId => typeById.get(typeId) ?? []).filter(type => !type.isNeutral);
}

/** Appends `candidateTypes` to `chosenTypes` until there are MIN_AXIS_COUNT distinct types. */
export function fillAxisTypes(chosenTypes, candidateTypes) {
  const distinctTypes = [...new Set([...chosenTypes, ...candidateTypes])];
  return distinctTypes.slice(0, Math.max(chosenTypes.length, MIN_AXIS_COUNT));
}

function listFirstBuiltInTypes(types) {
  const builtInTypes = types.filter(type => !type.isCustom);
  return [...groupBy(builtInTypes, type => type.category).values()].map(([type]) => type);
}

/**
 * Returns the player's types, those that most of the population has first, filled up with the
 * population's and then with the first built-in type of each category. Both counts are results of
 * selectAssessedCounts.
 */
export function listAutomaticTypes(types, { playerCounts, populationCounts }) {
  const scoredTypes = types.filter(type => !type.isNeutral);
  const recordedTypes = scoredTypes
    .filter(type => populationCounts.has(type.id))
    .sort((left, right) => populationCounts.get(right.id) - populationCounts.get(left.id));
  const playerTypes = recordedTypes.filter(type => playerCounts.get(type.id) > 0);
  return fillAxisTypes(playerTypes.slice(0, MAX_AUTOMATIC_AXIS_COUNT), [
    ...recordedTypes.filter(type => populationCounts.get(type.id) > 0),
    ...listFirstBuiltInTypes(scoredTypes),
  ]);
}
