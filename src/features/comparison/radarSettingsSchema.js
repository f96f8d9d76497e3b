import { array, boolean, mixed, number, object } from 'yup';
import { MAX_AXIS_COUNT, MIN_AXIS_COUNT } from './radarMetrics';

export const radarSettingsSchema = object({
  isDefault: boolean().required(),
  typeIds: array(number().integer().required())
    .required()
    .min(MIN_AXIS_COUNT, `Choose at least ${MIN_AXIS_COUNT} metrics`)
    .max(MAX_AXIS_COUNT, `Choose at most ${MAX_AXIS_COUNT} metrics`),
  defaultPopulation: mixed(),
});
