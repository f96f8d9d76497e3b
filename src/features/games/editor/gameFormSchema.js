import { array, mixed } from 'yup';
import { indexById } from '../../../utils/collections';
import { findCellErrors, getCellKey } from '../../../utils/gridTexts';
import { findGameErrors } from '../findGameErrors';
import { createGameSchema } from '../gameSchema';
import { convertValuesToGame, hasScoreUnit, listAttendeeRows } from './gameFormValues';

/** Returns an object from the key of each visible cell that breaks a constraint to its message. */
export function findConstraintErrors(values, league, storedGame) {
  const enabledStatsById = indexById(league.enabledStats);
  return Object.fromEntries(
    findGameErrors(convertValuesToGame(values, league), league, storedGame)
      .filter(error => enabledStatsById.has(error.statId))
      .map(error => [getCellKey(error.playerId, error.statId), error.message]),
  );
}

/** `getStoredGame` returns the revision that the form edits, or null for a new game. */
export function createGameFormSchema({ league, clock, getStoredGame }) {
  const schema = createGameSchema({ clock, hasScores: hasScoreUnit(league) });

  function testScore(_text, { parent: values, path, createError }) {
    const errors = findGameErrors(convertValuesToGame(values, league), league, getStoredGame());
    const error = errors.find(({ field }) => field === path);
    return !error || createError({ message: error.message });
  }

  function testCells(texts, { parent: values }) {
    const errors = {
      ...findCellErrors(texts, listAttendeeRows(values), league.enabledStats),
      ...findConstraintErrors(values, league, getStoredGame()),
    };
    return Object.keys(errors).length === 0;
  }

  return schema.shape({
    ourScore: schema.fields.ourScore.test('playerScores', testScore),
    theirScore: schema.fields.theirScore.test('playerScores', testScore),
    attendeeIds: array(),
    cells: mixed().test('cells', 'Fix the marked stats', testCells),
    baseRevisions: array(),
  });
}
