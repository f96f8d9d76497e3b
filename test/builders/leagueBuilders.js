import { saveLeague, selectLeague } from '../../src/features/leagues/leaguesRepository';
import { addToRoster } from '../../src/features/leagues/rosterRepository';
import {
  saveCustomSport,
  selectCustomSport,
  selectSports,
} from '../../src/features/sports/sportsRepository';

export async function findSport(services, sportKey) {
  const sports = await selectSports(services);
  return sports.find(sport => sport.key === sportKey);
}

/** Returns the stat of a league or sport whose key is `statKey`, such as "soccer.goals". */
export function findStat({ stats }, statKey) {
  const stat = stats.find(({ key }) => key === statKey);
  if (!stat) {
    throw new Error(`No stat has the key ${statKey}`);
  }
  return stat;
}

/** Saves a league with the sport's recommended stats unless `enabledStatKeys` is given. */
export async function createLeague(
  services,
  {
    sportKey = 'soccer',
    name = 'Northside Rovers',
    season = '2026/27',
    playerIds = [],
    enabledStatKeys,
    newStats,
  } = {},
) {
  const sport = await findSport(services, sportKey);
  const enabledStats =
    enabledStatKeys?.map(statKey => findStat(sport, statKey)) ??
    sport.stats.filter(stat => stat.recommended);
  const leagueId = await saveLeague(services, {
    name,
    season,
    sportId: sport.id,
    enabledStatIds: enabledStats.map(stat => stat.id),
    newStats,
  });
  await addToRoster(services, { leagueId, playerIds });
  return selectLeague(services, leagueId);
}

/** The fields of a custom stat, as its form submits them. */
export function buildStatFields(overrides) {
  return {
    code: 'NUT',
    name: 'Nutmegs',
    valueType: 'count',
    higherIsBetter: true,
    isScoring: false,
    ...overrides,
  };
}

export async function createCustomSport(services, overrides) {
  const sportId = await saveCustomSport(services, {
    name: 'Quadball',
    scoreUnit: 'points',
    stats: [
      buildStatFields({ code: 'G', name: 'Hoops', recommended: true, isScoring: true }),
      buildStatFields({ code: 'FC', name: 'Flag catches', recommended: false }),
    ],
    ...overrides,
  });
  return selectCustomSport(services, sportId);
}

/** Ticks more stats of `league`, as its editor does, and returns the league. */
export async function enableStats(services, league, statKeys) {
  const stats = [...league.enabledStats, ...statKeys.map(statKey => findStat(league, statKey))];
  const enabledStatIds = stats.map(stat => stat.id);
  await saveLeague(services, { ...league, sportId: league.sport.id, enabledStatIds });
  return selectLeague(services, league.id);
}
