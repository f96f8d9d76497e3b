import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'muted', content: 'text' },
  destructive: { fill: 'errorTint', content: 'error' },
  dashed: { fill: 'transparent', content: 'accentText' },
  text: { fill: 'transparent', content: 'accentText' },
};

/** A screen has one "primary" button. "dashed" adds an item to a list; "text" is a link. */
export function Button({ title, icon, variant = 'primary', isBusy, style, ...props }) {
  const { colors } = useAppTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={title}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[variant],
        { backgroundColor: colors[fill], borderColor: colors.accentBorder },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={variant === 'text' ? 'labelStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  dashed: { borderStyle: 'dashed', borderWidth: 1.5 },
  text: { gap: spacing.xs, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  title: { flexShrink: 1 },
});
