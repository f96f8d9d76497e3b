import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import {
  deleteCustomType,
  saveCustomType,
  selectAssessmentTypes,
} from './assessmentTypesRepository';
import { selectBatchOptions, selectBatchSources } from './batchOptionsRepository';
import { selectDayReport } from './dayReportRepository';
import {
  correctResult,
  deleteResult,
  saveBatch,
  selectPersonalBests,
  selectReviewContext,
} from './resultsRepository';
import {
  deleteTestingDay,
  selectDayResults,
  selectTestingDates,
  selectTestingDay,
  selectTestingDays,
} from './testingDaysRepository';

const { ASSESSMENTS, COMPARISON, DRAFTS, LEAGUES, PLAYERS } = CacheTag;

export const assessmentsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getAssessmentTypes: defineQuery(builder, selectAssessmentTypes, [ASSESSMENTS]),
    getBatchOptions: defineQuery(builder, selectBatchOptions, [
      ASSESSMENTS,
      COMPARISON,
      LEAGUES,
      PLAYERS,
    ]),
    getBatchSources: defineQuery(builder, selectBatchSources, [ASSESSMENTS, DRAFTS]),
    getTestingDates: defineQuery(builder, selectTestingDates, [ASSESSMENTS]),
    getTestingDay: defineQuery(builder, selectTestingDay, [ASSESSMENTS, LEAGUES, PLAYERS]),
    getTestingDays: defineQuery(builder, selectTestingDays, [ASSESSMENTS, LEAGUES, PLAYERS]),
    getDayResults: defineQuery(builder, selectDayResults, [ASSESSMENTS]),
    getDayReport: defineQuery(builder, selectDayReport, [ASSESSMENTS, PLAYERS]),
    getPersonalBests: defineQuery(builder, selectPersonalBests, [ASSESSMENTS]),
    // A mutation that invalidates nothing, because the review of a form must not be cached.
    reviewResults: defineMutation(builder, selectReviewContext, []),
    saveBatch: defineMutation(builder, saveBatch, [ASSESSMENTS, DRAFTS]),
    deleteTestingDay: defineMutation(builder, deleteTestingDay, [ASSESSMENTS]),
    correctResult: defineMutation(builder, correctResult, [ASSESSMENTS]),
    deleteResult: defineMutation(builder, deleteResult, [ASSESSMENTS]),
    saveCustomType: defineMutation(builder, saveCustomType, [ASSESSMENTS]),
    deleteCustomType: defineMutation(builder, deleteCustomType, [ASSESSMENTS]),
  }),
});

export const {
  useCorrectResultMutation,
  useDeleteCustomTypeMutation,
  useDeleteResultMutation,
  useDeleteTestingDayMutation,
  useGetAssessmentTypesQuery,
  useGetBatchOptionsQuery,
  useGetBatchSourcesQuery,
  useGetDayReportQuery,
  useGetDayResultsQuery,
  useGetPersonalBestsQuery,
  useGetTestingDatesQuery,
  useGetTestingDayQuery,
  useGetTestingDaysQuery,
  useReviewResultsMutation,
  useSaveBatchMutation,
  useSaveCustomTypeMutation,
} = assessmentsApi;
