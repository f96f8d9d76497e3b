import { RouteName } from '../../navigation/routeNames';

function returnToLeaguesTab(navigation, stackParams) {
  navigation.popTo(RouteName.TABS, { screen: RouteName.LEAGUES_TAB, params: stackParams });
}

/** Closes every screen that covers the tabs, and opens the league above the league list. */
export function openLeagueDetail(navigation, leagueId) {
  returnToLeaguesTab(navigation, {
    screen: RouteName.LEAGUE_DETAIL,
    params: { leagueId },
    initial: false,
    pop: true,
  });
}

export function openLeagueList(navigation) {
  returnToLeaguesTab(navigation, { screen: RouteName.LEAGUE_LIST, pop: true });
}
