import { Banner } from '../../../components/Banner';
import { QueryState } from '../../../components/QueryState';
import { formatCount } from '../../../utils/text';
import { useGetSportsQuery } from '../../sports/sportsApi';
import { LeagueForm } from '../components/LeagueForm';
import {
  BLANK_LEAGUE_VALUES,
  createLeagueValues,
  createNextSeasonValues,
} from '../leagueFormValues';
import { useGetEditableLeagueQuery, useGetLeagueQuery, useGetRosterQuery } from '../leaguesApi';

function NewLeagueEditor({ returnsToCaller }) {
  const title = 'New league';
  return (
    <QueryState queries={[useGetSportsQuery()]} screenTitle={title}>
      {sports => (
        <LeagueForm
          title={title}
          sports={sports}
          defaultValues={BLANK_LEAGUE_VALUES}
          returnsToCaller={returnsToCaller}
        />
      )}
    </QueryState>
  );
}

function StoredLeagueEditor({ leagueId }) {
  const title = 'Edit league';
  const queries = [useGetSportsQuery(), useGetEditableLeagueQuery(leagueId)];
  return (
    <QueryState queries={queries} screenTitle={title}>
      {(sports, league) => (
        <LeagueForm
          title={title}
          sports={sports}
          defaultValues={createLeagueValues(league)}
          storedLeague={league}
          returnsToCaller
        />
      )}
    </QueryState>
  );
}

function NextSeasonEditor({ previousLeagueId }) {
  const title = 'Next season';
  const queries = [
    useGetSportsQuery(),
    useGetLeagueQuery(previousLeagueId),
    useGetRosterQuery(previousLeagueId),
  ];

  function renderForm(sports, previousLeague, roster) {
    const activeCount = roster.filter(player => player.active).length;
    const notice = (
      <Banner
        icon="calendar-arrow-right"
        title={`A fresh start with ${formatCount(activeCount, 'active player')}.`}
        message="Shirt numbers, opponents and venues carry over. The earlier season keeps its games."
      />
    );
    return (
      <LeagueForm
        title={title}
        sports={sports}
        defaultValues={createNextSeasonValues(previousLeague)}
        previousLeague={previousLeague}
        notice={notice}
      />
    );
  }

  return (
    <QueryState queries={queries} screenTitle={title}>
      {renderForm}
    </QueryState>
  );
}

export function LeagueEditorScreen({ route }) {
  const { leagueId, previousLeagueId, returnsToCaller } = route.params ?? {};
  if (leagueId) {
    return <StoredLeagueEditor leagueId={leagueId} />;
  }
  return previousLeagueId ? (
    <NextSeasonEditor previousLeagueId={previousLeagueId} />
  ) : (
    <NewLeagueEditor returnsToCaller={returnsToCaller} />
  );
}
