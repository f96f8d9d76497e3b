import { LeaguePlayerScreen } from '../features/analysis/screens/LeaguePlayerScreen';
import { StatisticsGuideScreen } from '../features/analysis/screens/StatisticsGuideScreen';
import { AssessmentTypeEditorScreen } from '../features/assessments/screens/AssessmentTypeEditorScreen';
import { AssessmentTypesScreen } from '../features/assessments/screens/AssessmentTypesScreen';
import { BatchEntryScreen } from '../features/assessments/screens/BatchEntryScreen';
import { MetricHistoryScreen } from '../features/assessments/screens/MetricHistoryScreen';
import { TestingDayScreen } from '../features/assessments/screens/TestingDayScreen';
import { TestingDaysScreen } from '../features/assessments/screens/TestingDaysScreen';
import { BackupScreen } from '../features/backup/screens/BackupScreen';
import { RestoreScreen } from '../features/backup/screens/RestoreScreen';
import { CompareScreen } from '../features/comparison/screens/CompareScreen';
import { GroupEditorScreen } from '../features/comparison/screens/GroupEditorScreen';
import { GroupsScreen } from '../features/comparison/screens/GroupsScreen';
import { MetricRankingScreen } from '../features/comparison/screens/MetricRankingScreen';
import { RadarSettingsScreen } from '../features/comparison/screens/RadarSettingsScreen';
import { ExportScreen } from '../features/export/screens/ExportScreen';
import { GameDetailScreen } from '../features/games/screens/GameDetailScreen';
import { GameEditorScreen } from '../features/games/screens/GameEditorScreen';
import { GameRevisionScreen } from '../features/games/screens/GameRevisionScreen';
import { ImportScreen } from '../features/import/screens/ImportScreen';
import { LeagueDetailScreen } from '../features/leagueDetail/screens/LeagueDetailScreen';
import { LeagueEditorScreen } from '../features/leagues/screens/LeagueEditorScreen';
import { MergePlayersScreen } from '../features/merging/screens/MergePlayersScreen';
import { RenameScreen } from '../features/merging/screens/RenameScreen';
import { NewPlayersScreen } from '../features/playerList/screens/NewPlayersScreen';
import { PlayerEditorScreen } from '../features/playerProfile/screens/PlayerEditorScreen';
import { PlayerProfileScreen } from '../features/playerProfile/screens/PlayerProfileScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { LicenceScreen } from '../features/settings/screens/LicenceScreen';
import { DashboardScreen } from '../features/share/screens/DashboardScreen';
import { ShareAthleteScreen } from '../features/share/screens/ShareAthleteScreen';
import { ShareLeaderboardScreen } from '../features/share/screens/ShareLeaderboardScreen';
import { ShareResultScreen } from '../features/share/screens/ShareResultScreen';
import { ShareSeasonScreen } from '../features/share/screens/ShareSeasonScreen';
import { ShareTestingDayScreen } from '../features/share/screens/ShareTestingDayScreen';
import { SportEditorScreen } from '../features/sports/screens/SportEditorScreen';
import { RouteName } from './routeNames';

/**
 * Every pushed screen, as `{name, component, showsTabBar}`. A screen with `showsTabBar` opens
 * inside the current tab; any other, such as a form or a screen with a BottomBar, covers the tabs.
 */
export const ROUTES = [
  { name: RouteName.ABOUT, component: AboutScreen, showsTabBar: true },
  { name: RouteName.ASSESSMENT_TYPE_EDITOR, component: AssessmentTypeEditorScreen },
  { name: RouteName.ASSESSMENT_TYPES, component: AssessmentTypesScreen, showsTabBar: true },
  { name: RouteName.BACKUP, component: BackupScreen },
  { name: RouteName.BATCH_ENTRY, component: BatchEntryScreen },
  { name: RouteName.COMPARE, component: CompareScreen, showsTabBar: true },
  { name: RouteName.DASHBOARD, component: DashboardScreen },
  { name: RouteName.EXPORT, component: ExportScreen, showsTabBar: true },
  { name: RouteName.GAME_DETAIL, component: GameDetailScreen },
  { name: RouteName.GAME_EDITOR, component: GameEditorScreen },
  { name: RouteName.GAME_REVISION, component: GameRevisionScreen },
  { name: RouteName.GROUP_EDITOR, component: GroupEditorScreen },
  { name: RouteName.GROUPS, component: GroupsScreen, showsTabBar: true },
  { name: RouteName.IMPORT, component: ImportScreen },
  { name: RouteName.LEAGUE_DETAIL, component: LeagueDetailScreen, showsTabBar: true },
  { name: RouteName.LEAGUE_EDITOR, component: LeagueEditorScreen },
  { name: RouteName.LEAGUE_PLAYER, component: LeaguePlayerScreen, showsTabBar: true },
  { name: RouteName.LICENCE, component: LicenceScreen, showsTabBar: true },
  { name: RouteName.MERGE_PLAYERS, component: MergePlayersScreen },
  { name: RouteName.METRIC_HISTORY, component: MetricHistoryScreen },
  { name: RouteName.METRIC_RANKING, component: MetricRankingScreen, showsTabBar: true },
  { name: RouteName.NEW_PLAYERS, component: NewPlayersScreen },
  { name: RouteName.PLAYER_EDITOR, component: PlayerEditorScreen },
  { name: RouteName.PLAYER_PROFILE, component: PlayerProfileScreen },
  { name: RouteName.RADAR_SETTINGS, component: RadarSettingsScreen },
  { name: RouteName.RENAME, component: RenameScreen },
  { name: RouteName.RESTORE, component: RestoreScreen },
  { name: RouteName.SHARE_ATHLETE, component: ShareAthleteScreen },
  { name: RouteName.SHARE_LEADERBOARD, component: ShareLeaderboardScreen },
  { name: RouteName.SHARE_RESULT, component: ShareResultScreen },
  { name: RouteName.SHARE_SEASON, component: ShareSeasonScreen },
  { name: RouteName.SHARE_TESTING_DAY, component: ShareTestingDayScreen },
  { name: RouteName.SPORT_EDITOR, component: SportEditorScreen },
  { name: RouteName.STATISTICS_GUIDE, component: StatisticsGuideScreen, showsTabBar: true },
  { name: RouteName.TESTING_DAY, component: TestingDayScreen },
  { name: RouteName.TESTING_DAYS, component: TestingDaysScreen, showsTabBar: true },
];
