import { useNavigation } from '@react-navigation/native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { openLeagueDetail } from '../../leagues/leagueNavigation';
import { ChangeSummary } from './ChangeSummary';
import { UndoImport } from './UndoImport';

const NEXT_STEP_MESSAGES = {
  roster: 'They are ready for your next game.',
  games: 'The record, leaderboards and player impact now include them.',
  assessments: 'They are in each player’s history and radar.',
};

const TITLES = {
  roster: 'Roster imported',
  games: 'Games imported',
  assessments: 'Results imported',
};

export function ImportResult({ plan, changes, onImportMore, onUndone }) {
  const navigation = useNavigation();
  const { kind, league } = plan.context;

  function showImportedData() {
    if (league) {
      openLeagueDetail(navigation, plan.isSplit ? plan.context.nextIds.League : league.id);
    } else {
      navigation.popTo(RouteName.TABS, { screen: RouteName.PLAYERS_TAB });
    }
  }

  return (
    <>
      <ScreenScrollView>
        <EmptyState icon="check-bold" title={TITLES[kind]} message={NEXT_STEP_MESSAGES[kind]}>
          <ChangeSummary changes={changes} />
          <UndoImport onUndone={onUndone} />
        </EmptyState>
      </ScreenScrollView>
      <BottomBar>
        <Button title="Import more" variant="secondary" onPress={onImportMore} />
        <Button title={league ? 'Open the league' : 'See the players'} onPress={showImportedData} />
      </BottomBar>
    </>
  );
}
