import { saveLeague } from '../../../src/features/leagues/leaguesRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

/** A soccer league without games, with Maya and Theo on its roster and Goals and Assists enabled. */
export async function createSoccerFixture() {
  const services = await createTestServices();
  const [maya, theo] = await createPlayers(services, ['Maya Okafor', 'Theo Lind']);
  const league = await createLeague(services, {
    name: 'Northside Rovers',
    playerIds: [maya.id, theo.id],
    enabledStatKeys: ['soccer.goals', 'soccer.assists'],
  });
  const [goals, assists] = league.enabledStats;

  return {
    services,
    league,
    maya,
    theo,
    goals,
    assists,
    /** Saves a game that both players attended. */
    saveLeagueGame: overrides =>
      recordGame(services, { leagueId: league.id, attendeeIds: [maya.id, theo.id], ...overrides }),
    enableStats: stats =>
      saveLeague(services, {
        id: league.id,
        name: league.name,
        season: league.season,
        sportId: league.sport.id,
        enabledStatIds: stats.map(stat => stat.id),
      }),
  };
}

export function createStatValue(player, stat, value) {
  return { playerId: player.id, statId: stat.id, value };
}
