import { GameDetailScreen } from '../../features/games/screens/GameDetailScreen';
import { GameEditorScreen } from '../../features/games/screens/GameEditorScreen';
import { GameRevisionScreen } from '../../features/games/screens/GameRevisionScreen';

export const gameRoutes = [
  { name: 'GameDetail', component: GameDetailScreen, showsTabBar: true },
  { name: 'GameEditor', component: GameEditorScreen },
  { name: 'GameRevision', component: GameRevisionScreen },
];
