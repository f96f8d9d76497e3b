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

async function selectAxisScores(services, { type, scoredPlayerIds, player, otherPlayer }) {
  const values = await selectLatestValues(services, { type, playerIds: scoredPlayerIds });

  async function selectStanding({ id }) {
    const [result] = await selectLatestResults(services, { type, playerIds: [id] });
    return computeStanding(result, values, {
      higherIsBetter: type.higherIsBetter,
      isMember: scoredPlayerIds.includes(id),
    });
  }

  const standing = await selectStanding(player);
  return {
    values,
    decimalCount: countDecimals([...new Set(values), standing.value]),
    ...summarizeValues(values, type),
    standing,
    otherStanding: otherPlayer && (await selectStanding(otherPlayer)),
  };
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
  const axes = await Promise.all(
    axisTypes.map(async type => ({
      type,
      label: formatDistinctName(type, axisTypes),
      ...(await selectAxisScores(services, { type, scoredPlayerIds, player, otherPlayer })),
    })),
  );
  return {
    player,
    otherPlayer,
    population: selectedPopulation,
    addedPlayers,
    scoredPlayerIds,
    axes,
  };
}
