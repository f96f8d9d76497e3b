import { groupBy } from '../../../../utils/collections';
import { getCellKey } from '../../../../utils/gridTexts';
import { formatValueInput } from '../../../../utils/numberFormatting';
import { parseValue } from '../../../../utils/numberParsing';
import {
  applyEffects,
  computeDerivedValues,
  hasValue,
  addDerivedValues,
  raiseWholes,
} from '../../../sports/lineValues';
import { parseLine } from './parseLine';

/** Returns the least value that `line` implies for each stat: two goals are at least two shots. */
function computeLeastValues(league, line) {
  const partialSums = computeDerivedValues({ derivedStats: league.partialSums }, line);
  return raiseWholes(league, { ...addDerivedValues(league, line), ...partialSums });
}

/** A blank whole counts on from its least value. A blank that would fall stays blank. */
function addDifferences(line, changes, leastValues, league) {
  const effects = changes.flatMap(({ stat: { id: statId }, previousAmount, amount }) => {
    const difference = (amount ?? 0) - (previousAmount ?? 0);
    if (hasValue(line, statId)) {
      return { statId, amount: Math.max(difference, -line[statId]) };
    }
    const staysBlank = amount === null || difference < 0;
    return staysBlank ? [] : { statId, amount: (leastValues[statId] ?? 0) + difference };
  });
  return applyEffects(league, line, effects);
}

/** Blanks each of `statIds` that holds no more than the rest of `line` implies. */
function omitImpliedValues(line, statIds, league) {
  const omitStats = omittedIds =>
    Object.fromEntries(
      league.stats
        .filter(({ id }) => hasValue(line, id) && !omittedIds.includes(id))
        .map(({ id }) => [id, line[id]]),
    );
  if (statIds.length === 0) {
    return line;
  }
  const leastValues = computeLeastValues(league, omitStats(statIds));
  return omitStats(statIds.filter(statId => line[statId] === (leastValues[statId] ?? 0)));
}

/**
 * Raises a whole that the change left below its parts, such as the shots of a league that has
 * since disabled them. A whole that was already too low is the user's to correct.
 */
function repairWholes(line, previousLine, previousLeastValues, league) {
  const leastValues = computeLeastValues(league, line);
  const raisedEntries = Object.keys(line)
    .filter(statId => !(previousLeastValues[statId] > previousLine[statId]))
    .map(statId => [statId, leastValues[statId]]);
  return { ...line, ...Object.fromEntries(raisedEntries) };
}

function changeLine(line, changes, filledKeys, league) {
  const emptiedStatIds = changes
    .filter(
      ({ playerId, stat, amount }) =>
        amount === null && filledKeys.has(getCellKey(playerId, stat.id)),
    )
    .map(({ stat }) => stat.id);
  const leastValues = computeLeastValues(league, line);
  const changedLine = addDifferences(line, changes, leastValues, league);
  return repairWholes(
    omitImpliedValues(changedLine, emptiedStatIds, league),
    line,
    leastValues,
    league,
  );
}

/**
 * Applies `changes`, each `{playerId, stat, previousAmount, amount}`, to the texts of the cells, and
 * updates the Set `filledKeys`. Returns `{changes: {cells}}` or `{invalidValue}`; see applyLog.
 */
export function changeCells(previousCells, changes, filledKeys, league) {
  const invalidValue = changes.find(
    ({ playerId, stat }) =>
      parseValue(previousCells[getCellKey(playerId, stat.id)] ?? '', stat).error,
  );
  if (invalidValue) {
    return { invalidValue: { playerId: invalidValue.playerId, stat: invalidValue.stat } };
  }
  const cells = { ...previousCells };
  for (const [playerId, playerChanges] of groupBy(changes, change => change.playerId)) {
    const previousLine = parseLine(previousCells, playerId, league);
    const line = changeLine(previousLine, playerChanges, filledKeys, league);
    const changedStats = league.stats.filter(
      stat =>
        line[stat.id] !== previousLine[stat.id] ||
        playerChanges.some(change => change.stat === stat),
    );
    for (const stat of changedStats) {
      const key = getCellKey(playerId, stat.id);
      if (!hasValue(line, stat.id)) {
        delete cells[key];
        filledKeys.delete(key);
        continue;
      }
      cells[key] = formatValueInput(line[stat.id], stat);
      if (!hasValue(previousLine, stat.id)) {
        filledKeys.add(key);
      }
    }
  }
  return { changes: { cells } };
}
