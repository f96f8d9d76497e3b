import { TabScreen } from '../../../components/Screen';

export function PlayerListScreen() {
  return <TabScreen title="Players" />;
}
