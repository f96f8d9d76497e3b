import { groupBy } from '../../../utils/collections';
import { buildBlankWholeLinesSql } from '../lineSql';
import { GapType } from './findDataGaps';

/** Returns `{statId, terms}` for each whole whose blank would lower a rate, with all of its parts. */
function listNumeratorWholes({ constraints, rates }) {
  const numeratorIds = rates.flatMap(rate => rate.numeratorTerms).map(term => term.statId);
  const requiredConstraints = constraints.filter(
    ({ wholeStatId, isWholeOptional }) => !isWholeOptional && numeratorIds.includes(wholeStatId),
  );
  return [...groupBy(requiredConstraints, constraint => constraint.wholeStatId)].map(
    ([statId, group]) => ({ statId, terms: group.flatMap(constraint => constraint.parts) }),
  );
}

/**
 * Returns a gap for each enabled stat that is blank beside a positive part: a sum that cannot be
 * derived, or a constraint's whole, such as hits beside a home run.
 */
export function selectBlankWholeGaps({ database, league, scope }) {
  const findStat = ({ statId }) => league.stats.find(stat => stat.id === statId);
  const gaps = [
    ...league.partialSums.map(sum => [GapType.UNKNOWN_SUM, sum]),
    ...listNumeratorWholes(league).map(whole => [GapType.BLANK_WHOLE, whole]),
  ]
    .filter(([, whole]) => findStat(whole).isEnabled)
    .map(async ([type, whole]) => {
      const rows = await database.selectRows(
        `SELECT DISTINCT gameId FROM (${buildBlankWholeLinesSql(scope, whole)})`,
      );
      const parts = whole.terms.map(findStat);
      return {
        key: `${type}.${whole.statId}`,
        type,
        statIds: [whole.statId],
        statName: findStat(whole).name,
        partNames: parts.map(stat => stat.name),
        disabledNames: parts.filter(stat => !stat.isEnabled).map(stat => stat.name),
        gameIds: rows.map(row => row.gameId),
      };
    });
  return Promise.all(gaps);
}
