import { boolean, object, string } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';
import { CATEGORY_KEYS } from './categories';

const MAX_UNIT_LENGTH = 12;

/** The stored unit of every duration. */
export const DURATION_UNIT = 's';

export const typeNameSchema = createNameSchema().required('Enter a name');

export const unitSchema = createNameSchema(MAX_UNIT_LENGTH);

export const assessmentTypeSchema = object({
  name: typeNameSchema,
  category: string().oneOf(CATEGORY_KEYS).required(),
  valueType: string().oneOf(['measurement', 'duration']).required(),
  unit: unitSchema.when('valueType', {
    is: 'duration',
    then: schema => schema.transform(() => DURATION_UNIT),
  }),
  higherIsBetter: boolean().required(),
});
