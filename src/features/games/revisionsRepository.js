import { UserFacingError } from '../../utils/UserFacingError';
import { selectLeague } from '../leagues/leaguesRepository';
import { describeChanges } from './describeChanges';
import { listSnapshotValues, parseSnapshot } from './gameSnapshot';
import { buildRevisionCommands, MISSING_GAME_MESSAGE, selectGame } from './gamesRepository';

async function selectRevisionRange(database, gameId, [firstRevision, lastRevision]) {
  const rows = await database.selectRows(
    `SELECT revision, savedAt, snapshot FROM GameRevision
      WHERE gameId = ? AND revision BETWEEN ? AND ? ORDER BY revision DESC`,
    [gameId, firstRevision, lastRevision],
  );
  const snapshots = rows.map(row => parseSnapshot(row.snapshot));
  return rows.map((row, index) => ({
    ...row,
    snapshot: snapshots[index],
    changes: snapshots[index + 1] ? describeChanges(snapshots[index + 1], snapshots[index]) : [],
  }));
}

/** Returns `{revision, savedAt, changes}` for every revision of a game, newest first. */
export async function selectRevisions({ database }, gameId) {
  const revisions = await selectRevisionRange(database, gameId, [1, Number.MAX_SAFE_INTEGER]);
  return revisions.map(({ revision, savedAt, changes }) => ({ revision, savedAt, changes }));
}

/** Returns `{revision, savedAt, changes, snapshot, isCurrent}`, or null. */
export async function selectRevision({ database }, { gameId, revision }) {
  const rows = await selectRevisionRange(database, gameId, [revision - 1, revision + 1]);
  const row = rows.find(candidate => candidate.revision === revision);
  return row ? { ...row, isCurrent: row === rows[0] } : null;
}

/** Stores the content of `revision` as a new revision, whose number it returns. */
export async function restoreRevision(services, { gameId, revision }) {
  const storedGame = await selectGame(services, gameId);
  if (!storedGame) {
    throw new UserFacingError(MISSING_GAME_MESSAGE);
  }
  const { snapshot } = await selectRevision(services, { gameId, revision });
  const { attendees, stats, ...fields } = snapshot;
  const game = {
    ...fields,
    id: gameId,
    revision: storedGame.revision + 1,
    attendeeIds: attendees.map(attendee => attendee.id),
    statValues: listSnapshotValues({ attendees, stats }),
  };
  const league = await selectLeague(services, storedGame.leagueId);
  await services.database.executeTransaction(await buildRevisionCommands(services, game, league));
  return game.revision;
}
