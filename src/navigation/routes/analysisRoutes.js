import { LeaguePlayerScreen } from '../../features/analysis/screens/LeaguePlayerScreen';
import { StatisticsGuideScreen } from '../../features/analysis/screens/StatisticsGuideScreen';

export const analysisRoutes = [
  { name: 'LeaguePlayer', component: LeaguePlayerScreen, showsTabBar: true },
  { name: 'StatisticsGuide', component: StatisticsGuideScreen, showsTabBar: true },
];
