import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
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
import { useBackupSharing } from '../useBackupSharing';

function describeStatus({ lastBackupAt, newGameCount }) {
  if (lastBackupAt === null) {
    return {
      icon: 'shield-alert-outline',
      title: 'No backup yet',
      detail: 'If this phone is lost, so is your data',
    };
  }
  return {
    icon: newGameCount === 0 ? 'shield-check-outline' : 'shield-alert-outline',
    title: `Backed up ${formatTimestamp(lastBackupAt)}`,
    detail:
      newGameCount === 0
        ? 'No games saved since then'
        : `${formatCount(newGameCount, 'game')} saved since then`,
  };
}

function BackupContent({ status, summary, restorePoints }) {
  const { shareBackup, isSharing, isUnconfirmed, confirmBackup } = useBackupSharing();
  return (
    <>
      <ScreenScrollView>
        <SummaryCard {...describeStatus(status)} summary={summary} />
        {isUnconfirmed && (
          <Banner
            title="Did you save the file?"
            message="Your phone didn't confirm it, so it doesn't count as a backup yet."
          >
            <Button title="Yes, I saved it" variant="text" onPress={confirmBackup} />
          </Banner>
        )}
        <AppText variant="detail" color="textSecondary">
          A backup is one file with everything: leagues, games and their edit history, players,
          assessment results and settings. Anyone who has the file can read it.
        </AppText>

        {restorePoints.length > 0 && <SectionHeading title="Replaced by a restore" />}
        {restorePoints.map(restorePoint => (
          <RestorePointCard key={restorePoint.id} restorePoint={restorePoint} />
        ))}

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
    <Screen title="Backup">
      <QueryState queries={queries}>
        {(status, summary, restorePoints) => (
          <BackupContent status={status} summary={summary} restorePoints={restorePoints} />
        )}
      </QueryState>
    </Screen>
  );
}
