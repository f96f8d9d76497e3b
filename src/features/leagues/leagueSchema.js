import { array, number, object, string } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';
import { isSameName } from '../../utils/text';

export function hasSameTitle(left, right) {
  return ['name', 'season'].every(field => isSameName(left[field], right[field]));
}

/**
 * A league in one of `sports`, whose name or season differs from that of the optional
 * `previousLeague`. Custom stats are validated by their own form.
 */
export function createLeagueSchema(sports, previousLeague) {
  return object({
    name: createNameSchema().required('Enter a name'),
    season: createNameSchema().test(
      'distinct',
      'Name the new season, so you can tell the two apart',
      (_season, { parent }) => !previousLeague || !hasSameTitle(parent, previousLeague),
    ),
    teamName: createNameSchema(),
    teamColor: string().nullable(),
    sportId: number()
      .nullable()
      .test('exists', 'Choose a sport', sportId => sports.some(sport => sport.id === sportId)),
    enabledStatIds: array(number().required()).default([]),
    customStats: array().default([]),
  });
}
