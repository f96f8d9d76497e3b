import { boolean, number, object, string } from 'yup';
import { createNameSchema, createNumberTextSchema } from '../../utils/fieldSchemas';
import { parseScore } from '../../utils/numberParsing';
import { isSameName, normalizeName } from '../../utils/text';
import { getStoredName } from './statRows';

export const MAX_STAT_CODE_LENGTH = 5;

export const STAT_TYPE_OPTIONS = [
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

/** Returns the stat of `stats` whose `field`, "name" or "code", is `text`. A stored name counts too. */
export function findStatByText(stats, field, text) {
  const listTexts = stat => (field === 'code' ? [stat.code] : [stat.name, getStoredName(stat)]);
  return stats.find(stat => listTexts(stat).some(statText => isSameName(statText, text)));
}

export function canAddToScore({ valueType, isScoring }) {
  return valueType === 'count' && isScoring;
}

/**
 * A custom stat whose name and code differ from those of `otherStats`. The optional `editedStat` can
 * keep its own, which an app update may have made equal to another's.
 */
export function createStatSchema(otherStats = [], editedStat) {
  const findDuplicate = (field, text) =>
    editedStat?.[field] === text ? undefined : findStatByText(otherStats, field, text);
  return object({
    id: number(),
    name: statNameSchema.test(
      'unique',
      'There is already a stat with this name',
      name => !findDuplicate('name', name),
    ),
    code: statCodeSchema.test('unique', (code, context) => {
      const otherStat = findDuplicate('code', code);
      // A message function keeps yup from interpolating "${...}" in the user's text.
      return (
        !otherStat ||
        context.createError({ message: () => `${otherStat.name} already uses this code` })
      );
    }),
    valueType: string()
      .oneOf(STAT_TYPE_OPTIONS.map(option => option.value))
      .default('count'),
    higherIsBetter: boolean().default(true),
    isScoring: boolean().default(false),
    ranksByBest: boolean().default(false),
    pointValueText: string().when(['valueType', 'isScoring'], ([valueType, isScoring], schema) =>
      canAddToScore({ valueType, isScoring }) ? createNumberTextSchema(parseScore) : schema,
    ),
  });
}
