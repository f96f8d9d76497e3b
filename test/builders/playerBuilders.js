import { savePlayer, selectPlayer } from '../../src/features/players/playersRepository';

export async function createPlayer(services, overrides) {
  const playerId = await savePlayer(services, { name: 'Maya Okafor', ...overrides });
  return selectPlayer(services, playerId);
}

export async function createPlayers(services, names) {
  const players = [];
  for (const name of names) {
    players.push(await createPlayer(services, { name }));
  }
  return players;
}
