import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isBackupText } from '../features/backup/isBackupText';
import { MAX_CSV_SIZE, OVERSIZED_CSV_MESSAGE } from '../features/import/reading/readTable';
import { RouteName } from '../navigation/routeNames';
import { useServices } from '../services/ServicesContext';

/** A backup may exceed MAX_CSV_SIZE, and only reading a file shows that it is one. */
const MAX_OPENED_FILE_SIZE = 256 * 1024 * 1024;
const CSV_URI_PATTERN = /\.[ct]sv$/i;

const OVERSIZED_FILE_MESSAGE =
  'This file is too large. Tallyside opens a backup of up to 256 MB, or a CSV file of up to 20 MB.';
const UNREADABLE_FILE_MESSAGE =
  'Tallyside couldn’t read this file. If it is a spreadsheet, save it as “CSV UTF-8”. If it is a backup, download it again.';

function createRefusalRoute(errorMessage) {
  return { name: RouteName.IMPORT, params: { errorMessage } };
}

async function resolveRoute(fileSystem, uri) {
  const size = await fileSystem.getFileSize(uri);
  if (size > MAX_CSV_SIZE && CSV_URI_PATTERN.test(uri)) {
    return createRefusalRoute(OVERSIZED_CSV_MESSAGE);
  }
  if (size > MAX_OPENED_FILE_SIZE) {
    return createRefusalRoute(OVERSIZED_FILE_MESSAGE);
  }
  const text = await fileSystem.readTextFile(uri);
  if (isBackupText(text)) {
    return { name: RouteName.RESTORE, params: { text } };
  }
  return size > MAX_CSV_SIZE
    ? createRefusalRoute(OVERSIZED_CSV_MESSAGE)
    : { name: RouteName.IMPORT, params: { text } };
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
      await fileSystem.releaseOpenedFile(uri).catch(logError);
    }
    return fileSystem.subscribeToOpenedFiles(openFile);
  }, [fileSystem, logError, navigation]);

  return null;
}
