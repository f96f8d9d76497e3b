/** Returns the MetricRanking route's params, which are also selectMetricRanking's argument. */
export function buildRankingParams({ player, otherPlayer, population }, axis) {
  const { kind, leagueId, groupId } = population;
  return {
    playerId: player.id,
    otherPlayerId: otherPlayer?.id,
    typeId: axis.type.id,
    population: { kind, leagueId, groupId },
  };
}
