import { createIdGenerator } from '../../database/createIdGenerator';
import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { selectTypeDefinitions } from '../assessments/assessmentTypesRepository';
import { selectLeague } from '../leagues/leaguesRepository';
import { parsePlayerRow } from '../players/playersRepository';
import { FILE_KINDS } from './fileKinds';
import { buildImportCommands } from './importCommands';
import { planImport } from './planning/planImport';
import { listBlockers, listChanges } from './planning/planSummary';

const MAX_REPORTED_BLOCKER_COUNT = 20;

const ID_TABLES = {
  game: 'Game',
  player: 'Player',
  result: 'AssessmentResult',
  stat: 'StatDef',
  type: 'AssessmentType',
};

async function selectNextIds(database) {
  const nextIds = {};
  for (const [name, tableName] of Object.entries(ID_TABLES)) {
    nextIds[name] = (await createIdGenerator(database, tableName))();
  }
  return nextIds;
}

async function selectPlayerCandidates(database, leagueId) {
  const rows = await database.selectRows(
    `SELECT id, name, positions, active, createdAt,
      id IN (SELECT playerId FROM RosterEntry WHERE leagueId = ?) AS isOnRoster
    FROM Player`,
    [leagueId],
  );
  return sortByName(
    rows.map(row => ({ ...parsePlayerRow(row), isOnRoster: row.isOnRoster === 1 })),
  );
}

/** The current snapshot holds a game's attendees and values in one cell, instead of hundreds. */
function selectGamesWithSnapshots(database, leagueId) {
  return database.selectRows(
    `SELECT id, leagueId, sourceId, opponent, date, venue, ourScore, theirScore, result, notes,
      isForfeit, ourShootoutScore, theirShootoutScore, Game.revision, snapshot
    FROM Game JOIN GameRevision ON gameId = id AND GameRevision.revision = Game.revision
    WHERE leagueId = ?`,
    [leagueId],
  );
}

/**
 * Maps each player id to a JSON list of `[typeId, date, value]`, to be parsed only for the players
 * of a file. Values from before a correction count, so an old file does not bring a mistake back.
 */
async function selectKnownResults(database) {
  const rows = await database.selectRows(
    `SELECT playerId, json_group_array(json_array(typeId, date, value)) AS json FROM (
      SELECT playerId, typeId, date, value FROM AssessmentResult
      UNION ALL
      SELECT playerId, typeId, previousDate, previousValue
      FROM ResultCorrection JOIN AssessmentResult ON AssessmentResult.id = resultId)
    GROUP BY playerId`,
  );
  return Object.fromEntries(rows.map(({ playerId, json }) => [playerId, json]));
}

/** Returns the stored data that a file of `kind` is matched with; null if the league is missing. */
export async function selectImportContext(services, { kind, leagueId }) {
  const { database } = services;
  const { needsLeague } = FILE_KINDS[kind];
  const league = needsLeague ? await selectLeague(services, leagueId) : null;
  if (needsLeague && !league) {
    return null;
  }
  return {
    kind,
    league,
    nextIds: await selectNextIds(database),
    players: await selectPlayerCandidates(database, league?.id ?? null),
    aliases: await database.selectRows('SELECT sourceId, nameKey, playerId FROM PlayerAlias'),
    games: league ? await selectGamesWithSnapshots(database, league.id) : [],
    types: league ? [] : await selectTypeDefinitions(services),
    resultJsonByPlayerId: league ? {} : await selectKnownResults(database),
  };
}

/**
 * Imports `table` (see readTable) in one transaction and returns what changed (see listChanges).
 * The plan is made again from current data. Throws UserFacingError if it has a problem or question.
 *
 * @param onStage Awaited with "checking" and then "saving", before that stage starts.
 */
export async function importTable(services, { table, kind, leagueId, choices, onStage }) {
  const { database, clock } = services;
  await onStage?.('checking');
  const context = await selectImportContext(services, { kind, leagueId });
  if (!context) {
    throw new UserFacingError('This league no longer exists. Choose another.');
  }
  const plan = planImport({ table, context, choices, clock });
  const blockers = listBlockers(plan);
  if (blockers.length > 0) {
    throw new UserFacingError(blockers.slice(0, MAX_REPORTED_BLOCKER_COUNT).join('\n'));
  }

  await onStage?.('saving');
  const savedAt = clock.getCurrentTime().toISOString();
  await database.executeTransaction(buildImportCommands(plan, context, savedAt));
  return listChanges(plan);
}
