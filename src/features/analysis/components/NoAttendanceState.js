import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenContent';

export function EditLatestGameButton({ league, games }) {
  const navigation = useNavigation();
  return (
    <Button
      title="Edit the latest game"
      onPress={() =>
        navigation.navigate('GameEditor', { leagueId: league.id, gameId: games[0].id })
      }
    />
  );
}

export function NoAttendanceState({ league, games }) {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="account-check-outline"
        title="No attendance yet"
        message="Tick who played in each game to see results by player."
      >
        <EditLatestGameButton league={league} games={games} />
      </EmptyState>
    </ScreenScrollView>
  );
}
