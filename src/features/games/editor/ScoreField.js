import { useImperativeHandle, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { createStyleHook, radii, spacing } from '../../../theme';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { parseScore } from '../../../utils/numberParsing';
import { DerivedResultBadge } from './DerivedResultBadge';
import { ResultField } from './ResultField';

const SCORE_RULES = { deps: ['ourScore', 'theirScore', 'result'] };

/** Malformed text is an error as it is typed; a missing score only once the form is submitted. */
function useScore(control, name, fieldRef) {
  const { field, fieldState } = useController({ control, name, rules: SCORE_RULES });
  const revealField = () => fieldRef.current?.focus();
  useImperativeHandle(field.ref, () => ({ focus: revealField }));
  return {
    text: field.value,
    error: parseScore(field.value).error ?? fieldState.error?.message,
    onChangeText: field.onChange,
    onFocus: revealField,
  };
}

function ScoreInput({ title, label, score }) {
  const styles = useStyles();
  return (
    <View style={styles.side}>
      <AppText variant="detail" color="textSecondary" align="center" numberOfLines={1}>
        {title}
      </AppText>
      <AppTextInput
        label={label}
        variant="hero"
        inputMode="numeric"
        placeholder={BLANK_TEXT}
        selectTextOnFocus
        value={score.text}
        onChangeText={score.onChangeText}
        onFocus={score.onFocus}
        style={[styles.input, score.error && styles.invalidInput]}
      />
    </View>
  );
}

/** Both scores with the result between them. While both are blank, the result can be chosen. */
export function ScoreField({ control, scoreUnit }) {
  const styles = useStyles();
  const fieldRef = useRef(null);
  const opponent = useWatch({ control, name: 'opponent' });
  const ourScore = useScore(control, 'ourScore', fieldRef);
  const theirScore = useScore(control, 'theirScore', fieldRef);
  const isBlank = ourScore.text.trim() === '' && theirScore.text.trim() === '';

  return (
    <Card style={styles.card}>
      <Field
        ref={fieldRef}
        label={`Score in ${scoreUnit}`}
        error={ourScore.error ?? theirScore.error}
      >
        <View style={styles.scores}>
          <ScoreInput title="Us" label="Our score" score={ourScore} />
          <DerivedResultBadge control={control} />
          <ScoreInput title={opponent.trim() || 'Them'} label="Their score" score={theirScore} />
        </View>
      </Field>
      {isBlank && <ResultField control={control} label="No score? Choose the result" />}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.md },
  scores: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.md },
  side: { flex: 1, gap: spacing.xs },
  input: {
    backgroundColor: colors.muted,
    borderColor: colors.outline,
    borderRadius: radii.md,
    borderWidth: 1,
    minHeight: 56,
    textAlign: 'center',
  },
  invalidInput: { borderColor: colors.error },
}));
