import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatTimestamp } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import {
  useGetBackupStatusQuery,
  useGetDataSummaryQuery,
  useGetRestorePointsQuery,
} from '../backupApi';
import { RestorePointCard } from '../components/RestorePointCard';
import { RestoreSteps } from '../components/RestoreSteps';
import { SummaryCard } from '../components/SummaryCard';
import { isSummaryEmpty } from '../dataSummary';
import { useBackupSharing } from '../useBackupSharing';

function describeStatus({ lastBackupAt, newGameCount }) {
  if (lastBackupAt === null) {
    return {
      tone: 'warning',
      title: 'No backup yet.',
      message: 'If this phone is lost, so is your data.',
    };
  }
  const title = `Backed up ${formatTimestamp(lastBackupAt)}.`;
  return newGameCount === 0
    ? { icon: 'shield-check-outline', title }
    : {
        icon: 'shield-alert-outline',
        title,
        message: `${formatCount(newGameCount, 'game')} saved since then.`,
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

function BackupContent({ status, summary, restorePoints }) {
  const { shareBackup, isSharing, isUnconfirmed, confirmBackup } = useBackupSharing();
  return (
    <>
      <ScreenScrollView>
        {isUnconfirmed ? (
          <Banner
            title="Did you save the file?"
            message="Your phone didn’t confirm it, so it doesn’t count as a backup yet."
          >
            <Button title="Yes, I saved it" variant="text" onPress={confirmBackup} />
          </Banner>
        ) : (
          <Banner {...describeStatus(status)} />
        )}
        <SummaryCard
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
          title="Back up now"
          icon="export-variant"
          isBusy={isSharing}
          onPress={shareBackup}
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
          isSummaryEmpty(summary) ? (
            <EmptyPhoneContent restorePoints={restorePoints} />
          ) : (
            <BackupContent status={status} summary={summary} restorePoints={restorePoints} />
          )
        }
      </QueryState>
    </Screen>
  );
}
