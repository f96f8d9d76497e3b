import { PLAYER_STAT_HEADERS } from '../../../src/features/export/csvLayouts';
import { createStatSchema } from '../../../src/features/sports/statSchema';

test.each(Object.values(PLAYER_STAT_HEADERS))(
  'a stat cannot be named like the CSV column %s',
  header => {
    expect(createStatSchema().isValidSync({ name: header, code: 'X' })).toBe(false);
  },
);

test('an edited stat can keep a name and code that another stat also has', () => {
  const stat = { name: 'Points', code: 'PTS' };

  expect(createStatSchema([{ ...stat }], stat).isValidSync(stat)).toBe(true);
});

test('a new stat cannot take the CSV column name of another', () => {
  const otherStat = { name: 'Overs bowled', storedName: 'Balls bowled', code: 'O' };

  expect(createStatSchema([otherStat]).isValidSync({ name: 'Balls bowled', code: 'B' })).toBe(
    false,
  );
});
