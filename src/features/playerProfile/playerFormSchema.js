import { createNameSchema } from '../../utils/fieldSchemas';
import { playerSchema } from '../players/playerSchema';

/** `positionText` holds positions that are typed but not yet added to `positions`. */
export const playerFormSchema = playerSchema.shape({ positionText: createNameSchema() });
