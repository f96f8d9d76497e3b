import { baseApi, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectPlayerSummaries } from './playerListRepository';

const { ASSESSMENTS, GAMES, LEAGUES, PLAYERS } = CacheTag;

export const playerListApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getPlayerSummaries: defineQuery(builder, selectPlayerSummaries, [
      ASSESSMENTS,
      GAMES,
      LEAGUES,
      PLAYERS,
    ]),
  }),
});

export const { useGetPlayerSummariesQuery } = playerListApi;
