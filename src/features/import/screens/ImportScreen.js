import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useGetLeaguesQuery } from '../../leagues/leaguesApi';
import { ImportFlow } from '../components/ImportFlow';
import { ImportProgress } from '../components/ImportProgress';
import { ImportStart } from '../components/ImportStart';
import { readTable } from '../reading/readTable';
import { useTask } from '../useTask';

/** Route params: `leagueId`, and from an opened file either its `text` or an `errorMessage`. */
export function ImportScreen({ navigation, route }) {
  const { leagueId, text: openedText = null, errorMessage } = route.params ?? {};
  const leaguesQuery = useGetLeaguesQuery();
  // The form outlives the review, so that rows with a problem can be corrected where they were typed.
  const pasteForm = useForm({ defaultValues: { text: '' } });
  const [pastedTable, setPastedTable] = useState(null);
  const reading = useTask(
    useCallback(
      async options => openedText !== null && readTable(openedText, options),
      [openedText],
    ),
  );
  const table = pastedTable ?? (openedText !== null && reading.data);

  function resetImport({ nextLeagueId, isImported }) {
    if (isImported) {
      pasteForm.reset();
    }
    setPastedTable(null);
    navigation.setParams({ leagueId: nextLeagueId, text: null, errorMessage: undefined });
  }

  function renderBody() {
    if (openedText !== null && reading.isRunning) {
      return <ImportProgress stage="reading" fraction={reading.fraction} />;
    }
    if (!table) {
      return (
        <ImportStart
          leagueId={leagueId}
          errorMessage={reading.errorMessage ?? errorMessage}
          pasteForm={pasteForm}
          onPaste={setPastedTable}
        />
      );
    }
    return (
      <QueryState queries={[leaguesQuery]}>
        {leagues => (
          <ImportFlow
            table={table}
            isPasted={pastedTable !== null}
            leagues={leagues}
            openedLeagueId={leagueId}
            onReset={resetImport}
          />
        )}
      </QueryState>
    );
  }

  return (
    <Screen title="Import" subtitle="From a spreadsheet">
      {renderBody()}
    </Screen>
  );
}
