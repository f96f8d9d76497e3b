import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import {
  deleteCustomType,
  saveCustomType,
  selectAssessmentTypes,
} from './assessmentTypesRepository';
import { saveBatch, selectPersonalBests } from './resultsRepository';

const { ASSESSMENTS, DRAFTS } = CacheTag;

export const assessmentsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getAssessmentTypes: defineQuery(builder, selectAssessmentTypes, [ASSESSMENTS]),
    saveCustomType: defineMutation(builder, saveCustomType, [ASSESSMENTS]),
    deleteCustomType: defineMutation(builder, deleteCustomType, [ASSESSMENTS]),
    getPersonalBests: defineQuery(builder, selectPersonalBests, [ASSESSMENTS]),
    saveBatch: defineMutation(builder, saveBatch, [ASSESSMENTS, DRAFTS]),
  }),
});

export const {
  useDeleteCustomTypeMutation,
  useGetAssessmentTypesQuery,
  useGetPersonalBestsQuery,
  useSaveBatchMutation,
  useSaveCustomTypeMutation,
} = assessmentsApi;
