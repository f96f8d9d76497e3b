import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';

/** A scrolling empty state with one button. */
export function ActionEmptyState({ actionTitle, onAction, ...props }) {
  return (
    <ScreenScrollView>
      <EmptyState {...props}>
        <Button title={actionTitle} onPress={onAction} />
      </EmptyState>
    </ScreenScrollView>
  );
}

/** Offers to edit the latest of `games` that was played, or to record one if there is none. */
export function GameEditorEmptyState({ league, games = [], ...props }) {
  const navigation = useNavigation();
  const gameId = games.find(game => !game.isForfeit)?.id;
  return (
    <ActionEmptyState
      actionTitle={gameId ? 'Edit the latest game' : 'Record a game'}
      onAction={() => navigation.navigate(RouteName.GAME_EDITOR, { leagueId: league.id, gameId })}
      {...props}
    />
  );
}

export function NoAttendanceState({ league, games }) {
  return (
    <GameEditorEmptyState
      league={league}
      games={games}
      icon="account-check-outline"
      title="No attendance yet"
      message="Tick who played in each game to see results by player."
    />
  );
}
