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
import { useGetDraftQuery } from '../../drafts/draftsApi';
import { useGetBatchOptionsQuery } from '../assessmentsApi';
import { BATCH_DRAFT_KEY, countEntries, createBatchValues } from '../batchForm';
import { BatchDraftBanner } from '../components/BatchDraftBanner';
import { BatchForm } from '../components/BatchForm';
import { NewBestsSummary } from '../components/NewBestsSummary';

const SCREEN_TITLE = 'Record assessments';

function Prompt(props) {
  return (
    <Screen isClosable title={SCREEN_TITLE}>
      <ScreenScrollView>
        <EmptyState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}

function BatchEntry({ options, draft, continuesDraft, ...preselection }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const showToast = useToast();
  const [initialValues, setInitialValues] = useState(
    continuesDraft && draft ? draft.content : null,
  );
  const [outcome, setOutcome] = useState(null);

  // There is one draft, so a new batch waits until typed results are continued or discarded.
  const hasDraftEntries = draft !== undefined && countEntries(draft.content.texts) > 0;
  if (initialValues === null && !hasDraftEntries) {
    setInitialValues(createBatchValues({ today: getToday(clock), options, ...preselection }));
  }

  const reportOutcome = useCallback(
    savedOutcome => {
      if (savedOutcome.newBests.length > 0) {
        setOutcome(savedOutcome);
      } else {
        showToast({ message: `${formatCount(savedOutcome.resultCount, 'result')} saved` });
        navigation.goBack();
      }
    },
    [navigation, showToast],
  );

  if (outcome) {
    return <NewBestsSummary outcome={outcome} players={options.players} />;
  }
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
        <BatchDraftBanner onContinue={() => setInitialValues(draft.content)} />
      </Prompt>
    );
  }
  return <BatchForm options={options} initialValues={initialValues} onSaved={reportOutcome} />;
}

/** Params, all optional: `playerIds` or a `leagueId`, and `typeIds`, to preselect, or `continuesDraft`. */
export function BatchEntryScreen({ route }) {
  const optionsQuery = useGetBatchOptionsQuery();
  const draftQuery = useGetDraftQuery(BATCH_DRAFT_KEY);
  // QueryState treats null data as a deleted record, but having no draft is the usual case.
  const queries = draftQuery.data === null ? [optionsQuery] : [optionsQuery, draftQuery];
  return (
    <QueryState queries={queries} screenTitle={SCREEN_TITLE}>
      {(options, draft) => <BatchEntry options={options} draft={draft} {...route.params} />}
    </QueryState>
  );
}
