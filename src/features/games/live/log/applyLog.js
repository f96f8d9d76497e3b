import { parseScore } from '../../../../utils/numberParsing';
import { getGameFormat } from '../../../sports/listPlays';
import { changeCells } from './changeCells';
import { changeScores } from './changeScores';
import { computeLogTotals } from './computeLogTotals';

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
  const scoreResult = changeScores(values, { previousTotals, totals }, filledKeys, league);
  const invalidValue = cellResult.invalidValue ?? scoreResult.invalidValue;
  if (invalidValue) {
    return { invalidValue };
  }
  const playLog = { ...log, filledKeys: [...filledKeys] };
  return { changes: { ...cellResult.changes, ...scoreResult.changes, playLog } };
}
