import { addCalendarDays, getToday } from '../../src/utils/dates';
import { seedGames, seedLeague, seedPlayers } from './seedLeague';

const PLAYER_NAMES = ['Ana Ruiz', 'Ben Cole', 'Cara Diaz', 'Dev Patel', 'Eli Moss'];

const SWIMMING_STAT_KEYS = ['points', 'eventWins', 'freestyle50', 'freestyle100', 'backstroke100'];

function listCupGames([ana, ben, cara, ...others]) {
  const createBlankLines = players => players.map(player => ({ player, values: {} }));
  return [
    { ourScore: 0, theirScore: 2, lines: createBlankLines([ana, ben, cara]) },
    { result: 'W', isForfeit: true, lines: [] },
    { ourScore: 3, theirScore: 0, isForfeit: true, lines: [] },
    {
      ourScore: 2,
      theirScore: 2,
      ourShootoutScore: 4,
      theirShootoutScore: 3,
      lines: [
        { player: ana, values: { goals: 1, assists: 1 } },
        { player: ben, values: { saves: 6, yellowCards: 1 } },
        { player: cara, values: { goals: 1 } },
        ...createBlankLines(others),
      ],
    },
  ];
}

function listGalas(players) {
  return [0, 1, 2].map(galaIndex => ({
    ourScore: 58 + 4 * galaIndex,
    theirScore: 60,
    lines: players.slice(0, 3 + galaIndex).map((player, index) => ({
      player,
      values: {
        points: 14 - 3 * index + galaIndex,
        eventWins: index < 2 ? 2 - index : null,
        freestyle50: (2812 + 47 * index - 9 * galaIndex) / 100,
        freestyle100: index % 2 === 0 ? (6230 + 85 * index - 20 * galaIndex) / 100 : null,
        backstroke100: index % 2 === 1 ? (7104 + 60 * index) / 100 : null,
      },
    })),
  }));
}

/**
 * Games 1 to 4, of league 1, are a game without stats, a forfeit without and with a score, and a
 * shoot-out. Games 5 to 7, of league 2, are swimming galas.
 */
export async function seedOutcomes(services) {
  const players = await seedPlayers(
    services,
    PLAYER_NAMES.map(name => ({ name, positions: [] })),
  );

  async function seedSeason(fields, games) {
    const league = await seedLeague(services, { ...fields, season: '2026/27', players });
    const datedGames = games.map((game, index) => ({
      ...game,
      opponent: 'Harbour Athletic',
      date: addCalendarDays(getToday(services.clock), 7 * (index - games.length)),
    }));
    await seedGames(services, league, datedGames);
  }

  await seedSeason(
    { name: 'County Cup', teamName: 'Eastgate United', teamColor: 'red', sportKey: 'soccer' },
    listCupGames(players),
  );
  await seedSeason(
    {
      name: 'Otters Swim Club',
      teamColor: 'teal',
      sportKey: 'swimming',
      isStatEnabled: stat => SWIMMING_STAT_KEYS.includes(stat.key.split('.')[1]),
    },
    listGalas(players),
  );
}
