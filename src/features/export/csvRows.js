import { groupBy, indexById } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { getCategory } from '../assessments/categories';
import { ASSESSMENT_HEADERS, formatList, GAME_HEADERS, PLAYER_STAT_HEADERS } from './csvLayouts';
import { formatGameId, formatPlayerId } from './exportedIds';

// Each function returns the rows of one file, its header first. `players` is every player, by name.

function arrangeCells(headers, record) {
  return Object.keys(headers).map(field => record[field]);
}

/** Maps each player id to its exported id, its position in `players` and its Attendees entry. */
function indexPlayers(players) {
  const playersByName = groupBy(players, player => normalizeName(player.name));
  return indexById(
    players.map((player, sortIndex) => {
      const exportedId = formatPlayerId(player);
      const isNameShared = playersByName.get(normalizeName(player.name)).length > 1;
      const attendeeLabel = isNameShared ? `${player.name} [${exportedId}]` : player.name;
      return { ...player, attendeeLabel, exportedId, sortIndex };
    }),
  );
}

/** Returns `games`, each with its `exportedId` and its `attendees` ordered by name. */
export function joinAttendees({ league, games, attendance, players }) {
  const playersById = indexPlayers(players);
  const attendanceByGameId = groupBy(attendance, entry => entry.gameId);
  return games.map(game => ({
    ...game,
    exportedId: formatGameId(game, league),
    attendees: (attendanceByGameId.get(game.id) ?? [])
      .map(({ playerId, values }) => ({ player: playersById.get(playerId), values }))
      .sort((left, right) => left.player.sortIndex - right.player.sortIndex),
  }));
}

export function buildGameRows(league, games) {
  const rows = games.map(game =>
    arrangeCells(GAME_HEADERS, {
      ...game,
      gameId: game.exportedId,
      league: league.name,
      season: league.season,
      attendees: formatList(game.attendees.map(({ player }) => player.attendeeLabel)),
    }),
  );
  return [Object.values(GAME_HEADERS), ...rows];
}

/** The `values` of each attendee are in the order of `stats`. */
export function buildPlayerStatRows(games, stats) {
  const rows = games.flatMap(({ exportedId, date, opponent, attendees }) =>
    attendees.map(({ player, values }) =>
      arrangeCells(PLAYER_STAT_HEADERS, {
        gameId: exportedId,
        date,
        opponent,
        playerId: player.exportedId,
        player: player.name,
      }).concat(values),
    ),
  );
  return [[...Object.values(PLAYER_STAT_HEADERS), ...stats.map(stat => stat.name)], ...rows];
}

export function buildAssessmentRows({ players, results, types }) {
  const typesById = indexById(types);
  const resultsByPlayerId = groupBy(results, result => result.playerId);
  const rows = players.flatMap(player => {
    const playerId = formatPlayerId(player);
    const positions = formatList(player.positions);
    return (resultsByPlayerId.get(player.id) ?? []).map(({ typeId, date, value, batchId }) => {
      const type = typesById.get(typeId);
      return arrangeCells(ASSESSMENT_HEADERS, {
        playerId,
        player: player.name,
        positions,
        date,
        assessment: type.name,
        category: getCategory(type.category).label,
        unit: type.unit,
        better: type.higherIsBetter ? 'Higher' : 'Lower',
        value,
        batchId,
      });
    });
  });
  return [Object.values(ASSESSMENT_HEADERS), ...rows];
}
