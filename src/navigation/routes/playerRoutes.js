import { AssessmentTypeEditorScreen } from '../../features/assessments/screens/AssessmentTypeEditorScreen';
import { AssessmentTypesScreen } from '../../features/assessments/screens/AssessmentTypesScreen';
import { BatchEntryScreen } from '../../features/assessments/screens/BatchEntryScreen';
import { MetricHistoryScreen } from '../../features/assessments/screens/MetricHistoryScreen';
import { NewPlayersScreen } from '../../features/playerList/screens/NewPlayersScreen';
import { PlayerEditorScreen } from '../../features/playerProfile/screens/PlayerEditorScreen';
import { PlayerProfileScreen } from '../../features/playerProfile/screens/PlayerProfileScreen';

export const playerRoutes = [
  { name: 'NewPlayers', component: NewPlayersScreen },
  { name: 'PlayerEditor', component: PlayerEditorScreen },
  { name: 'PlayerProfile', component: PlayerProfileScreen },
  { name: 'MetricHistory', component: MetricHistoryScreen },
  { name: 'BatchEntry', component: BatchEntryScreen },
  { name: 'AssessmentTypes', component: AssessmentTypesScreen, showsTabBar: true },
  { name: 'AssessmentTypeEditor', component: AssessmentTypeEditorScreen },
];
