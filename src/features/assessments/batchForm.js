import { array, mixed, object } from 'yup';
import { indexById } from '../../utils/collections';
import { createDateSchema } from '../../utils/fieldSchemas';
import { parseValue } from '../../utils/numberParsing';
import { parseAttemptKey } from './attemptCells';

// The form's values, which are also the draft's content:
// - date, playerIds, typeIds
// - texts: see attemptCells.js
// - startDate: the day on which the form was started, and so its default date
// - storedDay: null, or the reopened day; see reopenedDay.js
// - stopwatch: null, or the running one; see useStopwatch.js
// `options` is the result of selectBatchOptions.

export const BATCH_DRAFT_KEY = 'batch';

/** The grid draws every row, so a new day's size is limited. */
export const MAX_BATCH_PLAYER_COUNT = 100;

export function createBatchValues({ today, options, playerIds, leagueId, typeIds = [] }) {
  const roster = options.rosters.find(({ id }) => id === leagueId);
  return {
    date: today,
    playerIds: playerIds ?? roster?.playerIds ?? [],
    typeIds,
    texts: {},
    startDate: today,
    storedDay: null,
    stopwatch: null,
  };
}

/** Returns the selected players in name order. The id of a deleted player is ignored. */
export function listBatchPlayers(playerIds, options) {
  const selectedIds = new Set(playerIds);
  return options.players.filter(player => selectedIds.has(player.id));
}

/** Returns the selected types in the order of selection. The id of a deleted type is ignored. */
export function listBatchTypes(typeIds, options) {
  const typeById = indexById(options.types);
  return typeIds.flatMap(typeId => typeById.get(typeId) ?? []);
}

/**
 * Returns `{key, text, player, type, attemptNumber, isSelected}` with a `value` or an `error` for
 * each non-blank text, without those of a deleted player or type.
 */
export function listCells({ playerIds, typeIds, texts }, options) {
  const playerById = indexById(options.players);
  const typeById = indexById(options.types);
  const selectedPlayerIds = new Set(playerIds);
  return Object.entries(texts).flatMap(([key, text]) => {
    const { playerId, typeId, attemptNumber } = parseAttemptKey(key);
    const [player, type] = [playerById.get(playerId), typeById.get(typeId)];
    const parsed = player && type ? parseValue(text, type) : { value: null };
    const isSelected = selectedPlayerIds.has(playerId) && typeIds.includes(typeId);
    return parsed.value === null
      ? []
      : { key, text, player, type, attemptNumber, isSelected, ...parsed };
  });
}

/** Returns the cells in the grid by column, which is how the order of the types is stored. */
export function listSelectedCells(values, options) {
  const getColumnIndex = cell => values.typeIds.indexOf(cell.type.id);
  return listCells(values, options)
    .filter(cell => cell.isSelected)
    .sort(
      (left, right) =>
        getColumnIndex(left) - getColumnIndex(right) ||
        left.player.id - right.player.id ||
        left.attemptNumber - right.attemptNumber,
    );
}

/** Returns whether `cell` is new, or differs from the result that the form opened with. */
export function isCellChanged(cell, { storedDay }) {
  return cell.error !== undefined || cell.value !== storedDay?.results[cell.key]?.value;
}

/** Returns `{key, id, value}` for each result of a reopened day that is no longer in the grid. */
export function listRemovedResults(values, options) {
  const keptKeys = new Set(listSelectedCells(values, options).map(cell => cell.key));
  return Object.entries(values.storedDay?.results ?? {})
    .filter(([key]) => !keptKeys.has(key))
    .map(([key, result]) => ({ key, ...result }));
}

/** Counts the results that were typed, changed or removed. */
export function countChanges(values, options) {
  const changedCells = listCells(values, options).filter(cell => isCellChanged(cell, values));
  return changedCells.length + listRemovedResults(values, options).length;
}

export function hasBatchEntry(values, options) {
  const { date, storedDay, stopwatch } = values;
  const isDayMoved = Boolean(storedDay) && date !== storedDay.date;
  return isDayMoved || Boolean(stopwatch) || countChanges(values, options) > 0;
}

/** Returns the `{date, playerIds}` that `values` reopened, or null; see testingDaysRepository.js. */
export function getReopenedDay({ storedDay }) {
  if (!storedDay) {
    return null;
  }
  const playerIds = Object.keys(storedDay.results).map(key => parseAttemptKey(key).playerId);
  return { date: storedDay.date, playerIds: [...new Set(playerIds)] };
}

/** Returns the ids of the selected players who have a result. */
export function listTestedPlayerIds(values, options) {
  return [...new Set(listSelectedCells(values, options).map(cell => cell.player.id))];
}

/** Returns the argument of saveBatch for valid `values`. It holds only what the user changed. */
export function buildBatch(values, options) {
  const { date, storedDay } = values;
  const results = listSelectedCells(values, options)
    .filter(cell => isCellChanged(cell, values))
    .map(({ key, player, type, value }) => ({
      playerId: player.id,
      typeId: type.id,
      value,
      resultId: storedDay?.results[key]?.id,
    }));
  return {
    date,
    results,
    reopenedDay: getReopenedDay(values),
    deletedResultIds: listRemovedResults(values, options).map(result => result.id),
    draftKey: BATCH_DRAFT_KEY,
  };
}

export function isOverPlayerLimit(playerIds, storedDate) {
  return !storedDate && playerIds.length > MAX_BATCH_PLAYER_COUNT;
}

export function createBatchSchema({ clock, options }) {
  const listParentCells = context => listSelectedCells(context.parent, options);
  return object({
    date: createDateSchema(clock),
    playerIds: array()
      .test(
        'required',
        'Choose at least one player',
        ids => listBatchPlayers(ids, options).length > 0,
      )
      .test(
        'max',
        `Choose at most ${MAX_BATCH_PLAYER_COUNT} players at a time`,
        (ids, context) => !isOverPlayerLimit(ids, context.parent.storedDay?.date),
      ),
    typeIds: array().test(
      'required',
      'Choose at least one assessment',
      ids => listBatchTypes(ids, options).length > 0,
    ),
    texts: mixed()
      .test(
        'required',
        'Enter at least one result',
        (_texts, context) => listParentCells(context).length > 0,
      )
      .test('cells', 'Correct the marked cells', (_texts, context) =>
        listParentCells(context).every(cell => !cell.error),
      ),
  });
}
