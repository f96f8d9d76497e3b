import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import { formatPeriod } from './log/describeStep';
import { formatClockTime, isClockRunning } from './log/gameClock';
import { useClockTime } from './useClockTime';

const TeamName = memo(function TeamNameView({ name, hasAddIcon }) {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      {hasAddIcon && <Icon name="plus-circle-outline" size={16} color="textSecondary" />}
    </View>
  );
});

const TeamScore = memo(function TeamScoreView({ name, score, color, label, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={label}
      onPress={onPress}
      style={useStyles().side}
    >
      <TeamName name={name} hasAddIcon={Boolean(onPress)} />
      <AppText variant={score > 999 ? 'hero' : 'display'} color={color}>
        {score}
      </AppText>
    </Container>
  );
});

const PillButton = memo(function PillButtonView({ icon, text, isAccented, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.pillTarget} {...props}>
      <View style={[styles.pill, isAccented && styles.accentedPill]}>
        <Icon name={icon} size={20} color={isAccented ? 'accentText' : 'text'} />
        <AppText variant="bodyStrong" isTabular>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
});

const PeriodButton = memo(function PeriodButtonView({ periodText, onOpenSheet }) {
  return (
    <Touchable
      label={`${periodText}. Change the period or the time`}
      onPress={() => onOpenSheet('clock')}
      style={useStyles().caption}
    >
      <AppText variant="detailStrong" color="textSecondary">
        {periodText}
      </AppText>
      <Icon name="chevron-down" size={16} color="textSecondary" />
    </Touchable>
  );
});

function ClockButton({ clock, periodStartTime, onPress }) {
  const text = formatClockTime(useClockTime(clock) - periodStartTime);
  const isRunning = isClockRunning(clock);
  return (
    <PillButton
      icon={isRunning ? 'pause' : 'play'}
      text={text}
      label={`${isRunning ? 'Stop' : 'Start'} the clock, ${text}`}
      isAccented={isRunning}
      onPress={onPress}
    />
  );
}

function PeriodControls({ game, actions, onOpenSheet }) {
  const styles = useStyles();
  const { periods } = game.format;
  const { period, periodStartTime } = game.replay.state;
  const periodText = formatPeriod(period, periods);

  if (periods.minutes === null) {
    return (
      <View style={styles.middle}>
        <View style={[styles.caption, styles.inning]}>
          <AppText variant="detailStrong" color="textSecondary">
            {periodText}
          </AppText>
        </View>
        <PillButton
          icon="skip-next"
          text="Next"
          label={`Next ${periods.name.toLowerCase()}`}
          onPress={actions.startNextPeriod}
        />
      </View>
    );
  }
  return (
    <View style={styles.middle}>
      <PeriodButton periodText={periodText} onOpenSheet={onOpenSheet} />
      <ClockButton
        clock={game.log.clock}
        periodStartTime={periodStartTime}
        onPress={actions.toggleClock}
      />
    </View>
  );
}

/** Both scores, with the period and the clock between them. */
export function ScoreCard({ game, actions, onOpenSheet }) {
  const styles = useStyles();
  const { league, format, scoreSteps, ourName, theirName, ourScore, theirScore } = game;
  const hasSteps = scoreSteps.length > 0;
  return (
    <Card style={styles.card}>
      <TeamScore
        name={ourName}
        score={ourScore}
        color="accentText"
        label={`Our score: ${ourScore}${hasSteps ? '. Add to it without a player' : ''}`}
        onPress={hasSteps ? () => onOpenSheet('teamScore') : undefined}
      />
      {format.periods ? (
        <PeriodControls game={game} actions={actions} onOpenSheet={onOpenSheet} />
      ) : (
        <AppText variant="overline" color="textSecondary">
          {league.sport.scoreUnit}
        </AppText>
      )}
      <TeamScore name={theirName} score={theirScore} label={`Their score: ${theirScore}`} />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 84,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
  },
  side: { alignItems: 'center', flexBasis: 44, flexGrow: 1, flexShrink: 1, minWidth: 44 },
  caption: { alignItems: 'center', flexDirection: 'row', gap: 3, maxWidth: '100%' },
  name: { flexShrink: 1 },
  inning: { minHeight: MIN_TOUCH_SIZE },
  middle: { alignItems: 'center' },
  pillTarget: { justifyContent: 'flex-start' },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 36,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  accentedPill: { backgroundColor: colors.accentTintStrong },
}));
