import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { saveCustomSport, selectSports } from './sportsRepository';

export const sportsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getSports: defineQuery(builder, selectSports, [CacheTag.SPORTS]),
    saveCustomSport: defineMutation(builder, saveCustomSport, [CacheTag.SPORTS, CacheTag.LEAGUES]),
  }),
});

export const { useGetSportsQuery, useSaveCustomSportMutation } = sportsApi;
