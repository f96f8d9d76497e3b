import { useMemo } from 'react';
import { useGetAdjustedImpactQuery } from '../analysisApi';
import { applyAdjustment } from './applyAdjustment';

/** Omits the status and timestamps, whose changes would render the caller's rows again. */
function selectFromResult({ data, isError, isFetching }) {
  return { data, isError, isFetching };
}

/** Returns `impact` as the `rows` of applyAdjustment at once, and again when `query` has loaded. */
export function useAdjustedRows(leagueId, impact) {
  const query = useGetAdjustedImpactQuery(leagueId, { selectFromResult });
  // After a write, the cached adjustment is stale until `query` has refetched.
  const adjustment = query.isFetching || query.isError ? undefined : (query.data ?? undefined);
  const rows = useMemo(() => applyAdjustment(impact, adjustment), [adjustment, impact]);
  return { rows, adjustment, query };
}
