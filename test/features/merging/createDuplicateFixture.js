import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

/** A soccer league with Goals and Assists, whose roster has both John Price and Jon Price. */
export async function createDuplicateFixture() {
  const services = await createTestServices();
  const [john, jon] = await createPlayers(services, ['John Price', 'Jon Price']);
  const league = await createLeague(services, {
    playerIds: [john.id, jon.id],
    enabledStatKeys: ['soccer.goals', 'soccer.assists'],
  });
  const [goals, assists] = league.enabledStats;

  /** Saves a 9–0 win. Each of `lines` is `[player, goalCount, assistCount]`; null is a blank. */
  function saveLines(lines, overrides) {
    return recordGame(services, {
      leagueId: league.id,
      ourScore: 9,
      attendeeIds: lines.map(([player]) => player.id),
      statValues: lines.flatMap(([player, goalCount = null, assistCount = null]) => [
        { playerId: player.id, statId: goals.id, value: goalCount },
        { playerId: player.id, statId: assists.id, value: assistCount },
      ]),
      ...overrides,
    });
  }

  return { services, league, john, jon, goals, assists, saveLines };
}
