import { LeagueListScreen } from '../features/leagueList/screens/LeagueListScreen';
import { PlayerListScreen } from '../features/playerList/screens/PlayerListScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { RouteName } from './routeNames';

export const TABS = [
  {
    name: RouteName.LEAGUES_TAB,
    label: 'Leagues',
    icon: 'trophy-outline',
    rootRoute: { name: RouteName.LEAGUE_LIST, component: LeagueListScreen },
  },
  {
    name: RouteName.PLAYERS_TAB,
    label: 'Players',
    icon: 'account-group-outline',
    rootRoute: { name: RouteName.PLAYER_LIST, component: PlayerListScreen },
  },
  {
    name: RouteName.SETTINGS_TAB,
    label: 'Settings',
    icon: 'cog-outline',
    rootRoute: { name: RouteName.SETTINGS, component: SettingsScreen },
  },
];
