import { ActivityIndicator } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useAppTheme } from '../../../theme';
import { CSV_MIME_TYPE } from '../csvLayouts';
import { useShareFiles } from '../useShareFiles';

/** A row that shares the CSV files to which `buildFiles()` resolves. */
export function CsvExportRow({ icon, buildFiles, ...rowProps }) {
  const { colors } = useAppTheme();
  const { shareFiles, isSharing } = useShareFiles();
  return (
    <ListRow
      aria-busy={isSharing}
      leading={<Avatar icon={icon} />}
      trailing={
        isSharing ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon name="export-variant" color="accentText" />
        )
      }
      onPress={() =>
        shareFiles(async () => ({ mimeType: CSV_MIME_TYPE, files: await buildFiles() }))
      }
      {...rowProps}
    />
  );
}
