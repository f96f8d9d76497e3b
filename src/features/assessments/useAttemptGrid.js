import { useCallback, useMemo, useRef, useState } from 'react';
import { useNumberGrid } from '../../components/numberGrid/useNumberGrid';
import { indexById } from '../../utils/collections';
import { getCellKey } from '../../utils/gridTexts';
import { parseValue } from '../../utils/numberParsing';
import { createPlayerRows } from '../players/createPlayerRows';
import {
  getAttemptColumnId,
  getAttemptKey,
  listAttemptTexts,
  parseAttemptKey,
  summarizeAttempts,
} from './attemptCells';
import { formatTypeLabel } from './formatResult';

const MIN_COLUMN_WIDTH = 92;

function createColumn(type, attemptNumber = 1) {
  const { valueType, notation, unit } = type;
  return {
    id: getAttemptColumnId(type.id, attemptNumber),
    name: formatTypeLabel(type),
    minWidth: MIN_COLUMN_WIDTH,
    valueType,
    notation,
    unit,
    type,
    attemptNumber,
  };
}

function getCellSummary(playerId, { type }, texts) {
  return summarizeAttempts(listAttemptTexts(texts, { playerId, typeId: type.id }), type);
}

/** Returns the errors of the attempts that `columns` do not edit, by the key of the edited one. */
function findOtherAttemptErrors(texts, columns) {
  const columnByTypeId = indexById(columns.map(column => ({ ...column, id: column.type.id })));
  const errors = {};
  for (const [key, text] of Object.entries(texts)) {
    const attempt = parseAttemptKey(key);
    const column = columnByTypeId.get(attempt.typeId);
    const isOtherAttempt = column && column.attemptNumber !== attempt.attemptNumber;
    const error = isOtherAttempt && parseValue(text, column).error;
    if (error) {
      const editedKey = getAttemptKey({ ...attempt, attemptNumber: column.attemptNumber });
      errors[editedKey] = `Attempt ${attempt.attemptNumber}: ${error}`;
    }
  }
  return errors;
}

/**
 * Returns a number grid of `players` by `types`. Each column edits one attempt at a time, so a
 * round of attempts is typed down the column; `focusAttempt` changes which.
 */
export function useAttemptGrid({ form, players, types }) {
  const [attemptNumberByTypeId, setAttemptNumberByTypeId] = useState({});
  const latestNumbersRef = useRef(attemptNumberByTypeId);
  const rows = useMemo(() => createPlayerRows(players), [players]);
  const columns = useMemo(
    () => types.map(type => createColumn(type, attemptNumberByTypeId[type.id])),
    [types, attemptNumberByTypeId],
  );
  const findErrors = useCallback(texts => findOtherAttemptErrors(texts, columns), [columns]);
  const grid = useNumberGrid({ form, name: 'texts', rows, columns, findErrors, getCellSummary });
  const { focusCell: focusColumnCell } = grid;

  // Cells update in a background render, so a tapped cell's column can have a stale attempt number.
  const focusCell = useCallback(
    (playerId, columnId) => {
      const { typeId } = parseAttemptKey(getCellKey(playerId, columnId));
      const attemptNumber = latestNumbersRef.current[typeId] ?? 1;
      focusColumnCell(playerId, getAttemptColumnId(typeId, attemptNumber));
    },
    [focusColumnCell],
  );

  function focusAttempt({ playerId, typeId, attemptNumber }) {
    latestNumbersRef.current = { ...latestNumbersRef.current, [typeId]: attemptNumber };
    setAttemptNumberByTypeId(latestNumbersRef.current);
    focusCell(playerId, typeId);
  }

  return { ...grid, focusCell, focusAttempt };
}
