import { object, string } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';
import { CATEGORY_KEYS } from './categories';
import { formatDirection } from './formatResult';

const MAX_UNIT_LENGTH = 12;

/** The stored unit of every duration. */
export const DURATION_UNIT = 's';

export const RESULT_TYPE_OPTIONS = [
  { value: 'measurement', label: 'A number' },
  { value: 'duration', label: 'A time' },
];

/** The `fields` of a type that each value of the form's `direction` stands for. */
export const TYPE_DIRECTION_OPTIONS = [
  { value: 'higher', fields: { higherIsBetter: true, isNeutral: false } },
  { value: 'lower', fields: { higherIsBetter: false, isNeutral: false } },
  { value: 'neither', fields: { higherIsBetter: true, isNeutral: true } },
].map(option => ({ ...option, label: formatDirection(option.fields) }));

export const typeNameSchema = createNameSchema().required('Enter a name');

export const unitSchema = createNameSchema(MAX_UNIT_LENGTH);

export const assessmentTypeSchema = object({
  name: typeNameSchema,
  category: string().oneOf(CATEGORY_KEYS).required(),
  valueType: string()
    .oneOf(RESULT_TYPE_OPTIONS.map(option => option.value))
    .required(),
  unit: unitSchema.when('valueType', {
    is: 'duration',
    then: schema => schema.transform(() => DURATION_UNIT),
  }),
  notation: string().required(),
  direction: string().required('Choose which way is better'),
});
