import { groupBy, indexById } from '../../utils/collections';
import { groupByName, normalizeName } from '../../utils/text';
import { getCategory } from '../assessments/categories';
import { getStoredName } from '../sports/statRows';
import { formatList } from './csvEncoding';
import {
  ASSESSMENT_HEADERS,
  GAME_HEADERS,
  PLAYER_STAT_HEADERS,
  ROSTER_HEADERS,
} from './csvLayouts';
import { formatGameId, formatPlayerId } from './exportedIds';

function arrangeCells(headers, record) {
  return Object.keys(headers).map(field => record[field]);
}

function formatFlag(isSet) {
  return isSet ? 'Yes' : null;
}

/** Maps the id of each of `players`, which are in order of name, to the player and its cells. */
export function indexPlayers(players) {
  const playersByName = groupByName(players);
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
export function joinAttendees({ league, games, attendance, playersById }) {
  const attendanceByGameId = groupBy(attendance, entry => entry.gameId);
  return games.map(game => ({
    ...game,
    exportedId: formatGameId(game, league),
    attendees: (attendanceByGameId.get(game.id) ?? [])
      .map(({ playerId, values }) => ({ player: playersById.get(playerId), values }))
      .sort((left, right) => left.player.sortIndex - right.player.sortIndex),
  }));
}

export function buildGameRow(league, game) {
  const players = game.attendees.map(({ player }) => player);
  return arrangeCells(GAME_HEADERS, {
    ...game,
    gameId: game.exportedId,
    league: league.name,
    season: league.season,
    attendees: formatList(players.map(player => player.attendeeLabel)),
    guests: formatList(
      players.filter(player => player.isGuest).map(player => player.attendeeLabel),
    ),
    forfeit: formatFlag(game.isForfeit),
  });
}

export function listPlayerStatHeaders(stats) {
  return [
    ...Object.values(PLAYER_STAT_HEADERS),
    ...stats.map(getStoredName),
    ...Object.values(ROSTER_HEADERS),
  ];
}

export function buildPlayerStatRows({ exportedId: gameId, date, opponent, attendees }) {
  return attendees.map(({ player: { exportedId, name, shirtNumber, isGuest }, values }) => [
    ...arrangeCells(PLAYER_STAT_HEADERS, {
      gameId,
      date,
      opponent,
      playerId: exportedId,
      player: name,
    }),
    ...values,
    ...arrangeCells(ROSTER_HEADERS, { shirtNumber, guest: formatFlag(isGuest) }),
  ]);
}

function formatBetter({ isNeutral, higherIsBetter }) {
  if (isNeutral) {
    return 'Neither';
  }
  return higherIsBetter ? 'Higher' : 'Lower';
}

export function buildAssessmentRows({ players, results, typesById }) {
  const resultsByPlayerId = groupBy(results, result => result.playerId);
  return players.flatMap(player => {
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
        better: formatBetter(type),
        value,
        batchId,
        notation: type.notation,
      });
    });
  });
}
