import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { createAutosaver } from './createAutosaver';
import { draftsApi } from './draftsApi';

/**
 * Stores the values of a react-hook-form `form` as the draft `key`: shortly after a change, when
 * the app leaves the foreground, and on unmount. The draft is deleted with `leagueId` or `gameId`.
 * Wrap the form's save in `finishDraft`; see createAutosaver.
 */
export function useDraftAutosave(form, { key, leagueId, gameId }) {
  const { getValues, subscribe } = form;
  const dispatch = useDispatch();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const autosaver = useMemo(
    () =>
      createAutosaver(async () => {
        const draft = { key, leagueId, gameId, content: getValues() };
        // An untracked dispatch, unlike a mutation hook, does not re-render the form.
        const { error } = await dispatch(
          draftsApi.endpoints.saveDraft.initiate(draft, { track: false }),
        );
        setHasWriteFailed(Boolean(error));
        return !error;
      }),
    [dispatch, gameId, getValues, key, leagueId],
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

  function discardDraft() {
    return autosaver.finishDraft(() =>
      dispatch(draftsApi.endpoints.deleteDraft.initiate(key, { track: false })),
    );
  }

  return {
    discardDraft,
    finishDraft: autosaver.finishDraft,
    flushChanges: autosaver.flushChanges,
    hasWriteFailed,
  };
}
