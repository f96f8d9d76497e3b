import { useConfirm } from '../../components/overlay/OverlayProvider';
import { formatCount } from '../../utils/text';

/**
 * Returns `askToReactivate(addedPlayers)`, which resolves to the ids of those who are inactive or
 * guests and whom the user wants on the active roster.
 */
export function useReactivationQuestion() {
  const confirm = useConfirm();

  return async function askToReactivate(addedPlayers) {
    const inactivePlayers = addedPlayers.filter(player => !player.active);
    if (inactivePlayers.length === 0) {
      return [];
    }
    const names = inactivePlayers.map(player => player.name);
    const isConfirmed = await confirm({
      title: `Make ${names.length === 1 ? names[0] : formatCount(names.length, 'player')} active?`,
      message: `${names.join(', ')} ${names.length === 1 ? 'isn’t' : 'aren’t'} on the active roster. Active players are offered for every new game.`,
      confirmLabel: 'Make active',
      cancelLabel: 'Not now',
    });
    return isConfirmed ? inactivePlayers.map(player => player.id) : [];
  };
}
