export const SORT_OPTIONS = [
  { value: 'name', label: 'Name', detail: 'A to Z' },
  { value: 'lastAssessed', label: 'Last assessed', detail: 'Most recent first' },
  { value: 'gameCount', label: 'Games played', detail: 'Most games first' },
];

const SORT_KEY_GETTERS = {
  lastAssessed: player => player.lastAssessedDate ?? '',
  gameCount: player => player.gameCount,
};

/** Sorts `players`, which must be in name order. The sort is stable, so ties keep that order. */
export function sortPlayers(players, sortOption) {
  if (sortOption === 'name') {
    return players;
  }
  const getKey = SORT_KEY_GETTERS[sortOption];
  return [...players].sort((left, right) => {
    if (getKey(left) === getKey(right)) {
      return 0;
    }
    return getKey(left) > getKey(right) ? -1 : 1;
  });
}
