import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useToast } from '../../../components/overlay/OverlayProvider';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { useGetBatchOptionsQuery, useGetBatchSourcesQuery } from '../assessmentsApi';
import { createBatchValues, hasBatchEntry } from '../batchForm';
import { BatchDraftBanner } from '../components/BatchDraftBanner';
import { BatchForm } from '../components/BatchForm';
import { openStoredDay, resumeBatchValues } from '../reopenedDay';

const SCREEN_TITLE = 'Testing day';

function Prompt(props) {
  return (
    <Screen isClosable title={SCREEN_TITLE}>
      <ScreenScrollView>
        <EmptyState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}

function formatSavedMessage({ results, reopenedDay }) {
  return reopenedDay ? 'Testing day saved' : `${formatCount(results.length, 'result')} saved`;
}

function BatchEntry({ options, draft, draftDayResults, dayResults, params }) {
  const { continuesDraft, storedDate, ...preselection } = params;
  const navigation = useNavigation();
  const { clock } = useServices();
  const showToast = useToast();
  const resumeDraft = () => resumeBatchValues(draft, draftDayResults, options);

  // Only one draft is stored, so it must be continued or discarded before another day opens.
  function findInitialValues() {
    if (draft && hasBatchEntry(draft.content, options)) {
      const isSameDay = dayResults.length > 0 && dayResults[0].id === draftDayResults[0]?.id;
      return continuesDraft || isSameDay ? resumeDraft() : null;
    }
    const values = createBatchValues({ today: getToday(clock), options, ...preselection });
    return storedDate
      ? openStoredDay({ ...values, date: storedDate }, dayResults, options)
      : values;
  }

  const [initialValues, setInitialValues] = useState(null);
  const foundValues = initialValues === null ? findInitialValues() : null;
  if (foundValues) {
    setInitialValues(foundValues);
  }

  const showReport = useCallback(
    batch => {
      showToast({ message: formatSavedMessage(batch) });
      navigation.popTo(RouteName.TESTING_DAY, { date: batch.date, playerIds: batch.playerIds });
    },
    [navigation, showToast],
  );

  if (options.players.length === 0) {
    return (
      <Prompt
        icon="account-plus-outline"
        title="No players yet"
        message="Add your players, then record their results."
      >
        <Button
          icon="plus"
          title="Add players"
          onPress={() => navigation.navigate(RouteName.NEW_PLAYERS)}
        />
      </Prompt>
    );
  }
  if (initialValues === null) {
    return (
      <Prompt
        icon="timer-outline"
        title="Pick up where you left off?"
        message="Continue the results you were entering, or discard them to start again."
      >
        <BatchDraftBanner onContinue={() => setInitialValues(resumeDraft())} />
      </Prompt>
    );
  }
  return <BatchForm options={options} initialValues={initialValues} onSaved={showReport} />;
}

/**
 * Params, all optional: `playerIds` or a `leagueId`, and `typeIds`, to preselect; the `storedDate`
 * and `playerIds` of a day to reopen; or `continuesDraft`.
 */
export function BatchEntryScreen({ route: { params = {} } }) {
  const { storedDate: date, playerIds } = params;
  const sourcesQuery = useGetBatchSourcesQuery(date ? { date, playerIds } : null);
  return (
    <QueryState queries={[useGetBatchOptionsQuery(), sourcesQuery]} screenTitle={SCREEN_TITLE}>
      {(options, sources) => <BatchEntry options={options} params={params} {...sources} />}
    </QueryState>
  );
}
