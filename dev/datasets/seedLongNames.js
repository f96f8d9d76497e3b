import { saveGroup } from '../../src/features/comparison/groupsRepository';
import { addCalendarDays, getToday } from '../../src/utils/dates';
import { createRandom } from '../createRandom';
import { seedGames, seedLeague, seedPlayers } from './seedLeague';
import { RESULT_RANGES, seedResults } from './seedResults';

const PLAYER_NAMES = [
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstone',
  'Александра Константиновна Преображенская-Рождественская',
  '東京都立西高等学校バスケットボール部の佐々木小次郎',
  'عبد الرحمن بن محمد بن خلدون الحضرمي',
  'Jo 🏀',
];

/** League 1 has names at the length limit, league 2 has one game, and league 3 has nothing. */
export async function seedLongNames(services) {
  const random = createRandom(1);
  const today = getToday(services.clock);
  const players = await seedPlayers(
    services,
    PLAYER_NAMES.map(name => ({ name, positions: ['Power forward', 'Defensive specialist'] })),
  );
  const longLeague = await seedLeague(services, {
    name: 'Greater Llanfairpwllgwyngyll Over-Forties Basketball Team',
    season: 'Autumn and winter 2026/27',
    sportKey: 'basketball',
    players,
  });
  const games = Array.from({ length: 12 }, (_, index) => ({
    date: addCalendarDays(today, -7 * index),
    opponent: 'Royal Borough of Kensington and Chelsea Community Wanderers',
    venue: 'Sir Bartholomew Fotheringay Memorial Sports and Leisure Hall',
    ourScore: random.generateInteger(995, 1200),
    theirScore: random.generateInteger(995, 1200),
    lines: players
      .filter((_player, playerIndex) => (index + playerIndex) % 2 === 0)
      .map(player => ({ player, values: { points: random.generateInteger(100, 2000) } })),
  }));
  await seedGames(services, longLeague, games);

  const fields = { season: '', sportKey: 'crossCountry' };
  const oneGameLeague = await seedLeague(services, {
    ...fields,
    name: 'Harriers',
    players: [players[4]],
  });
  await seedGames(services, oneGameLeague, [
    {
      date: today,
      opponent: 'Oakfield',
      result: 'W',
      lines: [{ player: players[4], values: { raceTime: 1265 } }],
    },
  ]);
  await seedLeague(services, { name: 'New club', season: '', sportKey: 'soccer', players: [] });

  const typeKeys = Object.keys(RESULT_RANGES);
  await seedResults(services, random, { players: players.slice(0, 4), typeKeys, daysAgo: [40, 3] });
  await saveGroup(services, { name: PLAYER_NAMES[0], playerIds: [players[0].id, players[1].id] });
}
