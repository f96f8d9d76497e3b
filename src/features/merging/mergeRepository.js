import { buildInsertCommand } from '../../database/buildInsertCommand';
import { listDistinctNames, normalizeName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { selectDrafts } from '../drafts/draftsRepository';
import { formatPlayerId } from '../export/exportedIds';
import { buildPlayerUpdateCommand, selectPlayer } from '../players/playersRepository';
import { buildDraftMergeCommand, hasRemovedPlayer, selectDraftConflicts } from './draftMerge';
import {
  buildAttendanceMergeCommands,
  buildMergeRecordCommand,
  selectGameConflicts,
} from './gameMerge';
import { buildRosterMergeCommand, listNumberConflicts, selectMovedEntries } from './rosterMerge';

// The rows of these tables move by their playerId. One that the kept player also has is dropped.
const REASSIGNED_TABLES = [
  'AssessmentResult',
  'GroupMember',
  'PlayerAlias',
  'PlayerMerge',
  'RadarConfig',
  'RevisionAttendee',
];

/** Every table whose rows a merge moves from one playerId to another. */
export const MERGED_TABLES = [...REASSIGNED_TABLES, 'Attendance', 'RosterEntry', 'StatEntry'];

/**
 * Returns what the preview and the merge both read, or null unless `merge` names two stored players.
 */
async function selectMergeInputs(services, merge) {
  const { database } = services;
  const keptPlayer = await selectPlayer(services, merge.keptId);
  const removedPlayer = await selectPlayer(services, merge.removedId);
  if (!keptPlayer || !removedPlayer || keptPlayer.id === removedPlayer.id) {
    return null;
  }
  const entries = await selectMovedEntries(database, merge);
  const drafts = (await selectDrafts(services)).filter(draft => hasRemovedPlayer(draft, merge));
  const gameConflicts = await selectGameConflicts(database, merge);
  const conflicts = [
    ...listNumberConflicts(entries),
    ...gameConflicts,
    ...(await selectDraftConflicts(database, drafts, merge)),
  ];
  return { keptPlayer, removedPlayer, entries, drafts, gameConflicts, conflicts };
}

/**
 * Returns what merging player `removedId` into `keptId` moves, or null if either has been deleted.
 * Each of `conflicts` is `{key, title, detail, keptText, removedText}`, and needs a choice.
 */
export async function selectMergePreview(services, merge) {
  const inputs = await selectMergeInputs(services, merge);
  if (!inputs) {
    return null;
  }
  const { keptPlayer, removedPlayer, entries, drafts, conflicts } = inputs;
  const [counts] = await services.database.selectRows(
    `WITH RemovedGame AS (SELECT gameId, playerId FROM Attendance WHERE playerId = ?)
    SELECT (SELECT count(*) FROM RemovedGame JOIN StatEntry USING (gameId, playerId)) AS valueCount,
      (SELECT count(*) FROM Attendance WHERE playerId = ?
        AND gameId IN (SELECT gameId FROM RemovedGame)) AS sharedGameCount,
      (SELECT count(*) FROM GroupMember WHERE playerId = ?) AS groupCount`,
    [removedPlayer.id, keptPlayer.id, removedPlayer.id],
  );
  const leagueNames = entries.map(entry => entry.leagueName);
  return {
    ...counts,
    keptPlayer,
    removedPlayer,
    leagueNames,
    draftCount: drafts.length,
    conflicts,
  };
}

function combineProfiles(keptPlayer, removedPlayer) {
  return {
    ...keptPlayer,
    positions: listDistinctNames([...keptPlayer.positions, ...removedPlayer.positions]),
    active: keptPlayer.active || removedPlayer.active,
    notes: [...new Set([keptPlayer.notes, removedPlayer.notes])].filter(Boolean).join('\n\n'),
  };
}

/** Lets a file that names `removed`, with or without their exported ID, import under `keptId`. */
function buildAliasCommand(removedPlayer, keptId) {
  const nameKey = normalizeName(removedPlayer.name);
  return buildInsertCommand(
    'PlayerAlias',
    ['sourceId', 'nameKey', 'playerId'],
    [formatPlayerId(removedPlayer).toLowerCase(), ''].map(sourceId => ({
      sourceId,
      nameKey,
      playerId: keptId,
    })),
    'ON CONFLICT DO UPDATE SET playerId = excluded.playerId',
  );
}

/**
 * Moves everything of player `removedId` to `keptId`, in edit histories and drafts too, and deletes
 * the former. `choices` must answer each conflict of selectMergePreview; see mergeValues.js.
 */
export async function mergePlayers(services, { keptId, removedId, choices = {} }) {
  const merge = { keptId, removedId, choices };
  const inputs = await selectMergeInputs(services, merge);
  if (!inputs) {
    throw new UserFacingError('One of these players has been deleted.');
  }
  const { keptPlayer, removedPlayer, entries, drafts, gameConflicts, conflicts } = inputs;
  if (conflicts.some(({ key }) => choices[key] === undefined)) {
    throw new UserFacingError('Choose which value to keep wherever both players have one.');
  }

  await services.database.executeTransaction([
    buildPlayerUpdateCommand(combineProfiles(keptPlayer, removedPlayer)),
    buildRosterMergeCommand(entries, merge),
    ...buildAttendanceMergeCommands(gameConflicts, merge),
    buildMergeRecordCommand(merge),
    buildDraftMergeCommand(drafts, merge),
    ...REASSIGNED_TABLES.flatMap(tableName => [
      {
        sql: `UPDATE OR IGNORE ${tableName} SET playerId = ? WHERE playerId = ?`,
        params: [keptId, removedId],
      },
      { sql: `DELETE FROM ${tableName} WHERE playerId = ?`, params: [removedId] },
    ]),
    buildAliasCommand(removedPlayer, keptId),
    // This cascades to the roster entries.
    { sql: 'DELETE FROM Player WHERE id = ?', params: [removedId] },
  ]);
}
