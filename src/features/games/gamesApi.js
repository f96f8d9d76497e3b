import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectEditorData } from './editor/editorRepository';
import { deleteGame, restoreDeletedGame } from './gameDeletion';
import { selectGameDetail } from './gameDetailRepository';
import { orderGames, saveGame, selectGame, selectGames } from './gamesRepository';
import { enableTrackedStats } from './live/trackingRepository';
import { restoreRevision, selectRevision } from './revisionsRepository';

const { DRAFTS, GAMES, LEAGUES, PLAYERS, SPORTS } = CacheTag;

export const gamesApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getGames: defineQuery(builder, selectGames, [GAMES]),
    getGame: defineQuery(builder, selectGame, [GAMES, PLAYERS]),
    getGameDetail: defineQuery(builder, selectGameDetail, [GAMES, LEAGUES, PLAYERS, SPORTS]),
    // Omits DRAFTS, so that an autosave does not reload the open editor; see GameEditorScreen.
    getGameEditorData: defineQuery(builder, selectEditorData, [GAMES, LEAGUES, PLAYERS, SPORTS]),
    getRevision: defineQuery(builder, selectRevision, [GAMES, LEAGUES, PLAYERS, SPORTS]),
    saveGame: defineMutation(builder, saveGame, [DRAFTS, GAMES, PLAYERS]),
    enableTrackedStats: defineMutation(builder, enableTrackedStats, [LEAGUES]),
    orderGames: defineMutation(builder, orderGames, [GAMES]),
    restoreRevision: defineMutation(builder, restoreRevision, [GAMES, PLAYERS]),
    deleteGame: defineMutation(builder, deleteGame, [DRAFTS, GAMES]),
    restoreDeletedGame: defineMutation(builder, restoreDeletedGame, [DRAFTS, GAMES, PLAYERS]),
  }),
});

export const {
  useDeleteGameMutation,
  useEnableTrackedStatsMutation,
  useGetGameDetailQuery,
  useGetGameEditorDataQuery,
  useGetGamesQuery,
  useGetRevisionQuery,
  useLazyGetGameQuery,
  useOrderGamesMutation,
  useRestoreDeletedGameMutation,
  useRestoreRevisionMutation,
  useSaveGameMutation,
} = gamesApi;
