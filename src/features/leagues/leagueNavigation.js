function returnToLeaguesTab(navigation, stackParams) {
  navigation.popTo('Tabs', { screen: 'LeaguesTab', params: stackParams });
}

/** Closes every screen that covers the tabs, and opens the league above the league list. */
export function openLeagueDetail(navigation, leagueId) {
  returnToLeaguesTab(navigation, {
    screen: 'LeagueDetail',
    params: { leagueId },
    initial: false,
    pop: true,
  });
}

export function openLeagueList(navigation) {
  returnToLeaguesTab(navigation, { screen: 'LeagueList', pop: true });
}
