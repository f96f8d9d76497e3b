import { baseApi, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectAthlete } from './athleteRepository';
import { selectDashboard } from './dashboardRepository';
import { selectResult } from './resultRepository';

const { ASSESSMENTS, COMPARISON, GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;

const GAME_TAGS = [GAMES, LEAGUES, PLAYERS, SPORTS];
const RADAR_TAGS = [...GAME_TAGS, ASSESSMENTS, COMPARISON];

export const shareApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getResult: defineQuery(builder, selectResult, GAME_TAGS),
    getAthlete: defineQuery(builder, selectAthlete, RADAR_TAGS),
    getDashboard: defineQuery(builder, selectDashboard, RADAR_TAGS),
  }),
});

export const { useGetAthleteQuery, useGetDashboardQuery, useGetResultQuery } = shareApi;
