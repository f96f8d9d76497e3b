import { memo, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { MIN_TOUCH_SIZE, radii } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { createLiveActions } from './createLiveActions';
import { buildLiveSetup } from './liveGame';
import { isLogStarted } from './log/playLog';
import { Scorer } from './Scorer';
import { ScorerBar } from './ScorerBar';

/** A component, so that a write re-renders only this text. */
function Subtitle({ opponent, autosave: { hasStoredDraft, isWriting, subscribeToWrites } }) {
  const status = useSyncExternalStore(subscribeToWrites, () =>
    isWriting() ? 'saving…' : hasStoredDraft() && 'draft kept',
  );
  return joinDetails(opponent ? `vs ${opponent}` : 'Live scoring', status);
}

const LiveScreenContent = memo(function LiveScreenContentView({
  league,
  form,
  players,
  attendees,
  autosave,
  changeLog,
  attendance,
  isSaving,
  errorMessage,
  onSave,
  onOpenBoxScore,
}) {
  const { flushAfterPaint } = autosave;
  const setup = useMemo(
    () => buildLiveSetup(league, { players, attendees }),
    [attendees, league, players],
  );
  const actions = useMemo(
    () => createLiveActions({ form, changeLog }, setup, flushAfterPaint),
    [changeLog, flushAfterPaint, form, setup],
  );
  const [isChoosingPlayers, setIsChoosingPlayers] = useState(
    () => attendees.length === 0 && !isLogStarted(form.getValues('playLog')),
  );
  const opponent = form.getValues('opponent').trim();

  return (
    <Screen
      isClosable
      title={league.name}
      subtitle={<Subtitle opponent={opponent} autosave={autosave} />}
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
            form={form}
            autosave={autosave}
            isSaving={isSaving}
            errorMessage={errorMessage}
            setup={setup}
            actions={actions}
            onSave={onSave}
            onOpenBoxScore={onOpenBoxScore}
          />
        </>
      )}
    </Screen>
  );
});

/**
 * Scores the game of `gameForm`, from useGameForm, by plays. `attendance` is its AttendanceField.
 * Each play re-renders the owner of the form, so only stable props are passed on.
 */
export function LiveScreen({ league, gameForm, attendance, onSave, onOpenBoxScore }) {
  const { form, players, attendees, autosave, changeLog, formSave } = gameForm;
  return (
    <LiveScreenContent
      {...{ league, form, players, attendees, autosave, changeLog, attendance }}
      isSaving={formSave.isSaving}
      errorMessage={formSave.errorMessage}
      onSave={useStableCallback(onSave)}
      onOpenBoxScore={useStableCallback(onOpenBoxScore)}
    />
  );
}

const styles = StyleSheet.create({
  boxScore: { borderRadius: radii.pill, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
});
