import { groupBy } from '../../../utils/collections';
import { normalizeName } from '../../../utils/text';
import { DURATION_UNIT } from '../../assessments/assessmentTypeSchema';
import { getTypeIdentity } from '../../assessments/assessmentTypesRepository';
import { CREATE } from './choices';

// Other spellings of the same unit. No value is ever converted between units.
const UNIT_SPELLINGS = {
  cm: ['centimetres', 'centimeters'],
  ft: ['feet'],
  in: ['inch', 'inches'],
  kg: ['kgs', 'kilograms'],
  lb: ['lbs', 'pounds'],
  m: ['metres', 'meters'],
  s: ['sec', 'secs', 'seconds', 'min:sec', 'mm:ss'],
};

function normalizeUnit(unit) {
  const unitKey = normalizeName(unit);
  return Object.keys(UNIT_SPELLINGS).find(key => UNIT_SPELLINGS[key].includes(unitKey)) ?? unitKey;
}

function getLooseIdentity({ name, unit }) {
  return getTypeIdentity({ name, unit: normalizeUnit(unit) });
}

/** Returns the stored types that results in `unit` may be stored as. */
export function listCompatibleTypes(unit, types) {
  return types.filter(type => unit === '' || normalizeUnit(type.unit) === normalizeUnit(unit));
}

/** Returns a type id, CREATE, or null when the file has no unit and the name suggests one. */
function detectTarget({ name, unit }, types) {
  const type =
    types.find(other => getTypeIdentity(other) === getTypeIdentity({ name, unit })) ??
    types.find(other => getLooseIdentity(other) === getLooseIdentity({ name, unit }));
  if (type) {
    return type.id;
  }
  const hasNamesake = types.some(other => normalizeName(other.name) === normalizeName(name));
  return unit === '' && hasNamesake ? null : CREATE;
}

function defineType(resultRows, { id, definitionKey, definition }) {
  const [{ name, unit }] = resultRows;
  const findStated = field => resultRows.find(resultRow => resultRow[field] !== null)?.[field];
  const isTimed = unit === '' || normalizeUnit(unit) === DURATION_UNIT;
  const hasClockValue = resultRows.some(({ valueText }) => valueText.includes(':'));
  const valueType =
    definition?.valueType ?? (isTimed && hasClockValue ? 'duration' : 'measurement');
  const isInSeconds = valueType === 'duration' || normalizeUnit(unit) === DURATION_UNIT;
  return {
    id,
    definitionKey,
    name,
    unit: valueType === 'duration' ? DURATION_UNIT : unit,
    category: findStated('category') ?? 'custom',
    samples: resultRows.slice(0, 3).map(({ valueText }) => valueText),
    canBeDuration: isTimed,
    valueType,
    higherIsBetter: definition?.higherIsBetter ?? findStated('higherIsBetter') ?? !isInSeconds,
    isNew: true,
  };
}

/**
 * Matches the assessments that `resultRows` name with stored types, by name and unit. Each of
 * `matches` has a `target` (a type id, CREATE, or null until the user decides) and a `type`,
 * which is provisional in the last case.
 */
export function matchTypes(resultRows, { types, nextIds }, choices) {
  const rowsBySpelling = groupBy(resultRows, ({ name, unit }) => `${name}\n${unit}`);
  const spellingsByKey = groupBy(rowsBySpelling.values(), ([firstRow]) => {
    // Stored types that differ only in the unit's spelling stay apart.
    const target = detectTarget(firstRow, types);
    return typeof target === 'number' ? `type ${target}` : `type ${getLooseIdentity(firstRow)}`;
  });

  const matches = [...spellingsByKey].map(([key, spellings], index) => {
    const rows = spellings.flat();
    const [{ name, unit }] = rows;
    const detectedTarget = detectTarget({ name, unit }, types);
    const target = choices.types[key] ?? detectedTarget;
    const definition = choices.definitions[key];
    const type =
      types.find(({ id }) => id === target) ??
      defineType(rows, { id: nextIds.type + index, definitionKey: key, definition });
    return { key, name, unit, target, type, rows, canCreate: typeof detectedTarget !== 'number' };
  });
  const newTypes = matches.filter(({ target }) => target === CREATE).map(({ type }) => type);
  return { matches, newTypes };
}
