import { array, mixed, object } from 'yup';
import { indexById } from '../../utils/collections';
import { createDateSchema } from '../../utils/fieldSchemas';
import { parseCells } from '../../utils/gridTexts';

// The form's values, which are also the draft's content, are {date, playerIds, typeIds, texts}.
// `options` is the result of selectBatchOptions.

export const BATCH_DRAFT_KEY = 'batch';

/** The grid draws every row, so its size is limited. */
export const MAX_BATCH_PLAYER_COUNT = 100;

export function createBatchValues({ today, options, playerIds, leagueId, typeIds = [] }) {
  const roster = options.rosters.find(({ id }) => id === leagueId);
  return { date: today, playerIds: playerIds ?? roster?.playerIds ?? [], typeIds, texts: {} };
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

function parseBatchCells({ playerIds, typeIds, texts }, options) {
  return parseCells(texts, listBatchPlayers(playerIds, options), listBatchTypes(typeIds, options));
}

/** Returns the argument of saveBatch for valid `values`. Blank cells give no result. */
export function buildBatch(values, options) {
  const results = parseBatchCells(values, options).map(({ rowId, columnId, value }) => ({
    playerId: rowId,
    typeId: columnId,
    value,
  }));
  return { date: values.date, results, draftKey: BATCH_DRAFT_KEY };
}

export function countEntries(texts) {
  return Object.values(texts).filter(text => /\d/.test(text)).length;
}

export function createBatchSchema({ clock, options }) {
  const parseParentCells = context => parseBatchCells(context.parent, options);
  return object({
    date: createDateSchema(clock),
    playerIds: array()
      .test(
        'required',
        'Choose at least one player',
        ids => listBatchPlayers(ids, options).length > 0,
      )
      .max(MAX_BATCH_PLAYER_COUNT, `Choose at most ${MAX_BATCH_PLAYER_COUNT} players at a time`),
    typeIds: array().test(
      'required',
      'Choose at least one assessment',
      ids => listBatchTypes(ids, options).length > 0,
    ),
    texts: mixed()
      .test(
        'required',
        'Enter at least one result',
        (_texts, context) => parseParentCells(context).length > 0,
      )
      .test('cells', 'Correct the marked cells', (_texts, context) =>
        parseParentCells(context).every(cell => !cell.error),
      ),
  });
}
