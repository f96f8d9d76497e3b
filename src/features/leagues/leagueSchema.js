import { array, number, object } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';

/** A league in one of `sports`. Custom stats are validated by their own form. */
export function createLeagueSchema(sports) {
  return object({
    name: createNameSchema().required('Enter a name'),
    season: createNameSchema(),
    sportId: number()
      .nullable()
      .test('exists', 'Choose a sport', sportId => sports.some(sport => sport.id === sportId)),
    enabledStatIds: array(number().required()).default([]),
    customStats: array().default([]),
  });
}
