import { array, boolean, object } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';
import { normalizeName } from '../../utils/text';

const MAX_SCORE_UNIT_LENGTH = 20;

/** A custom sport whose name differs from those of `otherSports`. Stats have their own form. */
export function createSportSchema(otherSports) {
  const usedNames = otherSports.map(sport => normalizeName(sport.name));
  return object({
    name: createNameSchema()
      .required('Enter a name')
      .test(
        'unique',
        'There is already a sport with this name',
        name => !usedNames.includes(normalizeName(name)),
      ),
    hasScore: boolean().required(),
    scoreUnit: createNameSchema(MAX_SCORE_UNIT_LENGTH).when('hasScore', {
      is: true,
      then: schema => schema.required('Say what the score counts, like points'),
      otherwise: schema => schema.transform(() => ''),
    }),
    stats: array().default([]),
  });
}
