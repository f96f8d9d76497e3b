import { createNameSchema } from '../../utils/fieldSchemas';
import { playerSchema } from '../players/playerSchema';
import { listDistinctPositions } from '../players/positions';

const POSITION_SEPARATOR_PATTERN = /[,;]/;

/** `positionText` holds positions that are typed but not yet added to `positions`. */
export const playerFormSchema = playerSchema.shape({ positionText: createNameSchema() });

/** Returns `positions` followed by the new ones among the comma-separated `positionText`. */
export function addTypedPositions(positions, positionText) {
  const typedPositions = positionText
    .split(POSITION_SEPARATOR_PATTERN)
    .map(text => createNameSchema().cast(text))
    .filter(Boolean);
  return listDistinctPositions([...positions, ...typedPositions]);
}
