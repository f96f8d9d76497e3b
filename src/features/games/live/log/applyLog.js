import { getCellKey } from '../../../../utils/gridTexts';
import { formatValueInput } from '../../../../utils/numberFormatting';
import { parseScore, parseValue } from '../../../../utils/numberParsing';
import { applyEffects } from '../../../sports/lineValues';
import { getGameFormat } from '../../../sports/listPlays';
import { computeLogTotals } from './computeLogTotals';

// The member of `filledKeys` for the two scores, which are blank or filled together.
const SCORES_KEY = 'scores';

/** Returns `{playerId, stat, previousAmount, amount}` for each cell in which two totals differ. */
function listCellChanges(previousLines, lines, league) {
  return [...new Set([...previousLines.keys(), ...lines.keys()])]
    .flatMap(playerId =>
      league.stats.map(stat => ({
        playerId,
        stat,
        previousAmount: previousLines.get(playerId)?.[stat.id] ?? null,
        amount: lines.get(playerId)?.[stat.id] ?? null,
      })),
    )
    .filter(change => change.previousAmount !== change.amount);
}

/** A keeper's zero is omitted when the opponent's score includes points that the log lacks. */
function omitUnknownZeros(changes, values, previousTotals, league) {
  const hasOtherScore = parseScore(values.theirScore).value > previousTotals.theirScore;
  const statIds = hasOtherScore ? (getGameFormat(league).keeper?.concededStatIds ?? []) : [];
  return changes.filter(
    ({ stat, previousAmount, amount }) =>
      !(statIds.includes(stat.id) && previousAmount === null && amount === 0),
  );
}

/** Returns the cell's next value, or null for a blank. `wasBlank` is its state before the log. */
function changeCellValue(value, { stat, previousAmount, amount }, wasBlank, league) {
  const difference = (amount ?? 0) - (previousAmount ?? 0);
  if (value === null && (amount === null || difference < 0)) {
    return null;
  }
  const effect = { statId: stat.id, amount: Math.max(difference, -(value ?? 0)) };
  const { [stat.id]: nextValue } = applyEffects(league, { [stat.id]: value }, [effect]);
  return nextValue === 0 && amount === null && wasBlank ? null : nextValue;
}

function changeCells(previousCells, changes, filledKeys, league) {
  const cells = { ...previousCells };
  for (const change of changes) {
    const { playerId, stat } = change;
    const key = getCellKey(playerId, stat.id);
    const { value, error } = parseValue(cells[key] ?? '', stat);
    if (error) {
      return { invalidValue: { playerId, stat } };
    }
    const nextValue = changeCellValue(value, change, filledKeys.has(key), league);
    if (nextValue === null) {
      delete cells[key];
      filledKeys.delete(key);
    } else {
      cells[key] = formatValueInput(nextValue, stat);
      if (value === null) {
        filledKeys.add(key);
      }
    }
  }
  return { changes: { cells } };
}

function changeScores(values, previousTotals, totals, filledKeys) {
  const names = ['ourScore', 'theirScore'];
  const differences = names.map(name => totals[name] - previousTotals[name]);
  if (differences.every(difference => difference === 0)) {
    return { changes: {} };
  }
  const parsedScores = names.map(name => parseScore(values[name]));
  if (parsedScores.some(({ error }) => error)) {
    return { invalidValue: {} };
  }
  if (parsedScores.every(({ value }) => value === null)) {
    filledKeys.add(SCORES_KEY);
  }
  const [ourScore, theirScore] = parsedScores.map(({ value }, index) =>
    Math.max(0, (value ?? 0) + differences[index]),
  );
  // With both scores blank, the result that the user selected applies again.
  if (ourScore + theirScore === 0 && filledKeys.delete(SCORES_KEY)) {
    return { changes: { ourScore: '', theirScore: '' } };
  }
  return { changes: { ourScore: String(ourScore), theirScore: String(theirScore) } };
}

/**
 * Replaces the log of the game form's `values` with `log`. The cells and scores stay the record:
 * they change by the difference between the two logs' totals, so whatever was typed or stored
 * before is kept. A value that the log filled becomes blank again when nothing is left in it.
 *
 * @returns `{changes}`, the form values to set; or `{invalidValue}` when a text that must change is
 *   not a number: `{playerId, stat}` for a cell and `{}` for a score.
 */
export function applyLog(values, log, league) {
  const previousTotals = computeLogTotals(values.playLog, league);
  const totals = computeLogTotals(log, league);
  const filledKeys = new Set(log.filledKeys);
  const cellChanges = omitUnknownZeros(
    listCellChanges(previousTotals.lines, totals.lines, league),
    values,
    previousTotals,
    league,
  );
  const cellResult = changeCells(values.cells, cellChanges, filledKeys, league);
  const scoreResult = changeScores(values, previousTotals, totals, filledKeys);
  const invalidValue = cellResult.invalidValue ?? scoreResult.invalidValue;
  if (invalidValue) {
    return { invalidValue };
  }
  const playLog = { ...log, filledKeys: [...filledKeys] };
  return { changes: { ...cellResult.changes, ...scoreResult.changes, playLog } };
}
