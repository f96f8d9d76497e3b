import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useDeleteCustomSportMutation } from '../sportsApi';

/** Deletes the custom `sport` after confirmation, or explains that its leagues prevent that. */
export function DeleteSportButton({ sport, onDeleted }) {
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [deleteSport] = useDeleteCustomSportMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${sport.name}?`,
      message: 'Its list of stats goes with it. No league uses this sport.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteSport(sport.id)))) {
      onDeleted();
    }
  }

  if (sport.leagueNames.length > 0) {
    const leagueNames = [...new Set(sport.leagueNames)].join(', ');
    return (
      <Banner
        title={`Used by ${leagueNames}.`}
        message="Your changes apply there too. A sport can be deleted once no league uses it."
      />
    );
  }
  return (
    <Button
      title="Delete sport"
      icon="delete-outline"
      variant="destructive"
      onPress={confirmDeletion}
    />
  );
}
