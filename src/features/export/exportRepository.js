import { indexById } from '../../utils/collections';
import { mapInSlices } from '../../utils/mapInSlices';
import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { selectTypeDefinitions } from '../assessments/assessmentTypesRepository';
import { OLDEST_FIRST_SQL } from '../games/gameOrder';
import { SNAPSHOT_FIELDS } from '../games/gameSnapshot';
import { selectLeague, selectLeagues } from '../leagues/leaguesRepository';
import { parsePlayerRow } from '../players/playersRepository';
import { createCsvWriter } from './createCsvWriter';
import { ASSESSMENT_HEADERS, GAME_HEADERS, MAX_STAT_COUNT } from './csvLayouts';
import {
  buildAssessmentRows,
  buildGameRow,
  buildPlayerStatRows,
  indexPlayers,
  joinAttendees,
  listPlayerStatHeaders,
} from './csvRows';

const GAMES_PER_SLICE = 25;
const PLAYERS_PER_SLICE = 10;

/** Returns every player by name, with their entry in the league `leagueId` if they have one. */
async function selectExportedPlayers(database, leagueId = null) {
  const rows = await database.selectRows(
    `SELECT id, name, positions, Player.active, createdAt, shirtNumber, isGuest
    FROM Player LEFT JOIN RosterEntry ON playerId = id AND leagueId = ?`,
    [leagueId],
  );
  return sortByName(rows.map(parsePlayerRow));
}

/** Returns the league's stats that are enabled or have a value. */
async function selectExportedStats(database, league) {
  const rows = await database.selectRows(
    `SELECT stat.value AS id FROM json_each(?) AS stat
    WHERE EXISTS (SELECT 1 FROM StatEntry WHERE leagueId = ? AND statId = stat.value)`,
    [JSON.stringify(league.stats.map(stat => stat.id)), league.id],
  );
  const recordedStatIds = new Set(rows.map(row => row.id));
  return league.stats.filter(stat => stat.isEnabled || recordedStatIds.has(stat.id));
}

/** Returns the stats of each player stats file: one file, unless import would refuse so many. */
function groupStats(stats) {
  const groupCount = Math.max(1, Math.ceil(stats.length / MAX_STAT_COUNT));
  return Array.from({ length: groupCount }, (_group, index) =>
    stats.slice(index * MAX_STAT_COUNT, (index + 1) * MAX_STAT_COUNT),
  );
}

// The two queries below return one JSON cell, which leaves SQLite much faster than many rows.

/** Returns `[{gameId, playerId, values}]`, with one value or null for each of `stats`. */
async function selectAttendance(database, games, stats) {
  const valueQuery = `(SELECT value FROM StatEntry WHERE leagueId = attendee.leagueId
    AND statId = ? AND playerId = attendee.playerId AND gameId = attendee.gameId)`;
  const [{ attendance }] = await database.selectRows(
    `SELECT json_group_array(json_object(
      'gameId', gameId,
      'playerId', playerId,
      'values', json_array(${stats.map(() => valueQuery).join(', ')}))) AS attendance
    FROM Attendance AS attendee WHERE gameId IN (SELECT value FROM json_each(?))`,
    [...stats.map(stat => stat.id), JSON.stringify(games.map(game => game.id))],
  );
  return JSON.parse(attendance);
}

/** Returns the results of `players` by date, then in the order saved, which is that of attempts. */
async function selectResults(database, players) {
  const [{ results }] = await database.selectRows(
    `SELECT json_group_array(
      json_object('playerId', playerId, 'typeId', typeId, 'date', date, 'value', value,
        'batchId', batchId)
      ORDER BY date, id) AS results
    FROM AssessmentResult WHERE playerId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(players.map(player => player.id))],
  );
  return JSON.parse(results);
}

function selectExportedGames(database, leagueId) {
  return database.selectRows(
    `SELECT id, sourceId, ${SNAPSHOT_FIELDS.join(', ')}, revision, updatedAt,
      row_number() OVER (PARTITION BY date ORDER BY ${OLDEST_FIRST_SQL}) AS dayOrder
    FROM Game WHERE leagueId = ? ORDER BY ${OLDEST_FIRST_SQL}`,
    [leagueId],
  );
}

/** Returns the games file and the player stats file, each as `{fileName, content}`. */
export async function buildLeagueCsvFiles(services, leagueId) {
  const { clock, database } = services;
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    throw new UserFacingError('This league has been deleted.');
  }
  const stats = await selectExportedStats(database, league);
  const playersById = indexPlayers(await selectExportedPlayers(database, leagueId));
  const createWriter = (fileTitle, headers) =>
    createCsvWriter(services, { nameParts: [league.name, league.season, fileTitle], headers });
  const gameWriter = await createWriter('games', Object.values(GAME_HEADERS));
  const allGames = await selectExportedGames(database, leagueId);

  const statFiles = [];
  const statGroups = groupStats(stats);
  for (const [index, groupedStats] of statGroups.entries()) {
    const title = statGroups.length > 1 ? `player stats ${index + 1}` : 'player stats';
    const statWriter = await createWriter(title, listPlayerStatHeaders(groupedStats));
    await mapInSlices(allGames, { clock, sliceLength: GAMES_PER_SLICE }, async games => {
      const attendance = await selectAttendance(database, games, groupedStats);
      const attendedGames = joinAttendees({ league, games, attendance, playersById });
      if (index === 0) {
        gameWriter.appendRows(
          attendedGames.map(game => buildGameRow(league, game)),
          games.length,
        );
      }
      statWriter.appendRows(attendedGames.flatMap(buildPlayerStatRows), games.length);
    });
    statFiles.push(...statWriter.listFiles());
  }
  return [...gameWriter.listFiles(), ...statFiles];
}

/** Returns a list with the `{fileName, content}` that holds every player's results. */
export async function buildAssessmentCsvFiles(services) {
  const { clock, database } = services;
  const typesById = indexById(await selectTypeDefinitions(services));
  const writer = await createCsvWriter(services, {
    nameParts: ['assessments'],
    headers: Object.values(ASSESSMENT_HEADERS),
  });
  const allPlayers = await selectExportedPlayers(database);
  await mapInSlices(allPlayers, { clock, sliceLength: PLAYERS_PER_SLICE }, async players => {
    const results = await selectResults(database, players);
    writer.appendRows(buildAssessmentRows({ players, results, typesById }));
  });
  return writer.listFiles();
}

/** Returns what there is to export: `{leagues, resultCount}`, each league with its `gameCount`. */
export async function selectExportOptions(services) {
  const { database } = services;
  const leagues = await selectLeagues(services);
  const countRows = await database.selectRows(
    'SELECT leagueId, count(*) AS gameCount FROM Game GROUP BY leagueId',
  );
  const gameCountByLeagueId = new Map(countRows.map(row => [row.leagueId, row.gameCount]));
  const [{ resultCount }] = await database.selectRows(
    'SELECT count(*) AS resultCount FROM AssessmentResult',
  );
  return {
    leagues: leagues.map(league => ({
      ...league,
      gameCount: gameCountByLeagueId.get(league.id) ?? 0,
    })),
    resultCount,
  };
}
