import { batAndBallSports } from './templates/batAndBallSports';
import { courtSports } from './templates/courtSports';
import { footballSports } from './templates/footballSports';
import { netSports } from './templates/netSports';
import { targetSports } from './templates/targetSports';

const SPORT_FAMILIES = [
  { name: 'Football', sports: footballSports },
  { name: 'Court', sports: courtSports },
  { name: 'Net', sports: netSports },
  { name: 'Bat and ball', sports: batAndBallSports },
  { name: 'Target', sports: targetSports },
];

const STAT_DEFAULTS = {
  valueType: 'count',
  higherIsBetter: true,
  recommended: false,
  isScoring: false,
};

function expandRate(sport, { numerators, denominators, qualifiers = denominators, ...rate }) {
  const getStatKeys = localKeys => localKeys.map(localKey => `${sport.key}.${localKey}`);
  const format = rate.format ?? 'percent';
  return {
    key: `${sport.key}.${rate.code}`,
    format,
    multiplier: 1,
    isProportion: format === 'percent',
    higherIsBetter: true,
    denominatorLabel: sport.stats.find(stat => stat.key === denominators[0]).name.toLowerCase(),
    ...rate,
    numeratorKeys: getStatKeys(numerators),
    denominatorKeys: getStatKeys(denominators),
    qualifyingKeys: getStatKeys(qualifiers),
  };
}

function expandTemplate(sport, family) {
  return {
    aliases: [],
    ...sport,
    family,
    stats: sport.stats.map(stat => ({
      ...STAT_DEFAULTS,
      ...stat,
      key: `${sport.key}.${stat.key}`,
    })),
    rates: sport.rates.map(rate => expandRate(sport, rate)),
  };
}

/** The built-in sports, with defaults applied and qualified keys. See docs/sports.md. */
export const SPORT_TEMPLATES = SPORT_FAMILIES.flatMap(family =>
  family.sports.map(sport => expandTemplate(sport, family.name)),
);

const TEMPLATES_BY_KEY = new Map(SPORT_TEMPLATES.map(template => [template.key, template]));

const CUSTOM_SPORT_TEMPLATE = {
  family: 'Your sports',
  aliases: [],
  icon: 'whistle',
  positions: [],
  rates: [],
};

/** Returns the attributes of a sport that are not stored: family, aliases, icon, positions, rates. */
export function getSportTemplate(sportKey) {
  return TEMPLATES_BY_KEY.get(sportKey) ?? CUSTOM_SPORT_TEMPLATE;
}
