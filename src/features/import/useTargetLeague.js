import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RouteName } from '../../navigation/routeNames';

/**
 * Returns `{league, selectLeague(leagueId), createLeague()}`. `league` is undefined until one is
 * chosen, unless `leagues`, which are newest first, hold only one.
 */
export function useTargetLeague(leagues, initialLeagueId) {
  const navigation = useNavigation();
  const [selection, setSelection] = useState({ leagueId: initialLeagueId });

  function createLeague() {
    setSelection({ ...selection, newestKnownId: leagues[0]?.id ?? 0 });
    navigation.navigate(RouteName.LEAGUE_EDITOR, { returnsToCaller: true });
  }

  const createdLeague = leagues.find(({ id }) => id > selection.newestKnownId);
  const selectedLeague = leagues.find(({ id }) => id === selection.leagueId);
  return {
    league: createdLeague ?? selectedLeague ?? (leagues.length === 1 ? leagues[0] : undefined),
    selectLeague: leagueId => setSelection({ leagueId }),
    createLeague,
  };
}
