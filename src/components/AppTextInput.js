import { Platform, StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, typography, useAppTheme } from '../theme';

/** A borderless text input in the theme's typeface. `label` names it for screen readers. */
export function AppTextInput({ label, variant = 'body', style, ...props }) {
  const { colors, scheme } = useAppTheme();
  // lineHeight misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextInput
      accessibilityLabel={label}
      cursorColor={colors.accentText}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      // iOS tints the cursor and the highlight with this; Android paints the highlight in it.
      selectionColor={Platform.OS === 'ios' ? colors.accentText : colors.accentBorder}
      selectionHandleColor={colors.accentText}
      style={[styles.input, { color: colors.text, fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0 },
});
