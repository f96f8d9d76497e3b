import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { Field } from '../../../components/form/Field';
import { createStyleHook, radii, spacing } from '../../../theme';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { parseScore } from '../../../utils/numberParsing';
import { OUTCOME_FIELDS } from '../gameOutcome';

const SCORE_RULES = { deps: OUTCOME_FIELDS };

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

function ScoreInput({ title, label, variant, score }) {
  const styles = useStyles();
  return (
    <View style={styles.side}>
      {title && (
        <AppText variant="detail" color="textSecondary" align="center" numberOfLines={1}>
          {title}
        </AppText>
      )}
      <AppTextInput
        label={label}
        variant={variant}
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

/**
 * Our score and theirs, with `children` or else `separatorText` between them. `ours` and `theirs`
 * are each the `name` of a form field, the input's `label` and an optional `title` above it.
 */
export function ScoreInputs({ control, label, ours, theirs, variant, separatorText, children }) {
  const styles = useStyles();
  const fieldRef = useRef(null);
  const ourScore = useScore(control, ours.name, fieldRef);
  const theirScore = useScore(control, theirs.name, fieldRef);
  return (
    <Field ref={fieldRef} label={label} error={ourScore.error ?? theirScore.error}>
      <View style={styles.scores}>
        <ScoreInput {...ours} variant={variant} score={ourScore} />
        <View style={styles.separator}>
          {children ?? (
            <AppText variant="labelStrong" color="textSecondary">
              {separatorText}
            </AppText>
          )}
        </View>
        <ScoreInput {...theirs} variant={variant} score={theirScore} />
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(colors => ({
  separator: { alignItems: 'center', height: 56, justifyContent: 'center', width: 36 },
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
