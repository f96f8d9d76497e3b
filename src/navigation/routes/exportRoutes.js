import { BackupScreen } from '../../features/backup/screens/BackupScreen';
import { RestoreScreen } from '../../features/backup/screens/RestoreScreen';
import { DashboardScreen } from '../../features/export/screens/DashboardScreen';
import { ExportScreen } from '../../features/export/screens/ExportScreen';
import { AboutScreen } from '../../features/settings/screens/AboutScreen';
import { LicenceScreen } from '../../features/settings/screens/LicenceScreen';

export const exportRoutes = [
  { name: 'Export', component: ExportScreen, showsTabBar: true },
  { name: 'Dashboard', component: DashboardScreen },
  { name: 'Backup', component: BackupScreen },
  { name: 'Restore', component: RestoreScreen },
  { name: 'About', component: AboutScreen, showsTabBar: true },
  { name: 'Licence', component: LicenceScreen, showsTabBar: true },
];
