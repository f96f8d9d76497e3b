import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenList } from '../../../components/ScreenContent';
import { SearchField } from '../../../components/SearchField';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { groupBy } from '../../../utils/collections';
import { formatMonth } from '../../../utils/dates';
import { filterByName, formatCount } from '../../../utils/text';
import { computeRecord, describeRecord } from '../gameRecord';
import { GameDraftBanners } from './GameDraftBanners';
import { GameRow } from './GameRow';
import { WinRecordCard } from './WinRecordCard';

const MIN_SEARCHABLE_GAME_COUNT = 10;

/** Gives each of `games`, newest first, a `name` to search and a `dayLabel` if it shares its date. */
function createItems(games) {
  return [...groupBy(games, game => game.date).values()].flatMap(dayGames =>
    dayGames.map((game, index) => ({
      ...game,
      name: game.opponent,
      dayLabel: dayGames.length > 1 ? `Game ${dayGames.length - index}` : null,
    })),
  );
}

function MatchSummary({ games }) {
  return games.length === 0 ? (
    <EmptyState icon="magnify" title="No opponent matches" message="Try fewer letters." />
  ) : (
    <AppText variant="labelMedium" color="textSecondary">
      {formatCount(games.length, 'game')}: {describeRecord(computeRecord(games))}
    </AppText>
  );
}

/** The league's record above its `games`, by month. A long list can be searched by opponent. */
export function GameList({ league, games }) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const items = useMemo(() => createItems(games), [games]);
  const matches = useMemo(
    () => (isSearching ? filterByName(items, searchText) : items),
    [isSearching, items, searchText],
  );

  function renderGame({ item: game, index }) {
    const month = formatMonth(game.date);
    const isFirstOfMonth = index === 0 || formatMonth(matches[index - 1].date) !== month;
    return (
      <View style={styles.group}>
        {isFirstOfMonth && <SectionHeading title={month} />}
        <GameRow
          game={game}
          shootOut={league.sport.shootOut}
          dayLabel={game.dayLabel}
          onPress={() => navigation.navigate(RouteName.GAME_DETAIL, { gameId: game.id })}
        />
      </View>
    );
  }

  // The record card is hidden during a search, so that the matches stay above the keyboard.
  return (
    <ScreenList
      data={matches}
      initialNumToRender={6}
      renderItem={renderGame}
      hasFloatingButton
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.group}>
          {!isSearching && (
            <>
              <GameDraftBanners leagueId={league.id} />
              <WinRecordCard games={games} scoreUnit={league.sport.scoreUnit} />
            </>
          )}
          {(games.length >= MIN_SEARCHABLE_GAME_COUNT || isSearching) && (
            <SearchField
              label="Search by opponent"
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {isSearching && <MatchSummary games={matches} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.md }, group: { gap: 10 } });
