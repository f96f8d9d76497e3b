import { boolean, object, string } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';
import { CATEGORY_KEYS } from './categories';
import { formatDirection } from './formatResult';

const MAX_UNIT_LENGTH = 12;

/** The stored unit of every duration. */
export const DURATION_UNIT = 's';

export const VALUE_TYPE_OPTIONS = [
  { value: 'measurement', label: 'A number' },
  { value: 'duration', label: 'Minutes and seconds' },
];

export const DIRECTION_OPTIONS = [true, false].map(higherIsBetter => ({
  value: higherIsBetter,
  label: formatDirection({ higherIsBetter }),
}));

export const typeNameSchema = createNameSchema().required('Enter a name');

export const unitSchema = createNameSchema(MAX_UNIT_LENGTH);

export const assessmentTypeSchema = object({
  name: typeNameSchema,
  category: string().oneOf(CATEGORY_KEYS).required(),
  valueType: string()
    .oneOf(VALUE_TYPE_OPTIONS.map(option => option.value))
    .required(),
  unit: unitSchema.when('valueType', {
    is: 'duration',
    then: schema => schema.transform(() => DURATION_UNIT),
  }),
  higherIsBetter: boolean().required('Choose which way is better'),
});
