import { SPORT_DEFAULTS } from './expandTemplate';
import { getSportTemplate, getStatTemplate } from './sportTemplates';

/**
 * Returns the keys that `enabledKeys` lacks for a template's `rate`. A derived input that is not
 * enabled is replaced by its own inputs.
 */
export function listMissingInputKeys(rate, enabledKeys) {
  const isMissing = key => !enabledKeys.includes(key);
  const missingKeys = rate.inputKeys
    .filter(isMissing)
    .flatMap(key => getStatTemplate(key).terms?.map(term => term.statKey) ?? [key]);
  return [...new Set(missingKeys.filter(isMissing))];
}

function resolveTerms(terms, getStatId) {
  return terms.map(({ statKey, weight }) => ({ statId: getStatId(statKey), weight }));
}

function resolveRate({ inputKeys, countedKeys, requiredKeys, ...rate }, getStatId) {
  return {
    ...rate,
    numeratorTerms: resolveTerms(rate.numeratorTerms, getStatId),
    denominatorTerms: resolveTerms(rate.denominatorTerms, getStatId),
    countedStatIds: countedKeys.map(getStatId),
    requiredStatIds: requiredKeys.map(getStatId),
    addends: rate.addends.map(addend => resolveRate(addend, getStatId)),
  };
}

function getScoringLabel(template, enabledStats) {
  const hasCustomScoringStat = enabledStats.some(
    stat => stat.isScoring && !getStatTemplate(stat.key),
  );
  return hasCustomScoringStat ? SPORT_DEFAULTS.scoringLabel : template.scoringLabel;
}

/**
 * Returns how a league's `stats` relate, by stat id. Roles and constraints cover disabled stats
 * too. A derived stat, rate, figure or difference is listed only when its inputs are enabled.
 */
export function resolveSportModel(sportKey, stats) {
  const template = getSportTemplate(sportKey);
  const statIdsByKey = new Map(stats.map(stat => [stat.key, stat.id]));
  const getStatId = statKey => statIdsByKey.get(statKey) ?? null;
  const enabledStats = stats.filter(stat => stat.isEnabled);
  const enabledKeys = enabledStats.map(stat => stat.key);
  const areTermsEnabled = terms => terms.every(term => enabledKeys.includes(term.statKey));
  const sums = template.stats
    .filter(stat => stat.terms)
    .map(stat => ({
      stat,
      statId: getStatId(stat.key),
      terms: resolveTerms(stat.terms, getStatId),
    }));
  const selectSums = isDerivable =>
    sums
      .filter(({ stat }) => areTermsEnabled(stat.terms) === isDerivable)
      .map(({ statId, terms }) => ({ statId, terms }));

  return {
    roles: template.roles.map(({ statKeys, workloadKey, ...role }) => ({
      ...role,
      statIds: statKeys.map(getStatId),
      workloadStatId: getStatId(workloadKey),
    })),
    derivedStats: selectSums(true),
    // Sums with a disabled input. The recorded inputs give only a lower bound.
    partialSums: selectSums(false),
    constraints: template.constraints.map(({ parts, wholeKey, isWholeOptional }) => ({
      parts: resolveTerms(parts, getStatId),
      wholeStatId: getStatId(wholeKey),
      isWholeOptional,
    })),
    rates: template.rates
      .filter(rate => listMissingInputKeys(rate, enabledKeys).length === 0)
      .map(rate => resolveRate(rate, getStatId)),
    figures: template.figures
      .filter(figure => figure.statKeys.every(key => enabledKeys.includes(key)))
      .map(({ statKeys, ...figure }) => ({ ...figure, statIds: statKeys.map(getStatId) })),
    differences: template.differences
      .filter(difference => areTermsEnabled(difference.terms))
      .map(difference => ({ ...difference, terms: resolveTerms(difference.terms, getStatId) })),
    concededStatId: getStatId(template.concededKey),
    scoringLabel: getScoringLabel(template, enabledStats),
  };
}
