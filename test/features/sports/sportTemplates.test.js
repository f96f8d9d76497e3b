import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { positionSchema } from '../../../src/features/players/playerSchema';
import {
  getSportTemplate,
  getStatTemplate,
  SPORT_TEMPLATES,
} from '../../../src/features/sports/sportTemplates';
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

test('the icon of a custom sport exists', () => {
  expect(glyphMap[getSportTemplate('custom.1').icon]).toBeDefined();
});

/** Returns "Sport: fault" for each fault that `listFaults` finds in any template. */
function collectFaults(listFaults) {
  return SPORT_TEMPLATES.flatMap(template =>
    listFaults(template).map(fault => `${template.name}: ${fault.key ?? fault}`),
  );
}

test('every template has an icon that exists', () => {
  expect(collectFaults(({ icon }) => (glyphMap[icon] ? [] : [icon]))).toEqual([]);
});

test.each(['key', 'code', 'name'])('no two stats or rates of a template share a %s', field => {
  const faults = collectFaults(({ stats, rates, differences }) =>
    findDuplicates([...stats, ...rates, ...differences].map(item => item[field].toLowerCase())),
  );

  expect(faults).toEqual([]);
});

test('the stat form would accept every stat', () => {
  const schema = createStatSchema();

  expect(collectFaults(({ stats }) => stats.filter(stat => !schema.isValidSync(stat)))).toEqual([]);
});

test('the player form would accept every position', () => {
  const faults = collectFaults(({ positions }) =>
    positions.filter(position => !positionSchema.isValidSync(position)),
  );

  expect(faults).toEqual([]);
});

test('every template recommends at least 3 stats', () => {
  const faultyTemplates = SPORT_TEMPLATES.filter(
    ({ stats }) => stats.filter(stat => stat.recommended).length < 3,
  );

  expect(faultyTemplates.map(template => template.name)).toEqual([]);
});

test('a template refers only to stats that it has', () => {
  const faults = collectFaults(({ key, stats, ...template }) => {
    const { roles, constraints, rates, figures, differences, concededKey, liveScoring } = template;
    const references = JSON.stringify([
      roles.map(role => [role.statKeys, role.workloadKey]),
      stats.map(stat => stat.terms),
      rates.map(rate => rate.inputKeys),
      figures.map(figure => figure.statKeys),
      differences.map(difference => difference.terms),
      constraints,
      concededKey,
      liveScoring,
    ]).match(new RegExp(`${key}\\.\\w+`, 'g'));
    return (references ?? []).filter(statKey => !stats.some(stat => stat.key === statKey));
  });

  expect(faults).toEqual([]);
});

test('no stat is in two roles', () => {
  expect(
    collectFaults(({ roles }) => findDuplicates(roles.flatMap(role => role.statKeys))),
  ).toEqual([]);
});

test('no derived stat is an input of another', () => {
  const faults = collectFaults(({ stats }) =>
    stats
      .flatMap(stat => stat.terms ?? [])
      .map(term => getStatTemplate(term.statKey))
      .filter(input => input.terms),
  );

  expect(faults).toEqual([]);
});

test('no proportion is scaled', () => {
  const faults = collectFaults(({ rates }) =>
    rates.filter(rate => rate.isProportion && rate.multiplier !== 1),
  );

  expect(faults).toEqual([]);
});
