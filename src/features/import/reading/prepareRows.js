import { GAME_FIELD_HEADERS } from '../fileKinds';
import { getCellText } from './createRowReader';

const SUMMARY_LABEL_PATTERN =
  /^((team|season|game|grand|overall) |sub-?)?(totals?|averages?|avg|sum|team|extras|own goals?)( \(.*\))?:?$/i;
const EXPORTED_PLAYER_ID_PATTERN = /^P\d+-[0-9a-z]+$/i;

export const OUTCOME_CELL_FIELDS = [
  'score',
  'result',
  'ourScore',
  'theirScore',
  'homeScore',
  'awayScore',
];

/** The fields in which two rows must agree to be lines of one game. */
export const GAME_KEY_FIELDS = [
  'league',
  'season',
  'gameId',
  'date',
  'opponent',
  'homeTeam',
  'awayTeam',
  ...OUTCOME_CELL_FIELDS,
];

/**
 * Tells whether a row holds a spreadsheet's totals or averages. An exported player, and a game with
 * a date, are real whatever their name.
 */
export function isSummaryRow(row, { hasField, getText }) {
  const hasLabel = () => row.cells.some(cell => SUMMARY_LABEL_PATTERN.test(cell));
  if (!hasField('player')) {
    return !/\d/.test(getText(row, 'date')) && hasLabel();
  }
  if (EXPORTED_PLAYER_ID_PATTERN.test(getText(row, 'playerId'))) {
    return false;
  }
  const playerText = getText(row, 'player');
  const hasPlayerName = /[^\d.,\s]/.test(playerText);
  return hasPlayerName ? SUMMARY_LABEL_PATTERN.test(playerText) : hasLabel();
}

/**
 * Returns a function, to be called with each row in order, that fills its blank cells from the row
 * above: a game's fields on its later lines, and the date and season on a day's later rows.
 */
export function createRowFiller(columns, { getText }) {
  const listColumns = fields => columns.filter(column => fields.includes(column.target));
  const keyColumns = listColumns(GAME_KEY_FIELDS);
  const gameColumns = listColumns(Object.keys(GAME_FIELD_HEADERS));
  const dayColumns = listColumns(['date', 'league', 'season', 'team']);
  let previousRow = { cells: [] };

  function listCarriedColumns(row) {
    const isSameGame = keyColumns.every(column =>
      ['', getCellText(previousRow, column)].includes(getCellText(row, column)),
    );
    if (isSameGame && getText(row, 'player') !== '') {
      return gameColumns;
    }
    const hasText = fields => fields.some(field => getText(row, field) !== '');
    // A Game ID without a result refers to a stored game, whose date may be any.
    const needsDate = hasText(OUTCOME_CELL_FIELDS) || !hasText(['gameId']);
    return needsDate ? dayColumns : [];
  }

  return function fillRow(row) {
    const blankColumns = listCarriedColumns(row).filter(column => getCellText(row, column) === '');
    const cells = blankColumns.length > 0 ? [...row.cells] : row.cells;
    for (const column of blankColumns) {
      cells[column.index] = getCellText(previousRow, column);
    }
    previousRow = { number: row.number, cells };
    return previousRow;
  };
}
