import { baseApi, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectDataGaps } from './dataQuality/dataQualityRepository';
import { selectLikelyDuplicates } from './dataQuality/duplicatesRepository';
import { selectAdjustedImpact } from './impact/adjustedImpactRepository';
import { selectImpact } from './impact/impactRepository';
import { selectPlayerContext } from './impact/playerContextRepository';
import { selectLeaderboards } from './leaderboards/leaderboardsRepository';
import { selectGameLog } from './player/gameLogRepository';
import { selectRecords } from './records/recordsRepository';

const ANALYSIS_TAGS = [CacheTag.GAMES, CacheTag.LEAGUES, CacheTag.PLAYERS, CacheTag.SPORTS];

export const analysisApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getImpact: defineQuery(builder, selectImpact, [CacheTag.GAMES, CacheTag.PLAYERS]),
    getAdjustedImpact: defineQuery(builder, selectAdjustedImpact, ANALYSIS_TAGS),
    getPlayerContext: defineQuery(builder, selectPlayerContext, [CacheTag.GAMES, CacheTag.PLAYERS]),
    getLeaderboards: defineQuery(builder, selectLeaderboards, ANALYSIS_TAGS),
    getRecords: defineQuery(builder, selectRecords, ANALYSIS_TAGS),
    getDataGaps: defineQuery(builder, selectDataGaps, ANALYSIS_TAGS),
    getLikelyDuplicates: defineQuery(builder, selectLikelyDuplicates, [
      CacheTag.GAMES,
      CacheTag.PLAYERS,
    ]),
    getGameLog: defineQuery(builder, selectGameLog, [CacheTag.GAMES, CacheTag.LEAGUES]),
  }),
});

export const {
  useGetAdjustedImpactQuery,
  useGetDataGapsQuery,
  useGetGameLogQuery,
  useGetImpactQuery,
  useGetLeaderboardsQuery,
  useGetLikelyDuplicatesQuery,
  useGetPlayerContextQuery,
  useGetRecordsQuery,
} = analysisApi;
