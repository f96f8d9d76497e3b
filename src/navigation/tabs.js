import { LeagueListScreen } from '../features/leagueList/screens/LeagueListScreen';
import { PlayerListScreen } from '../features/playerList/screens/PlayerListScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';

export const TABS = [
  {
    name: 'LeaguesTab',
    label: 'Leagues',
    icon: 'trophy-outline',
    rootRoute: { name: 'LeagueList', component: LeagueListScreen },
  },
  {
    name: 'PlayersTab',
    label: 'Players',
    icon: 'account-group-outline',
    rootRoute: { name: 'PlayerList', component: PlayerListScreen },
  },
  {
    name: 'SettingsTab',
    label: 'Settings',
    icon: 'cog-outline',
    rootRoute: { name: 'Settings', component: SettingsScreen },
  },
];
