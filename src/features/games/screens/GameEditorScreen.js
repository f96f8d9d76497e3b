import { QueryState } from '../../../components/QueryState';
import { GameEditor } from '../editor/GameEditor';
import { getGameDraftKey } from '../gameDrafts';
import { useGetGameEditorDataQuery } from '../gamesApi';

export function GameEditorScreen({ route }) {
  const { leagueId, gameId } = route.params;
  // route.key gives each visit its own cache entry, so the form never starts from a stale draft.
  const editorQuery = useGetGameEditorDataQuery({ leagueId, gameId, routeKey: route.key });
  return (
    <QueryState queries={[editorQuery]} screenTitle={gameId ? 'Edit game' : 'Record a game'}>
      {data => (
        <GameEditor
          key={getGameDraftKey({ leagueId: data.league.id, gameId: data.game?.id })}
          data={data}
        />
      )}
    </QueryState>
  );
}
