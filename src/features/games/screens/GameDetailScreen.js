import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { joinDetails } from '../../../utils/text';
import { DayOrderCard } from '../components/DayOrderCard';
import { GameDraftBanners } from '../components/GameDraftBanners';
import { GameSummary } from '../components/GameSummary';
import { RevisionRow } from '../components/RevisionRow';
import { useGetGameDetailQuery } from '../gamesApi';
import { useDeleteGame } from '../useDeleteGame';

function GameDetail({ gameId, league, snapshot, boxScore, dayGames, revisions }) {
  const navigation = useNavigation();
  const requestDeletion = useDeleteGame();
  const actions = (
    <>
      <IconButton
        icon="delete-outline"
        label="Delete game"
        onPress={() => requestDeletion({ id: gameId, opponent: snapshot.opponent })}
      />
      <IconButton
        icon="pencil-outline"
        label="Edit game"
        onPress={() => navigation.navigate(RouteName.GAME_EDITOR, { leagueId: league.id, gameId })}
      />
    </>
  );

  return (
    <Screen
      title={`vs ${snapshot.opponent}`}
      subtitle={joinDetails(league.name, league.season)}
      actions={actions}
    >
      <ScreenList
        data={revisions}
        keyExtractor={item => String(item.revision)}
        ListHeaderComponent={
          <View style={styles.header}>
            <GameDraftBanners leagueId={league.id} gameId={gameId} />
            <GameSummary league={league} snapshot={snapshot} boxScore={boxScore} />
            {dayGames.length > 1 && (
              <DayOrderCard league={league} games={dayGames} gameId={gameId} />
            )}
            <SectionHeading title="Edit history" />
          </View>
        }
        renderItem={({ item, index }) => (
          <RevisionRow
            revision={item}
            isCurrent={index === 0}
            onPress={() =>
              navigation.navigate(RouteName.GAME_REVISION, { gameId, revision: item.revision })
            }
          />
        )}
      />
      <BottomBar>
        <Button
          title="Share result"
          icon="export-variant"
          onPress={() => navigation.navigate(RouteName.SHARE_RESULT, { gameId })}
        />
      </BottomBar>
    </Screen>
  );
}

export function GameDetailScreen({ navigation, route }) {
  const { gameId } = route.params;
  const detailQuery = useGetGameDetailQuery(gameId);
  const isFocused = useIsFocused();
  const isDeleted = detailQuery.data === null;

  // The game can be deleted here, or in the editor that covers this screen.
  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return isDeleted ? (
    <Screen />
  ) : (
    <QueryState queries={[detailQuery]} screenTitle="Game">
      {detail => <GameDetail gameId={gameId} {...detail} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({ header: { gap: 10 } });
