import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { createStyleHook, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { describeStep } from './log/describeStep';
import { StepRow } from './StepRow';

const ROW_HEIGHT = 36;
const MAX_ROW_COUNT = 10;

/** As many of the latest plays as fit in the height that the keys leave, newest first. */
export function RecentPlays({ game, onPress }) {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(1);
  const { steps } = game.replay;

  function countRows({ nativeEvent: { layout } }) {
    setRowCount(Math.min(MAX_ROW_COUNT, Math.max(1, Math.floor(layout.height / ROW_HEIGHT))));
  }

  if (steps.length === 0) {
    return (
      <Card style={[styles.card, styles.emptyCard]}>
        <AppText variant="detail" color="textSecondary" align="center">
          Tap a play, then the player who made it.
        </AppText>
      </Card>
    );
  }
  const recentSteps = steps.slice(-rowCount).reverse();
  const rowStyle = recentSteps.length === rowCount && styles.stretchedRow;
  // The rows are out of the flow, so a new play never moves a key.
  return (
    <Card
      label={`All plays. Latest: ${describeStep(steps.at(-1), game)}`}
      onPress={onPress}
      style={styles.card}
    >
      <View onLayout={countRows} style={StyleSheet.absoluteFill}>
        {recentSteps.map((step, index) => (
          <View key={index} style={[styles.row, index > 0 && styles.laterRow, rowStyle]}>
            <StepRow
              step={step}
              game={game}
              isMuted={index > 0}
              lineCount={1}
              style={styles.step}
            />
            <View style={styles.icon}>
              {index === 0 && <Icon name="pencil-outline" size={16} color="textSecondary" />}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { flexGrow: 3, minHeight: MIN_TOUCH_SIZE, overflow: 'hidden', padding: 0 },
  emptyCard: { justifyContent: 'center', paddingHorizontal: spacing.md },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    minHeight: ROW_HEIGHT,
  },
  stretchedRow: { flexGrow: 1 },
  laterRow: { borderTopColor: colors.divider, borderTopWidth: 1 },
  step: { flex: 1 },
  icon: { width: 16 },
}));
