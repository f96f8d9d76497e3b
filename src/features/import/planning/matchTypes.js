import { groupBy } from '../../../utils/collections';
import { DURATION_UNIT } from '../../assessments/assessmentTypeSchema';
import { getTypeIdentity } from '../../assessments/assessmentTypesRepository';
import { BUILT_IN_TYPES } from '../../assessments/builtInTypes';
import { normalizeHeader } from '../fileKinds';
import { assertWithinLimit } from '../limits';
import { normalizeUnit, splitUnit } from '../reading/valueCells';
import { CREATE } from './choices';

/** The scope of the ImportAlias rows whose name is an assessment's name and unit, on two lines. */
export const TYPE_SCOPE = 'types';

const BRACKETED_UNIT_PATTERN = /^([^([（]+)[([（]([^)\]）]+)[)\]）](.*)$/;
const TRIAL_PATTERN = /(?:^|[\s,-]+)(?:(?:trial|attempt|try|run|t|#) ?)?[1-9]$/i;
const NAMED_TRIAL_PATTERN = /(trial|attempt|try|#) ?[1-9]\b/i;

const NAME_SYNONYMS = new Map([
  ['bleeptest', 'beeptest'],
  ['bench', 'benchpress'],
  ['backsquat', 'squat'],
  ['milerun', '1milerun'],
  ['pressups', 'pushups'],
  ['standinglongjump', 'broadjump'],
  ['vert', 'verticaljump'],
  ['weight', 'bodyweight'],
]);

/** Returns a key that is equal for "20m sprint" and "20 m sprint", or "Push ups" and "Push-ups". */
function getLooseName(name) {
  const key = normalizeHeader(name);
  return NAME_SYNONYMS.get(key) ?? key;
}

/** Reads "20m sprint 1 (s)" as its `name` and `unit`. `trialName` is the name without a trial number. */
export function parseTypeHeader(header) {
  const [, start, bracketText, end] = BRACKETED_UNIT_PATTERN.exec(header) ?? [];
  const hasUnit = start !== undefined && !NAMED_TRIAL_PATTERN.test(bracketText);
  const { text, unit } = hasUnit
    ? { text: `${start.trim()} ${end.trim()}`, unit: bracketText }
    : splitUnit(header.replace(/[()[\]]/g, ''));
  // In "10m" the unit is that of the course, not of its results.
  const isDistance = !hasUnit && /^[\d.,\s]+$/.test(text);
  const name = isDistance ? header : text.trim();
  return { name, unit: isDistance ? '' : unit, trialName: name.replace(TRIAL_PATTERN, '') };
}

export function isTrialHeader(header) {
  const { name, trialName } = parseTypeHeader(header);
  return name !== trialName;
}

/** Tells whether `header` is a built-in assessment, with or without a unit or trial number. */
export function isBuiltInTypeHeader(header) {
  const key = getLooseName(parseTypeHeader(header).trialName);
  return BUILT_IN_TYPES.some(type => getLooseName(type.name) === key);
}

/** Returns the stored types that results in `unit` may be stored as. */
export function listCompatibleTypes(unit, types) {
  const storedUnit = normalizeUnit(unit);
  return types.filter(
    type =>
      unit === '' ||
      normalizeUnit(type.unit) === storedUnit ||
      (type.valueType === 'duration' && storedUnit === 'min'),
  );
}

export function listSameNameTypes(name, types) {
  return types.filter(type => getLooseName(type.name) === getLooseName(name));
}

/** Returns a type id, CREATE, or null when the file has no unit and the name fits several types. */
function detectTarget(spelling, { types, importAliases }) {
  const identity = getTypeIdentity(spelling);
  const alias = importAliases.find(({ scope, name }) => {
    const [aliasName, unit] = name.split('\n');
    return scope === TYPE_SCOPE && getTypeIdentity({ name: aliasName, unit }) === identity;
  });
  const type =
    types.find(other => getTypeIdentity(other) === identity) ??
    types.find(({ id }) => id === alias?.target);
  const candidates = type
    ? [type]
    : listCompatibleTypes(spelling.unit, listSameNameTypes(spelling.name, types));
  return candidates.length > 1 && spelling.unit === '' ? null : (candidates[0]?.id ?? CREATE);
}

function defineType(spellings, { id, definitionKey, definition }) {
  const [{ name, unit }] = spellings;
  const findStated = field => spellings.find(spelling => spelling[field] !== null)?.[field];
  const samples = spellings.flatMap(spelling => spelling.samples);
  const isTimed = unit === '' || normalizeUnit(unit) === DURATION_UNIT;
  const isClockTime = spellings.some(spelling => spelling.hasClockValue) || unit.includes(':');
  const isDuration = isTimed && (isClockTime || findStated('notation') !== undefined);
  const valueType = definition?.valueType ?? (isDuration ? 'duration' : 'measurement');
  const isInSeconds = valueType === 'duration' || normalizeUnit(unit) === DURATION_UNIT;
  const direction =
    definition?.direction ?? findStated('direction') ?? (isInSeconds ? 'lower' : 'higher');
  return {
    id,
    definitionKey,
    name,
    unit: valueType === 'duration' ? DURATION_UNIT : unit,
    category: findStated('category') ?? 'custom',
    samples,
    canBeDuration: isTimed,
    valueType,
    notation: valueType === 'duration' ? (findStated('notation') ?? 'minutes') : null,
    direction,
    higherIsBetter: direction !== 'lower',
    isNeutral: direction === 'neither',
    isNew: true,
  };
}

/**
 * Matches `spellings` (see readResults) with stored types, by name and unit, and gives each its
 * `type`. Each of `matches` has a `target` (a type id, CREATE, or null until the user decides) and
 * a `type`, which is provisional in the last case. `findRenamedType(spelling)` may return the id of
 * the type that an unknown name stands for.
 */
export function matchTypes(spellings, { context, choices, findRenamedType }) {
  const spellingsByKey = groupBy(spellings, spelling => {
    // Stored types that differ only in the unit's spelling stay apart.
    const target = detectTarget(spelling, context);
    return `type ${typeof target === 'number' ? target : `${getLooseName(spelling.name)}\n${normalizeUnit(spelling.unit)}`}`;
  });
  assertWithinLimit('assessments', spellingsByKey.size);
  const matches = [...spellingsByKey].map(([key, ownSpellings], index) => {
    const [{ name, unit }] = ownSpellings;
    const detectedTarget = detectTarget({ name, unit }, context);
    const renamedTypeId = detectedTarget === CREATE && findRenamedType(ownSpellings[0]);
    const target = choices.types[key] ?? (renamedTypeId || detectedTarget);
    const type =
      context.types.find(({ id }) => id === target) ??
      defineType(ownSpellings, {
        id: context.nextIds.AssessmentType + index,
        definitionKey: key,
        definition: choices.definitions[key],
      });
    ownSpellings.forEach(spelling => Object.assign(spelling, { type }));
    const canCreate = !context.types.some(
      other => getTypeIdentity(other) === getTypeIdentity({ name, unit }),
    );
    return { key, name, unit, target, type, spellings: ownSpellings, canCreate };
  });
  const newTypes = matches.filter(({ target }) => target === CREATE).map(({ type }) => type);
  return { matches, newTypes };
}
