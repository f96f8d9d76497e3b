import { StyleSheet } from 'react-native';
import { AppTextInput } from './AppTextInput';

/**
 * Edits the text of a value in any notation on the decimal pad. With `isTextSelected`, the next
 * keystroke replaces the whole text.
 */
export function NumberInput({ text, isTextSelected, ...props }) {
  return (
    <AppTextInput
      inputMode="decimal"
      selectTextOnFocus
      selection={isTextSelected ? { start: 0, end: text.length } : undefined}
      style={styles.input}
      value={text}
      variant="bodyStrong"
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { flex: 1, textAlign: 'center' } });
