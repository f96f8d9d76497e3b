import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { mergePlayers, selectMergePreview } from './mergeRepository';
import { renameGameField, selectGameFieldNames } from './renameRepository';

const { ASSESSMENTS, COMPARISON, DRAFTS, GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;
const MERGED_TAGS = [ASSESSMENTS, COMPARISON, DRAFTS, GAMES, PLAYERS];

export const mergingApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getMergePreview: defineQuery(builder, selectMergePreview, [...MERGED_TAGS, LEAGUES, SPORTS]),
    mergePlayers: defineMutation(builder, mergePlayers, MERGED_TAGS),
    getGameFieldNames: defineQuery(builder, selectGameFieldNames, [GAMES]),
    renameGameField: defineMutation(builder, renameGameField, [DRAFTS, GAMES]),
  }),
});

export const {
  useGetGameFieldNamesQuery,
  useGetMergePreviewQuery,
  useMergePlayersMutation,
  useRenameGameFieldMutation,
} = mergingApi;
