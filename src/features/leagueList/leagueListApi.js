import { baseApi, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectLeagueSummaries } from './leagueListRepository';

const { GAMES, LEAGUES, SPORTS } = CacheTag;

export const leagueListApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getLeagueSummaries: defineQuery(builder, selectLeagueSummaries, [GAMES, LEAGUES, SPORTS]),
  }),
});

export const { useGetLeagueSummariesQuery } = leagueListApi;
