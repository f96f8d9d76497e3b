import { array, boolean, number, object } from 'yup';
import { createNameSchema, createNotesSchema } from '../../utils/fieldSchemas';

export const playerNameSchema = createNameSchema().required('Enter a name');

export const positionSchema = createNameSchema().required('Enter a position');

export const playerSchema = object({
  name: playerNameSchema,
  positions: array(positionSchema).default([]),
  active: boolean().default(true),
  notes: createNotesSchema(),
  leagueIds: array(number().required()),
});
