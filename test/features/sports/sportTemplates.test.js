import { readFileSync } from 'node:fs';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { positionSchema } from '../../../src/features/players/playerSchema';
import { getSportTemplate, SPORT_TEMPLATES } from '../../../src/features/sports/sportTemplates';
import { createStatSchema } from '../../../src/features/sports/statSchema';

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('there are at least 36 templates', () => {
  expect(SPORT_TEMPLATES.length).toBeGreaterThanOrEqual(36);
});

test.each(['key', 'name'])('every template has its own %s', field => {
  expect(findDuplicates(SPORT_TEMPLATES.map(template => template[field]))).toEqual([]);
});

test('no two templates have the same stats', () => {
  const statLists = SPORT_TEMPLATES.map(({ stats }) =>
    stats
      .map(stat => stat.name)
      .sort()
      .join(),
  );

  expect(findDuplicates(statLists)).toEqual([]);
});

test('the manual lists every template', () => {
  const manual = readFileSync(require.resolve('../../../docs/sports.md'), 'utf8');

  const unlistedTemplates = SPORT_TEMPLATES.filter(({ name }) => !manual.includes(`| ${name} `));

  expect(unlistedTemplates.map(template => template.name)).toEqual([]);
});

test('the icon of a custom sport exists', () => {
  expect(glyphMap[getSportTemplate('custom.1').icon]).toBeDefined();
});

describe.each(SPORT_TEMPLATES)('$name', ({ icon, positions, stats, rates }) => {
  test('has an icon that exists', () => {
    expect(glyphMap[icon]).toBeDefined();
  });

  test.each(['key', 'code', 'name'])('gives every stat and rate its own %s', field => {
    expect(findDuplicates([...stats, ...rates].map(item => item[field].toLowerCase()))).toEqual([]);
  });

  test('has stats that the stat form would accept', () => {
    expect(stats.filter(stat => !createStatSchema().isValidSync(stat))).toEqual([]);
  });

  test('has positions that the player form would accept', () => {
    expect(positions.filter(position => !positionSchema.isValidSync(position))).toEqual([]);
  });

  test('recommends from 3 to 8 stats', () => {
    const recommendedCount = stats.filter(stat => stat.recommended).length;

    expect(recommendedCount).toBeGreaterThanOrEqual(3);
    expect(recommendedCount).toBeLessThanOrEqual(8);
  });

  test('computes its rates from stats that exist', () => {
    const inputKeys = rates.flatMap(rate => rate.inputKeys);

    expect(stats.map(stat => stat.key)).toEqual(expect.arrayContaining(inputKeys));
  });

  test('does not scale a proportion', () => {
    expect(rates.filter(rate => rate.isProportion && rate.multiplier !== 1)).toEqual([]);
  });
});
