import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { joinDetails, formatCount } from '../../../utils/text';
import { useDraftWarning } from '../../drafts/draftUsageHooks';
import { useDeleteLeagueMutation } from '../leaguesApi';

function describeDeletion({ gameCount }, draftWarning) {
  const loss =
    gameCount === 0
      ? 'It has no saved games.'
      : `Its ${formatCount(gameCount, 'game')} will be deleted for good, with all stats and edit history.`;
  return [loss, draftWarning, 'Players and their assessments are kept.'].filter(Boolean).join(' ');
}

export function DeleteLeagueButton({ league, onDeleted }) {
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [deleteLeague] = useDeleteLeagueMutation();
  const fetchDraftWarning = useDraftWarning();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${joinDetails(league.name, league.season)}?`,
      message: describeDeletion(league, await fetchDraftWarning({ leagueId: league.id })),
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
