import { SPORT_TEMPLATES } from '../../src/features/sports/sportTemplates';
import { SOCCER_SQUAD } from './sample/sampleSquads';
import { seedLeague, seedPlayers } from './seedLeague';

const ROSTER_SIZE = 11;

/** Stores a league without games for each template, named after it, all with one roster. */
export async function seedEverySport(services) {
  const storedPlayers = await seedPlayers(
    services,
    SOCCER_SQUAD.slice(0, ROSTER_SIZE).map(([name]) => ({ name, positions: [] })),
  );
  const players = storedPlayers.map(player => ({ ...player, shirtNumber: String(player.id) }));
  for (const { key, name } of SPORT_TEMPLATES) {
    await seedLeague(services, { name, season: '', sportKey: key, players });
  }
}
