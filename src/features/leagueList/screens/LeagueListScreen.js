import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { TabScreen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { BackupReminder } from '../../backup/components/BackupReminder';
import { FirstRunState } from '../components/FirstRunState';
import { LeagueCard } from '../components/LeagueCard';
import { useGetLeagueSummariesQuery } from '../leagueListApi';

export function LeagueListScreen({ navigation }) {
  const summariesQuery = useGetLeagueSummariesQuery();
  const openEditor = () => navigation.navigate(RouteName.LEAGUE_EDITOR);

  function renderLeagues(leagues) {
    if (leagues.length === 0) {
      return (
        <FirstRunState
          onCreate={openEditor}
          onRestore={() => navigation.navigate(RouteName.BACKUP)}
        />
      );
    }
    return (
      <ScreenList
        data={leagues}
        initialNumToRender={6}
        ListHeaderComponent={BackupReminder}
        ListHeaderComponentStyle={styles.reminder}
        renderItem={({ item: league }) => (
          <LeagueCard
            league={league}
            onPress={() => navigation.navigate(RouteName.LEAGUE_DETAIL, { leagueId: league.id })}
          />
        )}
      />
    );
  }

  return (
    <TabScreen
      title="Leagues"
      actions={<IconButton icon="plus" label="New league" variant="primary" onPress={openEditor} />}
    >
      <QueryState queries={[summariesQuery]}>{renderLeagues}</QueryState>
    </TabScreen>
  );
}

// Cancels the list's gap: the reminder has its own margin, and is usually absent.
const styles = StyleSheet.create({ reminder: { marginBottom: -10 } });
