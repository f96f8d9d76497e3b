import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { useServices } from '../../../services/ServicesContext';
import { useGetDataSummaryQuery, useValidateBackupMutation } from '../backupApi';
import { RefusalMessage } from '../backupFormat';
import { RestorePreview } from '../components/RestorePreview';
import { RestoreProgress } from '../components/RestoreProgress';

function ValidationFailure({ error, onRetry }) {
  const navigation = useNavigation();
  const reason = error.userMessage ?? 'Free some storage on this phone, then try again.';
  return (
    <ScreenScrollView>
      <EmptyState
        icon="file-alert-outline"
        title={error.userMessage ? 'Can’t restore this file' : 'Couldn’t check this backup'}
        message={`${reason} Nothing on this phone was changed.`}
      >
        {error.userMessage ? (
          <Button title="OK" onPress={() => navigation.goBack()} />
        ) : (
          <Button title="Try again" onPress={onRetry} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}

function BackupValidation({ text }) {
  const summaryQuery = useGetDataSummaryQuery();
  const [validateBackup, validation] = useValidateBackupMutation();

  useEffect(() => {
    validateBackup(text);
  }, [text, validateBackup]);

  if (validation.isError) {
    return <ValidationFailure error={validation.error} onRetry={() => validateBackup(text)} />;
  }
  if (!validation.isSuccess) {
    return <RestoreProgress stage="checking" />;
  }
  return (
    <QueryState queries={[summaryQuery]}>
      {currentSummary => (
        <RestorePreview text={text} backup={validation.data} currentSummary={currentSummary} />
      )}
    </QueryState>
  );
}

/** Returns `{text}` or `{error}` once the opened file `uri` has been read, and releases the file. */
function useOpenedFile(uri) {
  const { fileSystem, logError } = useServices();
  const [file, setFile] = useState({});

  useEffect(() => {
    async function readFile() {
      try {
        setFile({ text: await fileSystem.readTextFile(uri) });
      } catch {
        setFile({ error: { userMessage: RefusalMessage.UNREADABLE } });
      }
      await fileSystem.releaseOpenedFile(uri).catch(logError);
    }
    readFile();
  }, [fileSystem, logError, uri]);

  return file;
}

/** Params: the `uri` of an opened file. */
export function RestoreScreen({ route }) {
  const { text, error } = useOpenedFile(route.params.uri);

  function renderContent() {
    if (error) {
      return <ValidationFailure error={error} />;
    }
    return text === undefined ? (
      <RestoreProgress stage="reading" />
    ) : (
      <BackupValidation text={text} />
    );
  }

  return (
    <Screen title="Restore" isClosable>
      {renderContent()}
    </Screen>
  );
}
