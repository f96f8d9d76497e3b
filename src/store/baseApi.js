import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { UserFacingError } from '../utils/UserFacingError';
import { ALL_CACHE_TAGS } from './cacheTags';

export const baseApi = createApi({
  baseQuery: fakeBaseQuery(),
  endpoints: () => ({}),
  tagTypes: ALL_CACHE_TAGS,
});

async function runOperation(operation, services, argument) {
  try {
    // Immer deep-freezes what it stores, unless the outermost object is already frozen.
    return { data: Object.freeze((await operation(services, argument)) ?? null) };
  } catch (error) {
    if (error instanceof UserFacingError) {
      return { error: { userMessage: error.message } };
    }
    services.logError(error);
    return { error: { message: error.message } };
  }
}

/** Defines a query endpoint that calls `operation(services, argument)`. */
export function defineQuery(builder, operation, providesTags) {
  return builder.query({
    queryFn: (argument, { extra }) => runOperation(operation, extra.services, argument),
    providesTags,
    structuralSharing: false,
  });
}

/**
 * Defines a mutation endpoint that calls `operation(services, argument)`. Mutations run one at a
 * time, so what an operation reads is still true when it writes.
 */
export function defineMutation(builder, operation, invalidatedTags) {
  return builder.mutation({
    queryFn: (argument, { extra }) =>
      extra.enqueueWrite(() => runOperation(operation, extra.services, argument)),
    invalidatesTags: (_result, error) => (error ? [] : invalidatedTags),
  });
}
