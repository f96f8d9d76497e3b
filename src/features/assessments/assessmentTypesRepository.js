import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { normalizeName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { CATEGORY_KEYS } from './categories';
import { formatTypeLabel } from './formatResult';

const COLUMNS = [
  'id',
  'key',
  'name',
  'category',
  'unit',
  'valueType',
  'higherIsBetter',
  'isCustom',
];

function parseTypeRow(row) {
  return { ...row, higherIsBetter: row.higherIsBetter === 1, isCustom: row.isCustom === 1 };
}

/** Returns types in category order, then creation order, with the columns in `extraColumns`. */
async function selectTypes(database, extraColumns = []) {
  const rows = await database.selectRows(
    `SELECT ${[...COLUMNS, ...extraColumns].join(', ')} FROM AssessmentType ORDER BY id`,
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

/** Inserts custom types: `[{id, name, category, unit, valueType, higherIsBetter}]`. */
export function buildTypeInsertCommand(types) {
  const rows = types.map(type => ({ ...type, key: `custom.${type.id}`, isCustom: true }));
  return buildInsertCommand('AssessmentType', COLUMNS, rows);
}

function assertCustom(type) {
  if (!type?.isCustom) {
    throw new UserFacingError('Only your own assessments can be changed.');
  }
}

function buildTypeUpdateCommand(storedType, { name, category, unit, valueType, higherIsBetter }) {
  assertCustom(storedType);
  const isUnitChanged = unit !== storedType.unit || valueType !== storedType.valueType;
  if (isUnitChanged && storedType.resultCount > 0) {
    throw new UserFacingError('The unit can’t change once an assessment has results.');
  }
  return {
    sql: `UPDATE AssessmentType
      SET name = ?, category = ?, unit = ?, valueType = ?, higherIsBetter = ? WHERE id = ?`,
    params: [name, category, unit, valueType, higherIsBetter, storedType.id],
  };
}

/** Inserts or updates a custom type and returns its id. */
export async function saveCustomType(services, { id, ...fields }) {
  const { database } = services;
  const types = await selectAssessmentTypes(services);
  const duplicate = types.find(
    type => type.id !== id && getTypeIdentity(type) === getTypeIdentity(fields),
  );
  if (duplicate) {
    throw new UserFacingError(
      `There is already an assessment called ${formatTypeLabel(duplicate)}.`,
    );
  }

  const typeId = id ?? (await createIdGenerator(database, 'AssessmentType'))();
  const storedType = types.find(type => type.id === id);
  await database.executeTransaction([
    id
      ? buildTypeUpdateCommand(storedType, fields)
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
