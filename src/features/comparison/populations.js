// A population is `{kind, leagueId?, groupId?}`. A context is the result of
// selectPopulationContext: the player, their leagues (most recently played first) and the groups.
import { joinDetails } from '../../utils/text';
import { formatPositions } from '../players/positions';

export const POPULATION_KINDS = {
  roster: { title: 'Current roster', icon: 'account-group' },
  activeRoster: { title: 'Active roster', icon: 'account-check' },
  sport: { title: 'Same sport', icon: 'trophy-outline' },
  position: { title: 'Same position', icon: 'tshirt-crew-outline' },
  all: { title: 'All players', icon: 'account-multiple' },
  group: { title: 'Custom group', icon: 'account-star-outline' },
};

const LEAGUE_KINDS = ['roster', 'activeRoster', 'sport'];

export const DEFAULT_POPULATION = { kind: 'roster' };
const FALLBACK_POPULATION = { kind: 'all' };

/** Returns why `kind` cannot apply in `context`, or null when it can. */
export function findUnavailableReason(kind, { player, leagues, groups }) {
  if (LEAGUE_KINDS.includes(kind) && leagues.length === 0) {
    return 'This player isn’t in a league';
  }
  if (kind === 'position' && player.positions.length === 0) {
    return 'This player has no position';
  }
  if (kind === 'group' && groups.length === 0) {
    return 'No groups yet';
  }
  return null;
}

/**
 * Returns the population that a stored choice means now. A league that the player is not in falls
 * back to their most recent league, and a choice that cannot apply falls back to all players.
 */
export function resolvePopulation({ kind, leagueId, groupId }, context) {
  if (findUnavailableReason(kind, context) !== null) {
    return FALLBACK_POPULATION;
  }
  if (LEAGUE_KINDS.includes(kind)) {
    const league = context.leagues.find(({ id }) => id === leagueId) ?? context.leagues[0];
    return { kind, leagueId: league.id };
  }
  if (kind === 'group') {
    const isExistingGroup = context.groups.some(({ id }) => id === groupId);
    return isExistingGroup ? { kind, groupId } : FALLBACK_POPULATION;
  }
  return { kind };
}

/** Returns the `title` and `detail` to display, and a `key` that equivalent populations share. */
export function describePopulation({ kind, leagueId, groupId }, { player, leagues, groups }) {
  const { title } = POPULATION_KINDS[kind];
  const league = leagues.find(({ id }) => id === leagueId);
  switch (kind) {
    case 'roster':
    case 'activeRoster':
      return {
        key: `${kind}:${leagueId}`,
        title,
        detail: joinDetails(league?.name, league?.season),
      };
    case 'sport':
      return { key: `${kind}:${league?.sportId}`, title, detail: league?.sportName ?? '' };
    case 'position':
      return { key: kind, title, detail: formatPositions(player) };
    case 'group':
      return {
        key: `${kind}:${groupId}`,
        title: groups.find(({ id }) => id === groupId)?.name ?? title,
        detail: title,
      };
    default:
      return { key: kind, title, detail: '' };
  }
}

/** Returns each distinct population of an available `kind`: one per league, sport or group. */
export function listPopulations(kind, { leagues, groups }) {
  if (kind === 'group') {
    return groups.map(group => ({ kind, groupId: group.id }));
  }
  if (kind === 'sport') {
    return leagues
      .filter(league => league === leagues.find(({ sportId }) => sportId === league.sportId))
      .map(league => ({ kind, leagueId: league.id }));
  }
  return LEAGUE_KINDS.includes(kind)
    ? leagues.map(league => ({ kind, leagueId: league.id }))
    : [{ kind }];
}
