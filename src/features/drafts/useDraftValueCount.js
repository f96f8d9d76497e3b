import { useGetDraftUsageQuery } from './draftsApi';

/** Counts the draft cells of `{statId}` or `{typeId}`. A record that has no id yet has none. */
export function useDraftValueCount(filter) {
  const { data } = useGetDraftUsageQuery(filter, { skip: !Object.values(filter).every(Boolean) });
  return data?.valueCount ?? 0;
}
