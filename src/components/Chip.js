import { Children } from 'react';
import { ScrollView, View } from 'react-native';
import { useMountedItems } from '../hooks/useMountedItems';
import { createStyleHook, radii, SCREEN_GUTTER, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// The most chips that a ChipRow shows without scrolling.
const MAX_VISIBLE_CHIP_COUNT = 6;

function getAppearance(role, isSelected) {
  if (!isSelected) {
    return { fill: 'unselected', content: 'textSecondary' };
  }
  return role === 'checkbox'
    ? { fill: 'checked', content: 'text' }
    : { fill: 'selected', content: 'onAccent' };
}

/** `role` is "radio" for one choice of several, "checkbox" for many, and "button" otherwise. */
export function Chip({ title, role = 'button', isSelected = false, icon, trailingIcon, ...props }) {
  const styles = useStyles();
  const { fill, content } = getAppearance(role, isSelected);
  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, styles[fill]]}>
        {fill === 'checked' && <Icon name="check" size={16} color="accentText" />}
        {icon && <Icon name={icon} size={16} color={content} />}
        <AppText variant="labelStrong" color={content} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }) {
  return <View style={useStyles().group}>{children}</View>;
}

/** One scrolling line of chips that extends through its parent's screen gutter. */
export function ChipRow({ children, ...props }) {
  const styles = useStyles();
  const mountedChips = useMountedItems(Children.toArray(children), MAX_VISIBLE_CHIP_COUNT);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...props}
    >
      {mountedChips}
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  target: { justifyContent: 'center', maxWidth: 256 },
  chip: {
    alignItems: 'center',
    borderColor: colors.transparent,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.md,
  },
  unselected: { backgroundColor: colors.muted },
  selected: { backgroundColor: colors.accent },
  checked: { backgroundColor: colors.accentTint, borderColor: colors.accentText },
  title: { flexShrink: 1 },
  group: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  rowContent: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER },
}));
