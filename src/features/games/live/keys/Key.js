import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import { createStyleHook, radii } from '../../../../theme';

export const KEY_GAP = 6;

/** A key of the scorer's pad, with a `title` or `children`. */
export function Key({ title, isSelected, isMuted, isSmall, style, children, ...props }) {
  const styles = useStyles();
  const color = isMuted ? 'textSecondary' : 'text';
  return (
    <Touchable label={title} style={[styles.key, isSelected && styles.selected, style]} {...props}>
      {children ?? (
        <AppText
          variant={isSmall ? 'detailStrong' : 'bodyStrong'}
          color={isSelected ? 'onAccent' : color}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
      )}
    </Touchable>
  );
}

export function KeyRow({ style, children }) {
  return <View style={[useStyles().row, style]}>{children}</View>;
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderBottomColor: colors.keyEdge,
    borderBottomWidth: 3,
    borderRadius: radii.md + 2,
    flexBasis: 44,
    flexGrow: 1,
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.accent },
}));
