import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { joinDetails, formatCount } from '../../../utils/text';
import { useDeleteLeagueMutation } from '../leaguesApi';

function describeDeletion({ gameCount }) {
  const loss =
    gameCount === 0
      ? 'It has no games.'
      : `Its ${formatCount(gameCount, 'game')} will be deleted for good, with all stats and edit history.`;
  return `${loss} Players and their assessments are kept.`;
}

export function DeleteLeagueButton({ league, onDeleted }) {
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [deleteLeague] = useDeleteLeagueMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${joinDetails(league.name, league.season)}?`,
      message: describeDeletion(league),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteLeague(league.id)))) {
      onDeleted();
    }
  }

  return (
    <Button
      title="Delete league"
      icon="delete-outline"
      variant="destructive"
      onPress={confirmDeletion}
    />
  );
}
