import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { formatCount } from '../../../utils/text';
import { useDeleteLeagueMutation } from '../leaguesApi';

function describeDeletion({ gameCount }) {
  const loss =
    gameCount === 0
      ? 'It has no games.'
      : `Its ${formatCount(gameCount, 'game')} will be deleted for good, with all stats and edit history.`;
  return `${loss} Players and their assessments are kept.`;
}

/** The actions on a stored league other than editing its fields. */
export function LeagueActions({ league, onDeleted }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [deleteLeague] = useDeleteLeagueMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${league.name}?`,
      message: describeDeletion(league),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteLeague(league.id)))) {
      onDeleted();
    }
  }

  return (
    <RowCard>
      <ListRow
        label="Start next season"
        title="Start next season"
        detail="Same sport, stats and active roster"
        leading={<Icon name="calendar-arrow-right" color="accentText" />}
        onPress={() => navigation.replace('LeagueEditor', { previousLeagueId: league.id })}
      />
      <ListRow
        title="Delete league"
        titleColor="error"
        leading={<Icon name="delete-outline" color="error" />}
        trailing={null}
        onPress={confirmDeletion}
      />
    </RowCard>
  );
}
