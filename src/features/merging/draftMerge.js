import { indexById } from '../../utils/collections';
import { listLogPlayerIds, mapLogPlayerIds } from '../games/live/log/logPlayers';
import { isConflict, pickValue } from '../players/mergeValues';

// A game draft has a league. Each cell key is a player's id, "_", and the rest of its address.
function getFieldNames({ leagueId }) {
  return leagueId === null
    ? { idsField: 'playerIds', textsField: 'texts' }
    : { idsField: 'attendeeIds', textsField: 'cells' };
}

/** Returns the removed player's cells in `draft`, each beside the kept player's text or null. */
function listRemovedCells(draft, { keptId, removedId }) {
  const texts = draft.content[getFieldNames(draft).textsField] ?? {};
  const prefix = `${removedId}_`;
  return Object.keys(texts)
    .filter(cellKey => cellKey.startsWith(prefix))
    .map(removedKey => {
      const address = removedKey.slice(prefix.length);
      const keptKey = `${keptId}_${address}`;
      return {
        key: `draft:${draft.key}:${address}`,
        columnId: parseInt(address, 10),
        keptKey,
        removedKey,
        keptText: texts[keptKey]?.trim() || null,
        removedText: texts[removedKey].trim() || null,
      };
    });
}

export function hasRemovedPlayer(draft, merge) {
  const { playLog } = draft.content;
  const playerIds = [
    ...(draft.content[getFieldNames(draft).idsField] ?? []),
    ...(playLog ? listLogPlayerIds(playLog) : []),
  ];
  return playerIds.includes(merge.removedId) || listRemovedCells(draft, merge).length > 0;
}

/** Returns a conflict for each cell of `drafts` in which the two players have different texts. */
export async function selectDraftConflicts(database, drafts, merge) {
  const conflicts = [];
  for (const draft of drafts) {
    const isGame = draft.leagueId !== null;
    const columnById = indexById(
      await database.selectRows(`SELECT id, name FROM ${isGame ? 'StatDef' : 'AssessmentType'}`),
    );
    conflicts.push(
      ...listRemovedCells(draft, merge)
        .filter(
          cell => columnById.has(cell.columnId) && isConflict(cell.keptText, cell.removedText),
        )
        .map(({ key, columnId, keptText, removedText }) => ({
          key,
          title: columnById.get(columnId).name,
          detail: isGame ? 'In an unsaved game' : 'In an unsaved testing day',
          keptText,
          removedText,
        })),
    );
  }
  return conflicts;
}

/** Moves the removed player's loaded results of a reopened testing day to the keys of their texts. */
function mergeStoredDay({ date, results }, { keptId, removedId }) {
  const entries = Object.entries(results).flatMap(([cellKey, result]) => {
    const keptKey = cellKey.replace(new RegExp(`^${removedId}_`), `${keptId}_`);
    // Where both have one, the form loads the removed player's again as a further attempt.
    return keptKey !== cellKey && keptKey in results ? [] : [[keptKey, result]];
  });
  return { date, results: Object.fromEntries(entries) };
}

function mergeDraftContent(draft, merge) {
  const { idsField, textsField } = getFieldNames(draft);
  const mapId = id => (id === merge.removedId ? merge.keptId : id);
  const playerIds = (draft.content[idsField] ?? []).map(mapId);
  const { playLog, storedDay } = draft.content;
  const texts = { ...draft.content[textsField] };
  for (const { key, keptKey, removedKey, keptText, removedText } of listRemovedCells(
    draft,
    merge,
  )) {
    texts[keptKey] = pickValue(merge, key, keptText, removedText) ?? '';
    delete texts[removedKey];
  }
  return {
    ...draft.content,
    [idsField]: [...new Set(playerIds)],
    [textsField]: texts,
    ...(playLog && { playLog: mapLogPlayerIds(playLog, mapId) }),
    ...(storedDay && { storedDay: mergeStoredDay(storedDay, merge) }),
  };
}

export function buildDraftMergeCommand(drafts, merge) {
  return {
    sql: 'UPDATE Draft SET content = ? WHERE key = ?',
    paramRows: drafts.map(draft => [JSON.stringify(mergeDraftContent(draft, merge)), draft.key]),
  };
}
