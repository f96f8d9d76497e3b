import { TabScreen } from '../../../components/Screen';

export function SettingsScreen() {
  return <TabScreen title="Settings" />;
}
