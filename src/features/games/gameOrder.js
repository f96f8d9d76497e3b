// A league's games are in order of date, then dayOrder, then id. dayOrder is negative for a game
// that the user has put in order and otherwise 0, so a game added to that date comes last.

const ORDER_COLUMNS = ['Game.date', 'Game.dayOrder', 'Game.id'];

/** An ORDER BY list. In parentheses, it is a row value to compare with getOrderKey(game). */
export const OLDEST_FIRST_SQL = ORDER_COLUMNS.join(', ');

export const NEWEST_FIRST_SQL = ORDER_COLUMNS.map(column => `${column} DESC`).join(', ');

export function getOrderKey({ date, dayOrder, id }) {
  return [date, dayOrder, id];
}

/** Builds the command that puts `gameIds`, all the games of one date, in order from first to last. */
export function buildDayOrderCommand(gameIds) {
  return {
    sql: 'UPDATE Game SET dayOrder = ? WHERE id = ?',
    paramRows: gameIds.map((id, index) => [index - gameIds.length, id]),
  };
}
