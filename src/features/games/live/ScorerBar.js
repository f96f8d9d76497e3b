import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { DraftFailureBanner } from '../../drafts/components/DraftFailureBanner';
import { useFinishGame } from './useFinishGame';

/** Undo and Finish game, under the message of a failed write. */
export function ScorerBar({
  form,
  autosave,
  isSaving,
  errorMessage,
  setup,
  actions,
  onSave,
  onOpenBoxScore,
}) {
  const finishGame = useFinishGame(form, setup, { saveGame: onSave, openBoxScore: onOpenBoxScore });
  const hasEvents = useWatch({
    control: form.control,
    compute: values => values.playLog.events.length > 0,
  });
  return (
    <BottomBar>
      {errorMessage ? (
        <Banner tone="error" message={errorMessage} />
      ) : (
        <DraftFailureBanner autosave={autosave} />
      )}
      <View style={styles.buttons}>
        <Button
          title="Undo"
          icon="undo"
          variant="secondary"
          isDisabled={!hasEvents}
          onPress={() => actions.removeEvent(-1)}
          style={styles.undo}
        />
        <Button
          title="Finish game"
          variant="secondary"
          isBusy={isSaving}
          onPress={finishGame}
          style={styles.finish}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  undo: { flexBasis: 130, flexGrow: 2, minHeight: MIN_TOUCH_SIZE },
  finish: { flexBasis: 130, flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
});
