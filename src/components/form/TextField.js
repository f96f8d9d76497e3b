import { useImperativeHandle, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { describeInput, getTypingHint } from '../../utils/numberFormatting';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { NumberInput } from '../NumberInput';
import { Field } from './Field';
import { useFieldBoxStyle } from './useFieldBoxStyle';

/** Binds the input that `renderInput(field, focusProps)` returns to the form field `name`. */
function InputField({ control, name, label, hint, style, renderInput, children }) {
  const { field, fieldState } = useController({ control, name });
  const fieldRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: fieldState.invalid });
  useImperativeHandle(field.ref, () => ({ focus: () => fieldRef.current?.focus() }), []);

  const focusProps = {
    onFocus() {
      setIsFocused(true);
      fieldRef.current?.focus();
    },
    onBlur() {
      setIsFocused(false);
      field.onBlur();
    },
  };
  return (
    <Field ref={fieldRef} label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <View style={boxStyle}>{renderInput(field, focusProps)}</View>
      {children}
    </Field>
  );
}

/** `children`, such as suggestion chips, follow the input. Other props go to the TextInput. */
export function TextField({ control, name, label, hint, style, children, ...inputProps }) {
  function renderInput(field, focusProps) {
    return (
      <AppTextInput
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...focusProps}
        {...inputProps}
      />
    );
  }
  return <InputField {...{ control, name, label, hint, style, renderInput, children }} />;
}

/** The form value is the typed text; parse it with parseValue and the same `definition`. */
export function NumberField({ label, definition, unit, ...props }) {
  const text = useWatch({ control: props.control, name: props.name });
  const hint = getTypingHint(definition) && describeInput(text, definition);

  function renderInput(field, focusProps) {
    return (
      <>
        <NumberInput
          label={label}
          text={field.value}
          onChangeText={field.onChange}
          {...focusProps}
        />
        {unit ? <AppText color="textSecondary">{unit}</AppText> : null}
      </>
    );
  }
  return <InputField label={label} hint={hint} renderInput={renderInput} {...props} />;
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 48 },
  multilineInput: {
    maxHeight: 200,
    minHeight: 96,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
});
