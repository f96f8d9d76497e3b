import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import {
  deleteCustomSport,
  saveCustomSport,
  selectCustomSport,
  selectSports,
} from './sportsRepository';

const { GAMES, LEAGUES, SPORTS } = CacheTag;

export const sportsApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getSports: defineQuery(builder, selectSports, [SPORTS]),
    getCustomSport: defineQuery(builder, selectCustomSport, [GAMES, LEAGUES, SPORTS]),
    saveCustomSport: defineMutation(builder, saveCustomSport, [LEAGUES, SPORTS]),
    deleteCustomSport: defineMutation(builder, deleteCustomSport, [SPORTS]),
  }),
});

export const {
  useDeleteCustomSportMutation,
  useGetCustomSportQuery,
  useGetSportsQuery,
  useSaveCustomSportMutation,
} = sportsApi;
