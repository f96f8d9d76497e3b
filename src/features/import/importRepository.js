import { selectChangeNumber } from '../../database/changeLog';
import { createIdGenerator } from '../../database/createIdGenerator';
import { mapInSlices } from '../../utils/mapInSlices';
import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { selectTypeDefinitions } from '../assessments/assessmentTypesRepository';
import { buildLines } from '../games/gameLines';
import { listSnapshotValues, pickGameFields, SNAPSHOT_FIELDS } from '../games/gameSnapshot';
import { createSnapshotReader } from '../games/snapshotReader';
import { selectLeague } from '../leagues/leaguesRepository';
import { addDisplayNames } from '../players/displayNames';
import { parsePlayerRow } from '../players/playersRepository';
import { FILE_KINDS } from './fileKinds';
import { buildImportCommands, listChangedScopes } from './importCommands';
import { makeUndoable } from './importUndo';
import { countChanges, listBlockers } from './planning/planSummary';

const MAX_REPORTED_BLOCKER_COUNT = 20;
const GAMES_PER_SLICE = 25;
const PLAYERS_PER_SLICE = 50;

/** The tables in which an import creates rows with an id, parents first. */
const ID_TABLE_NAMES = [
  'Player',
  'League',
  'StatDef',
  'Game',
  'AssessmentType',
  'AssessmentResult',
  'ResultCorrection',
];

async function selectNextIds(database) {
  const nextIds = {};
  for (const tableName of ID_TABLE_NAMES) {
    nextIds[tableName] = (await createIdGenerator(database, tableName))();
  }
  return nextIds;
}

async function selectPlayerCandidates(database, leagueId) {
  const rows = await database.selectRows(
    `SELECT id, name, positions, Player.active, createdAt, shirtNumber,
      leagueId IS NOT NULL AS isOnRoster, id IN (SELECT playerId FROM RosterEntry) AS isInLeague
    FROM Player LEFT JOIN RosterEntry ON playerId = id AND leagueId = ?`,
    [leagueId],
  );
  return addDisplayNames(
    sortByName(rows).map(row => ({
      ...parsePlayerRow(row),
      isOnRoster: row.isOnRoster === 1,
      isInLeague: row.isInLeague === 1,
    })),
  );
}

/**
 * Returns the league's `games`, each with its `versions` (see reviseGame.js), the current one first.
 * `snapshotAliases` are the names that players had in them, which may since have changed.
 */
async function selectGameVersions({ database, clock }, leagueId) {
  const gameRows = await database.selectRows(
    `SELECT id, sourceId, revision, updatedAt, ${SNAPSHOT_FIELDS.join()} FROM Game WHERE leagueId = ?`,
    [leagueId],
  );
  const readSnapshot = await createSnapshotReader(database);
  const aliasByKey = new Map();

  function parseVersion(revisionRow) {
    const snapshot = readSnapshot(revisionRow);
    for (const { id, name } of snapshot.attendees) {
      aliasByKey.set(`${id} ${name}`, { sourceId: '', nameKey: name, playerId: id });
    }
    const attendeeIds = snapshot.attendees.map(({ id }) => id);
    return {
      ...pickGameFields(snapshot),
      lines: buildLines({ attendeeIds, statValues: listSnapshotValues(snapshot) }),
    };
  }

  const slices = await mapInSlices(
    gameRows,
    { clock, sliceLength: GAMES_PER_SLICE },
    async rows => {
      const revisions = await database.selectRows(
        `SELECT gameId, snapshot FROM GameRevision
      WHERE gameId IN (SELECT value FROM json_each(?)) ORDER BY revision DESC`,
        [JSON.stringify(rows.map(({ id }) => id))],
      );
      return rows.map(({ id, sourceId, revision, updatedAt, ...fields }) => {
        const [current, ...earlierVersions] = revisions
          .filter(({ gameId }) => gameId === id)
          .map(parseVersion);
        const versions = [
          { ...fields, isForfeit: fields.isForfeit === 1, lines: current.lines },
          ...earlierVersions,
        ];
        return { id, sourceId, revision, updatedAt, versions };
      });
    },
  );
  return { games: slices.flat(), snapshotAliases: [...aliasByKey.values()] };
}

/**
 * Maps each player id to a JSON list of `{id, typeId, date, value, batchId, corrections: [[date,
 * value]]}`, oldest first, to be parsed only for the players of a file.
 */
async function selectResultJson({ database, clock }, players) {
  const slices = await mapInSlices(players, { clock, sliceLength: PLAYERS_PER_SLICE }, slice =>
    database.selectRows(
      `SELECT playerId, json_group_array(json_object(
        'id', id, 'typeId', typeId, 'date', date, 'value', value, 'batchId', batchId,
        'corrections', json((SELECT json_group_array(json_array(previousDate, previousValue))
          FROM ResultCorrection WHERE resultId = AssessmentResult.id))) ORDER BY date, id) AS json
      FROM AssessmentResult WHERE playerId IN (SELECT value FROM json_each(?)) GROUP BY playerId`,
      [JSON.stringify(slice.map(({ id }) => id))],
    ),
  );
  return Object.fromEntries(slices.flat().map(({ playerId, json }) => [playerId, json]));
}

/** Returns the stored data that a file of `kind` is matched with; null if the league is missing. */
export async function selectImportContext(services, { kind, leagueId }) {
  const { database } = services;
  const changeNumber = await selectChangeNumber(database);
  const { needsLeague } = FILE_KINDS[kind];
  const league = needsLeague ? await selectLeague(services, leagueId) : null;
  if (needsLeague && !league) {
    return null;
  }
  const players = await selectPlayerCandidates(database, league?.id ?? null);
  const { games, snapshotAliases } = await selectGameVersions(services, league?.id ?? null);
  const storedAliases = await database.selectRows(
    'SELECT sourceId, nameKey, playerId FROM PlayerAlias',
  );
  return {
    kind,
    league,
    changeNumber,
    nextIds: await selectNextIds(database),
    players,
    playerAliases: [...storedAliases, ...snapshotAliases],
    importAliases: await database.selectRows('SELECT scope, name, target FROM ImportAlias'),
    games,
    types: league ? [] : await selectTypeDefinitions(services),
    resultJsonByPlayerId: league ? {} : await selectResultJson(services, players),
  };
}

/**
 * Writes `plan` (see planImport) in one transaction, and returns what changed (see countChanges).
 * Throws UserFacingError if it has a problem or an open question, or if the data changed since.
 *
 * @param onProgress Optional. Receives the fraction that is ready to be written.
 */
export async function saveImport(services, { plan, onProgress }) {
  const { database, clock } = services;
  const blockers = listBlockers(plan);
  if (blockers.length > 0) {
    throw new UserFacingError(blockers.slice(0, MAX_REPORTED_BLOCKER_COUNT).join('\n'));
  }
  if ((await selectChangeNumber(database)) !== plan.context.changeNumber) {
    throw new UserFacingError('Your data changed during the review. Check it and import again.');
  }
  const changes = countChanges(plan);
  if (changes.length > 0) {
    const commands = await buildImportCommands(plan, { clock, onProgress });
    const undo = { nextIds: plan.context.nextIds, scopes: listChangedScopes(plan), changes };
    await database.executeTransaction(await makeUndoable(services, commands, undo));
  }
  return changes;
}
