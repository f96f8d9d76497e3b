import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { spacing } from '../../../../theme';
import { createScoreEvent } from '../log/playLog';
import { Key, KeyRow } from './Key';

function Stepper({ side, scoreLabel, score, onStep }) {
  return (
    <KeyRow style={styles.fill}>
      <Key
        title="−"
        label={`Subtract one from ${scoreLabel}`}
        isDisabled={score === 0}
        onPress={() => onStep(side, -1)}
      />
      <Key
        title="+1"
        label={`Add one to ${scoreLabel}`}
        onPress={() => onStep(side, 1)}
        style={styles.addKey}
      />
    </KeyRow>
  );
}

function haveEqualPoints(steps) {
  return steps.every(step => step.points === steps[0].points);
}

/** "+2", "Their goal"; or "Unearned run", where points alone do not tell the steps apart. */
function formatStepTitle(step, steps) {
  if (!haveEqualPoints(steps)) {
    return `+${step.points}`;
  }
  return steps.length === 1 ? `Their ${step.label.toLowerCase()}` : step.label;
}

function OpponentLabel({ setup: { format, getName }, theirName, keeperId, onPress }) {
  const title = (
    <AppText variant="detail" color="textSecondary" numberOfLines={format.keeper ? 1 : 2}>
      {theirName === 'Them' ? 'They' : theirName} score
    </AppText>
  );
  if (!format.keeper) {
    return <View style={styles.label}>{title}</View>;
  }
  const keeperText = keeperId
    ? `${format.keeper.label}: ${getName(keeperId)}`
    : `Our ${format.keeper.label.toLowerCase()}?`;
  return (
    <Touchable label={keeperText} onPress={onPress} style={styles.label}>
      {title}
      <View style={styles.keeper}>
        <AppText variant="detailStrong" color="accentText" numberOfLines={1} style={styles.name}>
          {keeperText}
        </AppText>
        <Icon name="chevron-down" size={16} color="accentText" />
      </View>
    </Touchable>
  );
}

/** For a score in sets or matches. */
export function ScoreSteppers({ game: { ourScore, theirScore }, onStep }) {
  return (
    <KeyRow style={styles.steppers}>
      <Stepper side="ourPoints" scoreLabel="our score" score={ourScore} onStep={onStep} />
      <Stepper side="theirPoints" scoreLabel="their score" score={theirScore} onStep={onStep} />
    </KeyRow>
  );
}

/** The opponent's one-tap steps, beside the keeper whom they count against. */
export const OpponentKeys = memo(function OpponentKeysView({
  actions,
  onOpenSheet,
  ...labelProps
}) {
  const { scoreSteps } = labelProps.setup;
  const isNamed = haveEqualPoints(scoreSteps);
  const keyStyle = { flexBasis: isNamed ? 168 / scoreSteps.length : 52 };
  return (
    <KeyRow>
      <OpponentLabel {...labelProps} onPress={() => onOpenSheet('keeper')} />
      {scoreSteps.map(step => (
        <Key
          key={step.key}
          title={formatStepTitle(step, scoreSteps)}
          label={`Opponent: ${step.label}`}
          isSmall={isNamed && scoreSteps.length > 1}
          onPress={() => actions.recordEvent(createScoreEvent('theirPoints', step))}
          style={keyStyle}
        />
      ))}
    </KeyRow>
  );
});

const styles = StyleSheet.create({
  steppers: { gap: spacing.xl },
  fill: { flex: 1 },
  addKey: { flexGrow: 4 },
  label: { flexBasis: 44, flexGrow: 5, flexShrink: 1, justifyContent: 'center' },
  keeper: { alignItems: 'center', flexDirection: 'row' },
  name: { flexShrink: 1 },
});
