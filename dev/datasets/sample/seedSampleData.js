import { saveGroup } from '../../../src/features/comparison/groupsRepository';
import { saveGame } from '../../../src/features/games/gamesRepository';
import { setPlayerActive } from '../../../src/features/players/playersRepository';
import { groupBy } from '../../../src/utils/collections';
import { addCalendarDays, getToday } from '../../../src/utils/dates';
import { createRandom } from '../../createRandom';
import { seedGames, seedLeague, seedPlayers } from '../seedLeague';
import { RESULT_RANGES, seedResults } from '../seedResults';
import {
  BASKETBALL_SQUAD,
  CRICKET_SQUAD,
  GOLF_SQUAD,
  OPPONENTS,
  SOCCER_SQUAD,
} from './sampleSquads';
import { simulateCricketGame } from './simulateCricketGame';
import { simulateBasketballGame, simulateGolfGame, simulateSoccerGame } from './simulateGames';

// With this seed, Maya Okafor stands out and easy opponents flatter Callum Frost.
const RANDOM_SEED = 4;

const LEAGUES = [
  {
    fields: { name: 'Heathside Golf Society', season: 'Autumn cup', sportKey: 'golf' },
    squad: GOLF_SQUAD,
    simulateGame: simulateGolfGame,
    schedule: { gameCount: 8, lastGameDaysAgo: 72, homeVenue: 'Heathside Links' },
  },
  {
    fields: { name: 'Millbrook 2nd XI', season: 'Summer', sportKey: 'cricket' },
    squad: CRICKET_SQUAD,
    simulateGame: simulateCricketGame,
    schedule: { gameCount: 14, lastGameDaysAgo: 128, homeVenue: 'Millbrook Oval' },
  },
  {
    fields: { name: 'Tuesday Hoops', season: 'Winter', sportKey: 'basketball' },
    squad: BASKETBALL_SQUAD,
    simulateGame: simulateBasketballGame,
    schedule: { gameCount: 14, lastGameDaysAgo: 6, homeVenue: 'Westway Gym' },
  },
  {
    fields: {
      name: 'Northside Rovers',
      season: 'Division 2',
      sportKey: 'soccer',
      teamColor: 'blue',
    },
    squad: SOCCER_SQUAD,
    simulateGame: simulateSoccerGame,
    schedule: { gameCount: 63, lastGameDaysAgo: 1, homeVenue: 'Mill Lane' },
  },
];

async function seedSamplePlayers(services) {
  const entriesByName = groupBy(
    LEAGUES.flatMap(league => league.squad),
    ([name]) => name,
  );
  const players = await seedPlayers(
    services,
    [...entriesByName].map(([name, entries]) => ({
      name,
      positions: entries.flatMap(([, position]) => position ?? []).reverse(),
    })),
  );
  return new Map(players.map(player => [player.name, player]));
}

async function seedSeason(services, playersByName, { fields, squad, simulateGame, schedule }) {
  const random = createRandom(RANDOM_SEED);
  const players = squad.map(([name, position, attendanceShare], index) => ({
    ...playersByName.get(name),
    shirtNumber: fields.sportKey === 'cricket' ? null : String(index + 1),
    position,
    attendanceShare,
  }));
  const league = await seedLeague(services, { ...fields, players });
  const { gameCount, lastGameDaysAgo, homeVenue } = schedule;
  const games = Array.from({ length: gameCount }, (_, index) => {
    const weeksAgo = gameCount - 1 - index;
    const attendees = players.filter(player => random.generateBoolean(player.attendanceShare));
    const opponent = OPPONENTS[weeksAgo % OPPONENTS.length];
    return {
      date: addCalendarDays(getToday(services.clock), -lastGameDaysAgo - 7 * weeksAgo),
      opponent,
      venue: weeksAgo % 2 === 0 ? homeVenue : random.pickItem(['Kings Meadow', 'Eastgate Park']),
      ...simulateGame(random, attendees, opponent),
    };
  });
  return { players, games: await seedGames(services, league, games) };
}

async function seedAssessments(services, random, { soccer, basketball, cricket }) {
  const typeKeys = Object.keys(RESULT_RANGES);
  const sessions = [
    {
      players: soccer.players.slice(0, 14),
      typeKeys: [...typeKeys.slice(0, 7), 'bodyWeightKg'],
      attemptCounts: { sprint20m: 3, verticalJumpCm: 3, proAgility: 2 },
      daysAgo: [250, 180, 125, 64, 6],
    },
    { players: basketball.players.slice(1, 7), typeKeys: typeKeys.slice(0, 5), daysAgo: [140, 48] },
    { players: cricket.players.slice(0, 8), typeKeys: typeKeys.slice(0, 4), daysAgo: [210] },
  ];
  for (const session of sessions) {
    await seedResults(services, random, session);
  }
}

/** Four leagues in different sports, with every impact warning and a row without one. */
export async function seedSampleData(services) {
  const random = createRandom(RANDOM_SEED);
  const playersByName = await seedSamplePlayers(services);
  const seasons = {};
  for (const league of LEAGUES) {
    seasons[league.fields.sportKey] = await seedSeason(services, playersByName, league);
  }
  await seedAssessments(services, random, seasons);

  const { players, games } = seasons.soccer;
  const lastGame = games.at(-1);
  await saveGame(services, {
    ...lastGame,
    theirScore: lastGame.theirScore + 1,
    notes: 'Heavy pitch. They pulled one back in stoppage time.',
  });
  await saveGroup(services, {
    name: 'Attackers',
    playerIds: players.slice(0, 7).map(({ id }) => id),
  });
  await setPlayerActive(services, { playerId: playersByName.get('Owen Price').id, active: false });
}
