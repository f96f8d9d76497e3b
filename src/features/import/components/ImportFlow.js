import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { QueryState } from '../../../components/QueryState';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { detectFileKind, FILE_KINDS } from '../fileKinds';
import { useGetImportContextQuery } from '../importApi';
import { NO_CHOICES } from '../planning/choices';
import { useImportRun } from '../useImportRun';
import { useTargetLeague } from '../useTargetLeague';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { KindField } from './KindField';
import { LeagueChoice } from './LeagueChoice';
import { LeagueField } from './LeagueField';

/** Holds the user's `choices`, which refer to one kind and league and lapse when either changes. */
function useChoices(kind, leagueId) {
  const scope = `${kind} ${leagueId}`;
  const [state, setState] = useState({});
  return [
    state.scope === scope ? state.choices : NO_CHOICES,
    choices => setState({ scope, choices }),
  ];
}

/** Takes `table` from the choice of a league, through the review, to the result. */
export function ImportFlow({ table, isPasted, leagues, initialLeagueId, onStartOver }) {
  const [kind, setKind] = useState(() => detectFileKind(table.headers));
  const targetLeague = useTargetLeague(leagues, initialLeagueId);
  const { needsLeague } = FILE_KINDS[kind];
  const league = needsLeague ? targetLeague.league : undefined;
  const leagueId = league?.id;
  const [choices, setChoices] = useChoices(kind, leagueId);
  const { runImport, stage, changes, errorMessage } = useImportRun();
  const isLeagueMissing = needsLeague && !league;
  const contextQuery = useGetImportContextQuery(
    isLeagueMissing || stage || changes ? skipToken : { kind, leagueId },
  );
  useLeaveGuard(!stage && !changes && (isPasted || choices !== NO_CHOICES));

  function startOver() {
    onStartOver({ nextLeagueId: leagueId ?? initialLeagueId, isImported: Boolean(changes) });
  }

  if (changes) {
    return <ImportResult {...{ kind, league, changes }} onImportMore={startOver} />;
  }
  if (stage) {
    return <ImportProgress stage={stage} />;
  }
  const kindField = <KindField kind={kind} rowCount={table.rows.length} onChange={setKind} />;
  if (isLeagueMissing) {
    return <LeagueChoice header={kindField} leagues={leagues} targetLeague={targetLeague} />;
  }
  return (
    <QueryState queries={[{ ...contextQuery, data: contextQuery.currentData }]}>
      {context => (
        <ImportReview
          key={`${kind} ${leagueId}`}
          {...{ table, context, choices, errorMessage }}
          onChangeChoices={setChoices}
          onImport={() => runImport({ table, kind, leagueId, choices })}
          onStartOver={startOver}
        >
          {kindField}
          {league && <LeagueField leagues={leagues} targetLeague={targetLeague} />}
        </ImportReview>
      )}
    </QueryState>
  );
}
