import { TabScreen } from '../../../components/Screen';

export function LeagueListScreen() {
  return <TabScreen title="Leagues" />;
}
