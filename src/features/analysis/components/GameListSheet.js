import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { Sheet } from '../../../components/overlay/Sheet';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { GameRow } from '../../games/components/GameRow';

const MAXIMUM_UNVIRTUALIZED_GAME_COUNT = 6;

/** A sheet that lists `games`; each opens its detail screen. */
export function GameListSheet({ games, onClose, ...props }) {
  const navigation = useNavigation();
  const hasList = games.length > MAXIMUM_UNVIRTUALIZED_GAME_COUNT;

  function openGame(gameId) {
    onClose();
    navigation.navigate(RouteName.GAME_DETAIL, { gameId });
  }

  function renderGame(game) {
    return <GameRow key={game.id} game={game} onPress={() => openGame(game.id)} />;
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

const styles = StyleSheet.create({ list: { gap: spacing.md } });
