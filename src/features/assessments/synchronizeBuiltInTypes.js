import { buildInsertCommand } from '../../database/buildInsertCommand';
import { TYPE_COLUMNS } from './assessmentTypesRepository';
import { BUILT_IN_TYPES } from './builtInTypes';

/**
 * Inserts the built-in types that are missing and updates the name and category of the others.
 * The columns that give stored results their meaning are never updated.
 */
export async function synchronizeBuiltInTypes({ database }, builtInTypes = BUILT_IN_TYPES) {
  const storedTypes = await database.selectRows(
    'SELECT key, name, category FROM AssessmentType WHERE NOT isCustom',
  );
  const storedTypeByKey = new Map(storedTypes.map(type => [type.key, type]));
  const changedTypes = builtInTypes.filter(type => {
    const storedType = storedTypeByKey.get(type.key);
    return storedType?.name !== type.name || storedType.category !== type.category;
  });
  if (changedTypes.length === 0) {
    return;
  }
  await database.executeTransaction([
    buildInsertCommand(
      'AssessmentType',
      TYPE_COLUMNS,
      changedTypes.map(type => ({ ...type, isCustom: false })),
      'ON CONFLICT (key) DO UPDATE SET name = excluded.name, category = excluded.category',
    ),
  ]);
}
