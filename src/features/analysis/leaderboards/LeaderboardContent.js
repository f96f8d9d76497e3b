import { useNavigation } from '@react-navigation/native';
import { RouteName } from '../../../navigation/routeNames';
import { joinDetails } from '../../../utils/text';
import { ActionEmptyState, GameEditorEmptyState } from '../components/emptyStates';
import { listBoardGaps } from '../dataQuality/findDataGaps';
import { GapBanners } from '../dataQuality/GapBanners';
import { describeFilters, hasFilters } from './filters';
import { Leaderboard } from './Leaderboard';
import { LeadersOverview } from './LeadersOverview';
import { hasValues } from './rankBoard';

/** Shows the board with `boardKey`, or the overview when there is no such board. */
export function LeaderboardContent({
  league,
  leaderboards,
  boardKey,
  filters,
  selectedSort,
  games,
  gaps,
  onSelectBoard,
  onSort,
  onClearFilters,
}) {
  const navigation = useNavigation();
  const board = leaderboards.boards.find(({ key }) => key === boardKey);
  const hasContent = board ? hasValues(board) : leaderboards.players.length > 0;

  if (!hasContent && hasFilters(filters)) {
    return (
      <ActionEmptyState
        icon="filter-remove-outline"
        title="Nothing matches these filters"
        message={describeFilters(filters)}
        actionTitle="Clear filters"
        onAction={onClearFilters}
      />
    );
  }
  if (!hasContent) {
    return (
      <GameEditorEmptyState
        league={league}
        games={games}
        icon="podium"
        title="Nothing recorded yet"
        message={`“${board.name}” needs stats from at least one game.`}
      />
    );
  }
  if (!board) {
    return (
      <LeadersOverview
        boards={leaderboards.boards}
        caption={describeFilters(filters)}
        onSelectBoard={onSelectBoard}
      />
    );
  }
  const statId = board.rate ? board.rate.numeratorStatIds[0] : board.stat.id;
  const rangeGames = games.slice(0, filters.recentGameCount);
  return (
    <Leaderboard
      key={board.key}
      board={board}
      selectedSort={selectedSort}
      onSort={onSort}
      caption={joinDetails(
        hasFilters(filters) && describeFilters(filters),
        !board.higherIsBetter && 'Lower is better',
      )}
      stats={league.enabledStats}
      notices={<GapBanners gaps={listBoardGaps(gaps, board, rangeGames)} games={games} />}
      onOpenPlayer={playerId =>
        navigation.navigate(RouteName.LEAGUE_PLAYER, { leagueId: league.id, playerId, statId })
      }
    />
  );
}
