import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import {
  deleteCustomType,
  saveCustomType,
  selectAssessmentTypes,
} from './assessmentTypesRepository';
import { selectBatchOptions } from './batchOptionsRepository';
import {
  correctResult,
  deleteResult,
  saveBatch,
  selectPersonalBests,
  selectUnusualResults,
} from './resultsRepository';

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
    getPersonalBests: defineQuery(builder, selectPersonalBests, [ASSESSMENTS]),
    // A mutation that invalidates nothing, because the review of a form must not be cached.
    reviewResults: defineMutation(builder, selectUnusualResults, []),
    saveBatch: defineMutation(builder, saveBatch, [ASSESSMENTS, DRAFTS]),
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
  useGetAssessmentTypesQuery,
  useGetBatchOptionsQuery,
  useGetPersonalBestsQuery,
  useReviewResultsMutation,
  useSaveBatchMutation,
  useSaveCustomTypeMutation,
} = assessmentsApi;
