import { useNavigation } from '@react-navigation/native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { openLeagueDetail } from '../../leagues/leagueNavigation';
import { ChangeSummary } from './ChangeSummary';

const NEXT_STEP_MESSAGES = {
  games: 'If you also have player stats for these games, import them next.',
  playerStats: 'The leaderboards and player impact now include them.',
  assessments: 'They are in each player’s history and radar.',
};

const TITLES = {
  games: 'Games imported',
  playerStats: 'Player stats imported',
  assessments: 'Results imported',
};

export function ImportResult({ kind, league, changes, onImportMore }) {
  const navigation = useNavigation();

  function showImportedData() {
    if (league) {
      openLeagueDetail(navigation, league.id);
    } else {
      navigation.popTo(RouteName.TABS, { screen: RouteName.PLAYERS_TAB });
    }
  }

  return (
    <>
      <ScreenScrollView>
        <EmptyState icon="check-bold" title={TITLES[kind]} message={NEXT_STEP_MESSAGES[kind]}>
          {changes.length > 0 && <ChangeSummary changes={changes} />}
        </EmptyState>
      </ScreenScrollView>
      <BottomBar>
        <Button title="Import more" variant="secondary" onPress={onImportMore} />
        <Button title={league ? 'Open the league' : 'See the players'} onPress={showImportedData} />
      </BottomBar>
    </>
  );
}
