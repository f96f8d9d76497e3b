import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { QueryState } from '../../../components/QueryState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatCount, joinDetails } from '../../../utils/text';
import { FILE_KINDS } from '../fileKinds';
import { useGetImportContextQuery, useSaveImportMutation } from '../importApi';
import { NO_CHOICES } from '../planning/choices';
import { detectFileKind } from '../planning/detectFileKind';
import { findTargetLeagueId } from '../planning/seasons';
import { useProgress } from '../useTask';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { LeagueField } from './LeagueField';
import { OptionField } from './OptionField';

const IMPORT_FAILED_MESSAGE = 'Couldn’t save; nothing was imported. Try again.';

const KIND_OPTIONS = Object.entries(FILE_KINDS).map(([value, { label, description, icon }]) => ({
  value,
  title: label,
  detail: description,
  icon,
}));

/** Holds the user's `choices`, which refer to one kind and league and lapse when either changes. */
function useChoices(scope) {
  const [state, setState] = useState({});
  return [
    state.scope === scope ? state.choices : NO_CHOICES,
    choices => setState({ scope, choices }),
  ];
}

/** Takes `table` from the choice of a league, through the review, to the result. */
export function ImportFlow({ table, isPasted, leagues, openedLeagueId, onReset }) {
  const [kind, setKind] = useState(() => detectFileKind(table));
  const [chosenLeagueId, setLeagueId] = useState(() =>
    findTargetLeagueId(table, leagues, openedLeagueId),
  );
  const { needsLeague, label } = FILE_KINDS[kind];
  const league = leagues.find(({ id }) => needsLeague && id === chosenLeagueId);
  const leagueId = league?.id;
  const scope = `${kind} ${leagueId}`;
  const [choices, setChoices] = useChoices(scope);
  const [saveImport, { data: changes, error, isLoading: isSaving, originalArgs, reset }] =
    useSaveImportMutation();
  const [savedFraction, onProgress] = useProgress();
  const isLeagueMissing = needsLeague && !league;
  const contextQuery = useGetImportContextQuery(
    isLeagueMissing || isSaving || changes ? skipToken : { kind, leagueId },
  );
  useLeaveGuard(!isSaving && !changes && (isPasted || choices !== NO_CHOICES));

  function resetImport() {
    onReset({ nextLeagueId: leagueId ?? openedLeagueId, isImported: Boolean(changes) });
  }

  if (changes) {
    return (
      <ImportResult
        plan={originalArgs.plan}
        changes={changes}
        onImportMore={resetImport}
        onUndone={reset}
      />
    );
  }
  if (isSaving) {
    return <ImportProgress stage="saving" fraction={savedFraction} />;
  }
  const fields = (
    <>
      <OptionField
        label="These rows are"
        title="What are these rows?"
        text={joinDetails(label, formatCount(table.rows.length, 'row'))}
        options={KIND_OPTIONS}
        value={kind}
        onSelect={setKind}
      />
      {needsLeague && <LeagueField leagues={leagues} league={league} onSelect={setLeagueId} />}
    </>
  );
  if (isLeagueMissing) {
    return <ScreenScrollView>{fields}</ScreenScrollView>;
  }
  return (
    <QueryState queries={[{ ...contextQuery, data: contextQuery.currentData }]}>
      {context => (
        <ImportReview
          key={scope}
          {...{ table, context, choices }}
          isRefreshing={contextQuery.isFetching}
          errorMessage={error && (error.userMessage ?? IMPORT_FAILED_MESSAGE)}
          onChangeChoices={setChoices}
          onImport={plan => saveImport({ plan, onProgress })}
          onImportRoster={() => setKind('roster')}
          onReset={resetImport}
        >
          {fields}
        </ImportReview>
      )}
    </QueryState>
  );
}
