import { useNavigation } from '@react-navigation/native';
import { RouteName } from '../../../navigation/routeNames';
import { listBoardGaps } from '../dataQuality/findDataGaps';
import { GapBanners } from '../dataQuality/GapBanners';
import { listScopeGames } from '../gameScope';
import { listBoardStatIds } from './boardKinds';
import { BoardNotes } from './BoardNotes';
import { explainUntrackedGames } from './describeBoard';
import { describeFilters, hasFilters } from './filters';
import { Leaderboard } from './Leaderboard';
import { listLeaderSummaries } from './leaders';
import { LeadersOverview } from './LeadersOverview';
import { NoValuesState } from './NoValuesState';
import { hasValues } from './rankBoard';

/** Shows the one of `boards` with `boardKey`, or the overview when there is no such board. */
export function LeaderboardContent({
  boards,
  boardKey,
  selectedSort,
  gaps,
  onSelectBoard,
  onSort,
  ...emptyStateProps
}) {
  const navigation = useNavigation();
  const { league, games, filters } = emptyStateProps;
  const board = boards.find(({ key }) => key === boardKey);

  if (!board) {
    const summaries = listLeaderSummaries(boards);
    return summaries.length === 0 ? (
      <NoValuesState message="Leaders appear once a game has stats." {...emptyStateProps} />
    ) : (
      <LeadersOverview
        summaries={summaries}
        caption={describeFilters(filters)}
        onSelectBoard={onSelectBoard}
      />
    );
  }
  if (!hasValues(board)) {
    const message =
      explainUntrackedGames(board) ?? `“${board.name}” needs stats from at least one game.`;
    return <NoValuesState message={message} {...emptyStateProps} />;
  }

  const boardGaps = listBoardGaps(gaps, board, listScopeGames(games, filters.recentGameCount));
  const playerParams = { leagueId: league.id, statId: listBoardStatIds(board)[0], filters };
  return (
    <Leaderboard
      key={board.key}
      board={board}
      selectedSort={selectedSort}
      caption={hasFilters(filters) ? describeFilters(filters) : null}
      footer={
        <>
          <GapBanners gaps={boardGaps} games={games} />
          <BoardNotes board={board} league={league} />
        </>
      }
      onSort={onSort}
      onOpenPlayer={playerId =>
        navigation.navigate(RouteName.LEAGUE_PLAYER, { ...playerParams, playerId })
      }
    />
  );
}
