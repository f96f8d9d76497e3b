import { selectAdjustedImpact } from '../../src/features/analysis/impact/adjustedImpactRepository';
import { applyAdjustment } from '../../src/features/analysis/impact/applyAdjustment';
import { selectImpact } from '../../src/features/analysis/impact/impactRepository';
import { indexByName } from './indexByName';

/** Returns each attendee's adjusted estimate and whether they stand out, keyed by name. */
export async function selectAdjustedImpactReport(services, { leagueId }) {
  const rows = applyAdjustment(
    await selectImpact(services, leagueId),
    await selectAdjustedImpact(services, leagueId),
  );
  return {
    players: indexByName(
      rows.map(({ name, adjustedImpact, isStandout }) => [name, { adjustedImpact, isStandout }]),
    ),
  };
}
