import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { RouteName } from '../../../navigation/routeNames';
import { SCREEN_GUTTER } from '../../../theme';
import { useGetLeaderboardsQuery } from '../analysisApi';
import { BoardChips } from '../components/BoardChips';
import { ActionEmptyState, NoAttendanceState } from '../components/emptyStates';
import { DEFAULT_FILTERS, filterLeaderboards, hasFilters, listPositions } from './filters';
import { FilterSheet } from './FilterSheet';
import { LeaderboardContent } from './LeaderboardContent';
import { hasValues } from './rankBoard';

const OVERVIEW_OPTION = { key: 'overview', name: 'Leaders' };

/** Prefers a sport's headline stat, such as runs or race time, to one such as at bats. */
function findInitialBoard(boards) {
  const recordedBoards = boards.filter(board => board.stat && hasValues(board));
  const headlineBoard = recordedBoards.find(
    ({ stat }) => stat.isScoring || stat.valueType !== 'count',
  );
  return headlineBoard ?? recordedBoards[0] ?? boards[0];
}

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
  const [selectedKey, setSelectedKey] = useState(() => findInitialBoard(boards)?.key);
  const [selectedSort, setSelectedSort] = useState(null);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const rangeQuery = useGetLeaderboardsQuery({
    leagueId: league.id,
    recentGameCount: filters.recentGameCount,
  });
  // The selected stat can be disabled while this view is open.
  const boardKey = (boards.find(board => board.key === selectedKey) ?? OVERVIEW_OPTION).key;

  function selectBoard(key) {
    setSelectedKey(key);
    setSelectedSort(null);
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
          <BoardChips
            options={[OVERVIEW_OPTION, ...boards]}
            selectedKey={boardKey}
            onSelect={selectBoard}
          />
        </View>
        <IconButton
          icon="tune-variant"
          label="Filter leaderboards"
          variant={hasFilters(filters) ? 'primary' : 'muted'}
          onPress={() => setIsFilterSheetVisible(true)}
        />
      </View>
      <QueryState queries={[rangeQuery]}>
        {rangeLeaderboards => (
          <LeaderboardContent
            league={league}
            leaderboards={filterLeaderboards(rangeLeaderboards, filters)}
            boardKey={boardKey}
            filters={filters}
            selectedSort={selectedSort}
            games={games}
            gaps={gaps}
            onSelectBoard={selectBoard}
            onSort={setSelectedSort}
            onClearFilters={() => setFilters(DEFAULT_FILTERS)}
          />
        )}
      </QueryState>
      {isFilterSheetVisible && (
        <FilterSheet
          filters={filters}
          positions={listPositions(players, league.sport)}
          onChange={setFilters}
          onClose={() => setIsFilterSheetVisible(false)}
        />
      )}
    </>
  );
}

export function LeaderboardsView({ leaderboardsQuery, ...props }) {
  return (
    <QueryState queries={[leaderboardsQuery]}>
      {leaderboards => <LeaderboardBrowser leaderboards={leaderboards} {...props} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 6, paddingRight: SCREEN_GUTTER - 2 },
  chips: { flex: 1, paddingHorizontal: SCREEN_GUTTER },
});
