import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { savePreference, selectPreferences } from './preferencesRepository';

export const preferencesApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getPreferences: defineQuery(builder, selectPreferences, [CacheTag.PREFERENCES]),
    savePreference: defineMutation(builder, savePreference, [CacheTag.PREFERENCES]),
  }),
});

export const { useGetPreferencesQuery, useSavePreferenceMutation } = preferencesApi;
