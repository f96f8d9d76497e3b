import { formatCount } from '../../utils/text';
import { useGetDraftUsageQuery, useLazyGetDraftUsageQuery } from './draftsApi';

function describeLoss({ draftCount, valueCount, playCount }) {
  const plays = playCount > 0 ? ` and ${formatCount(playCount, 'play')}` : '';
  const values = `${formatCount(valueCount, 'value')}${plays}`;
  if (draftCount > 0) {
    const drafts = formatCount(draftCount, 'unsaved game draft');
    return valueCount > 0 ? `You will lose ${drafts} with ${values}.` : `You will lose ${drafts}.`;
  }
  return valueCount > 0 ? `You will lose ${values} typed in an unsaved draft.` : '';
}

/**
 * Returns `fetchDraftWarning(filter)`, for a dialog that deletes what `filter` names (see
 * selectDraftUsage). It resolves to a sentence on what drafts lose, or to '' if they lose nothing.
 */
export function useDraftWarning() {
  const [fetchUsage] = useLazyGetDraftUsageQuery();
  return async function fetchDraftWarning(filter) {
    const { data, error } = await fetchUsage(filter);
    return error ? 'You will lose anything typed for it in an unsaved draft.' : describeLoss(data);
  };
}

/** Counts the draft cells of `{statId}` or `{typeId}`. A record that has no id yet has none. */
export function useDraftValueCount(filter) {
  const { data } = useGetDraftUsageQuery(filter, { skip: !Object.values(filter).every(Boolean) });
  return data?.valueCount ?? 0;
}
