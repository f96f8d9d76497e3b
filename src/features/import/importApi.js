import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { saveImport, selectImportContext } from './importRepository';
import { selectUndoableImport, undoImport } from './importUndo';

const { ASSESSMENTS, COMPARISON, GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;
// A change to any of these outdates a review, and ends the chance to undo an import.
const DATA_TAGS = [ASSESSMENTS, COMPARISON, GAMES, LEAGUES, PLAYERS, SPORTS];

export const importApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getImportContext: defineQuery(builder, selectImportContext, DATA_TAGS),
    getUndoableImport: defineQuery(builder, selectUndoableImport, DATA_TAGS),
    saveImport: defineMutation(builder, saveImport, DATA_TAGS),
    undoImport: defineMutation(builder, undoImport, DATA_TAGS),
  }),
});

export const {
  useGetImportContextQuery,
  useGetUndoableImportQuery,
  useSaveImportMutation,
  useUndoImportMutation,
} = importApi;
