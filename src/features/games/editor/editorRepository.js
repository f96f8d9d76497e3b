import { indexById } from '../../../utils/collections';
import { getCellKey } from '../../../utils/gridTexts';
import { sortByName } from '../../../utils/text';
import { selectLeague } from '../../leagues/leaguesRepository';
import { selectRoster } from '../../leagues/rosterRepository';
import { selectEarlierSeasonIds } from '../../leagues/seasonsRepository';
import { createPlayerRows } from '../../players/createPlayerRows';
import { addDisplayNames } from '../../players/displayNames';
import { formatPlayerStatus } from '../../players/playerStatus';
import { getOrderKey, NEWEST_FIRST_SQL, OLDEST_FIRST_SQL } from '../gameOrder';
import { selectGame, selectGames, selectPlayerNames } from '../gamesRepository';
import { selectGameDraft } from './gameDraftRepository';
import { listPlayerIds } from './gameFormValues';

// A new game sorts after every stored one.
const LAST_SORT_KEY = { date: '9999-12-31', dayOrder: 0, id: 0 };

const PRECEDING_GAME_CONDITION = `leagueId = ? AND (${OLDEST_FIRST_SQL}) < (?, ?, ?)`;

// The number of games in which a player's previous value is looked for.
const COMPARED_GAME_COUNT = 10;

/** Returns the attendee ids of the latest game with attendance that precedes `game`. */
async function selectPreviousAttendeeIds({ database }, leagueId, game) {
  const rows = await database.selectRows(
    `SELECT playerId FROM Attendance WHERE gameId = (
      SELECT id FROM Game
      WHERE ${PRECEDING_GAME_CONDITION} AND EXISTS (SELECT 1 FROM Attendance WHERE gameId = id)
      ORDER BY ${NEWEST_FIRST_SQL} LIMIT 1)`,
    [leagueId, ...getOrderKey(game ?? LAST_SORT_KEY)],
  );
  return rows.map(row => row.playerId);
}

/** Returns each player's latest time or measurement in the games just before `game`, by cell key. */
async function selectPreviousValues({ database }, league, game) {
  const statIds = league.enabledStats
    .filter(stat => stat.valueType !== 'count')
    .map(stat => stat.id);
  const rows = await database.selectRows(
    `SELECT playerId, statId, value FROM (
        SELECT id, date, dayOrder FROM Game WHERE ${PRECEDING_GAME_CONDITION}
        ORDER BY ${NEWEST_FIRST_SQL} LIMIT ${COMPARED_GAME_COUNT}) AS Game
      JOIN StatEntry INDEXED BY StatEntryByGame ON gameId = Game.id
      WHERE statId IN (SELECT value FROM json_each(?)) ORDER BY ${OLDEST_FIRST_SQL}`,
    [league.id, ...getOrderKey(game ?? LAST_SORT_KEY), JSON.stringify(statIds)],
  );
  return Object.fromEntries(rows.map(row => [getCellKey(row.playerId, row.statId), row.value]));
}

/** Returns each distinct `{opponent, venue}` of the league's earlier seasons, latest first. */
async function selectEarlierSeasonNames(services, leagueId) {
  return services.database.selectRows(
    `SELECT opponent, venue FROM Game WHERE leagueId IN (SELECT value FROM json_each(?))
      GROUP BY opponent, venue ORDER BY max(date) DESC`,
    [JSON.stringify(await selectEarlierSeasonIds(services, leagueId))],
  );
}

/** Returns the grid rows of the roster and of `playerIds`, by name, with each player's status. */
async function selectEditorPlayers(services, leagueId, playerIds) {
  const roster = await selectRoster(services, leagueId);
  const rosterById = indexById(roster);
  const formerMembers = (await selectPlayerNames(services, playerIds))
    .filter(({ id }) => !rosterById.has(id))
    .map(player => ({ ...player, positions: [], active: false }));
  const players = addDisplayNames(sortByName([...roster, ...formerMembers]));
  return createPlayerRows(players).map((row, index) => ({
    ...row,
    fullName: players[index].name,
    active: players[index].active,
    status: formatPlayerStatus(players[index]),
  }));
}

/**
 * Returns what the game editor needs, or null if the league or game has been deleted. `game` is
 * null without a `gameId`. `baseGames` are the revisions that the form's values start from.
 */
export async function selectEditorData(services, { leagueId, gameId }) {
  const [league, game, games, earlierSeasonNames] = await Promise.all([
    selectLeague(services, leagueId),
    gameId ? selectGame(services, gameId) : null,
    selectGames(services, leagueId),
    selectEarlierSeasonNames(services, leagueId),
  ]);
  if (!league || (gameId && !game)) {
    return null;
  }
  const draft = await selectGameDraft(services, league, gameId);
  const otherGames = games.filter(({ id }) => id !== gameId);
  const playerIds = [...(game?.attendeeIds ?? []), ...(draft ? listPlayerIds(draft.content) : [])];
  const [players, previousAttendeeIds, previousValues] = await Promise.all([
    selectEditorPlayers(services, leagueId, playerIds),
    selectPreviousAttendeeIds(services, leagueId, game),
    selectPreviousValues(services, league, game),
  ]);
  return {
    league,
    game,
    draft,
    baseGames: draft?.baseGames ?? (game ? [game] : []),
    otherGames,
    suggestedGames: [...otherGames, ...earlierSeasonNames],
    players,
    previousAttendeeIds,
    previousValues,
  };
}
