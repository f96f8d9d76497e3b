export const AUTOSAVE_DELAY_MS = 1000;

/**
 * Calls `writeDraft` at most once per AUTOSAVE_DELAY_MS while a form changes.
 * `writeDraft` resolves to whether the draft was stored.
 */
export function createAutosaver(writeDraft) {
  let timerId = null;
  let hasUnwrittenChange = false;
  let isSuspended = false;
  let lastWrite = Promise.resolve(true);

  function cancelTimer() {
    clearTimeout(timerId);
    timerId = null;
  }

  async function writeChanges() {
    hasUnwrittenChange = false;
    const isWritten = await writeDraft();
    hasUnwrittenChange ||= !isWritten;
    return isWritten;
  }

  /** Writes any unwritten change now. Resolves to whether the latest write succeeded. */
  function flushChanges() {
    cancelTimer();
    if (hasUnwrittenChange && !isSuspended) {
      lastWrite = writeChanges();
    }
    return lastWrite;
  }

  function recordChange() {
    hasUnwrittenChange = true;
    timerId ??= setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
  }

  /**
   * Runs `mutate`, a write that deletes the draft and resolves to `{data}` or `{error}`.
   * Autosave is suspended first, so no later write recreates the draft, and resumes on an error.
   */
  async function finishDraft(mutate) {
    isSuspended = true;
    cancelTimer();
    const outcome = await mutate();
    if (outcome.error) {
      isSuspended = false;
      flushChanges();
    }
    return outcome;
  }

  return { finishDraft, flushChanges, isFinished: () => isSuspended, recordChange };
}
