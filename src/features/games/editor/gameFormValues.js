import { indexById } from '../../../utils/collections';
import { getToday } from '../../../utils/dates';
import { getCellKey, parseCells } from '../../../utils/gridTexts';
import { formatValueInput } from '../../../utils/numberFormatting';
import { COUNT_DEFINITION } from '../../../utils/numberParsing';
import { parseGameFields } from '../gameSchema';
import { listLogPlayerIds } from '../live/log/logPlayers';
import { EMPTY_LOG } from '../live/log/playLog';

// The form, and so a game draft, holds the fields of gameSchema and:
// - `attendeeIds`, which a forfeit keeps but does not save.
// - `cells` (see gridTexts.js), with the texts of unticked players and disabled stats too.
// - `playLog` (see playLog.js), whose totals are already in the cells and scores. It is not saved.
// - `baseRevisions`, the revision that an edit was made on. It is empty for a new game, and lists
//   every possible one for a format 1 draft, which did not record it.

export const BLANK_GAME_VALUES = {
  opponent: '',
  date: '',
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
  playLog: EMPTY_LOG,
  baseRevisions: [],
};

export function hasScoreUnit(league) {
  return league.sport.scoreUnit !== null;
}

export function createNewGameValues(clock) {
  return { ...BLANK_GAME_VALUES, date: getToday(clock) };
}

function formatScoreInput(score) {
  return formatValueInput(score, COUNT_DEFINITION);
}

/** `game` is the stored game or an earlier revision of it, which can name a deleted stat. */
export function convertGameToValues(game, league) {
  const statsById = indexById(league.stats);
  const hasDerivedResult = hasScoreUnit(league) && game.ourScore !== null;
  const cellEntries = game.statValues
    .filter(({ statId }) => statsById.has(statId))
    .map(({ playerId, statId, value }) => [
      getCellKey(playerId, statId),
      formatValueInput(value, statsById.get(statId)),
    ]);
  return {
    opponent: game.opponent,
    date: game.date,
    venue: game.venue,
    ourScore: formatScoreInput(game.ourScore),
    theirScore: formatScoreInput(game.theirScore),
    result: hasDerivedResult ? '' : game.result,
    isForfeit: game.isForfeit,
    ourShootoutScore: formatScoreInput(game.ourShootoutScore),
    theirShootoutScore: formatScoreInput(game.theirShootoutScore),
    notes: game.notes,
    attendeeIds: game.attendeeIds,
    cells: Object.fromEntries(cellEntries),
    playLog: EMPTY_LOG,
    baseRevisions: [game.revision],
  };
}

export function getCellPlayerId(cellKey) {
  return Number.parseInt(cellKey, 10);
}

/** Returns the ids of the players whom form values tick, have a cell for or name in a play. */
export function listPlayerIds({ attendeeIds, cells, playLog }) {
  const cellPlayerIds = Object.keys(cells).map(getCellPlayerId);
  return [...new Set([...attendeeIds, ...cellPlayerIds, ...listLogPlayerIds(playLog)])];
}

/** Returns the rows of gridTexts.js for the players whom the form would save. */
export function listAttendeeRows({ isForfeit, attendeeIds }) {
  return isForfeit ? [] : attendeeIds.map(id => ({ id }));
}

/** Converts form values to the argument of saveGame, except for `id`. Invalid cells are omitted. */
export function convertValuesToGame(values, league) {
  const rows = listAttendeeRows(values);
  const statValues = parseCells(values.cells, rows, league.stats)
    .filter(cell => !cell.error)
    .map(({ rowId, columnId, value }) => ({ playerId: rowId, statId: columnId, value }));
  return {
    ...parseGameFields(values),
    leagueId: league.id,
    baseRevision: values.baseRevisions.at(-1),
    attendeeIds: rows.map(row => row.id),
    statValues,
  };
}
