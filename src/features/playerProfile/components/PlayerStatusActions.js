import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirm, useToast } from '../../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { useDraftWarning } from '../../drafts/draftUsageHooks';
import { useDeletePlayerMutation, useSetPlayerActiveMutation } from '../../players/playersApi';

function DeleteButton({ player }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runWrite = useWriteAction();
  const [deletePlayer] = useDeletePlayerMutation();
  const fetchDraftWarning = useDraftWarning();

  async function confirmDeletion() {
    const draftWarning = await fetchDraftWarning({ playerId: player.id });
    const results = formatCount(player.resultCount, 'assessment result');
    const losses = [player.resultCount > 0 && `This also deletes ${results}.`, draftWarning].filter(
      Boolean,
    );
    const isConfirmed = await confirm({
      title: `Delete ${player.name}?`,
      message:
        losses.length > 0
          ? `${losses.join(' ')} It can’t be undone.`
          : 'This player has no games or results to lose.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deletePlayer(player.id)))) {
      showToast({ message: 'Player deleted' });
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      title="Delete player"
      onPress={confirmDeletion}
    />
  );
}

function ActiveFlagButton({ player }) {
  const showToast = useToast();
  const runWrite = useWriteAction();
  const [setPlayerActive] = useSetPlayerActiveMutation();

  async function toggleActiveFlag() {
    if (await runWrite(setPlayerActive({ playerId: player.id, active: !player.active }))) {
      showToast({ message: player.active ? 'Marked inactive' : 'Marked active' });
    }
  }

  return (
    <Button
      variant="secondary"
      icon={player.active ? 'account-off-outline' : 'account-check-outline'}
      title={player.active ? 'Mark inactive' : 'Mark active'}
      onPress={toggleActiveFlag}
    />
  );
}

function describeGameHistory({ gameCount, historyGameCount }) {
  return gameCount > 0
    ? 'A player with game records can’t be deleted. Inactive players stay on their past games.'
    : `This player has no games now, but is in the edit history of ${formatCount(historyGameCount, 'game')}. They can’t be deleted while an earlier version could be restored.`;
}

/** Offers a merge and deletion, or the active flag instead when the player has game history. */
export function PlayerStatusActions({ player }) {
  const navigation = useNavigation();
  const hasGameHistory = player.historyGameCount > 0;
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="call-merge"
        title="Merge with another player"
        onPress={() => navigation.navigate(RouteName.MERGE_PLAYERS, { keptId: player.id })}
      />
      {(hasGameHistory || !player.active) && <ActiveFlagButton player={player} />}
      {hasGameHistory ? (
        <AppText variant="detail" color="textSecondary" align="center">
          {describeGameHistory(player)}
        </AppText>
      ) : (
        <DeleteButton player={player} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.md } });
