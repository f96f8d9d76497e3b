import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { formatCount, joinDetails } from '../../../utils/text';
import { useGetLeaguesQuery } from '../../leagues/leaguesApi';
import { formatShirtNumber } from '../../players/displayNames';
import { formatPlayerStatus } from '../../players/playerStatus';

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
      <RowCard>
        {leagues.length === 0 && <NoLeagueRow playerId={playerId} />}
        {leagues.map(league => (
          <ListRow
            key={league.id}
            title={league.name}
            detail={joinDetails(
              league.sport.name,
              league.season,
              formatCount(league.gameCount, 'game'),
              formatShirtNumber(league),
              formatPlayerStatus({ active: league.isRosterActive, isGuest: league.isGuest }),
            )}
            leading={<Avatar icon={league.sport.icon} />}
            onPress={() =>
              navigation.navigate(RouteName.LEAGUE_PLAYER, { leagueId: league.id, playerId })
            }
          />
        ))}
      </RowCard>
    </>
  );
}
