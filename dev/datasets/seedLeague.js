import { createIdGenerator } from '../../src/database/createIdGenerator';
import { buildGameCommands } from '../../src/features/games/gameCommands';
import { saveLeague, selectLeague } from '../../src/features/leagues/leaguesRepository';
import { addToRoster } from '../../src/features/leagues/rosterRepository';
import { buildPlayerInsertCommand } from '../../src/features/players/playersRepository';
import { selectSports } from '../../src/features/sports/sportsRepository';

/** Stores `players`, each `{name, positions, active}`, and returns them with their ids. */
export async function seedPlayers({ database, clock }, players) {
  const generateId = await createIdGenerator(database, 'Player');
  const createdAt = clock.getCurrentTime().toISOString();
  const rows = players.map(player => ({ ...player, id: generateId(), createdAt }));
  await database.executeTransaction([buildPlayerInsertCommand(rows)]);
  return rows;
}

/** Stores a league with `players` on its roster and the stats that `isStatEnabled` accepts. */
export async function seedLeague(
  services,
  { sportKey, players, isStatEnabled = stat => stat.recommended, ...fields },
) {
  const sport = (await selectSports(services)).find(({ key }) => key === sportKey);
  const leagueId = await saveLeague(services, {
    ...fields,
    sportId: sport.id,
    enabledStatIds: sport.stats.filter(isStatEnabled).map(stat => stat.id),
  });
  const lines = players.map(({ id, shirtNumber }) => ({ playerId: id, shirtNumber }));
  await addToRoster(services, { leagueId, lines });
  return { ...(await selectLeague(services, leagueId)), players };
}

function listStatValues(league, lines) {
  return lines.flatMap(({ player, values }) =>
    league.enabledStats
      .map(stat => ({
        playerId: player.id,
        statId: stat.id,
        value: values[stat.key.split('.')[1]] ?? null,
      }))
      .filter(({ value }) => value !== null),
  );
}

/** Stores `games`. Each has `lines`: one `{player, values}` per attendee, as in `{goals: 2}`. */
export async function seedGames({ database }, league, games) {
  const generateId = await createIdGenerator(database, 'Game');
  const rows = games.map(({ lines, ...game }) => ({
    venue: '',
    notes: '',
    ...game,
    id: generateId(),
    leagueId: league.id,
    updatedAt: `${game.date}T09:00:00.000Z`,
    attendeeIds: lines.map(line => line.player.id),
    statValues: listStatValues(league, lines),
  }));
  await database.executeTransaction(
    buildGameCommands({ games: rows, players: league.players, stats: league.stats }),
  );
  return rows;
}
