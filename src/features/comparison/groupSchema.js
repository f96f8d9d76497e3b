import { array, number, object } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';

export const groupSchema = object({
  name: createNameSchema().required('Enter a name for the group'),
  playerIds: array(number().integer().required()).ensure(),
});
