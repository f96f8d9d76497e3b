import { indexById } from '../../utils/collections';
import { selectLeague } from '../leagues/leaguesRepository';
import { selectRoster } from '../leagues/rosterRepository';
import { buildBoxScore } from './buildBoxScore';
import { describeChanges } from './describeChanges';
import { describeRestore } from './describeRestore';
import { convertSnapshotToGame } from './gameSnapshot';
import { buildRevisionCommands, resolveGame, selectGameToRevise } from './gamesRepository';
import { createSnapshotReader } from './snapshotReader';

const ALL_REVISIONS = [1, Number.MAX_SAFE_INTEGER];

/** Returns `{revision, savedAt, restoredRevision, snapshot}` for each revision, newest first. */
export async function selectRevisionRange(
  database,
  gameId,
  [firstRevision, lastRevision] = ALL_REVISIONS,
) {
  const readSnapshot = await createSnapshotReader(database);
  const rows = await database.selectRows(
    `SELECT revision, savedAt, restoredRevision, snapshot FROM GameRevision
      WHERE gameId = ? AND revision BETWEEN ? AND ? ORDER BY revision DESC`,
    [gameId, firstRevision, lastRevision],
  );
  return rows.map(row => ({ ...row, snapshot: readSnapshot({ gameId, snapshot: row.snapshot }) }));
}

/** Adds to each attendee the shirt number and, unless since renamed, the display name in `roster`. */
export function labelAttendees(snapshot, roster) {
  const rosterById = indexById(roster);
  const attendees = snapshot.attendees.map(attendee => {
    const member = rosterById.get(attendee.id);
    const name = member?.name === attendee.name ? member.displayName : attendee.name;
    return { ...attendee, name, shirtNumber: member?.shirtNumber ?? null };
  });
  return { ...snapshot, attendees };
}

function addChanges(revisions, { league, roster }) {
  const snapshots = revisions.map(({ snapshot }) => labelAttendees(snapshot, roster));
  return revisions.map((revision, index) => ({
    ...revision,
    snapshot: snapshots[index],
    changes: snapshots[index + 1]
      ? describeChanges(snapshots[index + 1], snapshots[index], league.sport.shootOut)
      : [],
  }));
}

async function selectGameContext(services, gameId) {
  const [game] = await services.database.selectRows('SELECT leagueId FROM Game WHERE id = ?', [
    gameId,
  ]);
  return {
    league: await selectLeague(services, game.leagueId),
    roster: await selectRoster(services, game.leagueId),
  };
}

/**
 * Returns `{revision, savedAt, restoredRevision, changes}` for every revision of a game, newest
 * first. `context` is its `{league, roster}`, if the caller has already read them.
 */
export async function selectRevisions(services, gameId, context) {
  const revisions = addChanges(
    await selectRevisionRange(services.database, gameId),
    context ?? (await selectGameContext(services, gameId)),
  );
  return revisions.map(({ snapshot: _snapshot, ...revision }) => revision);
}

/**
 * Returns one of selectRevisions with its `league`, `snapshot`, `boxScore`, `isCurrent` and the
 * `restoreNotes` of describeRestore, or null.
 */
export async function selectRevision(services, { gameId, revision }) {
  const range = await selectRevisionRange(services.database, gameId, [revision - 1, revision + 1]);
  const index = range.findIndex(candidate => candidate.revision === revision);
  if (index === -1) {
    return null;
  }
  const context = await selectGameContext(services, gameId);
  const row = addChanges(range, context)[index];
  const { league } = context;
  return {
    ...row,
    league,
    isCurrent: index === 0,
    boxScore: buildBoxScore(row.snapshot, { stats: league.stats }),
    restoreNotes: describeRestore(row.snapshot, context),
  };
}

/** Stores the content of `revision` as a new revision, whose number it returns. */
export async function restoreRevision(services, { gameId, revision }) {
  const { database } = services;
  const storedGame = await selectGameToRevise(services, gameId);
  const [{ snapshot }] = await selectRevisionRange(database, gameId, [revision, revision]);
  const league = await selectLeague(services, storedGame.leagueId);
  const restoredGame = {
    ...convertSnapshotToGame(snapshot),
    id: gameId,
    revision: storedGame.revision + 1,
    restoredRevision: revision,
  };
  const game = await resolveGame(services, restoredGame, league);
  await database.executeTransaction(buildRevisionCommands(services, game, league));
  return game.revision;
}
