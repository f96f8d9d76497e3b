import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { UserFacingError } from '../../utils/UserFacingError';

const PROGRESS_STEP_COUNT = 20;

/** Returns `[fraction, onProgress]`. The fraction is rounded, so that most reports draw nothing. */
export function useProgress() {
  const [stepCount, setStepCount] = useState(0);
  const onProgress = useCallback(
    fraction => setStepCount(Math.floor(fraction * PROGRESS_STEP_COUNT)),
    [],
  );
  return [stepCount / PROGRESS_STEP_COUNT, onProgress];
}

/**
 * Runs the memoized `task({clock, signal, onProgress})`, and again when it changes. Returns `{data,
 * errorMessage, isRunning, fraction}`; the first two are those of the last finished run.
 */
export function useTask(task) {
  const { clock, logError } = useServices();
  const [outcome, setOutcome] = useState({});
  const [fraction, onProgress] = useProgress();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function describeFailure(error) {
      if (error instanceof UserFacingError) {
        return error.message;
      }
      logError(error);
      return 'Couldn’t read these rows. Try again.';
    }
    task({ clock, signal, onProgress }).then(
      data => signal.aborted || setOutcome({ task, data }),
      error => signal.aborted || setOutcome({ task, errorMessage: describeFailure(error) }),
    );
    return () => controller.abort();
  }, [clock, logError, onProgress, task]);

  return {
    data: outcome.data,
    errorMessage: outcome.errorMessage,
    isRunning: outcome.task !== task,
    fraction,
  };
}
