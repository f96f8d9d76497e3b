import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii, spacing } from '../../../theme';
import { parseScore } from '../../../utils/numberParsing';

function ScoreStepper({ control, name, label, teamName, onStep }) {
  const styles = useStyles();
  const text = useWatch({ control, name });
  const { value, error } = parseScore(text);
  return (
    <View style={styles.side}>
      <AppText variant="detail" color="textSecondary" numberOfLines={1}>
        {teamName}
      </AppText>
      <View style={styles.keys}>
        <Touchable
          label={`Subtract one from ${label}`}
          isDisabled={!value}
          onPress={() => onStep(name, -1, teamName)}
          style={[styles.key, styles.subtractKey]}
        >
          <Icon name="minus" />
        </Touchable>
        <Touchable
          label={`Add one to ${label}`}
          aria-valuetext={text || 'blank'}
          isDisabled={Boolean(error)}
          onPress={() => onStep(name, 1, teamName)}
          style={[styles.key, styles.addKey]}
        >
          {value !== null && (
            <AppText
              variant="title"
              color={error ? 'error' : 'text'}
              align="center"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.score}
            >
              {text}
            </AppText>
          )}
          <Icon name="plus" color="accentText" />
        </Touchable>
      </View>
    </View>
  );
}

export function ScoreSteppers({ control, teamName, onStep }) {
  const opponent = useWatch({ control, name: 'opponent' });
  return (
    <View style={useStyles().sides}>
      <ScoreStepper
        control={control}
        name="ourScore"
        label="our score"
        teamName={teamName}
        onStep={onStep}
      />
      <ScoreStepper
        control={control}
        name="theirScore"
        label="their score"
        teamName={opponent.trim() || 'Them'}
        onStep={onStep}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  sides: { flexDirection: 'row', gap: spacing.lg },
  side: { flex: 1, gap: spacing.xs },
  keys: { flexDirection: 'row', gap: spacing.xs },
  key: {
    alignItems: 'center',
    borderRadius: radii.md,
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: 56,
  },
  subtractKey: { backgroundColor: colors.muted },
  addKey: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
    borderWidth: 1,
    flex: 1,
    paddingHorizontal: spacing.sm,
  },
  score: { flex: 1 },
}));
