import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { ScreenList } from '../../../components/ScreenContent';
import { SearchField } from '../../../components/SearchField';
import { SectionHeading } from '../../../components/SectionHeading';
import { useToday } from '../../../hooks/useToday';
import { RouteName } from '../../../navigation/routeNames';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { BatchDraftBanner } from '../../assessments/components/BatchDraftBanner';
import { createFreshnessClassifier } from '../../assessments/freshness';
import { usePlayerSearch } from '../usePlayerSearch';
import { FilterChips } from './FilterChips';
import { PlayerSummaryCard } from './PlayerSummaryCard';
import { PlayerSummaryRow } from './PlayerSummaryRow';
import { SortButton } from './SortButton';

// `initialItemCount` is the number of items that fill a phone's screen.
const LAYOUTS = {
  list: { PlayerItem: PlayerSummaryRow, initialItemCount: 7 },
  cards: { PlayerItem: PlayerSummaryCard, initialItemCount: 4 },
};

/** The Players tab once there is a player. `layout` is "list" or "cards". */
export function PlayerDirectory({ players, leagues, layout }) {
  const navigation = useNavigation();
  const today = useToday();
  const search = usePlayerSearch({ players, leagues, today });
  const classifyFreshness = useMemo(() => createFreshnessClassifier(today), [today]);
  const openProfile = useCallback(
    playerId => navigation.navigate(RouteName.PLAYER_PROFILE, { playerId }),
    [navigation],
  );
  const { PlayerItem, initialItemCount } = LAYOUTS[layout];
  const hasMatches = search.matches.length > 0;

  const header = (
    <View style={styles.header}>
      <BatchDraftBanner
        onContinue={() => navigation.navigate(RouteName.BATCH_ENTRY, { continuesDraft: true })}
      />
      <SectionHeading title={formatCount(search.matches.length, 'player')}>
        <Button
          variant="text"
          icon="account-multiple-outline"
          title="Groups"
          onPress={() => navigation.navigate(RouteName.GROUPS)}
        />
        <SortButton value={search.sortOption} onChange={search.setSortOption} />
      </SectionHeading>
    </View>
  );

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label="Search players"
          placeholder={`Search ${formatCount(players.length, 'player')}`}
          value={search.searchText}
          onChangeText={search.setSearchText}
        />
        <FilterChips
          filters={search.filters}
          selection={search.selection}
          onChange={search.setSelection}
        />
      </View>
      <ScreenList
        hasFloatingButton
        contentContainerStyle={styles.list}
        data={search.matches}
        initialNumToRender={initialItemCount}
        renderItem={({ item: player }) => (
          <PlayerItem
            player={player}
            freshness={classifyFreshness(player.lastAssessedDate)}
            today={today}
            onOpen={openProfile}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title="No players match"
            message="Check the spelling, or take off a filter."
          >
            <Button variant="secondary" title="Show everyone" onPress={search.resetSearch} />
          </EmptyState>
        }
      />
      {hasMatches && (
        <FloatingButton
          icon="timer-outline"
          title="Testing day"
          onPress={() => navigation.navigate(RouteName.BATCH_ENTRY)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.xs },
  list: { paddingTop: 0 },
  header: { marginBottom: -spacing.sm },
});
