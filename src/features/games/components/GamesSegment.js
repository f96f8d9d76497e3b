import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { QueryState } from '../../../components/QueryState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { useGetGamesQuery } from '../gamesApi';
import { GameDraftBanners } from './GameDraftBanners';
import { GameList } from './GameList';

function NoGames({ league, onRecordGame }) {
  const navigation = useNavigation();
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <GameDraftBanners leagueId={league.id} />
      <EmptyState
        icon="scoreboard-outline"
        title="No games yet"
        message="Record the result and who played. Your record and analysis build from there."
      >
        <Button title="Record a game" icon="plus" onPress={onRecordGame} />
        <Button
          title="Import from a spreadsheet"
          variant="text"
          onPress={() => navigation.navigate(RouteName.IMPORT, { leagueId: league.id })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function GamesSegment({ league }) {
  const navigation = useNavigation();
  const gamesQuery = useGetGamesQuery(league.id);

  function openEditor() {
    navigation.navigate(RouteName.GAME_EDITOR, { leagueId: league.id });
  }

  return (
    <QueryState queries={[gamesQuery]}>
      {games =>
        games.length === 0 ? (
          <NoGames league={league} onRecordGame={openEditor} />
        ) : (
          <>
            <GameList league={league} games={games} />
            <FloatingButton title="Record a game" onPress={openEditor} />
          </>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
