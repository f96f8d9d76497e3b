import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { RouteName } from '../../../navigation/routeNames';
import { joinDetails } from '../../../utils/text';
import { useGetLeagueQuery } from '../../leagues/leaguesApi';
import { useGetPlayerQuery } from '../../players/playersApi';
import { addDerivedValues } from '../../sports/lineValues';
import { useGetGameLogQuery, useGetImpactQuery, useGetLeaderboardsQuery } from '../analysisApi';
import { GameEditorEmptyState } from '../components/emptyStates';
import { ContextSections } from '../player/ContextSections';
import { GameLogRow } from '../player/GameLogRow';
import { ImpactSection } from '../player/ImpactSection';
import { PlayerStatsCard } from '../player/PlayerStatsCard';
import { StandingsSection } from '../player/StandingsSection';
import { StatChartSection } from '../player/StatChartSection';

function PlayerAnalysis({ league, impactRow, leaderboards, gameLog, statId, filters, navigation }) {
  const { playerId } = impactRow;
  const games = gameLog.games.map(game => ({
    ...game,
    values: addDerivedValues(league, game.values),
  }));
  const isFirstRender = useIsFirstRender();
  const header = (
    <View style={styles.header}>
      <PlayerStatsCard
        player={leaderboards.players.find(({ id }) => id === playerId)}
        games={games}
        scoringLabel={league.scoringLabel}
        boardFilters={filters}
      />
      <ImpactSection leagueId={league.id} impactRow={impactRow} />
      {!isFirstRender && (
        <>
          <StandingsSection boards={leaderboards.boards} playerId={playerId} />
          <StatChartSection stats={league.enabledStats} games={games} initialStatId={statId} />
          <ContextSections leagueId={league.id} playerId={playerId} />
          <SectionHeading title="Game log" />
        </>
      )}
    </View>
  );
  return (
    <ScreenList
      data={isFirstRender ? [] : games}
      initialNumToRender={3}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <GameLogRow
          game={item}
          league={league}
          onPress={() => navigation.navigate(RouteName.GAME_DETAIL, { gameId: item.id })}
        />
      )}
    />
  );
}

/** A leaderboard also passes `statId`, the stat that is charted first, and its `filters`. */
export function LeaguePlayerScreen({ navigation, route }) {
  const { leagueId, playerId, statId, filters } = route.params;
  const queries = [
    useGetLeagueQuery(leagueId),
    useGetPlayerQuery(playerId),
    useGetImpactQuery(leagueId),
    useGetLeaderboardsQuery({ leagueId }),
    useGetGameLogQuery({ leagueId, playerId }),
  ];

  function renderScreen(league, player, impact, leaderboards, gameLog) {
    const impactRow = impact.find(row => row.playerId === playerId);
    // After a write the two queries reload separately, so only one may have the player.
    const participant = leaderboards.players.find(({ id }) => id === playerId);
    const hasGames = impactRow && participant;
    return (
      <Screen
        title={participant?.displayName ?? player.name}
        subtitle={joinDetails(league.name, league.season)}
        actions={
          <IconButton
            icon="account-outline"
            label="Open profile"
            onPress={() => navigation.navigate(RouteName.PLAYER_PROFILE, { playerId })}
          />
        }
      >
        {hasGames ? (
          <PlayerAnalysis
            league={league}
            impactRow={impactRow}
            leaderboards={leaderboards}
            gameLog={gameLog}
            statId={statId}
            filters={filters}
            navigation={navigation}
          />
        ) : (
          <GameEditorEmptyState
            league={league}
            icon="calendar-blank-outline"
            title="No games in this league yet"
            message={`Tick ${player.name} in a game’s attendance to see win rates, totals and ranks.`}
          />
        )}
      </Screen>
    );
  }

  return (
    <QueryState queries={queries} screenTitle="Player">
      {renderScreen}
    </QueryState>
  );
}

const styles = StyleSheet.create({ header: { gap: 10 } });
