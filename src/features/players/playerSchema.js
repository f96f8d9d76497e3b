import { array, boolean, number, object } from 'yup';
import { createNameSchema, createNotesSchema } from '../../utils/fieldSchemas';

export const playerNameSchema = createNameSchema().required('Enter a name');

export const positionSchema = createNameSchema().required('Enter a position');

/** Up to 3 digits, or blank. */
export const shirtNumberSchema = createNameSchema().matches(
  /^\d{0,3}$/,
  'A shirt number has up to 3 digits',
);

export const sheetLineSchema = object({
  name: playerNameSchema,
  shirtNumber: shirtNumberSchema,
  position: createNameSchema(),
});

export const playerSchema = object({
  name: playerNameSchema,
  positions: array(positionSchema).default([]),
  active: boolean().default(true),
  notes: createNotesSchema(),
  leagueIds: array(number().required()),
});
