import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

function renderFallback(queries) {
  const failedQueries = queries.filter(query => query.isError);
  if (failedQueries.length > 0) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn’t load this"
        message="Nothing was changed or lost."
      >
        <Button title="Try again" onPress={() => failedQueries.forEach(query => query.refetch())} />
      </EmptyState>
    );
  }
  if (queries.some(query => query.data === null)) {
    return (
      <EmptyState
        icon="delete-outline"
        title="No longer here"
        message="This was deleted. Go back to see the rest."
      />
    );
  }
  return queries.some(query => query.data === undefined) ? <LoadingState /> : null;
}

/**
 * Calls `children` with the data of each of `queries` once all have loaded, and otherwise shows
 * the loading, error or deleted (null data) state. When `children` renders the whole screen, pass
 * `screenTitle` so that those states also have a header with a back button.
 */
export function QueryState({ queries, screenTitle, children }) {
  const fallback = renderFallback(queries);
  if (fallback === null) {
    return children(...queries.map(query => query.data));
  }
  return screenTitle ? <Screen title={screenTitle}>{fallback}</Screen> : fallback;
}
