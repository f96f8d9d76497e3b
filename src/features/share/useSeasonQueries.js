import { useGetDataGapsQuery, useGetLeaderboardsQuery } from '../analysis/analysisApi';
import { useGetGamesQuery } from '../games/gamesApi';
import { useGetLeagueQuery } from '../leagues/leaguesApi';

/** Returns the queries of a league, its leaderboards, games and gaps, which Analysis also caches. */
export function useSeasonQueries(leagueId, recentGameCount) {
  return [
    useGetLeagueQuery(leagueId),
    useGetLeaderboardsQuery({ leagueId, recentGameCount }),
    useGetGamesQuery(leagueId),
    useGetDataGapsQuery(leagueId),
  ];
}
