import { indexById } from '../../utils/collections';
import {
  compareText,
  listDistinctNames,
  normalizeName,
  normalizeSearchText,
} from '../../utils/text';
import { createFreshnessClassifier, FRESHNESS_LEVELS } from '../assessments/freshness';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Inactive' },
];

/** Returns the filters as `{key, label, options}`, omitting any that has no option. */
export function listFilters(players, leagues) {
  const sports = [...indexById(leagues.map(league => league.sport)).values()];
  const positions = listDistinctNames(players.flatMap(player => player.positions));
  return [
    { key: 'status', label: 'Status', options: STATUS_OPTIONS },
    {
      key: 'freshness',
      label: 'Freshness',
      options: Object.entries(FRESHNESS_LEVELS).map(([value, level]) => ({ value, ...level })),
    },
    {
      key: 'sportId',
      label: 'Sport',
      options: sports.map(sport => ({ value: sport.id, label: sport.name })),
    },
    {
      key: 'leagueId',
      label: 'League',
      options: leagues.map(({ id, name, season }) => ({
        value: id,
        label: name,
        detail: season,
      })),
    },
    {
      key: 'position',
      label: 'Position',
      options: positions
        .map(position => ({ value: normalizeName(position), label: position }))
        .sort((left, right) => compareText(left.label, right.label)),
    },
  ].filter(filter => filter.options.length > 0);
}

/**
 * Returns the players that satisfy every filter whose value in `selection` is set. With a league
 * selected, a player's `active` is their status on its roster.
 */
export function filterPlayers(players, selection, { leagues, today }) {
  const { status, freshness, sportId, leagueId, position } = selection;
  const classifyFreshness = createFreshnessClassifier(today);
  const sportLeagueIds = new Set(
    leagues.filter(league => league.sport.id === sportId).map(league => league.id),
  );
  const leaguePlayers = leagueId
    ? players
        .filter(player => player.leagueIds.includes(leagueId))
        .map(player => ({ ...player, active: player.activeLeagueIds.includes(leagueId) }))
    : players;
  return leaguePlayers.filter(
    player =>
      (!status || player.active === (status === 'active')) &&
      (!freshness || classifyFreshness(player.lastAssessedDate) === freshness) &&
      (!sportId || player.leagueIds.some(id => sportLeagueIds.has(id))) &&
      (!position || player.positions.some(name => normalizeName(name) === position)),
  );
}

/** Matches the `searchKey` that the repository computed, so a keystroke normalizes one string. */
export function searchPlayers(players, searchText) {
  const searchKey = normalizeSearchText(searchText);
  return players.filter(player => player.searchKey.includes(searchKey));
}
