import { buildInsertCommand } from '../../database/buildInsertCommand';
import { selectAssessmentTypes } from '../assessments/assessmentTypesRepository';
import { selectPlayer } from '../players/playersRepository';
import { selectGroups } from './groupsRepository';
import { DEFAULT_POPULATION } from './populations';
import { resolveAxisTypes } from './radarMetrics';

function parseConfig(row) {
  return {
    typeIds: row?.typeIds ? JSON.parse(row.typeIds) : null,
    population: row?.population
      ? { kind: row.population, leagueId: row.leagueId, groupId: row.groupId }
      : null,
  };
}

async function selectStoredConfigs(database, playerId) {
  const rows = await database.selectRows(
    `SELECT playerId, typeIds, population, leagueId, groupId FROM RadarConfig
     WHERE ifnull(playerId, 0) IN (0, ?)`,
    [playerId],
  );
  return {
    playerConfig: parseConfig(rows.find(row => row.playerId !== null)),
    defaultConfig: parseConfig(rows.find(row => row.playerId === null)),
  };
}

/** Returns the player's stored `typeIds` (or null) and `population`, each inheriting the default. */
export async function selectRadarConfig({ database }, playerId) {
  const { playerConfig, defaultConfig } = await selectStoredConfigs(database, playerId);
  return {
    typeIds: playerConfig.typeIds ?? defaultConfig.typeIds,
    population: playerConfig.population ?? defaultConfig.population ?? DEFAULT_POPULATION,
  };
}

/** Returns what Radar settings edits. A null `playerId` selects the default alone. */
export async function selectRadarSettings(services, playerId = null) {
  const [types, { playerConfig, defaultConfig }, player, groups] = await Promise.all([
    selectAssessmentTypes(services),
    selectStoredConfigs(services.database, playerId),
    selectPlayer(services, playerId),
    selectGroups(services),
  ]);
  const axisTypes = resolveAxisTypes(types, playerConfig.typeIds ?? defaultConfig.typeIds);
  return {
    player,
    groups,
    types,
    typeIds: axisTypes.map(type => type.id),
    hasOwnMetrics: playerConfig.typeIds !== null,
    defaultPopulation: defaultConfig.population ?? DEFAULT_POPULATION,
  };
}

/** Writes `fields` to the row of `playerId` (null for the default) and keeps its other columns. */
function buildConfigCommand(playerId, fields) {
  const columns = Object.keys(fields);
  const assignments = columns.map(column => `${column} = excluded.${column}`).join(', ');
  return buildInsertCommand(
    'RadarConfig',
    ['playerId', ...columns],
    [{ playerId, ...fields }],
    `ON CONFLICT (ifnull(playerId, 0)) DO UPDATE SET ${assignments}`,
  );
}

function buildPopulationCommand(playerId, { kind, leagueId = null, groupId = null }) {
  return buildConfigCommand(playerId, { population: kind, leagueId, groupId });
}

export async function savePopulation({ database }, { playerId, population }) {
  await database.executeTransaction([buildPopulationCommand(playerId, population)]);
}

/**
 * Saves `typeIds` for player `playerId`, or, when `isDefault` is true, as the default together
 * with the optional `defaultPopulation`. Saving the default drops the own metrics of `playerId`,
 * if given, so that their radar shows the change.
 */
export async function saveRadarSettings(
  { database },
  { playerId = null, isDefault, typeIds, defaultPopulation },
) {
  const commands = [
    buildConfigCommand(isDefault ? null : playerId, { typeIds: JSON.stringify(typeIds) }),
  ];
  if (isDefault && playerId !== null) {
    commands.push(buildConfigCommand(playerId, { typeIds: null }));
  }
  if (isDefault && defaultPopulation) {
    commands.push(buildPopulationCommand(null, defaultPopulation));
  }
  await database.executeTransaction(commands);
}

/** Makes the radar of player `playerId` follow the default metrics again. */
export async function clearPlayerMetrics({ database }, playerId) {
  await database.executeTransaction([buildConfigCommand(playerId, { typeIds: null })]);
}
