import { getNextSeasonLabel } from './getNextSeasonLabel';

// In the form, `enabledStatIds` holds only the sport's stats. Each of the league's own stats is an
// item of `customStats` with an `isEnabled` flag, and has no `id` until it is saved.

export const BLANK_LEAGUE_VALUES = {
  name: '',
  season: '',
  teamName: '',
  teamColor: null,
  sportId: null,
  enabledStatIds: [],
  customStats: [],
};

export function getRecommendedStatIds(sport) {
  return sport.stats.filter(stat => stat.recommended).map(stat => stat.id);
}

function getCustomStats(league) {
  return league.stats.filter(stat => stat.leagueId !== null);
}

export function createLeagueValues(league) {
  return {
    name: league.name,
    season: league.season,
    teamName: league.teamName,
    teamColor: league.teamColor,
    sportId: league.sport.id,
    enabledStatIds: league.enabledStats.filter(stat => stat.leagueId === null).map(stat => stat.id),
    customStats: getCustomStats(league),
  };
}

/** The values of a new league like `previousLeague`, with copies of its own stats. */
export function createNextSeasonValues(previousLeague) {
  return {
    ...createLeagueValues(previousLeague),
    season: getNextSeasonLabel(previousLeague.season),
    customStats: getCustomStats(previousLeague).map(({ id, key, leagueId, ...stat }) => stat),
  };
}

/** Converts form values to the argument of saveLeague. `storedLeague` is absent for a new league. */
export function buildLeagueChanges(
  { customStats, enabledStatIds, ...fields },
  sport,
  storedLeague,
) {
  const editedStats = customStats.filter(stat => stat.id);
  const editedIds = editedStats.map(stat => stat.id);
  const storedStats = storedLeague ? getCustomStats(storedLeague) : [];
  // A stat of a custom sport can be deleted while this form is open.
  const enabledStats = [
    ...sport.stats.filter(stat => enabledStatIds.includes(stat.id)),
    ...editedStats.filter(stat => stat.isEnabled),
  ];
  return {
    ...fields,
    id: storedLeague?.id,
    enabledStatIds: enabledStats.map(stat => stat.id),
    newStats: customStats.filter(stat => !stat.id),
    editedStats,
    deletedStats: storedStats.filter(stat => !editedIds.includes(stat.id)),
  };
}
