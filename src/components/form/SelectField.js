import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useFieldBoxStyle } from './useFieldBoxStyle';

/** A Field that shows `text`, or `placeholder` without it, and opens a picker in `onPress`. */
export function SelectField({ text, placeholder, icon, isDisabled, onPress, ...fieldProps }) {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(fieldProps.error) });

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${text || placeholder}`}
        isDisabled={isDisabled}
        onPress={openPicker}
        style={boxStyle}
      >
        {icon && <Icon name={icon} size={20} color="accentText" />}
        <AppText color={text ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
          {text || placeholder}
        </AppText>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
