import { expandTemplate } from './expandTemplate';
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

export const POPULAR_SPORT_KEYS = [
  'soccer',
  'basketball',
  'volleyball',
  'softball',
  'cricket',
  'golf',
];

/** The built-in sports, with defaults applied and qualified keys. See docs/sports.md. */
export const SPORT_TEMPLATES = SPORT_FAMILIES.flatMap(family =>
  family.sports.map(sport => expandTemplate(sport, family.name)),
);

const TEMPLATES_BY_KEY = new Map(SPORT_TEMPLATES.map(template => [template.key, template]));

const STAT_TEMPLATES_BY_KEY = new Map(
  SPORT_TEMPLATES.flatMap(template => template.stats).map(stat => [stat.key, stat]),
);

const CUSTOM_SPORT_TEMPLATE = expandTemplate({ key: 'custom', icon: 'whistle' }, 'Your sports');

/** Returns the template of a built-in sport, or the defaults that every custom sport shares. */
export function getSportTemplate(sportKey) {
  return TEMPLATES_BY_KEY.get(sportKey) ?? CUSTOM_SPORT_TEMPLATE;
}

/** Returns the template of a built-in stat, or undefined for a custom one. */
export function getStatTemplate(statKey) {
  return STAT_TEMPLATES_BY_KEY.get(statKey);
}
