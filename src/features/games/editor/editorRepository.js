import { indexById } from '../../../utils/collections';
import { sortByName } from '../../../utils/text';
import { selectDraft } from '../../drafts/draftsRepository';
import { selectLeague } from '../../leagues/leaguesRepository';
import { selectRoster } from '../../leagues/rosterRepository';
import { createPlayerRows } from '../../players/createPlayerRows';
import { getOrderKey, NEWEST_FIRST_SQL, OLDEST_FIRST_SQL } from '../gameOrder';
import { selectGame, selectGames, selectPlayerNames } from '../gamesRepository';
import { getGameDraftKey } from '../getGameDraftKey';

// A new game sorts after every stored one.
const LAST_SORT_KEY = { date: '9999-12-31', dayOrder: 0, id: 0 };

/** Returns the attendee ids of the latest game with attendance that precedes `game`. */
async function selectPreviousAttendeeIds({ database }, leagueId, game) {
  const rows = await database.selectRows(
    `SELECT playerId FROM Attendance WHERE gameId = (
      SELECT id FROM Game
      WHERE leagueId = ? AND (${OLDEST_FIRST_SQL}) < (?, ?, ?)
        AND EXISTS (SELECT 1 FROM Attendance WHERE gameId = id)
      ORDER BY ${NEWEST_FIRST_SQL} LIMIT 1)`,
    [leagueId, ...getOrderKey(game ?? LAST_SORT_KEY)],
  );
  return rows.map(row => row.playerId);
}

/**
 * Returns the roster and the players of `attendeeIds`, by name. `isOffered` is false for an
 * inactive player who is not in `attendeeIds`.
 */
async function selectEditorPlayers(services, leagueId, attendeeIds) {
  const roster = await selectRoster(services, leagueId);
  const attendees = await selectPlayerNames(services, attendeeIds);
  const rosterById = indexById(roster);
  const formerMembers = attendees
    .filter(({ id }) => !rosterById.has(id))
    .map(player => ({ ...player, positions: [], active: false }));
  const players = sortByName([...roster, ...formerMembers]);
  return createPlayerRows(players).map((row, index) => ({
    ...row,
    active: players[index].active,
    isOffered: players[index].active || attendeeIds.includes(row.id),
  }));
}

/**
 * Returns `{league, game, draft, otherGames, players, previousAttendeeIds}`, or null if the league
 * or game has been deleted. `game` is null without a `gameId`.
 */
export async function selectEditorData(services, { leagueId, gameId }) {
  const league = await selectLeague(services, leagueId);
  const game = gameId ? await selectGame(services, gameId) : null;
  if (!league || (gameId && !game)) {
    return null;
  }
  const draft = await selectDraft(services, getGameDraftKey({ leagueId, gameId }));
  const games = await selectGames(services, leagueId);
  const attendeeIds = [...(game?.attendeeIds ?? []), ...(draft?.content.attendeeIds ?? [])];
  return {
    league,
    game,
    draft,
    otherGames: games.filter(({ id }) => id !== gameId),
    players: await selectEditorPlayers(services, leagueId, attendeeIds),
    previousAttendeeIds: await selectPreviousAttendeeIds(services, leagueId, game),
  };
}
