import { buildInsertCommand } from '../../database/buildInsertCommand';
import { indexById } from '../../utils/collections';
import { buildLines } from './gameLines';
import { completeOutcome } from './gameOutcome';
import { createSnapshot, SNAPSHOT_FIELDS } from './gameSnapshot';

const REVISED_COLUMNS = [...SNAPSHOT_FIELDS, 'revision', 'updatedAt'];

// A game that moves to another date leaves the order of its old one.
const UPSERT_CLAUSE = `ON CONFLICT (id) DO UPDATE SET sourceId = coalesce(excluded.sourceId, sourceId),
  dayOrder = iif(date = excluded.date, dayOrder, 0),
  ${REVISED_COLUMNS.map(column => `${column} = excluded.${column}`).join(', ')}`;

function completeGame(game, savedAt) {
  return {
    ...game,
    ...completeOutcome(game),
    sourceId: game.sourceId ?? null,
    revision: game.revision ?? 1,
    updatedAt: game.updatedAt ?? savedAt,
  };
}

/**
 * Builds the commands that store one new revision of each of `games`.
 *
 * @param games Each is `{id, leagueId, opponent, date, venue, ourScore, theirScore, result, notes,
 *   attendeeIds, statValues: [{playerId, statId, value}], revision = 1, sourceId?, updatedAt?,
 *   restoredRevision?}`, and optionally a forfeit or shoot-out (see gameOutcome.js). `statValues`
 *   holds every value of the revision, only for attendees, and no null. A `revision` above 1
 *   replaces the stored game.
 * @param players The `{id, name}` of every attendee.
 * @param stats The definition of every stat with a value, in display order.
 * @param savedAt The ISO 8601 instant for games without `updatedAt`.
 */
export function buildGameCommands({ games, players, stats, savedAt }) {
  const rows = games.map(game => completeGame(game, savedAt));
  const names = { playersById: indexById(players), stats };
  const revisedIdRows = rows.filter(game => game.revision > 1).map(game => [game.id]);
  const attendanceRows = rows.flatMap(({ id, leagueId, attendeeIds }) =>
    attendeeIds.map(playerId => ({ leagueId, playerId, gameId: id })),
  );

  return [
    buildInsertCommand(
      'Game',
      ['id', 'leagueId', 'sourceId', ...REVISED_COLUMNS],
      rows,
      UPSERT_CLAUSE,
    ),
    // This cascades to the stat values.
    { sql: 'DELETE FROM Attendance WHERE gameId = ?', paramRows: revisedIdRows },
    buildInsertCommand('Attendance', ['leagueId', 'playerId', 'gameId'], attendanceRows),
    buildInsertCommand(
      'RevisionAttendee',
      ['gameId', 'playerId'],
      attendanceRows,
      'ON CONFLICT DO NOTHING',
    ),
    // Nested objects take SQLite a third less time to read than one array for each value.
    {
      sql: `INSERT INTO StatEntry (leagueId, gameId, playerId, statId, value)
        SELECT ?, ?, line.key, entry.key, entry.value
        FROM json_each(?) AS line, json_each(line.value) AS entry`,
      paramRows: rows
        .filter(game => game.statValues.length > 0)
        .map(game => [
          game.leagueId,
          game.id,
          JSON.stringify(Object.fromEntries(buildLines(game))),
        ]),
    },
    buildInsertCommand(
      'GameRevision',
      ['gameId', 'revision', 'snapshot', 'savedAt', 'restoredRevision'],
      rows.map(game => ({
        gameId: game.id,
        revision: game.revision,
        snapshot: JSON.stringify(createSnapshot(game, names)),
        savedAt: game.updatedAt,
        restoredRevision: game.restoredRevision ?? null,
      })),
    ),
  ];
}
