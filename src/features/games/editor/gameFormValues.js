import { shallowEqual } from 'react-redux';
import { array, mixed } from 'yup';
import { indexById } from '../../../utils/collections';
import { getToday } from '../../../utils/dates';
import { findCellErrors, getCellKey, parseCells } from '../../../utils/gridTexts';
import { formatValueInput } from '../../../utils/numberFormatting';
import { COUNT_DEFINITION } from '../../../utils/numberParsing';
import { createGameSchema, parseGameFields } from '../gameSchema';
import { findProportionErrors } from './findProportionErrors';

// The form holds the fields of gameSchema as text, `attendeeIds`, and `cells` (see gridTexts.js).
// `cells` also keeps the texts of unticked players and disabled stats, which the grid hides.

export function hasScoreUnit(league) {
  return league.sport.scoreUnit !== null;
}

function createRows(playerIds) {
  return playerIds.map(id => ({ id }));
}

export function createGameFormSchema(league, clock) {
  return createGameSchema({ clock, hasScores: hasScoreUnit(league) }).shape({
    attendeeIds: array(),
    cells: mixed().test('cells', 'Fix the marked stats', (texts, { parent: { attendeeIds } }) => {
      const errors = {
        ...findCellErrors(texts, createRows(attendeeIds), league.enabledStats),
        ...findProportionErrors(texts, attendeeIds, league),
      };
      return Object.keys(errors).length === 0;
    }),
  });
}

export function createNewGameValues(clock) {
  return {
    opponent: '',
    date: getToday(clock),
    venue: '',
    ourScore: '',
    theirScore: '',
    result: '',
    isForfeit: false,
    ourShootoutScore: '',
    theirShootoutScore: '',
    notes: '',
    attendeeIds: [],
    cells: {},
  };
}

export function convertGameToValues(game, league) {
  const statsById = indexById(league.stats);
  const hasDerivedResult = hasScoreUnit(league) && game.ourScore !== null;
  const cellEntries = game.statValues.map(({ playerId, statId, value }) => [
    getCellKey(playerId, statId),
    formatValueInput(value, statsById.get(statId)),
  ]);
  return {
    opponent: game.opponent,
    date: game.date,
    venue: game.venue,
    ourScore: formatValueInput(game.ourScore, COUNT_DEFINITION),
    theirScore: formatValueInput(game.theirScore, COUNT_DEFINITION),
    result: hasDerivedResult ? '' : game.result,
    isForfeit: game.isForfeit,
    ourShootoutScore: formatValueInput(game.ourShootoutScore, COUNT_DEFINITION),
    theirShootoutScore: formatValueInput(game.theirShootoutScore, COUNT_DEFINITION),
    notes: game.notes,
    attendeeIds: game.attendeeIds,
    cells: Object.fromEntries(cellEntries),
  };
}

/** Converts validated form values to the argument of saveGame, except for `id`. */
export function convertValuesToGame({ attendeeIds, cells, ...fields }, league) {
  const statValues = parseCells(cells, createRows(attendeeIds), league.stats)
    .filter(cell => !cell.error)
    .map(({ rowId, columnId, value }) => ({ playerId: rowId, statId: columnId, value }));
  return { ...parseGameFields(fields), leagueId: league.id, attendeeIds, statValues };
}

export function areValuesEqual(left, right) {
  const flattenValues = ({ attendeeIds, cells, ...fields }) => ({
    ...fields,
    ...cells,
    attendeeIds: [...attendeeIds].sort().join(),
  });
  return shallowEqual(flattenValues(left), flattenValues(right));
}
