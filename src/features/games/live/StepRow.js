import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme';
import { formatOrdinal } from '../../../utils/numberFormatting';
import { describeStep } from './log/describeStep';
import { formatClockTime } from './log/gameClock';

/** Returns the time in the period, or the inning; or null while neither is in use. */
function formatMoment({ event, after }, { log, replay }) {
  if (log.clock.time > 0) {
    return formatClockTime(event.time - after.periodStartTime);
  }
  return replay.state.period > 1 ? formatOrdinal(after.period) : null;
}

/** Returns the score after a step that changed it, with whatever was typed or stored before. */
function formatRunningScore({ before, after }, game) {
  const names = ['ourScore', 'theirScore'];
  return names.every(name => before[name] === after[name])
    ? null
    : names.map(name => Math.max(0, game[name] - game.replay.state[name] + after[name])).join('–');
}

/** Returns the texts of a StepRow for a step of replayLog. */
export function formatStepTexts(step, game) {
  return {
    moment: formatMoment(step, game),
    description: describeStep(step, game),
    score: formatRunningScore(step, game),
  };
}

export const StepRow = memo(function StepRowView({
  moment,
  description,
  score,
  isMuted,
  lineCount,
  style,
}) {
  const textProps = {
    variant: isMuted ? 'label' : 'labelStrong',
    color: isMuted ? 'textSecondary' : 'text',
  };
  return (
    <View style={[styles.row, style]}>
      {moment && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {moment}
        </AppText>
      )}
      <AppText {...textProps} numberOfLines={lineCount} style={styles.description}>
        {description}
      </AppText>
      <AppText {...textProps} isTabular>
        {score}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  description: { flex: 1 },
});
