import { RowCard } from '../../../components/Card';
import { TabScreen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { formatTimestamp } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { useGetBackupStatusQuery } from '../../backup/backupApi';
import { LinkRow } from '../components/LinkRow';
import { ThemePicker } from '../components/ThemePicker';

function describeLastBackup(status) {
  if (status === undefined) {
    return 'Save or restore everything';
  }
  if (status.lastBackupAt === null) {
    return 'No backup yet';
  }
  return status.changeCount > 0
    ? `${formatCount(status.changeCount, 'change')} since the last backup`
    : `Last backup ${formatTimestamp(status.lastBackupAt)}`;
}

export function SettingsScreen() {
  const { data: backupStatus } = useGetBackupStatusQuery();
  return (
    <TabScreen title="Settings">
      <ScreenScrollView>
        <SectionHeading title="Theme" />
        <ThemePicker />

        <SectionHeading title="Your data" />
        <RowCard>
          <LinkRow
            icon="shield-check-outline"
            title="Backup and restore"
            detail={describeLastBackup(backupStatus)}
            routeName={RouteName.BACKUP}
          />
          <LinkRow
            icon="export-variant"
            title="Export"
            detail="Spreadsheets and images"
            routeName={RouteName.EXPORT}
          />
          <LinkRow
            icon="import"
            title="Import"
            detail="Bring in a spreadsheet"
            routeName={RouteName.IMPORT}
          />
        </RowCard>

        <SectionHeading title="Assessments" />
        <RowCard>
          <LinkRow
            icon="timer-outline"
            title="Assessment types"
            detail="Built in, and your own"
            routeName={RouteName.ASSESSMENT_TYPES}
          />
          <LinkRow
            icon="account-multiple-outline"
            title="Groups"
            detail="Players to compare against"
            routeName={RouteName.GROUPS}
          />
          <LinkRow
            icon="spider-web"
            title="Default radar"
            detail="Its metrics and their order"
            routeName={RouteName.RADAR_SETTINGS}
          />
        </RowCard>

        <SectionHeading title="Help" />
        <RowCard>
          <LinkRow
            icon="help-circle-outline"
            title="How these numbers work"
            detail="Win rates, intervals and warnings"
            routeName={RouteName.STATISTICS_GUIDE}
          />
          <LinkRow
            icon="information-outline"
            title="About"
            detail="Privacy, version and licences"
            routeName={RouteName.ABOUT}
          />
        </RowCard>
      </ScreenScrollView>
    </TabScreen>
  );
}
