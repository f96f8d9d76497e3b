import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { formatTimestamp } from '../../../utils/dates';
import { useRestoreBackupMutation } from '../backupApi';
import { formatSummary } from '../dataSummary';
import { useDataReplacement } from '../useDataReplacement';
import { DataSummaryCard } from './DataSummaryCard';
import { RestoreProgress } from './RestoreProgress';

/** Shows what a validated `backup` holds and what it replaces, and restores its `text`. */
export function RestorePreview({ text, backup, currentSummary }) {
  const replaceData = useDataReplacement();
  const [restoreBackup, { isLoading, isSuccess }] = useRestoreBackupMutation();
  const isPhoneEmpty = !currentSummary.hasUserData;
  const createdTime = formatTimestamp(backup.createdAt);

  function confirmRestore() {
    const dialog = isPhoneEmpty
      ? {
          title: 'Restore this backup?',
          message: formatSummary(backup.summary),
          confirmLabel: 'Restore',
        }
      : {
          title: 'Replace everything on this phone?',
          message: `The backup of ${createdTime} takes the place of what is here now: ${formatSummary(currentSummary)}.`,
          confirmLabel: 'Replace and restore',
          isDestructive: true,
        };
    replaceData({
      dialog,
      startWrite: () => restoreBackup(text),
      successMessage: isPhoneEmpty
        ? 'Backup restored'
        : 'Backup restored. You can undo this in Settings, under Backup.',
    });
  }

  if (isLoading || isSuccess) {
    return <RestoreProgress stage="restoring" />;
  }
  return (
    <>
      <ScreenScrollView>
        <DataSummaryCard
          icon="archive-outline"
          title="In this backup"
          detail={`Made ${createdTime}`}
          summary={backup.summary}
        />
        <View style={styles.arrow}>
          <Icon name="arrow-down" color="textSecondary" />
        </View>
        <DataSummaryCard
          icon="cellphone"
          title="On this phone now"
          detail={isPhoneEmpty ? 'No leagues or players to replace' : 'All of this is replaced'}
          summary={currentSummary}
        />
        {!isPhoneEmpty && (
          <Banner
            icon="undo"
            title="You can undo this."
            message="The replaced data, settings included, is kept in Settings, under Backup."
          />
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button title="Restore backup" icon="backup-restore" onPress={confirmRestore} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ arrow: { alignItems: 'center' } });
