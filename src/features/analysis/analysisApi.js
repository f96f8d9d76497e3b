import { baseApi, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectLeagueAnalysis, selectRecentLeaderboards } from './analysisRepository';
import { selectDataGaps } from './dataQuality/dataQualityRepository';
import { selectGameLog } from './player/gameLogRepository';

const ANALYSIS_TAGS = [CacheTag.GAMES, CacheTag.LEAGUES, CacheTag.PLAYERS, CacheTag.SPORTS];

export const analysisApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getLeagueAnalysis: defineQuery(builder, selectLeagueAnalysis, ANALYSIS_TAGS),
    getRecentLeaderboards: defineQuery(builder, selectRecentLeaderboards, ANALYSIS_TAGS),
    getDataGaps: defineQuery(builder, selectDataGaps, ANALYSIS_TAGS),
    getGameLog: defineQuery(builder, selectGameLog, [CacheTag.GAMES, CacheTag.LEAGUES]),
  }),
});

export const {
  useGetDataGapsQuery,
  useGetGameLogQuery,
  useGetLeagueAnalysisQuery,
  useGetRecentLeaderboardsQuery,
} = analysisApi;
