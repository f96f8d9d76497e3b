import { object } from 'yup';
import { createDateSchema, createNumberTextSchema } from '../../utils/fieldSchemas';
import { parseValue } from '../../utils/numberParsing';

export function createResultSchema({ clock, type }) {
  function parseRequiredValue(text) {
    const parsed = parseValue(text, type);
    return parsed.value === null ? { error: 'Enter a result' } : parsed;
  }
  return object({
    date: createDateSchema(clock),
    valueText: createNumberTextSchema(parseRequiredValue),
  });
}
