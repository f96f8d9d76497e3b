import { array, number, object } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';

export const leagueNameSchema = createNameSchema().required('Enter a name');

export const seasonSchema = createNameSchema();

export const leagueSchema = object({
  name: leagueNameSchema,
  season: seasonSchema,
  sportId: number().nullable().required('Choose a sport'),
  enabledStatIds: array(number().required()).default([]),
  customStats: array().default([]),
});
