import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { MIN_TOUCH_SIZE, radii, SCREEN_GUTTER, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { DraftFailureBanner } from '../../drafts/components/DraftFailureBanner';
import { hasScoreUnit } from '../editor/gameFormValues';
import { KEY_GAP } from './keys/Key';
import { PlayPad } from './keys/PlayPad';
import { ScoreKeys } from './keys/ScoreKeys';
import { RecentPlays } from './RecentPlays';
import { ScoreCard } from './ScoreCard';
import { LiveSheet } from './sheets/LiveSheet';
import { useFinishGame } from './useFinishGame';
import { useLiveActions } from './useLiveActions';
import { useLiveGame } from './useLiveGame';

function Scorer({ game, actions, attendance }) {
  const [sheetName, setSheetName] = useState(null);
  const props = { game, actions, onOpenSheet: setSheetName };
  // It scrolls only when large text or a long line-up leaves no room.
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scorer}>
        {hasScoreUnit(game.league) && (
          <>
            <ScoreCard {...props} />
            <ScoreKeys {...props} />
          </>
        )}
        <RecentPlays game={game} onPress={() => setSheetName('plays')} />
        <PlayPad {...props} />
      </ScrollView>
      {sheetName && <LiveSheet {...props} name={sheetName} attendance={attendance} />}
    </>
  );
}

function ScorerBar({ game, actions, gameForm: { formSave, autosave }, onFinish }) {
  const eventCount = game.log.events.length;
  return (
    <BottomBar>
      {formSave.errorMessage ? (
        <Banner tone="error" message={formSave.errorMessage} />
      ) : (
        <DraftFailureBanner autosave={autosave} />
      )}
      <View style={styles.buttons}>
        <Button
          title="Undo"
          icon="undo"
          variant="secondary"
          isDisabled={eventCount === 0}
          onPress={() => actions.removeEvent(eventCount - 1)}
          style={styles.undo}
        />
        <Button
          title="Finish game"
          variant="secondary"
          isBusy={formSave.isSaving}
          onPress={onFinish}
          style={styles.finish}
        />
      </View>
    </BottomBar>
  );
}

/** Scores the game of `gameForm`, from useGameForm, by plays. `attendance` is its AttendanceField. */
export function LiveScreen({ league, gameForm, attendance, onSave, onOpenBoxScore }) {
  const game = useLiveGame(gameForm, league);
  const { actions, isStoring } = useLiveActions(gameForm, game);
  const finishGame = useFinishGame(gameForm.form, game, {
    saveGame: onSave,
    openBoxScore: onOpenBoxScore,
  });
  const [isChoosingPlayers, setIsChoosingPlayers] = useState(
    game.attendees.length === 0 && game.log.events.length === 0,
  );
  const opponent = game.values.opponent.trim();
  const status = isStoring ? 'saving…' : gameForm.autosave.isDraftStored && 'draft kept';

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
          <Scorer game={game} actions={actions} attendance={attendance} />
          <ScorerBar game={game} actions={actions} gameForm={gameForm} onFinish={finishGame} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  boxScore: { borderRadius: radii.pill, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  scorer: { flexGrow: 1, gap: KEY_GAP, paddingBottom: KEY_GAP, paddingHorizontal: SCREEN_GUTTER },
  buttons: { flexDirection: 'row', gap: spacing.md },
  undo: { flexBasis: 130, flexGrow: 2, minHeight: MIN_TOUCH_SIZE },
  finish: { flexBasis: 130, flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
});
