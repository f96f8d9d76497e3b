import { createStyleHook, radii, spacing } from '../../theme';

/** Returns the style of the outlined box of a text, number, date or select field. */
export function useFieldBoxStyle({ isFocused, hasError }) {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

const useStyles = createStyleHook(colors => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.md,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.md,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
}));
