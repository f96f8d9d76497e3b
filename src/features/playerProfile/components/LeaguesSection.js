import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatCount, joinDetails } from '../../../utils/text';

export function LeaguesSection({ playerId, leagues }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="Leagues" />
      <RowCard>
        {leagues.length === 0 && (
          <ListRow
            title="Not in a league yet"
            detail="Put this player on a roster to record their games."
            leading={<Avatar icon="trophy-outline" />}
            onPress={() => navigation.navigate('PlayerEditor', { playerId })}
          />
        )}
        {leagues.map(league => (
          <ListRow
            key={league.id}
            title={league.name}
            detail={joinDetails(
              league.sport.name,
              league.season,
              formatCount(league.gameCount, 'game'),
              !league.isRosterActive && 'Inactive',
            )}
            leading={<Avatar icon={league.sport.icon} />}
            onPress={() => navigation.navigate('LeaguePlayer', { leagueId: league.id, playerId })}
          />
        ))}
      </RowCard>
    </>
  );
}
