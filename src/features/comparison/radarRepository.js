import { indexById } from '../../utils/collections';
import { selectAssessmentTypes } from '../assessments/assessmentTypesRepository';
import { selectPlayer } from '../players/playersRepository';
import { selectLatestResults, selectLatestValues } from './latestResultsRepository';
import { resolvePopulation } from './populations';
import { selectPopulation, selectPopulationContext } from './populationsRepository';
import { selectRadarConfig } from './radarConfigRepository';
import { formatAxisLabel, resolveAxisTypes } from './radarMetrics';
import { computeStanding, summarizeValues } from './standings';

async function selectAxisScores(services, { type, memberIds, player, otherPlayer }) {
  const values = await selectLatestValues(services, { typeId: type.id, playerIds: memberIds });

  async function selectStanding({ id }) {
    const [result] = await selectLatestResults(services, { typeId: type.id, playerIds: [id] });
    return computeStanding(result, values, {
      higherIsBetter: type.higherIsBetter,
      isMember: memberIds.includes(id),
    });
  }

  return {
    values,
    ...summarizeValues(values, type),
    standing: await selectStanding(player),
    otherStanding: otherPlayer && (await selectStanding(otherPlayer)),
  };
}

/**
 * Returns `{player, otherPlayer, population, axes}`, or null when there is no player `playerId`.
 * An axis has its `type` and `label`, the population's `values`, `median` and `best`,
 * and the player's `standing` (see computeStanding).
 *
 * @param population `{kind, leagueId?, groupId?}`, used as given instead of the stored choice.
 * @param typeIds Ordered assessment type ids, used as given instead of the stored metrics.
 * @param otherPlayerId A second player, scored against the same population as `otherStanding`.
 */
export async function selectRadar(services, { playerId, population, typeIds, otherPlayerId }) {
  const context = await selectPopulationContext(services, playerId);
  if (context === null) {
    return null;
  }
  const { player } = context;
  const otherPlayer = otherPlayerId ? await selectPlayer(services, otherPlayerId) : null;
  const config = await selectRadarConfig(services, playerId);
  const selectedPopulation = await selectPopulation(
    services,
    population ?? resolvePopulation(config.population, context),
    context,
  );

  const types = await selectAssessmentTypes(services);
  const typesById = indexById(types);
  const axisTypes =
    typeIds?.flatMap(typeId => typesById.get(typeId) ?? []) ??
    resolveAxisTypes(types, config.typeIds);
  const { memberIds } = selectedPopulation;
  const axes = await Promise.all(
    axisTypes.map(async type => ({
      type,
      label: formatAxisLabel(type, axisTypes),
      ...(await selectAxisScores(services, { type, memberIds, player, otherPlayer })),
    })),
  );
  return { player, otherPlayer, population: selectedPopulation, axes };
}
