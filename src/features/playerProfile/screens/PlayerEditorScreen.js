import { skipToken } from '@reduxjs/toolkit/query';
import { QueryState } from '../../../components/QueryState';
import { useGetLeaguesQuery } from '../../leagues/leaguesApi';
import { useGetPlayerQuery } from '../../players/playersApi';
import { PlayerForm } from '../components/PlayerForm';
import { useGetPlayerLeaguesQuery } from '../playerProfileApi';

export function PlayerEditorScreen({ route }) {
  const playerId = route.params?.playerId;
  const leaguesQuery = useGetLeaguesQuery();
  const playerQuery = useGetPlayerQuery(playerId ?? skipToken);
  const playerLeaguesQuery = useGetPlayerLeaguesQuery(playerId ?? skipToken);
  return (
    <QueryState
      queries={playerId ? [leaguesQuery, playerQuery, playerLeaguesQuery] : [leaguesQuery]}
      screenTitle="Player"
    >
      {(leagues, player, playerLeagues) => (
        <PlayerForm leagues={leagues} player={player} playerLeagues={playerLeagues} />
      )}
    </QueryState>
  );
}
