import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { useGetLeaguesQuery } from '../../leagues/leaguesApi';
import { LeagueRow } from './LeagueRow';

function NoLeagueRow({ playerId }) {
  const navigation = useNavigation();
  const { data: allLeagues } = useGetLeaguesQuery();
  const hasLeague = allLeagues?.length !== 0;
  return (
    <ListRow
      title="Not in a league yet"
      detail={`${hasLeague ? 'Choose' : 'Create'} a league to record this player’s games.`}
      leading={<Avatar icon="trophy-outline" />}
      onPress={() =>
        hasLeague
          ? navigation.navigate(RouteName.PLAYER_EDITOR, { playerId })
          : navigation.navigate(RouteName.LEAGUE_EDITOR)
      }
    />
  );
}

export function LeaguesSection({ playerId, leagues }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="Leagues" />
      {leagues.length === 0 && (
        <RowCard>
          <NoLeagueRow playerId={playerId} />
        </RowCard>
      )}
      {leagues.map(league => (
        <LeagueRow
          key={league.id}
          league={league}
          onPress={() =>
            navigation.navigate(RouteName.LEAGUE_PLAYER, { leagueId: league.id, playerId })
          }
        />
      ))}
    </>
  );
}
