import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, typography, useAppTheme } from '../theme';

/** `variant` is a key of `typography`; `color` is a key of the theme's colors. */
export function AppText({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
  const { colors, isTextScalable } = useAppTheme();
  return (
    <Text
      allowFontScaling={isTextScalable}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
