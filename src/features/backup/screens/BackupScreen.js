import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/dates';
import {
  useGetBackupStatusQuery,
  useGetDataSummaryQuery,
  useGetRestorePointsQuery,
} from '../backupApi';
import { DataSummaryCard } from '../components/DataSummaryCard';
import { RestorePointCard } from '../components/RestorePointCard';
import { RestoreSteps } from '../components/RestoreSteps';
import { formatChanges } from '../dataSummary';
import { useBackupSharing } from '../useBackupSharing';

function getStatusBannerProps(status) {
  const { lastBackupAt, changeCount } = status;
  if (lastBackupAt === null) {
    return {
      tone: 'warning',
      title: 'No backup yet.',
      message: 'If this phone is lost, so is your data.',
    };
  }
  const title = `Backed up ${formatTimestamp(lastBackupAt)}.`;
  return changeCount === 0
    ? { icon: 'shield-check-outline', title, message: 'Nothing has changed since then.' }
    : {
        icon: 'shield-alert-outline',
        title,
        message: `Changed since then: ${formatChanges(status)}.`,
      };
}

function RestorePointList({ restorePoints }) {
  return (
    <>
      {restorePoints.length > 0 && <SectionHeading title="Replaced by a restore" />}
      {restorePoints.map(restorePoint => (
        <RestorePointCard key={restorePoint.id} restorePoint={restorePoint} />
      ))}
    </>
  );
}

/** Offers no backup: an empty one could overwrite the old phone's file, which has the same name. */
function EmptyPhoneContent({ restorePoints }) {
  return (
    <ScreenScrollView>
      <View>
        <EmptyState
          icon="backup-restore"
          title="Restore a backup"
          message="This phone has no leagues or players yet. Bring yours over in three steps."
        />
        <RestoreSteps />
      </View>
      <RestorePointList restorePoints={restorePoints} />
    </ScreenScrollView>
  );
}

function SaveQuestion({ onConfirm, onDismiss }) {
  return (
    <Banner
      icon="help-circle-outline"
      title="Did you save or send the file?"
      message="It counts as a backup once it is in a drive, an email or a chat."
    >
      <View style={styles.answers}>
        <Button title="Not yet" variant="text" onPress={onDismiss} />
        <Button title="Yes, I saved it" variant="text" onPress={onConfirm} />
      </View>
    </Banner>
  );
}

function getButtonTitle({ isBuilding, isSharing }) {
  if (isBuilding) {
    return 'Collecting your data…';
  }
  return isSharing ? 'Preparing the file…' : 'Back up now';
}

function BackupContent({ status, summary, restorePoints }) {
  const sharing = useBackupSharing();
  return (
    <>
      <ScreenScrollView>
        {sharing.isUnconfirmed ? (
          <SaveQuestion onConfirm={sharing.confirmBackup} onDismiss={sharing.dismissConfirmation} />
        ) : (
          <Banner {...getStatusBannerProps(status)} />
        )}
        <DataSummaryCard
          icon="cellphone"
          title="On this phone"
          detail="All of it goes into one file"
          summary={summary}
        />
        <AppText variant="detail" color="textSecondary">
          Edit history, groups and settings are included. Anyone who has the file can read it.
        </AppText>
        <RestorePointList restorePoints={restorePoints} />
        <SectionHeading title="Restore, or move to a new phone" />
        <RestoreSteps />
      </ScreenScrollView>
      <BottomBar>
        <Button
          title={getButtonTitle(sharing)}
          icon="export-variant"
          isBusy={sharing.isSharing}
          onPress={sharing.shareBackup}
        />
      </BottomBar>
    </>
  );
}

export function BackupScreen() {
  const queries = [useGetBackupStatusQuery(), useGetDataSummaryQuery(), useGetRestorePointsQuery()];
  return (
    <Screen title="Backup and restore">
      <QueryState queries={queries}>
        {(status, summary, restorePoints) =>
          summary.hasUserData ? (
            <BackupContent status={status} summary={summary} restorePoints={restorePoints} />
          ) : (
            <EmptyPhoneContent restorePoints={restorePoints} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answers: {
    columnGap: spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -spacing.sm,
    paddingRight: spacing.xs,
  },
});
