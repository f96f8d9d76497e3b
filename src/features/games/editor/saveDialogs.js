import { formatDate } from '../../../utils/dates';
import { getCellKey, parseCells } from '../../../utils/gridTexts';
import { formatValue } from '../../../utils/numberFormatting';
import { formatCount, isSameName } from '../../../utils/text';
import { listAttendeeRows } from './gameFormValues';

function findDuplicateGame(games, { opponent, date }) {
  return games.find(game => game.date === date && isSameName(game.opponent, opponent));
}

function createDuplicateDialog(values, { game, otherGames }) {
  const duplicate = findDuplicateGame(otherGames, values);
  if (!duplicate || (game && findDuplicateGame([game], values))) {
    return null;
  }
  return {
    title: 'Save a second game?',
    message: `You already have a game vs ${duplicate.opponent} on ${formatDate(duplicate.date)}.`,
    confirmLabel: 'Save as another game',
  };
}

/** Returns "Maya Okafor: Points 6, Assists 2" for each player with a cell that is not saved. */
function describeOmittedCells(values, { league, players }) {
  const attendeeIds = listAttendeeRows(values).map(row => row.id);
  return players.flatMap(player => {
    const descriptions = league.stats.flatMap(stat =>
      parseCells(values.cells, [player], [stat])
        .filter(cell => cell.error || !attendeeIds.includes(player.id))
        .map(({ error, value }) =>
          error
            ? `${stat.name} “${values.cells[getCellKey(player.id, stat.id)]}” (not valid)`
            : `${stat.name} ${formatValue(value, stat)}`,
        ),
    );
    return descriptions.length > 0 ? `${player.name}: ${descriptions.join(', ')}` : [];
  });
}

function createOmissionDialog(values, data) {
  const cellsText = describeOmittedCells(values, data).join('\n');
  const tickedCount = values.attendeeIds.length;
  if (values.isForfeit && tickedCount > 0) {
    const ticked = formatCount(tickedCount, 'ticked player');
    return {
      title: 'Save as a forfeit?',
      message:
        `Nobody plays in a forfeit, so it is saved without the ${ticked}.\n\n${cellsText}`.trim(),
      confirmLabel: 'Save without players',
      isDestructive: true,
    };
  }
  if (cellsText === '') {
    return null;
  }
  return {
    title: 'Leave out these stats?',
    message: `${cellsText}\n\nA player’s stats are saved only if they are ticked under Who played.`,
    confirmLabel: 'Save without them',
    isDestructive: true,
  };
}

/** Returns the dialogs to confirm before valid `values` are saved. `data` is from selectEditorData. */
export function listSaveDialogs(values, data) {
  return [createOmissionDialog(values, data), createDuplicateDialog(values, data)]
    .filter(Boolean)
    .map(dialog => ({ ...dialog, cancelLabel: 'Keep editing' }));
}
