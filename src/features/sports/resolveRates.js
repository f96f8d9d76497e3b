import { getSportTemplate } from './sportTemplates';

/**
 * Returns the rates of the sport whose inputs are all in `enabledStats`, with stat ids.
 * A rate is multiplier × Σ numerators ÷ Σ denominators, over the games in which the player has a
 * value for at least one qualifying stat. Those are the denominators unless the template lists them.
 */
export function resolveRates(sportKey, enabledStats) {
  const statIdsByKey = new Map(enabledStats.map(stat => [stat.key, stat.id]));
  const getStatIds = statKeys => statKeys.map(statKey => statIdsByKey.get(statKey));

  return getSportTemplate(sportKey)
    .rates.filter(rate => rate.inputKeys.every(statKey => statIdsByKey.has(statKey)))
    .map(({ inputKeys, numeratorKeys, denominatorKeys, qualifyingKeys, ...rate }) => ({
      ...rate,
      numeratorStatIds: getStatIds(numeratorKeys),
      denominatorStatIds: getStatIds(denominatorKeys),
      qualifyingStatIds: getStatIds(qualifyingKeys),
    }));
}
