import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { importTable, selectImportContext } from './importRepository';

const { ASSESSMENTS, GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;
const IMPORTED_TAGS = [ASSESSMENTS, GAMES, LEAGUES, PLAYERS, SPORTS];

export const importApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getImportContext: defineQuery(builder, selectImportContext, IMPORTED_TAGS),
    importTable: defineMutation(builder, importTable, IMPORTED_TAGS),
  }),
});

export const { useGetImportContextQuery, useImportTableMutation } = importApi;
