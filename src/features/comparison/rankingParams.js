/** Returns the MetricRanking route's params, which are also selectMetricRanking's argument. */
export function buildRankingParams({ player, otherPlayer }, axis) {
  return { playerId: player.id, otherPlayerId: otherPlayer?.id, typeId: axis.type.id };
}
