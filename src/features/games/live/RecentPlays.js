import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useValueAfterPaint } from '../../../hooks/useValueAfterPaint';
import { createStyleHook, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { describeStep } from './log/describeStep';
import { formatStepTexts, StepRow } from './StepRow';

const ROW_HEIGHT = 34;
// One row plus the card's borders is the card's minimum height.
const LATEST_ROW_HEIGHT = MIN_TOUCH_SIZE - 2;

const RecentPlaysCard = memo(function RecentPlaysCardView({ game, onOpenSheet }) {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(1);
  const { steps } = game.replay;

  function countRows({ nativeEvent: { layout } }) {
    setRowCount(1 + Math.max(0, Math.floor((layout.height - LATEST_ROW_HEIGHT) / ROW_HEIGHT)));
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
  // The rows are out of the flow, so a new play never moves a key.
  return (
    <Card
      label={`All plays. Latest: ${describeStep(steps.at(-1), game)}`}
      onPress={() => onOpenSheet('plays')}
      style={styles.card}
    >
      <View onLayout={countRows} style={StyleSheet.absoluteFill}>
        {recentSteps.map((step, index) => (
          <StepRow
            key={steps.length - index}
            {...formatStepTexts(step, game)}
            isMuted={index > 0}
            lineCount={1}
            style={index === 0 ? styles.latestRow : styles.earlierRow}
          />
        ))}
      </View>
      <View style={styles.icon}>
        <Icon name="pencil-outline" size={16} color="textSecondary" />
      </View>
    </Card>
  );
});

/**
 * As many of the latest plays as fit in the height that the keys leave, newest first. They render
 * after the score and the keys.
 */
export function RecentPlays({ game, onOpenSheet }) {
  return <RecentPlaysCard game={useValueAfterPaint(game)} onOpenSheet={onOpenSheet} />;
}

const useStyles = createStyleHook(colors => ({
  card: { flexGrow: 3, minHeight: MIN_TOUCH_SIZE, overflow: 'hidden', padding: 0 },
  emptyCard: { justifyContent: 'center', paddingHorizontal: spacing.md },
  latestRow: { height: LATEST_ROW_HEIGHT, marginLeft: spacing.md, marginRight: spacing.xxxl },
  earlierRow: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    height: ROW_HEIGHT,
    marginHorizontal: spacing.md,
    paddingRight: spacing.xl,
  },
  icon: {
    alignSelf: 'flex-end',
    height: LATEST_ROW_HEIGHT,
    justifyContent: 'center',
    marginRight: 10,
  },
}));
