import { countDecimals } from '../../utils/numberFormatting';
import { selectTypeDefinitions } from '../assessments/assessmentTypesRepository';
import { formatDistinctName } from '../assessments/formatResult';
import { selectLatestResults, selectLatestValues } from '../assessments/latestResultsRepository';
import { selectPlayer } from '../players/playersRepository';
import { selectAxisTypes } from './axisTypesRepository';
import { resolvePopulation } from './populations';
import { selectPopulation, selectPopulationContext } from './populationsRepository';
import { selectRadarConfig } from './radarConfigRepository';
import { listAxisTypes } from './radarMetrics';
import { computeStanding, summarizeValues } from './standings';

async function selectAxes(services, { types, scoredPlayerIds, player, otherPlayer }) {
  const comparedPlayerIds = otherPlayer ? [player.id, otherPlayer.id] : [player.id];
  const [valueLists, results] = await Promise.all([
    selectLatestValues(services, { types, playerIds: scoredPlayerIds }),
    selectLatestResults(services, { types, playerIds: comparedPlayerIds }),
  ]);
  return types.map((type, index) => {
    const values = valueLists[index];
    const [standing, otherStanding = null] = comparedPlayerIds.map(id =>
      computeStanding(
        results.find(({ typeId, playerId }) => typeId === type.id && playerId === id),
        values,
        { higherIsBetter: type.higherIsBetter, isMember: scoredPlayerIds.includes(id) },
      ),
    );
    return {
      type,
      label: formatDistinctName(type, types),
      values,
      decimalCount: countDecimals([...new Set(values), standing.value]),
      ...summarizeValues(values, type),
      standing,
      otherStanding,
    };
  });
}

/**
 * Returns `{player, otherPlayer, population, addedPlayers, scoredPlayerIds, axes}`, or null when
 * there is no player `playerId`.
 * An axis has its `type` and `label`, the population's `values`, `median` and `best`, their
 * `decimalCount`, and the player's `standing` (see computeStanding).
 *
 * @param population `{kind, leagueId?, groupId?}`, used as given instead of the stored choice.
 * @param typeIds Ordered assessment type ids, used as given instead of the stored metrics.
 * @param otherPlayerId A second player, scored as `otherStanding`. Both are then scored among the
 *   population and each other; `addedPlayers` are those of them who are not members.
 */
export async function selectRadar(services, { playerId, population, typeIds, otherPlayerId }) {
  const [context, otherPlayer, config] = await Promise.all([
    selectPopulationContext(services, playerId),
    otherPlayerId ? selectPlayer(services, otherPlayerId) : null,
    selectRadarConfig(services, playerId),
  ]);
  if (context === null) {
    return null;
  }
  const { player } = context;
  const selectedPopulation = await selectPopulation(
    services,
    population ?? resolvePopulation(config.population, context),
    context,
  );

  const { memberIds } = selectedPopulation;
  const addedPlayers = otherPlayer
    ? [player, otherPlayer].filter(({ id }) => !memberIds.includes(id))
    : [];
  const scoredPlayerIds = [...memberIds, ...addedPlayers.map(({ id }) => id)];
  const axisTypes = typeIds
    ? listAxisTypes(await selectTypeDefinitions(services), typeIds)
    : await selectAxisTypes(services, {
        storedTypeIds: config.typeIds,
        playerIds: [playerId],
        memberIds,
      });
  const axes = await selectAxes(services, {
    types: axisTypes,
    scoredPlayerIds,
    player,
    otherPlayer,
  });
  return {
    player,
    otherPlayer,
    population: selectedPopulation,
    addedPlayers,
    scoredPlayerIds,
    axes,
  };
}
