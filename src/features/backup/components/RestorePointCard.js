import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/dates';
import { useDeleteRestorePointMutation, useUndoRestoreMutation } from '../backupApi';
import { formatSummary } from '../dataSummary';
import { useDataReplacement } from '../useDataReplacement';

export function RestorePointCard({ restorePoint }) {
  const confirm = useConfirm();
  const replaceData = useDataReplacement();
  const runWrite = useWriteAction();
  const [undoRestore, { isLoading: isUndoing }] = useUndoRestoreMutation();
  const [deleteRestorePoint, { isLoading: isDeleting }] = useDeleteRestorePointMutation();
  const isBusy = isUndoing || isDeleting;
  const replacedTime = formatTimestamp(restorePoint.replacedAt);
  const contents = formatSummary(restorePoint.summary);

  function confirmUndo() {
    replaceData({
      dialog: {
        title: 'Undo this restore?',
        message: `The phone goes back to its data of ${replacedTime}. Anything it holds now is kept here in its place.`,
        confirmLabel: 'Bring data back',
      },
      startWrite: () => undoRestore(restorePoint.id),
      successMessage: 'Your earlier data is back',
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete the replaced data?',
      message: `${contents}. You will no longer be able to undo this restore.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(deleteRestorePoint(restorePoint.id));
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={`Before ${replacedTime}`}
        detail={isDeleting ? 'Deleting…' : contents}
        trailing={
          <IconButton
            icon="delete-outline"
            label={`Delete the data replaced on ${replacedTime}`}
            variant="plain"
            isDisabled={isBusy}
            onPress={confirmDeletion}
          />
        }
      />
      <Button
        title={isUndoing ? 'Bringing your data back…' : 'Undo restore'}
        icon="undo"
        variant="secondary"
        isBusy={isUndoing}
        isDisabled={isBusy}
        onPress={confirmUndo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingTop: spacing.sm } });
