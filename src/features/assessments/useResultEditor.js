import { useState } from 'react';
import { ResultSheet } from './components/ResultSheet';

/** Returns `editResult(entry)`, and the `resultEditor` element that the caller renders. */
export function useResultEditor() {
  const [entry, setEntry] = useState(null);
  return {
    editResult: setEntry,
    resultEditor: entry && <ResultSheet entry={entry} onClose={() => setEntry(null)} />,
  };
}
