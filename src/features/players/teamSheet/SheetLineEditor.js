import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../../components/AppTextInput';
import { Field } from '../../../components/form/Field';
import { useFieldBoxStyle } from '../../../components/form/useFieldBoxStyle';
import { spacing } from '../../../theme';

function LineInput({ label, error, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: Boolean(error) });
  return (
    <Field label={label} style={style}>
      <View style={boxStyle}>
        <AppTextInput
          label={label}
          autoCapitalize="words"
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.fill}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

/** The inputs of one line of a team sheet. A changed name is matched again. */
export function SheetLineEditor({ line, onCorrect }) {
  const { fieldErrors } = line;
  return (
    <View style={styles.editor}>
      <LineInput
        label="Name"
        value={line.name}
        error={fieldErrors.name}
        onChangeText={name => onCorrect({ name, choice: undefined })}
      />
      <View style={styles.row}>
        <LineInput
          label="Number"
          inputMode="numeric"
          value={line.shirtNumber}
          error={fieldErrors.shirtNumber}
          onChangeText={shirtNumber => onCorrect({ shirtNumber })}
          style={styles.number}
        />
        <LineInput
          label="Position"
          value={line.position}
          error={fieldErrors.position}
          onChangeText={position => onCorrect({ position })}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  number: { width: 88 },
  fill: { flex: 1 },
});
