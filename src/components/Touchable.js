import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';

/** The base of every control: it has a role, a thumb-sized target and pressed feedback. */
export function Touchable({ role = 'button', label, isDisabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
