import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { normalizeName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { selectDraftCells } from '../drafts/draftValuesRepository';
import { DURATION_UNIT } from './assessmentTypeSchema';
import { BUILT_IN_TYPES } from './builtInTypes';
import { CATEGORY_KEYS } from './categories';
import { formatTypeLabel } from './formatResult';

export const TYPE_COLUMNS = [
  'key',
  'name',
  'category',
  'unit',
  'valueType',
  'notation',
  'higherIsBetter',
  'isNeutral',
  'isCustom',
];

const BUILT_IN_TYPE_BY_KEY = new Map(BUILT_IN_TYPES.map(type => [type.key, type]));

function parseTypeRow(row) {
  const builtInType = BUILT_IN_TYPE_BY_KEY.get(row.key);
  return {
    ...row,
    higherIsBetter: row.higherIsBetter === 1,
    isNeutral: row.isNeutral === 1,
    isCustom: row.isCustom === 1,
    isTimed: row.unit === DURATION_UNIT,
    isLift: builtInType?.isLift ?? false,
    isBodyWeight: builtInType?.isBodyWeight ?? false,
    plausibleRange: builtInType?.plausibleRange ?? null,
  };
}

/** Returns types in category order, then creation order, with the columns in `extraColumns`. */
async function selectTypes(database, extraColumns = []) {
  const rows = await database.selectRows(
    `SELECT ${['id', ...TYPE_COLUMNS, ...extraColumns].join(', ')} FROM AssessmentType ORDER BY id`,
  );
  return CATEGORY_KEYS.flatMap(category =>
    rows.filter(row => row.category === category).map(parseTypeRow),
  );
}

/** Returns every type without `resultCount`, whose cost grows with the number of results. */
export function selectTypeDefinitions({ database }) {
  return selectTypes(database);
}

export function selectAssessmentTypes({ database }) {
  return selectTypes(database, [
    '(SELECT count(*) FROM AssessmentResult WHERE typeId = AssessmentType.id) AS resultCount',
  ]);
}

/** Returns a key that is equal for types with the same name and unit, ignoring letter case. */
export function getTypeIdentity({ name, unit }) {
  return `${normalizeName(name)}\n${normalizeName(unit)}`;
}

function addTypeDefaults(type) {
  const notation = type.valueType === 'duration' ? (type.notation ?? 'minutes') : null;
  return { ...type, notation, isNeutral: type.isNeutral ?? false };
}

/**
 * Inserts custom types: `[{id, name, category, unit, valueType, higherIsBetter}]`, optionally with
 * `isNeutral` and the `notation` of a duration.
 */
export function buildTypeInsertCommand(types) {
  const rows = types.map(type => ({
    ...addTypeDefaults(type),
    key: `custom.${type.id}`,
    isCustom: true,
  }));
  return buildInsertCommand('AssessmentType', ['id', ...TYPE_COLUMNS], rows);
}

function assertCustom(type) {
  if (!type?.isCustom) {
    throw new UserFacingError('Only your own assessments can be changed.');
  }
}

function buildTypeUpdateCommand(storedType, fields, draftCells) {
  const { name, category, unit, valueType, notation, higherIsBetter, isNeutral } =
    addTypeDefaults(fields);
  assertCustom(storedType);
  const isUnitChanged = unit !== storedType.unit || valueType !== storedType.valueType;
  if (isUnitChanged && storedType.resultCount > 0) {
    throw new UserFacingError('The unit can’t change once an assessment has results.');
  }
  if (isUnitChanged && draftCells.some(cell => cell.typeId === storedType.id)) {
    throw new UserFacingError(
      'The unit can’t change while an unsaved testing day has results in it.',
    );
  }
  return {
    sql: `UPDATE AssessmentType
      SET name = ?, category = ?, unit = ?, valueType = ?, notation = ?, higherIsBetter = ?,
        isNeutral = ?
      WHERE id = ?`,
    params: [name, category, unit, valueType, notation, higherIsBetter, isNeutral, storedType.id],
  };
}

/** Inserts or updates a custom type and returns its id. */
export async function saveCustomType(services, { id, ...fields }) {
  const { database } = services;
  const types = await selectAssessmentTypes(services);
  const storedType = types.find(type => type.id === id);
  // A type may keep a name that a later built-in type also has.
  const isRenamed = !storedType || getTypeIdentity(storedType) !== getTypeIdentity(fields);
  const duplicate = types.find(
    type => type.id !== id && getTypeIdentity(type) === getTypeIdentity(fields),
  );
  if (isRenamed && duplicate) {
    throw new UserFacingError(
      `There is already an assessment called ${formatTypeLabel(duplicate)}.`,
    );
  }

  const typeId = id ?? (await createIdGenerator(database, 'AssessmentType'))();
  await database.executeTransaction([
    id
      ? buildTypeUpdateCommand(storedType, fields, await selectDraftCells(services))
      : buildTypeInsertCommand([{ ...fields, id: typeId }]),
  ]);
  return typeId;
}

/** Deletes a custom type. Refuses a type that has results. */
export async function deleteCustomType(services, typeId) {
  const types = await selectAssessmentTypes(services);
  const storedType = types.find(type => type.id === typeId);
  assertCustom(storedType);
  if (storedType.resultCount > 0) {
    throw new UserFacingError('An assessment with results can’t be deleted.');
  }
  await services.database.executeTransaction([
    { sql: 'DELETE FROM AssessmentType WHERE id = ?', params: [typeId] },
  ]);
}
