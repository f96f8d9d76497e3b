import { PLAYER_STAT_HEADERS } from '../../../src/features/export/csvLayouts';
import { createStatSchema } from '../../../src/features/sports/statSchema';

test.each(Object.values(PLAYER_STAT_HEADERS))(
  'a stat cannot be named like the CSV column %s',
  header => {
    expect(createStatSchema().isValidSync({ name: header, code: 'X' })).toBe(false);
  },
);
