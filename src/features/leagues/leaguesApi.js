import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { saveLeague, selectLeague, selectLeagues } from './leaguesRepository';
import { addToRoster, removeFromRoster, selectRoster, setRosterActive } from './rosterRepository';

const { GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;

export const leaguesApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getLeagues: defineQuery(builder, selectLeagues, [LEAGUES, SPORTS]),
    getLeague: defineQuery(builder, selectLeague, [LEAGUES, SPORTS]),
    saveLeague: defineMutation(builder, saveLeague, [LEAGUES, PLAYERS, SPORTS]),
    getRoster: defineQuery(builder, selectRoster, [GAMES, PLAYERS]),
    addToRoster: defineMutation(builder, addToRoster, [PLAYERS]),
    setRosterActive: defineMutation(builder, setRosterActive, [PLAYERS]),
    removeFromRoster: defineMutation(builder, removeFromRoster, [PLAYERS]),
  }),
});

export const {
  useAddToRosterMutation,
  useGetLeagueQuery,
  useGetLeaguesQuery,
  useGetRosterQuery,
  useRemoveFromRosterMutation,
  useSaveLeagueMutation,
  useSetRosterActiveMutation,
} = leaguesApi;
