import { parseValue } from '../../../utils/numberParsing';

const LEVELS = { valueType: 'measurement', notation: 'levelShuttle' };

/**
 * Returns the `[name, unit]` of the type of an exported result. Format 1 stored any number as a beep
 * test; one that is no level and shuttle belongs to the type that the migration gives it.
 */
export function resolveExportedType([name, unit], valueText) {
  const isFormat1BeepTest = name === 'Beep test' && unit === 'level';
  return isFormat1BeepTest && !parseValue(valueText, LEVELS).value
    ? ['Beep test, as typed', '']
    : [name, unit];
}
