import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { deleteGame, restoreDeletedGame } from './gameDeletion';
import { saveGame, selectGame, selectGames, selectLastAttendeeIds } from './gamesRepository';
import { restoreRevision, selectRevision, selectRevisions } from './revisionsRepository';

const { DRAFTS, GAMES, PLAYERS } = CacheTag;

export const gamesApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getGames: defineQuery(builder, selectGames, [GAMES]),
    getGame: defineQuery(builder, selectGame, [GAMES, PLAYERS]),
    getLastAttendeeIds: defineQuery(builder, selectLastAttendeeIds, [GAMES]),
    getRevisions: defineQuery(builder, selectRevisions, [GAMES]),
    getRevision: defineQuery(builder, selectRevision, [GAMES]),
    saveGame: defineMutation(builder, saveGame, [DRAFTS, GAMES, PLAYERS]),
    restoreRevision: defineMutation(builder, restoreRevision, [GAMES, PLAYERS]),
    deleteGame: defineMutation(builder, deleteGame, [DRAFTS, GAMES]),
    restoreDeletedGame: defineMutation(builder, restoreDeletedGame, [DRAFTS, GAMES, PLAYERS]),
  }),
});

export const {
  useDeleteGameMutation,
  useGetGameQuery,
  useGetGamesQuery,
  useGetLastAttendeeIdsQuery,
  useGetRevisionQuery,
  useGetRevisionsQuery,
  useRestoreDeletedGameMutation,
  useRestoreRevisionMutation,
  useSaveGameMutation,
} = gamesApi;
