import { selectAssessmentTypes } from '../assessments/assessmentTypesRepository';
import { selectPlayers } from '../players/playersRepository';
import { selectAxisTypes } from './axisTypesRepository';
import { selectGroups } from './groupsRepository';
import { DEFAULT_POPULATION, resolvePopulation } from './populations';
import { selectPopulation, selectPopulationContext } from './populationsRepository';
import { selectRadarConfig, selectStoredConfigs } from './radarConfigRepository';

/** Returns the `playerIds` and `memberIds` of selectAxisTypes. Without a player, both are everyone. */
async function selectAxisScope(services, context) {
  if (context === null) {
    const playerIds = (await selectPlayers(services)).map(player => player.id);
    return { playerIds, memberIds: playerIds };
  }
  const config = await selectRadarConfig(services, context.player.id);
  const population = resolvePopulation(config.population, context);
  const { memberIds } = await selectPopulation(services, population, context);
  return { playerIds: [context.player.id], memberIds };
}

/** Returns what Radar settings shows and edits. A null `playerId` selects the default alone. */
export async function selectRadarSettings(services, playerId = null) {
  const context = await selectPopulationContext(services, playerId);
  const scope = await selectAxisScope(services, context);
  const { playerConfig, defaultConfig } = await selectStoredConfigs(services, playerId);

  async function selectTypeIds(storedTypeIds) {
    const axisTypes = await selectAxisTypes(services, { ...scope, storedTypeIds });
    return axisTypes.map(type => type.id);
  }

  return {
    player: context?.player ?? null,
    groups: await selectGroups(services),
    types: (await selectAssessmentTypes(services)).filter(type => !type.isNeutral),
    automaticTypeIds: await selectTypeIds(null),
    storedValues: {
      playerTypeIds: playerConfig.typeIds && (await selectTypeIds(playerConfig.typeIds)),
      defaultTypeIds: defaultConfig.typeIds && (await selectTypeIds(defaultConfig.typeIds)),
      defaultPopulation: defaultConfig.population ?? DEFAULT_POPULATION,
    },
  };
}
