import { formatCount } from '../../utils/text';
import { useGetDraftCellsQuery, useGetLeagueDraftsQuery } from './draftsApi';

/**
 * Returns the sentence for a dialog that deletes the player, stat or assessment type of `filter`
 * (`{playerId}`, `{statId}` or `{typeId}`), or '' when no draft has a value of it.
 */
export function useDraftWarning(filter) {
  const valueCount = useDraftValueCount(filter);
  return valueCount > 0
    ? `You will lose ${formatCount(valueCount, 'value')} typed in an unsaved draft.`
    : '';
}

/** Returns the sentence for a dialog that deletes a league, or '' when the league has no draft. */
export function useLeagueDraftWarning(leagueId) {
  const { data: drafts = [] } = useGetLeagueDraftsQuery(leagueId, { skip: !leagueId });
  const valueCount = useDraftValueCount({ leagueId });
  if (drafts.length === 0) {
    return '';
  }
  const values = valueCount > 0 ? ` with ${formatCount(valueCount, 'value')}` : '';
  return `You will lose ${formatCount(drafts.length, 'unsaved game draft')}${values}.`;
}

/** Counts the cells of selectDraftCells that have every property of `filter`. */
export function useDraftValueCount(filter) {
  const { data: cells = [] } = useGetDraftCellsQuery();
  const conditions = Object.entries(filter);
  return cells.filter(cell => conditions.every(([name, id]) => id && cell[name] === id)).length;
}
