import { excludesZero } from '../../../statistics/intervals';

function isStandout({ isSignificant, difference }, adjustedImpact) {
  return (
    isSignificant &&
    adjustedImpact !== null &&
    excludesZero(adjustedImpact) &&
    Math.sign(adjustedImpact.estimate) === Math.sign(difference.estimate)
  );
}

/**
 * Extends the `rows` of computeImpact with `adjustedImpact`, `isStandout`, `isConfounded` and
 * `earlierGameCount`. A confounded row is significant and no standout. `adjustment` is the result
 * of selectAdjustedImpact; while it is undefined, no row makes either claim.
 */
export function applyAdjustment(rows, adjustment) {
  return rows.map(row => {
    const adjustedImpact = adjustment?.intervalsByPlayerId[row.playerId] ?? null;
    const isRowStandout = isStandout(row, adjustedImpact);
    return {
      ...row,
      adjustedImpact,
      isStandout: isRowStandout,
      isConfounded: adjustment !== undefined && row.isSignificant && !isRowStandout,
      earlierGameCount: adjustment?.earlierGameCountsByPlayerId[row.playerId] ?? 0,
    };
  });
}
