import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { deleteDraft, saveDraft, selectDraft, selectLeagueDrafts } from './draftsRepository';
import { selectDraftUsage } from './draftValuesRepository';

export const draftsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getDraft: defineQuery(builder, selectDraft, [CacheTag.DRAFTS]),
    getLeagueDrafts: defineQuery(builder, selectLeagueDrafts, [CacheTag.DRAFTS]),
    getDraftUsage: defineQuery(builder, selectDraftUsage, [CacheTag.DRAFTS]),
    saveDraft: defineMutation(builder, saveDraft, [CacheTag.DRAFTS]),
    deleteDraft: defineMutation(builder, deleteDraft, [CacheTag.DRAFTS]),
  }),
});

export const {
  useDeleteDraftMutation,
  useGetDraftUsageQuery,
  useLazyGetDraftUsageQuery,
  useGetDraftQuery,
  useGetLeagueDraftsQuery,
} = draftsApi;
