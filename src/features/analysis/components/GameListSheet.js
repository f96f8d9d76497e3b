import { useNavigation, useRoute } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/overlay/Sheet';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { GameRow } from '../../games/components/GameRow';
import { useGetLeagueQuery } from '../../leagues/leaguesApi';

const MAX_UNVIRTUALIZED_GAME_COUNT = 6;

/** A sheet that lists `games`; each opens its detail screen. `getCaption(game)` is optional. */
export function GameListSheet({ games, getCaption, onClose, ...props }) {
  const navigation = useNavigation();
  const { data: league } = useGetLeagueQuery(useRoute().params.leagueId);
  const hasList = games.length > MAX_UNVIRTUALIZED_GAME_COUNT;

  function openGame(gameId) {
    onClose();
    navigation.navigate(RouteName.GAME_DETAIL, { gameId });
  }

  function renderGame(game) {
    const caption = getCaption?.(game);
    return (
      <View key={game.id} style={styles.game}>
        {caption ? <AppText variant="labelStrong">{caption}</AppText> : null}
        <GameRow game={game} shootOut={league?.sport.shootOut} onPress={() => openGame(game.id)} />
      </View>
    );
  }

  return (
    <Sheet hasList={hasList} onClose={onClose} {...props}>
      {hasList ? (
        <FlatList
          data={games}
          renderItem={({ item }) => renderGame(item)}
          contentContainerStyle={styles.list}
        />
      ) : (
        games.map(renderGame)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md }, game: { gap: spacing.xs } });
