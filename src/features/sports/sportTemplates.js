import { courtSports } from './templates/courtSports';
import { cricketSports } from './templates/cricketSports';
import { diamondSports } from './templates/diamondSports';
import { fieldSports } from './templates/fieldSports';
import { footballSports } from './templates/footballSports';
import { golfSports } from './templates/golfSports';
import { gridironSports } from './templates/gridironSports';
import { iceSports } from './templates/iceSports';
import { indoorSports } from './templates/indoorSports';
import { netSports } from './templates/netSports';
import { paddleSports } from './templates/paddleSports';
import { pubSports } from './templates/pubSports';
import { racingSports } from './templates/racingSports';
import { racketSports } from './templates/racketSports';
import { rugbySports } from './templates/rugbySports';
import { targetSports } from './templates/targetSports';
import { waterSports } from './templates/waterSports';

const SPORT_FAMILIES = [
  { name: 'Football and rugby', sports: [...footballSports, ...rugbySports, ...gridironSports] },
  { name: 'Court', sports: [...courtSports, ...indoorSports] },
  { name: 'Net and racket', sports: [...netSports, ...racketSports, ...paddleSports] },
  { name: 'Bat and ball', sports: [...diamondSports, ...cricketSports] },
  { name: 'Field', sports: fieldSports },
  { name: 'Ice', sports: iceSports },
  { name: 'Target', sports: [...golfSports, ...targetSports, ...pubSports] },
  { name: 'Water', sports: waterSports },
  { name: 'Racing', sports: racingSports },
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
    inputKeys: getStatKeys([...numerators, ...denominators, ...qualifiers]),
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
