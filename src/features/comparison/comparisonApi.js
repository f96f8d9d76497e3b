import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { deleteGroup, saveGroup, selectGroups } from './groupsRepository';
import { selectPopulationOptions } from './populationsRepository';
import { savePopulation, saveRadarSettings } from './radarConfigRepository';
import { selectRadar } from './radarRepository';
import { selectRadarSettings } from './radarSettingsRepository';
import { selectMetricRanking } from './rankingRepository';

const { ASSESSMENTS, COMPARISON, GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;
const POPULATION_TAGS = [COMPARISON, GAMES, LEAGUES, PLAYERS, SPORTS];

export const comparisonApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getGroups: defineQuery(builder, selectGroups, [COMPARISON, PLAYERS]),
    getMetricRanking: defineQuery(builder, selectMetricRanking, [ASSESSMENTS, ...POPULATION_TAGS]),
    getPopulationOptions: defineQuery(builder, selectPopulationOptions, POPULATION_TAGS),
    getRadar: defineQuery(builder, selectRadar, [ASSESSMENTS, ...POPULATION_TAGS]),
    getRadarSettings: defineQuery(builder, selectRadarSettings, [ASSESSMENTS, ...POPULATION_TAGS]),
    deleteGroup: defineMutation(builder, deleteGroup, [COMPARISON]),
    saveGroup: defineMutation(builder, saveGroup, [COMPARISON]),
    savePopulation: defineMutation(builder, savePopulation, [COMPARISON]),
    saveRadarSettings: defineMutation(builder, saveRadarSettings, [COMPARISON]),
  }),
});

export const {
  useDeleteGroupMutation,
  useGetGroupsQuery,
  useGetMetricRankingQuery,
  useGetPopulationOptionsQuery,
  useGetRadarQuery,
  useGetRadarSettingsQuery,
  useSaveGroupMutation,
  useSavePopulationMutation,
  useSaveRadarSettingsMutation,
} = comparisonApi;
