import { useDeferredValue, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useGetLeaguesQuery } from '../../leagues/leaguesApi';
import { ImportFlow } from '../components/ImportFlow';
import { ImportProgress } from '../components/ImportProgress';
import { ImportStart } from '../components/ImportStart';
import { tryReadTable } from '../reading/readTable';

/** Route params: `leagueId`, and from an opened file either its `text` or an `errorMessage`. */
export function ImportScreen({ navigation, route }) {
  const { leagueId, text: openedText = null, errorMessage } = route.params ?? {};
  const leaguesQuery = useGetLeaguesQuery();
  // The form outlives the review, so that rows with a problem can be corrected where they were typed.
  const pasteForm = useForm({ defaultValues: { text: '' } });
  const [pastedText, setPastedText] = useState(null);
  const text = pastedText ?? openedText;
  // Deferred, so that progress is drawn before a large file is parsed.
  const deferredText = useDeferredValue(text, null);
  const content = useMemo(
    () => (deferredText === null ? {} : tryReadTable(deferredText)),
    [deferredText],
  );

  function startOver({ nextLeagueId, isImported }) {
    if (isImported) {
      pasteForm.reset();
    }
    setPastedText(null);
    navigation.setParams({ leagueId: nextLeagueId, text: null, errorMessage: undefined });
  }

  function renderBody() {
    if (text !== null && text !== deferredText) {
      return <ImportProgress stage="reading" />;
    }
    if (text === null || !content.table) {
      return (
        <ImportStart
          leagueId={leagueId}
          errorMessage={content.errorMessage ?? errorMessage}
          pasteForm={pasteForm}
          onPaste={setPastedText}
        />
      );
    }
    return (
      <QueryState queries={[leaguesQuery]}>
        {leagues => (
          <ImportFlow
            table={content.table}
            isPasted={pastedText !== null}
            leagues={leagues}
            initialLeagueId={leagueId}
            onStartOver={startOver}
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
