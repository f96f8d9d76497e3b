import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import {
  buildAssessmentCsvFiles,
  buildLeagueCsvFiles,
  selectExportOptions,
} from './exportRepository';

const { ASSESSMENTS, GAMES, LEAGUES, SPORTS } = CacheTag;

export const exportApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getExportOptions: defineQuery(builder, selectExportOptions, [
      ASSESSMENTS,
      GAMES,
      LEAGUES,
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
  useGetExportOptionsQuery,
} = exportApi;
