import { useEffect } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { useGetDataSummaryQuery, useValidateBackupMutation } from '../backupApi';
import { RestorePreview } from '../components/RestorePreview';

function ValidationFailure({ error, onRetry, onClose }) {
  const reason = error.userMessage ?? 'Free some storage on this phone, then try again.';
  return (
    <ScreenScrollView>
      <EmptyState
        icon="file-alert-outline"
        title={error.userMessage ? 'Can’t restore this file' : 'Couldn’t check this backup'}
        message={`${reason} Nothing on this phone was changed.`}
      >
        {error.userMessage ? (
          <Button title="OK" onPress={onClose} />
        ) : (
          <Button title="Try again" onPress={onRetry} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}

export function RestoreScreen({ navigation, route }) {
  const { text } = route.params;
  const summaryQuery = useGetDataSummaryQuery();
  const [validateBackup, validation] = useValidateBackupMutation();

  useEffect(() => {
    validateBackup(text);
  }, [text, validateBackup]);

  return (
    <Screen title="Restore" isClosable>
      {validation.isError ? (
        <ValidationFailure
          error={validation.error}
          onRetry={() => validateBackup(text)}
          onClose={() => navigation.goBack()}
        />
      ) : (
        <QueryState queries={[validation, summaryQuery]}>
          {(backup, currentSummary) => (
            <RestorePreview text={text} backup={backup} currentSummary={currentSummary} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
