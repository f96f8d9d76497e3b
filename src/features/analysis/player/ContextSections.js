import { QueryState } from '../../../components/QueryState';
import { useGetPlayerContextQuery } from '../analysisApi';
import { OpponentsSection } from './OpponentsSection';
import { TeammatesSection } from './TeammatesSection';

/** The opponents and teammates that may confound a player's impact. */
export function ContextSections({ leagueId, playerId }) {
  return (
    <QueryState queries={[useGetPlayerContextQuery({ leagueId, playerId })]}>
      {({ opponents, teammates }) => (
        <>
          <OpponentsSection opponents={opponents} />
          <TeammatesSection teammates={teammates} />
        </>
      )}
    </QueryState>
  );
}
