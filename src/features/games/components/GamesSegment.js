import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { QueryState } from '../../../components/QueryState';
import { ScreenList, ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { formatMonth } from '../../../utils/dates';
import { useGetGamesQuery } from '../gamesApi';
import { GameDraftBanners } from './GameDraftBanners';
import { GameRow } from './GameRow';
import { RecordCard } from './RecordCard';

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

function GameList({ league, games, onRecordGame }) {
  const navigation = useNavigation();

  function renderGame({ item: game, index }) {
    const month = formatMonth(game.date);
    const isFirstOfMonth = index === 0 || formatMonth(games[index - 1].date) !== month;
    return (
      <View style={styles.group}>
        {isFirstOfMonth && <SectionHeading title={month} />}
        <GameRow
          game={game}
          onPress={() => navigation.navigate(RouteName.GAME_DETAIL, { gameId: game.id })}
        />
      </View>
    );
  }

  return (
    <>
      <ScreenList
        data={games}
        renderItem={renderGame}
        hasFloatingButton
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.group}>
            <GameDraftBanners leagueId={league.id} />
            <RecordCard games={games} scoreUnit={league.sport.scoreUnit} />
          </View>
        }
      />
      <FloatingButton title="Record a game" onPress={onRecordGame} />
    </>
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
          <GameList league={league} games={games} onRecordGame={openEditor} />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  group: { gap: 10 },
});
