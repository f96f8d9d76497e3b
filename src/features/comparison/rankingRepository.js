import { assignRanks } from '../../statistics/ranking';
import { selectLatestResults } from '../assessments/latestResultsRepository';
import { selectPlayers } from '../players/playersRepository';
import { selectRadar } from './radarRepository';

/**
 * Returns the radar's `player`, `otherPlayer`, `population` and the `axis` of type `typeId`, with
 * one row `{id, name, active, value, date, rank}` per scored player, best first. Those without a result
 * come last, with a null `value`, `date` and `rank`.
 */
export async function selectMetricRanking(services, { typeId, ...radarArgument }) {
  const radar = await selectRadar(services, { ...radarArgument, typeIds: [typeId] });
  if (radar === null || radar.axes.length === 0) {
    return null;
  }
  const { player, otherPlayer, population, scoredPlayerIds } = radar;
  const [axis] = radar.axes;
  const rankedIds = new Set(scoredPlayerIds);
  const results = await selectLatestResults(services, {
    types: [axis.type],
    playerIds: scoredPlayerIds,
  });
  const resultsByPlayerId = new Map(results.map(result => [result.playerId, result]));

  const rows = (await selectPlayers(services))
    .filter(({ id }) => rankedIds.has(id))
    .map(({ id, displayName: name, active }) => {
      const { value = null, date = null } = resultsByPlayerId.get(id) ?? {};
      return { id, name, active, value, date, rank: null };
    });
  const direction = axis.type.higherIsBetter ? -1 : 1;
  const rankedRows = assignRanks(
    rows.filter(row => row.value !== null),
    (left, right) => direction * (left.value - right.value),
  );
  const unrankedRows = rows.filter(row => row.value === null);
  return { player, otherPlayer, population, axis, rows: [...rankedRows, ...unrankedRows] };
}
