import { useConfirm, useToast } from '../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../hooks/useWriteAction';
import { useDeleteGameMutation, useRestoreDeletedGameMutation } from './gamesApi';

/**
 * Returns `requestDeletion({id, opponent}, wrapWrite)`, which asks for confirmation, deletes the
 * game, offers Undo, and resolves to whether it deleted. `wrapWrite` is an editor's `finishDraft`.
 */
export function useDeleteGame() {
  const confirm = useConfirm();
  const showToast = useToast();
  const runWrite = useWriteAction();
  const [deleteGame] = useDeleteGameMutation();
  const [restoreDeletedGame] = useRestoreDeletedGameMutation();

  async function undoDeletion(game, deletion) {
    const { error } = await restoreDeletedGame(deletion);
    if (!error) {
      showToast({ message: 'Game restored' });
    } else if (error.userMessage) {
      showToast({ message: error.userMessage, isError: true });
    } else {
      showToast({
        message: `Couldn’t bring back the game vs ${game.opponent}`,
        isError: true,
        action: { label: 'Undo', onPress: () => undoDeletion(game, deletion) },
      });
    }
  }

  return async function requestDeletion(game, wrapWrite = write => write()) {
    const isConfirmed = await confirm({
      title: 'Delete this game?',
      message: `This removes the game vs ${game.opponent}, its stats, its edit history and any unsaved changes to it.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const outcome = await wrapWrite(() => deleteGame(game.id));
    const isDeleted = await runWrite(outcome);
    if (isDeleted) {
      showToast({
        message: `Game vs ${game.opponent} deleted`,
        action: { label: 'Undo', onPress: () => undoDeletion(game, outcome.data) },
      });
    }
    return isDeleted;
  };
}
