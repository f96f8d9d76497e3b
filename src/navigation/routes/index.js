import { analysisRoutes } from './analysisRoutes';
import { comparisonRoutes } from './comparisonRoutes';
import { exportRoutes } from './exportRoutes';
import { gameRoutes } from './gameRoutes';
import { importRoutes } from './importRoutes';
import { leagueRoutes } from './leagueRoutes';
import { playerRoutes } from './playerRoutes';

/**
 * Every pushed screen, as `{name, component, showsTabBar}`. A screen with `showsTabBar` opens
 * inside the current tab; any other, such as a form or a screen with a BottomBar, covers the tabs.
 */
export const ROUTES = [
  ...leagueRoutes,
  ...gameRoutes,
  ...analysisRoutes,
  ...playerRoutes,
  ...comparisonRoutes,
  ...importRoutes,
  ...exportRoutes,
];
