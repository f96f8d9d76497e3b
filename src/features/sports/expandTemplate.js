import { expandLiveScoring } from './expandLiveScoring';
import { expandTerms, qualifyKey, qualifyKeys } from './templateKeys';

export const SPORT_DEFAULTS = {
  aliases: [],
  positions: [],
  hasComparableMargins: true,
  hasTwoPartScore: false,
  shootOut: { name: 'Shoot-out', phrase: 'on penalties' },
  scoringLabel: 'Games with a score',
  stats: [],
  roles: [],
  constraints: [],
  rates: [],
  figures: [],
  differences: [],
  liveScoring: {},
};

const STAT_DEFAULTS = {
  valueType: 'count',
  higherIsBetter: true,
  recommended: false,
  isScoring: false,
  ranksByBest: false,
  pointValue: null,
};

function expandRole(sport, { key, stats, workload, ...labels }) {
  return {
    ...labels,
    key: qualifyKey(sport, key),
    statKeys: qualifyKeys(sport, stats),
    workloadKey: workload ? qualifyKey(sport, workload) : null,
  };
}

function expandStat(sport, roles, { key, sumOf, range, ...stat }) {
  const statKey = qualifyKey(sport, key);
  return {
    ...STAT_DEFAULTS,
    notation: stat.valueType === 'duration' ? 'minutes' : null,
    ...stat,
    key: statKey,
    roleKey: roles.find(role => role.statKeys.includes(statKey))?.key ?? null,
    terms: sumOf ? expandTerms(sport, sumOf) : null,
    plausibleRange: range ? { min: range[0], max: range[1] } : null,
  };
}

function expandRatio(sport, { stats, roles }, rate) {
  const {
    numerators,
    denominators,
    requiresNumerator,
    requiresDenominator,
    format = 'percent',
    ...options
  } = rate;
  const findStat = term => stats.find(stat => stat.key === term.statKey);
  const numeratorTerms = expandTerms(sport, numerators);
  const denominatorTerms = expandTerms(sport, denominators);
  const denominatorStat = findStat(denominatorTerms[0]);
  const role = roles.find(({ key }) => key === denominatorStat.roleKey);
  const isProportion = options.isProportion ?? format === 'percent';
  const denominatorKeys = denominatorTerms.map(term => term.statKey);
  const inputKeys = [...new Set([...numeratorTerms.map(term => term.statKey), ...denominatorKeys])];
  return {
    format,
    multiplier: 1,
    higherIsBetter: true,
    denominatorLabel: denominatorStat.name.toLowerCase(),
    zeroDenominatorLabel: null,
    ...options,
    key: qualifyKey(sport, rate.code),
    isProportion,
    roleKey: denominatorStat.roleKey,
    numeratorTerms,
    denominatorTerms,
    inputKeys,
    countedKeys:
      isProportion || requiresDenominator ? denominatorKeys : (role?.statKeys ?? inputKeys),
    // A blank count adds nothing, whereas a blank measurement is unknown.
    requiredKeys: numeratorTerms
      .map(findStat)
      .filter(stat => requiresNumerator || stat.valueType !== 'count')
      .map(stat => stat.key),
    addends: [],
  };
}

function expandRate(sport, model, rate) {
  if (!rate.sumOf) {
    return expandRatio(sport, model, rate);
  }
  const addends = sport.rates
    .filter(other => rate.sumOf.includes(other.code))
    .map(other => expandRatio(sport, model, other));
  return {
    ...addends[0],
    key: qualifyKey(sport, rate.code),
    code: rate.code,
    name: rate.name,
    isProportion: false,
    numeratorTerms: [],
    denominatorTerms: [],
    inputKeys: [...new Set(addends.flatMap(addend => addend.inputKeys))],
    addends,
  };
}

function expandConstraint(sport, { parts, whole, isWholeOptional = false }) {
  return { parts: expandTerms(sport, parts), wholeKey: qualifyKey(sport, whole), isWholeOptional };
}

/** Successes cannot exceed attempts. The attempts may be blank, as the rate then omits the game. */
function listImpliedConstraints(rates) {
  return rates
    .filter(rate => rate.isProportion && rate.denominatorTerms.length === 1)
    .map(rate => ({
      parts: rate.numeratorTerms,
      wholeKey: rate.denominatorTerms[0].statKey,
      isWholeOptional: true,
    }));
}

/** Applies the defaults of docs/sports.md to `template`, and prefixes its keys with the sport's. */
export function expandTemplate(template, family) {
  const sport = { ...SPORT_DEFAULTS, ...template, family };
  const roles = sport.roles.map(role => expandRole(sport, role));
  const stats = sport.stats.map(stat => expandStat(sport, roles, stat));
  const rates = sport.rates.map(rate => expandRate(sport, { stats, roles }, rate));
  return {
    ...sport,
    roles,
    stats,
    rates,
    constraints: [
      ...sport.constraints.map(constraint => expandConstraint(sport, constraint)),
      ...listImpliedConstraints(rates),
    ],
    figures: sport.figures.map(({ key, stats: statKeys, ...figure }) => ({
      ...figure,
      key: qualifyKey(sport, key),
      statKeys: qualifyKeys(sport, statKeys),
    })),
    differences: sport.differences.map(({ key, sumOf, ...difference }) => ({
      ...difference,
      key: qualifyKey(sport, key),
      terms: expandTerms(sport, sumOf),
    })),
    liveScoring: expandLiveScoring(sport),
    concededKey: sport.concededStat ? qualifyKey(sport, sport.concededStat) : null,
  };
}
