import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { useGridTexts } from '../../../components/numberGrid/useNumberGrid';
import { spacing } from '../../../theme';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { hasFreeAttempt, listAttemptTexts, MAX_ATTEMPT_COUNT } from '../attemptCells';

function AttemptChips({ grid, cell, texts }) {
  const scrollViewRef = useRef(null);
  const attemptTexts = listAttemptTexts(texts, cell);
  const editedNumber = grid.focusedCell.column.attemptNumber;
  const attemptCount = Math.max(attemptTexts.length, editedNumber);
  const focusAttempt = attemptNumber => grid.focusAttempt({ ...cell, attemptNumber });

  function revealEditedChip() {
    if (editedNumber === attemptCount) {
      scrollViewRef.current.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      onContentSizeChange={revealEditedChip}
    >
      {Array.from({ length: attemptCount }, (_, index) => (
        <Chip
          key={index}
          role="radio"
          label={`Attempt ${index + 1}: ${attemptTexts[index] || 'blank'}`}
          title={
            attemptTexts[index] || (index + 1 === editedNumber ? `Try ${editedNumber}` : BLANK_TEXT)
          }
          isSelected={index + 1 === editedNumber}
          onPress={() => focusAttempt(index + 1)}
        />
      ))}
      {attemptCount < MAX_ATTEMPT_COUNT && (
        <Chip
          icon="plus"
          label="Add an attempt"
          title={attemptCount === 1 ? 'Attempt' : `Try ${attemptCount + 1}`}
          onPress={() => focusAttempt(attemptCount + 1)}
        />
      )}
    </ScrollView>
  );
}

/** The attempts of the focused cell of `grid`, and the stopwatch's buttons for a timed type. */
export function AttemptBar({ grid, onStartStopwatch, onOpenGroupRun }) {
  const texts = useGridTexts(grid);
  const { row, column } = grid.focusedCell;
  const cell = { playerId: row.id, typeId: column.type.id };
  return (
    <View style={styles.bar}>
      <AttemptChips grid={grid} cell={cell} texts={texts} />
      {column.type.isTimed && (
        <>
          <IconButton
            icon="timer-play-outline"
            label="Start the stopwatch"
            isDisabled={!hasFreeAttempt(texts, cell)}
            onPress={() => onStartStopwatch(cell)}
          />
          <IconButton
            icon="account-clock-outline"
            label="Time a group run"
            onPress={() => onOpenGroupRun(column.type)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', marginVertical: -spacing.xs },
  chips: { gap: 6, paddingRight: spacing.xs },
});
