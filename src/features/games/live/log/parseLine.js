import { parseCells } from '../../../../utils/gridTexts';

/** Returns a player's values in the form's `cells` by stat id, without blank and invalid ones. */
export function parseLine(cells, playerId, league) {
  const validCells = parseCells(cells, [{ id: playerId }], league.stats).filter(
    cell => !cell.error,
  );
  return Object.fromEntries(validCells.map(cell => [cell.columnId, cell.value]));
}
