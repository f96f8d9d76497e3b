import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCreatedItems } from '../../hooks/useCreatedItems';
import { RouteName } from '../../navigation/routeNames';

/**
 * Returns `{league, selectLeague(leagueId), createLeague()}`. `league` is undefined until one is
 * chosen, unless `leagues` holds only one.
 */
export function useTargetLeague(leagues, initialLeagueId) {
  const navigation = useNavigation();
  const [leagueId, selectLeague] = useState(initialLeagueId);
  const beginCreation = useCreatedItems(leagues, ([league]) => selectLeague(league.id));

  function createLeague() {
    beginCreation();
    navigation.navigate(RouteName.LEAGUE_EDITOR, { returnsToCaller: true });
  }

  const selectedLeague = leagues.find(({ id }) => id === leagueId);
  return {
    league: selectedLeague ?? (leagues.length === 1 ? leagues[0] : undefined),
    selectLeague,
    createLeague,
  };
}
