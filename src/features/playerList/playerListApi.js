import { baseApi, defineQuery } from '../../store/baseApi';
import { CacheTag } from '../../store/cacheTags';
import { selectPlayerSummaries } from './playerListRepository';

const { ASSESSMENTS, GAMES, PLAYERS } = CacheTag;

export const playerListApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getPlayerSummaries: defineQuery(builder, selectPlayerSummaries, [ASSESSMENTS, GAMES, PLAYERS]),
  }),
});

export const { useGetPlayerSummariesQuery } = playerListApi;
