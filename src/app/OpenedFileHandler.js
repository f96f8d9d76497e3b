import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  isBackupStart,
  MAX_BACKUP_MEGABYTES,
  MAX_BACKUP_SIZE,
} from '../features/backup/backupFormat';
import { MAX_CSV_SIZE } from '../features/export/csvLayouts';
import { OVERSIZED_CSV_MESSAGE } from '../features/import/reading/readTable';
import { RouteName } from '../navigation/routeNames';
import { useServices } from '../services/ServicesContext';

const SIGNATURE_BYTE_COUNT = 64;

const OVERSIZED_FILE_MESSAGE = `This file is too large. Tallyside opens a backup of up to ${MAX_BACKUP_MEGABYTES} MB, or a CSV file of up to 20 MB.`;
const UNREADABLE_FILE_MESSAGE =
  'Tallyside couldn’t read this file. If it is a spreadsheet, save it as “CSV UTF-8”. If it is a backup, download it again. Opening a file also needs free storage on this phone.';

function createRefusalRoute(errorMessage) {
  return { name: RouteName.IMPORT, params: { errorMessage } };
}

async function resolveRoute(fileSystem, uri) {
  const size = await fileSystem.getFileSize(uri);
  if (size > MAX_BACKUP_SIZE) {
    return createRefusalRoute(OVERSIZED_FILE_MESSAGE);
  }
  if (size > 0 && isBackupStart(await fileSystem.readFirstBytes(uri, SIGNATURE_BYTE_COUNT))) {
    return { name: RouteName.RESTORE, params: { uri } };
  }
  return size > MAX_CSV_SIZE
    ? createRefusalRoute(OVERSIZED_CSV_MESSAGE)
    : { name: RouteName.IMPORT, params: { text: await fileSystem.readTextFile(uri) } };
}

/** Opens Restore or Import for each file that the system opens with the app. Renders nothing. */
export function OpenedFileHandler() {
  const { fileSystem, logError } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    async function openFile(uri) {
      const { name, params } = await resolveRoute(fileSystem, uri).catch(() =>
        createRefusalRoute(UNREADABLE_FILE_MESSAGE),
      );
      // A file that arrives while Import waits for one goes to the league that Import was opened for.
      const currentRoute = navigation.getCurrentRoute();
      const leagueId =
        currentRoute?.name === RouteName.IMPORT ? currentRoute.params?.leagueId : undefined;
      // Pushing leaves a form that is open, and its entry, underneath.
      navigation.dispatch(StackActions.push(name, { ...params, leagueId }));
      // Restore reads its file with progress on screen, and releases it afterwards.
      if (name !== RouteName.RESTORE) {
        await fileSystem.releaseOpenedFile(uri).catch(logError);
      }
    }
    return fileSystem.subscribeToOpenedFiles(openFile);
  }, [fileSystem, logError, navigation]);

  return null;
}
