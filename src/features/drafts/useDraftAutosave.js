import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { createAutosaver } from './createAutosaver';
import { draftsApi } from './draftsApi';

const { deleteDraft, saveDraft } = draftsApi.endpoints;

// An untracked dispatch, unlike a mutation hook, does not re-render the form.
const UNTRACKED = { track: false };

/**
 * Stores the values of a react-hook-form `form` as the draft `key`: shortly after a change, when
 * the app leaves the foreground, and on unmount. The draft is deleted with `leagueId` or `gameId`.
 * Wrap the form's save in `finishDraft`; see createAutosaver. `isPristine(values)` is an optional
 * stable function; values for which it is true delete the draft instead.
 */
export function useDraftAutosave(form, { key, leagueId, gameId, isPristine }) {
  const { getValues, subscribe } = form;
  const dispatch = useDispatch();
  const [status, setStatus] = useState('absent');

  const autosaver = useMemo(
    () =>
      createAutosaver(async () => {
        const content = getValues();
        const isDeletion = isPristine?.(content);
        const { error } = await dispatch(
          isDeletion
            ? deleteDraft.initiate(key, UNTRACKED)
            : saveDraft.initiate({ key, leagueId, gameId, content }, UNTRACKED),
        );
        const successStatus = isDeletion ? 'absent' : 'stored';
        setStatus(error ? 'failed' : successStatus);
        return !error;
      }),
    [dispatch, gameId, getValues, isPristine, key, leagueId],
  );

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: autosaver.recordChange,
    });
    const appStateSubscription = AppState.addEventListener('change', autosaver.flushChanges);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      autosaver.flushChanges();
    };
  }, [autosaver, subscribe]);

  return {
    ...autosaver,
    hasWriteFailed: status === 'failed',
    isDraftStored: status === 'stored',
  };
}
