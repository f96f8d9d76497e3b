import { buildInsertCommand } from '../../database/buildInsertCommand';
import { DEFAULT_POPULATION } from './populations';

function parseConfig(row) {
  return {
    typeIds: row?.typeIds ? JSON.parse(row.typeIds) : null,
    population: row?.population
      ? { kind: row.population, leagueId: row.leagueId, groupId: row.groupId }
      : null,
  };
}

/** Returns the `playerConfig` and the `defaultConfig`. What is not stored in one is null. */
export async function selectStoredConfigs({ database }, playerId) {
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
export async function selectRadarConfig(services, playerId) {
  const { playerConfig, defaultConfig } = await selectStoredConfigs(services, playerId);
  return {
    typeIds: playerConfig.typeIds ?? defaultConfig.typeIds,
    population: playerConfig.population ?? defaultConfig.population ?? DEFAULT_POPULATION,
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

function buildMetricsCommand(playerId, typeIds) {
  return buildConfigCommand(playerId, { typeIds: typeIds && JSON.stringify(typeIds) });
}

/**
 * Saves the `playerTypeIds` of player `playerId` and the defaults, each if given. Null
 * `playerTypeIds` follow the default, and null `defaultTypeIds` make the default automatic.
 */
export async function saveRadarSettings(
  { database },
  { playerId, playerTypeIds, defaultTypeIds, defaultPopulation },
) {
  await database.executeTransaction(
    [
      playerId !== undefined && buildMetricsCommand(playerId, playerTypeIds),
      defaultTypeIds !== undefined && buildMetricsCommand(null, defaultTypeIds),
      defaultPopulation !== undefined && buildPopulationCommand(null, defaultPopulation),
    ].filter(Boolean),
  );
}
