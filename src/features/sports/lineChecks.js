import { formatValue } from '../../utils/numberFormatting';
import { capitalizeText } from '../../utils/text';
import { hasValue, sumTerms, addDerivedValues } from './lineValues';

function getStat(league, statId) {
  return league.stats.find(stat => stat.id === statId);
}

/** "field goals attempted (5)", or "field goals attempted (5, hidden)" for a disabled stat. */
function describeStatValue(league, statId, line) {
  const stat = getStat(league, statId);
  const suffix = stat.isEnabled ? '' : ', hidden';
  return `${stat.name.toLowerCase()} (${formatValue(line[statId], stat)}${suffix})`;
}

/** "4 × fours (3) + 6 × sixes (1)" */
function describeTerms(league, terms, line) {
  return terms
    .map(({ statId, weight }) => {
      const factorText = weight === 1 ? '' : `${weight} × `;
      return `${factorText}${describeStatValue(league, statId, line)}`;
    })
    .join(' + ');
}

function listPositiveTerms(terms, line) {
  return terms.filter(term => line[term.statId] > 0);
}

function keepFirstPerStat(findings) {
  return findings.filter(
    (finding, index) => findings.findIndex(other => other.statId === finding.statId) === index,
  );
}

/**
 * Returns `{statId, statIds, message}` for parts that exceed their whole. `statIds` are the stats
 * concerned and `statId` is the cell for the message, an enabled one where there is any.
 * `line` must include the values of disabled stats.
 */
export function findConstraintViolations(league, line) {
  const values = addDerivedValues(league, line);
  const violations = league.constraints
    .filter(({ wholeStatId }) => hasValue(line, wholeStatId))
    .filter(({ parts, wholeStatId }) => sumTerms(parts, values) > line[wholeStatId])
    .map(({ parts, wholeStatId }) => {
      const recordedParts = listPositiveTerms(parts, values);
      const statIds = [...recordedParts.map(part => part.statId), wholeStatId];
      const partsText = capitalizeText(describeTerms(league, recordedParts, values));
      return {
        statId: statIds.find(statId => getStat(league, statId).isEnabled) ?? statIds[0],
        statIds,
        message: `${partsText} can’t be more than ${describeStatValue(league, wholeStatId, values)}`,
      };
    });
  return keepFirstPerStat(violations);
}

/** Returns the `{parts, wholeStatId}` pairs whose whole is expected in a cell beside its parts. */
function listExpectedWholes(league) {
  const isDerived = statId => league.derivedStats.some(stat => stat.statId === statId);
  return [
    ...league.constraints.filter(constraint => !constraint.isWholeOptional),
    ...league.partialSums.map(({ statId, terms }) => ({ parts: terms, wholeStatId: statId })),
  ].filter(({ wholeStatId }) => !isDerived(wholeStatId));
}

/**
 * Returns `{statId, value, message}` for each enabled whole that is blank although its parts are
 * not. `value` is the least it can be, given the parts and the other returned values.
 */
export function findBlankWholes(league, line) {
  const blankWholes = listExpectedWholes(league).filter(
    ({ wholeStatId }) => !hasValue(line, wholeStatId),
  );
  const values = addDerivedValues(league, line);
  const findingsByStatId = new Map();
  const findUnmetWhole = () =>
    blankWholes.find(whole => sumTerms(whole.parts, values) > (values[whole.wholeStatId] ?? 0));

  // One whole can be a part of another: home runs, hits, at bats.
  for (let whole = findUnmetWhole(); whole; whole = findUnmetWhole()) {
    const stat = getStat(league, whole.wholeStatId);
    const value = sumTerms(whole.parts, values);
    const partsText = describeTerms(league, listPositiveTerms(whole.parts, values), values);
    values[stat.id] = value;
    findingsByStatId.set(stat.id, {
      statId: stat.id,
      value,
      message: `${stat.name} is blank, but must be at least ${formatValue(value, stat)} with ${partsText}.`,
    });
  }
  return [...findingsByStatId.values()].filter(({ statId }) => getStat(league, statId).isEnabled);
}

/**
 * Returns `{statId, value, message}` for each enabled sum whose typed value disagrees with its
 * inputs. `value` is what the inputs give. With a disabled input, only a lower value disagrees.
 */
export function findDerivedMismatches(league, line) {
  const listTypedSums = sums =>
    sums
      .filter(({ statId }) => hasValue(line, statId) && getStat(league, statId).isEnabled)
      .map(sum => ({ ...sum, value: sumTerms(sum.terms, line) }))
      .filter(({ value }) => value !== null);

  return [
    ...listTypedSums(league.derivedStats).filter(({ statId, value }) => line[statId] !== value),
    ...listTypedSums(league.partialSums).filter(({ statId, value }) => line[statId] < value),
  ].map(({ statId, terms, value }) => {
    const stat = getStat(league, statId);
    const recordedTerms = terms.filter(term => hasValue(line, term.statId));
    return {
      statId,
      value,
      message: `${stat.name} is ${formatValue(line[statId], stat)}, but ${describeTerms(league, recordedTerms, line)} makes ${formatValue(value, stat)}.`,
    };
  });
}
