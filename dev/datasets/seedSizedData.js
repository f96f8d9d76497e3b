import { saveGroup } from '../../src/features/comparison/groupsRepository';
import { addCalendarDays, getToday } from '../../src/utils/dates';
import { createRandom } from '../createRandom';
import { BASKETBALL_SQUAD, CRICKET_SQUAD, OPPONENTS, SOCCER_SQUAD } from './sample/sampleSquads';
import { seedGames, seedLeague, seedPlayers } from './seedLeague';
import { RESULT_RANGES, seedResults } from './seedResults';

// Every player has a result of each of 10 types on each of 10 days.
const RESULT_DAYS_AGO = [320, 285, 250, 215, 180, 145, 110, 75, 40, 5];

const SMALL_LEAGUE = { gameCount: 10, rosterSize: 20, attendeeCount: 12, statCount: 5 };

export const DATASET_SIZES = {
  usual: {
    playerCount: 60,
    leagueCount: 3,
    mainLeague: { gameCount: 40, rosterSize: 20, attendeeCount: 14, statCount: 12 },
  },
  large: {
    playerCount: 1000,
    leagueCount: 50,
    mainLeague: { gameCount: 400, rosterSize: 60, attendeeCount: 20, statCount: 15 },
  },
};

function buildPlayers(random, playerCount) {
  const nameParts = [...SOCCER_SQUAD, ...CRICKET_SQUAD].map(([name]) => name.split(' '));
  return Array.from({ length: playerCount }, (_, index) => ({
    name: `${random.pickItem(nameParts)[0]} ${random.pickItem(nameParts)[1]} ${index + 1}`,
    positions: [random.pickItem(BASKETBALL_SQUAD)[1]],
  }));
}

/** Every cell has a value, and attempts are never fewer than successes. */
function buildLine(random, player, stats) {
  const values = stats.map(({ key }) => [
    key.split('.')[1],
    random.generateInteger(0, 9) + (key.endsWith('Attempted') ? 20 : 0),
  ]);
  return { player, values: Object.fromEntries(values) };
}

async function seedSizedLeague(services, random, { name, players, size }) {
  const league = await seedLeague(services, {
    name,
    season: 'All time',
    sportKey: 'basketball',
    players,
    isStatEnabled: (_stat, index) => index < size.statCount,
  });
  const games = Array.from({ length: size.gameCount }, (_, index) => ({
    date: addCalendarDays(getToday(services.clock), -3 * (size.gameCount - index)),
    opponent: random.pickItem(OPPONENTS),
    venue: random.pickItem(['Home', 'Away']),
    ourScore: random.generateInteger(50, 90),
    theirScore: random.generateInteger(50, 90),
    lines: random
      .pickItems(players, size.attendeeCount)
      .map(player => buildLine(random, player, league.enabledStats)),
  }));
  await seedGames(services, league, games);
}

/** League 1 is the main league. Player 1, game 1 and group 1 belong to it. */
export async function seedSizedData(services, { playerCount, leagueCount, mainLeague }, seed = 1) {
  const random = createRandom(seed);
  const players = await seedPlayers(services, buildPlayers(random, playerCount));
  const mainRoster = players.slice(0, mainLeague.rosterSize);
  await seedSizedLeague(services, random, {
    name: 'Main league',
    players: mainRoster,
    size: mainLeague,
  });
  for (let index = 1; index < leagueCount; index += 1) {
    const roster = players.slice(index * SMALL_LEAGUE.rosterSize).slice(0, SMALL_LEAGUE.rosterSize);
    await seedSizedLeague(services, random, {
      name: `League ${index + 1}`,
      players: roster,
      size: SMALL_LEAGUE,
    });
  }
  const typeKeys = Object.keys(RESULT_RANGES);
  await seedResults(services, random, { players, typeKeys, daysAgo: RESULT_DAYS_AGO });
  await saveGroup(services, { name: 'Starters', playerIds: mainRoster.map(player => player.id) });
}
