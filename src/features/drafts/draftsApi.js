import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { deleteDraft, saveDraft, selectDraft, selectLeagueDrafts } from './draftsRepository';
import { selectDraftCells } from './draftValuesRepository';

export const draftsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getDraft: defineQuery(builder, selectDraft, [CacheTag.DRAFTS]),
    getLeagueDrafts: defineQuery(builder, selectLeagueDrafts, [CacheTag.DRAFTS]),
    getDraftCells: defineQuery(builder, selectDraftCells, [CacheTag.DRAFTS]),
    saveDraft: defineMutation(builder, saveDraft, [CacheTag.DRAFTS]),
    deleteDraft: defineMutation(builder, deleteDraft, [CacheTag.DRAFTS]),
  }),
});

export const {
  useDeleteDraftMutation,
  useGetDraftCellsQuery,
  useGetDraftQuery,
  useGetLeagueDraftsQuery,
} = draftsApi;
