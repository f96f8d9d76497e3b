import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { deleteDraft, saveDraft, selectDraft, selectLeagueDrafts } from './draftsRepository';

export const draftsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getDraft: defineQuery(builder, selectDraft, [CacheTag.DRAFTS]),
    getLeagueDrafts: defineQuery(builder, selectLeagueDrafts, [CacheTag.DRAFTS]),
    saveDraft: defineMutation(builder, saveDraft, [CacheTag.DRAFTS]),
    deleteDraft: defineMutation(builder, deleteDraft, [CacheTag.DRAFTS]),
  }),
});

export const { useDeleteDraftMutation, useGetDraftQuery, useGetLeagueDraftsQuery } = draftsApi;
