import { saveLeague, selectLeague } from '../../src/features/leagues/leaguesRepository';
import { addCalendarDays, getToday } from '../../src/utils/dates';
import { OPPONENTS } from './sample/sampleSquads';
import { seedGames, seedLeague, seedPlayers } from './seedLeague';

const PITCHER_COUNT = 2;
const LATE_STAT_PATTERN = /doubles|triples|hitByPitch|sacrificeFlies|strikeouts|earnedRuns/;
// The stats to which one plate appearance adds 1, in proportion to how often it happens.
const PLATE_APPEARANCES = [
  ...Array(16).fill(['atBats']),
  ...Array(3).fill(['atBats', 'strikeouts']),
  ...Array(5).fill(['atBats', 'hits']),
  ...Array(3).fill(['atBats', 'hits', 'runs']),
  ...Array(2).fill(['atBats', 'hits', 'doubles', 'runsBattedIn']),
  ['atBats', 'hits', 'triples', 'runs'],
  ['atBats', 'hits', 'homeRuns', 'runs', 'runsBattedIn'],
  ...Array(3).fill(['walks']),
  ['hitByPitch'],
  ['sacrificeFlies', 'runsBattedIn'],
];

function buildValues(random, isPitcher) {
  const values = {};
  for (let remainingCount = random.generateInteger(0, 4); remainingCount > 0; remainingCount -= 1) {
    for (const statKey of random.pickItem(PLATE_APPEARANCES)) {
      values[statKey] = (values[statKey] ?? 0) + 1;
    }
  }
  const pitching = isPitcher && {
    outsPitched: random.generateInteger(3, 12),
    battersStruckOut: random.generateInteger(0, 4) || null,
    hitsAllowed: random.generateInteger(1, 8),
    earnedRuns: random.generateInteger(0, 5) || null,
  };
  return { ...values, ...pitching };
}

/**
 * Stores a softball league of `size` with every stat enabled and every zero left blank, so that
 * its roles, derived stats and rates all need single lines. Its first
 * `size.untrackedGameCount` games, if any, are from before some stats were enabled. Returns the league.
 */
export async function seedSparseLeague(services, random, size) {
  const players = await seedPlayers(
    services,
    Array.from({ length: size.rosterSize }, (_, index) => ({
      name: `Batter ${index + 1}`,
      positions: [],
    })),
  );
  const earlyLeague = await seedLeague(services, {
    name: 'Sparse league',
    season: 'All time',
    sportKey: 'softball',
    players,
    isStatEnabled: stat => !LATE_STAT_PATTERN.test(stat.key),
  });
  const games = Array.from({ length: size.gameCount }, (_, gameIndex) => ({
    date: addCalendarDays(getToday(services.clock), -3 * (size.gameCount - gameIndex)),
    opponent: random.pickItem(OPPONENTS),
    ourScore: random.generateInteger(12, 22),
    theirScore: random.generateInteger(12, 22),
    lines: random
      .pickItems(players, size.attendeeCount)
      .map((player, index) => ({ player, values: buildValues(random, index < PITCHER_COUNT) })),
  }));
  const { untrackedGameCount = 0 } = size;
  await seedGames(services, earlyLeague, games.slice(0, untrackedGameCount));
  const leagueId = await saveLeague(services, {
    ...earlyLeague,
    sportId: earlyLeague.sport.id,
    enabledStatIds: earlyLeague.stats.map(stat => stat.id),
  });
  const league = { ...(await selectLeague(services, leagueId)), players };
  await seedGames(services, league, games.slice(untrackedGameCount));
  return league;
}
