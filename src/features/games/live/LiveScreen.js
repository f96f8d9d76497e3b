import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { MIN_TOUCH_SIZE, radii } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { createLiveActions } from './createLiveActions';
import { buildLiveSetup } from './liveGame';
import { isLogStarted } from './log/playLog';
import { Scorer } from './Scorer';
import { ScorerBar } from './ScorerBar';

/** Returns `storeDraft()`, which writes the draft at once, and the `status` for the header. */
function useDraftStatus({ flushChanges, isDraftStored }) {
  const [pendingWriteCount, setPendingWriteCount] = useState(0);
  const storeDraft = useCallback(async () => {
    setPendingWriteCount(count => count + 1);
    const isStored = await flushChanges();
    setPendingWriteCount(count => count - 1);
    return isStored;
  }, [flushChanges]);
  return { storeDraft, status: pendingWriteCount > 0 ? 'saving…' : isDraftStored && 'draft kept' };
}

/** Scores the game of `gameForm`, from useGameForm, by plays. `attendance` is its AttendanceField. */
export function LiveScreen({ league, gameForm, attendance, onSave, onOpenBoxScore }) {
  const { form, attendees, autosave } = gameForm;
  const { storeDraft, status } = useDraftStatus(autosave);
  const setup = useMemo(() => buildLiveSetup(league, gameForm), [gameForm, league]);
  const actions = useMemo(
    () => createLiveActions(gameForm, setup, storeDraft),
    [gameForm, setup, storeDraft],
  );
  const [isChoosingPlayers, setIsChoosingPlayers] = useState(
    () => attendees.length === 0 && !isLogStarted(form.getValues('playLog')),
  );
  const opponent = form.getValues('opponent').trim();

  return (
    <Screen
      isClosable
      title={league.name}
      subtitle={joinDetails(opponent ? `vs ${opponent}` : 'Live scoring', status)}
      actions={
        <Button
          title="Box score"
          variant="secondary"
          onPress={onOpenBoxScore}
          style={styles.boxScore}
        />
      }
    >
      {isChoosingPlayers ? (
        <>
          <ScreenScrollView>{attendance}</ScreenScrollView>
          <BottomBar>
            <Button title="Start scoring" onPress={() => setIsChoosingPlayers(false)} />
          </BottomBar>
        </>
      ) : (
        <>
          <Scorer control={form.control} setup={setup} actions={actions} attendance={attendance} />
          <ScorerBar
            gameForm={gameForm}
            setup={setup}
            actions={actions}
            onSave={onSave}
            onOpenBoxScore={onOpenBoxScore}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  boxScore: { borderRadius: radii.pill, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
});
