import { groupBy, indexById } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { formatTypeLabel } from '../assessments/formatResult';

export const MIN_AXIS_COUNT = 3;
export const MAX_AXIS_COUNT = 10;
const MAX_AUTOMATIC_AXIS_COUNT = 6;

function listMostRecordedTypes(types) {
  return types
    .filter(type => type.resultCount > 0)
    .sort((left, right) => right.resultCount - left.resultCount);
}

function listFirstBuiltInTypes(types) {
  const builtInTypes = types.filter(type => !type.isCustom);
  return [...groupBy(builtInTypes, type => type.category).values()].map(([type]) => type);
}

/**
 * Returns the types of the radar's axes, in order: those of `storedTypeIds` that still exist or,
 * when it is null, the most recorded ones. Fewer than MIN_AXIS_COUNT are filled up with the most
 * recorded types, then the first built-in type of each category.
 */
export function resolveAxisTypes(types, storedTypeIds) {
  const typesById = indexById(types);
  const recordedTypes = listMostRecordedTypes(types);
  const chosenTypes =
    storedTypeIds === null
      ? recordedTypes.slice(0, MAX_AUTOMATIC_AXIS_COUNT)
      : storedTypeIds.flatMap(typeId => typesById.get(typeId) ?? []);
  const candidateTypes = new Set([
    ...chosenTypes,
    ...recordedTypes,
    ...listFirstBuiltInTypes(types),
  ]);
  return [...candidateTypes].slice(0, Math.max(chosenTypes.length, MIN_AXIS_COUNT));
}

/** Returns the name of `type`, with its unit when another of `axisTypes` has the same name. */
export function formatAxisLabel(type, axisTypes) {
  const isNameShared = axisTypes.some(
    other => other.id !== type.id && normalizeName(other.name) === normalizeName(type.name),
  );
  return isNameShared ? formatTypeLabel(type) : type.name;
}
