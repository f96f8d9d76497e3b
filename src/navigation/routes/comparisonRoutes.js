import { CompareScreen } from '../../features/comparison/screens/CompareScreen';
import { GroupEditorScreen } from '../../features/comparison/screens/GroupEditorScreen';
import { GroupsScreen } from '../../features/comparison/screens/GroupsScreen';
import { MetricRankingScreen } from '../../features/comparison/screens/MetricRankingScreen';
import { RadarSettingsScreen } from '../../features/comparison/screens/RadarSettingsScreen';

export const comparisonRoutes = [
  { name: 'Compare', component: CompareScreen, showsTabBar: true },
  { name: 'MetricRanking', component: MetricRankingScreen, showsTabBar: true },
  { name: 'RadarSettings', component: RadarSettingsScreen },
  { name: 'Groups', component: GroupsScreen, showsTabBar: true },
  { name: 'GroupEditor', component: GroupEditorScreen },
];
