import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii, spacing } from '../../../theme';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { parseScore } from '../../../utils/numberParsing';

function ScoreStepper({ control, name, label, teamName, onStep }) {
  const styles = useStyles();
  const text = useWatch({ control, name });
  const { value, error } = parseScore(text);
  const displayText = text.trim() || BLANK_TEXT;
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.teamName}>
        {teamName}
      </AppText>
      <Touchable
        label={`Subtract one from ${label}`}
        isDisabled={!value}
        onPress={() => onStep(name, -1, teamName)}
        style={styles.key}
      >
        <Icon name="minus" />
      </Touchable>
      <AppText
        aria-label={`${teamName}: ${displayText}`}
        variant="hero"
        color={error ? 'error' : 'text'}
        align="center"
        isTabular
        numberOfLines={1}
        style={styles.score}
      >
        {displayText}
      </AppText>
      <Touchable
        label={`Add one to ${label}`}
        isDisabled={Boolean(error)}
        onPress={() => onStep(name, 1, teamName)}
        style={[styles.key, styles.addKey]}
      >
        <Icon name="plus" color="accentText" />
      </Touchable>
    </View>
  );
}

export function ScoreSteppers({ control, onStep }) {
  const opponent = useWatch({ control, name: 'opponent' });
  return (
    <Card style={useStyles().card}>
      <ScoreStepper
        control={control}
        name="ourScore"
        label="our score"
        teamName="Us"
        onStep={onStep}
      />
      <ScoreStepper
        control={control}
        name="theirScore"
        label="their score"
        teamName={opponent.trim() || 'Them'}
        onStep={onStep}
      />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.sm, paddingRight: 10, paddingVertical: 10 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  teamName: { flex: 1 },
  score: { maxWidth: '35%', minWidth: 52 },
  key: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    height: 48,
    justifyContent: 'center',
    width: 52,
  },
  addKey: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
    borderWidth: 1,
    width: 64,
  },
}));
