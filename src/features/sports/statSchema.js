import { boolean, number, object, string } from 'yup';
import { createNameSchema, createNumberTextSchema } from '../../utils/fieldSchemas';
import { parseScore } from '../../utils/numberParsing';
import { normalizeName } from '../../utils/text';

export const MAX_STAT_CODE_LENGTH = 5;

export const VALUE_TYPE_OPTIONS = [
  { value: 'count', label: 'Count', description: 'Adds up over the season, like goals.' },
  {
    value: 'measurement',
    label: 'Measure',
    description: 'A result in itself, like golf strokes or a long jump.',
  },
  {
    value: 'duration',
    label: 'Time',
    description: 'Timed with a clock, like a race.',
  },
];

export const TIME_SCALE_OPTIONS = [
  { value: 'seconds', label: 'Seconds', description: 'Typing 28.45 means 28.45 seconds.' },
  { value: 'minutes', label: 'Minutes', description: 'Typing 6.30 means 6 minutes 30.' },
  { value: 'hours', label: 'Hours', description: 'Typing 2.15.30 means 2 hours 15 minutes 30.' },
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

export function canAddToScore({ valueType, isScoring }) {
  return valueType === 'count' && isScoring;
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
    ranksByBest: boolean().default(false),
    pointValueText: string().when(['valueType', 'isScoring'], ([valueType, isScoring], schema) =>
      canAddToScore({ valueType, isScoring }) ? createNumberTextSchema(parseScore) : schema,
    ),
  });
}
