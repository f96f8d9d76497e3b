import { array, mixed, number, object } from 'yup';
import { MAX_AXIS_COUNT, MIN_AXIS_COUNT } from './radarMetrics';

function createMetricsSchema(scopeText) {
  return array(number().integer().required())
    .nullable()
    .min(MIN_AXIS_COUNT, `Choose at least ${MIN_AXIS_COUNT} metrics ${scopeText}`)
    .max(MAX_AXIS_COUNT, `Choose at most ${MAX_AXIS_COUNT} metrics ${scopeText}`);
}

export const radarSettingsSchema = object({
  playerTypeIds: createMetricsSchema('for this player'),
  defaultTypeIds: createMetricsSchema('for the default'),
  defaultPopulation: mixed(),
});
