import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, typography, useAppTheme } from '../theme';

/** iOS shrinks a text until it fits its frame, which a fixed line height can prevent. */
function omitLineHeight({ lineHeight: _lineHeight, ...style }) {
  return style;
}

/** `variant` is a key of `typography`; `color` is a key of the theme's colors. */
export function AppText({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
  const { colors, isTextScalable } = useAppTheme();
  return (
    <Text
      allowFontScaling={isTextScalable}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        props.adjustsFontSizeToFit ? omitLineHeight(typography[variant]) : variantStyles[variant],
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
