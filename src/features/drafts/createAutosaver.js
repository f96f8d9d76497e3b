import { runAfterPaint } from '../../utils/runAfterPaint';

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
  let pendingWriteCount = 0;
  const writeListeners = new Set();

  function countPendingWrites(difference) {
    pendingWriteCount += difference;
    writeListeners.forEach(listener => listener());
  }

  /** Calls `listener` when a write starts or ends. Returns the function that unsubscribes it. */
  function subscribeToWrites(listener) {
    writeListeners.add(listener);
    return () => writeListeners.delete(listener);
  }

  function cancelTimer() {
    clearTimeout(timerId);
    timerId = null;
  }

  async function writeChanges() {
    hasUnwrittenChange = false;
    countPendingWrites(1);
    const isWritten = await writeDraft();
    hasUnwrittenChange ||= !isWritten;
    countPendingWrites(-1);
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

  /** Like flushChanges, but lets the screen show the change first. The write is pending from now. */
  async function flushAfterPaint() {
    countPendingWrites(1);
    await new Promise(runAfterPaint);
    const isWritten = await flushChanges();
    countPendingWrites(-1);
    return isWritten;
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

  return {
    finishDraft,
    flushAfterPaint,
    flushChanges,
    isFinished: () => isSuspended,
    isWriting: () => pendingWriteCount > 0,
    recordChange,
    subscribeToWrites,
  };
}
