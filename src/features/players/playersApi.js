import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import {
  addPlayers,
  deletePlayer,
  savePlayer,
  selectPlayer,
  selectPlayers,
  setPlayerActive,
} from './playersRepository';

const { ASSESSMENTS, COMPARISON, GAMES, LEAGUES, PLAYERS } = CacheTag;

export const playersApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getPlayers: defineQuery(builder, selectPlayers, [LEAGUES, PLAYERS]),
    getPlayer: defineQuery(builder, selectPlayer, [PLAYERS, ASSESSMENTS, GAMES]),
    addPlayers: defineMutation(builder, addPlayers, [PLAYERS]),
    savePlayer: defineMutation(builder, savePlayer, [PLAYERS]),
    setPlayerActive: defineMutation(builder, setPlayerActive, [PLAYERS]),
    deletePlayer: defineMutation(builder, deletePlayer, [PLAYERS, ASSESSMENTS, COMPARISON]),
  }),
});

export const {
  useAddPlayersMutation,
  useDeletePlayerMutation,
  useGetPlayerQuery,
  useGetPlayersQuery,
  useSavePlayerMutation,
  useSetPlayerActiveMutation,
} = playersApi;
