import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import {
  deleteLeague,
  saveLeague,
  selectEditableLeague,
  selectLeague,
  selectLeagues,
  setTeamColor,
} from './leaguesRepository';
import {
  addToRoster,
  reactivatePlayer,
  removeFromRoster,
  selectRoster,
  setRosterActive,
  setShirtNumber,
} from './rosterRepository';

const { COMPARISON, DRAFTS, GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;

export const leaguesApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getLeagues: defineQuery(builder, selectLeagues, [LEAGUES, SPORTS]),
    getLeague: defineQuery(builder, selectLeague, [LEAGUES, SPORTS]),
    getEditableLeague: defineQuery(builder, selectEditableLeague, [GAMES, LEAGUES, SPORTS]),
    saveLeague: defineMutation(builder, saveLeague, [DRAFTS, LEAGUES, PLAYERS, SPORTS]),
    setTeamColor: defineMutation(builder, setTeamColor, [LEAGUES]),
    deleteLeague: defineMutation(builder, deleteLeague, [
      COMPARISON,
      DRAFTS,
      GAMES,
      LEAGUES,
      PLAYERS,
      SPORTS,
    ]),
    getRoster: defineQuery(builder, selectRoster, [GAMES, PLAYERS]),
    addToRoster: defineMutation(builder, addToRoster, [PLAYERS]),
    setRosterActive: defineMutation(builder, setRosterActive, [PLAYERS]),
    setShirtNumber: defineMutation(builder, setShirtNumber, [PLAYERS]),
    reactivatePlayer: defineMutation(builder, reactivatePlayer, [PLAYERS]),
    removeFromRoster: defineMutation(builder, removeFromRoster, [PLAYERS]),
  }),
});

export const {
  useAddToRosterMutation,
  useDeleteLeagueMutation,
  useGetEditableLeagueQuery,
  useGetLeagueQuery,
  useGetLeaguesQuery,
  useGetRosterQuery,
  useReactivatePlayerMutation,
  useRemoveFromRosterMutation,
  useSaveLeagueMutation,
  useSetRosterActiveMutation,
  useSetShirtNumberMutation,
  useSetTeamColorMutation,
} = leaguesApi;
