import { useCallback, useMemo, useState } from 'react';
import { useNumberGrid } from '../../components/numberGrid/useNumberGrid';
import { indexById } from '../../utils/collections';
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
  const rows = useMemo(() => createPlayerRows(players), [players]);
  const columns = useMemo(
    () => types.map(type => createColumn(type, attemptNumberByTypeId[type.id])),
    [types, attemptNumberByTypeId],
  );
  const findErrors = useCallback(texts => findOtherAttemptErrors(texts, columns), [columns]);
  const grid = useNumberGrid({ form, name: 'texts', rows, columns, findErrors, getCellSummary });

  function focusAttempt({ playerId, typeId, attemptNumber }) {
    setAttemptNumberByTypeId(numbers => ({ ...numbers, [typeId]: attemptNumber }));
    grid.focusCell(playerId, getAttemptColumnId(typeId, attemptNumber));
  }

  return { ...grid, focusAttempt };
}
