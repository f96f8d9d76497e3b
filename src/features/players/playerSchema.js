import { array, boolean, number, object } from 'yup';
import { createNameSchema, createNotesSchema } from '../../utils/fieldSchemas';

export const playerNameSchema = createNameSchema().required('Enter a name');

// A CSV cell separates positions with semicolons.
export const positionSchema = createNameSchema()
  .required('Enter a position')
  .matches(/^[^;]*$/, 'Add one position at a time, without semicolons');

export const playerSchema = object({
  name: playerNameSchema,
  positions: array(positionSchema).default([]),
  active: boolean().default(true),
  notes: createNotesSchema(),
  leagueIds: array(number().required()),
});
