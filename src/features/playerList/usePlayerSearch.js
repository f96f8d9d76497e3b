import { useMemo, useState } from 'react';
import { usePreference } from '../preferences/usePreference';
import { filterPlayers, listFilters, searchPlayers } from './playerFilters';
import { sortPlayers } from './playerSorting';

/** Removes the values that are no longer an option, such as the id of a deleted league. */
function removeUnavailableValues(selection, filters) {
  return Object.fromEntries(
    filters
      .filter(({ key, options }) => options.some(option => option.value === selection[key]))
      .map(({ key }) => [key, selection[key]]),
  );
}

/** Holds the search text, filter selection and sort option, and returns the `matches`. */
export function usePlayerSearch({ players, leagues, today }) {
  const [searchText, setSearchText] = useState('');
  const [requestedSelection, setSelection] = useState({});
  const [sortOption, setSortOption] = usePreference('playerSort', 'name');

  const filters = useMemo(() => listFilters(players, leagues), [players, leagues]);
  const selection = useMemo(
    () => removeUnavailableValues(requestedSelection, filters),
    [requestedSelection, filters],
  );
  const filteredPlayers = useMemo(
    () => sortPlayers(filterPlayers(players, selection, { leagues, today }), sortOption),
    [players, selection, leagues, today, sortOption],
  );
  const matches = useMemo(
    () => searchPlayers(filteredPlayers, searchText),
    [filteredPlayers, searchText],
  );

  function resetSearch() {
    setSearchText('');
    setSelection({});
  }

  return {
    filters,
    matches,
    resetSearch,
    searchText,
    selection,
    setSearchText,
    setSelection,
    setSortOption,
    sortOption,
  };
}
