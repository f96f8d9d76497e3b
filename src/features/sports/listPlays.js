import { sumTerms, raiseWholes } from './lineValues';
import { getSportTemplate, getStatTemplate } from './sportTemplates';
import { findStatByText } from './statSchema';

const OTHER_GROUP = 'More';

// An effect is `{statId, amount}`. The `amounts` of a play are a line of what it adds, by stat id.

function getAmounts(league, terms) {
  return Object.fromEntries(
    terms.map(({ statKey, weight }) => [findStatByKey(league, statKey).id, weight]),
  );
}

function findStatByKey(league, statKey) {
  return league.stats.find(stat => stat.key === statKey);
}

/** Adds what `amounts` contributes to each sum, whether or not all of its inputs are enabled. */
function addSums(league, amounts) {
  const sums = [...league.derivedStats, ...league.partialSums]
    .map(({ statId, terms }) => [statId, sumTerms(terms, amounts)])
    .filter(([, amount]) => amount !== null);
  return { ...amounts, ...Object.fromEntries(sums) };
}

function listEnabledEffects(league, amounts) {
  return league.enabledStats
    .filter(stat => amounts[stat.id] > 0)
    .map(stat => ({ statId: stat.id, amount: amounts[stat.id] }));
}

function listKeeperEffects(league, keeperTerms) {
  return listEnabledEffects(league, getAmounts(league, keeperTerms));
}

function createPlay(league, ownAmounts, fields) {
  const amounts = addSums(league, ownAmounts);
  const points = league.stats.reduce(
    (sum, stat) => sum + (amounts[stat.id] ?? 0) * (stat.pointValue ?? 0),
    0,
  );
  return {
    group: null,
    ourPoints: league.sport.scoreUnit === null ? 0 : points,
    theirPoints: 0,
    keeperEffects: [],
    followUps: [],
    ...fields,
    effects: listEnabledEffects(league, amounts),
  };
}

function resolvePlays(league, templatePlays) {
  return templatePlays
    .filter(({ onlyWithKey }) => !onlyWithKey || findStatByKey(league, onlyWithKey).isEnabled)
    .map(({ terms, keeperTerms, followUps, onlyWithKey, ...fields }) =>
      createPlay(league, getAmounts(league, terms), {
        ...fields,
        keeperEffects: listKeeperEffects(league, keeperTerms),
        followUps: resolvePlays(league, followUps),
      }),
    )
    .filter(play => play.effects.length > 0);
}

/**
 * Returns a +1 play for each enabled count that is not in `coveredStatIds`, a sum of others, or an
 * amount such as yards, which is typed in the grid.
 */
function listPlainPlays(league, coveredStatIds, group) {
  return league.enabledStats
    .filter(stat => stat.valueType === 'count' && !coveredStatIds.includes(stat.id))
    .filter(stat => !getStatTemplate(stat.key)?.isAmount)
    .filter(stat => !league.derivedStats.some(({ statId }) => statId === stat.id))
    .map(stat =>
      createPlay(league, raiseWholes(league, { [stat.id]: 1 }), {
        key: stat.key,
        label: stat.name,
        group,
      }),
    );
}

/**
 * Returns the one-tap steps of either side's score, as `{key, label, points, keeperEffects}`.
 * The keeper effects apply to the opponent's steps only. A score in sets or matches has no steps.
 */
export function listScoreSteps(league) {
  const { scoreSteps } = getSportTemplate(league.sport.key).liveScoring;
  if (!league.sport.isCustom || league.sport.scoreUnit === null) {
    return scoreSteps.map(({ keeperTerms, ...step }) => ({
      ...step,
      keeperEffects: listKeeperEffects(league, keeperTerms),
    }));
  }
  const pointValues = new Set(league.enabledStats.map(stat => stat.pointValue).filter(Boolean));
  return [...pointValues]
    .sort((left, right) => left - right)
    .map(points => ({ key: `+${points}`, label: `+${points}`, points, keeperEffects: [] }));
}

function getKeeper(league, label) {
  const concededStatIds = listScoreSteps(league).flatMap(step =>
    step.keeperEffects.map(effect => effect.statId),
  );
  const role = league.roles.find(({ statIds }) => statIds.includes(concededStatIds[0]));
  return role ? { label, concededStatIds, roleStatIds: role.statIds } : null;
}

/** A league can have its own "Minutes" from before the template had one. */
function findTrackedStat(league, statKey) {
  const stat = findStatByKey(league, statKey);
  return stat.isEnabled ? stat : (findStatByText(league.enabledStats, 'name', stat.name) ?? stat);
}

/**
 * Returns `{periods, keeper, substitutions}`, each null where the league has none.
 * - `periods` is `{name, count, minutes}`, with null minutes when there is no clock.
 * - `keeper` has a `label`, the `concededStatIds` that the opponent's score adds to, and the
 *   `roleStatIds` that only a keeper has.
 * - `substitutions` has `playersOn` and the stats that tracking them fills, enabled or not:
 *   `timeStat`, `scoredStat` and `concededStat`.
 */
export function getGameFormat(league) {
  const { periods, keeperLabel, substitutions } = getSportTemplate(league.sport.key).liveScoring;
  return {
    periods,
    keeper: getKeeper(league, keeperLabel),
    substitutions: substitutions && {
      playersOn: substitutions.playersOn,
      timeStat: findTrackedStat(league, substitutions.timeKey),
      scoredStat: findTrackedStat(league, substitutions.scoredKey),
      concededStat: findTrackedStat(league, substitutions.concededKey),
    },
  };
}

/** Returns the ids of the stats that tracking substitutions fills. */
export function listTrackedStatIds(league) {
  const { substitutions } = getGameFormat(league);
  return substitutions
    ? [substitutions.timeStat, substitutions.scoredStat, substitutions.concededStat].map(
        stat => stat.id,
      )
    : [];
}

/**
 * Returns the plays that change an enabled stat of `league`, in the scorer's order, as
 * `{key, label, group, effects, ourPoints, theirPoints, keeperEffects, followUps}`.
 * Each follow-up is a play for another player, and can be skipped.
 */
export function listPlays(league) {
  const plays = resolvePlays(league, getSportTemplate(league.sport.key).liveScoring.plays);
  const coveredEffects = [
    ...plays.flatMap(play => [play, ...play.followUps]).flatMap(play => play.effects),
    ...listScoreSteps(league).flatMap(step => step.keeperEffects),
  ];
  const coveredStatIds = [
    ...coveredEffects.map(effect => effect.statId),
    ...listTrackedStatIds(league),
  ];
  const group = plays.some(play => play.group) ? OTHER_GROUP : null;
  return [...plays, ...listPlainPlays(league, coveredStatIds, group)];
}
