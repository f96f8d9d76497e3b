import { useWriteAction } from '../../hooks/useWriteAction';
import { useGetPreferencesQuery, useSavePreferenceMutation } from './preferencesApi';

/** Like useState, for a value that is kept across restarts. */
export function usePreference(key, defaultValue) {
  const { data: preferences } = useGetPreferencesQuery();
  const [savePreference] = useSavePreferenceMutation();
  const runWrite = useWriteAction();
  return [preferences?.[key] ?? defaultValue, value => runWrite(savePreference({ key, value }))];
}
