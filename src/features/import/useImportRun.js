import { useRef, useState } from 'react';
import { useImportTableMutation } from './importApi';

const IMPORT_FAILED_MESSAGE = 'Couldn’t save; nothing was imported. Try again.';

// Long enough for a stage to be drawn before its work occupies the JavaScript thread.
const STAGE_RENDER_DELAY_MS = 50;

/** Returns `{runImport(request), stage, changes, errorMessage}`; `changes` is set on success. */
export function useImportRun() {
  const [importTable] = useImportTableMutation();
  const [status, setStatus] = useState({});
  const isRunningRef = useRef(false);

  function showStage(stage) {
    setStatus({ stage });
    return new Promise(resolve => setTimeout(resolve, STAGE_RENDER_DELAY_MS));
  }

  function showOutcome({ data, error }) {
    isRunningRef.current = false;
    setStatus(
      error ? { errorMessage: error.userMessage ?? IMPORT_FAILED_MESSAGE } : { changes: data },
    );
  }

  function runImport(request) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      importTable({ ...request, onStage: showStage }).then(showOutcome);
    }
  }

  return { runImport, ...status };
}
