import { baseApi, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectPlayerLeagues, selectProfileLeagues } from './playerLeaguesRepository';

const { GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;

export const playerProfileApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getPlayerLeagues: defineQuery(builder, selectPlayerLeagues, [GAMES, LEAGUES, PLAYERS, SPORTS]),
    getProfileLeagues: defineQuery(builder, selectProfileLeagues, [
      GAMES,
      LEAGUES,
      PLAYERS,
      SPORTS,
    ]),
  }),
});

export const { useGetPlayerLeaguesQuery, useGetProfileLeaguesQuery } = playerProfileApi;
