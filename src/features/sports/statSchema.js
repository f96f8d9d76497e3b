import { boolean, number, object, string } from 'yup';
import { createNameSchema } from '../../utils/fieldSchemas';
import { normalizeName } from '../../utils/text';

export const MAX_STAT_CODE_LENGTH = 5;

export const VALUE_TYPE_OPTIONS = [
  { value: 'count', label: 'Count', description: 'Adds up over the season, like goals.' },
  {
    value: 'measurement',
    label: 'Measure',
    description: 'Averaged over the games where you enter it, like golf strokes.',
  },
  {
    value: 'duration',
    label: 'Time',
    description: 'Minutes and seconds, averaged like a race time.',
  },
];

// A stat's name heads its CSV column, after the columns that have these names.
const RESERVED_NAMES = ['game id', 'date', 'opponent', 'player id', 'player'];

const statNameSchema = createNameSchema()
  .required('Enter a name')
  .test(
    'reserved',
    'Exports already use this name. Choose another',
    name => !RESERVED_NAMES.includes(normalizeName(name)),
  );

const statCodeSchema = createNameSchema(MAX_STAT_CODE_LENGTH).required('Enter a short code');

/** Returns the stat of `stats` whose `field` equals `text`, ignoring case and spacing. */
export function findStatByText(stats, field, text) {
  return stats.find(stat => normalizeName(stat[field]) === normalizeName(text));
}

/** A custom stat whose name and code differ from those of `otherStats`. */
export function createStatSchema(otherStats = []) {
  return object({
    id: number(),
    name: statNameSchema.test(
      'unique',
      'There is already a stat with this name',
      name => !findStatByText(otherStats, 'name', name),
    ),
    code: statCodeSchema.test('unique', (code, context) => {
      const otherStat = findStatByText(otherStats, 'code', code);
      // A message function keeps yup from interpolating "${...}" in the user's text.
      return (
        !otherStat ||
        context.createError({ message: () => `${otherStat.name} already uses this code` })
      );
    }),
    valueType: string()
      .oneOf(VALUE_TYPE_OPTIONS.map(option => option.value))
      .default('count'),
    higherIsBetter: boolean().default(true),
    isScoring: boolean().default(false),
  });
}
