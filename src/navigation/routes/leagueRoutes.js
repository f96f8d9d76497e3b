import { LeagueDetailScreen } from '../../features/leagueDetail/screens/LeagueDetailScreen';
import { LeagueEditorScreen } from '../../features/leagues/screens/LeagueEditorScreen';
import { SportEditorScreen } from '../../features/sports/screens/SportEditorScreen';

export const leagueRoutes = [
  { name: 'LeagueDetail', component: LeagueDetailScreen, showsTabBar: true },
  { name: 'LeagueEditor', component: LeagueEditorScreen },
  { name: 'SportEditor', component: SportEditorScreen },
];
