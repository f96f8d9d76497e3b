import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { createAutosaver } from './createAutosaver';
import { draftsApi } from './draftsApi';

const { deleteDraft, saveDraft } = draftsApi.endpoints;

// An untracked dispatch, unlike a mutation hook, does not re-render the form.
const UNTRACKED = { track: false };

function buildSaveAction(content, { key, leagueId, gameId, definitions }) {
  const notations = Object.fromEntries(definitions.map(({ id, notation }) => [id, notation]));
  return saveDraft.initiate({ key, leagueId, gameId, content, notations }, UNTRACKED);
}

/**
 * Stores the values of a react-hook-form `form` as a draft: shortly after a change, when the app
 * leaves the foreground, and on unmount. Wrap the form's save in `finishDraft`; see createAutosaver.
 *
 * @param options.key The draft's key. The draft is deleted with `options.leagueId` or `options.gameId`.
 * @param options.definitions The stats or assessment types of the form's cells; see resumeCellTexts.
 * @param options.hasEntry Receives the values. If it returns false, the draft is deleted instead.
 */
export function useDraftAutosave(form, options) {
  const { getValues, subscribe } = form;
  const dispatch = useDispatch();
  const [status, setStatus] = useState('absent');
  const optionsRef = useRef(options);

  useEffect(() => {
    optionsRef.current = options;
  });

  const autosaver = useMemo(() => {
    let isStored = false;

    async function writeDraft() {
      const content = getValues();
      const hasEntry = optionsRef.current.hasEntry(content);
      const { error } = await dispatch(
        hasEntry
          ? buildSaveAction(content, optionsRef.current)
          : deleteDraft.initiate(optionsRef.current.key, UNTRACKED),
      );
      isStored = hasEntry && !error;
      const successStatus = hasEntry ? 'stored' : 'absent';
      // The status re-renders the whole form, which must not delay a keystroke.
      startTransition(() => setStatus(error ? 'failed' : successStatus));
      return !error;
    }

    return { ...createAutosaver(writeDraft), hasStoredDraft: () => isStored };
  }, [dispatch, getValues]);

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

  return useMemo(
    () => ({
      ...autosaver,
      hasWriteFailed: status === 'failed',
      isDraftStored: status === 'stored',
    }),
    [autosaver, status],
  );
}
