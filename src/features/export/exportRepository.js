import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { selectTypeDefinitions } from '../assessments/assessmentTypesRepository';
import { OLDEST_FIRST_SQL } from '../games/gameOrder';
import { selectLeague, selectLeagues } from '../leagues/leaguesRepository';
import { parsePlayerRow } from '../players/playersRepository';
import { buildFileName } from './buildFileName';
import { formatCsv } from './csvLayouts';
import { buildAssessmentRows, buildGameRows, buildPlayerStatRows, joinAttendees } from './csvRows';

async function selectExportedPlayers(database) {
  const rows = await database.selectRows(
    'SELECT id, name, positions, active, createdAt FROM Player',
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

// The two queries below return one JSON cell, which leaves SQLite much faster than many rows.

/** Returns `[{gameId, playerId, values}]`, with one value or null for each of `stats`. */
async function selectAttendance(database, leagueId, stats) {
  const valueQuery = `(SELECT value FROM StatEntry WHERE leagueId = attendee.leagueId
    AND statId = ? AND playerId = attendee.playerId AND gameId = attendee.gameId)`;
  const [{ attendance }] = await database.selectRows(
    `SELECT json_group_array(json_object(
      'gameId', gameId,
      'playerId', playerId,
      'values', json_array(${stats.map(() => valueQuery).join(', ')}))) AS attendance
    FROM Attendance AS attendee WHERE leagueId = ?`,
    [...stats.map(stat => stat.id), leagueId],
  );
  return JSON.parse(attendance);
}

/** Returns every result by date, then in the order saved, which decides the latest of a day. */
async function selectResults(database) {
  const [{ results }] = await database.selectRows(
    `SELECT json_group_array(
      json_object('playerId', playerId, 'typeId', typeId, 'date', date, 'value', value,
        'batchId', batchId)
      ORDER BY date, id) AS results
    FROM AssessmentResult`,
  );
  return JSON.parse(results);
}

function buildCsvFile(clock, nameParts, rows) {
  return { fileName: buildFileName(clock, nameParts, 'csv'), content: formatCsv(rows) };
}

/** Returns the games file and the player stats file, each as `{fileName, content}`. */
export async function buildLeagueCsvFiles(services, leagueId) {
  const { clock, database } = services;
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    throw new UserFacingError('This league has been deleted.');
  }
  const stats = await selectExportedStats(database, league);
  const games = joinAttendees({
    league,
    games: await database.selectRows(
      `SELECT id, sourceId, date, opponent, venue, ourScore, theirScore, result, notes, revision,
        updatedAt
      FROM Game WHERE leagueId = ? ORDER BY ${OLDEST_FIRST_SQL}`,
      [leagueId],
    ),
    attendance: await selectAttendance(database, leagueId, stats),
    players: await selectExportedPlayers(database),
  });
  const { name, season } = league;
  return [
    buildCsvFile(clock, [name, season, 'games'], buildGameRows(league, games)),
    buildCsvFile(clock, [name, season, 'player stats'], buildPlayerStatRows(games, stats)),
  ];
}

/** Returns a list of one `{fileName, content}` that holds every player's results. */
export async function buildAssessmentCsvFiles(services) {
  const rows = buildAssessmentRows({
    players: await selectExportedPlayers(services.database),
    results: await selectResults(services.database),
    types: await selectTypeDefinitions(services),
  });
  return [buildCsvFile(services.clock, ['assessments'], rows)];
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
