import { useMemo } from 'react';
import { useGetAdjustedImpactQuery } from '../analysisApi';
import { applyAdjustment } from './applyAdjustment';

/** Returns `impact` as the `rows` of applyAdjustment at once, and again when `query` has loaded. */
export function useAdjustedRows(leagueId, impact) {
  const query = useGetAdjustedImpactQuery(leagueId);
  // After a write, the cached adjustment is stale until `query` has refetched.
  const adjustment = query.isFetching || query.isError ? undefined : (query.data ?? undefined);
  const rows = useMemo(() => applyAdjustment(impact, adjustment), [adjustment, impact]);
  return { rows, adjustment, query };
}
