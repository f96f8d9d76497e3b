import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { RouteName } from '../../../navigation/routeNames';
import { SCREEN_GUTTER } from '../../../theme';
import { useGetDataGapsQuery, useGetLeaderboardsQuery } from '../analysisApi';
import { BoardChips } from '../components/BoardChips';
import { ActionEmptyState, NoAttendanceState } from '../components/emptyStates';
import { RecordsView } from '../records/RecordsView';
import {
  DEFAULT_FILTERS,
  filterLeaderboards,
  hasFilters,
  keepCurrentData,
  listPositions,
} from './filters';
import { FilterSheet } from './FilterSheet';
import { LeaderboardContent } from './LeaderboardContent';
import { findMainBoard } from './leaders';
import { useBoardSelection } from './useBoardSelection';

const OVERVIEW_OPTION = { key: 'overview', name: 'Leaders' };
const RECORDS_OPTION = { key: 'records', name: 'Records' };

function NoStatsState({ league }) {
  const navigation = useNavigation();
  return (
    <ActionEmptyState
      icon="podium"
      title="No stats are switched on"
      message="Every stat that this league tracks gets a leaderboard."
      actionTitle="Choose stats"
      onAction={() => navigation.navigate(RouteName.LEAGUE_EDITOR, { leagueId: league.id })}
    />
  );
}

/** `boards` and `players` cover all games, whatever the filters. */
function LeaderboardBrowser({ league, leaderboards: { boards, players }, games, gaps }) {
  const navigation = useNavigation();
  const [{ boardKey: selectedKey, sort, filters }, updateSelection] = useBoardSelection();
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const rangeQuery = useGetLeaderboardsQuery({
    leagueId: league.id,
    recentGameCount: filters.recentGameCount,
  });
  const options = [OVERVIEW_OPTION, RECORDS_OPTION, ...boards];
  // The selected stat can have been disabled since.
  const selectedOption = options.find(({ key }) => key === selectedKey);
  const boardKey = (selectedOption ?? findMainBoard(boards))?.key;
  const selectBoard = key => updateSelection({ boardKey: key, sort: null });
  const contentProps = {
    league,
    games,
    filters,
    onClearFilters: () => updateSelection({ filters: DEFAULT_FILTERS }),
  };

  const isBoardShown = boards.some(({ key }) => key === boardKey);
  const selectedSort = boardKey === selectedKey ? sort : null;

  function openSharePreview() {
    const boardParams = { boardKey, columnKey: selectedSort?.columnKey, filters };
    if (isBoardShown) {
      navigation.navigate(RouteName.SHARE_LEADERBOARD, { leagueId: league.id, ...boardParams });
    } else {
      navigation.navigate(RouteName.SHARE_SEASON, { leagueId: league.id });
    }
  }

  if (boards.length === 0) {
    return <NoStatsState league={league} />;
  }
  if (players.length === 0) {
    return <NoAttendanceState league={league} games={games} />;
  }
  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.chips}>
          <BoardChips options={options} selectedKey={boardKey} onSelect={selectBoard} />
        </View>
        <IconButton
          icon="tune-variant"
          label="Filter leaderboards"
          variant={hasFilters(filters) ? 'primary' : 'muted'}
          onPress={() => setIsFilterSheetVisible(true)}
        />
        <IconButton
          icon="share-variant-outline"
          label={isBoardShown ? 'Share leaderboard' : 'Share season review'}
          onPress={openSharePreview}
        />
      </View>
      <QueryState queries={[keepCurrentData(rangeQuery)]}>
        {rangeLeaderboards => {
          const filtered = filterLeaderboards(rangeLeaderboards, filters);
          return boardKey === RECORDS_OPTION.key ? (
            <RecordsView players={filtered.players} {...contentProps} />
          ) : (
            <LeaderboardContent
              boards={filtered.boards}
              boardKey={boardKey}
              selectedSort={selectedSort}
              gaps={gaps}
              onSelectBoard={selectBoard}
              onSort={nextSort => updateSelection({ boardKey, sort: nextSort })}
              {...contentProps}
            />
          );
        }}
      </QueryState>
      {isFilterSheetVisible && (
        <FilterSheet
          filters={filters}
          positions={listPositions(players)}
          onChange={nextFilters => updateSelection({ filters: nextFilters })}
          onClose={() => setIsFilterSheetVisible(false)}
        />
      )}
    </>
  );
}

export function LeaderboardsView({ league, games }) {
  const leaderboardsQuery = useGetLeaderboardsQuery({ leagueId: league.id });
  const { data: gaps = [] } = useGetDataGapsQuery(league.id);
  return (
    <QueryState queries={[leaderboardsQuery]}>
      {leaderboards => (
        <LeaderboardBrowser league={league} leaderboards={leaderboards} games={games} gaps={gaps} />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 2, paddingRight: SCREEN_GUTTER - 2 },
  chips: { flex: 1, paddingHorizontal: SCREEN_GUTTER },
});
