import { array, number, object } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';
import { normalizeName } from '../../utils/text';

/** A group whose name differs from those of `otherGroups`. */
export function createGroupSchema(otherGroups) {
  const usedNames = otherGroups.map(group => normalizeName(group.name));
  return object({
    name: createNameSchema()
      .required('Enter a name for the group')
      .test(
        'unique',
        'There is already a group with this name',
        name => !usedNames.includes(normalizeName(name)),
      ),
    playerIds: array(number().integer().required()).ensure(),
  });
}
