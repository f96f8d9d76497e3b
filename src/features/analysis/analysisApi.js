import { baseApi, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectDataGaps } from './dataQuality/dataQualityRepository';
import { selectImpact } from './impact/impactRepository';
import { selectLeaderboards } from './leaderboards/leaderboardsRepository';
import { selectGameLog } from './player/gameLogRepository';

const ANALYSIS_TAGS = [CacheTag.GAMES, CacheTag.LEAGUES, CacheTag.PLAYERS, CacheTag.SPORTS];

export const analysisApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getImpact: defineQuery(builder, selectImpact, [CacheTag.GAMES, CacheTag.PLAYERS]),
    getLeaderboards: defineQuery(builder, selectLeaderboards, ANALYSIS_TAGS),
    getDataGaps: defineQuery(builder, selectDataGaps, ANALYSIS_TAGS),
    getGameLog: defineQuery(builder, selectGameLog, [CacheTag.GAMES, CacheTag.LEAGUES]),
  }),
});

export const {
  useGetDataGapsQuery,
  useGetGameLogQuery,
  useGetImpactQuery,
  useGetLeaderboardsQuery,
} = analysisApi;
