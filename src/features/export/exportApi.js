import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectDashboard } from './dashboardRepository';
import {
  buildAssessmentCsvFiles,
  buildLeagueCsvFiles,
  selectExportOptions,
} from './exportRepository';

const { ASSESSMENTS, COMPARISON, GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;

export const exportApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getExportOptions: defineQuery(builder, selectExportOptions, [
      ASSESSMENTS,
      GAMES,
      LEAGUES,
      SPORTS,
    ]),
    getDashboard: defineQuery(builder, selectDashboard, [
      ASSESSMENTS,
      COMPARISON,
      GAMES,
      LEAGUES,
      PLAYERS,
      SPORTS,
    ]),
    // These change nothing. As mutations they are not cached, and no write runs between their reads.
    buildLeagueCsvFiles: defineMutation(builder, buildLeagueCsvFiles, []),
    buildAssessmentCsvFiles: defineMutation(builder, buildAssessmentCsvFiles, []),
  }),
});

export const {
  useBuildAssessmentCsvFilesMutation,
  useBuildLeagueCsvFilesMutation,
  useGetDashboardQuery,
  useGetExportOptionsQuery,
} = exportApi;
