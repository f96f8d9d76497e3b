import { QueryState } from '../../../components/QueryState';
import { RouteName } from '../../../navigation/routeNames';
import { DEFAULT_FILTERS } from '../../analysis/leaderboards/filters';
import { buildBoardSummary } from '../buildBoardSummary';
import { LeaderboardCard } from '../cards/LeaderboardCard';
import { NothingToShare } from '../components/NothingToShare';
import { SharePreview } from '../components/SharePreview';
import { useSeasonQueries } from '../useSeasonQueries';

const TITLE = 'Share leaderboard';

export function ShareLeaderboardScreen({ route }) {
  const { leagueId, boardKey, columnKey, filters = DEFAULT_FILTERS } = route.params;

  function renderPreview(league, leaderboards, games, gaps) {
    const summary = buildBoardSummary(
      { league, leaderboards, games, gaps },
      { boardKey, columnKey, filters },
    );
    return summary === null ? (
      <NothingToShare
        title={TITLE}
        message="This leaderboard has no stats for these games and players."
        actionTitle="Record a game"
        route={[RouteName.GAME_EDITOR, { leagueId }]}
      />
    ) : (
      <SharePreview
        title={TITLE}
        subtitle={summary.name}
        league={league}
        card={<LeaderboardCard league={league} games={games} filters={filters} summary={summary} />}
        fileNameParts={[league.name, league.season, summary.name]}
      />
    );
  }

  return (
    <QueryState queries={useSeasonQueries(leagueId, filters.recentGameCount)} screenTitle={TITLE}>
      {renderPreview}
    </QueryState>
  );
}
